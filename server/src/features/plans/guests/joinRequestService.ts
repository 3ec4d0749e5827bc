import {
    firstNameOf,
    PEOPLE_LINK,
    PLAN_LIMITS,
    poolNeeds,
    Refusal,
    type InputOf,
    type PlanLink,
} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {passGuestToMember} from '../../chat';
import {hasBlocked} from '../../friends';
import {announceChange, eraseNoticesFrom} from '../../notifications';
import {changeAsOrganiser} from '../changeService';
import {limitPlanChanges} from '../limits';
import {isAbsent, needsOf} from '../needs/pooling';
import {keepFitAsItIs, storeNeeds, withdrawNeeds} from '../needs/storing';
import {addLine, tellMembers, tellOrganiser} from '../notices';
import {addMembers} from '../people/membership';
import type {LockedPlan, Voter} from '../planQueries';
import {guestsOf, memberOf, requireStillOn} from '../rules';
import {changeByLink, followLink, guestOf, organiserNameOf} from './visits';

async function passNeeds(locked: LockedPlan, guest: Voter, userId: string): Promise<void> {
    const given = needsOf(locked.plan, guest.id);
    if (given) {
        await storeNeeds(locked, userId, poolNeeds([given, needsOf(locked.plan, userId)]));
        await withdrawNeeds(locked, guest);
    }
}

/**
 * Makes one person of the two. Where both have answered, the member's answer stands. Needs and reasons pass only to
 * someone who holds the guest's personal link, since on the organiser's word alone they could reach anybody.
 * So does a Can't, which would take the member's needs out of the plan.
 */
async function foldGuestInto(locked: LockedPlan, guest: Voter, userId: string, holdsLink: boolean): Promise<void> {
    const {trx, plan} = locked;
    const own = memberOf(plan, userId);
    const [member] = (await trx('planVoters')
        .where({planId: plan.id, userId})
        .update({
            availability: {...guest.availability, ...own?.availability},
            rsvp: own?.rsvp ?? (holdsLink || !isAbsent(guest) ? guest.rsvp : null),
            formerGuestKey: guest.guestKey,
        })
        .returning('id')) as [{id: string}];
    await trx.raw(
        `insert into plan_votes (voter_id, plan_id, restaurant_id, vote, reason)
        select ?, plan_id, restaurant_id, vote, case when ? then reason end from plan_votes
        where voter_id = ? on conflict do nothing`,
        [member.id, holdsLink, guest.id],
    );
    await (holdsLink ? passNeeds(locked, guest, userId) : keepFitAsItIs(locked, guest));
    await trx('planPlaces').where({suggestedBy: guest.id}).update({suggestedBy: member.id});
    await trx('planVoters').where({id: guest.id}).delete();
    await passGuestToMember(trx, {id: plan.id, guestId: guest.id, userId});
    await eraseNoticesFrom(trx, [guest.id]);
}

export async function getPlanLink(context: Context, actor: Actor, {token}: InputOf<'getPlanLink'>): Promise<PlanLink> {
    const visit = await followLink(context, token);
    const {id: planId, title, startsAt, utcOffset} = visit.plan;
    const guest = guestOf(context, visit);
    const names = {organiserName: organiserNameOf(visit.plan), guestName: guest ? firstNameOf(guest) : null};
    const shown = {title, startsAt, utcOffset, ...names};
    if (memberOf(visit.plan, actor.id)) {
        return {...shown, standing: 'member', planId};
    }
    const request = await context.db('planRequests').where({planId, userId: actor.id}).first('declined');
    const standing = request?.declined ? 'declined' : 'asked';
    return {...shown, standing: request ? standing : 'outside', planId: null};
}

/** The request of someone whom the organiser has blocked is never shown, so to them it just goes unanswered. */
async function storeRequest(locked: LockedPlan, userId: string, guestId: string | undefined): Promise<void> {
    const {trx, plan} = locked;
    if (await hasBlocked(trx, userId, plan.organiserId)) {
        throw new Refusal('FORBIDDEN', 'You’ve blocked this plan’s organiser. Unblock them to join.');
    }
    const requests = await trx('planRequests').where({planId: plan.id});
    const earlier = requests.find(request => request.userId === userId);
    if (!earlier && requests.filter(({declined}) => !declined).length >= PLAN_LIMITS.friends) {
        throw new Refusal('CONFLICT', 'Too many people are waiting to join this plan. Try again later.');
    }
    await trx('planRequests')
        .insert({planId: plan.id, userId, guestId: guestId ?? earlier?.guestId ?? null})
        .onConflict(['planId', 'userId'])
        .merge(['guestId']);
    if (!earlier) {
        const {displayName} = (await trx('users').where({id: userId}).first('displayName'))!;
        await tellOrganiser(locked, {
            kind: 'request',
            body: `${displayName} asks to join.`,
            by: {userId},
            aboutId: userId,
        });
    }
}

export async function askToJoinPlan(
    context: Context,
    actor: Actor,
    input: InputOf<'askToJoinPlan'>,
): Promise<PlanLink> {
    await limitPlanChanges(context, actor.id);
    const visit = await followLink(context, input.token);
    await changeByLink(context, visit, async locked => {
        const guest = guestOf(context, visit, locked.plan);
        requireStillOn(context, locked.plan);
        if (!memberOf(locked.plan, actor.id)) {
            await storeRequest(locked, actor.id, guest?.id);
        } else if (guest) {
            await foldGuestInto(locked, guest, actor.id, true);
            await addLine(locked, 'had also joined as a guest, and now counts once', {id: actor.id});
        }
    });
    return getPlanLink(context, actor, input);
}

export function acceptPlanRequest(
    context: Context,
    actor: Actor,
    {id, userId, guestId}: InputOf<'acceptPlanRequest'>,
): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {trx, plan} = change;
        if (memberOf(plan, userId)) {
            return;
        }
        requireStillOn(context, plan);
        const request = await trx('planRequests')
            .where({planId: id, userId, declined: false})
            .whereExists(trx('users').where({id: userId, status: 'active'}))
            .forUpdate()
            .first();
        if (!request || (await hasBlocked(trx, userId, actor.id))) {
            throw new Refusal('NOT_FOUND', 'This person is no longer asking to join.');
        }
        await addMembers(change, [userId]);
        // A personal link may have been passed on, so the organiser has the last word.
        const sameId = guestId === undefined ? request.guestId : guestId;
        const guest = guestsOf(plan).find(voter => voter.id === sameId);
        if (guest) {
            await foldGuestInto(change, guest, userId, guest.id === request.guestId);
        }
        await addLine(change, 'joined', {id: userId});
        await tellMembers(change, {kind: 'invitation', body: `${change.me.displayName} let you in.`}, [{userId}]);
    });
}

export function declinePlanRequest(
    context: Context,
    actor: Actor,
    {id, userId}: InputOf<'declinePlanRequest'>,
): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {trx} = change;
        if (await trx('planRequests').where({planId: id, userId, declined: false}).update({declined: true})) {
            const body = 'Your request to join wasn’t accepted.';
            await tellMembers(change, {kind: 'request', body, link: PEOPLE_LINK}, [{userId}]);
            await announceChange(trx, [userId], 'plans');
        }
    });
}
