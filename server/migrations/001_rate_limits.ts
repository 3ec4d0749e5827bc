import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // The shape that rate-limiter-flexible expects. Unlogged: a crash forgives some counts, and no count waits for disk.
    await db.raw(`
        create unlogged table rate_limits (
            key varchar(255) primary key,
            points integer not null default 0,
            expire bigint
        );
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table rate_limits');
}
