import {placeLink, type InputOf} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import type {Job} from '../../../platform/jobs/queue';
import {announceChange, notify} from '../../notifications';
import type {PlaceRow} from '../../places';
import type {PostRow} from '../tables';

// Only the post's real start times are stored, which bounds what one person can store.
const REPLACE_DATES = `
    with dropped as (
        delete from followed_dates
        where post_id = :id and user_id = :userId and starts_at <> all(cast(:starts as timestamptz[]))
    )
    insert into followed_dates (post_id, user_id, starts_at)
    select posts.id, :userId, starts_at from posts join feed_entries on post_id = posts.id
    where posts.id = :id and starts_at = any(cast(:starts as timestamptz[]))
    for key share of posts
    on conflict do nothing`;

const IS_STILL_ON = `exists (
    select from feed_entries where post_id = followed_dates.post_id and starts_at = followed_dates.starts_at
)`;

export async function followPost({db}: Context, viewer: Actor, {id, starts}: InputOf<'followPost'>): Promise<void> {
    await db.raw(REPLACE_DATES, {id, starts, userId: viewer.id});
}

function comingDates({clock}: Context, trx: Knex.Transaction, postId: string) {
    return trx('followedDates').where({postId}).where('startsAt', '>', clock.now());
}

const peopleIn = (dates: {userId: string}[]) => uniq(dates.map(({userId}) => userId));

function noticeOf(place: PlaceRow, title: string) {
    return {title, body: `At ${place.name}. You had added it to your calendar.`, link: placeLink(place.id), from: []};
}

/** Open apps follow any edit at once. A date that is gone gives one notice, however often the owner edits. */
export async function tellOfChange(
    context: Context,
    trx: Knex.Transaction,
    place: PlaceRow,
    post: PostRow,
): Promise<void> {
    const followerIds = peopleIn(await comingDates(context, trx, post.id).select('userId'));
    if (post.state === 'live' && followerIds.length > 0) {
        const turned = await comingDates(context, trx, post.id)
            .whereRaw(`told = ${IS_STILL_ON}`)
            .update({told: trx.raw('not told')}, ['userId', 'told']);
        const affectedIds = peopleIn(turned.filter(({told}) => told));
        await notify(context, trx, affectedIds, noticeOf(place, `${post.title} has changed`));
        await announceChange(trx, followerIds, 'posts');
    }
}

/** Call it before the post is deleted, since its followers go with it. */
export async function tellOfCancellation(
    context: Context,
    trx: Knex.Transaction,
    place: PlaceRow,
    post: PostRow,
): Promise<void> {
    const followerIds = peopleIn(await comingDates(context, trx, post.id).select('userId'));
    if (followerIds.length > 0) {
        const name = post.state === 'live' ? post.title : 'An event';
        await notify(context, trx, followerIds, noticeOf(place, `${name} is cancelled`));
        await announceChange(trx, followerIds, 'posts');
    }
}

export const forgetFollowedDates: Job = {
    name: 'forget_followed_dates',
    schedule: '42 4 * * *',
    run: ({db, clock}) => db('followedDates').where('startsAt', '<', clock.now()).delete(),
};
