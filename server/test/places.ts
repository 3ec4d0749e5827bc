import {randomUUID} from 'node:crypto';
import {areaHolding, boxAround, EARTH_RADIUS_METERS, type HoursRow, type Point} from '@sevenish/contract';
import {allAreas} from '../src/features/areas/areaQueries';
import {createArea, type AreaDetails} from '../src/features/areas/editQueries';
import {
    createPlaces,
    updatePlace,
    type NewPlaceRow,
    type PlaceChanges,
} from '../src/features/places/editing/editQueries';
import {requirePlace} from '../src/features/places/placeQueries';
import type {PlaceRow} from '../src/features/places/tables';
import type {Context} from '../src/platform/context';
import {advisoryLock} from '../src/platform/database/advisoryLock';

type Server = {context: Pick<Context, 'db' | 'clock'>};

/** Where places stand unless a test says otherwise. Its zone is America/New_York. */
export const TOWN_CENTER = {lat: 40.7, lng: -73.95};
export const TOWN = {name: 'Testville', bbox: boxAround(TOWN_CENTER, 0.2, 0.2)};

export function metersNorth(meters: number, {lat, lng}: Point = TOWN_CENTER) {
    return {lat: lat + ((meters / EARTH_RADIUS_METERS) * 180) / Math.PI, lng};
}

export function everyDay(opens: string, closes: string): HoursRow[] {
    return [0, 1, 2, 3, 4, 5, 6].map(weekday => ({weekday, opens, closes}));
}

export function addArea({context}: Server, area: AreaDetails = TOWN) {
    return createArea(context.db, area);
}

/** Adds live places and gives their ids. One outside every area gets TOWN, or an area of its own. */
export function addPlaces({context}: Server, given: Partial<NewPlaceRow>[]) {
    const places = given.map(place => ({name: 'Night Owl Noodles', ...TOWN_CENTER, status: 'live' as const, ...place}));
    return context.db.transaction(async trx => {
        await advisoryLock(trx, 'test areas');
        const areas = await allAreas(trx);
        for (const place of places) {
            if (!place.areaId && !areaHolding(areas, place)) {
                const area = areaHolding([TOWN], place) ?? {name: randomUUID(), bbox: boxAround(place, 1, 1)};
                areas.push(await createArea(trx, area));
            }
        }
        return createPlaces(trx, places, context.clock.now());
    });
}

/** Adds one, and gives its row. */
export async function addPlace(server: Server, place: Partial<NewPlaceRow> = {}): Promise<PlaceRow> {
    const [id] = await addPlaces(server, [place]);
    return requirePlace(server.context.db, {id});
}

export function changePlace({context}: {context: Context}, id: string, changes: PlaceChanges) {
    return context.db.transaction(trx => updatePlace(context, trx, id, changes));
}
