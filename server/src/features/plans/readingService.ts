import {id, instant, MEAL_MINUTES, type InputOf, type Page, type Plan, type PlanSummary} from '@sevenish/contract';
import {keyBy} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {readPage, type PageOrder} from '../../platform/database/paging';
import {runPrepared} from '../../platform/database/preparedReads';
import {fromNow} from '../../platform/time/fromNow';
import {blockExists} from '../friends';
import {specialDuring, TIER_VALUES} from '../happening';
import {CARD_COLUMNS} from '../places';
import {jsonRows, selectPlans, type PlanRow} from './planQueries';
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

const WHOLE_PLAN_BY = {
    id: selectPlans('plan.id = :key', REQUESTS_COLUMN, CARDS_COLUMN),
    guestLinkHash: selectPlans('guest_link_hash = :key', CARDS_COLUMN),
};
const LISTED_PLANS = selectPlans('plan.id = any(:ids) and not hidden');
const BY_START = {startsAt: instant(), planId: id()};

/** Plans that started by this moment have left the list of coming ones. */
export const pastBefore = (context: Context): Date => fromNow(context, {hours: -LISTED_HOURS_AFTER_START});

/** One statement. */
export async function readWholePlan(
    context: Context,
    by: keyof typeof WHOLE_PLAN_BY,
    key: string,
    viewerId: string | null,
): Promise<PlanWithCards | undefined> {
    const values = {key, viewerId, ...TIER_VALUES};
    const [plan] = await readCurrent(context, () => runPrepared<PlanWithCards>(context, WHOLE_PLAN_BY[by], values));
    return plan;
}

export async function getPlan(context: Context, actor: Actor, input: InputOf<'getPlan'>): Promise<Plan> {
    const {plan, me} = requireMember(await readWholePlan(context, 'id', input.id, actor.id), actor.id);
    return toPlan(context, plan, me);
}

// The subqueries are scalar, as PostgreSQL would turn `exists` into a join, and sort a whole history for one page.
const IS_KEPT = `(select not hidden and state <> 'cancelled' from plans where id = plan_id)`;
const HAS_MEMBER = '(select true from plan_voters where plan_id = plans.id and user_id = ?)';

/** The person's coming or past plans. One that was called off is nobody's past. */
function membershipsOf(context: Context, userId: string, {past, crewId}: InputOf<'listPlans'>) {
    const {db} = context;
    const theirs = crewId
        ? db('plans').where({crewId}).whereRaw(HAS_MEMBER, [userId]).select('startsAt', 'id as planId')
        : db('planVoters').where({userId}).select('startsAt', 'planId');
    const listed = db.from(theirs.as('theirs')).where('startsAt', past ? '<=' : '>', pastBefore(context));
    return past ? listed.whereRaw(IS_KEPT) : listed;
}

export async function listPlans(
    context: Context,
    actor: Actor,
    input: InputOf<'listPlans'>,
): Promise<Page<PlanSummary>> {
    const order: PageOrder = {direction: input.past ? 'desc' : 'asc', columns: BY_START};
    const page = await readPage<{planId: string}>(membershipsOf(context, actor.id, input), order, input);
    const ids = page.items.map(({planId}) => planId);
    const read = () => runPrepared<PlanRow>(context, LISTED_PLANS, {ids, viewerId: actor.id});
    const plans = keyBy(ids.length > 0 ? await readCurrent(context, read) : [], plan => plan.id);
    const items = ids
        .flatMap(planId => plans[planId] ?? [])
        .map(plan => toPlanSummary(context, plan, memberOf(plan, actor.id)));
    return {...page, items};
}
