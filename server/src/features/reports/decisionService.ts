import type {Context} from '../../platform/context';
import {refuseOwnSuspension} from '../accounts';
import {
    closeGroup,
    moderate,
    nounFor,
    restoreGroup,
    type ConsoleActor,
    type Logged,
    type ReportDecision,
    type ReportGroupRow,
} from '../moderation';

function describe(
    decision: ReportDecision | 'restore',
    {kind, targetType}: Pick<ReportGroupRow, 'kind' | 'targetType'>,
): string {
    const noun = nounFor(targetType);
    const verb = {
        hide: targetType === 'user' ? 'Suspended' : 'Hid',
        restore: 'Restored',
        resolve: kind === 'held' ? 'Published' : 'Closed as fixed the reports on',
        dismiss: kind === 'held' ? 'Published' : 'Dismissed the reports on',
    }[decision];
    return `${verb} ${noun.startsWith('a') ? 'an' : 'a'} ${noun}`;
}

/** Closes every report in the group, or restores what that hid. */
export function decideReports(
    context: Context,
    actor: ConsoleActor,
    groupId: string,
    decision: ReportDecision | 'restore',
): Promise<Logged> {
    return moderate(context, actor, async trx => {
        const target = await (decision === 'restore'
            ? restoreGroup(context, trx, groupId)
            : closeGroup(context, trx, groupId, decision));
        if (decision === 'hide' && target.targetType === 'user') {
            refuseOwnSuspension(actor, target.targetId);
        }
        const group = (await trx('reportGroups')
            .join('reports', 'groupId', 'reportGroups.id')
            .where({groupId})
            .first('kind', 'targetType', 'authorId', 'restaurantId'))!;
        return {log: {action: describe(decision, group), personId: group.authorId, restaurantId: group.restaurantId}};
    });
}
