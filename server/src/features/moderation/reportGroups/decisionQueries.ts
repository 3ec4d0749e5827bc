import {Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {alreadyDecided} from '../moderator';
import type {ReportGroupRow, Target} from '../tables';
import {openHold} from './holdService';
import {reportTarget} from './targets';

/**
 * `hide` takes the target down, which for a person is a suspension. `resolve` says that it was put right in another
 * way, such as by correcting a place. `dismiss` finds no fault. Held text is published by either of the last two.
 */
export type ReportDecision = 'hide' | 'resolve' | 'dismiss';

/** Ends every decision that hid a target which shows again. There can be several, such as one for each wording. */
export async function recordRestored(trx: Knex.Transaction, target: Target): Promise<void> {
    await trx('reportGroups')
        .where({...target, targetHidden: true})
        .update({targetHidden: false});
}

/**
 * The target changes before the group does, which is the order in which an author's edit locks them. If the group has
 * moved on by then, the refusal rolls the target's change back.
 */
function changeGroup(
    context: Context,
    outer: Knex.Transaction,
    expected: Partial<ReportGroupRow>,
    changes: Partial<ReportGroupRow>,
    hiddenAfter: (group: ReportGroupRow) => boolean | undefined,
): Promise<Target> {
    return outer.transaction(async trx => {
        const group = await trx('reportGroups').where(expected).first();
        if (!group) {
            throw alreadyDecided();
        }
        const {targetType, targetId} = group;
        const hidden = hiddenAfter(group);
        if (hidden !== undefined) {
            await reportTarget(context, targetType).setHidden(context, trx, targetId, hidden);
        }
        if (!(await trx('reportGroups').where(expected).update(changes))) {
            throw alreadyDecided();
        }
        if (hidden === false) {
            await recordRestored(trx, {targetType, targetId});
        }
        return {targetType, targetId};
    });
}

/** Closes every report in the group. */
export function closeGroup(
    context: Context,
    trx: Knex.Transaction,
    groupId: string,
    decision: ReportDecision,
): Promise<Target> {
    const targetHidden = decision === 'hide';
    return changeGroup(
        context,
        trx,
        {id: groupId, state: 'open'},
        {
            state: decision === 'dismiss' ? 'dismissed' : 'actioned',
            targetHidden,
            decidedAt: context.clock.now().toISOString(),
        },
        ({kind}) => (targetHidden || kind === 'held' ? targetHidden : undefined),
    );
}

/** Brings back what a group's decision hid, unless that would publish a later wording that nobody has read. */
export function restoreGroup(context: Context, outer: Knex.Transaction, groupId: string): Promise<Target> {
    return outer.transaction(async trx => {
        const target = await changeGroup(
            context,
            trx,
            {id: groupId, targetHidden: true},
            {targetHidden: false},
            () => false,
        );
        if (await openHold(trx, target).first('id')) {
            throw new Refusal(
                'CONFLICT',
                'Its author has changed it since. The new wording waits among the held text.',
            );
        }
        return target;
    });
}
