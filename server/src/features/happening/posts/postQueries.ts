import {
    addDays,
    calendarDate,
    daysBetween,
    id,
    Refusal,
    type Page,
    type Paging,
    type PostKind,
} from '@sevenish/contract';
import {range} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import {requireOwner} from '../../places/placeQueries';
import {localDay} from '../../../platform/time/localDay';

export type Owner = Pick<Actor, 'id'>;

export interface PostRow {
    id: string;
    restaurantId: string;
    authorId: string;
    kind: PostKind;
    title: string;
    body: string;
    date: string;
    startTime: string | null;
    endTime: string | null;
    repeatsUntil: string | null;
    lastDate: string;
    skippedDates: string[];
    /** `held` by the text filter until a moderator has read it, or `hidden` by a moderator. */
    state: 'live' | 'held' | 'hidden';
    createdAt: string;
}

export interface OwnPost extends PostRow {
    /** From the place's today on. Empty once the post is past. */
    comingDates: {date: string; skipped: boolean}[];
}

export function postRows(db: Knex): Knex.QueryBuilder {
    // The driver would read a list of dates as moments in the server's zone.
    return db('posts').select('*', db.raw('cast(skipped_dates as text[]) as skipped_dates'));
}

export async function requirePost(db: Knex, postId: string): Promise<PostRow> {
    const post = await postRows(db).where({id: postId}).first();
    if (!post) {
        throw new Refusal('NOT_FOUND', 'This post is no longer here.');
    }
    return post;
}

export function datesOf({date, lastDate}: PostRow): string[] {
    return range(0, daysBetween(date, lastDate) + 1, 7).map(days => addDays(date, days));
}

function toOwnPost(post: PostRow, today: string): OwnPost {
    const coming = datesOf(post).filter(date => date >= today);
    return {...post, comingDates: coming.map(date => ({date, skipped: post.skippedDates.includes(date)}))};
}

export async function getOwnPost({db, clock}: Context, owner: Owner, input: {id: string}): Promise<OwnPost> {
    const post = await requirePost(db, input.id);
    const {timeZone} = await requireOwner(db, owner, post.restaurantId);
    return toOwnPost(post, localDay(timeZone, clock.now()).date);
}

/** Those that run longest come first, so past posts come last. A downgrade leaves the list readable. */
export async function listOwnPosts(
    {db, clock}: Context,
    owner: Owner,
    {restaurantId, ...paging}: {restaurantId: string} & Paging,
): Promise<Page<OwnPost>> {
    const {timeZone} = await requireOwner(db, owner, restaurantId);
    const {items, nextCursor} = await readPage<PostRow>(
        postRows(db).where({restaurantId}),
        {direction: 'desc', columns: {lastDate: calendarDate(), id: id()}},
        paging,
    );
    const today = localDay(timeZone, clock.now()).date;
    return {items: items.map(post => toOwnPost(post, today)), nextCursor};
}

/** Whether diners have yet to see the last of a live post. */
export async function isStillToCome({db, clock}: Context, postId: string): Promise<boolean> {
    return Boolean(await db('feedEntries').where({postId}).where('endsAt', '>', clock.now()).first('id'));
}
