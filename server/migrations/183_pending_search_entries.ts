import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // Each write empties the list itself. Without a limit of the index's own, an import can choose one.
    await db.raw('alter index search_rows_matching reset (gin_pending_list_limit)');
}

export async function down(db: Knex): Promise<void> {
    await db.raw('alter index search_rows_matching set (gin_pending_list_limit = 512)');
}
