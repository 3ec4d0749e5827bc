import {PHOTOS_PER_CARD} from '@sevenish/contract';
import {chunk, partition} from 'es-toolkit';
import type {Knex} from 'knex';
import {insertRows, updateRows} from '../../../platform/database/bulkRows';
import {cardFacts} from '../cards/cardFacts';
import {PHOTOS_COLUMN, photosColumnValues, toPhotoSummary, type StoredPhoto} from '../cards/photoQueries';
import {writeCard} from '../cards/splicedCards';
import {writeSchedule} from '../hours/schedules';
import {placesWithHours, type PlaceWithHours} from '../placeQueries';
import type {SearchRow} from '../tables';

/** Raise it with any change to what `toSearchRow` gives. Servers then rebuild the older rows while they serve. */
export const SEARCH_ROW_VERSION = 3;

const PLACES_PER_BATCH = 10_000;

type Source = PlaceWithHours & {photos?: StoredPhoto[]; hasSearchRow?: boolean};

function toSearchRow(place: Source): SearchRow {
    const {id, closedForGood, photos = []} = place;
    const card = writeCard({...cardFacts(place), photos: photos.map(toPhotoSummary)});
    return {id, version: SEARCH_ROW_VERSION, closedForGood, card, schedule: writeSchedule(place)};
}

async function storeBatch(trx: Knex.Transaction, places: Source[]): Promise<void> {
    const [live, unlisted] = partition(places, place => place.status === 'live');
    const [known, added] = partition(live, place => Boolean(place.hasSearchRow));
    await updateRows(trx, 'searchRows', known.map(toSearchRow));
    await insertRows(trx, 'searchRows', added.map(toSearchRow));
    if (unlisted.length > 0) {
        await trx('searchRows')
            .whereRaw('id = any(?)', [unlisted.map(place => place.id)])
            .delete();
    }
}

/** Rebuilds these places' cards, which also makes every server index them again. The caller has locked their rows. */
export async function writeSearchRows(trx: Knex.Transaction, ids: string[]): Promise<void> {
    for (const batch of chunk(ids, PLACES_PER_BATCH)) {
        const places: Source[] = await placesWithHours(trx)
            .select(trx.raw(PHOTOS_COLUMN, photosColumnValues(PHOTOS_PER_CARD)))
            .select(trx.raw('(select true from search_rows where id = restaurants.id) as has_search_row'))
            .whereRaw('id = any(?)', [batch]);
        await storeBatch(trx, places);
    }
}

/** `writeSearchRows` for places that were just added, without reading them back. */
export async function writeFirstSearchRows(trx: Knex.Transaction, places: PlaceWithHours[]): Promise<void> {
    for (const batch of chunk(places, PLACES_PER_BATCH)) {
        await storeBatch(trx, batch);
    }
}
