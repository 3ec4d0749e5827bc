import {attempt} from 'es-toolkit';
import {Unreadable} from '../../entities/takeout';
import {positionOf, type RawEntry} from './rawEntry';

/** The two layouts differ mostly in spelling: "Google Maps URL" became `google_maps_url`. */
function fieldsOf(value: unknown): Map<string, unknown> {
    const fields = typeof value === 'object' && value ? Object.entries(value) : [];
    return new Map(fields.map(([key, field]) => [key.toLowerCase().replace(/[ _]/g, ''), field]));
}

const textOf = (value: unknown) => (typeof value === 'string' ? value : '');

function entryOf(feature: Map<string, unknown>): RawEntry {
    const location = fieldsOf(fieldsOf(feature.get('properties')).get('location'));
    const coordinates = fieldsOf(feature.get('geometry')).get('coordinates');
    return {
        name: textOf(location.get('name') ?? location.get('businessname')),
        address: textOf(location.get('address')),
        position: Array.isArray(coordinates) ? positionOf(coordinates[1], coordinates[0]) : undefined,
        isBusiness: true,
    };
}

/** Reviews have the same layout, and labelled places such as Home have no link. */
function isStarred(feature: Map<string, unknown>): boolean {
    const properties = fieldsOf(feature.get('properties'));
    return properties.has('googlemapsurl') && ![...properties.keys()].some(key => /rating|review/.test(key));
}

/** Reads Takeout's starred places. Undefined for any other JSON. */
export function jsonEntries(fileName: string, text: string): RawEntry[] | undefined {
    const [error, json] = attempt((): unknown => JSON.parse(text));
    if (error) {
        throw new Unreadable(`“${fileName}” is damaged or cut short: it isn’t valid JSON. Download it again.`);
    }
    const features = fieldsOf(json).get('features');
    return Array.isArray(features) ? features.map(fieldsOf).filter(isStarred).map(entryOf) : undefined;
}
