import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table neighbourhoods (
            id uuid primary key default gen_random_uuid(),
            area_id uuid not null references areas on delete cascade,
            name text not null,
            bbox double precision[] not null,
            keys text[] collate "C" not null
        );
        create index on neighbourhoods (area_id);
        create index on neighbourhoods using gin (keys) with (fastupdate = off);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table neighbourhoods');
}
