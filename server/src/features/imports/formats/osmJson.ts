import {Readable} from 'node:stream';
import {wrapLongitude, type Point} from '@sevenish/contract';
import chain from 'stream-chain';
import {parser} from 'stream-json';
import {pick} from 'stream-json/filters/pick.js';
import {streamValues} from 'stream-json/streamers/stream-values.js';
import {UnreadableFile, type SourceRecord, type Tags} from '../sourceRecord';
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

/** The middle of the box round a flat list of longitudes and latitudes. */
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

function isWanted([key, index]: (string | number | null)[]): boolean {
    return key === 'remark' || ((key === 'elements' || key === 'features') && typeof index === 'number');
}

async function* wantedValues(text: AsyncIterable<string>): AsyncGenerator<{value: unknown}> {
    try {
        yield* chain([
            Readable.from(text, {highWaterMark: 1}),
            parser({streamValues: false}),
            pick({filter: isWanted}),
            streamValues(),
        ]);
    } catch (error) {
        throw new UnreadableFile(`The JSON is broken or truncated (${(error as Error).message}). Download it again.`);
    }
}

/** Reads Overpass JSON, or GeoJSON from overpass-turbo or osmium, one element at a time. */
export async function* readOsmJson(text: AsyncIterable<string>): AsyncGenerator<SourceRecord> {
    let row = 0;
    for await (const {value} of wantedValues(text)) {
        // Overpass reports running out of time or memory in a remark, after a list that looks whole.
        if (typeof value === 'string' && /error/i.test(value)) {
            throw new UnreadableFile(`Overpass gave only part of the answer (${value}). Run the query again.`);
        }
        if (typeof value !== 'string') {
            const item = Object(value) as OverpassElement | GeoJsonFeature;
            yield {row: ++row, ...('geometry' in item ? fromFeature(item) : fromElement(item))};
        }
    }
    if (row === 0) {
        throw new UnreadableFile('This JSON lists no Overpass "elements" and no GeoJSON "features".');
    }
}
