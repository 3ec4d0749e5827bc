import {id, instant, MEAL_MINUTES, type InputOf, type Page, type Plan, type PlanSummary} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {readPageBySql, type PageOrder} from '../../platform/database/paging';
import {jsonRows, runPreparedAsJson} from '../../platform/database/preparedReads';
import {fromNow} from '../../platform/time/fromNow';
import {blockExists} from '../friends';
import {specialDuring, TIER_VALUES} from '../happening';
import {CARD_COLUMNS} from '../places';
import {selectPlans, type PlanRow} from './planQueries';
import {memberOf, requireMember} from './rules';
import {toPlan, toPlanSummary, type PlanWithCards} from './views';
import {readCurrent} from './voting/closingService';

// Long enough for a latecomer to find the directions.
const LISTED_HOURS_AFTER_START = 6;

const CARDS_COLUMN = `${jsonRows(`
    select ${CARD_COLUMNS}, ${specialDuring('listed.id', 'plan.starts_at', MEAL_MINUTES)} as special
    from plan_places join search_rows as listed on listed.id = restaurant_id
    where plan_id = plan.id`)} as cards`;

const REQUESTS_COLUMN = `${jsonRows(`
    select users.id, display_name as "displayName", photo_id as "photoId", guest_id as "guestId"
    from plan_requests join users on users.id = user_id
    where plan_id = plan.id and plan.organiser_id = :viewerId and not declined and users.status = 'active'
        and not ${blockExists('plan.organiser_id', 'users.id')}
    order by position`)} as requests`;

const PLAN_OF_ACTIVE_MEMBER = `
    select plan_id from plan_voters join users on users.id = user_id where plan_voters.id = :key and status = 'active'`;

const WHOLE_PLAN_BY = {
    id: selectPlans('plan.id = :key', REQUESTS_COLUMN, CARDS_COLUMN),
    guestLinkHash: selectPlans('guest_link_hash = :key', CARDS_COLUMN),
    memberId: selectPlans(`plan.id = (${PLAN_OF_ACTIVE_MEMBER})`, CARDS_COLUMN),
};
const BY_START = {startsAt: instant(), planId: id()};

/** Plans that started by this moment have left the list of coming ones. */
export const pastBefore = (context: Context): Date => fromNow(context, {hours: -LISTED_HOURS_AFTER_START});

export async function readWholePlan(
    context: Context,
    by: keyof typeof WHOLE_PLAN_BY,
    key: string,
    viewerId: string | null,
): Promise<PlanWithCards | undefined> {
    const values = {key, viewerId, ...TIER_VALUES};
    const [plan] = await readCurrent(context, () =>
        runPreparedAsJson<PlanWithCards>(context, WHOLE_PLAN_BY[by], values),
    );
    return plan;
}

export async function getPlan(context: Context, actor: Actor, input: InputOf<'getPlan'>): Promise<Plan> {
    const {plan, me} = requireMember(await readWholePlan(context, 'id', input.id, actor.id), actor.id);
    return toPlan(context, plan, me);
}

// The subqueries are scalar, as PostgreSQL would turn `exists` into a join, and sort a whole history for one page.
const OWN_PLANS = 'select starts_at, plan_id from plan_voters where user_id = :viewerId';
const OWN_PLANS_OF_CREW = `
    select starts_at, id as plan_id from plans
    where crew_id = :crewId and (select true from plan_voters where plan_id = plans.id and user_id = :viewerId)`;
const IS_COMING = 'starts_at > :pastBefore and (select not hidden from plans where id = plan_id)';
// A cancelled plan isn't listed among the past ones.
const IS_PAST = `
    starts_at <= :pastBefore and (select not hidden and state <> 'cancelled' from plans where id = plan_id)`;

export async function listPlans(
    context: Context,
    {id: viewerId}: Actor,
    {past, crewId, ...paging}: InputOf<'listPlans'>,
): Promise<Page<PlanSummary>> {
    const order: PageOrder = {direction: past ? 'desc' : 'asc', columns: BY_START};
    const ownPlans = crewId ? OWN_PLANS_OF_CREW : OWN_PLANS;
    const ids = `select plan_id from (${ownPlans}) as own where ${past ? IS_PAST : IS_COMING}`;

    function read(page: string, pageValues: object): Promise<PlanRow[]> {
        const sql = `${selectPlans(`plan.id = any(array(${ids} ${page}))`, 'plan.id as "planId"')}
            order by starts_at ${order.direction}, plan.id ${order.direction}`;
        const values = {viewerId, crewId, pastBefore: pastBefore(context), ...pageValues};
        return readCurrent(context, () => runPreparedAsJson<PlanRow>(context, sql, values));
    }

    const {items, nextCursor} = await readPageBySql(read, order, paging);
    return {items: items.map(plan => toPlanSummary(context, plan, memberOf(plan, viewerId))), nextCursor};
}
