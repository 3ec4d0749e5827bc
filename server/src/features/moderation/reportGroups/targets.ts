import {Refusal, type ReportTargetType} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {ReportedCopy, ReportTarget} from '../../../platform/feature';

export interface Target {
    targetType: ReportTargetType;
    targetId: string;
}

export interface Targets {
    targetType: ReportTargetType;
    targetIds: string[];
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

/** Each target's open group, by the target's id. They stay locked, so that no decision slips in before the reports do. */
export async function openGroups(
    trx: Knex.Transaction,
    kind: GroupKind,
    {targetType, targetIds}: Targets,
    now: Date,
): Promise<Map<string, string>> {
    const {rows} = await trx.raw<{rows: {id: string; targetId: string}[]}>(
        `insert into report_groups (kind, target_type, target_id, created_at)
        select :kind, :targetType, unnest(:targetIds ::uuid[]), :now
        on conflict (target_type, target_id, kind) where state = 'open' do update set kind = excluded.kind
        returning id, target_id`,
        {kind, targetType, targetIds, now},
    );
    return new Map(rows.map(({id, targetId}) => [targetId, id]));
}

export async function openGroup(
    {clock}: Context,
    trx: Knex.Transaction,
    kind: GroupKind,
    {targetType, targetId}: Target,
): Promise<string> {
    const [groupId] = (await openGroups(trx, kind, {targetType, targetIds: [targetId]}, clock.now())).values();
    return groupId!;
}

export function copyColumns({text, authorId, restaurantId}: ReportedCopy) {
    return {copyText: text, authorId, restaurantId};
}
