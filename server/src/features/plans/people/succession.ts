import {defaultTitle, formatMealDate, offersTimes, PEOPLE_LINK} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {RawResult} from '../../../platform/database/types';
import {changeGroup, deleteGroups} from '../../chat';
import {blockExists} from '../../friends';
import {savePlan} from '../editing/savePlan';
import {addLine, asGroupMember, tellMembers, withdrawFromMembers} from '../notices';
import type {LockedPlan, PlanRow} from '../planQueries';
import {memberOf, placeIn} from '../rules';
import {leave} from './leavingService';

const PAST_PLAN_TITLE = 'A meal together';

// Whoever has blocked the new organiser must leave, so the one whom the fewest have blocked comes first.
const SUCCESSOR = `(
    select heir.user_id from plan_voters as heir join users on users.id = heir.user_id
    where heir.plan_id = plans.id and heir.user_id <> plans.organiser_id
    order by users.status <> 'active',
        (select count(*) from plan_voters as other
            where other.plan_id = plans.id and ${blockExists('other.user_id', 'heir.user_id')}),
        coalesce(heir.rsvp ->> 'answer' = 'no', false), heir.position
    limit 1
)`;

/** The lines that told of the organiser's changes go with their account, so the thread needs the outcome again. */
function restate(plan: PlanRow): string {
    const facts = [`“${plan.title}”`, placeIn(plan, plan.winnerId)?.name, !offersTimes(plan) && formatMealDate(plan)];
    return `The plan is now ${compact(facts).join(', ')}`;
}

/** Hands a coming plan on from an organiser who has been taken out of it. The title and the note go with their author. */
export async function handOver(locked: LockedPlan): Promise<void> {
    const {trx, plan} = locked;
    const {rows} = await trx.raw<RawResult<{heirId: string; blockerIds: string[]}>>(
        `select heir_id, array(
            select user_id from plan_voters where plan_id = :id and ${blockExists('plan_voters.user_id', 'heir_id')}
        ) as blocker_ids
        from (select ${SUCCESSOR} as heir_id from plans where id = :id) as chosen`,
        {id: plan.id},
    );
    const {heirId, blockerIds} = rows[0]!;
    const heir = heirId && memberOf(plan, heirId);
    if (!heir) {
        return;
    }
    await withdrawFromMembers(locked);
    const staying = plan.voters.filter(({userId}) => userId !== plan.organiserId && !blockerIds.includes(userId!));
    const changes = {organiserId: heirId, clientId: null, title: defaultTitle(plan), note: null};
    const saved = await savePlan({...locked, plan: {...plan, voters: staying}}, changes);
    if (plan.state === 'cancelled') {
        return;
    }
    for (const userId of blockerIds) {
        await leave({...saved, me: memberOf(plan, userId)!}, userId);
        const body = 'You’re no longer in this plan: its organiser left, and someone you’ve blocked took over.';
        await tellMembers(saved, {kind: 'change', body, link: PEOPLE_LINK, impersonal: true}, [{userId}]);
    }
    await addLine(saved, 'is the organiser now, since the last one left Sevenish', asGroupMember(heir));
    await addLine(saved, restate(saved.plan));
    await tellMembers(saved, {kind: 'change', body: 'The organiser left Sevenish, so this plan is yours now.'}, [heir]);
    const others = staying.filter(voter => voter !== heir);
    await tellMembers(saved, {kind: 'change', body: `${heir.displayName} is the organiser now.`}, others);
}

/** The rest of someone's plans: those that are over pass on in silence, and those with no other member go. */
export async function handOverTheRest(trx: Knex.Transaction, organiserId: string): Promise<void> {
    const own = () => trx('plans').where({organiserId});
    const idsOf = (rows: {id: string}[]) => rows.map(({id}) => id);
    const deleted = await own().whereRaw(`${SUCCESSOR} is null`).delete(['id']);
    const changes = {organiserId: trx.raw(SUCCESSOR), clientId: null, title: PAST_PLAN_TITLE, note: null};
    const kept = await own().update(changes, ['id']);
    await deleteGroups(trx, idsOf(deleted));
    await changeGroup(trx, idsOf(kept), {title: PAST_PLAN_TITLE});
}
