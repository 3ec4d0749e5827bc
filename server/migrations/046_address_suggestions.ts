import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create extension if not exists unaccent;

        -- Without accents or apostrophes. An index can't call unaccent itself, which isn't marked immutable.
        create function plain_address(address text) returns text language sql immutable parallel safe
            return replace(unaccent('unaccent'::regdictionary, address), '''', '');

        create index restaurants_addresses on restaurants using gin (plain_address(address) gin_trgm_ops)
            where address is not null
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop index restaurants_addresses; drop function plain_address');
}
