import {Refusal, type Page, type Paging, type Rating} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import type {Precondition} from '../../platform/database/types';
import {defineLimit} from '../../platform/rateLimit';
import {holdForReview, isOffensive, withdrawHold} from '../moderation';
import {lockPlaces, requireOwner, type Owner} from '../places';
import {tellOfReply} from './replyNotice';
import {copyOfReply} from './reportTarget';
import {LATEST_FIRST, publishedRatings, toRating, type SignedRow} from './signedRatingQueries';

interface OwnRating {
    restaurantId: string;
    ratingId: string;
}

const countReply = defineLimit({
    name: 'rating replies',
    times: 120,
    perSeconds: 3600,
    message: 'You’ve written a lot of replies. Please try again in an hour.',
});

async function requireRating(db: Knex, {restaurantId, ratingId}: OwnRating): Promise<Rating> {
    const row = await publishedRatings(db, restaurantId).where('r.id', ratingId).first();
    if (!row) {
        throw new Refusal('NOT_FOUND', 'This rating has been removed.');
    }
    return toRating(row);
}

export async function listOwnRatings(
    {db}: Context,
    owner: Owner,
    placeId: string,
    paging: Paging,
): Promise<Page<Rating>> {
    await requireOwner(db, owner, placeId);
    const page = await readPage<SignedRow>(publishedRatings(db, placeId), LATEST_FIRST, paging);
    return {...page, items: page.items.map(toRating)};
}

export async function getOwnRating({db}: Context, owner: Owner, which: OwnRating): Promise<Rating> {
    await requireOwner(db, owner, which.restaurantId);
    return requireRating(db, which);
}

async function beginChange(trx: Knex.Transaction, owner: Owner, which: OwnRating, check?: Precondition<Rating>) {
    await lockPlaces(trx, [which.restaurantId]);
    const place = await requireOwner(trx, owner, which.restaurantId);
    const rating = await requireRating(trx, which);
    if (rating.reply?.state === 'hidden') {
        throw new Refusal('FORBIDDEN', 'A moderator has hidden this reply, so it can’t be changed.');
    }
    check?.(rating);
    return {place, rating};
}

/** Writes or replaces the place's one reply. Gives whether it waits for a moderator. */
export async function replyToRating(
    context: Context,
    owner: Owner,
    {text, ...which}: OwnRating & {text: string},
    check?: Precondition<Rating>,
): Promise<{held: boolean}> {
    await countReply(context, owner.id);
    return context.db.transaction(async trx => {
        const {place, rating} = await beginChange(trx, owner, which, check);
        const isPublished = rating.reply?.text === text && rating.reply.state === 'shown';
        const held = !isPublished && isOffensive(text);
        const changes = {text, held, hidden: held, authorId: owner.id, updatedAt: context.clock.now()};
        const [reply] = await trx('ratingReplies')
            .insert({...changes, ratingId: rating.id}, '*')
            .onConflict('ratingId')
            .merge(changes);
        const target = {targetType: 'reply', targetId: reply!.id} as const;
        const copy = copyOfReply({...reply!, restaurantId: place.id});
        await (held ? holdForReview(context, trx, target, copy) : withdrawHold(trx, target));
        if (!held && rating.reply?.state !== 'shown') {
            await tellOfReply(context, trx, reply!);
        }
        return {held};
    });
}

export function removeReply(
    {db}: Context,
    owner: Owner,
    which: OwnRating,
    check?: Precondition<Rating>,
): Promise<void> {
    return db.transaction(async trx => {
        const {reply} = (await beginChange(trx, owner, which, check)).rating;
        if (reply) {
            await trx('ratingReplies').where({id: reply.id}).delete();
            await withdrawHold(trx, {targetType: 'reply', targetId: reply.id});
        }
    });
}

/** The next owner must not seem to have written these replies. */
export async function removeRepliesOf(_context: Context, trx: Knex.Transaction, restaurantId: string): Promise<void> {
    await trx('ratingReplies').whereIn('ratingId', trx('ratings').where({restaurantId}).select('id')).delete();
}
