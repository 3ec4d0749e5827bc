import type {Knex} from 'knex';

const STARS = [1, 2, 3, 4, 5];
const RATING_COUNT = STARS.map(stars => `star_counts[${stars}]`).join(' + ');
const STAR_TOTAL = STARS.map(stars => `${stars} * star_counts[${stars}]`).join(' + ');

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table areas (
            id uuid primary key default gen_random_uuid(),
            name text not null unique check (char_length(name) between 1 and 80),
            folded_name text collate "C" not null unique,
            bbox double precision[] not null check (cardinality(bbox) = 4 and bbox[2] <= bbox[4]),
            time_zone text not null
        );

        create table restaurants (
            id uuid primary key default gen_random_uuid(),
            name text not null check (char_length(name) between 1 and 120),
            folded_name text collate "C" not null,
            lat double precision not null check (lat between -90 and 90),
            lng double precision not null check (lng between -180 and 180),
            -- A zone that PostgreSQL does not know must fail here, and not in every search that meets it.
            time_zone text not null check (timestamptz 'epoch' at time zone time_zone is not null),
            area_id uuid references areas on delete set null,
            address text check (char_length(address) between 1 and 200),
            cuisines text[] not null default '{}',
            amenities text[] not null default '{}',
            price_level smallint check (price_level between 1 and 4),
            star_counts integer[] not null default '{0,0,0,0,0}'
                check (cardinality(star_counts) = 5 and 0 <= all (star_counts)),
            rating_count integer not null generated always as (${RATING_COUNT}) stored,
            rating_avg double precision not null
                generated always as (round((${STAR_TOTAL})::numeric / greatest(${RATING_COUNT}, 1), 2)) stored,
            tier text not null default 'none' check (tier in ('none', 'free', 'basic', 'premium')),
            featured boolean not null default false,
            owner_user_id uuid references users on delete set null,
            contact_phone text,
            socials text[] not null default '{}',
            menu_url text,
            camera_stream_url text,
            status text not null check (status in ('pending', 'live', 'hidden')),
            created_by uuid references users on delete set null,
            possible_duplicate_of uuid references restaurants on delete set null,
            edited_fields text[] not null default '{}',
            source text,
            created_at timestamptz(3) not null,
            constraint live_places_have_an_area check (status <> 'live' or area_id is not null)
        );
        create index on restaurants (area_id);
        create index on restaurants (folded_name, lat);
        create index on restaurants (owner_user_id) where owner_user_id is not null;
        create index on restaurants (created_by) where created_by is not null;
        create index on restaurants (possible_duplicate_of) where possible_duplicate_of is not null;
        create index on restaurants (created_at, id) where status = 'pending';

        create table opening_hours (
            restaurant_id uuid not null references restaurants on delete cascade,
            weekday smallint not null check (weekday between 0 and 6),
            opens text collate "C" not null check (opens like '__:__' and opens < '24:00'),
            closes text collate "C" not null check (closes like '__:__' and closes < '24:00')
        );
        create index on opening_hours (restaurant_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table opening_hours, restaurants, areas');
}
