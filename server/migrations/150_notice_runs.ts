import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- A run is the notices of one kind that one person has had about one thing.
        create table notice_runs (
            -- A keyed hash of the person and the thing.
            topic text not null,
            kind text not null,
            sent integer not null default 0,
            last_sent_at timestamptz(3) not null,
            waiting jsonb,
            primary key (topic, kind)
        );
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table notice_runs');
}
