import {MORNING_HOUR, type InputOf, type OutputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {runPrepared} from '../../platform/database/preparedReads';
import {fromNow} from '../../platform/time/fromNow';
import {CARD_COLUMNS, toPlaceCard, type CardRow} from '../places';
import {loadPlan, pastBefore, requireMember} from '../plans';
import {selectMeals, toPastMeal, type MealRow} from './mealQueries';

const ASKS_FOR_DAYS = 7;

/** SQL for an instant's date in the plan's time zone. A day begins at `MORNING_HOUR`. */
const dayOf = (instant: string) =>
    `((${instant} at time zone 'utc') + make_interval(hours => -${MORNING_HOUR}, mins => utc_offset))::date`;

const IS_DUE = `
    me.starts_at > greatest(:since, (select asked_until from rating_prompts where user_id = :viewerId))
    and ${dayOf('plan.starts_at')} < ${dayOf(':now::timestamptz')}
    and exists (select from search_rows where id = winner_id)
    and not exists (
        select from ratings where user_id = :viewerId and restaurant_id = winner_id and updated_at >= plan.starts_at)`;

const DUE_MEAL = `
    select meal.*, ${CARD_COLUMNS} from (${selectMeals(IS_DUE, 1)}) as meal join search_rows on id = winner_id`;

export async function getRatingPrompt(context: Context, actor: Actor): Promise<OutputOf<'getRatingPrompt'>> {
    const now = context.clock.now();
    const [meal] = await runPrepared<MealRow & CardRow>(context, DUE_MEAL, {
        viewerId: actor.id,
        now,
        since: fromNow(context, {days: -ASKS_FOR_DAYS}),
        until: pastBefore(context),
    });
    return {prompt: meal ? {...toPastMeal(meal), place: toPlaceCard(meal, now)} : null};
}

/** Also dismisses the prompts for earlier meals, so that they never pile up. */
export async function dismissRatingPrompt(
    context: Context,
    actor: Actor,
    {id}: InputOf<'dismissRatingPrompt'>,
): Promise<void> {
    const {db, clock} = context;
    const {startsAt} = requireMember(await loadPlan(db, id), actor.id).plan;
    if (new Date(startsAt) < clock.now()) {
        await db('ratingPrompts')
            .insert({userId: actor.id, askedUntil: startsAt})
            .onConflict('userId')
            .merge()
            .where('ratingPrompts.askedUntil', '<', startsAt);
    }
}
