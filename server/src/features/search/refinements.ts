import {topicOf, withTypedFilters, type PlaceSearch, type SearchChip, type TypedFilter} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {allOf, anyOf} from '../../platform/database/tsquery';
import {nameKey} from '../../platform/text/foldName';
import {soundKey} from '../../platform/text/spelling';
import {wordsOf} from '../../platform/text/words';
import {
    amenityTag,
    cuisineTag,
    lackTag,
    NO_PRICE_TAG,
    NO_RATING_TAG,
    priceTag,
    ratingTagsFrom,
    wholeWord,
} from '../places';
import type {Demand, Filter} from './filters';
import {happyHourFilter, HOURS_UNKNOWN, openAtFilter, openLateFilter} from './hoursFilter';
import {cuisinesNamed} from './text/cuisinesNamed';

export interface Times {
    now: Date;
    /** The time that the search asks about, if it does. */
    then?: Date;
}

const hasAny = (tags: string[]): Demand => ({test: anyOf(tags), keys: anyOf(tags)});

function tagDemands({price, minRating, amenities = []}: TypedFilter, {unknown = []}: PlaceSearch): Demand[] {
    return compact([
        price?.length && hasAny([...price.map(priceTag), unknown.includes('price') ? NO_PRICE_TAG : '']),
        minRating && hasAny([...ratingTagsFrom(minRating), unknown.includes('rating') ? NO_RATING_TAG : '']),
        ...amenities.map(amenity =>
            unknown.includes('amenities')
                ? {test: `!${lackTag(topicOf(amenity))}`, keys: ''}
                : hasAny([amenityTag(amenity)]),
        ),
    ]);
}

const allDemands = (demands: Demand[]): Demand => ({
    test: allOf(demands.map(demand => demand.test)),
    keys: allOf(demands.map(demand => demand.keys)),
});

/** What the chips ask of a place's tags. One whose name or cuisine has a chip's words is excused: Cheap Charlie's. */
export function typedDemand(search: PlaceSearch, chips: SearchChip[]): Demand {
    const demands = chips.flatMap(({filter, phrase}) => {
        const [words, cuisines] = [wordsOf(phrase), cuisinesNamed(phrase).map(cuisineTag)];
        return tagDemands(filter, search).map(({test, keys}) => ({
            test: anyOf([test, ...cuisines, allOf(words.map(wholeWord))]),
            keys: keys && anyOf([keys, ...cuisines, allOf(words.map(soundKey))]),
        }));
    });
    return allDemands(demands);
}

function tagFilter(search: PlaceSearch): Filter | undefined {
    const {cuisine = [], minRating = 0} = search;
    const demands = [...tagDemands(search, search), ...(cuisine.length > 0 ? [hasAny(cuisine.map(cuisineTag))] : [])];
    if (demands.length === 0) {
        return undefined;
    }
    const {test, keys} = allDemands(demands);
    return {
        // Tags tell ratings apart only by half stars.
        sql: 'array_to_tsvector(tags) @@ :tagTest::tsquery and (rating_avg >= :minRating or rating_avg = 0)',
        values: {tagTest: test, minRating},
        lookup: keys
            ? {keys, pieces: [], gives: cuisine.length > 0 || demands.length > 1 ? 'some' : 'many'}
            : undefined,
    };
}

function hoursFilters(search: PlaceSearch, chips: SearchChip[], {now, then}: Times): Filter[] {
    const {openNow, openLate, happyHour} = withTypedFilters(search, chips);

    function excusing(name: 'openNow' | 'openLate' | 'happyHour', {sql, values}: Filter, isChosen = search[name]) {
        const chip = isChosen ? undefined : chips.find(({filter}) => filter[name]);
        // Most places have no happy hour, so unknown opening hours are no reason to expect one.
        const isUntold = name === 'happyHour' ? 'false' : `:unknownHours and ${HOURS_UNKNOWN}`;
        return {
            sql: `(${sql} or ${isUntold} or strpos(indexed_name, :${name}Phrase) > 0)`,
            values: {
                ...values,
                unknownHours: Boolean(search.unknown?.includes('hours')),
                [`${name}Phrase`]: chip ? nameKey(chip.phrase) : null,
            },
        };
    }

    return compact([
        (then || openNow) && excusing('openNow', openAtFilter(then ?? now), Boolean(then) || search.openNow),
        openLate && excusing('openLate', openLateFilter(then ?? now)),
        happyHour && excusing('happyHour', happyHourFilter(then ?? now)),
    ]);
}

/** Every filter but the text's own: those chosen outright, and the hours that its chips ask for. */
export function refinements(search: PlaceSearch, chips: SearchChip[], times: Times): Filter[] {
    return compact([tagFilter(search), ...hoursFilters(search, chips, times)]);
}
