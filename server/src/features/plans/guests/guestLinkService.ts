import {Refusal, type InputOf} from '@sevenish/contract';
import {Duration} from 'luxon';
import type {Actor, Context} from '../../../platform/context';
import {seal, unseal} from '../../../platform/crypto/sealing';
import {keyedHash, randomToken} from '../../../platform/crypto/secrets';
import {guestPath, publicAddress} from '../../../platform/http/addresses';
import {enqueue, type Job} from '../../../platform/jobs/queue';
import {changeAsOrganiser, requireNotCancelled} from '../changeService';
import type {LockedPlan} from '../notices';
import type {PlanRow} from '../planQueries';

const GUESTS_KEPT_MS = Duration.fromObject({days: 1}).toMillis();
const NO_LINK = {guestLinkHash: null, guestLinkSealed: null};

export function guestLinkHash(context: Context, token: string): string {
    return keyedHash(context, 'guest link', token);
}

export function guestsKeptUntil({startsAt}: PlanRow): Date {
    return new Date(Date.parse(startsAt) + GUESTS_KEPT_MS);
}

export const forgetGuests: Job<{planId: string}> = {
    name: 'forget_plan_guests',
    // Months of retries, since the queue forgets a job that gives up.
    maxAttempts: 1_000,
    run: ({db}, {planId}) =>
        db.transaction(async trx => {
            await trx('plans').where({id: planId}).update(NO_LINK);
            await trx('planVoters').where({planId, userId: null}).delete();
        }),
};

/** Gives the new link's token. */
export async function issueGuestLink({context, trx, plan}: LockedPlan): Promise<string> {
    const token = randomToken();
    await trx('plans')
        .where({id: plan.id})
        .update({guestLinkHash: guestLinkHash(context, token), guestLinkSealed: await seal(context, token)});
    const schedule = {runAt: guestsKeptUntil(plan), key: `guests ${plan.id}`};
    await enqueue(context, trx, forgetGuests, {planId: plan.id}, schedule);
    return token;
}

export function openGuestLink(context: Context, actor: Actor, {id}: InputOf<'openGuestLink'>): Promise<{url: string}> {
    return changeAsOrganiser(context, actor, id, async change => {
        requireNotCancelled(change.plan);
        if (guestsKeptUntil(change.plan) <= context.clock.now()) {
            throw new Refusal('CONFLICT', 'This plan is over.');
        }
        const {guestLinkSealed} = (await change.trx('plans').where({id}).first('guestLinkSealed'))!;
        const token = await (guestLinkSealed ? unseal<string>(context, guestLinkSealed) : issueGuestLink(change));
        return {url: publicAddress(context, guestPath(token))};
    });
}

export async function revokeGuestLink(context: Context, actor: Actor, {id}: InputOf<'revokeGuestLink'>): Promise<void> {
    await changeAsOrganiser(context, actor, id, ({trx}) => trx('plans').where({id}).update(NO_LINK));
}

export async function removePlanGuest(
    context: Context,
    actor: Actor,
    {id, guestId}: InputOf<'removePlanGuest'>,
): Promise<void> {
    await changeAsOrganiser(context, actor, id, ({trx}) =>
        trx('planVoters').where({id: guestId, planId: id, userId: null}).delete(),
    );
}
