import type {Knex} from 'knex';
import {lockPlaces, recountRatings} from '../places';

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
    await recountRatings(trx, restaurantIds);
}
