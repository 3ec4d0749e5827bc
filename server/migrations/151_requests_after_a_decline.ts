import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw('alter table friendships add follows_decline boolean not null default false');
}

export async function down(db: Knex): Promise<void> {
    await db.raw('alter table friendships drop follows_decline');
}
