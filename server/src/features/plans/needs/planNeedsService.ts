import {hasNeeds, poolNeeds, type InputOf, type NeedsForm} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {changeAsMember, type PlanChange} from '../changeService';
import {isOrganiser, requireStillOn} from '../rules';
import {ownerIdOf} from './pooling';
import {storeNeeds} from './storing';
import {warnIfWinnerFails} from './warning';

/** For members and guests alike. No line is added to the thread, since it would reveal whose needs these are. */
export async function giveNeeds(change: PlanChange, form: NeedsForm): Promise<void> {
    const {context, plan, me} = change;
    const needs = poolNeeds([form]);
    if (hasNeeds(needs)) {
        requireStillOn(context, plan);
    }
    await storeNeeds(change, ownerIdOf(me), needs);
    if (!isOrganiser(plan, me)) {
        const planNeeds = {...plan.planNeeds, [ownerIdOf(me)]: needs};
        await warnIfWinnerFails({...change, plan: {...plan, planNeeds}}, plan);
    }
}

export function setPlanNeeds(context: Context, actor: Actor, input: InputOf<'setPlanNeeds'>): Promise<void> {
    return changeAsMember(context, actor, input.id, change => giveNeeds(change, input), {mayContinue: true});
}
