import {PLACE_TAKES_NO_MESSAGES, Refusal, takesMessages, type PlaceStanding} from '@sevenish/contract';
import type {Knex} from 'knex';
import {blockExists} from '../../friends';
import type {Side} from '../tables';

/** The columns of a `PlaceStanding`, for a query that has a `place`. */
export const PLACE_STANDING = `place.tier, place.status as place_status,
    place.owner_user_id is not null and (select status = 'active' from users where id = place.owner_user_id)
        as owner_is_active`;

/** Whether the side `own` has blocked the person or place at the other end. */
export const PARTY_IS_BLOCKED = `(${blockExists('own.user_id', 'own.other_id')}
    or ${blockExists('own.user_id', 'own.restaurant_id', 'venue')})`;

export type ThreadStanding = PlaceStanding & Pick<Side, 'restaurantId' | 'leftSide'>;

export function threadEnded(): Refusal {
    return new Refusal('FORBIDDEN', 'This conversation has ended.');
}

export function placeTakesNoMessages(): Refusal {
    return new Refusal('TIER_REQUIRED', PLACE_TAKES_NO_MESSAGES);
}

export function isClosed(thread: ThreadStanding): boolean {
    return thread.leftSide !== null || (thread.restaurantId !== null && !takesMessages(thread));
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
        .select('own.id', 'own.side', 'own.userId', 'own.otherId', 'own.restaurantId', 'own.leftSide')
        .select('own.lastSeq', 'own.lastMessageAt', 'own.readSeq', 'own.unreadCount', 'own.partyReadSeq')
        .select('last.side as lastSide', 'last.removed as lastRemoved')
        .select(db.raw(`case when last.removed then '' else last.body end as last_body`));
}
