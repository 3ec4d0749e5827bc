import type {InputOf, Page, Rating, RatingSummary} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import {preparedReadPool} from '../../platform/database/preparedReads';
import {blockExists} from '../friends';
import {requireLivePlace, requireRatingFigures} from '../places';
import {LATEST_FIRST, signedRatings, toRating, type SignedRow} from './signedRatingQueries';

export async function getRatingSummary(context: Context, actor: Actor, place: {id: string}): Promise<RatingSummary> {
    const {ratingAvg, ratingCount, starCounts} = await requireRatingFigures(context.db, place.id);
    const mine = await signedRatings(context.db, place.id, actor.id).where({userId: actor.id}).first();
    return {
        ratingAvg,
        ratingCount,
        starCounts,
        mine: mine ? {...toRating(mine), priceLevel: mine.priceLevel ?? undefined} : null,
    };
}

export async function listRatings(
    context: Context,
    actor: Actor,
    {id: restaurantId, ...paging}: InputOf<'listRatings'>,
): Promise<Page<Rating>> {
    const db = preparedReadPool(context);
    const shown = signedRatings(db, restaurantId, actor.id)
        .where({hidden: false})
        .whereExists(db('restaurants').where({id: restaurantId, status: 'live'}))
        .whereRaw(`not ${blockExists('?', 'r.user_id')}`, [actor.id])
        .options({name: paging.cursor ? 'more ratings' : 'first ratings'});
    const page = await readPage<SignedRow>(shown, LATEST_FIRST, paging);
    if (page.items.length === 0) {
        await requireLivePlace(context.db, restaurantId);
    }
    return {...page, items: page.items.map(toRating)};
}
