import {parseLink} from '@sevenish/contract';
import {partition} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {enqueue, retryKey, type Job} from '../../platform/jobs/queue';
import {fromNow} from '../../platform/time/fromNow';
import {MAIL_NOTICES_JOB, markBannerShown, settleMail, type NoticeRow} from '../notifications';
import {noticesShownTo} from '../recentNotices';
import type {Letter} from './letters/Letter';
import {noticeLetter} from './letters/noticeLetter';
import {planLetter} from './letters/planLetter';
import {findRecipient} from './recipientQueries';
import {sendWithinCap} from './sendingQueries';

// About 21 hours. The queue's own pauses grow so fast that a mail could come 50 minutes after a half-hour outage.
const MOST_TRIES = 100;
const SECONDS_ADDED_TO_EACH_PAUSE = 15;

type Due = Pick<NoticeRow, 'userId' | 'subject'>;

interface NextTry {
    runAt: Date;
    afterFailure?: boolean;
}

const idsOf = (notices: NoticeRow[]) => notices.map(({id}) => id);

/** The notices are one person's, on one subject, newest first. */
async function letterFor(context: Context, notices: NoticeRow[]): Promise<Letter | undefined> {
    const [latest] = notices;
    const target = latest && parseLink(latest.subject, context.settings.PUBLIC_URL);
    return target?.kind === 'plan' ? planLetter(context, target.id, notices) : latest && noticeLetter(context, latest);
}

/**
 * Gives the time to try again, if any. Everything is read only now, since it may have been seen, undone or turned off
 * while the job waited.
 */
async function tryToMail(context: Context, {userId, subject}: Due, nextTry: Date): Promise<NextTry | undefined> {
    const {db, log} = context;
    const recipient = await findRecipient(context, userId);
    const unseen = await noticesShownTo(db, userId)
        .where({subject})
        .whereNot({mail: 'unread'})
        .whereNot({banner: 'shown'})
        .orderBy(['createdAt', 'id'].map(column => ({column, order: 'desc'})));
    if (recipient?.takesMail && recipient.hasAppOpen) {
        const [bannered, untold] = partition(unseen, ({banner}) => banner === 'sent');
        await markBannerShown(db, userId, idsOf(bannered));
        return untold.length > 0 ? {runAt: nextTry} : undefined;
    }
    const wanted = unseen.filter(({mail}) => recipient?.takesMail && recipient[mail!]);
    const letter = await letterFor(context, wanted);
    try {
        const runAt = letter && (await sendWithinCap(context, recipient!, letter, wanted[0]!.id));
        if (runAt) {
            return {runAt};
        }
    } catch (err) {
        log.error({err}, 'Could not send a mail');
        return {runAt: nextTry, afterFailure: true};
    }
    await settleMail(db, userId, idsOf(unseen));
    return undefined;
}

export const mailNotices: Job<Due & {tries?: number}> = {
    ...MAIL_NOTICES_JOB,
    async run(context, {userId, subject, tries = 1}) {
        const nextTry = fromNow(context, {seconds: tries * SECONDS_ADDED_TO_EACH_PAUSE});
        const next = await tryToMail(context, {userId, subject}, nextTry);
        if (next && tries < MOST_TRIES) {
            // The retry has its own key, so that a newer notice doesn't wait for it.
            const key = `mail ${userId} ${subject} again`;
            const options = {runAt: next.runAt, key: next.afterFailure ? retryKey(key) : key};
            await enqueue(context, context.db, mailNotices, {userId, subject, tries: tries + 1}, options);
        }
    },
};
