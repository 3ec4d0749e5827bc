import {id, instant, type Rating} from '@sevenish/contract';
import type {Knex} from 'knex';
import {isoText} from '../../platform/database/isoText';
import type {Query} from '../../platform/database/types';
import {toPerson} from '../accounts';
import {blockExists} from '../friends';
import type {Moderated, RatingRow, ReplyRow} from './tables';

export interface SignedRow extends Omit<RatingRow, 'restaurantId'> {
    displayName: string;
    photoId: string | null;
    reply: Omit<ReplyRow, 'ratingId' | 'authorId'> | null;
}

export const LATEST_FIRST = {direction: 'desc', columns: {'r.updatedAt': instant(), 'r.id': id()}} as const;

const SIGNED_COLUMNS = `r.id, r.user_id, r.stars, r.text, r.price_level, r.hidden, r.held, u.display_name, u.photo_id,
    ${isoText('r.created_at')} as created_at, ${isoText('r.updated_at')} as updated_at`;

const replyColumn = (isShown: string) => `(
    select json_build_object('id', id, 'text', text, 'hidden', hidden, 'held', held, 'updatedAt', ${isoText('updated_at')})
    from rating_replies where rating_id = r.id and ${isShown}
) as reply`;

const DINER_SEES_REPLY = `not hidden and not ${blockExists(':dinerId', 'rating_replies.author_id')}
    and not ${blockExists(':dinerId', 'r.restaurant_id', 'venue')}`;

/** Ratings with their authors, and with the replies that the diner may see. The owner sees every reply. */
export function allSignedRatings(db: Knex, dinerId?: string): Query<SignedRow> {
    return db('ratings as r')
        .join('users as u', 'u.id', 'r.userId')
        .select(db.raw(SIGNED_COLUMNS))
        .select(dinerId ? db.raw(replyColumn(DINER_SEES_REPLY), {dinerId}) : db.raw(replyColumn('true')));
}

export function signedRatings(db: Knex, restaurantId: string, dinerId?: string): Query<SignedRow> {
    return allSignedRatings(db, dinerId).where({restaurantId});
}

function stateOf({hidden, held}: Moderated): Rating['state'] {
    const withheld = held ? 'held' : 'hidden';
    return hidden ? withheld : 'shown';
}

export function toRating(row: SignedRow): Rating {
    const {stars, text, reply, createdAt, updatedAt} = row;
    return {
        id: row.id,
        author: toPerson({...row, id: row.userId}),
        stars,
        text,
        state: stateOf(row),
        createdAt,
        updatedAt,
        reply: reply ? {id: reply.id, text: reply.text, state: stateOf(reply), updatedAt: reply.updatedAt} : undefined,
    };
}
