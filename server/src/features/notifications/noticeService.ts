import type {LiveSubject} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {enqueue, type Job} from '../../platform/jobs/queue';
import {deliver} from '../../platform/realtime/deliveries';
import {willingToHear} from './audience';
import type {OutgoingNotice} from './outgoingNotice';
import {queuePushes} from './pushService';
import {recordNotice} from './recordQueries';
import {holdRepeats, takeWaiting} from './repeatQueries';

async function send(
    context: Context,
    trx: Knex,
    userIds: string[],
    {title, body, link, from}: OutgoingNotice,
): Promise<void> {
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
            const notice = await takeWaiting(context, trx, topic);
            if (notice) {
                await send(context, trx, await willingToHear(context, trx, [userId], notice.from), notice);
            }
        }),
};

/**
 * When `trx` commits: an entry in each person's list, a banner on each phone that has the app open, and a push to each
 * that hasn't. A notice from people skips whoever blocked one of them, and its repeats are merged into the latest.
 */
export async function notify(context: Context, trx: Knex, userIds: string[], notice: OutgoingNotice): Promise<void> {
    const audience = await willingToHear(context, trx, userIds, notice.from);
    if (audience.length === 0) {
        return;
    }
    await recordNotice(context, trx, audience, notice);
    if (notice.from.length === 0) {
        return send(context, trx, audience, notice);
    }
    const {dueIds, held} = await holdRepeats(context, trx, audience, notice);
    await send(context, trx, dueIds, notice);
    for (const {userId, topic, until} of held) {
        await enqueue(context, trx, sendHeldNotice, {userId, topic}, {runAt: until, key: `notice ${topic}`});
    }
}

/** When `trx` commits, these people's open apps refresh the subject. */
export function announceChange(trx: Knex, userIds: string[], subject: LiveSubject): Promise<void> {
    return deliver(trx, [{userIds, frame: {type: 'changed', subject}}]);
}
