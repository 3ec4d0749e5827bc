import {fitOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {RawResult} from '../../../platform/database/types';
import {forgetGuestsLater} from '../guests/forgetting';
import {tellOrganiser} from '../notices';
import {selectPlans, type LockedPlan, type PlanRow} from '../planQueries';
import {earliestComing, placeIn} from '../rules';
import {pooledNeedsOf} from './pooling';

/** Other people's coming plans that have a winner, and for which `:viewerId` has given needs or is giving `:crewId` some. */
const SETTLED_PLANS = selectPlans(`
    (plan.id = any(array(select plan_id from applied_needs where owner_id = :viewerId))
        or plan.crew_id = any(array(select crew_id from applied_needs where owner_id = :viewerId) || cast(:crewId as uuid)))
    and winner_id is not null and starts_at > :earliest and organiser_id <> :viewerId`);

function unsuitedWinner(plan: PlanRow) {
    const winner = placeIn(plan, plan.winnerId);
    return winner && fitOf(winner, pooledNeedsOf(plan)) === 'no' ? winner : undefined;
}

/** Needs that come after the result don't change it, and the organiser may not look again. */
export async function warnIfWinnerFails(changed: LockedPlan, before: PlanRow): Promise<void> {
    const winner = unsuitedWinner(changed.plan);
    if (winner && !unsuitedWinner(before)) {
        const body = `${winner.name} doesn’t suit everyone. You can still switch.`;
        // `aboutId` lets the warning be erased with the needs.
        await tellOrganiser(changed, {kind: 'change', body, aboutId: before.id});
        await forgetGuestsLater(changed);
    }
}

/** Makes a change to one person's needs that reaches many plans, and warns the organiser of each whose winner it rules out. */
export async function changeWithWarnings(
    context: Context,
    {userId, crewId}: {userId: string; crewId?: string},
    change: (trx: Knex.Transaction) => Promise<void>,
): Promise<void> {
    const values = {viewerId: userId, crewId: crewId ?? null, earliest: earliestComing(context)};
    await context.db.transaction(async trx => {
        const read = async () => (await trx.raw<RawResult<PlanRow>>(`${SETTLED_PLANS} order by plan.id`, values)).rows;
        const suited = (await read()).filter(plan => !unsuitedWinner(plan));
        await change(trx);
        for (const plan of suited.length > 0 ? await read() : []) {
            await warnIfWinnerFails({context, trx, plan}, suited.find(({id}) => id === plan.id) ?? plan);
        }
    });
}
