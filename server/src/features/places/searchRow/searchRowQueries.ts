import {PHOTOS_PER_CARD, ratingScore} from '@sevenish/contract';
import {chunk, partition, shuffle, sortBy} from 'es-toolkit';
import type {Knex} from 'knex';
import {insertRows, updateRows} from '../../../platform/database/bulkRows';
import {cardFacts} from '../cards/cardFacts';
import {PHOTOS_COLUMN, photosColumnValues, toPhotoSummary, type StoredPhoto} from '../cards/photoQueries';
import {writeCard} from '../cards/splicedCards';
import {storeHolidays} from '../hours/holidayQueries';
import {hoursColumns} from '../hours/searchColumns';
import {placesWithHours, type PlaceWithHours} from '../placeQueries';
import type {SearchRow} from '../tables';
import {cellsAt} from './cells';
import {searchableName} from './searchableName';
import {searchableWords} from './searchableWords';
import {spherePoint} from './sphere';
import {tagsOf} from './tags';

/** Raise it with any change to what `toSearchRow` gives. Servers then rebuild the older rows while they serve. */
export const SEARCH_ROW_VERSION = 3;

const PLACES_PER_BATCH = 10_000;
const NEIGHBOURS_PER_GROUP = 16;

type Source = PlaceWithHours & {photos: StoredPhoto[]; hasSearchRow: boolean};

function toSearchRow(place: Source): SearchRow {
    const {id, name, lat, lng, ratingAvg, featured} = place;
    const names = searchableName([name, ...place.otherNames]);
    return {
        id,
        version: SEARCH_ROW_VERSION,
        lat,
        lng,
        ratingAvg,
        ratingScore: ratingScore(place),
        featured,
        point: spherePoint(place),
        ...names,
        ...searchableWords(place),
        ...hoursColumns(place),
        tags: tagsOf(place, names.foldedName),
        cells: cellsAt(place),
        card: writeCard({...cardFacts(place), photos: place.photos.map(toPhotoSummary)}),
    };
}

// Neighbours go in together, so that they share disk pages. Their groups go in at random, because points that arrive
// along a line make the cube index split a page for each one.
function inStorageOrder<Row extends {cells: number[]; lat: number}>(rows: Row[]): Row[] {
    return shuffle(chunk(sortBy(rows, [row => row.cells[0], 'lat']), NEIGHBOURS_PER_GROUP)).flat();
}

async function refreshBatch(trx: Knex.Transaction, ids: string[]): Promise<void> {
    const places: Source[] = await placesWithHours(trx)
        .select(trx.raw(PHOTOS_COLUMN, photosColumnValues(PHOTOS_PER_CARD)))
        .select(trx.raw('(select true from search_rows where id = restaurants.id) as has_search_row'))
        .whereRaw('id = any(?)', [ids]);
    await storeBatch(trx, places);
}

async function storeBatch(trx: Knex.Transaction, places: Source[]): Promise<void> {
    const [live, unlisted] = partition(places, place => place.status === 'live');
    const [known, added] = partition(live, place => place.hasSearchRow);
    const [knownRows, addedRows] = [known.map(toSearchRow), added.map(toSearchRow)];
    await storeHolidays(trx, [...knownRows, ...addedRows]);
    await updateRows(trx, 'searchRows', knownRows);
    await insertRows(trx, 'searchRows', inStorageOrder(addedRows));
    if (unlisted.length > 0) {
        await trx('searchRows')
            .whereRaw('id = any(?)', [unlisted.map(place => place.id)])
            .delete();
    }
}

/** Rebuilds what search knows of these places. The caller has locked their rows. */
export async function writeSearchRows(trx: Knex.Transaction, ids: string[]): Promise<void> {
    for (const batch of chunk(ids, PLACES_PER_BATCH)) {
        await refreshBatch(trx, batch);
    }
    await settleSearchIndex(trx);
}

/** The same for places that were just added, without reading them back. The caller settles the index. */
export async function writeFirstSearchRows(trx: Knex.Transaction, places: PlaceWithHours[]): Promise<void> {
    for (const batch of chunk(places, PLACES_PER_BATCH)) {
        await storeBatch(
            trx,
            batch.map(place => ({...place, photos: [], hasSearchRow: false})),
        );
    }
}

/** The index takes new entries into a list, which halves the cost of a large write but which every search must read. */
export async function settleSearchIndex(trx: Knex.Transaction): Promise<void> {
    await trx.raw(`select gin_clean_pending_list('search_rows_matching')`);
}
