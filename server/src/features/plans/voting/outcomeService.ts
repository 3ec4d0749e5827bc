import {Refusal, type InputOf, type Plan} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {changeAsOrganiser, requireNotCancelled} from '../changeService';
import {tellMembers} from '../notices';
import {placeIn} from '../planQueries';
import {getPlan} from '../readingService';
import {runnerUpOf} from '../views';
import {closeVoting} from './closingService';

export async function closePlan(context: Context, actor: Actor, {id}: InputOf<'closePlan'>): Promise<Plan> {
    await changeAsOrganiser(context, actor, id, change => {
        requireNotCancelled(change.plan);
        return closeVoting(change);
    });
    return getPlan(context, actor, {id});
}

export function pickPlanWinner(
    context: Context,
    actor: Actor,
    {id, restaurantId}: InputOf<'pickPlanWinner'>,
): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {trx, plan} = change;
        requireNotCancelled(plan);
        if (plan.state === 'open') {
            throw new Refusal('CONFLICT', 'Voting is still open. Close it first.');
        }
        if (restaurantId === plan.winnerId) {
            return;
        }
        const place = placeIn(plan, restaurantId);
        if (!place) {
            throw Refusal.ofField('restaurantId', 'Pick one of the plan’s places.');
        }
        if (plan.winnerId && restaurantId !== runnerUpOf(plan)?.id) {
            throw Refusal.ofField('restaurantId', 'You can switch only to the runner-up.');
        }
        await trx('plans').where({id}).update({winnerId: restaurantId, winnerPicked: true});
        if (!plan.winnerId) {
            return tellMembers(change, {kind: 'result', body: `It’s decided: ${place.name}`});
        }
        await tellMembers(change, {kind: 'switch', body: `Change of plan: ${place.name}`});
    });
}

export function cancelPlan(context: Context, actor: Actor, {id}: InputOf<'cancelPlan'>): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {trx, plan, me} = change;
        if (plan.state !== 'cancelled') {
            await trx('plans').where({id}).update({state: 'cancelled', winnerId: null});
            const others = plan.voters.filter(voter => voter !== me);
            await tellMembers(change, {kind: 'cancellation', body: 'This plan was cancelled.'}, others);
        }
    });
}
