import {hash, randomUUID} from 'node:crypto';
import type {PlaceStatus} from '@sevenish/contract';
import {chunk, maxBy, minBy, sortBy} from 'es-toolkit';
import type {Knex} from 'knex';
import {insertRows} from '../restaurants/bulkRows';
import {createRestaurants, updateRestaurants, type NewRestaurant} from '../restaurants/editRestaurants';
import {findNamesakesOfEach} from '../restaurants/namesakes';
import type {Listing} from './listing';
import {NamesakeIndex, type Imported} from './matching';
import {noteRow, type ImportReport} from './report';

export const BATCH_SIZE = 250;
const LATITUDE_REACH = 0.5;
const CELLS_PER_DEGREE = 100;

export interface Run {
    trx: Knex.Transaction;
    source: string;
    now: Date;
    report: ImportReport;
    onStored(count: number): void;
}

export interface Earlier extends Imported {
    fingerprint: string;
    /** What the moderators have been told, so that they are asked once. */
    reportedAs: 'absent' | 'closedDown' | null;
    status: PlaceStatus;
    areaId: string | null;
    ownerUserId: string | null;
}

/** A listing with the place that it is stored as. */
export type Placed = Listing & {restaurantId: string};

export function fingerprintOf({details, sourceId}: Listing): string {
    return hash('sha1', JSON.stringify([sourceId, details]), 'base64');
}

export function earlierImports(trx: Knex, listings: Listing[]): Promise<Earlier[]> {
    const south = minBy(listings, listing => listing.lat)!.lat - LATITUDE_REACH;
    const north = maxBy(listings, listing => listing.lat)!.lat + LATITUDE_REACH;
    return trx('importedPlaces')
        .join('restaurants', 'restaurants.id', 'restaurantId')
        .whereBetween('importedPlaces.lat', [south, north])
        .select('importedPlaces.*', 'status', 'areaId', 'ownerUserId');
}

async function remember({trx, source}: Run, batch: Placed[]): Promise<void> {
    const rows = batch.map(listing => {
        const {restaurantId, sourceId, name, lat, lng} = listing;
        return {restaurantId, source, sourceId, name, lat, lng, fingerprint: fingerprintOf(listing)};
    });
    await insertRows(trx, 'importedPlaces', rows);
}

export async function updateChanged(run: Run, changed: Placed[]): Promise<void> {
    for (const batch of chunk(changed, BATCH_SIZE)) {
        const changes = batch.map(({restaurantId, details}) => ({id: restaurantId, ...details}));
        const updated = await updateRestaurants(run.trx, changes, 'import');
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

/** A namesake in this file is listed and flagged. One from elsewhere, or one that isn't live, holds the place back. */
export async function addNew(run: Run, fresh: Listing[], known: Placed[], areaId: string): Promise<void> {
    const {trx, source, report} = run;
    const inFile = new NamesakeIndex<Placed>();
    known.forEach(listing => inFile.add(listing));

    // Neighbours stored together are read together by a search.
    const byCell = sortBy(fresh, [({lat}) => Math.floor(lat * CELLS_PER_DEGREE), 'lng']);
    for (const listings of chunk(byCell, BATCH_SIZE)) {
        const batch = listings.map(listing => ({...listing, restaurantId: randomUUID()}));
        const namesakes = await findNamesakesOfEach(
            trx,
            batch.map(listing => listing.details),
        );
        const places = batch.map((listing, index): NewRestaurant => {
            const twinIds = inFile.near(listing).map(twin => twin.restaurantId);
            const rival = namesakes[index]?.find(({id, status}) => status !== 'live' || !twinIds.includes(id));
            inFile.add(listing);
            const outcome = rival ? 'held' : listing.standing === 'doubtful' ? 'doubtful' : 'added';
            report[outcome]++;
            if (outcome === 'added' && twinIds.length > 0) {
                noteRow(report.doubts, 'twin', listing.row);
            }
            const possibleDuplicateOf = rival?.id ?? twinIds[0];
            return {
                ...listing.details,
                id: listing.restaurantId,
                status: outcome === 'added' ? 'live' : 'pending',
                possibleDuplicateOf,
                areaId,
                source,
            };
        });
        await createRestaurants(trx, places, run.now);
        await remember(run, batch);
        run.onStored(batch.length);
    }
}
