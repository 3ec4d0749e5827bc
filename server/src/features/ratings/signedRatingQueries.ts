import {id, instant, type Rating} from '@sevenish/contract';
import type {Knex} from 'knex';
import {isoText} from '../../platform/database/isoText';
import {asFields} from '../../platform/database/preparedReads';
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

const signedColumns = (replyIsShown: string) => `
    ${asFields('r', ['id', 'userId', 'stars', 'text', 'priceLevel', 'hidden', 'held'])},
    ${asFields('u', ['displayName', 'photoId'])},
    ${isoText('r.created_at')} as "createdAt", ${isoText('r.updated_at')} as "updatedAt",
    (
        select json_build_object('id', id, 'text', text, 'hidden', hidden, 'held', held, 'updatedAt', ${isoText('updated_at')})
        from rating_replies where rating_id = r.id and ${replyIsShown}
    ) as reply`;

const VIEWER_SEES_REPLY = `not hidden and not ${blockExists(':viewerId', 'rating_replies.author_id')}
    and not ${blockExists(':viewerId', 'r.restaurant_id', 'venue')}`;

/** Selects a SignedRow for each rating `r`, with the reply if `:viewerId` may see it. */
export function selectSignedRatings(condition: string, ...moreColumns: string[]): string {
    return `
        select ${[signedColumns(VIEWER_SEES_REPLY), ...moreColumns].join(', ')}
        from ratings as r join users as u on u.id = r.user_id where ${condition}`;
}

/** A place's published ratings as its owner sees them, with every reply. */
export function publishedRatings(db: Knex, restaurantId: string): Query<SignedRow> {
    return db('ratings as r')
        .join('users as u', 'u.id', 'r.userId')
        .where({restaurantId, 'r.hidden': false})
        .select(db.raw(signedColumns('true')));
}

function stateOf({hidden, held}: Moderated): Rating['state'] {
    const withheld = held ? 'held' : 'hidden';
    return hidden ? withheld : 'shown';
}

export function toRating(row: SignedRow): Rating {
    const {userId, displayName, photoId, stars, text, reply, createdAt, updatedAt} = row;
    return {
        id: row.id,
        author: toPerson({id: userId, displayName, photoId}),
        stars,
        text,
        state: stateOf(row),
        createdAt,
        updatedAt,
        reply: reply ? {id: reply.id, text: reply.text, state: stateOf(reply), updatedAt: reply.updatedAt} : undefined,
    };
}
