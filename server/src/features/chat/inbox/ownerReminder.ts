import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {ownerPath, publicAddress} from '../../../platform/http/addresses';
import {enqueue, type Job} from '../../../platform/jobs/queue';
import {mailNow} from '../../../platform/mail/mailNow';
import {fromNow} from '../../../platform/time/fromNow';
import {HAS_ENDED, isClosed, PLACE_STANDING, type ThreadStanding} from '../threads/membershipQueries';

const REMIND_AFTER = {minutes: 5};

type Waiting = ThreadStanding & {email: string; id: string; name: string};

export const remindOwner: Job<{conversationId: string}> = {
    name: 'remind_venue',
    lane: 'mail',
    maxAttempts: 12,
    async run(context, {conversationId}) {
        const {db} = context;
        const waiting = await db('conversations as thread')
            .join('conversationMembers', 'conversationId', 'thread.id')
            .join('restaurants as place', 'place.id', 'restaurantId')
            .join('users as owner', 'owner.id', 'place.ownerUserId')
            .where({'thread.id': conversationId, 'conversationMembers.role': 'venue', guestBlockedAt: null})
            .where('unreadCount', '>', 0)
            .select('owner.email', 'place.id', 'place.name', 'thread.kind')
            .first<Waiting | undefined>(db.raw(`${PLACE_STANDING}, ${HAS_ENDED} as ended`));
        if (waiting && !isClosed(waiting)) {
            const link = publicAddress(context, ownerPath(waiting, 'inbox', conversationId));
            await mailNow(context, {
                to: waiting.email,
                subject: `A guest wrote to ${waiting.name}`,
                text: `A guest’s message to ${waiting.name} is waiting on Sevenish. Read and answer it here:\n\n${link}\n`,
            });
        }
    },
};

/** One mail for a run of unread messages, counted from the first of them. */
export async function remindOwnerLater(context: Context, trx: Knex, conversationId: string): Promise<void> {
    const options = {runAt: fromNow(context, REMIND_AFTER), key: `remind ${conversationId}`};
    await enqueue(context, trx, remindOwner, {conversationId}, options);
}
