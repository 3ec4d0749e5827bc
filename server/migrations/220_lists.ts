import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- Saved places has its owner's id, and gets its row with the first save.
        create table lists (
            id uuid primary key default gen_random_uuid(),
            owner_id uuid references users on delete cascade,
            client_id uuid,
            changed_at timestamptz(3) not null,
            -- Stored, so that a long list opens as quickly as a short one.
            place_count integer not null default 0,
            name_count integer not null default 0,
            hidden boolean not null default false,
            kind text not null check (kind in ('saved', 'named', 'crew')),
            name text not null,
            unique (owner_id, client_id),
            check ((kind = 'crew') = (owner_id is null)),
            check ((kind = 'saved') = (id = owner_id))
        );

        create table list_members (
            list_id uuid not null references lists on delete cascade,
            user_id uuid not null references users on delete cascade,
            joined_at timestamptz(3) not null,
            primary key (list_id, user_id)
        );

        create table list_entries (
            id uuid primary key default gen_random_uuid(),
            list_id uuid not null references lists on delete cascade,
            restaurant_id uuid references restaurants on delete cascade,
            added_by uuid not null references users on delete cascade,
            added_at timestamptz(3) not null,
            -- Its place is not live, so it neither shows nor counts.
            taken_down boolean not null default false,
            -- Either keeps its words from the other members.
            filtered boolean not null default false,
            hidden boolean not null default false,
            name text,
            address text,
            note text not null default '',
            -- Those three, as a search compares them.
            folded_words text not null default '',
            -- What imported files have called it.
            import_keys text[],
            unique (list_id, restaurant_id),
            check ((name is null) <> (restaurant_id is null))
        );

        insert into lists (id, owner_id, kind, name, changed_at, place_count)
        select user_id, user_id, 'saved', 'Saved places', max(saved_at), count(*) filter (where status = 'live')
        from saved_places join restaurants on id = restaurant_id group by user_id;
        insert into list_members select id, id, changed_at from lists;
        insert into list_entries (list_id, restaurant_id, added_by, added_at, taken_down)
        select user_id, restaurant_id, user_id, saved_at, status <> 'live'
        from saved_places join restaurants on id = restaurant_id order by user_id, saved_at;
        drop table saved_places;

        create index on list_members (user_id);
        create index list_entries_places on list_entries (list_id, added_at, restaurant_id)
            where restaurant_id is not null;
        create index list_entries_names on list_entries (list_id, added_at, id) where restaurant_id is null;
        create index on list_entries (added_by, id);
        create index on list_entries (restaurant_id);

        alter table report_groups
            drop constraint report_groups_target_type_check,
            add constraint report_groups_target_type_check check (target_type in
                ('photo', 'rating', 'message', 'post', 'user', 'ad', 'place', 'plan', 'reply', 'list', 'note')) not valid;
    `);
}

export async function down(): Promise<void> {
    throw new Error('Lists and notes have no place in the earlier tables. Restore a backup instead.');
}
