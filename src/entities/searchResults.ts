import {
    CUISINES,
    describeOpenState,
    pluralise,
    readSearchText,
    withTypedFilters,
    type Cuisine,
    type PlaceCard,
    type PlaceSearch,
    type SearchResults as Reply,
} from '@sevenish/contract';
import {countBy, orderBy} from 'es-toolkit';
import {formatOpenAt} from './filters';
import {scopeOf, type SearchScope} from './searchScope';

/** One search and its answer. */
export interface SearchResults extends Pick<Reply, 'approximate' | 'within' | 'goTo' | 'leftOut'> {
    search: PlaceSearch;
    /** In the server's order, which starts from the centre of the box. */
    places: PlaceCard[];
    /** More places match than these. */
    cut: boolean;
    /** The words had no match in the box, so these come from further off. */
    widened: boolean;
}

/** False for words that only name filters, as "vegan with a patio" does. */
export function hasWordsToMatch({q = ''}: PlaceSearch): boolean {
    return readSearchText(q).words.length > 0;
}

/** The words have no true match in the box, and neither the filters nor a named locality explain that. */
export function deservesWiderLook({search, places, approximate, within, leftOut}: SearchResults): boolean {
    return hasWordsToMatch(search) && !within && (approximate || (places.length === 0 && !leftOut));
}

/** Drops the places that were open at the time searched for, but have closed since. */
export function withoutClosed(results: SearchResults, now: Date): SearchResults {
    const {openNow} = withTypedFilters(results.search);
    const places = results.places.filter(({openState, openStateThen}) => {
        const askedAbout = openNow ? openState : openStateThen;
        return !askedAbout?.isOpen || describeOpenState(askedAbout, now).kind === 'open';
    });
    return places.length < results.places.length ? {...results, places} : results;
}

function qualifier({search, within, widened}: SearchResults, scope: SearchScope | undefined): string {
    const where = within ? scopeOf(within) : scope;
    const allOpen = !search.unknown?.includes('hours');
    if (allOpen && search.openAtLocal) {
        return `open ${formatOpenAt(search.openAtLocal)}`;
    }
    if (allOpen && withTypedFilters(search).openNow) {
        return 'open now';
    }
    if (widened) {
        return 'in the wider area';
    }
    if (where && 'name' in where) {
        return `${where.kind === 'street' ? 'near' : 'in'} ${where.name}`;
    }
    return scope?.kind === 'nearby' ? 'nearby' : 'in this area';
}

/** Such as "42 places open now". */
export function headline(results: SearchResults, scope: SearchScope | undefined): string {
    const {length} = results.places;
    const named = hasWordsToMatch(results.search);
    const countsMatches = length > 0 ? named && !results.approximate : named || results.leftOut;
    const [one, many] = countsMatches ? ['match', 'matches'] : ['place', 'places'];
    const count = results.cut ? `${length}+ ${many}` : `${length} ${pluralise(length, one, many)}`;
    return `${length === 0 ? `No ${many}` : count} ${qualifier(results, scope)}`;
}

/** Says why the places are not quite what was asked for, when they aren't. */
export function caveat({search, places, approximate, widened}: SearchResults): string | undefined {
    if (approximate && places.length > 0) {
        return `Nothing matches “${search.q}” exactly, so these results are approximate.`;
    }
    if (widened) {
        return `No “${search.q}” was in view, so we looked farther.`;
    }
    const unrated = withTypedFilters(search).sort === 'rating' && places.length > 1 && places[0]!.ratingCount === 0;
    return unrated ? 'None of these has a rating yet, so the nearest come first.' : undefined;
}

/** Every cuisine, those that most of these places serve first. */
export function cuisinesByPopularity(places: readonly PlaceCard[]): Cuisine[] {
    const counts = countBy(
        places.flatMap(({cuisines}) => cuisines),
        cuisine => cuisine,
    );
    const counted = CUISINES.map(cuisine => ({cuisine, count: counts[cuisine] ?? 0}));
    return orderBy(counted, ['count'], ['desc']).map(({cuisine}) => cuisine);
}
