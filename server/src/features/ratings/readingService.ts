import type {InputOf, Page, Rating, RatingSummary} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {readPageBySql} from '../../platform/database/paging';
import {runPrepared} from '../../platform/database/preparedReads';
import {blockExists} from '../friends';
import {placeNotFound, ratingFigures, requireLivePlace, STAR_COUNTS_COLUMN} from '../places';
import {LATEST_FIRST, selectSignedRatings, toRating, type SignedRow} from './signedRatingQueries';

const OWN_RATING = selectSignedRatings('r.restaurant_id = :placeId and r.user_id = :viewerId');

const SUMMARY = `
    select ${STAR_COUNTS_COLUMN}, (select to_json(own) from (${OWN_RATING}) as own) as mine
    from restaurants where id = :placeId and status = 'live'`;

const SHOWN_RATINGS = selectSignedRatings(`
    r.restaurant_id = :placeId and not r.hidden and not ${blockExists(':viewerId', 'r.user_id')}
    and exists (select from restaurants where id = :placeId and status = 'live')`);

interface SummaryRow {
    starCounts: number[];
    mine: SignedRow | null;
}

export async function getRatingSummary(context: Context, actor: Actor, place: {id: string}): Promise<RatingSummary> {
    const [row] = await runPrepared<SummaryRow>(context, SUMMARY, {placeId: place.id, viewerId: actor.id});
    if (!row) {
        throw placeNotFound();
    }
    const mine = row.mine && {priceLevel: row.mine.priceLevel ?? undefined, ...toRating(row.mine)};
    return {mine, ...ratingFigures(row.starCounts)};
}

export async function listRatings(
    context: Context,
    {id: viewerId}: Actor,
    {id: placeId, ...paging}: InputOf<'listRatings'>,
): Promise<Page<Rating>> {
    const {items, nextCursor} = await readPageBySql(
        (page, values) => runPrepared<SignedRow>(context, `${SHOWN_RATINGS} ${page}`, {placeId, viewerId, ...values}),
        LATEST_FIRST,
        paging,
    );
    if (items.length === 0) {
        await requireLivePlace(context.db, placeId);
    }
    return {items: items.map(toRating), nextCursor};
}
