import type {Knex} from 'knex';
import {ownerPath} from '../../console/paths';
import type {Context} from '../../context';
import {enqueue, type Job} from '../../runtime/jobs';
import {fromNow} from '../accounts/fromNow';
import {isClosed} from './sides';

const REMIND_AFTER = {minutes: 5};

export const remindVenue: Job<{conversationId: string}> = {
    name: 'remind_venue',
    maxAttempts: 12,
    async run({db, mailer, settings}, {conversationId}) {
        const waiting = await db('conversations')
            .join('restaurants as venue', 'venue.id', 'restaurantId')
            .join('users as owner', 'owner.id', 'venue.ownerUserId')
            .where({'conversations.id': conversationId, 'owner.status': 'active', guestBlockedAt: null})
            .where('bUnread', '>', 0)
            .first('owner.email', 'venue.id', 'venue.name', 'venue.tier', 'venue.status as venueStatus');
        if (waiting && !isClosed(waiting)) {
            const link = settings.PUBLIC_URL + ownerPath(waiting, 'inbox', conversationId);
            await mailer.send({
                to: waiting.email,
                subject: `A guest wrote to ${waiting.name}`,
                text: `A guest’s message to ${waiting.name} is waiting on Sevenish. Read and answer it here:\n\n${link}\n`,
            });
        }
    },
};

/** One mail for a run of unread messages, counted from the first of them. */
export async function remindVenueLater(context: Context, trx: Knex, conversationId: string): Promise<void> {
    const options = {runAt: fromNow(context, REMIND_AFTER), key: `remind ${conversationId}`};
    await enqueue(context, trx, remindVenue, {conversationId}, options);
}
