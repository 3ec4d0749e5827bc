import {firstNameOf, offersTimes, Refusal} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {keyedHash, randomToken} from '../../../platform/crypto/secrets';
import {concludeChange} from '../changeService';
import type {LockedPlan, PlanRow, Voter} from '../planQueries';
import {readWholePlan} from '../readingService';
import {memberOf} from '../rules';
import type {PlanWithCards} from '../views';
import {lockCurrentPlan} from '../voting/closingService';
import {guestsKeptUntil} from './forgetting';

const TOKEN_LENGTH = randomToken().length;

/** Someone who has opened a guest link, or the link in a member's mail. */
export interface Visit {
    token: string;
    plan: PlanWithCards;
    /** Identifies the guest, in this plan only. Their browser keeps it, and their personal link ends with it. */
    secret: string;
    /** The voter whose mail the link is from. Such a visit has no secret. */
    memberId?: string;
}

export function guestLinkHash(context: Context, token: string): string {
    return keyedHash(context, 'guest link', token);
}

export function guestKeyOf(context: Context, {plan, secret}: Visit): string {
    return keyedHash(context, `guest of ${plan.id}`, secret);
}

export function personalTokenOf({token, secret}: Visit): string {
    return token + encodeURIComponent(secret);
}

function deadLink(): Refusal {
    return new Refusal('NOT_FOUND', 'This link no longer works. If the plan is still on, ask for a new one.');
}

export function takesVisits({clock}: Context, plan: PlanRow): boolean {
    return !plan.hidden && guestsKeptUntil(plan) > clock.now();
}

function requireLinked<P extends PlanRow>(
    context: Context,
    plan: P | undefined,
    {token, memberId}: Pick<Visit, 'token' | 'memberId'>,
): P {
    const linked = memberId
        ? plan?.voters.some(({id}) => id === memberId)
        : plan?.guestLinkHash === guestLinkHash(context, token);
    if (!plan || !linked || !takesVisits(context, plan)) {
        throw deadLink();
    }
    return plan;
}

/** Takes the plan's own token, which gives an empty secret, or a personal one. */
export async function followLink(context: Context, given: string): Promise<Visit> {
    const isPersonal = given.length === 2 * TOKEN_LENGTH;
    const [token, secret] = isPersonal ? [given.slice(0, TOKEN_LENGTH), given.slice(TOKEN_LENGTH)] : [given, ''];
    const plan = await readWholePlan(context, 'guestLinkHash', guestLinkHash(context, token), null);
    return {token, secret, plan: requireLinked(context, plan, {token})};
}

/** The voter whom the visit answers for. `plan` may be a later reading than the visit's. */
export function guestOf(context: Context, visit: Visit, plan: PlanRow = visit.plan): Voter | undefined {
    if (visit.memberId) {
        return plan.voters.find(({id}) => id === visit.memberId);
    }
    const guestKey = guestKeyOf(context, visit);
    return plan.voters.find(voter => voter.guestKey === guestKey);
}

/** Whether the visitor began as a guest and has since joined in the app. */
export function hasBecomeMember(context: Context, visit: Visit): boolean {
    return visit.plan.voters.some(
        ({formerGuestKey}) => formerGuestKey && formerGuestKey === guestKeyOf(context, visit),
    );
}

export function organiserNameOf(plan: PlanRow): string {
    const organiser = memberOf(plan, plan.organiserId);
    return organiser ? firstNameOf(organiser) : 'The organiser';
}

/** The link is checked again under the lock, since it may have been revoked meanwhile. */
export function changeByLink(
    context: Context,
    visit: Visit,
    change: (locked: LockedPlan) => Promise<void>,
): Promise<void> {
    return context.db.transaction(async trx => {
        const plan = requireLinked(context, await lockCurrentPlan(context, trx, visit.plan.id), visit);
        await change({context, trx, plan});
        await concludeChange({context, trx, plan}, {mayContinue: offersTimes(plan)});
    });
}
