import {isOverdue, leaderOf} from '@sevenish/contract';
import {partition} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {RawResult} from '../../../platform/database/types';
import type {Job} from '../../../platform/jobs/queue';
import {announceChange} from '../../notifications';
import {tellMembers, type LockedPlan} from '../notices';
import {hasVoted, isOrganiser, selectPlans, talliedPlaces, userIdsOf, type PlanRow} from '../planQueries';

const ONE_PLAN = selectPlans('plan.id = :id');

export async function loadPlan(db: Knex, id: string, viewerId: string | null = null): Promise<PlanRow | undefined> {
    // Named, because every vote reads it twice, and planning it costs more than running it.
    const {rows} = await db.raw<RawResult<PlanRow>>(ONE_PLAN, {id, viewerId}).options({name: 'one plan'});
    return rows[0];
}

/** Every write to a plan takes this lock, so they take turns on any number of servers. */
export async function lockPlan(trx: Knex.Transaction, id: string, viewerId?: string): Promise<PlanRow | undefined> {
    // In a statement of its own: one that waited for the lock would still see the votes as they were before.
    await trx('plans').where({id}).forUpdate().select('id');
    return loadPlan(trx, id, viewerId);
}

/** Does nothing unless the plan is open. */
export async function closeVoting(locked: LockedPlan): Promise<void> {
    const {trx, plan} = locked;
    if (plan.state !== 'open') {
        return;
    }
    const winner = leaderOf(talliedPlaces(plan));
    await trx('plans')
        .where({id: plan.id})
        .update({state: 'closed', winnerId: winner?.id ?? null});
    await announceChange(trx, userIdsOf(plan.voters), 'plans');
    if (winner) {
        return tellMembers(locked, {kind: 'result', body: `It’s decided: ${winner.name}`});
    }
    const [organisers, others] = partition(plan.voters, voter => isOrganiser(plan, voter));
    await tellMembers(locked, {kind: 'result', body: 'No place got a Yes or a Fine. Pick where to go.'}, organisers);
    await tellMembers(
        locked,
        {kind: 'result', body: 'No place got a Yes or a Fine, so the organiser will pick.'},
        others,
    );
}

function isComplete(plan: PlanRow): boolean {
    return !plan.guestLinkHash && plan.voters.every(voter => !voter.userId || hasVoted(plan, voter));
}

/** Follows every write: closes the voting if no answer is awaited any more, and has the members' apps read again. */
export async function concludeChange({context, trx, plan: before}: LockedPlan): Promise<void> {
    const plan = await loadPlan(trx, before.id);
    if (plan && isComplete(plan)) {
        await closeVoting({context, trx, plan});
    }
    await announceChange(trx, userIdsOf((plan ?? before).voters), 'plans');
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

export const closeAtDeadline: Job<{planId: string}> = {
    name: 'close_plan',
    run: (context, {planId}) =>
        context.db.transaction(async trx => {
            const plan = await lockPlan(trx, planId);
            if (plan) {
                await closeVoting({context, trx, plan});
            }
        }),
};

/** Reads plans with no lock. Any whose job is late is closed here, and they are read again. */
export async function readCurrent<P extends PlanRow>(context: Context, read: () => Promise<P[]>): Promise<P[]> {
    const plans = await read();
    const overdue = plans.filter(plan => isOverdue(plan, context.clock.now()));
    for (const {id} of overdue) {
        await closeAtDeadline.run(context, {planId: id});
    }
    return overdue.length > 0 ? readCurrent(context, read) : plans;
}
