import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw('alter table crews add list_id uuid not null unique references lists');
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`alter table crews drop list_id; delete from lists where kind = 'crew'`);
}
