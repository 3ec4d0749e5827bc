import {firstNameOf, type InputOf, type OutputOf} from '@sevenish/contract';
import {sortBy, uniqBy} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {preparedReadPool, runPrepared} from '../../platform/database/preparedReads';
import {requireLivePlace} from '../places';
import {pastBefore} from '../plans';
import {signedRatings, toRating} from '../ratings';
import {selectMeals, toPastMeal, type MealRow} from './mealQueries';

const MOST = {ratings: 10, meals: 3, starredPlaces: 300, starsOfOneFriend: 50};

// A block ends a friendship, so none of these is blocked.
const FRIEND_IDS = `
    select friend_id from friends join users on users.id = friend_id
    where friends.user_id = :viewerId and users.status = 'active'`;

const MEALS_AT_PLACE = selectMeals('winner_id = :placeId', MOST.meals);

const LATEST_STARS = `
    select restaurant_id, stars, (select display_name from users where id = friend_id)
    from (${FRIEND_IDS}) as friend, lateral (
        select restaurant_id, stars, updated_at from ratings where user_id = friend_id and not hidden
        order by updated_at desc limit ${MOST.starsOfOneFriend}
    ) as theirs
    order by updated_at desc limit ${MOST.starredPlaces}`;

export async function getPlaceMemories(
    context: Context,
    {id: viewerId}: Actor,
    {id: placeId}: InputOf<'getPlaceMemories'>,
): Promise<OutputOf<'getPlaceMemories'>> {
    await requireLivePlace(context.db, placeId);
    // Sorted here, or PostgreSQL would walk all of the place's ratings in order, looking for friends.
    const ratings = await signedRatings(preparedReadPool(context), placeId, viewerId)
        .whereRaw(`not r.hidden and r.user_id = any(array(${FRIEND_IDS}))`, {viewerId})
        .options({name: 'friends’ ratings'});
    const meals = await runPrepared<MealRow>(context, MEALS_AT_PLACE, {viewerId, placeId, until: pastBefore(context)});
    return {
        ratings: sortBy(ratings, ['updatedAt']).reverse().slice(0, MOST.ratings).map(toRating),
        meals: meals.map(toPastMeal),
    };
}

/** Apart from any search, which thus stays the same for everyone and costs no more. */
export async function getFriendStars(context: Context, {id: viewerId}: Actor): Promise<OutputOf<'getFriendStars'>> {
    type Row = {restaurantId: string; stars: number; displayName: string};
    const latest = uniqBy(await runPrepared<Row>(context, LATEST_STARS, {viewerId}), row => row.restaurantId);
    // By id, so that the list isn't a trail of where a friend has been.
    const places = sortBy(latest, ['restaurantId']);
    return {
        places: places.map(row => ({restaurantId: row.restaurantId, stars: row.stars, firstName: firstNameOf(row)})),
    };
}
