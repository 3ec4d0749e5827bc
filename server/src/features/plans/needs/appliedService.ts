import {hasNeeds, poolNeeds, type AppliedNeeds, type NeedsForm} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {announceChange} from '../../notifications';
import {limitPlanChanges} from '../limits';
import {earliestComing, userIdsOf} from '../rules';
import type {NeedsCopy} from '../tables';
import {copiesOf, readCopiesOf} from './appliedQueries';
import {changeWithWarnings} from './warning';

const OWNER_TAKES_PART = `(
    crew_id in (select crew_id from crew_members where user_id = :userId)
    or plan_id in (select plan_id from plan_voters where user_id = :userId and starts_at > :earliest)
)`;

/** Makes members' apps refresh every coming plan to which these needs apply. */
export async function refreshBallots(context: Context, trx: Knex, changed: Partial<NeedsCopy>[]): Promise<void> {
    if (changed.length > 0) {
        const ids = [compact(changed.map(({planId}) => planId)), compact(changed.map(({crewId}) => crewId))];
        const plans = trx('plans')
            .whereRaw('(id = any(?) or crew_id = any(?))', ids)
            .where('startsAt', '>', earliestComing(context));
        const voters = await trx('planVoters').whereIn('planId', plans.select('id')).distinct('userId');
        await announceChange(trx, userIdsOf(voters), 'plans');
    }
}

export async function getAppliedNeeds(context: Context, actor: Actor): Promise<AppliedNeeds> {
    const copies = await readCopiesOf(context.db, actor.id);
    const inPlans = copies.filter(({planStartsAt}) => planStartsAt && new Date(planStartsAt) > earliestComing(context));
    const crews = copies.flatMap(({crewId: id, crew, needs}) => (id ? {id, name: crew?.name ?? null, needs} : []));
    return {needs: poolNeeds([...inPlans, ...crews].map(({needs}) => needs)), planCount: inPlans.length, crews};
}

/** The old needs are removed and not replaced in a plan that is over, and in a group that the person is out of. */
export async function replaceAppliedNeeds(context: Context, actor: Actor, form: NeedsForm): Promise<void> {
    const needs = poolNeeds([form]);
    await limitPlanChanges(context, actor.id);
    await changeWithWarnings(context, {userId: actor.id}, async trx => {
        const unwanted = copiesOf(trx, actor.id);
        if (hasNeeds(needs)) {
            unwanted.whereRaw(`${OWNER_TAKES_PART} is not true`, {userId: actor.id, earliest: earliestComing(context)});
        }
        const erased = await unwanted.delete(['planId', 'crewId']);
        const replaced = await copiesOf(trx, actor.id).update({needs}, ['planId', 'crewId']);
        await refreshBallots(context, trx, [...erased, ...replaced]);
    });
}
