import type {InputOf, OutputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {isoText} from '../../../platform/database/isoText';
import {runPrepared} from '../../../platform/database/preparedReads';
import type {Job} from '../../../platform/jobs/queue';
import {fromNow} from '../../../platform/time/fromNow';
import {POST_IS_SHOWN, TIER_VALUES} from '../feed/shownQueries';

const SCHEDULE = `
    select case when is_shown then json_build_object(
        'weekly', post.last_date > post.date,
        'starts', array(
            select ${isoText('coalesce(starts_at, day_starts_at)')} from feed_entries
            where post_id = post.id order by ends_at
        )
    ) end as schedule,
    case when is_shown and post.kind = 'event' then json_build_object(
        'title', post.title,
        'body', post.body,
        'place', json_build_object('name', place.name, 'address', place.address),
        'movedAt', ${isoText('post.moved_at')},
        'dates', array(
            select json_build_object(
                'startsAt', ${isoText('starts_at')},
                'endsAt', case when post.end_time is not null then ${isoText('ends_at')} end
            )
            from feed_entries where post_id = post.id order by ends_at
        )
    ) end as event
    from posts as post join restaurants as place on place.id = post.restaurant_id,
        lateral (select post.state = 'live' and place.status = 'live' and ${POST_IS_SHOWN} as is_shown) as sight
    where post.id = :id
    union all
    select json '{"weekly": false, "starts": []}', null from cancelled_posts where id = :id`;

export async function getPostSchedule(
    context: Context,
    _viewer: Actor,
    {id}: InputOf<'getPostSchedule'>,
): Promise<OutputOf<'getPostSchedule'>> {
    const [post] = await runPrepared<OutputOf<'getPostSchedule'>>(context, SCHEDULE, {id, ...TIER_VALUES});
    return post ?? {schedule: null, event: null};
}

/** Phones ask only about calendar entries that are still to come. A week covers every time zone and late night. */
export const forgetCancelledPosts: Job = {
    name: 'forget_cancelled_posts',
    schedule: '40 4 * * *',
    run: context =>
        context
            .db('cancelledPosts')
            .where('lastDate', '<', fromNow(context, {weeks: -1}))
            .delete(),
};
