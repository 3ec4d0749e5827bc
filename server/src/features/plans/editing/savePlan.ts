import {omit} from 'es-toolkit';
import {changeGroup} from '../../chat';
import {forgetGuestsLater} from '../guests/forgetting';
import type {LockedPlan} from '../planQueries';
import type {StoredPlan} from '../tables';

/** Stores changes, with everything that follows the title and the time. Gives the plan as notices should now name it. */
export async function savePlan<L extends LockedPlan>(locked: L, changes: Partial<StoredPlan>): Promise<L> {
    const {trx, plan: before} = locked;
    const plan = {...before, ...omit(changes, ['state'])};
    const {id, title, startsAt} = plan;
    await trx('plans')
        .where({id})
        .update({...changes, times: JSON.stringify(plan.times), revision: trx.raw('revision + 1')});
    if (changes.state) {
        const closedState = plan.winnerId ? 'decided' : 'undecided';
        plan.state = changes.state === 'closed' ? closedState : changes.state;
    }
    if (title !== before.title) {
        await changeGroup(trx, id, {title});
    }
    if (startsAt !== before.startsAt) {
        await trx('planVoters').where({planId: id}).update({startsAt});
        await forgetGuestsLater({...locked, plan});
    }
    return {...locked, plan};
}
