import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw('create index ratings_by_author on ratings (user_id, updated_at, id)');
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop index ratings_by_author');
}
