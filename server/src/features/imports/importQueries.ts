import {hash} from 'node:crypto';
import type {Area} from '@sevenish/contract';
import {chunk, countBy, groupBy, maxBy, minBy, partition, sortBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {insertRows, updateRows} from '../../platform/database/bulkRows';
import {
    insertPlaces,
    updatePlaces,
    withBlanksFilled,
    type DataSource,
    type NewPlaceRow,
    type PlaceRow,
} from '../places';
import type {Arrival, Placed} from './arrivals';
import {noteRow, type ImportReport} from './report';
import type {SourcePlace} from './sourcePlace';
import type {ImportedPlaceRow} from './tables';

export const BATCH_SIZE = 250;
const LATITUDE_REACH = 0.5;
const CELLS_PER_DEGREE = 100;

export interface Run extends Pick<Context, 'features'> {
    trx: Knex.Transaction;
    source: DataSource;
    now: Date;
    dryRun?: boolean;
    report: ImportReport;
    onStored(count: number): void;
}

export type Earlier = ImportedPlaceRow & Pick<PlaceRow, 'status' | 'areaId' | 'ownerUserId'>;

/** A row that its source had before. */
export interface Known extends Placed {
    earlier: Earlier;
}

/** All of the file's rows about one place, the most trusted first. */
type RowsOfPlace = (Known | Arrival)[];

const isKnown = (row: Known | Arrival) => 'earlier' in row;

function fingerprintOf({details, sourceId}: SourcePlace): string {
    return hash('sha1', JSON.stringify([sourceId, details]), 'base64');
}

const isNews = (row: Known | Arrival) => !isKnown(row) || row.earlier.fingerprint !== fingerprintOf(row.sourcePlace);

const detailsOf = (rows: RowsOfPlace) => rows.map(row => row.sourcePlace.details).reduce(withBlanksFilled);

/** Earlier rows from this kind of source near these places. All tables count, since this one may have been renamed. */
export function earlierImports({trx, source}: Run, sourcePlaces: SourcePlace[]): Promise<Earlier[]> {
    const south = minBy(sourcePlaces, sourcePlace => sourcePlace.lat)!.lat - LATITUDE_REACH;
    const north = maxBy(sourcePlaces, sourcePlace => sourcePlace.lat)!.lat + LATITUDE_REACH;
    return trx('importedPlaces')
        .join('restaurants', 'restaurants.id', 'restaurantId')
        .whereBetween('importedPlaces.lat', [south, north])
        .whereRaw(`split_part(imported_places.source, ':', 1) = split_part(?, ':', 1)`, [source])
        .select('importedPlaces.*', 'status', 'areaId', 'ownerUserId')
        .orderBy('importedPlaces.id');
}

function listingOf({sourcePlace, restaurantId}: Placed) {
    const {name, lat, lng, address = null, contactPhone = null} = sourcePlace.details;
    const {sourceId} = sourcePlace;
    return {restaurantId, sourceId, name, lat, lng, address, contactPhone, fingerprint: fingerprintOf(sourcePlace)};
}

export async function remember({trx, source}: Run, rows: (Known | Arrival)[]): Promise<void> {
    const [known, arrivals] = partition(rows, isKnown);
    await updateRows(
        trx,
        'importedPlaces',
        known.map(row => ({id: row.earlier.id, ...listingOf(row)})),
    );
    await insertRows(
        trx,
        'importedPlaces',
        arrivals.map(row => ({source, ...listingOf(row)})),
    );
}

async function update(run: Run, source: DataSource, places: RowsOfPlace[]): Promise<void> {
    const changes = places.map(rows => ({...detailsOf(rows), id: rows[0]!.restaurantId}));
    const updatedIds = new Set(await updatePlaces(run, run.trx, changes, source));
    const news = places.flat().filter(isNews);
    await remember(run, news);
    run.report.updated += news.filter(row => isKnown(row) && updatedIds.has(row.restaurantId)).length;
    run.onStored(places.flat().length);
}

async function add(run: Run, area: Area, places: Arrival[][]): Promise<void> {
    const rows = places.map((arrivals): NewPlaceRow => {
        const {restaurantId, outcome, possibleDuplicateOf} = arrivals[0]!;
        const status = outcome === 'added' ? 'live' : 'pending';
        return {
            ...detailsOf(arrivals),
            id: restaurantId,
            status,
            possibleDuplicateOf,
            areaId: area.id,
            source: run.source,
        };
    });
    await insertPlaces(run.trx, rows, run.now, [area]);
    await remember(run, places.flat());
    run.onStored(places.flat().length);
}

/** Two batches at a time, so that Node prepares one while PostgreSQL stores the other. Their statements take turns. */
async function inBatches<Item>(items: Item[], store: (batch: Item[]) => Promise<void>): Promise<void> {
    const batches = chunk(items, BATCH_SIZE).values();
    async function storeWhatIsLeft(): Promise<void> {
        for (const batch of batches) {
            await store(batch);
        }
    }
    await Promise.all([storeWhatIsLeft(), storeWhatIsLeft()]);
}

function countArrivals(report: ImportReport, arrivals: Arrival[]): void {
    Object.assign(
        report,
        countBy(arrivals, arrival => arrival.outcome),
    );
    arrivals
        .filter(({outcome, possibleDuplicateOf}) => outcome === 'added' && possibleDuplicateOf)
        .forEach(({sourcePlace}) => noteRow(report.doubts, 'twin', sourcePlace.row));
}

/** Neighbours are stored together, since they are read together. */
export function inStorageOrder(sourcePlaces: SourcePlace[]): SourcePlace[] {
    const rowOf = ({lat}: SourcePlace) => Math.floor(lat * CELLS_PER_DEGREE);
    return sourcePlaces.toSorted((a, b) => rowOf(a) - rowOf(b) || a.lng - b.lng);
}

/** Writes the places that are new or changed, and counts each row. `area` is given if any place is new. */
export async function storeRows(run: Run, known: Known[], arrivals: Arrival[], area?: Area): Promise<void> {
    const rowsByPlace = new Map<string, RowsOfPlace>();
    for (const row of [...sortBy(known, [({earlier}) => earlier.id]), ...arrivals]) {
        rowsByPlace.set(row.restaurantId, rowsByPlace.get(row.restaurantId)?.concat(row) ?? [row]);
    }
    const [changed, unchanged] = partition([...rowsByPlace.values()], rows => rows.some(isNews));
    run.onStored(unchanged.flat().length);
    const [added, updated] = partition(
        changed,
        (place): place is Arrival[] => !isKnown(place[0]!) && place[0]!.outcome !== 'merged',
    );

    // If a table's file was renamed, each place keeps the source name under which it was first imported.
    const bySource = groupBy(updated, ([first]) => (isKnown(first!) ? first.earlier.source : run.source));
    for (const [source, places] of Object.entries(bySource)) {
        await inBatches(places, batch => update(run, source as DataSource, batch));
    }
    await inBatches(added, batch => add(run, area!, batch));
    run.report.unchanged = known.length - run.report.updated;
    countArrivals(run.report, arrivals);
}
