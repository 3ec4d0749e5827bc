import {id, instant, type InputOf, type Page, type Rating, type RatingSummary} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../context';
import {readPage} from '../../database/paging';
import {toPerson} from '../accounts/users';
import {blockOn} from '../friends/relations';
import {requireLiveRestaurant} from '../restaurants/restaurants';

export interface RatingRow extends Omit<Rating, 'author' | 'state'> {
    restaurantId: string;
    userId: string;
    hidden: boolean;
    held: boolean;
}

type SignedRow = RatingRow & {displayName: string; photoId: string | null};

function signedRatings(db: Knex, restaurantId: string): Knex.QueryBuilder {
    return db('ratings as r')
        .join('users as u', 'u.id', 'r.userId')
        .where({restaurantId})
        .select('r.*', 'u.displayName', 'u.photoId');
}

function toRating(context: Context, row: SignedRow): Rating {
    const {stars, text, createdAt, updatedAt} = row;
    const withheld = row.held ? 'held' : 'hidden';
    const author = toPerson(context, {...row, id: row.userId});
    return {id: row.id, author, stars, text, state: row.hidden ? withheld : 'shown', createdAt, updatedAt};
}

export async function getRatingSummary(context: Context, actor: Actor, place: {id: string}): Promise<RatingSummary> {
    const {ratingAvg, ratingCount, starCounts} = await requireLiveRestaurant(context.db, place.id);
    const mine = await signedRatings(context.db, place.id).where({userId: actor.id}).first();
    return {ratingAvg, ratingCount, starCounts, mine: mine ? toRating(context, mine) : null};
}

export async function listRatings(
    context: Context,
    actor: Actor,
    {id: restaurantId, ...paging}: InputOf<'listRatings'>,
): Promise<Page<Rating>> {
    const {db} = context;
    await requireLiveRestaurant(db, restaurantId);
    const page = await readPage<SignedRow>(
        signedRatings(db, restaurantId)
            .where({hidden: false})
            .whereNotExists(blockOn(db, actor.id, 'r.userId')),
        {direction: 'desc', columns: {'r.updatedAt': instant(), 'r.id': id()}},
        paging,
    );
    return {...page, items: page.items.map(row => toRating(context, row))};
}
