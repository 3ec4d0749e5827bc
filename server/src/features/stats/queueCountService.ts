import type {Context} from '../../platform/context';
import type {RawResult} from '../../platform/database/types';
import {FLAGGED_PLACE} from '../additions';
import {requireModerator, type ConsoleActor} from '../moderation';

/** Counting stops here, so that a long queue costs no more than a short one. */
export const MAX_COUNT = 999;

const WAITING = {
    photos: `photos where state = 'pending'`,
    additions: `restaurants where status = 'pending'`,
    duplicates: `restaurants where ${FLAGGED_PLACE}`,
    edits: `place_edits where state = 'pending'`,
    claims: `claims where state = 'pending'`,
    reports: `report_groups where state = 'open' and kind = 'reported'`,
    held: `report_groups where state = 'open' and kind = 'held'`,
};

// The order makes each count walk its queue's index, however many decided rows lie before the waiting ones.
const COUNTS = Object.entries(WAITING).map(
    ([queue, rows]) =>
        `(select count(*) from (select from ${rows} order by created_at limit ${MAX_COUNT + 1}) as waiting) as ${queue}`,
);

type QueueCounts = Record<keyof typeof WAITING, number>;

export async function countWaiting({db}: Context, actor: ConsoleActor): Promise<QueueCounts> {
    requireModerator(actor);
    const {rows} = await db.raw<RawResult<QueueCounts>>(`select ${COUNTS.join(', ')}`);
    return rows[0]!;
}
