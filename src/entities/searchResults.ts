import {
    CUISINES,
    describeOpenState,
    pluralise,
    type Cuisine,
    type PlaceCard,
    type PlaceSearch,
} from '@sevenish/contract';
import {countBy, orderBy} from 'es-toolkit';
import {formatOpenAt} from './filters';
import type {SearchScope} from './searchScope';

/** One search and its answer. */
export interface SearchResults {
    search: PlaceSearch;
    /** In the server's order, which starts from the centre of the box. */
    places: PlaceCard[];
    /** More places match than these. */
    cut: boolean;
    /** No name matched, so these are the similar ones. */
    approximate: boolean;
    /** The name had no match in the box, so these come from further off. */
    widened: boolean;
}

/** Drops the places whose opening, the one that the search asked about, is over. */
export function withoutClosed(results: SearchResults, now: Date): SearchResults {
    const places = results.places.filter(({openState, openStateThen}) => {
        const askedAbout = results.search.openNow ? openState : openStateThen;
        return !askedAbout || describeOpenState(askedAbout, now).kind === 'open';
    });
    return places.length < results.places.length ? {...results, places} : results;
}

function qualifier({search, widened}: SearchResults, scope: SearchScope | undefined): string {
    if (search.openAtLocal) {
        return `open ${formatOpenAt(search.openAtLocal)}`;
    }
    if (search.openNow) {
        return 'open now';
    }
    if (widened) {
        return 'in the wider area';
    }
    if (scope?.kind === 'area') {
        return `in ${scope.name}`;
    }
    return scope?.kind === 'nearby' ? 'nearby' : 'in this area';
}

/** Such as "42 places open now". */
export function headline(results: SearchResults, scope: SearchScope | undefined): string {
    const {length} = results.places;
    const [one, many] =
        results.search.q && !(results.approximate && length > 0) ? ['match', 'matches'] : ['place', 'places'];
    const count = results.cut ? `${length}+ ${many}` : `${length} ${pluralise(length, one, many)}`;
    return `${length === 0 ? `No ${many}` : count} ${qualifier(results, scope)}`;
}

/** Says why the places are not quite what was typed, when they aren't. */
export function caveat({search, places, approximate, widened}: SearchResults): string | undefined {
    if (approximate && places.length > 0) {
        return `Nothing matches “${search.q}”. Showing similar names.`;
    }
    return widened ? `No “${search.q}” was in view, so we looked farther.` : undefined;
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
