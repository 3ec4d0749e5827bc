import {hasNeeds, MEAL_MINUTES, poolNeeds, type AppliedNeeds, type InputOf, type NeedsForm} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {fromNow} from '../../../platform/time/fromNow';
import {requireCrew} from '../../crews';
import {announceChange} from '../../notifications';
import {limitPlanChanges} from '../limits';
import {userIdsOf} from '../rules';
import {appliedInCrews, appliedInPlans} from './appliedQueries';

/** A meal that began before this is over. */
const earliestComing = (context: Context) => fromNow(context, {minutes: -MEAL_MINUTES});

async function refreshBallots(trx: Knex, planIds: string[]): Promise<void> {
    if (planIds.length > 0) {
        const voters = await trx('planVoters').whereIn('planId', planIds).distinct('userId');
        await announceChange(trx, userIdsOf(voters), 'plans');
    }
}

export async function setCrewNeeds(context: Context, actor: Actor, input: InputOf<'setCrewNeeds'>): Promise<void> {
    const [member, needs] = [{crewId: input.id, userId: actor.id}, poolNeeds([input])];
    await limitPlanChanges(context, actor.id);
    await requireCrew(context.db, input.id, actor.id);
    await context.db.transaction(async trx => {
        if (hasNeeds(needs)) {
            // From the membership, so that someone who was removed this instant leaves nothing behind.
            await trx.raw(
                `insert into crew_needs (user_id, crew_id, needs)
                select user_id, crew_id, :needs from crew_members where crew_id = :crewId and user_id = :userId for key share
                on conflict (user_id, crew_id) do update set needs = excluded.needs`,
                {...member, needs: JSON.stringify(needs)},
            );
        } else {
            await trx('crewNeeds').where(member).delete();
        }
        const own = trx('planVoters')
            .where({userId: actor.id})
            .where('startsAt', '>', earliestComing(context))
            .select('planId');
        await refreshBallots(trx, await trx('plans').where({crewId: input.id}).whereIn('id', own).pluck('id'));
    });
}

export async function getAppliedNeeds(context: Context, actor: Actor): Promise<AppliedNeeds> {
    const {db} = context;
    const inPlans = await appliedInPlans(db, actor.id).where('startsAt', '>', earliestComing(context)).pluck('needs');
    const crews = await appliedInCrews(db, actor.id);
    return {needs: poolNeeds([...inPlans, ...crews.map(({needs}) => needs)]), planCount: inPlans.length, crews};
}

/** A plan that is over has no use for the new ones, and just loses the old. */
export async function replaceAppliedNeeds(context: Context, actor: Actor, form: NeedsForm): Promise<void> {
    const needs = poolNeeds([form]);
    await limitPlanChanges(context, actor.id);
    await context.db.transaction(async trx => {
        const inCrews = trx('crewNeeds').where({userId: actor.id});
        await (hasNeeds(needs) ? inCrews.update({needs}) : inCrews.delete());
        const planIds = await trx('plans')
            .whereIn('id', appliedInPlans(trx, actor.id).select('planId'))
            .orderBy('id')
            .forUpdate()
            .pluck('id');
        const ifComing = [earliestComing(context), hasNeeds(needs) ? JSON.stringify(needs) : null];
        await appliedInPlans(trx, actor.id).update({
            needs: trx.raw('case when starts_at > ? then cast(? as jsonb) end', ifComing),
        });
        await refreshBallots(trx, planIds);
    });
}
