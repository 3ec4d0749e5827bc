import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table rating_prompts (
            user_id uuid primary key references users on delete cascade,
            asked_until timestamptz(3) not null
        );
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table rating_prompts');
}
