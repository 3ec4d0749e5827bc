import type {Point} from '@sevenish/contract';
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
const OTHER_KINDS =
    /\b(school|day ?care|child(ren)?|hospital|nursing|long term care|grocery|supermarket|pharmacy|gas station|warehouse|wholesale|manufacturer|commissary|bank|retail)s?\b/i;
const FOOD_KINDS = /restaurant|caf[eé]\b|\b(bar|pub)\b/i;
const INSTITUTION_NAMES =
    /\b((elementary|middle|high|charter|nursery) school|pre-?school|hospital|(senior|child ?care) center)$/i;

const CLOSED_STATUS = /^(closed|closed[ _](down|permanently)|permanently closed|out of business|inactive|defunct)$/i;
const CLOSED_NOTE = /[([](now )?closed\b[^)\]]*[)\]]|[-–] closed$|permanently closed|closed permanently/i;

/** OpenStreetMap says what each thing is. A table of restaurants usually doesn't, and is believed unless it objects. */
export function isFoodPlace({amenity, kind = '', name = ''}: Tags, fromOsm: boolean): boolean {
    if (fromOsm || amenity) {
        const amenities = amenity?.toLowerCase().split(';') ?? [];
        return amenities.some(value => FOOD_AMENITIES.includes(value.trim().replace(' ', '_').replace('é', 'e')));
    }
    return FOOD_KINDS.test(kind) || !(OTHER_KINDS.test(kind) || INSTITUTION_NAMES.test(name));
}

/** `opening_hours=closed` alone marks a pause, and `disused:amenity` beside `amenity` an earlier tenant. */
export function isClosedDown(tags: Tags, today: string): boolean {
    const {amenity, name = '', status = '', opening_hours: hours = '', end_date: endDate = ''} = tags;
    return (
        (!amenity && ['disused', 'abandoned', 'was', 'closed'].some(stage => tags[`${stage}:amenity`])) ||
        [tags.disused, tags.abandoned].some(value => /^(yes|y|true|1)$/i.test(value ?? '')) ||
        (/^\d{4}(-\d\d){0,2}$/.test(endDate) && endDate < today.slice(0, endDate.length)) ||
        CLOSED_STATUS.test(status) ||
        CLOSED_NOTE.test(name) ||
        /permanently/i.test(hours)
    );
}

/** A zero is what spreadsheets and geocoders leave when they found nothing. */
export function isOnEarth(position: Point | undefined): position is Point {
    const {lat = NaN, lng = NaN} = position ?? {};
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}
