import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- What a moderator decides on: all open reports of one target, one text that the filter held, or one thing
        -- that they noticed themselves.
        create table report_groups (
            id uuid primary key default gen_random_uuid(),
            kind text not null check (kind in ('reported', 'held', 'noticed')),
            target_type text not null
                check (target_type in ('photo', 'rating', 'message', 'post', 'user', 'ad', 'place', 'plan')),
            target_id uuid not null,
            state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
            target_hidden boolean not null default false,
            created_at timestamptz(3) not null,
            decided_at timestamptz(3),
            check ((state = 'open') = (decided_at is null))
        );
        create unique index report_groups_one_open on report_groups (target_type, target_id, kind)
            where state = 'open';
        create index report_groups_waiting on report_groups (kind, created_at, id) where state = 'open';
        create index report_groups_decided on report_groups (decided_at, id) where state <> 'open';
        create index report_groups_hiding on report_groups (target_id) where target_hidden;

        create table reports (
            id uuid primary key default gen_random_uuid(),
            group_id uuid not null references report_groups on delete cascade,
            -- Null when the filter made the report, or once the reporter's account is gone.
            reporter_id uuid references users on delete set null,
            reason text not null check (reason in ('spam', 'offensive', 'wrong', 'other')),
            note text check (char_length(note) <= 500),
            -- The target as the reporter saw it.
            copy_text text not null,
            copy_photo_key text,
            author_id uuid references users on delete set null,
            restaurant_id uuid references restaurants on delete set null,
            created_at timestamptz(3) not null,
            unique (group_id, reporter_id)
        );
        create index on reports (reporter_id);
        create index on reports (author_id);
        create index on reports (restaurant_id);
        create index on reports (copy_photo_key) where copy_photo_key is not null;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table reports, report_groups');
}
