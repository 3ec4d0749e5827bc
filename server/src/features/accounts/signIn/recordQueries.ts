import type {Context} from '../../../platform/context';
import {seal, unseal} from '../../../platform/crypto/sealing';
import {keyedHash} from '../../../platform/crypto/secrets';
import {fromNow} from '../../../platform/time/fromNow';
import type {IssuerRecordRow} from '../tables';

/** The short-lived state of sign-ins under way. Ids are secrets, so they are hashed, and payloads are encrypted. */
export function recordsOf<Payload extends object>(context: Context, kind: string) {
    const table = () => context.db('issuerRecords');
    const keyOf = (id: string) => ({kind, idHash: keyedHash(context, 'issuer record', id)});
    const current = (id: string) => table().where(keyOf(id)).where('expiresAt', '>', context.clock.now());

    async function open(row: IssuerRecordRow | undefined): Promise<Payload | undefined> {
        return row && {...(await unseal<Payload>(context, row.sealedPayload)), consumed: row.consumedAt ?? undefined};
    }

    /** False when a record with this id exists and expires after `replaceableUntil`. */
    async function write(id: string, payload: Payload & {grantId?: string}, seconds: number, replaceableUntil?: Date) {
        const sealedPayload = await seal(context, payload);
        const expiresAt = fromNow(context, {seconds});
        const written = await table()
            .insert({...keyOf(id), grantId: payload.grantId, sealedPayload, expiresAt}, ['kind'])
            .onConflict(['kind', 'idHash'])
            .merge()
            .where('issuerRecords.expiresAt', '<=', replaceableUntil ?? 'infinity');
        return written.length > 0;
    }

    return {
        async upsert(id: string, payload: Payload, seconds: number): Promise<void> {
            await write(id, payload, seconds);
        },
        /** Writes the record unless an unexpired one exists, so only one caller succeeds. */
        claim: (id: string, payload: Payload, seconds: number) => write(id, payload, seconds, context.clock.now()),
        async find(id: string): Promise<Payload | undefined> {
            return open(await current(id).first());
        },
        /** Reads and deletes the record, so only one caller gets it. */
        async take(id: string): Promise<Payload | undefined> {
            const [row] = await current(id).delete('*');
            return open(row);
        },
        /** Marks the record as used. Only the first caller gets true. */
        async consume(id: string): Promise<boolean> {
            return (await current(id).whereNull('consumedAt').update({consumedAt: context.clock.now()})) > 0;
        },
        async destroy(id: string): Promise<void> {
            await table().where(keyOf(id)).delete();
        },
        async revokeByGrantId(grantId: string): Promise<void> {
            await table().where({kind, grantId}).delete();
        },
    };
}
