import {id, line, PLACE_LIMITS, type Page, type Paging} from '@sevenish/contract';
import {object, string, type InferType} from 'yup';
import type {Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import {nameKey} from '../../../platform/text/foldName';
import {requireModerator, type ConsoleActor} from '../../moderation';
import type {PlaceRow} from '../tables';

const TRIGRAM = /[\p{L}\d]{3}/u;
const LIKE_SYNTAX = /[\\%_]/g;

export const placeFinderSchema = object({
    name: line('The name', PLACE_LIMITS.name),
    street: line('The street', PLACE_LIMITS.address),
    areaId: id().label('The area'),
});

/** Places of any status. Three letters or more may be anywhere in the name, and fewer must start it. */
export async function findPlaces(
    {db}: Context,
    actor: ConsoleActor,
    {name, street, areaId}: InferType<typeof placeFinderSchema>,
    paging: Paging,
): Promise<Page<PlaceRow>> {
    requireModerator(actor);
    const key = nameKey(name ?? '');
    const places = db('restaurants').whereNull('mergedInto');
    if (TRIGRAM.test(key)) {
        places.whereLike('foldedName', `%${key}%`);
    } else if (key) {
        places.whereRaw('starts_with(folded_name, ?)', [key]);
    }
    if (street) {
        const pattern = `%${street.replace(LIKE_SYNTAX, '\\$&')}%`;
        places.whereRaw('address is not null and plain_address(address) ilike plain_address(?)', [pattern]);
    }
    if (areaId) {
        places.where({areaId});
    }
    return readPage(places, {direction: 'asc', columns: {foldedName: string(), id: id()}}, paging);
}
