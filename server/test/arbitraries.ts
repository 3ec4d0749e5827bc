import {createHash} from 'node:crypto';
import {boxAround, wrapLongitude, type Box, type HoursRow} from '@sevenish/contract';
import {clamp, round} from 'es-toolkit';
import fc from 'fast-check';
import {DateTime} from 'luxon';

export const SEEDED = {seed: Number(process.env.TEST_SEED ?? 7)};

/** Bytes that look random, and are the same for the same seed. */
export function noise(length: number, seed = SEEDED.seed): Buffer {
    return createHash('shake128', {outputLength: length}).update(String(seed)).digest();
}

// A city, the date line, both poles, and where the equator meets the prime meridian.
const AWKWARD_SPOTS = [
    {lat: 40.7, lng: -73.95},
    {lat: -16.8, lng: 180},
    {lat: 90, lng: 0},
    {lat: -89.99, lng: 100},
    {lat: 0, lng: 0},
];

const offset = fc.integer({min: -40, max: 40});

/** Scattered at every scale round the awkward spots, and often exactly on one. */
export const anyPoint = fc
    .tuple(fc.constantFrom(...AWKWARD_SPOTS), fc.constantFrom(0, 0.00013, 0.0031, 0.071, 2.3), offset, offset)
    .map(([{lat, lng}, scale, north, east]) => ({
        lat: round(clamp(lat + north * scale, -90, 90), 6),
        lng: round(wrapLongitude(lng + east * scale), 6),
    }));

const size = fc.constantFrom(0, 0.01, 0.3, 5, 100, 359, 400);

export const anyBox = fc
    .tuple(anyPoint, size, size)
    .map(spec => boxAround(...spec).map(edge => round(edge, 6) + 0) as Box);

const anyTime = fc.constantFrom(
    '00:00',
    '00:30',
    '01:30',
    '02:00',
    '02:30',
    '03:00',
    '09:07',
    '17:00',
    '23:30',
    '23:59',
);

export const anyHours = fc.array(fc.record({weekday: fc.nat(6), opens: anyTime, closes: anyTime}), {maxLength: 10});

/** Among them, clocks that change by half an hour and clocks that change at midnight. */
export const anyTimeZone = fc.constantFrom(
    'America/New_York',
    'Europe/London',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
);

const CLOCK_CHANGE_DAYS = ['03-14', '03-28', '04-04', '09-05', '10-03', '10-31', '11-07'];

/** Within a few days of a change of clocks somewhere. */
export const anyMoment = fc
    .tuple(fc.constantFrom(...CLOCK_CHANGE_DAYS), fc.integer({min: -200, max: 140}), fc.constantFrom(0, -1, 421_000))
    .map(([day, halfHours, ms]) => new Date(Date.parse(`2027-${day}`) + halfHours * 1_800_000 + ms));

/** The rule in its plainest form: today's rows, and yesterday's that run past midnight. */
export function isOpenByTheRows(hours: HoursRow[], zone: string, at: Date): boolean {
    const local = DateTime.fromJSDate(at, {zone});
    const [today, time] = [local.weekday % 7, local.toISOTime()!.slice(0, 5)];
    return hours.some(({weekday, opens, closes}) => {
        const overnight = closes <= opens;
        return weekday === today
            ? opens <= time && (overnight || time < closes)
            : (weekday + 1) % 7 === today && overnight && time < closes;
    });
}
