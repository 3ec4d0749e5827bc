import type {Knex} from 'knex';

const instantAt = (minute: string) =>
    `timestamptz(3) generated always as ((date + ${minute} * interval '1 minute') at time zone time_zone) stored`;

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table posts (
            id uuid primary key default gen_random_uuid(),
            restaurant_id uuid not null references restaurants on delete cascade,
            author_id uuid not null references users on delete cascade,
            kind text not null check (kind in ('special', 'event', 'news')),
            title text not null check (char_length(title) between 1 and 80),
            body text not null check (char_length(body) <= 500),
            date date not null,
            start_time text collate "C" check (start_time like '__:__' and start_time < '24:00'),
            end_time text collate "C" check (end_time like '__:__' and end_time < '24:00'),
            repeats_until date check (repeats_until >= date),
            last_date date not null generated always as (date + coalesce(repeats_until - date, 0) / 7 * 7) stored,
            skipped_dates date[] not null default '{}',
            state text not null check (state in ('live', 'held', 'hidden')),
            created_at timestamptz(3) not null,
            check (kind <> 'event' or start_time is not null)
        );
        create index on posts (restaurant_id, last_date, id);
        create index on posts (author_id);

        -- A post also goes with its author or the place's owner, and that doesn't say that the event is off.
        create table cancelled_posts (id uuid primary key);

        -- A row for each date of each live post, and for each day on which a place had photos approved.
        create table feed_entries (
            id uuid not null generated always as (coalesce(post_id, restaurant_id)) stored,
            post_id uuid references posts on delete cascade,
            restaurant_id uuid not null references restaurants on delete cascade,
            kind text not null check ((kind = 'photos') = (post_id is null)),
            date date not null,
            -- Counted from that date's midnight, so an end in the next night is above 1440.
            start_minute smallint,
            end_minute smallint not null,
            -- Within a day: posts by their start, then those with none, then photos.
            rank smallint not null generated always as (coalesce(start_minute, 1440 + (post_id is null)::int)) stored,
            -- Copies of the place's, which the trigger below keeps true.
            area_id uuid,
            time_zone text not null,
            day_starts_at ${instantAt('0')},
            starts_at ${instantAt('start_minute')},
            ends_at ${instantAt('end_minute')},
            primary key (restaurant_id, date, rank, id)
        );
        create index on feed_entries (post_id, ends_at);
        create index feed_entries_in_order on feed_entries (area_id, date, rank, id, ends_at);
        create index feed_entries_tonight on feed_entries (area_id, ends_at, id, day_starts_at, end_minute)
            where kind = 'special';

        create function move_feed_entries() returns trigger language plpgsql as $$
        begin
            update feed_entries set area_id = new.area_id, time_zone = new.time_zone where restaurant_id = new.id;
            return null;
        end $$;
        create trigger move_feed_entries after update on restaurants for each row
            when ((old.area_id, old.time_zone) is distinct from (new.area_id, new.time_zone))
            execute function move_feed_entries();

        create table sponsored_cards (
            id uuid primary key default gen_random_uuid(),
            restaurant_id uuid not null references restaurants on delete cascade,
            area_id uuid not null references areas on delete cascade,
            headline text not null check (char_length(headline) between 1 and 80),
            start_date date not null,
            end_date date not null check (end_date >= start_date),
            hidden boolean not null default false
        );
        create index on sponsored_cards (area_id, end_date);
        create index on sponsored_cards (end_date, id);
        create index on sponsored_cards (restaurant_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(
        'drop table sponsored_cards, feed_entries, cancelled_posts, posts; drop function move_feed_entries cascade',
    );
}
