import type {PlaceSearch} from '@sevenish/contract';
import {amenityTag, cuisineTag, priceTag, ratingTagsFrom} from '../places';
import {openAtFilter} from './hoursFilter';

/** A condition on `search_rows`, with the values of its `:name` parameters. */
export interface Filter {
    sql: string;
    values: Record<string, unknown>;
    /**
     * Set if the matching index can help. Few places pass a `rare` filter, and many may pass a `common` one. For a
     * `rough` one the index gives many that then fail, which is affordable only within a city.
     */
    indexed?: 'rare' | 'common' | 'rough';
}

/** Everything but the name. */
export function refinements({cuisine, price, amenities, minRating}: PlaceSearch, openAt?: Date): Filter[] {
    const filters: Filter[] = [];
    if (minRating) {
        const ratings = ratingTagsFrom(minRating);
        filters.push({
            sql: 'rating_avg >= :minRating and tags && :ratings',
            values: {minRating, ratings},
            indexed: 'common',
        });
    }
    if (cuisine?.length) {
        filters.push({sql: 'tags && :cuisines', values: {cuisines: cuisine.map(cuisineTag)}, indexed: 'rare'});
    }
    if (price?.length) {
        filters.push({sql: 'tags && :prices', values: {prices: price.map(priceTag)}, indexed: 'common'});
    }
    if (amenities?.length) {
        filters.push({sql: 'tags @> :amenities', values: {amenities: amenities.map(amenityTag)}, indexed: 'common'});
    }
    if (openAt) {
        filters.push(openAtFilter(openAt));
    }
    return filters;
}
