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

    /** False when a record is in the way that lasts beyond `replaceableUntil`. */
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
        /** Writes it for one caller only, until it expires. */
        claim: (id: string, payload: Payload, seconds: number) => write(id, payload, seconds, context.clock.now()),
        async find(id: string): Promise<Payload | undefined> {
            return open(await current(id).first());
        },
        /** Finds it for one caller only. */
        async take(id: string): Promise<Payload | undefined> {
            const [row] = await current(id).delete('*');
            return open(row);
        },
        /** True for one caller only. */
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
