import {Refusal} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {limitPlanChanges} from './limits';
import type {LockedPlan} from './notices';
import {isOrganiser, requireMember, type PlanRow, type Voter} from './planQueries';
import {concludeChange, lockCurrentPlan} from './voting/closingService';

export interface PlanChange extends LockedPlan {
    me: Voter;
}

type Change<T> = (change: PlanChange) => Promise<T>;

export async function changeAsMember<T>(context: Context, actor: Actor, id: string, change: Change<T>): Promise<T> {
    await limitPlanChanges(context, actor.id);
    return context.db.transaction(async trx => {
        const locked = {context, trx, ...requireMember(await lockCurrentPlan(context, trx, id, actor.id), actor.id)};
        const result = await change(locked);
        await concludeChange(locked);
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

export function requireNotCancelled({state}: PlanRow): void {
    if (state === 'cancelled') {
        throw new Refusal('VOTING_CLOSED', 'This plan was cancelled.');
    }
}

export function requireOpen(plan: PlanRow): void {
    requireNotCancelled(plan);
    if (plan.state !== 'open') {
        throw new Refusal('VOTING_CLOSED', 'Voting has closed.');
    }
}
