import {
    AMENITY_LABELS,
    CUISINE_LABELS,
    DETAILS,
    formatClockTime,
    formatPriceLevel,
    MAX_STARS,
    nearDayLabel,
    type Detail,
    type PlaceSearch,
} from '@sevenish/contract';
import {omit, pickBy, range, xor} from 'es-toolkit';
import {DateTime} from 'luxon';

const HOURS_FILTERS = ['openNow', 'openAtLocal', 'openLate', 'happyHour'] as const;

export const HOURS_SWITCHES = [
    {value: 'openLate', title: 'Open late'},
    {value: 'happyHour', title: 'Happy hour'},
] as const;

/** Only what is set has a key, so that equal choices make equal requests. */
export type Filters = Pick<
    PlaceSearch,
    (typeof HOURS_FILTERS)[number] | 'minRating' | 'price' | 'cuisine' | 'amenities' | 'unknown'
>;

export const FILTER_TITLES = {
    hours: 'Hours',
    minRating: 'Rating',
    price: 'Price',
    cuisine: 'Cuisine',
    amenities: 'Amenities',
} as const;
export type FilterTopic = keyof typeof FILTER_TITLES;

export const FILTER_TOPICS = Object.keys(FILTER_TITLES) as FilterTopic[];

export const RATING_STEPS = [1, 2, 3, 4, 4.5, 5];

const DAYS_AHEAD = 7;
const DINNER_HOUR = 19;

const wallClockOf = (moment: DateTime) => moment.toFormat("yyyy-MM-dd'T'HH:mm");
const hasPassed = (openAtLocal: string, now: DateTime) => openAtLocal < wallClockOf(now);

export function withFilters(filters: Filters, change: Filters): Filters {
    return pickBy({...filters, ...change}, value => (Array.isArray(value) ? value.length > 0 : Boolean(value)));
}

export function withoutTopic(filters: Filters, topic: FilterTopic): Filters {
    return topic === 'hours' ? omit(filters, HOURS_FILTERS) : omit(filters, [topic]);
}

export function toggled<T>(values: readonly T[], value: T): T[] {
    return xor(values, [value]).sort();
}

export function countFilters(filters: Filters): number {
    return Object.keys(omit(filters, ['unknown'])).length;
}

/** The details that must be known about a place for it to pass these filters. */
export function detailsAskedBy(filters: Filters): Detail[] {
    const {price, minRating: rating, amenities} = filters;
    const asked = {hours: HOURS_FILTERS.some(name => filters[name]), price, rating, amenities};
    return DETAILS.filter(detail => asked[detail]);
}

export function formatMinRating(stars: number): string {
    return stars === MAX_STARS ? `${stars} stars` : `${stars}+ stars`;
}

/** Seven this evening, or tomorrow once that has passed. */
export function nextDinnerTime(now: DateTime): string {
    const day = now.hour < DINNER_HOUR ? now : now.plus({days: 1});
    return `${day.toISODate()}T${DINNER_HOUR}:00`;
}

/** A time that is over for today means tomorrow's: in the evening, 12:30 AM is tonight. */
export function withTime(openAtLocal: string, time: string, now: DateTime): string {
    const chosen = `${openAtLocal.split('T')[0]}T${time}`;
    return hasPassed(chosen, now) ? `${now.plus({days: 1}).toISODate()}T${time}` : chosen;
}

/** A time that has passed on that day becomes the next half hour. */
export function withDay(openAtLocal: string, day: string, now: DateTime): string {
    const chosen = `${day}T${openAtLocal.split('T')[1]}`;
    const nextHalfHour = now.plus({minutes: 30 - (now.minute % 30)});
    return hasPassed(chosen, now) ? wallClockOf(DateTime.min(nextHalfHour, now.endOf('day'))) : chosen;
}

/** Once the time that was asked about has passed, Open at is Open now. */
export function filtersAt(filters: Filters, now: DateTime): Filters {
    const isOver = filters.openAtLocal && hasPassed(filters.openAtLocal, now);
    return isOver ? withFilters(filters, {openAtLocal: undefined, openNow: true}) : filters;
}

export function comingDays(now: DateTime): {value: string; title: string}[] {
    return range(DAYS_AHEAD).map(days => {
        const day = now.plus({days});
        return {value: day.toFormat('yyyy-MM-dd'), title: nearDayLabel(days) ?? day.toFormat('ccc')};
    });
}

/** Such as "Fri 7 PM". */
export function formatOpenAt(openAtLocal: string): string {
    const wallClock = DateTime.fromISO(openAtLocal, {zone: 'utc'});
    return `${wallClock.toFormat('ccc')} ${formatClockTime(wallClock.toFormat('HH:mm'))}`;
}

function firstAndCount([first, ...others]: string[]): string | undefined {
    return others.length > 0 ? `${first} +${others.length}` : first;
}

/** What each topic is set to, in few enough words for a chip. */
export function summarizeFilters(filters: Filters): Record<FilterTopic, string | undefined> {
    const {openAtLocal, minRating, price, cuisine, amenities} = filters;
    return {
        hours: openAtLocal && `Open ${formatOpenAt(openAtLocal)}`,
        minRating: minRating ? formatMinRating(minRating) : undefined,
        price: price?.map(formatPriceLevel).join(', '),
        cuisine: cuisine && firstAndCount(cuisine.map(each => CUISINE_LABELS[each])),
        amenities: amenities && firstAndCount(amenities.map(each => AMENITY_LABELS[each])),
    };
}
