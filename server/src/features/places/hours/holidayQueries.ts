import {compact, difference, range, uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import {insertRows} from '../../../platform/database/bulkRows';
import type {Job} from '../../../platform/jobs/queue';
import {nationalHolidays} from './holidays';

const FIRST_YEAR = 2025;
const YEARS_AHEAD = 15;

function insertHolidays(trx: Knex.Transaction, country: string, now: Date): Promise<void> {
    const years = range(FIRST_YEAR, now.getUTCFullYear() + YEARS_AHEAD + 1);
    const rows = years.flatMap(year => nationalHolidays(country, year)).map(day => ({country, day}));
    return insertRows(trx, 'publicHolidays', rows);
}

/** Gives SQL its copy of the holidays that these search rows depend on. */
export async function storeHolidays(trx: Knex.Transaction, rows: {holidayCountry: string | null}[]): Promise<void> {
    const needed = uniq(compact(rows.map(row => row.holidayCountry)));
    if (needed.length > 0) {
        const stored = await trx('publicHolidays').whereIn('country', needed).groupBy('country').pluck('country');
        for (const country of difference(needed, stored)) {
            await insertHolidays(trx, country, new Date());
        }
    }
}

/** Adds years as they come near, and follows a new version of the library. */
export const refreshHolidays: Job = {
    name: 'refresh_holidays',
    schedule: '23 3 * * *',
    async run({db, clock}) {
        for (const country of await db('publicHolidays').groupBy('country').pluck('country')) {
            await db.transaction(async trx => {
                await trx('publicHolidays').where({country}).delete();
                await insertHolidays(trx, country, clock.now());
            });
        }
    },
};
