import {PLAN_LIMITS, Refusal, type CastVote, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {requireLivePlace} from '../../places';
import {changeAsMember, requireOpen, type PlanChange} from '../changeService';
import {requireFitForMeal} from '../creating/candidateService';
import {tellMembers, withdrawFromMembers} from '../notices';
import {hasVoted, isOrganiser, placeIn, type PlanPlace, type PlanRow, type Voter} from '../planQueries';

/** For members and guests alike. */
export async function castVote({trx, plan, me}: PlanChange, {restaurantId, vote}: CastVote): Promise<void> {
    requireOpen(plan);
    if (!placeIn(plan, restaurantId)) {
        throw new Refusal('NOT_FOUND', 'This place is no longer in the plan.');
    }
    await trx('planVotes')
        .insert({voterId: me.id, planId: plan.id, restaurantId, vote})
        .onConflict(['voterId', 'restaurantId'])
        .merge(['vote']);
}

export function voteInPlan(context: Context, actor: Actor, input: InputOf<'voteInPlan'>): Promise<void> {
    return changeAsMember(context, actor, input.id, change => castVote(change, input));
}

export function suggestPlanPlace(
    context: Context,
    actor: Actor,
    {id, restaurantId}: InputOf<'suggestPlanPlace'>,
): Promise<void> {
    return changeAsMember(context, actor, id, async change => {
        const {trx, plan, me} = change;
        requireOpen(plan);
        if (placeIn(plan, restaurantId)) {
            return;
        }
        if (plan.places.length >= PLAN_LIMITS.places) {
            throw new Refusal('CONFLICT', `This plan already has ${PLAN_LIMITS.places} places, which is the most.`);
        }
        const {name} = await requireLivePlace(trx, restaurantId);
        await requireFitForMeal(trx, [restaurantId], plan.startsAt, 'restaurantId');
        // A place that was unlisted gives up its slot, or its return could make a ninth.
        const listedIds = plan.places.map(place => place.id);
        await trx('planPlaces').where({planId: id}).whereNotIn('restaurantId', listedIds).delete();
        await trx('planPlaces').insert({planId: id, restaurantId, suggestedBy: me.id});
        // The others have yet to come back to the plan anyway.
        const finished = plan.voters.filter(voter => voter !== me && hasVoted(plan, voter));
        await tellMembers(
            change,
            {kind: 'suggestion', body: `${name} was suggested. Yes, Fine or No?`, by: me},
            finished,
        );
    });
}

export function mayRemovePlace(plan: PlanRow, voter: Voter, place: PlanPlace): boolean {
    return isOrganiser(plan, voter) || place.suggestedBy === voter.id;
}

export function hasPlaceToSpare({places}: PlanRow): boolean {
    return places.length > PLAN_LIMITS.fewestPlaces;
}

export function removePlanPlace(
    context: Context,
    actor: Actor,
    {id, restaurantId}: InputOf<'removePlanPlace'>,
): Promise<void> {
    return changeAsMember(context, actor, id, async change => {
        const {trx, plan, me} = change;
        requireOpen(plan);
        const place = placeIn(plan, restaurantId);
        if (!place) {
            return;
        }
        if (!mayRemovePlace(plan, me, place)) {
            throw new Refusal('FORBIDDEN', 'Only the organiser, or whoever suggested a place, can remove it.');
        }
        if (!hasPlaceToSpare(plan)) {
            throw new Refusal('CONFLICT', `A plan needs ${PLAN_LIMITS.fewestPlaces} places. Suggest another first.`);
        }
        await trx('planPlaces').where({planId: id, restaurantId}).delete();
        const without = {...plan, places: plan.places.filter(other => other !== place)};
        const finished = plan.voters.filter(voter => hasVoted(without, voter));
        await withdrawFromMembers(change, finished);
    });
}
