import {
    calendarDate,
    id,
    MINUTES_PER_DAY,
    tierAllows,
    wholeNumber,
    type InputOf,
    type Page,
    type Post,
} from '@sevenish/contract';
import type {Actor, Context} from '../../context';
import {readPage} from '../../database/paging';
import {requireLiveRestaurant} from '../restaurants/restaurants';
import {localDay} from './localDay';
import {POST_COLUMNS, toPost} from './shown';

const ORDER = {'entry.date': calendarDate(), 'entry.rank': wholeNumber('rank', 0, MINUTES_PER_DAY), 'entry.id': id()};

const NEXT_DATE = `cross join lateral (
    select * from feed_entries where post_id = post.id and ends_at > ? order by ends_at limit 1
) as entry`;

export async function listComingPosts(
    {db, clock}: Context,
    _viewer: Actor,
    {id: restaurantId, ...paging}: InputOf<'listComingPosts'>,
): Promise<Page<Post>> {
    const {tier, timeZone} = await requireLiveRestaurant(db, restaurantId);
    if (!tierAllows(tier, 'posts')) {
        return {items: [], nextCursor: null};
    }
    const now = clock.now();
    const posts = db('posts as post')
        .joinRaw(NEXT_DATE, [now])
        .where('post.restaurantId', restaurantId)
        .whereRaw('post.last_date >= cast(? as date) - 1', [localDay(timeZone, now).date])
        .select(db.raw(POST_COLUMNS));
    const {items, nextCursor} = await readPage<Post>(posts, {direction: 'asc', columns: ORDER}, paging);
    return {items: items.map(toPost), nextCursor};
}
