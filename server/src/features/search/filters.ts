import {MINUTES_PER_WEEK, type PlaceSearch} from '@sevenish/contract';
import {amenityTag, cuisineTag, priceTag, ratingTagsFrom} from '../places';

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

// Counted from a Sunday before any instant that the contract accepts.
const MINUTE_OF_WEEK = `
    floor(date_part('epoch', (:openAt::timestamptz at time zone time_zone) - timestamp '1899-12-24') / 60)::int
    % ${MINUTES_PER_WEEK}`;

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
        filters.push({sql: `open_minutes @> (${MINUTE_OF_WEEK})`, values: {openAt: openAt.toISOString()}});
    }
    return filters;
}
