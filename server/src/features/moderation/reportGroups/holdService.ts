import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {ReportedCopy} from '../../../platform/reportTarget';
import type {Target} from '../tables';
import {isOffensive} from '../textFilter';
import {fileAutomaticReports} from './filingQueries';

const DOUBTFUL_NAME = {
    kind: 'reported',
    targetType: 'user',
    reason: 'offensive',
    note: 'From the word filter. It may be their real name.',
} as const;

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
    const report = {kind: 'held', targetType: target.targetType, reason: 'offensive'} as const;
    await fileAutomaticReports(trx, report, [{...copy, targetId: target.targetId}], context.clock.now());
}

/** Asks the moderators to look at a name that trips the filter and may well be real. It shows meanwhile. */
export async function flagDoubtfulName(
    context: Context,
    trx: Knex.Transaction,
    {id, displayName}: {id: string; displayName: string},
): Promise<void> {
    if (isOffensive(displayName)) {
        const copy = {targetId: id, text: displayName, authorId: id, restaurantId: null};
        await fileAutomaticReports(trx, DOUBTFUL_NAME, [copy], context.clock.now());
    }
}
