import {
    placeSearchSchema,
    readSearchText,
    withoutChips,
    withTypedFilters,
    type Sort,
    type TypedFilter,
} from '@sevenish/contract';
import {difference, intersection, isEqual, isSubset, omit} from 'es-toolkit';
import {detailsAskedBy, withFilters, type Filters} from './filters';

/** What is searched for. The words can name filters and an order too, beside those that were chosen outright. */
export interface SearchTerms {
    words: string;
    filters: Filters;
    sort?: Sort;
}

export const searchWordsSchema = placeSearchSchema.pick(['q']);

function typedIn(words: string): TypedFilter {
    return withTypedFilters({}, readSearchText(words).chips);
}

function keepingChips(words: string, keeps: (filter: TypedFilter) => boolean): string {
    const cut = readSearchText(words).chips.filter(({filter}) => !keeps(filter));
    return cut.length > 0
        ? withoutChips(
              words,
              cut.map(({label}) => label),
          )
        : words;
}

/** The typed and the chosen filters together, as Refine shows them. */
export function filtersInForce({words, filters}: SearchTerms): Filters {
    return omit(withTypedFilters(filters, readSearchText(words).chips), ['sort']);
}

/** Leaves out whatever was chosen that the words repeat or overrule, so that each filter has one chip. */
export function reconcile({words, filters, sort}: SearchTerms): SearchTerms {
    const {sort: typedSort, ...typed} = typedIn(words);
    const chosen = withFilters(omit(filters, Object.keys(typed) as (keyof Filters)[]), {
        amenities: difference(filters.amenities ?? [], typed.amenities ?? []),
        openAtLocal: typed.openNow ? undefined : filters.openAtLocal,
        unknown: intersection(filters.unknown ?? [], detailsAskedBy({...filters, ...typed})),
    });
    return {words, filters: chosen, sort: typedSort ? undefined : sort};
}

/** Applies these filters, and removes any typed words that contradict them. */
export function withFiltersInForce({words, sort}: SearchTerms, filters: Filters): SearchTerms {
    const agrees = (typed: TypedFilter) =>
        typed.amenities
            ? isSubset(filters.amenities ?? [], typed.amenities)
            : typed.sort !== undefined || isEqual({...filters, ...typed}, filters);
    return reconcile({words: keepingChips(words, agrees), filters, sort});
}

export function sortInForce({words, sort}: SearchTerms): Sort {
    return typedIn(words).sort ?? sort ?? 'distance';
}

/** The default order, Nearest, is omitted, so that equal choices make equal requests. */
export function withSort({words, filters}: SearchTerms, sort: Sort): SearchTerms {
    return {words: keepingChips(words, typed => !typed.sort), filters, sort: sort === 'distance' ? undefined : sort};
}

/** What is still searched for on going to a locality that the words named. */
export function wordsOnArrival(words: string): string {
    const {where, chips} = readSearchText(words);
    return where?.rest ?? chips.map(({phrase}) => phrase).join(' ');
}
