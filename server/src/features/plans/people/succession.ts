import {defaultTitle, formatMealDate, offersTimes, PEOPLE_LINK} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Hooks} from '../../../platform/hooks';
import {changeGroup, deleteGroups} from '../../chat';
import {findHeir, heirAmong, type Heir} from '../../friends';
import {changeComingPlans} from '../changeService';
import {savePlan} from '../editing/savePlan';
import {addLine, asGroupMember, tellMembers, withdrawOrganisersWords} from '../notices';
import type {LockedPlan, PlanRow} from '../planQueries';
import {memberOf, placeIn} from '../rules';
import {leave, removalKindFor} from './leavingService';

const PAST_PLAN_TITLE = 'A meal together';
const PASSED_ON = {inherited: true, clientId: null, note: null};

/** Those who can come have their turn first. */
const membersOf = (planId: string) => `
    select user_id, (coalesce(rsvp ->> 'answer' = 'no', false), position) as turn
    from plan_voters where plan_id = ${planId} and user_id is not null`;

const SUCCESSOR = heirAmong(`${membersOf('plans.id')} and user_id <> plans.organiser_id`);

// The wording never reveals a suspension.
const WORDING = {
    deleted: {
        line: 'is the organiser now, since the last one left Sevenish',
        toHeir: 'The organiser left Sevenish, so this plan is yours now.',
    },
    suspended: {line: 'is the organiser now', toHeir: 'The organiser is away, so this plan is yours now.'},
};

/** A suspended organiser is still a member, so their blocks count as anyone's do. */
function heirOf({trx, plan: {id}}: LockedPlan): Promise<Heir | undefined> {
    return findHeir(trx, membersOf(':id'), {id});
}

/** The lines about the organiser's changes are erased with their account, so the thread needs the outcome again. */
function restate(plan: PlanRow): string {
    const facts = [`“${plan.title}”`, placeIn(plan, plan.winnerId)?.name, !offersTimes(plan) && formatMealDate(plan)];
    return `The plan is now ${compact(facts).join(', ')}`;
}

/** The title and the note go with their author, since a report of them would be held against the heir. */
async function passTo(locked: LockedPlan, {id: heirId, blockerIds}: Heir, why: keyof typeof WORDING): Promise<void> {
    const {plan} = locked;
    const heir = memberOf(plan, heirId)!;
    const title = defaultTitle(plan);
    await withdrawOrganisersWords(locked, title);
    const staying = plan.voters.filter(({userId}) => userId !== plan.organiserId && !blockerIds.includes(userId!));
    const changes = {...PASSED_ON, organiserId: heirId, title};
    const saved = await savePlan({...locked, plan: {...plan, voters: staying}}, changes);
    if (plan.state === 'cancelled') {
        return;
    }
    for (const userId of blockerIds) {
        const me = memberOf(plan, userId)!;
        const kind = await removalKindFor(saved, me);
        await leave({...saved, plan: {...saved.plan, voters: [...staying, me]}, me}, userId);
        const body = 'You’re no longer in this plan: its organiser left, and someone you’ve blocked took over.';
        await tellMembers(saved, {kind, body, link: PEOPLE_LINK, impersonal: true}, [{userId}]);
    }
    await addLine(saved, WORDING[why].line, asGroupMember(heir));
    await addLine(saved, restate(saved.plan));
    await tellMembers(saved, {kind: 'change', body: WORDING[why].toHeir}, [heir]);
    const others = staying.filter(voter => voter !== heir);
    await tellMembers(saved, {kind: 'change', body: `${heir.displayName} is the organiser now.`}, others);
}

/** Hands a coming plan on from an organiser who has been taken out of it. */
export async function handOver(locked: LockedPlan): Promise<void> {
    const heir = await heirOf(locked);
    if (heir) {
        await passTo(locked, heir, 'deleted');
    }
}

/**
 * The organiser stays a member, since a suspension can be lifted. A cancelled plan gets a new organiser too, or its
 * mail would be lost.
 */
export const replaceSuspendedOrganiser: Hooks['personSuspended'] = (context, trx, organiserId) =>
    changeComingPlans(context, trx, trx('plans').where({organiserId}), async locked => {
        const heir = await heirOf(locked);
        if (heir?.active) {
            await passTo(locked, heir, 'suspended');
        }
    });

/** The rest of someone's plans: those that are over pass on in silence, and those with no other member go. */
export async function handOverTheRest(trx: Knex.Transaction, organiserId: string): Promise<void> {
    const own = () => trx('plans').where({organiserId});
    const idsOf = (rows: {id: string}[]) => rows.map(({id}) => id);
    const deleted = await own().whereRaw(`${SUCCESSOR} is null`).delete(['id']);
    const changes = {...PASSED_ON, organiserId: trx.raw(SUCCESSOR), title: PAST_PLAN_TITLE};
    const kept = await own().update(changes, ['id']);
    await deleteGroups(trx, idsOf(deleted));
    await changeGroup(trx, idsOf(kept), {title: PAST_PLAN_TITLE});
}
