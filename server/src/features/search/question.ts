import {boxCenter, readSearchText, withoutChips, type PlaceSearch, type SearchReading} from '@sevenish/contract';
import {DateTime} from 'luxon';
import type {Context} from '../../platform/context';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import {allAreas} from '../areas';
import type {Filter} from './filters';
import {refinements, typedDemand, type Times} from './refinements';
import {reworded} from './text/rewording';
import {exactFilter, misspeltFilter, spareWordFilter, type Typed} from './text/textFilters';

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

function typedOf(text: string, search: PlaceSearch, {words, chips}: SearchReading): Typed {
    return {text, words, demand: typedDemand(search, chips)};
}

async function rewordedFilter({text}: Typed, context: Context, search: PlaceSearch): Promise<Filter | undefined> {
    const meant = reworded(text, search.bbox, await allAreas(context.db));
    return meant ? exactFilter(typedOf(meant, search, readSearchText(meant))) : undefined;
}

/** The ways of matching a text, the strictest first. */
export const TEXT_FILTERS = [exactFilter, misspeltFilter, rewordedFilter, spareWordFilter];

/** `level` indexes TEXT_FILTERS. Undefined when the text gives that level nothing to forgive. */
export async function filtersOf(context: Context, question: Question, level: number): Promise<Filter[] | undefined> {
    const {search, chips, times} = question;
    const byText = search.q && (await TEXT_FILTERS[level]!(typedOf(search.q, search, question), context, search));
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
