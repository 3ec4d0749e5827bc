import {
    bestTime,
    formatMealDate,
    isOverdue,
    leaderOf,
    offersTimes,
    passedOverIn,
    takesSuggestions,
} from '@sevenish/contract';
import {partition} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {enqueue, type Job} from '../../../platform/jobs/queue';
import {fromNow} from '../../../platform/time/fromNow';
import {announceChange} from '../../notifications';
import {savePlan} from '../editing/savePlan';
import {forgetGuestsLater} from '../guests/forgetting';
import {addLine, tellMembers} from '../notices';
import {loadPlan, lockPlan, type LockedPlan, type PlanRow} from '../planQueries';
import {countedTimes, countOf, isAwaited, isOrganiser, talliedPlaces, userIdsOf} from '../rules';

// Time enough to tick another time after the first.
const LAST_ANSWER_GRACE = {seconds: 30};

async function tellOfNoWinner(closed: LockedPlan, reason: string): Promise<void> {
    const [organisers, others] = partition(closed.plan.voters, voter => isOrganiser(closed.plan, voter));
    const body = `${reason}, so the organiser will pick.`;
    await addLine(closed, body);
    await tellMembers(closed, {kind: 'result', body: `${reason}. Pick where to go.`}, organisers);
    await tellMembers(closed, {kind: 'result', body}, others);
}

/** Does nothing unless the plan is open. */
export async function closeVoting(locked: LockedPlan): Promise<void> {
    const {trx, plan} = locked;
    if (plan.state !== 'open') {
        return;
    }
    const places = talliedPlaces(plan);
    const winner = places.find(({id}) => id === plan.winnerId) ?? leaderOf(places);
    const passedOverId = plan.winnerId ? undefined : passedOverIn(places)?.id;
    const times = countedTimes(plan);
    const {startsAt, utcOffset} = bestTime(times, winner?.hoursByTime) ?? bestTime(times)!;
    const result = {winnerId: winner?.id ?? null, startsAt, utcOffset, finalCount: {...countOf(plan), passedOverId}};
    const closed = await savePlan(locked, {state: 'closed', ...result});
    await announceChange(trx, userIdsOf(plan.voters), 'plans');
    if (passedOverId) {
        await forgetGuestsLater(closed);
    }
    if (!winner) {
        const isAnyLiked = places.some(({tally}) => tally.yes + tally.fine > 0);
        const unliked = `No ${isAnyLiked ? 'open ' : ''}place got a Yes or a Fine`;
        // The thread outlasts the needs, so it says nothing of them.
        return tellOfNoWinner(closed, passedOverId ? 'The vote didn’t settle on a place' : unliked);
    }
    await addLine(closed, `It’s decided: ${winner.name}, ${formatMealDate(closed.plan)}`);
    await tellMembers(closed, {kind: 'result', body: `It’s decided: ${winner.name}`});
}

/** Whether there is nothing left to ask, or nobody left to answer. With a guest link, someone may still join. */
export function isComplete(plan: PlanRow): boolean {
    const asksSomething = takesSuggestions(plan) || offersTimes(plan);
    const awaitsSomeone = plan.guestLinkHash || plan.voters.some(voter => voter.userId && isAwaited(plan, voter));
    return plan.state === 'open' && !(asksSomething && awaitsSomeone);
}

/** Locks the plan, and closes it first if its deadline has come, so that nothing depends on the job being on time. */
export async function lockCurrentPlan(
    context: Context,
    trx: Knex.Transaction,
    id: string,
    viewerId?: string,
): Promise<PlanRow | undefined> {
    const plan = await lockPlan(trx, id, viewerId);
    if (!plan || !isOverdue(plan, context.clock.now())) {
        return plan;
    }
    await closeVoting({context, trx, plan});
    return loadPlan(trx, id, viewerId);
}

/** Since the job was queued, the deadline may have moved or another friend been invited. */
export const closeWhenDue: Job<{planId: string}> = {
    name: 'close_plan',
    run: (context, {planId}) =>
        context.db.transaction(async trx => {
            const plan = await lockCurrentPlan(context, trx, planId);
            if (plan?.state === 'open') {
                await (isComplete(plan) ? closeVoting : closeOnTime)({context, trx, plan});
            }
        }),
};

export function closeOnTime({context, trx, plan}: LockedPlan): Promise<void> {
    const schedule = {runAt: new Date(plan.closesAt), key: `deadline ${plan.id}`};
    return enqueue(context, trx, closeWhenDue, {planId: plan.id}, schedule);
}

export function closeShortly({context, trx, plan}: LockedPlan): Promise<void> {
    const schedule = {runAt: fromNow(context, LAST_ANSWER_GRACE), key: `last answer ${plan.id}`};
    return enqueue(context, trx, closeWhenDue, {planId: plan.id}, schedule);
}

/** Reads plans with no lock. Any whose job is late is closed here, and they are read again. */
export async function readCurrent<P extends PlanRow>(context: Context, read: () => Promise<P[]>): Promise<P[]> {
    const plans = await read();
    const overdue = plans.filter(plan => isOverdue(plan, context.clock.now()));
    for (const {id} of overdue) {
        await closeWhenDue.run(context, {planId: id});
    }
    return overdue.length > 0 ? readCurrent(context, read) : plans;
}
