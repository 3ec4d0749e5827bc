import {Refusal, tierAllows, type PlaceStatus, type Tier} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Side} from '../tables';

/** Both are null in a thread between two people. */
export interface PlaceStanding {
    tier: Tier | null;
    placeStatus: PlaceStatus | null;
}

export function isClosed({tier, placeStatus}: PlaceStanding): boolean {
    return tier !== null && !(placeStatus === 'live' && tierAllows(tier, 'messages'));
}

export function threadNotFound(): Refusal {
    return new Refusal('NOT_FOUND', 'This conversation is no longer available.');
}

/** Someone else's thread is refused as if it didn't exist. */
export async function requireSide(db: Knex, which: Partial<Side>): Promise<Side> {
    const side = await db('conversationSides').where(which).first();
    if (!side) {
        throw threadNotFound();
    }
    return side;
}

export interface LastMessageRow {
    lastSide: Side['side'] | null;
    lastBody: string | null;
    lastRemoved: boolean | null;
}

/** Selects sides as `own`, with their last message, and joins the person at the other end as `users`. */
export function sidesWithLastMessage(db: Knex): Knex.QueryBuilder {
    // Columns are named, since a migration would break a prepared `own.*` in the processes that are still running.
    return db('conversationSides as own')
        .leftJoin('users', 'users.id', 'own.otherId')
        .leftJoin('messages as last', {'last.conversationId': 'own.id', 'last.seq': 'own.lastSeq'})
        .select('own.id', 'own.side', 'own.userId', 'own.otherId', 'own.restaurantId')
        .select('own.lastSeq', 'own.lastMessageAt', 'own.readSeq', 'own.unreadCount', 'own.partyReadSeq')
        .select('last.side as lastSide', 'last.removed as lastRemoved')
        .select(db.raw(`case when last.removed then '' else last.body end as last_body`));
}
