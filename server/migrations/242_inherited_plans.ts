import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        alter table plans add column inherited boolean not null default false;
        -- This is how a plan was left when it passed on after the meal.
        update plans set inherited = true where title = 'A meal together' and client_id is null;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('alter table plans drop column inherited');
}
