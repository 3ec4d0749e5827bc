import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table saved_places (
            user_id uuid not null references users on delete cascade,
            restaurant_id uuid not null references restaurants on delete cascade,
            saved_at timestamptz(3) not null,
            primary key (user_id, restaurant_id)
        );
        create index on saved_places (user_id, saved_at, restaurant_id);
        create index on saved_places (restaurant_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table saved_places');
}
