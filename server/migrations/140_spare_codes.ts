import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- Null for a browser that has no code of its own, and waits for its address's spare code.
        alter table mailed_codes alter code_hash drop not null;

        -- The codes that went to an address within a day. The last three columns are for spare codes.
        create table code_mails (
            id uuid primary key default gen_random_uuid(),
            address_hash text not null,
            code_hash text not null,
            expires_at timestamptz(3) not null,
            spare_digits integer,
            spare_ends_at timestamptz(3),
            wrong_guesses integer not null default 0,
            check ((spare_digits is null) = (spare_ends_at is null))
        );
        create index on code_mails (address_hash);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        drop table code_mails;
        delete from mailed_codes where code_hash is null;
        alter table mailed_codes alter code_hash set not null;
    `);
}
