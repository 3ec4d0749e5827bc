import {Refusal, type InputOf, type Plan} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {changeAsMember, changeAsOrganiser, requireNotCancelled} from '../changeService';
import {tellMembers} from '../notices';
import {isOrganiser, placeIn} from '../planQueries';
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
            return tellMembers(change, `It’s decided: ${place.name}`);
        }
        // A switch can be repeated at will, so it must not be a way to reach someone across a block.
        const reachable = plan.voters.filter(({blocked}) => !blocked);
        await tellMembers(change, `Change of plan: ${place.name}`, reachable);
    });
}

export function cancelPlan(context: Context, actor: Actor, {id}: InputOf<'cancelPlan'>): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {trx, plan, me} = change;
        if (plan.state !== 'cancelled') {
            await trx('plans').where({id}).update({state: 'cancelled', winnerId: null});
            const others = plan.voters.filter(voter => voter !== me);
            await tellMembers(change, 'This plan was cancelled.', others);
        }
    });
}

export function leavePlan(context: Context, actor: Actor, {id}: InputOf<'leavePlan'>): Promise<void> {
    return changeAsMember(context, actor, id, async ({trx, plan, me}) => {
        if (isOrganiser(plan, me) && plan.state !== 'cancelled') {
            throw new Refusal('CONFLICT', 'You’re the organiser, so cancel the plan instead.');
        }
        await trx('planVoters').where({id: me.id}).delete();
    });
}
