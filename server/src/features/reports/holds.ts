import type {Knex} from 'knex';
import type {Context} from '../../context';
import type {ReportedCopy} from '../../feature';
import {copyColumns, openGroup, type Target} from './targets';

export function openHold(trx: Knex.Transaction, {targetType, targetId}: Target): Knex.QueryBuilder {
    return trx('reportGroups').where({kind: 'held', state: 'open', targetType, targetId});
}

/** Takes held text out of the moderators' queue, because its author changed or removed it. */
export async function withdrawHold(trx: Knex.Transaction, target: Target): Promise<void> {
    await openHold(trx, target).delete();
}

/**
 * Queues text that the caller has stored as hidden. Each wording gets a group of its own, so that releasing the one
 * that a moderator read can't publish a later edit.
 */
export async function holdForReview(
    context: Context,
    trx: Knex.Transaction,
    target: Target,
    copy: ReportedCopy,
): Promise<void> {
    await withdrawHold(trx, target);
    await trx('reports').insert({
        groupId: await openGroup(context, trx, 'held', target),
        reason: 'offensive',
        ...copyColumns(copy),
        createdAt: context.clock.now(),
    });
}
