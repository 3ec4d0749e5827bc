import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- Not tied to membership: needs that went when someone was removed would be seen to be theirs.
        create table applied_needs (
            -- A user or a guest.
            owner_id uuid not null,
            plan_id uuid references plans on delete cascade,
            crew_id uuid references crews on delete cascade,
            needs jsonb not null,
            check (num_nonnulls(plan_id, crew_id) = 1),
            unique (plan_id, owner_id),
            unique (crew_id, owner_id)
        );
        create index on applied_needs (owner_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table applied_needs');
}
