import {Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {PresentTarget} from '../../../platform/reportTarget';
import {alreadyDecided} from '../moderator';
import type {ReportGroupRow, Target} from '../tables';
import {openHold} from './holdService';
import {presentTargets, reportTarget} from './targets';

/**
 * `hide` takes the target down, which for a person is a suspension. `resolve` says that it was put right in another
 * way, such as by correcting a place. `dismiss` finds no fault. Held text is published by either of the last two.
 */
export type ReportDecision = 'hide' | 'resolve' | 'dismiss';

/** Whether this is the wording that the moderator saw. */
export type WordingCheck = (text: string) => boolean;

export interface DecidedGroup extends ReportGroupRow {
    /** Set when the target was already deleted or hidden, so that the decision changed nothing. */
    already?: 'deleted' | 'hidden';
}

/** Ends every decision that hid a target, such as one for each wording. False when there was none. */
export async function recordRestored(trx: Knex.Transaction, {targetType, targetId}: Target): Promise<boolean> {
    const hiding = trx('reportGroups').where({targetType, targetId, targetHidden: true});
    return (await hiding.update({targetHidden: false})) > 0;
}

async function requireGroup(trx: Knex.Transaction, expected: Partial<ReportGroupRow>): Promise<ReportGroupRow> {
    const group = await trx('reportGroups').where(expected).first();
    if (!group) {
        throw alreadyDecided();
    }
    return group;
}

async function presentTarget(
    context: Context,
    db: Knex,
    {targetType, targetId}: Target,
): Promise<PresentTarget | undefined> {
    const [present] = await presentTargets(context, db, {targetType, targetIds: [targetId]});
    return present;
}

/**
 * Gives the target as it then is, which no edit can change before the commit. It is locked before its groups, as in an
 * author's edit, so a refusal that follows has to roll this back.
 */
async function setHidden(
    context: Context,
    trx: Knex.Transaction,
    target: Target,
    hidden: boolean,
): Promise<PresentTarget | undefined> {
    await reportTarget(context, target.targetType).setHidden(context, trx, target.targetId, hidden);
    return presentTarget(context, trx, target);
}

async function applyDecision(
    context: Context,
    trx: Knex.Transaction,
    group: ReportGroupRow,
    hiding: boolean,
): Promise<DecidedGroup['already']> {
    const isHeld = group.kind === 'held';
    const before = await presentTarget(context, trx, group);
    if (before?.state === 'hidden' && !isHeld) {
        return 'hidden';
    }
    const after = before && (hiding || isHeld) ? await setHidden(context, trx, group, hiding) : before;
    return after ? undefined : 'deleted';
}

/** Closes every report in the group. */
export async function closeGroup(
    context: Context,
    trx: Knex.Transaction,
    groupId: string,
    decision: ReportDecision,
): Promise<DecidedGroup> {
    const open = {id: groupId, state: 'open'} as const;
    const group = await requireGroup(trx, open);
    const already = await applyDecision(context, trx, group, decision === 'hide');
    const verdict = {
        state: decision === 'dismiss' ? 'dismissed' : 'actioned',
        targetHidden: decision === 'hide' && !already,
        decidedAt: context.clock.now(),
    } as const;
    const [closed] = await trx('reportGroups').where(open).update(verdict).returning<ReportGroupRow[]>('*');
    if (!closed) {
        throw alreadyDecided();
    }
    return {...closed, already};
}

/** Undoes whichever decisions hid it, unless that would publish a wording that the moderator hasn't read. */
export async function restoreTarget(
    context: Context,
    trx: Knex.Transaction,
    target: Target,
    wasRead: WordingCheck,
): Promise<DecidedGroup['already']> {
    const before = await presentTarget(context, trx, target);
    const present = await setHidden(context, trx, target, false);
    if (before?.state === 'shown' || !(await recordRestored(trx, target))) {
        throw alreadyDecided();
    }
    const isHeld = present && Boolean(await openHold(trx, target).first('id'));
    if (isHeld || (present?.text && !wasRead(present.text))) {
        const next = isHeld ? 'The new wording waits among the held text.' : 'Read the new wording first.';
        throw new Refusal('CONFLICT', `Its author has changed it since, so nothing was restored. ${next}`);
    }
    return present ? undefined : 'deleted';
}

/** Restores what a group's decision hid, if its wording matches all the reports or what the moderator saw. */
export async function restoreGroup(
    context: Context,
    trx: Knex.Transaction,
    groupId: string,
    wasRead?: WordingCheck,
): Promise<DecidedGroup> {
    const group = await requireGroup(trx, {id: groupId, targetHidden: true});
    const reports = await trx('reports').where({groupId}).distinct('copyText');
    const isKnown = (text: string) => wasRead?.(text) || reports.every(({copyText}) => copyText === text);
    const already = await restoreTarget(context, trx, group, isKnown);
    return {...group, targetHidden: false, already};
}
