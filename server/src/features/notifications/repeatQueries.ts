import {partition} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {keyedHash} from '../../platform/crypto/secrets';
import type {Job} from '../../platform/jobs/queue';
import {fromNow} from '../../platform/time/fromNow';
import type {News} from './news';
import type {NoticeRun} from './tables';

/** The least time since the notice before, by how many of a run have been sent. The last one goes on applying. */
const GAP_SECONDS = [0, 0, 10, 60, 600, 3600, 6 * 3600];
const LONGEST_PRESSING_GAP_SECONDS = 30;

const topicOf = (context: Context, userId: string, subject: string) =>
    keyedHash(context, 'notice run', `${userId} ${subject}`);

function gapMs({sent}: NoticeRun, {pressing}: News): number {
    const seconds = GAP_SECONDS[Math.min(sent, GAP_SECONDS.length - 1)]!;
    return 1000 * (pressing ? Math.min(seconds, LONGEST_PRESSING_GAP_SECONDS) : seconds);
}

/** Drops what these people have yet to be told about the subject, because it is no longer true. */
export async function withdrawNews(context: Context, trx: Knex, userIds: string[], subject: string): Promise<void> {
    const topics = userIds.map(userId => topicOf(context, userId, subject));
    await trx('noticeRuns').whereIn('topic', topics).whereNotNull('waiting').update({waiting: null});
}

/** Counts the news as sent to those who may have it now, and leaves it waiting for the others. */
export async function holdRepeats(context: Context, trx: Knex, userIds: string[], news: News) {
    const {subject = news.link, kind = ''} = news;
    const now = context.clock.now();
    const userAt = new Map(userIds.map(userId => [topicOf(context, userId, subject), userId]));
    await withdrawNews(context, trx, userIds, subject);
    // The merge changes nothing. It locks and returns the runs that are under way.
    const runs: NoticeRun[] = await trx('noticeRuns')
        .insert([...userAt.keys()].map(topic => ({topic, kind, lastSentAt: now})))
        .onConflict(['topic', 'kind'])
        .merge(['kind'])
        .returning('*');
    const dueAt = (run: NoticeRun) => new Date(Date.parse(run.lastSentAt) + gapMs(run, news));
    // With no gap the times aren't compared, since another server's clock may be a little ahead.
    const [due, early] = partition(runs, run => gapMs(run, news) === 0 || dueAt(run) <= now);
    const rowsOf = (some: NoticeRun[]) =>
        trx('noticeRuns')
            .where({kind})
            .whereIn(
                'topic',
                some.map(({topic}) => topic),
            );
    await rowsOf(due).update({sent: trx.raw('sent + 1'), lastSentAt: now});
    await rowsOf(early).update({waiting: news});
    return {
        dueIds: due.map(({topic}) => userAt.get(topic)!),
        held: early.map(run => ({userId: userAt.get(run.topic)!, topic: run.topic, until: dueAt(run)})),
    };
}

/** Gives the news that is waiting, if any still is, and counts it as sent. */
export async function takeWaiting({clock}: Context, trx: Knex.Transaction, topic: string): Promise<News | undefined> {
    const waiting = () => trx('noticeRuns').where({topic}).whereNotNull('waiting');
    const run: NoticeRun | undefined = await waiting().forUpdate().first();
    if (run) {
        await waiting().update({waiting: null, sent: run.sent + 1, lastSentAt: clock.now()});
    }
    return run?.waiting ?? undefined;
}

export const forgetNoticeRuns: Job = {
    name: 'forget_notice_runs',
    schedule: '23 * * * *',
    run: context =>
        context
            .db('noticeRuns')
            .where('lastSentAt', '<', fromNow(context, {days: -1}))
            .delete(),
};
