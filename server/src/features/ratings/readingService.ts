import {id, instant, type InputOf, type Page, type Rating, type RatingSummary} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {isoText} from '../../platform/database/isoText';
import {readPage} from '../../platform/database/paging';
import {preparedReadPool} from '../../platform/database/preparedReads';
import type {Query} from '../../platform/database/types';
import {toPerson} from '../accounts';
import {blockExists} from '../friends';
import {requireLivePlace, requireRatingFigures} from '../places';
import type {RatingRow} from './tables';

type SignedRow = Omit<RatingRow, 'restaurantId'> & {displayName: string; photoId: string | null};

const LATEST_FIRST = {direction: 'desc', columns: {'r.updatedAt': instant(), 'r.id': id()}} as const;

const SIGNED_COLUMNS = `r.id, r.user_id, r.stars, r.text, r.hidden, r.held, u.display_name, u.photo_id,
    ${isoText('r.created_at')} as created_at, ${isoText('r.updated_at')} as updated_at`;

function signedRatings(db: Knex, restaurantId: string): Query<SignedRow> {
    return db('ratings as r')
        .join('users as u', 'u.id', 'r.userId')
        .where({restaurantId})
        .select(db.raw(SIGNED_COLUMNS));
}

function toRating(row: SignedRow): Rating {
    const {stars, text, createdAt, updatedAt} = row;
    const withheld = row.held ? 'held' : 'hidden';
    const author = toPerson({...row, id: row.userId});
    return {id: row.id, author, stars, text, state: row.hidden ? withheld : 'shown', createdAt, updatedAt};
}

export async function getRatingSummary(context: Context, actor: Actor, place: {id: string}): Promise<RatingSummary> {
    const {ratingAvg, ratingCount, starCounts} = await requireRatingFigures(context.db, place.id);
    const mine = await signedRatings(context.db, place.id).where({userId: actor.id}).first();
    return {ratingAvg, ratingCount, starCounts, mine: mine ? toRating(mine) : null};
}

export async function listRatings(
    context: Context,
    actor: Actor,
    {id: restaurantId, ...paging}: InputOf<'listRatings'>,
): Promise<Page<Rating>> {
    const db = preparedReadPool(context);
    const shown = signedRatings(db, restaurantId)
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
