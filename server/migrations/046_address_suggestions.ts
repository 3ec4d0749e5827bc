import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create index restaurants_addresses on restaurants using gin (address gin_trgm_ops)
            where status = 'live' and address is not null
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop index restaurants_addresses');
}
