import {PHOTOS_PER_CARD, weekSpans} from '@sevenish/contract';
import {chunk, partition, sortBy} from 'es-toolkit';
import type {Knex} from 'knex';
import {insertRows, updateRows} from '../restaurants/bulkRows';
import {cardFacts} from '../restaurants/cardFacts';
import {leadingPhotos, toPhotoSummary, type StoredPhoto} from '../restaurants/placePhotos';
import {lockRestaurants, restaurantsWithHours, type RestaurantWithHours} from '../restaurants/restaurants';
import {writeSchedule} from './cards';
import {cellsAt} from './cells';
import {foldName, nameKey} from './foldName';
import {spherePoint} from './sphere';
import {tagsOf} from './tags';

const PLACES_PER_BATCH = 10_000;

type Source = RestaurantWithHours & {photos: StoredPhoto[]; hasSearchRow: boolean};

function toSearchRow(place: Source) {
    const {id, name, lat, lng, ratingAvg, featured, timeZone} = place;
    const spans = weekSpans(place.hours);
    return {
        id,
        lat,
        lng,
        ratingAvg,
        featured,
        point: spherePoint(place),
        foldedName: foldName(name),
        joinedName: nameKey(name),
        timeZone,
        openMinutes: `{${spans.map(([start, end]) => `[${start},${end})`)}}`,
        tags: tagsOf(place),
        cells: cellsAt(place),
        schedule: writeSchedule({timeZone, spans}),
        card: JSON.stringify({...cardFacts(place), photos: place.photos.map(toPhotoSummary)}),
    };
}

async function refreshBatch(trx: Knex.Transaction, ids: string[]): Promise<void> {
    const places: Source[] = await restaurantsWithHours(trx)
        .select(leadingPhotos(trx, PHOTOS_PER_CARD))
        .select(trx.raw('(select true from search_rows where id = restaurants.id) as has_search_row'))
        .whereRaw('id = any(?)', [ids]);
    const [live, unlisted] = partition(places, place => place.status === 'live');
    const [known, added] = partition(live, place => place.hasSearchRow);
    await updateRows(trx, 'searchRows', known.map(toSearchRow));
    // Neighbours that are written together share disk pages, and a search reads neighbours.
    await insertRows(trx, 'searchRows', sortBy(added.map(toSearchRow), [row => row.cells[0]]));
    if (unlisted.length > 0) {
        await trx('searchRows')
            .whereRaw('id = any(?)', [unlisted.map(place => place.id)])
            .delete();
    }
}

/** Rebuilds what search knows of these places. Call it in the transaction of any write that changes their cards. */
export async function refreshSearchRows(trx: Knex.Transaction, ids: readonly string[]): Promise<void> {
    await lockRestaurants(trx, ids);
    for (const batch of chunk(ids, PLACES_PER_BATCH)) {
        await refreshBatch(trx, batch);
    }
}
