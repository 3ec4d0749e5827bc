import type {Knex} from 'knex';
import type {Context} from '../../context';
import type {ReportedCopy} from '../../feature';
import {copyColumns, openGroup, type Target} from './targets';
import {isOffensive} from './textFilter';

const NAME_NOTE = 'From the word filter. It may be their real name.';

async function fileForFilter(
    {clock}: Context,
    trx: Knex,
    groupId: string,
    copy: ReportedCopy,
    note?: string,
): Promise<void> {
    await trx('reports').insert({groupId, reason: 'offensive', note, ...copyColumns(copy), createdAt: clock.now()});
}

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
    await fileForFilter(context, trx, await openGroup(context, trx, 'held', target), copy);
}

/** Asks the moderators to look at a name that trips the filter and may well be real. It shows meanwhile. */
export async function flagDoubtfulName(
    context: Context,
    trx: Knex.Transaction,
    {id, displayName}: {id: string; displayName: string},
): Promise<void> {
    if (isOffensive(displayName)) {
        const groupId = await openGroup(context, trx, 'reported', {targetType: 'user', targetId: id});
        await fileForFilter(context, trx, groupId, {text: displayName, authorId: id, restaurantId: null}, NAME_NOTE);
    }
}
