import {boxAround, EARTH_RADIUS_METERS, toRadians, type Box, type Point} from '@sevenish/contract';
import {minBy} from 'es-toolkit';

const BLOCK_METERS = 120;
const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_METERS);

/** Blocks east and north of a town's centre, along its streets. */
export type Spot = [east: number, north: number];

export interface Town {
    name: string;
    center: Point;
    /** How far the street grid is turned from north, in degrees. */
    tilt: number;
    /** Blocks from the centre to the edge. */
    reach: number;
    /** Blocks from the centre east to the middle of the river. */
    riverAt: number;
    parks: [southWest: Spot, northEast: Spot][];
    /** Each by its middle. */
    neighbourhoods: Record<string, Spot>;
}

export const ALDERPORT: Town = {
    name: 'Alderport',
    center: {lat: 44.4503, lng: -123.1504},
    tilt: 14,
    reach: 19,
    riverAt: 4.6,
    neighbourhoods: {
        'Old Town': [0, 0],
        'Tanner Heights': [-1, 9],
        Eastbank: [10, 0],
        'Depot Quarter': [0, -9],
        Westgate: [-9, 0],
    },
    // prettier-ignore
    parks: [[[-3, -3], [-1, -1]], [[1, 4], [3, 5]], [[-9, 3], [-6, 7]], [[9, -6], [12, -4]], [[-2, -10], [1, -8]]],
};

export const FERNHILL: Town = {
    name: 'Fernhill',
    center: {lat: 44.5498, lng: -123.0497},
    tilt: -22,
    reach: 11,
    riverAt: -5,
    neighbourhoods: {'Chapel Green': [1, 3], 'Lower Weir': [-2, -5]},
    // prettier-ignore
    parks: [[[1, 1], [3, 3]], [[-2, -6], [1, -4]]],
};

export const TOWNS = [ALDERPORT, FERNHILL];
export const RIVER_HALF_WIDTH = 0.8;

export function pointAt({center, tilt}: Town, [east, north]: Spot): Point {
    const [sin, cos] = [Math.sin(toRadians(tilt)), Math.cos(toRadians(tilt))];
    const degrees = BLOCK_METERS / METERS_PER_DEGREE;
    const lat = center.lat + (east * sin + north * cos) * degrees;
    const lng = center.lng + ((east * cos - north * sin) * degrees) / Math.cos(toRadians(center.lat));
    return {lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6))};
}

export function neighbourhoodAt({neighbourhoods}: Town, [east, north]: Spot): string {
    return minBy(Object.entries(neighbourhoods), ([, middle]) => Math.hypot(east - middle[0], north - middle[1]))![0];
}

export function boxOf({center}: Town): Box {
    return boxAround(center, 0.06, 0.08);
}

export function riverEast({riverAt}: Town, north: number): number {
    return riverAt + 1.3 * Math.sin(north / 4);
}

export function isBuildable(town: Town, [east, north]: Spot): boolean {
    const inPark = town.parks.some(([[w, s], [e, n]]) => east > w && east < e && north > s && north < n);
    return !inPark && Math.abs(east - riverEast(town, north)) > RIVER_HALF_WIDTH + 0.3;
}

/** Where a new phone stands. */
export const DEFAULT_POSITION = ALDERPORT.center;

export const LANDMARKS = [
    {name: ALDERPORT.name, ...DEFAULT_POSITION},
    {name: 'Alderport, across the river', ...pointAt(ALDERPORT, [9, 1])},
    {name: FERNHILL.name, ...FERNHILL.center},
    {name: 'Open country', lat: 44.25, lng: -123.35},
];
