import {boxCenter, readSearchText, withoutChips, type PlaceSearch, type SearchReading} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {DateTime} from 'luxon';
import type {Context} from '../../platform/context';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import {allAreas} from '../areas';
import {allOf, type Filter} from './filters';
import type {PlaceIndex} from './placeIndex/PlaceIndex';
import {chipFilters, refinements, type Times} from './refinements';
import {reworded} from './text/rewording';
import {exactFilter, misspeltFilter, misspeltPieceFilter, spareWordFilter, type Typed} from './text/textFilters';

/** A search with its text read and its times worked out. */
export interface Question extends SearchReading {
    index: PlaceIndex;
    search: PlaceSearch;
    times: Times;
}

function timeAskedAbout({bbox, openAt, openAtLocal}: PlaceSearch): Date | undefined {
    if (openAtLocal) {
        return DateTime.fromISO(openAtLocal, {zone: timeZoneAt(boxCenter(bbox))}).toJSDate();
    }
    return openAt ? new Date(openAt) : undefined;
}

export function questionOf(index: PlaceIndex, search: PlaceSearch, now: Date): Question {
    const {chips, words, where} = readSearchText(search.q ?? '');
    return {index, search, chips, words, where, times: {now, then: timeAskedAbout(search)}};
}

function typedOf({index, search}: Question, text: string, {words, chips}: SearchReading): Typed {
    return {index, text, words, ofChips: chipFilters(index, search, chips)};
}

async function rewordedFilter({text}: Typed, context: Context, question: Question): Promise<Filter | undefined> {
    const meant = reworded(text, question.search.bbox, await allAreas(context.db));
    return meant ? exactFilter(typedOf(question, meant, readSearchText(meant))) : undefined;
}

/** The ways of matching a text, the strictest first. */
export const TEXT_FILTERS = [exactFilter, misspeltFilter, misspeltPieceFilter, rewordedFilter, spareWordFilter];

/** `level` indexes TEXT_FILTERS. Undefined when the text gives that level nothing to forgive. */
export async function filterOf(context: Context, question: Question, level: number): Promise<Filter | undefined> {
    const {index, search, chips, times} = question;
    const byText = search.q && (await TEXT_FILTERS[level]!(typedOf(question, search.q, question), context, question));
    return byText || level === 0 ? allOf(compact([byText, ...refinements(index, search, chips, times)])) : undefined;
}

export function isFiltered({index, search, chips, times}: Question): boolean {
    return chips.some(chip => !chip.filter.sort) || refinements(index, search, [], times).length > 0;
}

/** The same words in the same box. */
export function unfiltered({index, search: {bbox, q}, times}: Question): Question {
    return questionOf(index, {bbox, q: q && withoutChips(q)}, times.now);
}
