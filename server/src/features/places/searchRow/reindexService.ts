import {id} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import {enqueue, type Job} from '../../../platform/jobs/queue';
import {PLACES_PER_COMMIT, refreshSearchRows} from '../refreshQueries';
import {SEARCH_ROW_VERSION} from './searchRowQueries';

/** Rebuilds every place's search row, and gives the number of places. Search answers throughout. */
export async function reindex(db: Knex): Promise<number> {
    let count = 0;
    let cursor: string | undefined;
    do {
        const page = await readPage<{id: string}>(
            db('restaurants').select('id'),
            {direction: 'asc', columns: {id: id()}},
            {cursor, limit: PLACES_PER_COMMIT},
        );
        const ids = page.items.map(place => place.id);
        await db.transaction(trx => refreshSearchRows(trx, ids));
        count += ids.length;
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return count;
}

function outdatedIds({db}: Context): Promise<string[]> {
    return db('searchRows')
        .where('version', '<', SEARCH_ROW_VERSION)
        .orderBy('version')
        .limit(PLACES_PER_COMMIT)
        .pluck('id');
}

/** Does one batch and queues the next, so that it never holds up a server that is stopping. */
export const rebuildOutdatedRows: Job = {
    name: 'rebuild_search_rows',
    // During a rolling upgrade, the older processes go on writing older rows.
    schedule: '*/10 * * * *',
    async run(context) {
        const ids = await outdatedIds(context);
        // An import may hold the whole batch. The schedule then carries on later.
        if ((await context.db.transaction(trx => refreshSearchRows(trx, ids))) > 0) {
            await rebuildIfOutdated(context);
        }
    },
};

export async function rebuildIfOutdated(context: Context): Promise<void> {
    if ((await outdatedIds(context)).length > 0) {
        await enqueue(context, context.db, rebuildOutdatedRows, undefined, {key: rebuildOutdatedRows.name});
    }
}
