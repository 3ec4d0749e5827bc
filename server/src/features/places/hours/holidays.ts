import {iso1A2Code} from '@rapideditor/country-coder';
import {MS_PER_DAY, weekdayOfDay, yearOfDay, type DatedHours, type Point} from '@sevenish/contract';
// Imported, and not required on first use, because its CommonJS build fails on lunar calendars.
import Holidays from 'date-holidays';
import {memoize, once} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import {IANAZone} from 'luxon';

// A holiday that ends at sunset still takes up its day.
const SUNSET = 18 / 24;
const FRIDAY = 5;
// In UTC, the library's instants read as the place's own clock.
const OPTIONS = {types: ['public' as const], timezone: 'UTC'};

type Keeping = ReturnType<DatedHours['holidayOn']>;

const knownCountries = once(() => new Holidays().getCountries());

/** Whose holidays are kept at a point: a territory's own, such as Puerto Rico's, or else its country's. */
export function holidayCountryAt({lat, lng}: Point): string | null {
    const territory = iso1A2Code([lng, lat], {level: 'territory'});
    return territory && territory in knownCountries() ? territory : iso1A2Code([lng, lat]);
}

const nationalCalendar = memoize((country: string) => new Holidays(country, OPTIONS));

/** One calendar for all regions that a place may be in. We don't know its region, but its clock rules many out. */
const regionalCalendar = memoize((countryAndZone: string) => {
    const [country = '', timeZone = ''] = countryAndZone.split(' ');
    const offsetOf = (zone: string) => IANAZone.create(zone).offset(Date.UTC(2025, 0));
    const calendar = new Holidays(OPTIONS);
    for (const code of Object.keys(calendar.getStates(country) ?? {})) {
        const region = new Holidays(country, code);
        if (region.getTimezones().some(zone => offsetOf(zone) === offsetOf(timeZone))) {
            // The library's types leave out a rule's fields.
            const rules = region.getRules() as unknown as {rule: string; type: string}[];
            for (const {rule} of rules.filter(({type}) => type === 'public')) {
                calendar.setHoliday(rule, {name: rule, type: 'public'});
            }
        }
    }
    return calendar;
});

function daysIn(calendar: Holidays, year: number): {whole: number[]; touched: number[]} {
    const [whole, touched]: [number[], number[]] = [[], []];
    for (const {date, start, end, substitute} of calendar.getHolidays(year)) {
        const [from, to] = [start.getTime() / MS_PER_DAY, end.getTime() / MS_PER_DAY];
        for (let day = Date.parse(date.slice(0, 10)) / MS_PER_DAY; day < to; day++) {
            // Offices take that Friday off, but no bar shuts on New Year's Eve because the next day is a Saturday.
            const isBroughtForward = substitute && weekdayOfDay(day) === FRIDAY;
            (from <= day && day + SUNSET <= to && !isBroughtForward ? whole : touched).push(day);
        }
    }
    return {whole, touched};
}

const years = new LRUCache<string, Map<number, Keeping>>({
    max: 2_000,
    memoMethod(key) {
        const [country = '', timeZone, year] = key.split(' ');
        const national = daysIn(nationalCalendar(country), Number(year));
        const regional = daysIn(regionalCalendar(`${country} ${timeZone}`), Number(year));
        return new Map<number, Keeping>([
            ...[...regional.whole, ...regional.touched, ...national.touched].map(day => [day, 'perhaps'] as const),
            ...national.whole.map(day => [day, 'yes'] as const),
        ]);
    },
});

export function holidaysOf(country: string | null, timeZone: string): DatedHours['holidayOn'] {
    return day => (country ? years.memo(`${country} ${timeZone} ${yearOfDay(day)}`).get(day) : undefined);
}
