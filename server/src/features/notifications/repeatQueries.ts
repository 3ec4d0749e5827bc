import {partition} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {keyedHash} from '../../platform/crypto/secrets';
import type {Job} from '../../platform/jobs/queue';
import {fromNow} from '../../platform/time/fromNow';
import type {OutgoingNotice} from './outgoingNotice';
import type {NoticeRun} from './tables';

/** The least time between two notices, indexed by how many of the run were sent. The last gap applies from then on. */
const GAP_SECONDS = [0, 0, 10, 60, 600, 3600, 6 * 3600];
const LONGEST_PRESSING_GAP_SECONDS = 30;

const topicOf = (context: Context, userId: string, subject: string) =>
    keyedHash(context, 'notice run', `${userId} ${subject}`);

/** Undefined when the notice may go now. */
function waitsUntil({sent, lastSentAt}: NoticeRun, {pressing}: OutgoingNotice, now: Date): Date | undefined {
    const usualGap = GAP_SECONDS[Math.min(sent, GAP_SECONDS.length - 1)]!;
    const gap = pressing ? Math.min(usualGap, LONGEST_PRESSING_GAP_SECONDS) : usualGap;
    const until = new Date(Date.parse(lastSentAt) + 1000 * gap);
    // With no gap the times don't matter, since another server's clock may be a little ahead.
    return gap > 0 && until > now ? until : undefined;
}

const WITHDRAW = `
    with unlisted as (
        delete from notices using json_to_recordset(:outdated) as outdated("userId" uuid, subject text)
        where user_id = outdated."userId" and starts_with(notices.subject, outdated.subject)
            and kind = coalesce(:kind, kind)
    )
    update notice_runs set waiting = null
    where topic = any(:topics) and kind = coalesce(:kind, kind) and waiting is not null`;

/** Drops each person's waiting and listed notices about a subject, because they have become untrue. */
export async function withdrawNotices(
    context: Context,
    trx: Knex,
    outdated: {userId: string; subject: string}[],
    onlyKind?: string,
): Promise<void> {
    const topics = outdated.map(({userId, subject}) => topicOf(context, userId, subject));
    await trx.raw(WITHDRAW, {outdated: JSON.stringify(outdated), topics, kind: onlyKind ?? null});
}

/** Counts the notice as sent to those who may have it now, and leaves it waiting for the others. */
export async function holdRepeats(context: Context, trx: Knex, userIds: string[], notice: OutgoingNotice) {
    const {subject = notice.link, kind = ''} = notice;
    const now = context.clock.now();
    const listeners = userIds.map(userId => ({userId, topic: topicOf(context, userId, subject)}));
    const topics = listeners.map(({topic}) => topic);
    const stored: NoticeRun[] = await trx('noticeRuns').whereIn('topic', topics).forUpdate();
    const [runs, otherKinds] = partition(stored, run => run.kind === kind);
    const turns = listeners.map(listener => {
        const run = runs.find(({topic}) => topic === listener.topic);
        return {...listener, run, until: run && waitsUntil(run, notice, now)};
    });
    const changed = turns.map(({topic, run, until}) =>
        until ? {...run, waiting: notice} : {topic, kind, sent: (run?.sent ?? 0) + 1, lastSentAt: now, waiting: null},
    );
    const overtaken = otherKinds.filter(run => run.waiting).map(run => ({...run, waiting: null}));
    await trx('noticeRuns')
        .insert([...changed, ...overtaken])
        .onConflict(['topic', 'kind'])
        .merge();
    return {
        dueIds: turns.filter(({until}) => !until).map(({userId}) => userId),
        held: turns.filter(({until}) => until),
    };
}

/** Gives the notice that is waiting, if any still is, and counts it as sent. */
export async function takeWaiting(
    {clock}: Context,
    trx: Knex.Transaction,
    topic: string,
): Promise<OutgoingNotice | undefined> {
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
