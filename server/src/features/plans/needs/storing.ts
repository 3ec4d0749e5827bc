import {hasNeeds, NO_NEEDS, type Needs} from '@sevenish/contract';
import {isEqual} from 'es-toolkit';
import {forgetGuestsLater} from '../guests/forgetting';
import type {LockedPlan, Voter} from '../planQueries';
import {isAbsent, ownerIdOf} from './pooling';

export async function storeNeeds(locked: LockedPlan, ownerId: string, given: Needs): Promise<void> {
    const {trx, plan} = locked;
    const key = {planId: plan.id, ownerId};
    const needs = hasNeeds(given) || plan.crewNeeds[ownerId] ? given : undefined;
    if (isEqual(needs, plan.planNeeds[ownerId])) {
        return;
    }
    if (needs) {
        await trx('appliedNeeds')
            .insert({...key, needs})
            .onConflict(['planId', 'ownerId'])
            .merge(['needs']);
        await forgetGuestsLater(locked);
    } else {
        await trx('appliedNeeds').where(key).delete();
    }
}

/** Also stops the voter's crew needs from applying to this plan. */
export function withdrawNeeds(locked: LockedPlan, voter: Voter): Promise<void> {
    return storeNeeds(locked, ownerIdOf(voter), NO_NEEDS);
}

/**
 * For someone whom the organiser removes. Their needs go on counting. If they had answered Can't, their needs weren't
 * counted, and are withdrawn so that they don't start to.
 */
export async function keepFitAsItIs(locked: LockedPlan, voter: Voter): Promise<void> {
    if (isAbsent(voter)) {
        await withdrawNeeds(locked, voter);
    }
}
