import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table rating_prompts (
            user_id uuid primary key references users on delete cascade,
            asked_until timestamptz(3) not null
        );

        create index ratings_latest_shown on ratings (user_id, updated_at) include (restaurant_id, stars) where not hidden;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table rating_prompts; drop index ratings_latest_shown');
}
