import {MAX_STARS} from '@sevenish/contract';
import {range} from 'es-toolkit';
import type {Knex} from 'knex';
import {lockPlaces, setStarCounts} from '../places';

const STAR_COUNTS = range(1, MAX_STARS + 1).map(stars => `count(*) filter (where stars = ${stars})`);

/**
 * Every change to ratings goes through here. The places are locked first, so each recount sees all earlier changes
 * however many arrive at once.
 */
export async function changeRatings(
    trx: Knex.Transaction,
    restaurantIds: string[],
    change: () => PromiseLike<unknown>,
): Promise<void> {
    await lockPlaces(trx, restaurantIds);
    await change();
    const starCounts = `(select array[${STAR_COUNTS.join()}] from ratings where restaurant_id = restaurants.id and not hidden)`;
    await setStarCounts(trx, restaurantIds, trx.raw(starCounts));
}
