import type {Knex} from 'knex';

/** People leave the open plans of those whom they have blocked. A plan that waited for them alone is then closed. */
export async function up(db: Knex): Promise<void> {
    await db.raw(`
        with leavers as (
            delete from plan_voters using plans, blocks
            where plans.id = plan_id and state = 'open' and blocker_id = user_id and blocked_id = organiser_id
            returning plan_voters.id, plan_id
        )
        select graphile_worker.add_job('close_plan', json_build_object('planId', plans.id))
        from plans
        where id in (select plan_id from leavers) and guest_link_hash is null and not exists (
            select from plan_voters as voter
            join plan_places as place using (plan_id)
            join restaurants on restaurants.id = place.restaurant_id and status = 'live'
            where voter.plan_id = plans.id and user_id is not null and voter.id not in (select id from leavers)
            and not exists (select from plan_votes where voter_id = voter.id and restaurant_id = place.restaurant_id)
        )
    `);
}

/** Nothing to undo: the schema is unchanged, and those who left stay out. */
export async function down(): Promise<void> {}
