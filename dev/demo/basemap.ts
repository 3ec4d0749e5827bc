import {range} from 'es-toolkit';
import type {Feature, FeatureCollection} from 'geojson';
import {pointAt, RIVER_HALF_WIDTH, riverEast, TOWNS, type Spot, type Town} from './geography';

const BLOCKS_BETWEEN_MAIN_STREETS = 4;
const PARK_VERGE = 0.06;

function featuresOf(town: Town): Feature[] {
    const path = (spots: Spot[]) => spots.map(spot => pointAt(town, spot)).map(({lat, lng}) => [lng, lat]);
    const polygon = (layer: string, ...corners: Spot[]): Feature => ({
        type: 'Feature',
        properties: {layer},
        geometry: {type: 'Polygon', coordinates: [path([...corners, ...corners.slice(0, 1)])]},
    });
    const street = (kind: string, ...ends: Spot[]): Feature => ({
        type: 'Feature',
        properties: {layer: 'street', kind},
        geometry: {type: 'LineString', coordinates: path(ends)},
    });
    const grid = (kind: string, lines: number[], reach: number) =>
        lines.flatMap(at => [street(kind, [at, -reach], [at, reach]), street(kind, [-reach, at], [reach, at])]);
    const bank = (side: number) =>
        range(-12 * town.reach, 12 * town.reach)
            .map(quarter => quarter / 4)
            .map((north): Spot => [riverEast(town, north) + side, north]);

    const lines = range(-town.reach, town.reach + 1);
    const mainLines = lines.filter(at => at % BLOCKS_BETWEEN_MAIN_STREETS === 0);
    const parks = town.parks.map(([[west, south], [east, north]]) => {
        const [w, s, e, n] = [west + PARK_VERGE, south + PARK_VERGE, east - PARK_VERGE, north - PARK_VERGE];
        return polygon('park', [w, s], [e, s], [e, n], [w, n]);
    });
    // In drawing order: the river covers the lanes, and the main streets bridge it.
    return [
        ...grid('residential', lines, town.reach),
        ...parks,
        polygon('water', ...bank(RIVER_HALF_WIDTH), ...bank(-RIVER_HALF_WIDTH).reverse()),
        ...grid('primary', mainLines, town.reach + 2),
    ];
}

export function drawTowns(): FeatureCollection {
    return {type: 'FeatureCollection', features: TOWNS.flatMap(featuresOf)};
}
