import {topicOf, withTypedFilters, type PlaceSearch, type SearchChip, type TypedFilter} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import {wordsOf} from '../../platform/text/words';
import {allOf, anyOf, filterBy, NO_PLACE, not, type Filter} from './filters';
import {happyHourFilter, openAtFilter, openLateFilter, unknownHoursFilter} from './hoursFilters';
import type {PlaceIndex} from './placeIndex/PlaceIndex';
import {
    amenityTag,
    cuisineTag,
    lackTag,
    NO_PRICE_TAG,
    NO_RATING_TAG,
    priceTag,
    ratingTagsFrom,
} from './placeIndex/tags';
import {cuisinesNamed} from './text/cuisinesNamed';
import {exactPiece} from './text/namePieces';

export interface Times {
    now: Date;
    /** The time that the search asks about, if it does. */
    then?: Date;
}

// Tags tell ratings apart only by half stars.
function ratedFrom(index: PlaceIndex, stars: number): Filter {
    return filterBy(place => place.ratingAvg >= stars, index.withTag(ratingTagsFrom(stars)).among);
}

function detailFilters(index: PlaceIndex, asked: TypedFilter, {unknown = []}: PlaceSearch): Filter[] {
    const {price, minRating, amenities = []} = asked;
    return compact([
        price?.length && index.withTag([...price.map(priceTag), ...(unknown.includes('price') ? [NO_PRICE_TAG] : [])]),
        minRating &&
            anyOf([ratedFrom(index, minRating), index.withTag(unknown.includes('rating') ? [NO_RATING_TAG] : [])]),
        ...uniq(amenities).map(amenity =>
            unknown.includes('amenities')
                ? not(index.withTag([lackTag(topicOf(amenity))]))
                : index.withTag([amenityTag(amenity)]),
        ),
    ]);
}

/** What the chips ask of a place's details. One whose name or cuisine has a chip's words is excused: Cheap Charlie's. */
export function chipFilters(index: PlaceIndex, search: PlaceSearch, chips: SearchChip[]): Filter[] {
    return chips.flatMap(({filter, phrase}) => {
        const excuses = [
            index.withTag(cuisinesNamed(phrase).map(cuisineTag)),
            allOf(wordsOf(phrase).map(word => index.withWord([word]))),
        ];
        return detailFilters(index, filter, search).map(asked => anyOf([asked, ...excuses]));
    });
}

function hoursFilters(index: PlaceIndex, search: PlaceSearch, chips: SearchChip[], {now, then}: Times): Filter[] {
    const {openNow, openLate, happyHour} = withTypedFilters(search, chips);
    const at = then ?? now;
    const untold = search.unknown?.includes('hours') ? unknownHoursFilter(at) : NO_PLACE;

    function namedAfter(name: 'openNow' | 'openLate' | 'happyHour'): Filter {
        const chip = !search[name] && chips.find(({filter}) => filter[name]);
        return chip ? exactPiece(index, chip.phrase) : NO_PLACE;
    }

    return compact([
        (then || openNow) && anyOf([openAtFilter(at), untold, then ? NO_PLACE : namedAfter('openNow')]),
        openLate && anyOf([openLateFilter(at), untold, namedAfter('openLate')]),
        // Most places have no happy hour, so unknown opening hours are no reason to expect one.
        happyHour && anyOf([happyHourFilter(at), namedAfter('happyHour')]),
    ]);
}

/** Every filter but the text's own: those chosen outright, and the hours that its chips ask for. */
export function refinements(index: PlaceIndex, search: PlaceSearch, chips: SearchChip[], times: Times): Filter[] {
    return compact([
        search.cuisine?.length && index.withTag(search.cuisine.map(cuisineTag)),
        ...detailFilters(index, search, search),
        ...hoursFilters(index, search, chips, times),
    ]);
}
