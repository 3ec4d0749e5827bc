import {PLACE_TAKES_NO_MESSAGES, Refusal, takesMessages, type PlaceStanding} from '@sevenish/contract';
import type {Knex} from 'knex';
import {blockExists} from '../../friends';
import {ownerIsActiveColumn} from '../../places';
import type {Side} from '../tables';

/** The columns of a `PlaceStanding`, for a query that has a `place`. */
export const PLACE_STANDING = `place.tier, place.status as place_status, ${ownerIsActiveColumn('place')}`;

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

// Columns are named, since a migration would break a prepared `own.*` in the processes that are still running.
const SIDE_COLUMNS = `own.id, own.side, own.user_id, own.other_id, own.restaurant_id, own.left_side, own.last_seq,
    own.last_message_at, own.read_seq, own.unread_count, own.party_read_seq,
    last.side as last_side, last.removed as last_removed, case when last.removed then '' else last.body end as last_body`;

const SIDES = `conversation_sides as own left join users on users.id = own.other_id
    left join messages as last on last.conversation_id = own.id and last.seq = own.last_seq`;

/** Selects sides as `own`, with their last message, and joins the person at the other end as `users`. */
export function sidesWithLastMessage(db: Knex): Knex.QueryBuilder {
    return db.fromRaw(SIDES).select(db.raw(SIDE_COLUMNS));
}
