import type {Tags} from '../sourceRecord';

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
const FOOD_KINDS = /restaurant|caf(e\b|é)|\b(bar|pub|retail food (establishment|facility))\b/i;
const INSTITUTION_NAMES =
    /\b((elementary|middle|high|charter|nursery) school|pre-?school|hospital|(senior|child ?care) center)$/i;
// Weaker signs, for a row with no cuisine and nothing in its name that speaks of eating out.
const OTHER_NAMES = [
    /(?<!\b(on|at|old) )\b(schools?|church)(, the)?$/i,
    /\b(liquors?|grocery|pharmacy|car ?wash|commissary|chevron|walgreens|safeway)( #? ?\d+)?(, (the|inc\.?))?$/i,
    /\b(elementary|high school|hospital|medical (center|ctr)|convalescent|senior|supermarket)\b/i,
    /\b(employee.*cafeteria|banquet kitchen)\b/i,
];
const FOOD_NAMES = /restaurant|caf(f?e\b|é)|\b(bar|pub|deli|grill|coffee|pizza|taqueria|bakery|bistro|diner|sushi)\b/i;

const OUT_OF_BUSINESS = /^out.of.business$/i;
const CLOSED_STATUS = /^(closed|closed.(down|permanently|for.good)|permanently.closed|inactive|defunct|revoked)$/i;
// 1900 and 1970 are how databases write "no date".
const END_DATE = /\b(?!1900|1970)(19|20)\d\d(-\d\d){0,2}(?!\d)/;
const CLOSED_NOTE = /[([](now )?closed\b[^)\]]*[)\]]|[-–] closed$|permanently closed|closed permanently/i;

/** OpenStreetMap says what each thing is. A table of restaurants usually doesn't, and is believed unless it objects. */
export function isFoodPlace({amenity, cuisine, kind = '', name = ''}: Tags, fromOsm: boolean): boolean {
    if (fromOsm || amenity) {
        const amenities = amenity?.toLowerCase().split(';') ?? [];
        return amenities.some(value => FOOD_AMENITIES.includes(value.trim().replace(' ', '_').replace('é', 'e')));
    }
    const namedOtherwise =
        INSTITUTION_NAMES.test(name) ||
        (!cuisine && !FOOD_NAMES.test(name) && OTHER_NAMES.some(other => other.test(name)));
    return FOOD_KINDS.test(kind) || !(namedOtherwise || OTHER_KINDS.some(other => other.test(kind)));
}

/** `opening_hours=closed` alone marks a pause, and `disused:amenity` beside `amenity` an earlier tenant. */
export function isClosedDown(tags: Tags, today: string): boolean {
    const {amenity, name = '', status = '', result = '', opening_hours: hours = ''} = tags;
    // Of a date such as 01/02/2024, only the year is certain.
    const [ended] = END_DATE.exec(tags.end_date ?? '') ?? [];
    return (
        (!amenity && ['disused', 'abandoned', 'was', 'closed'].some(stage => tags[`${stage}:amenity`])) ||
        [tags.disused, tags.abandoned].some(value => /^(yes|y|true|1)$/i.test(value ?? '')) ||
        (ended !== undefined && ended < today.slice(0, ended.length)) ||
        [status, result].some(value => OUT_OF_BUSINESS.test(value)) ||
        CLOSED_STATUS.test(status) ||
        CLOSED_NOTE.test(name) ||
        /permanently/i.test(hours)
    );
}

/** In a table with a row for each inspection. */
export function yearInspected({inspected = ''}: Tags): number | undefined {
    return Number(/\b(19|20)\d\d/.exec(inspected)?.[0]) || undefined;
}
