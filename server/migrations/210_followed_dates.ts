import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        alter table posts add moved_at timestamptz(3);

        create table followed_dates (
            post_id uuid not null references posts on delete cascade,
            user_id uuid not null references users on delete cascade,
            starts_at timestamptz(3) not null,
            told boolean not null default false,
            primary key (post_id, user_id, starts_at)
        );
        create index on followed_dates (user_id);
        create index on followed_dates (starts_at);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table followed_dates; alter table posts drop moved_at');
}
