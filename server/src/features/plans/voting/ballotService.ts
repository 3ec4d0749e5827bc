import {PLAN_LIMITS, Refusal, takesSuggestions, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {requireLivePlace} from '../../places';
import {changeAsMember, type PlanChange} from '../changeService';
import {requireFitForMeal} from '../creating/candidateService';
import {addLine, asGroupMember, tellMembers, withdrawFromMembers} from '../notices';
import type {PlanPlace, PlanRow, Voter} from '../planQueries';
import {hasVoted, isOrganiser, placeIn, possibleTimes, requireOpen, requireStillOn} from '../rules';

const FEWEST_TO_VOTE_ON = 2;

/** For members and guests alike. Once the place is settled, the organiser can still add one to switch to. */
export async function suggestPlace(change: PlanChange, {restaurantId}: {restaurantId: string}): Promise<void> {
    const {context, trx, plan, me} = change;
    requireStillOn(context, plan);
    if (!takesSuggestions(plan) && !isOrganiser(plan, me)) {
        requireOpen(plan);
        throw new Refusal('VOTING_CLOSED', 'The place is settled, and only the organiser can change it.');
    }
    if (placeIn(plan, restaurantId)) {
        return;
    }
    if (plan.places.length >= PLAN_LIMITS.places) {
        throw new Refusal('CONFLICT', `This plan already has ${PLAN_LIMITS.places} places, which is the most.`);
    }
    const {name} = await requireLivePlace(trx, restaurantId);
    const times = possibleTimes(plan).map(({startsAt}) => startsAt);
    await requireFitForMeal(trx, [restaurantId], times, 'restaurantId');
    // An unlisted place loses its slot and any win. Otherwise its return could overfill the ballot.
    const listedIds = plan.places.map(place => place.id);
    if (await trx('planPlaces').where({planId: plan.id}).whereNotIn('restaurantId', listedIds).delete()) {
        await trx('plans').where({id: plan.id}).update({winnerId: plan.winnerId});
    }
    await trx('planPlaces').insert({planId: plan.id, restaurantId, suggestedBy: me.id});
    await addLine(change, `${takesSuggestions(plan) ? 'suggested' : 'added'} ${name}`, asGroupMember(me));
    if (takesSuggestions(plan)) {
        // Only those who have finished voting are notified. The others will see the place when they vote.
        const finished = plan.voters.filter(voter => voter !== me && hasVoted(plan, voter));
        const body = `${name} was suggested. Yes, Fine or No?`;
        await tellMembers(change, {kind: 'suggestion', body, by: me}, finished);
    }
}

export function suggestPlanPlace(context: Context, actor: Actor, input: InputOf<'suggestPlanPlace'>): Promise<void> {
    return changeAsMember(context, actor, input.id, change => suggestPlace(change, input));
}

export function mayRemovePlace(plan: PlanRow, voter: Voter, place: PlanPlace): boolean {
    return isOrganiser(plan, voter) || place.suggestedBy === voter.id;
}

export function hasPlaceToSpare(plan: PlanRow): boolean {
    return takesSuggestions(plan) && plan.places.length > FEWEST_TO_VOTE_ON;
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
            const tooFew = `A vote needs ${FEWEST_TO_VOTE_ON} places. Suggest another first.`;
            throw new Refusal('CONFLICT', plan.winnerId ? 'The place is settled, so there is no ballot.' : tooFew);
        }
        await trx('planPlaces').where({planId: id, restaurantId}).delete();
        await addLine(change, `took ${place.name} off the ballot`, asGroupMember(me));
        const without = {...plan, places: plan.places.filter(other => other !== place)};
        const finished = plan.voters.filter(voter => hasVoted(without, voter));
        await withdrawFromMembers(change, finished, 'suggestion');
    });
}
