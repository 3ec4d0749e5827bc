import {wrapLongitude, type Point} from '@sevenish/contract';
import type {SourceRecord, Tags} from '../sourceRecord';
import {readCoordinate} from './coordinates';

interface LatLon {
    lat?: number;
    lon?: number;
}

interface OverpassElement extends LatLon {
    type?: 'node' | 'way' | 'relation';
    id?: number;
    center?: LatLon;
    bounds?: {minlat: number; minlon: number; maxlat: number; maxlon: number};
    tags?: object;
}

interface GeoJsonFeature {
    id?: string | number;
    geometry: {coordinates?: unknown[]} | null;
    properties?: {'@type'?: string; '@id'?: string | number; type?: string; id?: string | number; tags?: object} | null;
}

const ELEMENT_TYPES: Record<string, string> = {n: 'node', w: 'way', r: 'relation'};

function textTags(properties: object): Tags {
    const entries = Object.entries(properties).filter(([, value]) => typeof value !== 'object');
    return Object.fromEntries(entries.map(([key, value]) => [key, String(value)]));
}

/** The middle of the box around a flat list of longitudes and latitudes. */
function middleOf(given: unknown[]): Point | undefined {
    // JSON that was converted from a table has its numbers in quotes.
    const numbers = given.map(value => (typeof value === 'string' ? readCoordinate(value) : value));
    if (numbers.length < 2 || !numbers.every(number => typeof number === 'number')) {
        return undefined;
    }
    const middle = (values: number[]) =>
        (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
    // Measured from the first corner, so that an outline across the date line stays small.
    const origin = numbers[0] as number;
    const eastward = middle(numbers.filter((_, index) => index % 2 === 0).map(lng => wrapLongitude(lng - origin)));
    return {
        lat: middle(numbers.filter((_, index) => index % 2 === 1)),
        lng: eastward === 0 ? origin : wrapLongitude(origin + eastward),
    };
}

function withoutAltitudes(coordinates: unknown): unknown[] {
    if (!Array.isArray(coordinates)) {
        return [];
    }
    return Array.isArray(coordinates[0]) ? coordinates.flatMap(withoutAltitudes) : coordinates.slice(0, 2);
}

function fromElement(element: OverpassElement): Omit<SourceRecord, 'row'> {
    const {type, id, center = element, bounds, tags} = element;
    const corners = bounds ? [bounds.minlon, bounds.minlat, bounds.maxlon, bounds.maxlat] : [center.lon, center.lat];
    return {
        id: id === undefined ? undefined : `${type}/${id}`,
        position: middleOf(corners),
        tags: textTags(tags ?? {}),
    };
}

/** Each exporter spells the id its own way. All become Overpass's, so that the formats can be imported over each other. */
function osmId({id, properties}: GeoJsonFeature): string | undefined {
    const value = String(properties?.['@id'] ?? id ?? properties?.id);
    const spelled = /^\d+$/.test(value) ? `${properties?.['@type'] ?? properties?.type}/${value}` : value;
    const [, letter = '', number] = /^([nwra])(?:ode\/|ay\/|elation\/)?(\d+)$/.exec(spelled) ?? [];
    if (letter === 'a') {
        // osmium numbers an area as twice its way's id, or twice its relation's plus one.
        return `${Number(number) % 2 ? 'relation' : 'way'}/${Math.floor(Number(number) / 2)}`;
    }
    return number && `${ELEMENT_TYPES[letter]}/${number}`;
}

function fromFeature(feature: GeoJsonFeature): Omit<SourceRecord, 'row'> {
    return {
        id: osmId(feature),
        position: middleOf(withoutAltitudes(feature.geometry?.coordinates)),
        tags: textTags({...feature.properties, ...feature.properties?.tags}),
    };
}

/** An element of Overpass JSON, or a feature of GeoJSON from overpass-turbo or osmium. */
export function fromOsmJson(row: number, item: OverpassElement | GeoJsonFeature): SourceRecord {
    return {row, ...('geometry' in item ? fromFeature(item) : fromElement(item))};
}
