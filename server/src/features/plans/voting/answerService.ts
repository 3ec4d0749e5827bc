import {Refusal, type Availability, type CastVote, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {changeAsMember, type PlanChange} from '../changeService';
import {inOrder} from '../editing/times';
import {placeIn, requireOpen} from '../rules';

// These serve members and guests alike. An answer that is already stored is never late: only its reply was lost.

export async function castVote({trx, plan, me}: PlanChange, given: CastVote): Promise<void> {
    const {restaurantId, vote} = given;
    const reason = vote === 'no' ? (given.reason ?? null) : null;
    // A reason that comes after the close is let go, since refusing it would say that the vote didn't count.
    const isNewReason = plan.state === 'open' && reason !== (me.reasons[restaurantId] ?? null);
    if (me.votes[restaurantId] === vote && !isNewReason) {
        return;
    }
    requireOpen(plan);
    if (!placeIn(plan, restaurantId)) {
        throw new Refusal('NOT_FOUND', 'This place is no longer in the plan.');
    }
    await trx('planVotes')
        .insert({voterId: me.id, planId: plan.id, restaurantId, vote, reason})
        .onConflict(['voterId', 'restaurantId'])
        .merge(['vote', 'reason']);
}

/** A time may have been withdrawn while the answer waited on a phone. With none left, it mustn't pass for "None of these". */
export async function tickTimes({trx, plan, me}: PlanChange, {times}: Availability): Promise<void> {
    const ticked = inOrder(times);
    const availability = Object.fromEntries(plan.times.map(({startsAt}) => [startsAt, ticked.includes(startsAt)]));
    const stillAnswers = ticked.length === 0 || ticked.some(time => time in availability);
    if (stillAnswers && plan.times.every(({startsAt}) => me.availability[startsAt] === availability[startsAt])) {
        return;
    }
    requireOpen(plan);
    if (!stillAnswers) {
        throw Refusal.ofField('times', 'What you ticked isn’t on offer. Look at the plan’s times again.');
    }
    await trx('planVoters').where({id: me.id}).update({availability});
}

export function voteInPlan(context: Context, actor: Actor, input: InputOf<'voteInPlan'>): Promise<void> {
    return changeAsMember(context, actor, input.id, change => castVote(change, input));
}

export function setPlanAvailability(
    context: Context,
    actor: Actor,
    input: InputOf<'setPlanAvailability'>,
): Promise<void> {
    return changeAsMember(context, actor, input.id, change => tickTimes(change, input), {mayContinue: true});
}
