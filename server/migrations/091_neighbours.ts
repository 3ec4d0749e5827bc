import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // Finds the places of any status within a few steps of a point, to compare their names.
    await db.raw('create index restaurants_by_position on restaurants (floor(lat * 1000), lng)');
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop index restaurants_by_position');
}
