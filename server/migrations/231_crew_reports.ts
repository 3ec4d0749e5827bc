import type {Knex} from 'knex';

const EARLIER_TARGETS = `'photo', 'rating', 'message', 'post', 'user', 'ad', 'place', 'plan', 'reply', 'list', 'note'`;

const allowTargets = (types: string) => `
    alter table report_groups
        drop constraint report_groups_target_type_check,
        add constraint report_groups_target_type_check check (target_type in (${types})) not valid`;

export async function up(db: Knex): Promise<void> {
    await db.raw(allowTargets(`${EARLIER_TARGETS}, 'crew'`));
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`delete from report_groups where target_type = 'crew'; ${allowTargets(EARLIER_TARGETS)}`);
}
