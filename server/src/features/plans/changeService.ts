import {isOver, Refusal} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {announceChange} from '../notifications';
import {limitPlanChanges} from './limits';
import {tellOfTroubles} from './places/troubles';
import {loadPlan, type LockedPlan, type PlanRow, type Voter} from './planQueries';
import {isOrganiser, requireMember, userIdsOf} from './rules';
import {closeShortly, closeVoting, isComplete, lockCurrentPlan} from './voting/closingService';

export interface PlanChange extends LockedPlan {
    me: Voter;
}

type Change<T> = (change: PlanChange) => Promise<T>;

interface Ending {
    /** The voter may tick more times next, so voting doesn't close at once. */
    mayContinue?: boolean;
}

/** Runs after every write: closes the voting if no answer is awaited, and makes the members' apps refresh. */
export async function concludeChange({context, trx, plan: before}: LockedPlan, ending: Ending = {}): Promise<void> {
    const plan = await loadPlan(trx, before.id);
    if (plan) {
        await tellOfTroubles({context, trx, plan});
    }
    if (plan && isComplete(plan)) {
        await (ending.mayContinue ? closeShortly : closeVoting)({context, trx, plan});
    }
    await announceChange(trx, uniq(userIdsOf([...before.voters, ...(plan?.voters ?? [])])), 'plans');
}

export async function changeAsMember<T>(
    context: Context,
    actor: Actor,
    id: string,
    change: Change<T>,
    ending?: Ending,
): Promise<T> {
    await limitPlanChanges(context, actor.id);
    return context.db.transaction(async trx => {
        const locked = {context, trx, ...requireMember(await lockCurrentPlan(context, trx, id, actor.id), actor.id)};
        const result = await change(locked);
        await concludeChange(locked, ending);
        return result;
    });
}

export function changeAsOrganiser<T>(context: Context, actor: Actor, id: string, change: Change<T>): Promise<T> {
    return changeAsMember(context, actor, id, locked => {
        if (!isOrganiser(locked.plan, locked.me)) {
            throw new Refusal('FORBIDDEN', 'Only the plan’s organiser can do that.');
        }
        return change(locked);
    });
}

/** Locks the plans that a query selects, and changes each that isn't over. */
export async function changeComingPlans(
    context: Context,
    trx: Knex.Transaction,
    plans: Knex.QueryBuilder,
    change: (locked: LockedPlan) => Promise<unknown>,
): Promise<void> {
    const found = await plans.orderBy('id').forUpdate().select<Pick<PlanRow, 'id' | 'startsAt'>[]>('id', 'startsAt');
    for (const {id} of found.filter(plan => !isOver(plan, context.clock.now()))) {
        const locked = {context, trx, plan: (await lockCurrentPlan(context, trx, id))!};
        await change(locked);
        await concludeChange(locked);
    }
}
