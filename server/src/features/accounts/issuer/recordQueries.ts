import {asyncNoop} from 'es-toolkit';
import {errors, type Adapter, type AdapterPayload} from 'oidc-provider';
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

    return {
        async upsert(id: string, payload: Payload & {grantId?: string}, seconds: number): Promise<void> {
            const sealedPayload = await seal(context, payload);
            const expiresAt = fromNow(context, {seconds});
            await table()
                .insert({...keyOf(id), grantId: payload.grantId, sealedPayload, expiresAt})
                .onConflict(['kind', 'idHash'])
                .merge();
        },
        async find(id: string): Promise<Payload | undefined> {
            return open(await current(id).first());
        },
        /** Finds it for one caller only. */
        async take(id: string): Promise<Payload | undefined> {
            const [row] = await current(id).delete('*');
            return open(row);
        },
        async consume(id: string): Promise<void> {
            if ((await current(id).whereNull('consumedAt').update({consumedAt: context.clock.now()})) === 0) {
                throw new errors.InvalidGrant('already consumed');
            }
        },
        async destroy(id: string): Promise<void> {
            await table().where(keyOf(id)).delete();
        },
        async revokeByGrantId(grantId: string): Promise<void> {
            await table().where({kind, grantId}).delete();
        },
    };
}

const keepsNothing: Adapter = {
    upsert: asyncNoop,
    find: asyncNoop,
    findByUid: asyncNoop,
    findByUserCode: asyncNoop,
    consume: asyncNoop,
    destroy: asyncNoop,
    revokeByGrantId: asyncNoop,
};

/**
 * A browser session is never kept, or the next person on that phone would be signed in as the last.
 * Nor is the issuer's own access token, which nothing accepts.
 */
export function issuerAdapter(context: Context, kind: string): Adapter {
    const kept = kind !== 'Session' && kind !== 'AccessToken';
    return {...keepsNothing, ...(kept && recordsOf<AdapterPayload>(context, kind))};
}
