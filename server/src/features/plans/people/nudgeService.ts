import {Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {changeAsOrganiser} from '../changeService';
import {addLine, asGroupMember, tellMembers} from '../notices';
import {questionOf, requireStillOn, stillToNudge} from '../rules';

const NUDGES = {vote: 'is waiting for your vote.', rsvp: 'asks whether you’re coming.'};

/** Guests see the nudge on their web page. */
export function nudgePlan(context: Context, actor: Actor, {id}: InputOf<'nudgePlan'>): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {trx, plan, me} = change;
        requireStillOn(context, plan);
        const [awaited, nudgedAbout] = [stillToNudge(plan), questionOf(plan)];
        if (awaited.length === 0) {
            throw new Refusal('CONFLICT', 'Everyone has answered, or has been nudged already.');
        }
        const ids = awaited.map(voter => voter.id);
        await trx('planVoters').whereIn('id', ids).update({nudgedAbout});
        await addLine(change, 'nudged those who haven’t answered', asGroupMember(me));
        await tellMembers(change, {kind: 'nudge', body: `${me.displayName} ${NUDGES[nudgedAbout]}`}, awaited);
    });
}
