import {addDays, daysBetween, Refusal} from '@sevenish/contract';
import {range} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {Query} from '../../../platform/database/types';
import type {PostRow} from '../tables';

export function postRows(db: Knex): Query<PostRow> {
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

/** Whether diners have yet to see the last of a live post. */
export async function isStillToCome({db, clock}: Context, postId: string): Promise<boolean> {
    return Boolean(await db('feedEntries').where({postId}).where('endsAt', '>', clock.now()).first('id'));
}
