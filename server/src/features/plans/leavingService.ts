import {Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import type {Hooks} from '../../platform/hooks';
import {announceChange} from '../notifications';
import {changeAsMember} from './changeService';
import {withdrawFromMembers, type LockedPlan} from './notices';
import {isOrganiser} from './planQueries';
import {concludeChange, lockCurrentPlan} from './voting/closingService';

async function removeMember(locked: LockedPlan, userId: string): Promise<void> {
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

/** To the others it looks as if the blocker had left each plan by hand. */
export const leavePlansOfBlocked: Hooks['personBlocked'] = async (context, trx, blockerId, blockedId) => {
    const ids: string[] = await trx('plans')
        .where({organiserId: blockedId})
        .whereIn('id', trx('planVoters').where({userId: blockerId}).select('planId'))
        .orderBy('id')
        .forUpdate()
        .pluck('id');
    for (const id of ids) {
        const locked = {context, trx, plan: (await lockCurrentPlan(context, trx, id))!};
        await removeMember(locked, blockerId);
        await concludeChange(locked);
    }
};
