import {Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {RestaurantChanges} from '../../features/restaurants/editRestaurants';
import {
    lockRestaurants,
    placeNotFound,
    restaurantsWithHours,
    type RestaurantWithHours,
} from '../../features/restaurants/restaurants';
import {requireSameVersion, type Values} from '../typed/values';
import type {PlaceForm} from './forms';

/** The place, whatever its status. */
export async function readPlace(db: Knex, id: string): Promise<RestaurantWithHours> {
    const place = await restaurantsWithHours(db).where({id}).first();
    if (!place) {
        throw placeNotFound();
    }
    return place;
}

/** Locks the place and reads the posted form, unless someone else has changed that form's fields since it was drawn. */
export async function beginEdit(
    trx: Knex.Transaction,
    id: string,
    placeForm: PlaceForm,
    posted: Values,
): Promise<{before: RestaurantWithHours; changes: RestaurantChanges}> {
    const changes = placeForm.read(posted);
    if (changes.areaId && !(await trx('areas').where({id: changes.areaId}).forKeyShare().first('id'))) {
        throw Refusal.ofField('areaId', 'That area has been deleted. Choose another.');
    }
    await lockRestaurants(trx, [id]);
    const before = await readPlace(trx, id);
    requireSameVersion(posted, placeForm.fill(before));
    return {before, changes};
}
