import {formatMealTime, planLink} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {notify} from '../notifications';
import {userIdsOf, type PlanRow, type Voter} from './planQueries';

/** A plan whose row this transaction has locked. */
export interface LockedPlan {
    context: Context;
    trx: Knex.Transaction;
    plan: PlanRow;
}

export async function tellMembers(
    {context, trx, plan}: LockedPlan,
    body: string,
    voters: Pick<Voter, 'userId'>[] = plan.voters,
): Promise<void> {
    if (!plan.hidden) {
        const title = `${plan.title} · ${formatMealTime(plan, context.clock.now())}`;
        await notify(context, trx, userIdsOf(voters), {title, body, link: planLink(plan.id), from: []});
    }
}
