import type {Point} from '@sevenish/contract';
import {isOnEarth} from '../normalisers/positions';

const NUMBER = String.raw`(\d+(?:\.\d+)?(?:e[+-]?\d+)?|\.\d+)`;
const COORDINATE = new RegExp(`^[-+(nsew]?${NUMBER}(?:°(?:${NUMBER}['′](?:${NUMBER}(?:"|′′))?)?)?[-)nsew]?$`);

/** Reads 37.78, "37,78", (122.4), "122.4° W" and 37°46'48"N. Anything else is NaN. */
export function readCoordinate(cell: string): number {
    const text = cell.normalize('NFKC').toLowerCase().replace(/^'|\s/g, '').replace(',', '.').replace(/[−–]/, '-');
    const [, degrees, minutes = 0, seconds = 0] = COORDINATE.exec(text) ?? [];
    const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
    return /^[-(]|-$|[sw]/.test(text) ? -size : size;
}

/** Portals write "POINT (lng lat)", a GeoJSON point, or "(lat, lng)", often on a line after the address. */
function splitPosition(cell: string): (string | undefined)[] {
    const geometry =
        /point\s*\(\s*(\S+)\s+([^\s)]+)/i.exec(cell) ?? /coordinates\W+?\[\s*([-\d.]+),\s*([-\d.]+)/.exec(cell);
    const pair = /(-?\d+[.,]\d+)\s*[,; ]\s*(-?\d+[.,]\d+)\)?$/.exec(cell);
    return geometry ? [geometry[2], geometry[1]] : [pair?.[1], pair?.[2]];
}

/** X and Y are often a surveyor's feet or metres, with the degrees in another column. */
export function readPosition(cells: {lat?: string; lng?: string; position?: string}): Point | undefined {
    const read = (lat = '', lng = '') => [{lat: readCoordinate(lat), lng: readCoordinate(lng)}].find(isOnEarth);
    return read(cells.lat, cells.lng) ?? read(...splitPosition(cells.position ?? ''));
}
