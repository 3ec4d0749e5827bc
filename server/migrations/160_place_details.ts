import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        alter table restaurants
            add other_names text[] not null default '{}',
            add kind text,
            add neighbourhood text,
            add lacks text[] not null default '{}',
            add website text,
            add checked_on date
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        alter table restaurants
            drop other_names, drop kind, drop neighbourhood, drop lacks, drop website, drop checked_on
    `);
}
