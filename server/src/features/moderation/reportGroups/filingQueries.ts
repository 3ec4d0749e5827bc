import type {ReportReason, ReportTargetType} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {insertRows} from '../../../platform/database/bulkRows';
import type {RawResult} from '../../../platform/database/types';
import type {ReportedCopy} from '../../../platform/reportTarget';
import type {GroupKind, ReportRow, Target} from '../tables';
import type {Targets} from './targets';

/** What the word filter or an import has to say about some targets. */
interface AutomaticReport {
    kind: GroupKind;
    targetType: ReportTargetType;
    reason: ReportReason;
    note?: string;
}

/** Each target's open group, by the target's id. They stay locked, so that no decision slips in before the reports do. */
async function openGroups(
    trx: Knex.Transaction,
    kind: GroupKind,
    {targetType, targetIds}: Targets,
    now: Date,
): Promise<Map<string, string>> {
    const {rows} = await trx.raw<RawResult<{id: string; targetId: string}>>(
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

function copyColumns({text, authorId, restaurantId}: ReportedCopy) {
    return {copyText: text, authorId, restaurantId};
}

type Complaint = Pick<ReportRow, 'groupId' | 'reporterId' | 'reason' | 'note' | 'copyPhotoKey'>;

/** A person's second report of one thing replaces their reason and note. */
export async function fileReport(
    {clock}: Context,
    trx: Knex.Transaction,
    complaint: Complaint,
    copy: ReportedCopy,
): Promise<{id: string}> {
    const [report] = await trx('reports')
        .insert({...complaint, ...copyColumns(copy), createdAt: clock.now()}, ['id'])
        .onConflict(['groupId', 'reporterId'])
        .merge(['reason', 'note']);
    return report!;
}

/** Files a report with no reporter on each target, beside any that people have sent. Any number take two statements. */
export async function fileAutomaticReports(
    trx: Knex.Transaction,
    {kind, targetType, reason, note}: AutomaticReport,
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

/** Withdraws the undecided automatic reports that have one of these notes. People's reports stay. */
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
