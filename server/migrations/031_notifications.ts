import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table push_tokens (
            token text primary key,
            session_id uuid not null unique references sessions on delete cascade,
            platform text not null check (platform in ('ios', 'android'))
        );

        -- A row is first a ticket. Once that is spent, the row says that the session has a socket open.
        -- Unlogged: a crash of the database closes every socket anyway.
        create unlogged table sockets (
            id uuid primary key default gen_random_uuid(),
            session_id uuid not null references sessions on delete cascade,
            ticket_hash text unique,
            expires_at timestamptz(3) not null
        );
        create index on sockets (session_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table sockets, push_tokens');
}
