import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table ratings (
            id uuid primary key default gen_random_uuid(),
            restaurant_id uuid not null references restaurants on delete cascade,
            user_id uuid not null references users on delete cascade,
            stars smallint not null check (stars between 1 and 5),
            text text not null default '' check (char_length(text) <= 140),
            hidden boolean not null default false,
            -- Hidden only until a moderator has read it.
            held boolean not null default false check (hidden or not held),
            created_at timestamptz(3) not null,
            updated_at timestamptz(3) not null,
            unique (user_id, restaurant_id)
        );
        create index on ratings (restaurant_id, hidden, updated_at, id) include (stars);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table ratings');
}
