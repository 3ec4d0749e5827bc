import type {Tags} from '../sourceRecord';
import {readDate} from './dates';
import {classifyName, type Verdict} from './permitNames';

export const FOOD_AMENITIES = [
    'restaurant',
    'cafe',
    'bar',
    'pub',
    'fast_food',
    'food_court',
    'ice_cream',
    'biergarten',
];

// Health departments also list the kitchens of institutions and shops, where nobody goes out to eat.
const OTHER_KINDS = [
    /\b(school|day ?care|child(ren|care)?|hospital|nursing|long term care|caring premise|assisted living|church)s?\b/i,
    /\b(grocery|supermarket|pharmacy|gas station|bank|retail(er)?|(convenience|liquor|hardware|clothing) store)s?\b/i,
    /\b(warehouse|wholesaler?|manufacturer|distributor|importer|grower|commissary|vending machine|salon|gym)s?\b/i,
];
// In California, Colorado and elsewhere, a restaurant's permit is for "retail food".
const FOOD_KINDS = /restaurant|caf(e\b|é)|\b(bar|pub|takeaway|fast food|retail food (establishment|facility))\b/i;
const NOT_PUBLIC = /^(private|no|members|employees)$/;

const OUT_OF_BUSINESS = /^out.of.business$/i;
const CLOSED_STATUS = /^(closed|closed.(down|permanently|for.good)|permanently.closed|inactive|defunct|revoked)$/i;
// The years 1, 1899, 1900 and 1970 are how databases write "no date".
const FIRST_REAL_END = '1971';
const CLOSED_NOTE = /[([](now )?closed\b[^)\]]*[)\]]|[-–] closed$|permanently closed|closed permanently/i;
// Further into a remark, the words may be about a patio or an earlier tenant.
const CLOSED_REMARK = /^(permanently closed|closed (permanently|for good))\b(?!\?)/i;

/** A map gives each thing's kind. A table usually doesn't, so its rows count as restaurants by default. */
export function classifyFoodPlace(
    {amenity, access = '', cuisine, kind = '', name = ''}: Tags,
    fromMap: boolean,
): Verdict {
    if (fromMap || amenity) {
        const isFood = (value: string) => FOOD_AMENITIES.includes(value.trim().replace(' ', '_').replace('é', 'e'));
        return amenity?.toLowerCase().split(';').some(isFood) && !NOT_PUBLIC.test(access) ? 'yes' : 'no';
    }
    if (FOOD_KINDS.test(kind)) {
        return 'yes';
    }
    return OTHER_KINDS.some(other => other.test(kind)) ? 'no' : classifyName(name, Boolean(cuisine));
}

/** `opening_hours=closed` alone marks a pause, and `disused:amenity` beside `amenity` an earlier tenant. */
export function isClosedDown(tags: Tags, today: string): boolean {
    const {amenity, name = '', status = '', result = '', opening_hours: hours = ''} = tags;
    const ended = readDate(tags.end_date) ?? '';
    return (
        (!amenity && ['disused', 'abandoned', 'was', 'closed'].some(stage => tags[`${stage}:amenity`])) ||
        [tags.disused, tags.abandoned].some(value => /^(yes|y|true|1)$/i.test(value ?? '')) ||
        (ended >= FIRST_REAL_END && ended < today.slice(0, ended.length)) ||
        [status, result].some(value => OUT_OF_BUSINESS.test(value)) ||
        CLOSED_STATUS.test(status) ||
        CLOSED_NOTE.test(name) ||
        [tags.description, tags.note].some(remark => CLOSED_REMARK.test(remark ?? '')) ||
        /permanently/i.test(hours)
    );
}

/** The name under which a place that has closed down was listed. */
export function withoutClosedNote(name: string): string {
    return name.replace(CLOSED_NOTE, '');
}

/** In a table with a row for each inspection. */
export function yearInspected({inspected}: Tags): number | undefined {
    return Number(readDate(inspected)?.slice(0, 4)) || undefined;
}
