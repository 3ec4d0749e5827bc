import type {Point} from '@sevenish/contract';
import {attempt, compact, memoize, snakeCase, without} from 'es-toolkit';
import type {SourceRecord, Tags} from '../sourceRecord';
import {readPosition} from './coordinates';
import {cuisineOfCategory, dietOfCategory, kindOfCategory} from './overtureCategories';

// In a labelled sample, 92% of the food places from here up were open, and 61% of those below.
const LEAST_CONFIDENCE = 0.6;

/** The columns that are read, nested or flattened. */
export const OVERTURE_COLUMN =
    /^(id|gers|name|primary|main|alternate|basic|categor|taxonomy|confidence|operating|address|street|freeform|locality|city|phone|website|brand|geom|wkt|bbox|lat|lon|lng|[xy]$)/i;

/** Each value under its path without the lists' indexes, so `addresses[0].freeform` is under `addresses_freeform`. */
type Fields = Map<string, string[]>;

const NAME_PATH = /(name|primary|value|common_\w+)$/;

const pathOf = memoize((key: string) => snakeCase(key.replace(/[._[]\d+\b|_\d+(?=_)/g, '')));

/** Exporters write a nested value as it is, as JSON in a string, or a map as a list of pairs. */
function unwrapped(value: unknown): unknown {
    if (typeof value === 'string' && /^(\{\s*".*\}|\[.*\])$/s.test(value)) {
        return attempt(() => JSON.parse(value))[1] ?? value.slice(1, -1).replaceAll("'", '').split(', ');
    }
    return Array.isArray(value) && value.length > 0 && value.every(Array.isArray) ? Object.fromEntries(value) : value;
}

function flatten(fields: Fields, path: string, given: unknown): void {
    const isBracketedName = NAME_PATH.test(path) && typeof given === 'string' && given.startsWith('[');
    const value = isBracketedName ? given : (unwrapped(given) ?? '');
    if (Array.isArray(value)) {
        value.forEach(item => flatten(fields, path, item));
    } else if (typeof value === 'object') {
        Object.entries(value).forEach(([key, item]) => flatten(fields, `${path}_${pathOf(key)}`, item));
    } else if (value !== '') {
        fields.set(path, [...(fields.get(path) ?? []), String(value)]);
    }
}

function fieldsOf(columns: object): Fields {
    const fields: Fields = new Map();
    for (const [column, value] of Object.entries(columns)) {
        if (OVERTURE_COLUMN.test(column)) {
            flatten(fields, pathOf(column), value);
        }
    }
    return fields;
}

/** Whether a row with these columns is one of Overture's places. */
export function isOverture(columns: string[]): boolean {
    const has = (pattern: RegExp) => columns.some(column => pattern.test(pathOf(column)));
    return (
        !has(/^amenity$/) &&
        (has(/^(names(_primary)?|basic_category|(taxonomy|categories)_primary)$/) ||
            (has(/^confidence$/) && has(/categor|^sources$/)))
    );
}

/** Any table may have a category and its geocoder's confidence, but not also one of Overture's long ids. */
export function isOvertureTable({id = '', tags}: SourceRecord): boolean {
    const columns = Object.keys(tags);
    const hasItsId = /^[\da-f]{32}$/.test(id.replaceAll('-', ''));
    return isOverture(hasItsId ? columns : without(columns, 'confidence', 'names'));
}

function positionOf(fields: Fields, first: (...paths: string[]) => string | undefined): Point | undefined {
    const [lng, lat] = fields.get('geometry_coordinates') ?? fields.get('geom_coordinates') ?? [];
    return (
        readPosition({
            lat: lat ?? first('lat', 'latitude', 'y'),
            lng: lng ?? first('lon', 'lng', 'long', 'longitude', 'x'),
            position: first('geometry', 'geom', 'wkt', 'geometry_wkt'),
        }) ?? readPosition({lat: first('bbox_ymin', 'bbox_miny'), lng: first('bbox_xmin', 'bbox_minx')})
    );
}

/** A confidence of 0 says that the place has gone. */
function statusTags(operating = '', confidence = '1'): Tags {
    if (/^(permanently.)?closed$/i.test(operating) || Number(confidence) === 0) {
        return {disused: 'yes'};
    }
    if (/closed/i.test(operating)) {
        return {doubt: 'paused'};
    }
    return Number(confidence) < LEAST_CONFIDENCE ? {doubt: 'unconfirmed'} : {};
}

/** One of Overture's places, in any of its schemas, with the tags that OpenStreetMap would give it. */
export function fromOverture(row: number, columns: object, position?: Point): SourceRecord {
    const fields = fieldsOf(columns);
    const all = (...paths: string[]) => paths.flatMap(path => fields.get(path) ?? []);
    const first = (...paths: string[]) => all(...paths)[0];
    const primary = first(
        ...['taxonomy', 'categories', 'category'].flatMap(name => [`${name}_primary`, `${name}_main`, name]),
        'primary_category',
        'main_category',
    );
    const categories = compact([primary, first('basic_category')]);
    const amenity = categories.map(kindOfCategory).find(Boolean);
    if (!amenity) {
        return {row, tags: {}};
    }
    const alternates = all('taxonomy_alternates', 'categories_alternate', 'alternate_categories');
    // Alternates are often guesses, so they count only where the main category says no more than "restaurant".
    const served = [
        ...categories,
        ...all('taxonomy_hierarchy').toReversed(),
        ...(/^(fast_food_)?restaurant$/.test(primary ?? '') ? alternates : []),
    ];
    const diet = dietOfCategory(primary ?? '');
    const tags: Tags = {
        amenity,
        name: first('names_primary', 'name', 'primary_name', 'name_primary', 'names_common_value'),
        alt_name: all('names_rules_value').join(';') || undefined,
        brand: first('brand_names_primary', 'brand_name', 'brand'),
        cuisine: served.filter(kindOfCategory).map(cuisineOfCategory).join(';'),
        'addr:full': first('addresses_freeform', 'address_freeform', 'freeform', 'address', 'street_address', 'street'),
        phone: all('phones', 'phone').join(';') || undefined,
        website: first('websites', 'website'),
        ...statusTags(first('operating_status'), first('confidence')),
        ...(diet && {[`diet:${diet}`]: 'yes'}),
    };
    for (const [path, [name]] of fields) {
        const language = /^names_common_([a-z]{2,3})(_|$)/.exec(path)?.[1];
        if (language) {
            tags[`name:${language}`] ??= name;
        }
    }
    return {row, id: first('id', 'gers_id'), position: position ?? positionOf(fields, first), tags};
}
