import {MAX_STARS, PRICE_ANSWERS_NEEDED, type RatingSummary} from '@sevenish/contract';
import {chunk, difference, range, sum, sumBy} from 'es-toolkit';
import type {Knex} from 'knex';
import {addJob, type Job} from '../../platform/jobs/queue';
import {lockFreeRows, lockPlaces} from './lockQueries';
import {writeSearchRows} from './searchRow/searchRowQueries';

// Each batch is a transaction of its own, and few enough that a rating of one of its places barely waits.
export const PLACES_PER_COMMIT = 200;

const RETRY_AFTER_MS = 5_000;
const BY_STAR = range(1, MAX_STARS + 1).map(stars => `count(*) filter (where stars = ${stars})`);
const STAR_COUNTS = `(select array[${BY_STAR.join()}]::int[] from ratings where restaurant_id = restaurants.id and not hidden)`;
const DINERS_PRICE = `(
    select percentile_disc(0.5) within group (order by price_level) from ratings
    where restaurant_id = restaurants.id and price_level is not null and not hidden
    having count(*) >= ${PRICE_ANSWERS_NEEDED}
)`;

/** Gives the places whose rows can be written now. Those that an import holds are refreshed when it ends. */
async function lockOrPutOff(trx: Knex.Transaction, ids: string[]): Promise<string[]> {
    const free = await lockFreeRows(trx, ids);
    if (free.length < ids.length) {
        await trx('placeLocks')
            .whereRaw('id = any(?)', [difference(ids, free)])
            .update({outdated: true});
        await addJob(trx, refreshAfterImport, undefined, {delayMs: RETRY_AFTER_MS, key: refreshAfterImport.name});
    }
    return free;
}

/** Call it in the transaction of any write that changes these places' cards. Gives how many it could refresh at once. */
export async function refreshSearchRows(trx: Knex.Transaction, ids: string[]): Promise<number> {
    if (ids.length === 0) {
        return 0;
    }
    await lockPlaces(trx, ids);
    const free = await lockOrPutOff(trx, ids);
    await writeSearchRows(trx, free);
    return free.length;
}

/** The caller locked the places before it changed their ratings. */
export async function recountRatings(trx: Knex.Transaction, ids: string[]): Promise<void> {
    if (ids.length > 0) {
        const free = await lockOrPutOff(trx, ids);
        await trx('restaurants')
            .whereRaw('id = any(?)', [free])
            .update({starCounts: trx.raw(STAR_COUNTS), dinersPrice: trx.raw(DINERS_PRICE)});
        await writeSearchRows(trx, free);
    }
}

/** Brings averages and cards in line with what diners did during an import. */
export async function refreshOutdatedPlaces(db: Knex): Promise<void> {
    for (const ids of chunk(await db('placeLocks').where({outdated: true}).pluck('id'), PLACES_PER_COMMIT)) {
        await db.transaction(async trx => {
            await lockPlaces(trx, ids);
            await trx('placeLocks').whereRaw('id = any(?)', [ids]).update({outdated: false});
            await recountRatings(trx, ids);
        });
    }
}

/** An import does this itself as it ends, unless it is killed. */
export const refreshAfterImport: Job = {name: 'refresh_after_import', run: ({db}) => refreshOutdatedPlaces(db)};

/** A `starCounts` column for a query on `restaurants`. It is counted afresh while an import holds the place's row. */
export const STAR_COUNTS_COLUMN = `case when (select outdated from place_locks where id = restaurants.id)
    then ${STAR_COUNTS} else star_counts end as star_counts`;

export function ratingFigures(starCounts: number[]): Omit<RatingSummary, 'mine'> {
    const ratingCount = sum(starCounts);
    return {
        starCounts,
        ratingCount,
        ratingAvg: sumBy(starCounts, (count, index) => count * (index + 1)) / (ratingCount || 1),
    };
}
