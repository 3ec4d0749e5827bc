import type {Area, Party} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from './context';

/** Hooks let a feature call the features that depend on it without importing them. A hook refuses by throwing. */
export interface Hooks {
    /** `after` is null when the area is about to be deleted. */
    areaChanged(trx: Knex.Transaction, before: Area, after: Area | null): Promise<void>;
    friendshipBegan(trx: Knex, oneId: string, otherId: string): Promise<void>;
    friendshipEnded(context: Context, trx: Knex, oneId: string, otherId: string): Promise<void>;
    /** The last hook before a block commits, so that threads are locked after whatever owns them. */
    beforeBlock(trx: Knex.Transaction, blockerId: string, blocked: Pick<Party, 'kind' | 'id'>): Promise<void>;
    personBlocked(context: Context, trx: Knex.Transaction, blockerId: string, blockedId: string): Promise<void>;
    personUnblocked(trx: Knex, blockerId: string, blockedId: string): Promise<void>;
    personSuspended(context: Context, trx: Knex.Transaction, userId: string): Promise<void>;
    crewMadeFromPlan(trx: Knex.Transaction, ids: {crewId: string; planId: string; makerId: string}): Promise<void>;
    crewMemberGone(
        context: Context,
        trx: Knex.Transaction,
        departure: {crewId: string; userId: string; byLeader: boolean},
    ): Promise<void>;
    /** Removes from `audience` the people who must not be notified about one of these senders. */
    beforeNotice(trx: Knex, senderIds: string[], audience: Set<string>): Promise<void>;
    /** What was published in the place's name must go, or the next owner's tier would bring it back. */
    ownerRemoved(context: Context, trx: Knex.Transaction, placeId: string): Promise<void>;
    /** A person or an import changed these places' details, hours or status. */
    placesChanged(trx: Knex.Transaction, placeIds: string[]): Promise<void>;
    placeStatusesChanged(trx: Knex.Transaction, placeIds: string[]): Promise<void>;
    placePhotosChanged(trx: Knex.Transaction, placeIds: string[]): Promise<void>;
    /** These people's sockets looked open, but frames sent since then may not have arrived. */
    socketsLost(context: Context, lost: {userId: string; since: Date}[]): Promise<void>;
    /** The server is stopping. This is the last chance to answer on a socket. */
    beforeSocketsClose(context: Context): Promise<void>;
}

/** Calls each feature's hook in turn. */
export async function runHooks<Name extends keyof Hooks>(
    {features}: Pick<Context, 'features'>,
    name: Name,
    ...args: Parameters<Hooks[Name]>
): Promise<void> {
    for (const {hooks} of features) {
        const hook = hooks?.[name] as ((...given: typeof args) => Promise<void>) | undefined;
        await hook?.(...args);
    }
}
