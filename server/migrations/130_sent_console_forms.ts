import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- It holds nothing that was typed, and doesn't say who sent the form.
        create table sent_console_forms (
            form_hash text primary key,
            sent_at timestamptz(3) not null,
            done boolean not null default false,
            next_page text
        )
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table sent_console_forms');
}
