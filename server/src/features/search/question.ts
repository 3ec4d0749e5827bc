import {boxCenter, readSearchText, withoutChips, type PlaceSearch, type SearchReading} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import type {Filter} from './filters';
import {refinements, typedDemand, type Times} from './refinements';
import {TEXT_FILTERS} from './text/textFilters';

/** A search with its text read and its times worked out. */
export interface Question extends SearchReading {
    search: PlaceSearch;
    times: Times;
}

function timeAskedAbout({bbox, openAt, openAtLocal}: PlaceSearch): Date | undefined {
    if (openAtLocal) {
        return DateTime.fromISO(openAtLocal, {zone: timeZoneAt(boxCenter(bbox))}).toJSDate();
    }
    return openAt ? new Date(openAt) : undefined;
}

export function questionOf(search: PlaceSearch, now: Date): Question {
    const {chips, words, where} = readSearchText(search.q ?? '');
    return {search, chips, words, where, times: {now, then: timeAskedAbout(search)}};
}

/** `level` indexes TEXT_FILTERS. Undefined when the text gives that level nothing to forgive. */
export function filtersOf({search, chips, words, times}: Question, level: number): Filter[] | undefined {
    const byText = search.q && TEXT_FILTERS[level]!({text: search.q, words, demand: typedDemand(search, chips)});
    if (byText) {
        return [byText, ...refinements(search, chips, times)];
    }
    return level === 0 ? refinements(search, chips, times) : undefined;
}

export function isFiltered({search, chips, times}: Question): boolean {
    return chips.some(chip => !chip.filter.sort) || refinements(search, [], times).length > 0;
}

/** The same words in the same box. */
export function unfiltered({search: {bbox, q}, times}: Question): Question {
    return questionOf({bbox, q: q && withoutChips(q)}, times.now);
}
