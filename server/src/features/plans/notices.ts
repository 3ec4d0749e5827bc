import {formatMealTime, planLink} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {notify, withdrawNotices} from '../notifications';
import {userIdsOf, type PlanRow, type Voter} from './planQueries';

/** A plan whose row this transaction has locked. */
export interface LockedPlan {
    context: Context;
    trx: Knex.Transaction;
    plan: PlanRow;
}

type Member = Pick<Voter, 'userId'>;

interface PlanNotice {
    kind: 'invitation' | 'suggestion' | 'result' | 'switch' | 'cancellation';
    body: string;
    /** The member who did it, if not the organiser. A result is the whole plan's, whoever cast the last vote. */
    by?: Member;
}

/** Each notice is also from the organiser, who wrote the title. */
export async function tellMembers(
    {context, trx, plan}: LockedPlan,
    {kind, body, by}: PlanNotice,
    members: Member[] = plan.voters,
): Promise<void> {
    if (!plan.hidden) {
        await notify(context, trx, userIdsOf(members), {
            title: `${plan.title} · ${formatMealTime(plan, context.clock.now())}`,
            body,
            link: planLink(plan.id),
            from: compact([plan.organiserId, by?.userId]),
            kind,
            pressing: kind !== 'invitation' && kind !== 'suggestion',
        });
    }
}

export function withdrawFromMembers({context, trx, plan}: LockedPlan, members: Member[] = plan.voters): Promise<void> {
    const outdated = userIdsOf(members).map(userId => ({userId, subject: planLink(plan.id)}));
    return withdrawNotices(context, trx, outdated);
}
