import {PLAN_LIMITS, Refusal, type InputOf, type OutputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import {DateTime} from 'luxon';
import type {Actor, Context} from '../../../platform/context';
import {enqueue} from '../../../platform/jobs/queue';
import {fromNow} from '../../../platform/time/fromNow';
import {holdFriendships} from '../../friends';
import {isOffensiveName} from '../../moderation';
import {announceChange} from '../../notifications';
import {issueGuestLink} from '../guests/guestLinkService';
import {limitNewPlans} from '../limits';
import {requireMember, userIdsOf} from '../planQueries';
import {closeAtDeadline, loadPlan} from '../voting/closingService';
import {requireFitForMeal} from './candidateService';
import {requireFriends, tellInvited} from './invitationService';

type NewPlan = InputOf<'createPlan'>;
type Started = OutputOf<'createPlan'>;

function requireSensibleTimes(context: Context, startsAt: Date, closesAt: Date): void {
    const now = context.clock.now();
    if (startsAt <= now) {
        throw Refusal.ofField('startsAt', 'That time has passed. Choose a later one.');
    }
    if (startsAt > fromNow(context, {days: PLAN_LIMITS.daysAhead})) {
        throw Refusal.ofField('startsAt', `A plan can be at most ${PLAN_LIMITS.daysAhead} days ahead.`);
    }
    if (closesAt > startsAt) {
        throw Refusal.ofField('closesAt', 'Voting can’t close after the meal starts.');
    }
    if (closesAt <= now) {
        throw Refusal.ofField('closesAt', 'Voting would already be closed. Let it run closer to the meal.');
    }
}

async function findEarlier(db: Knex, attempt: {organiserId: string; clientId: string | null}) {
    const earlier: {id: string} | undefined = await db('plans').where(attempt).first('id');
    return earlier && {...earlier, repeated: true};
}

export async function createPlan(context: Context, actor: Actor, input: NewPlan): Promise<Started> {
    const {title, restaurantIds, friendIds = [], clientId = null} = input;
    const [startsAt, closesAt] = [new Date(input.startsAt), new Date(input.closesAt ?? input.startsAt)];
    const attempt = {organiserId: actor.id, clientId};
    // Before the checks: one that fails by now would have the organiser believe that there is no plan.
    const earlier = clientId && (await findEarlier(context.db, attempt));
    if (earlier) {
        return earlier;
    }
    await limitNewPlans(context, actor.id);
    requireSensibleTimes(context, startsAt, closesAt);
    // Like a name, a title can't wait for a moderator, and it often holds one.
    if (isOffensiveName(title)) {
        throw Refusal.ofField('title', 'Sorry, our word filter stops this title. Try another.');
    }

    return context.db.transaction(async trx => {
        await holdFriendships(trx, actor.id, friendIds);
        await requireFriends(trx, actor, friendIds);
        const [first] = await requireFitForMeal(trx, restaurantIds, input.startsAt, 'restaurantIds');
        const utcOffset = DateTime.fromJSDate(startsAt, {zone: first?.timeZone}).offset;
        const [created] = await trx('plans')
            .insert({...attempt, title, startsAt, closesAt, utcOffset, createdAt: context.clock.now()}, ['id'])
            .onConflict(['organiserId', 'clientId'])
            .ignore();
        if (!created) {
            return (await findEarlier(trx, attempt))!;
        }
        const planId: string = created.id;
        await trx('planVoters').insert([actor.id, ...friendIds].map(userId => ({planId, userId, startsAt})));
        await trx('planPlaces').insert(restaurantIds.map(restaurantId => ({planId, restaurantId})));
        await enqueue(context, trx, closeAtDeadline, {planId}, {runAt: closesAt});

        const {plan, me} = requireMember(await loadPlan(trx, planId), actor.id);
        if (input.withGuestLink) {
            await issueGuestLink({context, trx, plan});
        }
        await tellInvited({context, trx, plan, me}, friendIds);
        await announceChange(trx, userIdsOf(plan.voters), 'plans');
        return {id: planId};
    });
}
