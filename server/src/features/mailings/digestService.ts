import {PEOPLE_LINK} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import type {RawResult} from '../../platform/database/types';
import type {Job} from '../../platform/jobs/queue';
import {queueEach} from '../../platform/jobs/queueEach';
import {fromNow} from '../../platform/time/fromNow';
import {selectUnreadThreads, type UnreadThread} from '../chat';
import {settleMail} from '../notifications';
import {NOTICE_IS_SHOWN, noticesShownTo} from '../recentNotices';
import {digestLetter} from './letters/digestLetter';
import {findRecipient, reachValues, RECIPIENTS, saveRecipient} from './recipientQueries';
import {sendWithinCap} from './sendingQueries';

const MINUTES_TO_READ = 15;
const HOURS_BETWEEN_DIGESTS = 6;
const DAYS_THAT_NEWS_LASTS = 2;

const TOLD = 'from mail_recipients where user_id = own.member_id';

// The last two conditions rule out most threads before any message is read.
const UNTOLD_THREADS = `${selectUnreadThreads(`greatest(:staleBefore, (select messages_told_at ${TOLD}))`)}
    and own.last_message_at > :staleBefore and not exists (select ${TOLD} and messages_told_at >= own.last_message_at)`;

const staleBefore = (context: Context) => fromNow(context, {days: -DAYS_THAT_NEWS_LASTS});

export const mailDigest: Job<{userId: string}> = {
    name: 'mail_digest',
    lane: 'mail',
    // No retries: the next run of `queueDigests` queues it again.
    maxAttempts: 1,
    async run(context, {userId}) {
        const {db} = context;
        const recipient = await findRecipient(context, userId);
        if (!recipient?.takesMail || recipient.hasAppOpen || !recipient.unread) {
            return;
        }
        const {rows: threads} = await db.raw<RawResult<UnreadThread>>(
            `${UNTOLD_THREADS} and own.member_id = :userId order by last_sent_at desc`,
            {userId, staleBefore: staleBefore(context)},
        );
        const requests = await noticesShownTo(db, userId)
            .where({mail: 'unread'})
            .where('createdAt', '>', staleBefore(context))
            .orderBy('createdAt', 'desc');
        if (threads.length + requests.length === 0) {
            return;
        }
        await sendWithinCap(context, recipient, digestLetter(context, threads, requests));
        if (threads[0]) {
            await saveRecipient(context, userId, {messagesToldAt: threads[0].lastSentAt});
        }
        const ids = requests.map(({id}) => id);
        await settleMail(db, userId, ids);
    },
};

const QUEUE_DIGESTS = queueEach(
    mailDigest,
    `select 'digest ' || id as key, json_build_object('userId', id) as payload from (${RECIPIENTS}) as recipient
    where id = any(array(
            select user_id from (${UNTOLD_THREADS}) as untold where first_sent_at <= :ripeBefore
            union select user_id from notices
            where mail = 'unread' and created_at > :staleBefore and created_at <= :ripeBefore and ${NOTICE_IS_SHOWN}))
        and takes_mail and not has_app_open and unread
        and not exists (select from sent_mails where user_id = recipient.id and link = :link and sent_at > :quietSince)`,
    {yields: true},
);

/** Looks for what has gone unread, so that storing a message does no work for mail. */
export const queueDigests: Job = {
    name: 'queue_digests',
    schedule: '*/10 * * * *',
    run: context =>
        context.db.raw(QUEUE_DIGESTS, {
            ...reachValues(context),
            link: PEOPLE_LINK,
            staleBefore: staleBefore(context),
            ripeBefore: fromNow(context, {minutes: -MINUTES_TO_READ}),
            quietSince: fromNow(context, {hours: -HOURS_BETWEEN_DIGESTS}),
        }),
};
