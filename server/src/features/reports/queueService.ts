import {id, instant, type Page, type Paging, type ReportReason} from '@sevenish/contract';
import {keyBy, uniq} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import type {Query} from '../../platform/database/types';
import type {PresentTarget} from '../../platform/reportTarget';
import {presentTargets, requireModerator, type ConsoleActor, type GroupKind, type ReportGroupRow} from '../moderation';

const REPORTS_SHOWN = 20;

export interface FiledReport {
    id: string;
    reason: ReportReason;
    note: string | null;
    copyText: string;
    copyPhotoKey: string | null;
    authorId: string | null;
    authorName: string | null;
    restaurantId: string | null;
    placeName: string | null;
}

export interface ReportGroup extends ReportGroupRow {
    reportCount: number;
    /** The earliest twenty. */
    reports: FiledReport[];
    /** Undefined once the target is deleted. */
    present?: PresentTarget;
}

function groups({db}: Context): Query<ReportGroup> {
    return db('reportGroups as g').select(
        'g.*',
        db.raw('(select count(*) from reports where group_id = g.id) as report_count'),
        db.raw(`(
            select json_agg(earliest) from (
                select r.id, r.reason, r.note, r.copy_text as "copyText", r.copy_photo_key as "copyPhotoKey",
                    r.author_id as "authorId", author.display_name as "authorName",
                    r.restaurant_id as "restaurantId", place.name as "placeName"
                from reports r
                left join users author on author.id = r.author_id
                left join restaurants place on place.id = r.restaurant_id
                where r.group_id = g.id order by r.created_at, r.id limit ${REPORTS_SHOWN}
            ) earliest
        ) as reports`),
    );
}

async function withPresentTargets(context: Context, page: Page<ReportGroup>): Promise<Page<ReportGroup>> {
    const reads = uniq(page.items.map(group => group.targetType)).map(targetType => {
        const targetIds = page.items.filter(group => group.targetType === targetType).map(group => group.targetId);
        return presentTargets(context, context.db, {targetType, targetIds});
    });
    const present = keyBy((await Promise.all(reads)).flat(), target => target.id);
    return {...page, items: page.items.map(group => ({...group, present: present[group.targetId]}))};
}

/** What waits for a moderator, oldest first. */
export async function listOpenReports(
    context: Context,
    actor: ConsoleActor,
    kind: GroupKind,
    paging: Paging,
): Promise<Page<ReportGroup>> {
    requireModerator(actor);
    const page = await readPage<ReportGroup>(
        groups(context).where({kind, state: 'open'}),
        {direction: 'asc', columns: {'g.createdAt': instant(), 'g.id': id()}},
        paging,
    );
    return withPresentTargets(context, page);
}

/** Latest decision first. */
export async function listDecidedReports(
    context: Context,
    actor: ConsoleActor,
    paging: Paging,
): Promise<Page<ReportGroup>> {
    requireModerator(actor);
    const page = await readPage<ReportGroup>(
        groups(context).whereNot({state: 'open'}),
        {direction: 'desc', columns: {'g.decidedAt': instant(), 'g.id': id()}},
        paging,
    );
    return withPresentTargets(context, page);
}

/** The JPEG that a report kept. */
export async function readReportedPhoto(
    {db, media}: Context,
    actor: ConsoleActor,
    reportId: string,
): Promise<Buffer | undefined> {
    requireModerator(actor);
    const report = await db('reports').where({id: reportId}).first('copyPhotoKey');
    return report?.copyPhotoKey ? media.get(report.copyPhotoKey) : undefined;
}
