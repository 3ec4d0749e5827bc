import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // People lock a place here, because an import holds the place's own row until it ends.
    await db.raw(`
        create table place_locks (
            id uuid primary key references restaurants on delete cascade,
            -- Its ratings or photos changed while an import held its row.
            outdated boolean not null default false
        );
        create index on place_locks (id) where outdated;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table place_locks');
}
