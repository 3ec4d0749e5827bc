import {calendarDate, id, Refusal, type Page, type Paging} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import {localDay} from '../../../platform/time/localDay';
import {requireOwner, type Owner} from '../../places';
import type {PostRow} from '../tables';
import {datesOf, postRows, requirePost} from './postQueries';

export interface OwnPost extends PostRow {
    /** From the place's today on. Empty once the post is past. */
    comingDates: {date: string; skipped: boolean}[];
}

function toOwnPost(post: PostRow, today: string): OwnPost {
    const coming = datesOf(post).filter(date => date >= today);
    return {...post, comingDates: coming.map(date => ({date, skipped: post.skippedDates.includes(date)}))};
}

export async function getOwnPost(
    {db, clock}: Context,
    owner: Owner,
    input: Pick<PostRow, 'id' | 'restaurantId'>,
): Promise<OwnPost> {
    const post = await requirePost(db, input.id);
    const {timeZone} = await requireOwner(db, owner, post.restaurantId);
    if (post.restaurantId !== input.restaurantId) {
        throw new Refusal('NOT_FOUND', 'This post belongs to another of your places.');
    }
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
