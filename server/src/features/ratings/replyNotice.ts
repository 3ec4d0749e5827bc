import {placeLink} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {blockExists} from '../friends';
import {notify} from '../notifications';
import type {ReplyRow} from './tables';

/** Notifies the diner when a reply to their rating is first shown. */
export async function tellOfReply(context: Context, trx: Knex.Transaction, reply: ReplyRow): Promise<void> {
    const rated = await trx('ratings as r')
        .join('restaurants as place', 'place.id', 'r.restaurantId')
        .where({'r.id': reply.ratingId, 'place.status': 'live'})
        .whereRaw(`not ${blockExists('r.user_id', 'place.id', 'venue')}`)
        .first<{userId: string; id: string; name: string} | undefined>('r.userId', 'place.id', 'place.name');
    if (rated) {
        await notify(context, trx, [rated.userId], {
            title: rated.name,
            body: 'The owner replied to your rating.',
            link: placeLink(rated.id),
            kind: 'reply',
            from: [reply.authorId],
        });
    }
}
