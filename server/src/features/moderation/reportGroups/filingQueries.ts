import type {ReportReason, ReportTargetType} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {ReportedCopy} from '../../../platform/feature';
import {insertRows} from '../../../platform/database/bulkRows';
import {copyColumns, openGroups, type GroupKind, type Targets} from './targets';

/** What the word filter or an import has to say about some targets. */
interface Finding {
    kind: GroupKind;
    targetType: ReportTargetType;
    reason: ReportReason;
    note?: string;
}

/** Files a report with no reporter on each target, beside any that people have sent. Any number take two statements. */
export async function fileAutomaticReports(
    trx: Knex.Transaction,
    {kind, targetType, reason, note}: Finding,
    copies: (ReportedCopy & {targetId: string})[],
    now: Date,
): Promise<void> {
    const groupIds = await openGroups(trx, kind, {targetType, targetIds: copies.map(copy => copy.targetId)}, now);
    const reports = copies.map(copy => ({
        groupId: groupIds.get(copy.targetId),
        reason,
        note,
        ...copyColumns(copy),
        createdAt: now,
    }));
    await insertRows(trx, 'reports', reports);
}

/** Takes back the undecided ones that have one of these notes. What people have reported stays. */
export async function withdrawAutomaticReports(
    trx: Knex.Transaction,
    {targetType, targetIds}: Targets,
    notes: string[],
): Promise<void> {
    const groups = () =>
        trx('reportGroups').where({targetType, state: 'open'}).whereRaw('target_id = any(?)', [targetIds]);
    // Locked first, so that a diner's report can't join a group that is about to go.
    await groups().forUpdate().select('id');
    await trx('reports')
        .whereIn('groupId', groups().select('id'))
        .whereNull('reporterId')
        .whereIn('note', notes)
        .delete();
    await groups().whereNotExists(trx('reports').whereRaw('group_id = report_groups.id')).delete();
}
