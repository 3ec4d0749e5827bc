import {
    bestTime,
    formatMealDate,
    formatMove,
    Refusal,
    takesSuggestions,
    type InputOf,
    type MealStart,
    type Plan,
} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {changeAsOrganiser} from '../changeService';
import {savePlan} from '../editing/savePlan';
import {eraseNeeds} from '../needs/erasing';
import {addLine, asGroupMember, tellMembers, tellOthers} from '../notices';
import type {PlanPlace, PlanRow} from '../planQueries';
import {getPlan} from '../readingService';
import {countedTimes, countOf, hoursAt, placeIn, requireStillOn} from '../rules';
import {closeVoting} from './closingService';

export async function closePlan(context: Context, actor: Actor, {id}: InputOf<'closePlan'>): Promise<Plan> {
    await changeAsOrganiser(context, actor, id, change => {
        requireStillOn(context, change.plan);
        return closeVoting(change);
    });
    return getPlan(context, actor, {id});
}

/** The plan's time. If the vote chose that time and this place is closed then, the best of the other times. */
function timeFor({clock}: Context, plan: PlanRow, place: PlanPlace): MealStart {
    const wasVotedFor = plan.state !== 'open' && plan.times.some(({startsAt}) => startsAt === plan.startsAt);
    if (!wasVotedFor || !hoursAt(place, [plan]).includes('closed')) {
        return plan;
    }
    const coming = countedTimes(plan).filter(({startsAt}) => new Date(startsAt) > clock.now());
    return bestTime(coming, hoursAt(place, coming)) ?? plan;
}

export function pickPlanWinner(
    context: Context,
    actor: Actor,
    {id, restaurantId}: InputOf<'pickPlanWinner'>,
): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {plan, me} = change;
        requireStillOn(context, plan);
        if (takesSuggestions(plan)) {
            throw new Refusal('CONFLICT', 'Voting is still open. Close it first.');
        }
        if (restaurantId === plan.winnerId) {
            return;
        }
        const place = placeIn(plan, restaurantId);
        if (!place) {
            throw Refusal.ofField('restaurantId', 'Pick one of the plan’s places.');
        }
        const {startsAt, utcOffset} = timeFor(context, plan, place);
        const saved = await savePlan(change, {winnerId: restaurantId, winnerPicked: true, startsAt, utcOffset});
        const isMoved = startsAt !== plan.startsAt;
        const deed = `${plan.winnerId ? 'switched to' : 'picked'} ${place.name}`;
        await addLine(
            saved,
            isMoved ? `${deed}, which moves it ${formatMove(plan, saved.plan)}` : deed,
            asGroupMember(me),
        );
        const outcome = isMoved ? `${place.name}, ${formatMealDate(saved.plan)}` : place.name;
        await tellMembers(
            saved,
            plan.winnerId
                ? {kind: 'switch', body: `Change of plan: ${outcome}`}
                : {kind: 'result', body: `It’s decided: ${outcome}`},
        );
    });
}

export function cancelPlan(context: Context, actor: Actor, {id}: InputOf<'cancelPlan'>): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {plan, me} = change;
        if (plan.state !== 'cancelled') {
            requireStillOn(context, plan);
            await savePlan(change, {state: 'cancelled', winnerId: null, finalCount: countOf(plan)});
            await eraseNeeds(change);
            await addLine(change, 'cancelled the plan', asGroupMember(me));
            await tellOthers(change, {kind: 'cancellation', body: 'This plan was cancelled.'});
        }
    });
}
