import {firstNameOf, type InputOf, type OutputOf} from '@sevenish/contract';
import {sortBy, uniqBy} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {jsonRows, runPrepared} from '../../platform/database/preparedReads';
import {placeNotFound} from '../places';
import {pastBefore} from '../plans';
import {selectSignedRatings, toRating, type SignedRow} from '../ratings';
import {selectMeals, toPastMeal, type MealRow} from './mealQueries';

const MOST = {ratings: 10, meals: 3, starredPlaces: 300, starsOfOneFriend: 50};

// A block ends a friendship, so none of these is blocked.
const FRIENDS = `
    select friend_id, display_name from friends join users on users.id = friend_id
    where friends.user_id = :viewerId and users.status = 'active'`;

// The inner limit keeps PostgreSQL to one look-up for each friend. It would otherwise walk all of the place's ratings.
const FRIENDS_RATING_IDS = `
    select theirs.id from (${FRIENDS}) as friend, lateral (
        select id, hidden, updated_at from ratings where user_id = friend_id and restaurant_id = :placeId limit 1
    ) as theirs
    where not hidden order by updated_at desc limit ${MOST.ratings}`;

const FRIENDS_RATINGS = `${selectSignedRatings(`r.id = any(array(${FRIENDS_RATING_IDS}))`)} order by r.updated_at desc`;
const MEALS_AT_PLACE = selectMeals('winner_id = :placeId', MOST.meals);

const MEMORIES = `
    select ${jsonRows(FRIENDS_RATINGS)} as ratings, ${jsonRows(MEALS_AT_PLACE)} as meals
    from restaurants where id = :placeId and status = 'live'`;

const LATEST_STARS = `
    select restaurant_id, stars, display_name
    from (${FRIENDS}) as friend, lateral (
        select restaurant_id, stars, updated_at from ratings where user_id = friend_id and not hidden
        order by updated_at desc limit ${MOST.starsOfOneFriend}
    ) as theirs
    order by updated_at desc limit ${MOST.starredPlaces}`;

export async function getPlaceMemories(
    context: Context,
    {id: viewerId}: Actor,
    {id: placeId}: InputOf<'getPlaceMemories'>,
): Promise<OutputOf<'getPlaceMemories'>> {
    const values = {viewerId, placeId, until: pastBefore(context)};
    const [row] = await runPrepared<{ratings: SignedRow[]; meals: MealRow[]}>(context, MEMORIES, values);
    if (!row) {
        throw placeNotFound();
    }
    return {ratings: row.ratings.map(toRating), meals: row.meals.map(toPastMeal)};
}

/** A request of its own, so that a search's results stay the same for everyone. */
export async function getFriendStars(context: Context, {id: viewerId}: Actor): Promise<OutputOf<'getFriendStars'>> {
    type Row = {restaurantId: string; stars: number; displayName: string};
    const latest = uniqBy(await runPrepared<Row>(context, LATEST_STARS, {viewerId}), row => row.restaurantId);
    // By id, so that the list isn't a trail of where a friend has been.
    const places = sortBy(latest, ['restaurantId']);
    return {
        places: places.map(row => ({restaurantId: row.restaurantId, stars: row.stars, firstName: firstNameOf(row)})),
    };
}
