import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table users (
            id uuid primary key default gen_random_uuid(),
            email text unique check (email = lower(email)),
            display_name text not null check (char_length(display_name) between 1 and 40),
            birth_date date,
            photo_id uuid,
            home_area_consent boolean not null default false,
            home_area_name text,
            home_area_bbox double precision[] check (cardinality(home_area_bbox) = 4),
            notifications_on boolean not null default true,
            status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
            created_at timestamptz(3) not null,
            constraint home_area_needs_consent
                check (home_area_consent or (home_area_name is null and home_area_bbox is null)),
            check (status = 'deleted' or (email is not null and birth_date is not null))
        );

        create table identities (
            provider text not null check (provider in ('apple', 'google', 'email')),
            subject text not null,
            user_id uuid not null references users on delete cascade,
            sealed_refresh_token text,
            created_at timestamptz(3) not null,
            primary key (provider, subject)
        );
        create index on identities (user_id);

        create table sessions (
            id uuid primary key default gen_random_uuid(),
            user_id uuid not null references users on delete cascade,
            -- The try at signing up whose answers stand. Set only while this is the one session that the account has had.
            sign_up_try integer,
            created_at timestamptz(3) not null
        );
        create index on sessions (user_id);

        create table refresh_tokens (
            hash text primary key,
            session_id uuid not null references sessions on delete cascade,
            used_at timestamptz(3),
            attempt_hash text,
            expires_at timestamptz(3) not null
        );
        create index on refresh_tokens (session_id);
        create index on refresh_tokens (expires_at);

        -- Who proved to be whom, from the issuer's last page until the app starts a session.
        create table sign_ins (
            id uuid primary key default gen_random_uuid(),
            provider text not null,
            subject text not null,
            email text not null,
            name text,
            sealed_refresh_token text,
            expires_at timestamptz(3) not null
        );
        create index on sign_ins (email);

        create table mailed_codes (
            request_hash text primary key,
            email text not null,
            code_hash text not null,
            tries integer not null,
            expires_at timestamptz(3) not null
        );
        create index on mailed_codes (email);

        create table issuer_records (
            kind text not null,
            id_hash text not null,
            grant_id text,
            sealed_payload text not null,
            consumed_at timestamptz(3),
            expires_at timestamptz(3) not null,
            primary key (kind, id_hash)
        );
        create index on issuer_records (grant_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table issuer_records, mailed_codes, sign_ins, refresh_tokens, sessions, identities, users');
}
