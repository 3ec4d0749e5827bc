import {guestFormSchema, parse, PLAN_LIMITS, Refusal, voteSchema} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {firstNameOf, requireShowableName} from '../../accounts';
import {requireOpen} from '../changeService';
import {limitGuestJoins, limitPlanChanges} from '../limits';
import type {LockedPlan} from '../notices';
import type {PlanRow, Voter} from '../planQueries';
import {readWholePlan} from '../readingService';
import type {PlanWithCards} from '../views';
import {castVote} from '../voting/ballotService';
import {concludeChange, lockCurrentPlan} from '../voting/closingService';
import {guestLinkHash, guestsKeptUntil} from './guestLinkService';

/** Someone who has opened a guest link. */
export interface GuestRequestContext {
    token: string;
    plan: PlanWithCards;
    /** Stands for their browser, in this plan alone. */
    guestKey: string;
}

function requireLinked<P extends PlanRow>(context: Context, plan: P | undefined, token: string): P {
    const linked = plan?.guestLinkHash === guestLinkHash(context, token);
    if (!linked || plan.hidden || guestsKeptUntil(plan) <= context.clock.now()) {
        throw new Refusal('NOT_FOUND', 'This link no longer works. If the plan is still on, ask for a new one.');
    }
    return plan;
}

export async function readLinkedPlan(context: Context, token: string): Promise<PlanWithCards> {
    const plan = await readWholePlan(context, 'guestLinkHash', guestLinkHash(context, token), null);
    return requireLinked(context, plan, token);
}

export function guestOf({voters}: PlanRow, guestKey: string): Voter | undefined {
    return voters.find(voter => voter.guestKey === guestKey);
}

function requireGuest(plan: PlanRow, guestKey: string): Voter {
    const guest = guestOf(plan, guestKey);
    if (!guest) {
        throw new Refusal('FORBIDDEN', 'You aren’t in this plan, so your vote wasn’t counted.');
    }
    return guest;
}

const spelling = new Intl.Collator('en', {sensitivity: 'base', ignorePunctuation: true});

/** Members' names are left out of this, or the link would tell who is in the plan across a block. */
function requireNewName(guests: Voter[], name: string): void {
    const taken = guests.flatMap(guest => [guest.displayName, firstNameOf(guest)]);
    if (taken.some(other => spelling.compare(other, name) === 0)) {
        throw Refusal.ofField(
            'displayName',
            `${name} has already joined. If that’s you, vote in the browser that you used before, or ask the organiser to remove you first. If not, add an initial to your name.`,
        );
    }
}

/** The link is checked again under the lock, since it may have been revoked meanwhile. */
function changeByLink(
    context: Context,
    requestContext: GuestRequestContext,
    change: (locked: LockedPlan) => Promise<void>,
): Promise<void> {
    return context.db.transaction(async trx => {
        const plan = requireLinked(
            context,
            await lockCurrentPlan(context, trx, requestContext.plan.id),
            requestContext.token,
        );
        await change({context, trx, plan});
        await concludeChange({context, trx, plan});
    });
}

export async function joinAsGuest(
    context: Context,
    requestContext: GuestRequestContext,
    form: unknown,
    network: string,
): Promise<void> {
    const {guestKey} = requestContext;
    await limitGuestJoins(context, network);
    const {displayName} = parse(guestFormSchema, form);
    requireShowableName(displayName);
    await changeByLink(context, requestContext, async ({trx, plan}) => {
        requireOpen(plan);
        if (guestOf(plan, guestKey)) {
            return;
        }
        const guests = plan.voters.filter(voter => voter.guestKey);
        if (guests.length >= PLAN_LIMITS.guests) {
            throw new Refusal(
                'CONFLICT',
                `This plan already has ${PLAN_LIMITS.guests} guests, which is the most. Come back here for the result.`,
            );
        }
        requireNewName(guests, displayName);
        await trx('planVoters').insert({planId: plan.id, startsAt: plan.startsAt, guestName: displayName, guestKey});
    });
}

export async function voteAsGuest(context: Context, requestContext: GuestRequestContext, form: unknown): Promise<void> {
    await limitPlanChanges(context, requireGuest(requestContext.plan, requestContext.guestKey).id);
    const vote = parse(voteSchema, form);
    await changeByLink(context, requestContext, locked =>
        castVote({...locked, me: requireGuest(locked.plan, requestContext.guestKey)}, vote),
    );
}
