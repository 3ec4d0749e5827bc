import {moveOne, Refusal, type Availability, type CastVote, type InputOf, type VoteReason} from '@sevenish/contract';
import {pickBy} from 'es-toolkit';
import type {Actor, Context} from '../../../platform/context';
import {changeAsMember, type PlanChange} from '../changeService';
import {inOrder} from '../editing/times';
import {isStillOn, placeIn, requireOpen} from '../rules';

// These serve members and guests alike. An answer that is already stored is never late: only its reply was lost.

/** A reason changes no result, so it is accepted after voting closes. Its own No may have been the last vote. */
async function changeReason({trx, plan, me}: PlanChange, restaurantId: string, reason: VoteReason | null) {
    await trx('planVotes').where({voterId: me.id, restaurantId}).update({reason});
    const finalCount = structuredClone(plan.finalCount);
    const tally = finalCount?.tallies[restaurantId];
    if (tally) {
        const moved = moveOne(tally.reasons ?? {}, me.reasons[restaurantId] ?? null, reason);
        tally.reasons = pickBy(moved, (count = 0) => count > 0);
        await trx('plans').where({id: plan.id}).update({finalCount});
    }
}

export async function castVote(change: PlanChange, given: CastVote): Promise<void> {
    const {context, trx, plan, me} = change;
    const {restaurantId, vote} = given;
    const reason = vote === 'no' ? (given.reason ?? null) : null;
    if (me.votes[restaurantId] === vote) {
        // Once the plan is over the reason is ignored, since a refusal would suggest that the vote didn't count.
        if (reason !== (me.reasons[restaurantId] ?? null) && isStillOn(context, plan)) {
            await changeReason(change, restaurantId, reason);
        }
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
