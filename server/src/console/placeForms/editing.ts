import {areaHolding, Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import {allAreas} from '../../features/areas/areaQueries';
import type {PlaceChanges} from '../../features/places/editing/editQueries';
import {lockPlaces, placeNotFound, placesWithHours, type PlaceWithHours} from '../../features/places/placeQueries';
import {requireSameVersion, type Values} from '../parsers/values';
import type {PlaceForm} from './forms';

/** The place, whatever its status. */
export async function readPlace(db: Knex, id: string): Promise<PlaceWithHours> {
    const place = await placesWithHours(db).where({id}).first();
    if (!place) {
        throw placeNotFound();
    }
    return place;
}

async function checkArea(trx: Knex.Transaction, {areaId, lat, lng}: PlaceChanges): Promise<void> {
    if (areaId && !(await trx('areas').where({id: areaId}).forKeyShare().first('id'))) {
        throw Refusal.ofField('areaId', 'That area has been deleted. Choose another.');
    }
    if (!areaId && lat !== undefined && lng !== undefined && !areaHolding(await allAreas(trx), {lat, lng})) {
        throw Refusal.ofField('areaId', 'This position is outside every area. Choose an area for it, or add one.');
    }
}

/** Locks the place and reads the posted form, unless someone else has changed that form's fields since it was drawn. */
export async function beginEdit(
    trx: Knex.Transaction,
    id: string,
    placeForm: PlaceForm,
    posted: Values,
): Promise<{before: PlaceWithHours; changes: PlaceChanges}> {
    const changes = placeForm.read(posted);
    await checkArea(trx, changes);
    await lockPlaces(trx, [id]);
    const before = await readPlace(trx, id);
    requireSameVersion(posted, placeForm.fill(before));
    return {before, changes};
}
