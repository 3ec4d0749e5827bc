import type {LiveSubject, Notice} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {runHooks} from '../../platform/hooks';
import {deliver} from '../../platform/realtime/deliveries';
import {queuePushes} from './pushService';

export interface News extends Notice {
    /** Whoever caused it, and anyone whose words it carries. Empty when it is Sevenish's own, or a moderator's. */
    from: string[];
}

/** When `trx` commits: a banner on each phone that has the app open, and a push to each that hasn't. */
export async function notify(context: Context, trx: Knex, toIds: string[], {from, ...notice}: News): Promise<void> {
    const audience = new Set(toIds);
    await runHooks(context, 'beforeNotice', trx, uniq(from), audience);
    const userIds = [...audience];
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
