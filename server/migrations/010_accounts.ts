import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table users (
            id uuid primary key default gen_random_uuid(),
            email text not null unique check (email = lower(email)),
            display_name text not null check (char_length(display_name) between 1 and 40),
            birth_date date not null,
            photo_id uuid,
            home_area_consent boolean not null default false,
            home_area_name text,
            home_area_bbox double precision[] check (cardinality(home_area_bbox) = 4),
            notifications_on boolean not null default true,
            status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
            created_at timestamptz(3) not null,
            check (home_area_consent or (home_area_name is null and home_area_bbox is null))
        );

        create table sessions (
            id uuid primary key default gen_random_uuid(),
            user_id uuid not null references users on delete cascade,
            created_at timestamptz(3) not null
        );
        create index on sessions (user_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table sessions, users');
}
