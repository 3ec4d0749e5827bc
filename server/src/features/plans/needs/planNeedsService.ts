import {fitOf, hasNeeds, poolNeeds, type InputOf, type Needs, type NeedsForm} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {changeAsMember, type PlanChange} from '../changeService';
import {tellOrganiser} from '../notices';
import {isOrganiser, placeIn, requireStillOn} from '../rules';
import {isAbsent, ownerIdOf, pooledNeedsOf} from './pooling';
import {storeNeeds} from './storing';

/** Needs that come after the result don't change it, and the organiser may not look again. */
async function warnIfWinnerFails(change: PlanChange, needs: Needs): Promise<void> {
    const {plan, me} = change;
    const winner = placeIn(plan, plan.winnerId);
    const isNews = winner && fitOf(winner, needs) === 'no' && fitOf(winner, pooledNeedsOf(plan)) !== 'no';
    if (isNews && !isAbsent(me) && !isOrganiser(plan, me)) {
        const body = `${winner.name} doesn’t suit everyone. You can still switch.`;
        // By this id it is erased with the needs.
        await tellOrganiser(change, {kind: 'change', body, aboutId: plan.id});
    }
}

/** For members and guests alike. It writes no line, which would say whose they are. */
export async function giveNeeds(change: PlanChange, form: NeedsForm): Promise<void> {
    const needs = poolNeeds([form]);
    if (hasNeeds(needs)) {
        requireStillOn(change.context, change.plan);
    }
    await storeNeeds(change, ownerIdOf(change.me), needs);
    await warnIfWinnerFails(change, needs);
}

export function setPlanNeeds(context: Context, actor: Actor, input: InputOf<'setPlanNeeds'>): Promise<void> {
    return changeAsMember(context, actor, input.id, change => giveNeeds(change, input), {mayContinue: true});
}
