import {Duration} from 'luxon';
import {enqueue, type Job} from '../../../platform/jobs/queue';
import {eraseGuests} from '../../chat';
import {eraseNoticesFrom} from '../../notifications';
import {eraseNeeds} from '../needs/erasing';
import {lockPlan, type LockedPlan, type PlanRow, type Voter} from '../planQueries';
import {guestsOf} from '../rules';

const GUESTS_KEPT_MS = Duration.fromObject({days: 1}).toMillis();

export const NO_LINK = {guestLinkHash: null, guestLinkSealed: null};

export function guestsKeptUntil({startsAt}: PlanRow): Date {
    return new Date(Date.parse(startsAt) + GUESTS_KEPT_MS);
}

/** Also deletes the guests' answers and messages, and the lines and notices that name them. */
export async function deleteGuests({trx}: LockedPlan, guests: Voter[]): Promise<void> {
    const ids = guests.map(({id}) => id);
    await trx('planVoters').whereIn('id', ids).delete();
    await eraseGuests(trx, ids);
    await eraseNoticesFrom(trx, ids);
}

/** Erases all that a plan keeps only until a day after the meal: its link, requests, needs and guests. */
export const forgetGuests: Job<{planId: string}> = {
    name: 'forget_plan_guests',
    // Months of retries, since the queue forgets a job that gives up.
    maxAttempts: 1_000,
    run: (context, {planId}) =>
        context.db.transaction(async trx => {
            const plan = await lockPlan(trx, planId);
            if (plan && guestsKeptUntil(plan) > context.clock.now()) {
                await forgetGuestsLater({context, trx, plan});
            } else if (plan) {
                await trx('plans').where({id: planId}).update(NO_LINK);
                await trx('planRequests').where({planId}).delete();
                await eraseNeeds({context, trx, plan});
                await deleteGuests({context, trx, plan}, guestsOf(plan));
            }
        }),
};

export function forgetGuestsLater({context, trx, plan}: LockedPlan): Promise<void> {
    const schedule = {runAt: guestsKeptUntil(plan), key: `guests ${plan.id}`};
    return enqueue(context, trx, forgetGuests, {planId: plan.id}, schedule);
}
