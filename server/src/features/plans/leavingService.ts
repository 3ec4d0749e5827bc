import {mealEndsAt, Refusal, type InputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import type {Hooks} from '../../platform/hooks';
import {announceChange} from '../notifications';
import {changeAsMember} from './changeService';
import {withdrawFromMembers, type LockedPlan} from './notices';
import {isOrganiser, type PlanRow} from './planQueries';
import {concludeChange, lockCurrentPlan} from './voting/closingService';

export async function removeMember(locked: LockedPlan, userId: string): Promise<void> {
    await locked.trx('planVoters').where({planId: locked.plan.id, userId}).delete();
    await withdrawFromMembers(locked, [{userId}]);
}

export function leavePlan(context: Context, actor: Actor, {id}: InputOf<'leavePlan'>): Promise<void> {
    return changeAsMember(context, actor, id, async change => {
        const {trx, plan, me} = change;
        if (isOrganiser(plan, me) && plan.state !== 'cancelled') {
            throw new Refusal('CONFLICT', 'You’re the organiser, so cancel the plan instead.');
        }
        await removeMember(change, actor.id);
        await announceChange(trx, [actor.id], 'plans');
    });
}

/** Locks the plans that a query selects, and changes each that isn't over. */
export async function changeComingPlans(
    context: Context,
    trx: Knex.Transaction,
    plans: Knex.QueryBuilder,
    change: (locked: LockedPlan) => Promise<void>,
): Promise<void> {
    const found = await plans.orderBy('id').forUpdate().select<Pick<PlanRow, 'id' | 'startsAt'>[]>('id', 'startsAt');
    for (const {id} of found.filter(plan => mealEndsAt(plan) > context.clock.now())) {
        const locked = {context, trx, plan: (await lockCurrentPlan(context, trx, id))!};
        await change(locked);
        await concludeChange(locked);
    }
}

/** To the others it looks as if the blocker had left each plan by hand. */
export const leavePlansOfBlocked: Hooks['personBlocked'] = (context, trx, blockerId, blockedId) => {
    const plans = trx('plans')
        .where({organiserId: blockedId})
        .whereIn('id', trx('planVoters').where({userId: blockerId}).select('planId'));
    return changeComingPlans(context, trx, plans, locked => removeMember(locked, blockerId));
};
