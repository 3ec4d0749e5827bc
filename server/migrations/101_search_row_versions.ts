import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        alter table search_rows add version smallint not null default 1;
        create index on search_rows (version);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('alter table search_rows drop version');
}
