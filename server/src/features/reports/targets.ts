import {Refusal, type ReportTargetType} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../context';
import type {ReportedCopy, ReportTarget} from '../../feature';

export interface Target {
    targetType: ReportTargetType;
    targetId: string;
}

/** `reported` by people, `held` by the text filter, or `noticed` by a moderator, who hid it at once. */
export type GroupKind = 'reported' | 'held' | 'noticed';

export function targetGone(): Refusal {
    return new Refusal('NOT_FOUND', 'This is no longer here, so there is nothing to report.');
}

/** How the feature that owns this type of thing copies and hides it. */
export function reportTarget({features}: Context, type: ReportTargetType): ReportTarget {
    const target = features.find(feature => feature.reportTargets?.[type])?.reportTargets?.[type];
    if (!target) {
        throw targetGone();
    }
    return target;
}

/** The id of the target's open group, which stays locked so that no decision slips in before the report does. */
export async function openGroup(
    {clock}: Context,
    trx: Knex.Transaction,
    kind: GroupKind,
    {targetType, targetId}: Target,
): Promise<string> {
    const [group] = await trx('reportGroups')
        .insert({kind, targetType, targetId, createdAt: clock.now()}, ['id'])
        .onConflict(trx.raw(`(target_type, target_id, kind) where state = 'open'`))
        .merge(['kind']);
    return group.id;
}

export function copyColumns({text, authorId, restaurantId}: ReportedCopy) {
    return {copyText: text, authorId, restaurantId};
}
