import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // No post runs more than a year ahead, which bounds those whose last date was not kept.
    await db.raw('alter table cancelled_posts add last_date date not null default current_date + 367');
}

export async function down(db: Knex): Promise<void> {
    await db.raw('alter table cancelled_posts drop last_date');
}
