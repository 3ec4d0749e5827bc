import type {LiveSubject, Notice} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {deliver} from '../../platform/realtime/deliveries';
import {queuePushes} from './pushService';

/** When `trx` commits: a banner on each phone that has the app open, and a push to each that hasn't. */
export async function notify(context: Context, trx: Knex, userIds: string[], notice: Notice): Promise<void> {
    await deliver(trx, [{userIds, frame: {type: 'notice', ...notice}}]);
    await queuePushes(
        context,
        trx,
        userIds.map(userId => ({userId, notice})),
    );
}

/** When `trx` commits, these people's open apps read the subject again. */
export function announceChange(trx: Knex, userIds: string[], subject: LiveSubject): Promise<void> {
    return deliver(trx, [{userIds, frame: {type: 'changed', subject}}]);
}
