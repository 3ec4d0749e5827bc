import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table place_edits (
            id uuid primary key default gen_random_uuid(),
            restaurant_id uuid not null references restaurants on delete cascade,
            user_id uuid not null references users on delete cascade,
            changes jsonb not null,
            previous jsonb not null,
            note text check (char_length(note) between 1 and 200),
            state text not null default 'pending' check (state in ('pending', 'approved', 'rejected')),
            created_at timestamptz(3) not null,
            decided_at timestamptz(3)
        );
        create index place_edits_waiting on place_edits (created_at, id) where state = 'pending';
        create index on place_edits (restaurant_id, state, created_at, id);
        create index on place_edits (user_id, created_at, id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table place_edits');
}
