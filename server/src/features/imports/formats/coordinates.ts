import type {Point} from '@sevenish/contract';

const NUMBER = String.raw`(\d+(?:\.\d+)?(?:e[+-]?\d+)?|\.\d+)`;
const COORDINATE = new RegExp(`^[-+(nsew]?${NUMBER}(?:°(?:${NUMBER}['′](?:${NUMBER}(?:"|′′))?)?)?[-)nsew]?$`);

/** Reads 37.78, "37,78", (122.4), "122.4° W" and 37°46'48"N. Anything else is NaN. */
function readCoordinate(cell: string): number {
    const text = cell.normalize('NFKC').toLowerCase().replace(/^'|\s/g, '').replace(',', '.').replace(/[−–]/, '-');
    const [, degrees, minutes = 0, seconds = 0] = COORDINATE.exec(text) ?? [];
    const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
    return /^[-(]|-$|[sw]/.test(text) ? -size : size;
}

/** Portals write "POINT (lng lat)", or "(lat, lng)", often on a line after the address. */
function splitPosition(cell: string): (string | undefined)[] {
    const wellKnownText = /point\s*\(\s*(\S+)\s+([^\s)]+)/i.exec(cell);
    const pair = /(-?\d+\.\d+)\s*[,; ]\s*(-?\d+\.\d+)\)?$/.exec(cell);
    return wellKnownText ? [wellKnownText[2], wellKnownText[1]] : [pair?.[1], pair?.[2]];
}

export function readPosition(cells: {lat?: string; lng?: string; position?: string}): Point | undefined {
    const [lat, lng] = cells.lat && cells.lng ? [cells.lat, cells.lng] : splitPosition(cells.position ?? '');
    return lat && lng ? {lat: readCoordinate(lat), lng: readCoordinate(lng)} : undefined;
}
