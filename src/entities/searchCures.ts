import {MAX_COUNTED, pluralise, THIN_RESULT, withTypedFilters, type Detail} from '@sevenish/contract';
import {isEqual} from 'es-toolkit';
import {countFilters, formatOpenAt, toggled, withFilters} from './filters';
import {deservesWiderLook, hasWordsToMatch, type SearchResults} from './searchResults';
import {widerBox, type SearchScope} from './searchScope';
import {filtersInForce, withFiltersInForce, type SearchTerms} from './searchTerms';

export const UNKNOWN_WORDING: Record<Detail, {lack: string; noneKnown: string}> = {
    hours: {lack: 'unknown hours', noneKnown: 'lists its hours'},
    price: {lack: 'unknown prices', noneKnown: 'has a price'},
    rating: {lack: 'no rating yet', noneKnown: 'has a rating'},
    amenities: {lack: 'unknown amenities', noneKnown: 'lists that amenity'},
};

/** A change of terms or of scope that would list more places. */
export type Cure = {title: string} & (
    {kind: 'unknown' | 'later' | 'filters'; terms: Partial<SearchTerms>} | {kind: 'wider'; scope: SearchScope}
);

const counted = (count: number) => `${count.toLocaleString('en-US')}${count >= MAX_COUNTED ? '+' : ''}`;

/** Why there are no places, or no more. */
export function reasonFor(results: SearchResults, terms: SearchTerms): string | undefined {
    const {search, places, cut, leftOut, within, goTo = []} = results;
    const named = hasWordsToMatch(search);
    const lacking = leftOut?.unknown.find(({noneKnown}) => noneKnown);
    if (lacking) {
        return `No ${named ? 'matching ' : ''}place here ${UNKNOWN_WORDING[lacking.detail].noneKnown} yet.`;
    }
    if (cut) {
        const first = withTypedFilters(search).sort === 'rating' ? 'best rated' : 'closest';
        return `Only the ${first} places are listed. Narrow the search, or look somewhere else, to see others.`;
    }
    if (places.length > 0) {
        return undefined;
    }
    if (leftOut) {
        return !named && isEqual(filtersInForce(terms), {happyHour: true})
            ? 'We know of no happy hour here right now.'
            : `Your filters hide ${counted(leftOut.count)} ${pluralise(leftOut.count, 'place')}.`;
    }
    if (!named) {
        return 'Nothing is listed right here. To look somewhere else, type its name.';
    }
    if (within) {
        return `No place matches “${search.q}”.`;
    }
    return goTo.length > 0
        ? undefined
        : `No place around here matches “${search.q}”. Check the spelling, or try fewer words.`;
}

/** For an empty or thin result, the smallest change first. */
export function curesFor(results: SearchResults, terms: SearchTerms): Cure[] {
    const {search, places, leftOut, within, widened} = results;
    const {filters} = terms;
    const cures: Cure[] = (leftOut?.unknown ?? [])
        .filter(({count}) => count > 0)
        .map(({detail, count}) => ({
            kind: 'unknown',
            title: `Show ${counted(count)} ${pluralise(count, 'place')} with ${UNKNOWN_WORDING[detail].lack}`,
            terms: {filters: {...filters, unknown: toggled(search.unknown ?? [], detail)}},
        }));

    const unfiltered = {kind: 'filters', terms: withFiltersInForce(terms, {})} as const;
    if (leftOut?.later) {
        const {count, openAtLocal} = leftOut.later;
        const then = withFilters(filtersInForce(terms), {openNow: false, openAtLocal});
        cures.push({
            kind: 'later',
            title: `Show ${counted(count)} with happy hour ${formatOpenAt(openAtLocal)}`,
            // Typed filters become chosen ones, so that the field stops saying "now".
            terms: withFiltersInForce(unfiltered.terms, then),
        });
    }
    if (places.length === 0 && countFilters(filtersInForce(terms)) > 0) {
        cures.push({...unfiltered, title: 'No places match — clear filters'});
    } else if (leftOut && !leftOut.unknown.some(({count}) => count === leftOut.count)) {
        cures.push({...unfiltered, title: `${counted(leftOut.count)} more without your filters`});
    }

    const box = widerBox(search.bbox);
    if (box && places.length < THIN_RESULT && !within && !widened && !deservesWiderLook(results)) {
        cures.push({kind: 'wider', title: 'Search a wider area', scope: {kind: 'area', name: 'the wider area', box}});
    }
    return cures;
}
