/**
 * SQL: whether that row of `plan_voters` is taken to have been at the meal of `plan`. Their answer decides, or else
 * whether its time suited them, or else whether they took any part. An invitation that was ignored is no meal.
 */
export const wentToMeal = (voter: string): string => `coalesce(
    ${voter}.rsvp ->> 'answer' <> 'no',
    (select bool_or(value = 'true') from jsonb_each_text(${voter}.availability) where key::timestamptz = plan.starts_at),
    (${voter}.user_id = plan.organiser_id and not plan.inherited)
        or exists (select from plan_votes where voter_id = ${voter}.id offset 0))`;
