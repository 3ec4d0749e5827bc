import type {Knex} from 'knex';
import {lockPlaces, recountRatings} from '../places';

/**
 * Every change to ratings goes through here. The places are locked first, so each recount sees all earlier changes
 * however many arrive at once.
 */
export async function changeRatings(
    trx: Knex.Transaction,
    placeIds: string[],
    change: () => PromiseLike<unknown>,
): Promise<void> {
    await lockPlaces(trx, placeIds);
    await change();
    await recountRatings(trx, placeIds);
}
