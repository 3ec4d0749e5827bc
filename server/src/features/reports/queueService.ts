import {id, instant, type Page, type Paging, type ReportReason} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import type {Query} from '../../platform/database/types';
import {requireModerator, type ConsoleActor, type GroupKind, type ReportGroupRow} from '../moderation';

const REPORTS_SHOWN = 20;

export interface FiledReport {
    id: string;
    reason: ReportReason;
    note: string | null;
    copyText: string;
    hasPhoto: boolean;
    authorId: string | null;
    authorName: string | null;
    restaurantId: string | null;
    placeName: string | null;
}

export interface ReportGroup extends ReportGroupRow {
    reportCount: number;
    /** The earliest twenty. */
    reports: FiledReport[];
}

function groups({db}: Context): Query<ReportGroup> {
    return db('reportGroups as g').select(
        'g.*',
        db.raw('(select count(*) from reports where group_id = g.id) as report_count'),
        db.raw(`(
            select json_agg(earliest) from (
                select r.id, r.reason, r.note, r.copy_text as "copyText", r.copy_photo_key is not null as "hasPhoto",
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

/** What waits for a moderator, oldest first. */
export async function listOpenReports(
    context: Context,
    actor: ConsoleActor,
    kind: GroupKind,
    paging: Paging,
): Promise<Page<ReportGroup>> {
    requireModerator(actor);
    return readPage(
        groups(context).where({kind, state: 'open'}),
        {direction: 'asc', columns: {'g.createdAt': instant(), 'g.id': id()}},
        paging,
    );
}

/** Latest decision first. */
export async function listDecidedReports(
    context: Context,
    actor: ConsoleActor,
    paging: Paging,
): Promise<Page<ReportGroup>> {
    requireModerator(actor);
    return readPage(
        groups(context).whereNot({state: 'open'}),
        {direction: 'desc', columns: {'g.decidedAt': instant(), 'g.id': id()}},
        paging,
    );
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
