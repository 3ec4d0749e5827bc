import {hash, randomUUID} from 'node:crypto';
import {chunk, groupBy, maxBy, minBy, sortBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {insertRows} from '../../platform/database/bulkRows';
import {
    createPlaces,
    findNamesakesOfEach,
    updatePlaces,
    type DataSource,
    type NewPlaceRow,
    type PlaceRow,
} from '../places';
import {NamesakeIndex} from './matching';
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

/** A place in the file, with the id that it is stored under. */
export type Placed = SourcePlace & {restaurantId: string};

export function fingerprintOf({details, sourceId}: SourcePlace): string {
    return hash('sha1', JSON.stringify([sourceId, details]), 'base64');
}

export function earlierImports(trx: Knex, sourcePlaces: SourcePlace[]): Promise<Earlier[]> {
    const south = minBy(sourcePlaces, sourcePlace => sourcePlace.lat)!.lat - LATITUDE_REACH;
    const north = maxBy(sourcePlaces, sourcePlace => sourcePlace.lat)!.lat + LATITUDE_REACH;
    return trx('importedPlaces')
        .join('restaurants', 'restaurants.id', 'restaurantId')
        .whereBetween('importedPlaces.lat', [south, north])
        .select('importedPlaces.*', 'status', 'areaId', 'ownerUserId');
}

async function remember({trx, source}: Run, batch: Placed[]): Promise<void> {
    const rows = batch.map(sourcePlace => {
        const {restaurantId, sourceId, name, lat, lng} = sourcePlace;
        return {restaurantId, source, sourceId, name, lat, lng, fingerprint: fingerprintOf(sourcePlace)};
    });
    await insertRows(trx, 'importedPlaces', rows);
}

async function updateFromSource(run: Run, changed: Placed[]): Promise<void> {
    for (const batch of chunk(changed, BATCH_SIZE)) {
        const changes = batch.map(({restaurantId, details}) => ({id: restaurantId, ...details}));
        const updated = await updatePlaces(run, run.trx, changes, run.source);
        await run
            .trx('importedPlaces')
            .whereIn(
                'restaurantId',
                changes.map(change => change.id),
            )
            .delete();
        await remember(run, batch);
        run.report.updated += updated.length;
        run.report.unchanged += batch.length - updated.length;
        run.onStored(batch.length);
    }
}

/** A table that was renamed speaks under the name that it had when it brought each place. */
export async function updateChanged(run: Run, changed: (Placed & {source: DataSource})[]): Promise<void> {
    for (const places of Object.values(groupBy(changed, place => place.source))) {
        await updateFromSource({...run, source: places[0]!.source}, places);
    }
}

/** A namesake in this file is listed and flagged. One from elsewhere, or one that isn't live, holds the place back. */
export async function addNew(run: Run, fresh: SourcePlace[], known: Placed[], areaId: string): Promise<void> {
    const {trx, source, report} = run;
    const inFile = new NamesakeIndex<Placed>();
    known.forEach(sourcePlace => inFile.add(sourcePlace));

    // Neighbours stored together are read together by a search.
    const byCell = sortBy(fresh, [({lat}) => Math.floor(lat * CELLS_PER_DEGREE), 'lng']);
    for (const sourcePlaces of chunk(byCell, BATCH_SIZE)) {
        const batch = sourcePlaces.map(sourcePlace => ({...sourcePlace, restaurantId: randomUUID()}));
        const namesakes = await findNamesakesOfEach(
            trx,
            batch.map(sourcePlace => sourcePlace.details),
        );
        const places = batch.map((sourcePlace, index): NewPlaceRow => {
            const twinIds = inFile.near(sourcePlace).map(twin => twin.restaurantId);
            const rival = namesakes[index]?.find(({id, status}) => status !== 'live' || !twinIds.includes(id));
            inFile.add(sourcePlace);
            const outcome = rival ? 'held' : sourcePlace.standing === 'doubtful' ? 'doubtful' : 'added';
            report[outcome]++;
            if (outcome === 'added' && twinIds.length > 0) {
                noteRow(report.doubts, 'twin', sourcePlace.row);
            }
            const possibleDuplicateOf = rival?.id ?? twinIds[0];
            return {
                ...sourcePlace.details,
                id: sourcePlace.restaurantId,
                status: outcome === 'added' ? 'live' : 'pending',
                possibleDuplicateOf,
                areaId,
                source,
            };
        });
        await createPlaces(trx, places, run.now);
        await remember(run, batch);
        run.onStored(batch.length);
    }
}
