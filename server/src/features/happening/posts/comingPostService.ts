import type {InputOf, Page, Post} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import type {Actor, Context} from '../../../platform/context';
import {readPageWith} from '../../../platform/database/paging';
import {runPrepared} from '../../../platform/database/preparedReads';
import {requireLivePlace} from '../../places';
import {afterPosition, ENTRY_ORDER, positionSchema, START_OF_DAY} from '../feed/position';
import {POST_COLUMNS, POST_IS_SHOWN, TIER_VALUES, toPost} from '../feed/shownQueries';

// Three days cover every time zone and a late night, and keep past posts from being read.
const COMING_POSTS = `
    select ${POST_COLUMNS}
    from restaurants as place
    join posts as post on post.restaurant_id = place.id
    cross join lateral (
        select id, restaurant_id, kind, date, rank, starts_at, ends_at from feed_entries
        where post_id = post.id and ends_at > :now order by ends_at limit 1
    ) as entry
    where place.id = :restaurantId and place.status = 'live' and not place.closed_for_good and ${POST_IS_SHOWN}
        and post.last_date >= cast(:now as date) - 3 and ${afterPosition()}
    order by ${ENTRY_ORDER} limit :count`;

export async function listComingPosts(
    context: Context,
    _viewer: Actor,
    {id: restaurantId, ...paging}: InputOf<'listComingPosts'>,
): Promise<Page<Post>> {
    const values = {...TIER_VALUES, restaurantId, now: context.clock.now()};
    const read = (after = {date: '-infinity', ...START_OF_DAY}, count: number) =>
        runPrepared<Post & {rank: number}>(context, COMING_POSTS, {...values, ...after, count});
    const page = await readPageWith(
        read,
        {schema: positionSchema, of: row => pick(row, ['date', 'rank', 'id'])},
        paging,
    );
    if (page.items.length === 0) {
        await requireLivePlace(context.db, restaurantId);
    }
    return {...page, items: page.items.map(toPost)};
}
