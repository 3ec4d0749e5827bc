import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- Its thread has the same id.
        create table crews (
            id uuid primary key default gen_random_uuid(),
            leader_id uuid not null references users,
            client_id uuid,
            name text not null check (char_length(name) between 1 and 40),
            named_by uuid references users on delete set null,
            -- The name that a moderator took away, in case they restore it.
            hidden_name text,
            created_at timestamptz(3) not null,
            unique (leader_id, client_id)
        );
        create index on crews (named_by);

        create table crew_members (
            crew_id uuid not null references crews on delete cascade,
            user_id uuid not null references users on delete cascade,
            position bigint generated always as identity,
            joined_at timestamptz(3) not null,
            primary key (crew_id, user_id)
        );
        create index on crew_members (user_id, joined_at, crew_id);

        alter table plans add crew_id uuid references crews on delete set null;
        create index on plans (crew_id, starts_at) where crew_id is not null;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        delete from conversations where id in (select id from crews);
        alter table plans drop crew_id;
        drop table crew_members, crews;
    `);
}
