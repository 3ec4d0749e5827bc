import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        alter table plan_voters add needs jsonb;
        create index on plan_voters (user_id) where needs is not null;

        alter table plan_votes add reason text check (
            reason is null or (vote = 'no' and reason in ('too_far', 'too_dear', 'nothing_for_me'))
        );

        create table crew_needs (
            crew_id uuid not null,
            user_id uuid not null references users on delete cascade,
            needs jsonb not null,
            primary key (crew_id, user_id),
            foreign key (crew_id, user_id) references crew_members on delete cascade
        );
        create index on crew_needs (user_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        drop table crew_needs;
        alter table plan_votes drop reason;
        alter table plan_voters drop needs;
    `);
}
