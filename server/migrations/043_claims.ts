import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table claims (
            id uuid primary key default gen_random_uuid(),
            restaurant_id uuid not null references restaurants on delete cascade,
            user_id uuid not null references users on delete cascade,
            name text not null check (char_length(name) between 1 and 80),
            role text not null check (char_length(role) between 1 and 60),
            business_email text not null,
            state text not null default 'pending' check (state in ('pending', 'approved', 'rejected')),
            created_at timestamptz(3) not null,
            decided_at timestamptz(3)
        );
        create unique index claims_one_pending on claims (restaurant_id) where state = 'pending';
        create index claims_waiting on claims (created_at, id) where state = 'pending';
        create index on claims (restaurant_id);
        create index on claims (user_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table claims');
}
