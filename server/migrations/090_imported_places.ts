import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // Each place as its source last named it, so that the next import knows it whatever people have edited since.
    await db.raw(`
        create table imported_places (
            restaurant_id uuid primary key references restaurants on delete cascade,
            source text not null,
            source_id text,
            name text not null,
            lat double precision not null,
            lng double precision not null,
            fingerprint text not null,
            reported_as text check (reported_as in ('absent', 'closedDown'))
        );
        create index on imported_places (lat);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table imported_places');
}
