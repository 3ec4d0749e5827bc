import type {LiveSubject} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {enqueue, type Job} from '../../platform/jobs/queue';
import {deliver} from '../../platform/realtime/deliveries';
import {willingToHear} from './audience';
import type {News} from './news';
import {queuePushes} from './pushService';
import {holdRepeats, takeWaiting} from './repeatQueries';

async function send(context: Context, trx: Knex, userIds: string[], {title, body, link, from}: News): Promise<void> {
    if (userIds.length > 0) {
        const notice = {title, body, link};
        const pushes = userIds.map(userId => ({userId, notice, from}));
        await deliver(trx, [{userIds, frame: {type: 'notice', ...notice}}]);
        await queuePushes(context, trx, pushes);
    }
}

export const sendHeldNotice: Job<{userId: string; topic: string}> = {
    name: 'send_held_notice',
    run: (context, {userId, topic}) =>
        context.db.transaction(async trx => {
            const news = await takeWaiting(context, trx, topic);
            if (news) {
                await send(context, trx, await willingToHear(context, trx, [userId], news.from), news);
            }
        }),
};

/**
 * When `trx` commits: a banner on each phone that has the app open, and a push to each that hasn't. News from people
 * skips whoever blocked one of them, and its repeats are merged into the latest.
 */
export async function notify(context: Context, trx: Knex, userIds: string[], news: News): Promise<void> {
    if (news.from.length === 0) {
        return send(context, trx, userIds, news);
    }
    const audience = await willingToHear(context, trx, userIds, news.from);
    if (audience.length === 0) {
        return;
    }
    const {dueIds, held} = await holdRepeats(context, trx, audience, news);
    await send(context, trx, dueIds, news);
    for (const {userId, topic, until} of held) {
        await enqueue(context, trx, sendHeldNotice, {userId, topic}, {runAt: until, key: `notice ${topic}`});
    }
}

/** When `trx` commits, these people's open apps read the subject again. */
export function announceChange(trx: Knex, userIds: string[], subject: LiveSubject): Promise<void> {
    return deliver(trx, [{userIds, frame: {type: 'changed', subject}}]);
}
