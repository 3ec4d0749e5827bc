import type {Context} from '../../platform/context';
import {refuseOwnSuspension, requireUser} from '../accounts';
import {
    alreadyDecided,
    closeGroup,
    moderate,
    nounFor,
    restoreGroup,
    type ConsoleActor,
    type DecidedGroup,
    type Logged,
    type ReportDecision,
    type WordingCheck,
} from '../moderation';
import {hideTarget} from './unreported';

function describe(decision: ReportDecision | 'restore', {kind, targetType, already}: DecidedGroup): string {
    const noun = nounFor(targetType);
    const thing = `${noun.startsWith('a') ? 'an' : 'a'} ${noun}`;
    if (already) {
        const closed = kind === 'held' ? 'Closed the review of' : 'Closed the reports on';
        const state = already === 'hidden' && targetType === 'user' ? 'suspended' : already;
        return `${decision === 'restore' ? 'Withdrew the decision on' : closed} ${thing} that was already ${state}`;
    }
    const verb = {
        hide: targetType === 'user' ? 'Suspended' : 'Hid',
        restore: 'Restored',
        resolve: kind === 'held' ? 'Published' : 'Closed as fixed the reports on',
        dismiss: kind === 'held' ? 'Published' : 'Dismissed the reports on',
    }[decision];
    return `${verb} ${thing}`;
}

/** Closes every report in the group, or restores what that hid. */
export function decideReports(
    context: Context,
    actor: ConsoleActor,
    groupId: string,
    decision: ReportDecision | 'restore',
    wasRead?: WordingCheck,
): Promise<Logged> {
    return moderate(context, actor, async trx => {
        const group = await (decision === 'restore'
            ? restoreGroup(context, trx, groupId, wasRead)
            : closeGroup(context, trx, groupId, decision));
        if (decision === 'hide' && group.targetType === 'user') {
            refuseOwnSuspension(actor, group.targetId);
        }
        const {authorId, restaurantId} = (await trx('reports').where({groupId}).first())!;
        return {log: {action: describe(decision, group), personId: authorId, restaurantId}};
    });
}

/** Closes the reports on an account by hiding its photo, which has to be the one that it still shows. */
export function hideReportedPhoto(
    context: Context,
    actor: ConsoleActor,
    groupId: string,
    photoId: string,
): Promise<Logged> {
    return moderate(context, actor, async trx => {
        const {targetType, targetId: personId} = await closeGroup(context, trx, groupId, 'resolve');
        if (targetType !== 'user' || (await requireUser(trx, personId)).photoId !== photoId) {
            throw alreadyDecided();
        }
        await hideTarget(context, trx, {targetType: 'photo', targetId: photoId});
        return {log: {action: 'Hid a profile photo', personId}};
    });
}
