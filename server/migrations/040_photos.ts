import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table photos (
            id uuid primary key default gen_random_uuid(),
            -- Null for a profile photo.
            restaurant_id uuid references restaurants,
            -- No cascade on either: a row must go together with its files.
            uploader_id uuid references users,
            client_id uuid,
            source text not null check (source in ('owner', 'community')),
            key text not null,
            width integer not null check (width between 1 and 2048),
            height integer not null check (height between 1 and 2048),
            placeholder text not null,
            state text not null default 'pending' check (state in ('pending', 'approved', 'rejected')),
            rejection_reason text,
            created_at timestamptz(3) not null,
            approved_at timestamptz(3),
            -- Shared by the photos that a moderator decided in one go, so that it can be undone.
            review_id uuid,
            unique (uploader_id, client_id),
            check (restaurant_id is not null or uploader_id is not null),
            check (state <> 'approved' or approved_at is not null),
            check (state = 'rejected' or rejection_reason is null)
        );
        create index photos_shown on photos (restaurant_id, source desc, approved_at desc, id desc)
            where state = 'approved';
        create index photos_waiting on photos (created_at, id) where state = 'pending';
        create index on photos (restaurant_id, uploader_id);
        create index on photos (uploader_id, created_at, id);
        create index on photos (review_id) where review_id is not null;

        alter table users add foreign key (photo_id) references photos on delete set null;
        create index on users (photo_id) where photo_id is not null;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table photos cascade');
}
