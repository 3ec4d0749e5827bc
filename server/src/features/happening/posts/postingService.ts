import {addDays, parse, POST_LIMITS, postFormSchema, Refusal, type PostForm} from '@sevenish/contract';
import {union, without} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {Precondition} from '../../../platform/database/types';
import {defineLimit} from '../../../platform/rateLimit';
import {localDay} from '../../../platform/time/localDay';
import {holdForReview, isOffensive, withdrawHold} from '../../moderation';
import {lockPlaces, requireOwner, requireTier, type Owner, type PlaceRow} from '../../places';
import {refreshPostEntries} from '../feed/entryQueries';
import {copyOfPost} from '../reportTargets';
import type {PostRow} from '../tables';
import {tellOfCancellation, tellOfChange} from './followingService';
import {datesOf, requirePost} from './postQueries';

type SavedPost = Pick<PostRow, 'id' | 'restaurantId' | 'state'>;

const countChange = defineLimit({
    name: 'posts',
    times: 300,
    perSeconds: 3600,
    message: 'You’ve changed a lot of posts. Please try again in an hour.',
});

/** One change at a time for each place, so that its limit holds and its feed rows match its posts. */
async function changePlacePosts<T>(
    context: Context,
    owner: Owner,
    restaurantId: string,
    change: (trx: Knex.Transaction, place: PlaceRow) => Promise<T>,
): Promise<T> {
    await countChange(context, owner.id);
    return context.db.transaction(async trx => {
        await lockPlaces(trx, [restaurantId]);
        return change(trx, await requireOwner(trx, owner, restaurantId));
    });
}

async function changePost<T>(
    context: Context,
    owner: Owner,
    id: string,
    change: (trx: Knex.Transaction, place: PlaceRow, post: PostRow) => Promise<T>,
): Promise<T> {
    const {restaurantId} = await requirePost(context.db, id);
    return changePlacePosts(context, owner, restaurantId, async (trx, place) =>
        change(trx, place, await requirePost(trx, id)),
    );
}

function checkDates(form: PostForm, today: string, before: PostRow | undefined): void {
    for (const field of ['date', 'repeatsUntil'] as const) {
        const date = form[field];
        if (date && date < today && date !== before?.[field]) {
            throw Refusal.ofField(field, 'That day has passed. Choose today or a later day.');
        }
        if (date && date > addDays(today, POST_LIMITS.daysAhead)) {
            throw Refusal.ofField(field, 'Choose a day within the next year.');
        }
    }
}

async function checkRoom(trx: Knex.Transaction, restaurantId: string, today: string): Promise<void> {
    const current = await trx('posts').where({restaurantId}).where('lastDate', '>=', today).pluck('id');
    if (current.length > POST_LIMITS.currentPerPlace) {
        throw new Refusal(
            'CONFLICT',
            `A place can have ${POST_LIMITS.currentPerPlace} coming posts. Cancel one first.`,
        );
    }
}

async function savePost(
    context: Context,
    trx: Knex.Transaction,
    place: PlaceRow,
    given: PostForm,
    before?: PostRow,
): Promise<SavedPost> {
    requireTier(place, 'posts');
    const form = parse(postFormSchema, given);
    const now = context.clock.now();
    const today = localDay(place.timeZone, now).date;
    checkDates(form, today, before);

    const {body = '', startTime = null, endTime = null, repeatsUntil = null} = form;
    const wordsArePublished = before?.state === 'live' && before.title === form.title && before.body === body;
    const state = !wordsArePublished && [form.title, body].some(isOffensive) ? 'held' : 'live';
    const fields = {...form, body, startTime, endTime, repeatsUntil, state, authorId: place.ownerUserId!} as const;
    const moved = (before?.date !== form.date || before.startTime !== startTime) && {movedAt: now};
    const rows = before
        ? await trx('posts')
              .where({id: before.id})
              .update({...fields, ...moved})
              .returning<PostRow[]>('*')
        : await trx('posts').insert({...fields, restaurantId: place.id, createdAt: now}, '*');
    const post = rows[0]!;
    await checkRoom(trx, place.id, today);

    const target = {targetType: 'post', targetId: post.id} as const;
    await (state === 'held' ? holdForReview(context, trx, target, copyOfPost(post)) : withdrawHold(trx, target));
    await refreshPostEntries(trx, [post.id]);
    if (before) {
        await tellOfChange(context, trx, place, post);
    }
    return {id: post.id, restaurantId: place.id, state};
}

export function createPost(
    context: Context,
    owner: Owner,
    input: PostForm & {restaurantId: string},
): Promise<SavedPost> {
    return changePlacePosts(context, owner, input.restaurantId, (trx, place) => savePost(context, trx, place, input));
}

/** Replaces the whole form, on every date. Skipped dates stay skipped. */
export function editPost(
    context: Context,
    owner: Owner,
    input: PostForm & {id: string},
    check?: Precondition<PostRow>,
): Promise<SavedPost> {
    return changePost(context, owner, input.id, (trx, place, post) => {
        if (post.state === 'hidden') {
            throw new Refusal('CONFLICT', 'A moderator has hidden this post, so it can’t be edited.');
        }
        check?.(post);
        return savePost(context, trx, place, input, post);
    });
}

export function setDateSkipped(
    context: Context,
    owner: Owner,
    {id, date, skipped}: {id: string; date: string; skipped: boolean},
): Promise<void> {
    return changePost(context, owner, id, async (trx, place, post) => {
        requireTier(place, 'posts');
        if (!datesOf(post).includes(date)) {
            throw Refusal.ofField('date', 'This post doesn’t run on that day.');
        }
        const skippedDates = skipped ? union(post.skippedDates, [date]) : without(post.skippedDates, date);
        await trx('posts').where({id}).update({skippedDates});
        await refreshPostEntries(trx, [id]);
        await tellOfChange(context, trx, place, post);
    });
}

export async function deletePosts(trx: Knex.Transaction, which: {id: string} | {restaurantId: string}): Promise<void> {
    for (const targetId of await trx('posts').where(which).where({state: 'held'}).pluck('id')) {
        await withdrawHold(trx, {targetType: 'post', targetId});
    }
    await trx('posts').where(which).delete();
}

/** Removes the post with all its dates, at any tier. */
export function cancelPost(context: Context, owner: Owner, {id}: {id: string}): Promise<void> {
    return changePost(context, owner, id, async (trx, place, post) => {
        await tellOfCancellation(context, trx, place, post);
        await deletePosts(trx, {id});
        await trx('cancelledPosts').insert({id, lastDate: post.lastDate});
    });
}
