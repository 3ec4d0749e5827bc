import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- By address, since a moderator needs no account in the app.
        create table moderators (
            email text primary key check (email = lower(email))
        );

        create table console_sessions (
            token_hash text primary key,
            email text not null,
            expires_at timestamptz(3) not null
        );
        create index on console_sessions (email);

        -- Forms that were posted after their session had ended.
        create table console_drafts (
            id bigint primary key generated always as identity,
            email text not null,
            page text not null,
            posted_to text not null,
            -- JSON as text, since it is unchecked and jsonb refuses some characters.
            form text not null,
            expires_at timestamptz(3) not null
        );
        create index on console_drafts (email);

        create function end_console_sessions() returns trigger language plpgsql as $$
        begin
            delete from console_sessions where email = old.email;
            delete from console_drafts where email = old.email;
            return null;
        end $$;
        create trigger end_console_sessions after update of status on users for each row
            when (new.status <> 'active') execute function end_console_sessions();

        -- It holds nothing that a diner wrote, so losing its references is enough to make it anonymous.
        create table moderation_log (
            id bigint primary key generated always as identity,
            moderator_email text,
            -- Set when a moderator deletes their account, which then has no address to be found by.
            moderator_id uuid references users on delete set null,
            action text not null,
            detail text,
            person_id uuid references users on delete set null,
            restaurant_id uuid references restaurants on delete set null,
            review_id uuid,
            created_at timestamptz(3) not null
        );
        create index on moderation_log (moderator_email, created_at);
        create index on moderation_log (moderator_id) where moderator_id is not null;
        create index on moderation_log (person_id) where person_id is not null;
        create index on moderation_log (restaurant_id) where restaurant_id is not null;

        create index restaurants_flagged on restaurants (created_at, id)
            where status = 'live' and possible_duplicate_of is not null;
        create index restaurants_by_name_part on restaurants using gin (folded_name gin_trgm_ops);
        create index photos_taken_down on photos (restaurant_id) where rejection_reason = 'reported';
        create index users_suspended on users (id) where status = 'suspended';
        create index users_by_name on users (lower(display_name) text_pattern_ops);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        drop index restaurants_flagged, restaurants_by_name_part, photos_taken_down, users_suspended, users_by_name;
        drop function end_console_sessions cascade;
        drop table moderation_log, console_drafts, console_sessions, moderators;
    `);
}
