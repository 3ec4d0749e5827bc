import {id, line, parse, PLACE_LIMITS, type Page, type Paging} from '@sevenish/contract';
import {pickBy} from 'es-toolkit';
import type {Knex} from 'knex';
import {object, string} from 'yup';
import {readPage} from '../../../platform/database/paging';
import type {PlaceRow} from '../placeQueries';
import {nameKey} from '../../../platform/text/foldName';
import type {Values} from '../../../console/parsers/values';

const TRIGRAM = /[\p{L}\d]{3}/u;
const LIKE_SYNTAX = /[\\%_]/g;

const searchSchema = object({
    name: line('The name', PLACE_LIMITS.name),
    street: line('The street', PLACE_LIMITS.address),
    areaId: id().label('The area'),
});

/** Places of any status. Three letters or more may be anywhere in the name, and fewer must start it. */
export function findPlaces(db: Knex, query: Values, paging: Paging): Promise<Page<PlaceRow>> {
    const {name, street, areaId} = parse(searchSchema, pickBy(query, Boolean));
    const key = nameKey(name ?? '');
    const places = db('restaurants');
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
