import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table plans (
            id uuid primary key default gen_random_uuid(),
            organiser_id uuid not null references users on delete cascade,
            client_id uuid,
            title text not null check (char_length(title) between 1 and 60),
            starts_at timestamptz(3) not null,
            closes_at timestamptz(3) not null check (closes_at <= starts_at),
            utc_offset smallint not null,
            state text not null default 'open' check (state in ('open', 'closed', 'cancelled')),
            winner_id uuid references restaurants on delete set null check (winner_id is null or state = 'closed'),
            winner_picked boolean not null default false,
            -- The hash finds the plan, and the sealed copy lets the organiser share the same link again.
            guest_link_hash text unique,
            guest_link_sealed text check ((guest_link_sealed is null) = (guest_link_hash is null)),
            hidden boolean not null default false,
            created_at timestamptz(3) not null,
            unique (organiser_id, client_id)
        );
        create index on plans (winner_id);

        -- A member, who has an account, or a guest, who has a name and a browser.
        create table plan_voters (
            id uuid primary key default gen_random_uuid(),
            plan_id uuid not null references plans on delete cascade,
            position bigint generated always as identity,
            user_id uuid references users on delete cascade,
            guest_name text check (char_length(guest_name) between 1 and 20),
            guest_key text check ((guest_key is null) = (guest_name is null)),
            -- The plan's, which never changes. With it a person's list skips their past plans.
            starts_at timestamptz(3) not null,
            check ((user_id is null) <> (guest_key is null)),
            unique (plan_id, user_id),
            unique (guest_key)
        );
        create index on plan_voters (user_id, starts_at, plan_id);

        create table plan_places (
            plan_id uuid not null references plans on delete cascade,
            restaurant_id uuid not null references restaurants on delete cascade,
            position bigint generated always as identity,
            suggested_by uuid references plan_voters on delete set null,
            primary key (plan_id, restaurant_id)
        );
        create index on plan_places (restaurant_id);
        create index on plan_places (suggested_by);

        create table plan_votes (
            voter_id uuid not null references plan_voters on delete cascade,
            plan_id uuid not null,
            restaurant_id uuid not null,
            vote text not null check (vote in ('yes', 'fine', 'no')),
            primary key (voter_id, restaurant_id),
            foreign key (plan_id, restaurant_id) references plan_places on delete cascade
        );
        create index on plan_votes (plan_id, restaurant_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table plan_votes, plan_places, plan_voters, plans');
}
