import {mealEndsAt, PLAN_LIMITS, Refusal, type InputOf} from '@sevenish/contract';
import {difference} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {friendsAmong, holdFriendships} from '../../friends';
import {changeAsOrganiser, requireNotCancelled, type PlanChange} from '../changeService';
import {tellMembers} from '../notices';
import {placeIn, userIdsOf} from '../planQueries';

/** A stranger, a made-up id and someone who blocked the organiser all get the same answer. */
export async function requireFriends(db: Knex, actor: Actor, friendIds: string[]): Promise<void> {
    if ((await friendsAmong(db, actor.id, friendIds)).length < friendIds.length) {
        const message = 'You can invite only your friends.';
        throw new Refusal('NOT_FRIENDS', message, {friendIds: message});
    }
}

function invitationTo({plan, me}: PlanChange): string {
    if (plan.state === 'open') {
        return `${me.displayName} asks where you’d like to eat.`;
    }
    const winner = placeIn(plan, plan.winnerId);
    return `${me.displayName} invites you ${winner ? `to ${winner.name}` : 'along, and will pick the place'}.`;
}

export function tellInvited(change: PlanChange, userIds: string[]): Promise<void> {
    const invited = userIds.map(userId => ({userId}));
    return tellMembers(change, {kind: 'invitation', body: invitationTo(change)}, invited);
}

/** Voting that has closed stays closed: the others have been told the result, and may be on their way. */
export function inviteToPlan(context: Context, actor: Actor, {id, friendIds}: InputOf<'inviteToPlan'>): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {trx, plan} = change;
        requireNotCancelled(plan);
        if (mealEndsAt(plan) <= context.clock.now()) {
            throw new Refusal('CONFLICT', 'This plan is over.');
        }
        const invitedIds = difference(userIdsOf(plan.voters), [actor.id]);
        const newIds = difference(friendIds, invitedIds);
        await holdFriendships(trx, actor.id, newIds);
        await requireFriends(trx, actor, friendIds);
        if (invitedIds.length + newIds.length > PLAN_LIMITS.friends) {
            const message = `A plan takes ${PLAN_LIMITS.friends} friends, and this one has ${invitedIds.length}.`;
            throw new Refusal('CONFLICT', message, {friendIds: message});
        }
        if (newIds.length > 0) {
            await trx('planVoters').insert(newIds.map(userId => ({planId: id, userId, startsAt: plan.startsAt})));
            await tellInvited(change, newIds);
        }
    });
}
