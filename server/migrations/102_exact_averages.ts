import type {Knex} from 'knex';

const STARS = [1, 2, 3, 4, 5];
const RATING_COUNT = STARS.map(stars => `star_counts[${stars}]`).join(' + ');
const STAR_TOTAL = STARS.map(stars => `${stars} * star_counts[${stars}]`).join(' + ');

async function deriveAverage(db: Knex, average: string): Promise<void> {
    await db.raw(`
        alter table restaurants drop rating_avg,
            add rating_avg double precision not null generated always as (${average}) stored
    `);
}

export function up(db: Knex): Promise<void> {
    // Unrounded, so that it is rounded once, where it is shown.
    return deriveAverage(db, `(${STAR_TOTAL})::float8 / greatest(${RATING_COUNT}, 1)`);
}

export function down(db: Knex): Promise<void> {
    return deriveAverage(db, `round((${STAR_TOTAL})::numeric / greatest(${RATING_COUNT}, 1), 2)`);
}
