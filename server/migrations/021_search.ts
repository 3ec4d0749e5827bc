import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // One row for each live place, holding all that a search reads. Only refreshSearchRows writes it.
    await db.raw(`
        create extension if not exists cube;
        create extension if not exists pg_trgm;

        create table search_rows (
            id uuid primary key references restaurants on delete cascade,
            lat double precision not null,
            lng double precision not null,
            rating_avg double precision not null,
            featured boolean not null,
            point cube not null,
            folded_name text collate "C" not null,
            indexed_name text collate "C" not null,
            time_zone text not null,
            open_minutes int4multirange not null,
            tags text[] collate "C" not null,
            cells integer[] not null,
            schedule text not null,
            card text not null
        ) with (fillfactor = 85);
        create index search_rows_nearest on search_rows using gist (point);
        create index search_rows_matching on search_rows using gin (cells, tags, indexed_name gin_trgm_ops)
            with (gin_pending_list_limit = 512);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table search_rows');
}
