import type {Knex} from 'knex';

const EARLIER_TARGETS = `'photo', 'rating', 'message', 'post', 'user', 'ad', 'place', 'plan'`;

const allowTargets = (types: string) => `
    alter table report_groups
        drop constraint report_groups_target_type_check,
        add constraint report_groups_target_type_check check (target_type in (${types})) not valid`;

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table rating_replies (
            id uuid primary key default gen_random_uuid(),
            rating_id uuid not null unique references ratings on delete cascade,
            author_id uuid not null references users on delete cascade,
            text text not null check (char_length(text) between 1 and 500),
            hidden boolean not null default false,
            held boolean not null default false check (hidden or not held),
            updated_at timestamptz(3) not null
        );
        create index on rating_replies (author_id, id);

        alter table ratings add price_level smallint check (price_level between 1 and 4);
        create index on ratings (restaurant_id, price_level) where price_level is not null and not hidden;
        alter table restaurants add diners_price smallint;
        ${allowTargets(`${EARLIER_TARGETS}, 'reply'`)};
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        drop table rating_replies;
        alter table ratings drop price_level;
        alter table restaurants drop diners_price;
        delete from report_groups where target_type = 'reply';
        ${allowTargets(EARLIER_TARGETS)};
    `);
}
