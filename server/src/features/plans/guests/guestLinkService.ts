import {Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {seal, unseal} from '../../../platform/crypto/sealing';
import {randomToken} from '../../../platform/crypto/secrets';
import {guestPath, publicAddress} from '../../../platform/http/addresses';
import {addToGroup} from '../../chat';
import {changeAsOrganiser} from '../changeService';
import {keepFitAsItIs} from '../needs/storing';
import {addLine, asGroupMember} from '../notices';
import type {LockedPlan, PlanRow} from '../planQueries';
import {guestsOf, requireStillOn} from '../rules';
import {deleteGuests, forgetGuestsLater, NO_LINK} from './forgetting';
import {guestLinkHash} from './visits';

const guestWithId = (plan: PlanRow, guestId: string) => guestsOf(plan).find(({id}) => id === guestId);

/** Gives the new link's token. */
export async function issueGuestLink(locked: LockedPlan): Promise<string> {
    const {context, trx, plan} = locked;
    const token = randomToken();
    await trx('plans')
        .where({id: plan.id})
        .update({guestLinkHash: guestLinkHash(context, token), guestLinkSealed: await seal(context, token)});
    await forgetGuestsLater(locked);
    return token;
}

export function openGuestLink(context: Context, actor: Actor, {id}: InputOf<'openGuestLink'>): Promise<{url: string}> {
    return changeAsOrganiser(context, actor, id, async change => {
        requireStillOn(context, change.plan);
        const {guestLinkSealed} = (await change.trx('plans').where({id}).first('guestLinkSealed'))!;
        const token = await (guestLinkSealed ? unseal<string>(context, guestLinkSealed) : issueGuestLink(change));
        return {url: publicAddress(context, guestPath(token))};
    });
}

export function revokeGuestLink(context: Context, actor: Actor, {id}: InputOf<'revokeGuestLink'>): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        if (change.plan.guestLinkHash) {
            await change.trx('plans').where({id}).update(NO_LINK);
            await addLine(change, 'turned the guest link off', asGroupMember(change.me));
        }
    });
}

/** Works after the plan is over too, since its thread stays open. */
export function removePlanGuest(context: Context, actor: Actor, input: InputOf<'removePlanGuest'>): Promise<void> {
    return changeAsOrganiser(context, actor, input.id, async change => {
        const guest = guestWithId(change.plan, input.guestId);
        if (guest) {
            await keepFitAsItIs(change, guest);
            await deleteGuests(change, [guest]);
            await addLine(change, 'removed a guest', asGroupMember(change.me));
        }
    });
}

export function admitPlanGuest(context: Context, actor: Actor, input: InputOf<'admitPlanGuest'>): Promise<void> {
    return changeAsOrganiser(context, actor, input.id, async change => {
        requireStillOn(context, change.plan);
        const guest = guestWithId(change.plan, input.guestId);
        if (!guest) {
            throw new Refusal('NOT_FOUND', 'This guest is no longer in the plan.');
        }
        if (!guest.inThread) {
            await addToGroup(change.trx, input.id, [asGroupMember(guest)]);
            await addLine(change, 'joined the chat as a guest', asGroupMember(guest));
        }
    });
}
