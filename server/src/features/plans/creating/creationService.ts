import {defaultDeadline, planChatLink, type InputOf, type OutputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {createGroup} from '../../chat';
import {announceChange} from '../../notifications';
import {inOrder, inUtc, requireSensibleDeadline, requireSensibleTimes, startIn} from '../editing/times';
import {requireShowableWords} from '../editing/words';
import {issueGuestLink} from '../guests/guestLinkService';
import {limitNewPlans} from '../limits';
import {giveNeeds} from '../needs/planNeedsService';
import {loadPlan} from '../planQueries';
import {requireMember} from '../rules';
import type {StoredPlan} from '../tables';
import {closeOnTime} from '../voting/closingService';
import {requireFitForMeal} from './candidateService';
import {tellInvited} from './invitationService';
import {inviteesOf} from './invitees';

type NewPlan = InputOf<'createPlan'>;
type Started = OutputOf<'createPlan'>;

async function findEarlier(db: Knex, attempt: {organiserId: string; clientId: string | null}) {
    const earlier: {id: string} | undefined = await db('plans').where(attempt).first('id');
    return earlier && {...earlier, repeated: true};
}

/** A lone place has won from the start. With a lone time as well, there is nothing to vote on. */
function votingOf(
    context: Context,
    input: NewPlan,
    times: string[],
): Pick<StoredPlan, 'state' | 'winnerId' | 'closesAt'> {
    const now = context.clock.now();
    const winnerId = input.restaurantIds.length === 1 ? input.restaurantIds[0]! : null;
    if (winnerId && times.length === 1) {
        return {state: 'closed', winnerId, closesAt: inOrder([now.toISOString(), ...times])[0]!};
    }
    const closesAt = inUtc(input.closesAt ?? defaultDeadline(times[0]!, now));
    requireSensibleDeadline(context, closesAt, times);
    return {state: 'open', winnerId, closesAt};
}

export async function createPlan(context: Context, actor: Actor, input: NewPlan): Promise<Started> {
    const {title, restaurantIds, crewId, clientId = null} = input;
    const startsAt = inUtc(input.startsAt);
    const times = inOrder(input.times?.length ? input.times : [startsAt]);
    const attempt = {organiserId: actor.id, clientId};
    // A resend is answered before the checks. If one failed, the organiser would think that no plan was made.
    const earlier = clientId && (await findEarlier(context.db, attempt));
    if (earlier) {
        return earlier;
    }
    await limitNewPlans(context, actor.id);
    requireSensibleTimes(context, startsAt, times);
    const voting = votingOf(context, input, times);
    requireShowableWords({title});

    return context.db.transaction(async trx => {
        const friendIds = await inviteesOf(trx, actor.id, input);
        const {timeZone} = (await requireFitForMeal(trx, restaurantIds, times, 'restaurantIds'))[0]!;
        const when = {
            ...startIn(timeZone, startsAt),
            timeZone,
            times: JSON.stringify(times.map(time => startIn(timeZone, time))),
        };
        const [created] = await trx('plans')
            .insert({...attempt, ...when, ...voting, title, crewId, createdAt: context.clock.now()}, ['id'])
            .onConflict(['organiserId', 'clientId'])
            .ignore();
        if (!created) {
            return (await findEarlier(trx, attempt))!;
        }
        const planId: string = created.id;
        const userIds = [actor.id, ...friendIds];
        await trx('planVoters').insert(userIds.map(userId => ({planId, userId, startsAt})));
        await trx('planPlaces').insert(restaurantIds.map(restaurantId => ({planId, restaurantId})));
        await createGroup(trx, {id: planId, title, link: planChatLink(planId), userIds});

        const change = {context, trx, ...requireMember(await loadPlan(trx, planId), actor.id)};
        if (voting.state === 'open') {
            await closeOnTime(change);
        }
        if (input.needs) {
            await giveNeeds(change, input.needs);
        }
        if (input.withGuestLink) {
            await issueGuestLink(change);
        }
        await tellInvited(change, friendIds);
        await announceChange(trx, userIds, 'plans');
        return {id: planId};
    });
}
