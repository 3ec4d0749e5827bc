import {
    choice,
    guestFormSchema,
    instant,
    NEED_TOPICS,
    NO_NEEDS,
    outgoingMessageSchema,
    parse,
    PLAN_LIMITS,
    priceLevel,
    Refusal,
    rsvpFormSchema,
    voteSchema,
} from '@sevenish/contract';
import {boolean, object, type InferType, type Schema} from 'yup';
import type {Context} from '../../../platform/context';
import {withCurrentIds} from '../../../platform/movedIds';
import {requireShowableName} from '../../accounts';
import {sendAsGuest} from '../../chat';
import type {PlanChange} from '../changeService';
import {inUtc} from '../editing/times';
import {limitGuestJoins, limitPlanChanges} from '../limits';
import {giveNeeds} from '../needs/planNeedsService';
import {addLine, tellOrganiser} from '../notices';
import {giveRsvp} from '../people/rsvpService';
import type {PlanRow, Voter} from '../planQueries';
import {guestsOf, requireStillOn} from '../rules';
import {castVote, tickTimes} from '../voting/answerService';
import {suggestPlace} from '../voting/ballotService';
import {guestNamed} from './names';
import {changeByLink, guestKeyOf, guestOf, hasBecomeMember, type Visit} from './visits';

export function requireGuest(context: Context, visit: Visit, plan?: PlanRow): Voter {
    const guest = guestOf(context, visit, plan);
    if (!guest) {
        throw new Refusal('FORBIDDEN', 'You aren’t in this plan, so that wasn’t saved.');
    }
    return guest;
}

/** Members' names aren't checked, or someone blocked could use the link to find out who is in the plan. */
function requireNewName(plan: PlanRow, name: string): void {
    if (guestNamed(plan, name)) {
        throw Refusal.ofField(
            'displayName',
            `${name} has already joined. If that’s you, open your personal link, or ask the organiser to remove you first. If not, add an initial to your name.`,
        );
    }
}

export async function joinAsGuest(context: Context, visit: Visit, form: unknown, network: string): Promise<void> {
    await limitGuestJoins(context, network);
    const {displayName: guestName} = parse(guestFormSchema, form);
    requireShowableName(guestName);
    await changeByLink(context, visit, async locked => {
        const {trx, plan} = locked;
        if (guestOf(context, visit, plan) || hasBecomeMember(context, visit)) {
            return;
        }
        requireStillOn(context, plan);
        if (guestsOf(plan).length >= PLAN_LIMITS.guests) {
            throw new Refusal('CONFLICT', `This plan already has ${PLAN_LIMITS.guests} guests, which is the most.`);
        }
        requireNewName(plan, guestName);
        const row = {planId: plan.id, startsAt: plan.startsAt, guestName, guestKey: guestKeyOf(context, visit)};
        const [{id}] = (await trx('planVoters').insert(row, ['id'])) as [{id: string}];
        await addLine(locked, 'joined as a guest', {id, guestName});
        await tellOrganiser(locked, {kind: 'arrival', body: `${guestName} joined as a guest.`, aboutId: id});
    });
}

/** Lets a guest do what a member does, from a form. */
function asGuest<S extends Schema>(schema: S, act: (change: PlanChange, input: InferType<S>) => Promise<void>) {
    return async (context: Context, visit: Visit, form: unknown): Promise<void> => {
        await limitPlanChanges(context, requireGuest(context, visit).id);
        const input = withCurrentIds(context, parse(schema, form));
        await changeByLink(context, visit, locked =>
            act({...locked, me: requireGuest(context, visit, locked.plan)}, input),
        );
    };
}

/** A member's link may have been forwarded, so it neither shows nor changes their reason. */
export const voteAsGuest = asGuest(voteSchema, (change, vote) =>
    castVote(change, change.me.userId ? {...vote, reason: change.me.reasons[vote.restaurantId]} : vote),
);
export const giveRsvpAsGuest = asGuest(rsvpFormSchema, giveRsvp);
export const suggestAsGuest = asGuest(voteSchema.pick(['restaurantId']), suggestPlace);

/** Each request changes one time, so that a stale page undoes no other tick. No time means that none suits. */
export const tickTimeAsGuest = asGuest(
    object({time: instant(), suits: boolean().required()}),
    (change, {time, suits}) => {
        const {plan, me} = change;
        const answers = time ? {...me.availability, [inUtc(time)]: suits} : {};
        const asked = [...plan.times.map(({startsAt}) => startsAt), ...(time ? [inUtc(time)] : [])];
        return tickTimes(change, {times: asked.filter(one => answers[one])});
    },
);

/** Each request changes one need, so that a stale page undoes no other. */
export const giveNeedsAsGuest = asGuest(
    object({need: choice(NEED_TOPICS), needed: boolean(), maxPrice: priceLevel()}),
    (change, {need, needed, maxPrice}) => {
        if (change.me.userId) {
            throw new Refusal('FORBIDDEN', 'Give your needs in the app.');
        }
        const before = change.plan.planNeeds[change.me.id] ?? NO_NEEDS;
        const amenities = NEED_TOPICS.filter(topic => (topic === need ? needed : before.amenities.includes(topic)));
        return giveNeeds(change, {amenities, maxPrice: maxPrice ?? before.maxPrice});
    },
);

export async function writeAsGuest(context: Context, visit: Visit, form: object): Promise<void> {
    const guest = requireGuest(context, visit);
    await sendAsGuest(context, guest.id, parse(outgoingMessageSchema, {...form, conversationId: visit.plan.id}));
}
