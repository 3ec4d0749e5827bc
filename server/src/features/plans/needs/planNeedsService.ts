import {hasNeeds, poolNeeds, type InputOf, type NeedsForm} from '@sevenish/contract';
import {isEqual} from 'es-toolkit';
import type {Actor, Context} from '../../../platform/context';
import {changeAsMember, type PlanChange} from '../changeService';
import {forgetGuestsLater} from '../guests/forgetting';
import {requireStillOn} from '../rules';

/** For members and guests alike. It writes no line and no notice, since either would say whose they are. */
export async function giveNeeds(change: PlanChange, form: NeedsForm): Promise<void> {
    const {context, trx, plan, me} = change;
    const given = poolNeeds([form]);
    // Empty ones are stored only to keep the crew's out of this plan.
    const needs = hasNeeds(given) || me.crewNeeds ? given : null;
    if (isEqual(needs, me.needs)) {
        return;
    }
    if (hasNeeds(needs)) {
        requireStillOn(context, plan);
    }
    await trx('planVoters').where({id: me.id}).update({needs});
    await forgetGuestsLater(change);
}

export function setPlanNeeds(context: Context, actor: Actor, input: InputOf<'setPlanNeeds'>): Promise<void> {
    return changeAsMember(context, actor, input.id, change => giveNeeds(change, input), {mayContinue: true});
}
