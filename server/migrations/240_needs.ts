import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        alter table plan_votes add reason text check (
            reason is null or (vote = 'no' and reason in ('too_far', 'too_dear', 'nothing_for_me'))
        );
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('alter table plan_votes drop reason');
}
