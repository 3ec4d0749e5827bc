import {parseLink} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {enqueue, type Job} from '../../platform/jobs/queue';
import {MAIL_NOTICES_JOB, settleMail, type NoticeRow} from '../notifications';
import {noticesShownTo} from '../recentNotices';
import type {Letter} from './letters/Letter';
import {noticeLetter} from './letters/noticeLetter';
import {planLetter} from './letters/planLetter';
import {findRecipient} from './recipientQueries';
import {sendWithinCap} from './sendingQueries';

/** The notices are one person's, with one link, newest first. */
async function letterFor(context: Context, notices: NoticeRow[]): Promise<Letter | undefined> {
    const [latest] = notices;
    const target = latest && parseLink(latest.link, context.settings.PUBLIC_URL);
    return target?.kind === 'plan' ? planLetter(context, target.id, notices) : latest && noticeLetter(context, latest);
}

/** Everything is read only now, since it may have been seen, undone or turned off while the job waited. */
export const mailNotices: Job<{userId: string; link: string}> = {
    ...MAIL_NOTICES_JOB,
    async run(context, {userId, link}) {
        const {db} = context;
        const recipient = await findRecipient(context, userId);
        const unseen = await noticesShownTo(db, userId)
            .where({link, awaitsMail: true})
            .whereNot({mail: 'unread'})
            .orderBy('createdAt', 'desc');
        const wanted = unseen.filter(({mail}) => recipient?.needsMail && recipient[mail!]);
        const letter = await letterFor(context, wanted);
        const runAt = letter && (await sendWithinCap(context, recipient!, letter));
        if (runAt) {
            return enqueue(context, db, mailNotices, {userId, link}, {runAt, key: `capped mail ${userId} ${link}`});
        }
        const ids = unseen.map(({id}) => id);
        await settleMail(db, userId, ids);
    },
};
