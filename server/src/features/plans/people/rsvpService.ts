import type {InputOf, RsvpAnswer, RsvpForm} from '@sevenish/contract';
import {isEqual} from 'es-toolkit';
import type {Actor, Context} from '../../../platform/context';
import {changeAsMember, type PlanChange} from '../changeService';
import {addLine, asGroupMember, tellOrganiser} from '../notices';
import {isOrganiser, requireStillOn} from '../rules';

const SAYINGS: Record<RsvpAnswer, string> = {going: 'is going', maybe: 'may come', no: 'can’t come'};

/** For members and guests alike. */
export async function giveRsvp(change: PlanChange, {answer, extra = 0}: RsvpForm): Promise<void> {
    const {context, trx, plan, me} = change;
    const rsvp = {answer, extra: answer === 'no' ? 0 : extra};
    if (isEqual(rsvp, me.rsvp)) {
        return;
    }
    requireStillOn(context, plan);
    await trx('planVoters').where({id: me.id}).update({rsvp});
    // Extras are counted up a tap at a time, which would fill the thread.
    if (answer !== me.rsvp?.answer) {
        await addLine(change, SAYINGS[answer], asGroupMember(me));
    }
    if (me.rsvp?.answer === 'going' && answer === 'no' && !isOrganiser(plan, me)) {
        const body = `${me.displayName} can’t come after all.`;
        await tellOrganiser(change, {kind: 'departure', body, by: me, aboutId: me.id});
    }
}

export function setPlanRsvp(context: Context, actor: Actor, input: InputOf<'setPlanRsvp'>): Promise<void> {
    return changeAsMember(context, actor, input.id, change => giveRsvp(change, input));
}
