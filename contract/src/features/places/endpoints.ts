import {array, boolean, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {choice, id, instant, line, pageOf, paging} from '../../fields';
import {boundingBox} from '../../geometry';
import {AMENITIES} from './amenities';
import {cuisineChoice} from './cuisines';
import {PLACE_LIMITS, priceLevel} from './details';
import {placeCardSchema, placeSchema} from './place';

const RATING_RANGE = 'The minimum rating must be a number from 1 to 5.';

export const searchText = () => line('A search', PLACE_LIMITS.name);

export const placeSearchSchema = object({
    bbox: boundingBox().required('Say which map area to search, as west,south,east,north.'),
    q: searchText(),
    openNow: boolean(),
    /** Takes the place of `openNow`. */
    openAt: instant(),
    /** The same, as the clocks show it at the box's centre, for a caller that can't work with time zones. */
    openAtLocal: string().test(
        'local time',
        '${path} must be a local time such as 2027-01-15T19:00.',
        time => time === undefined || instant().isValidSync(`${time}Z`),
    ),
    minRating: number().typeError(RATING_RANGE).min(1, RATING_RANGE).max(5, RATING_RANGE),
    /** Any of these. */
    price: array(priceLevel().required()),
    /** Any of these. */
    cuisine: array(cuisineChoice()),
    /** All of these. */
    amenities: array(choice(AMENITIES).trim().lowercase().label('An amenity').required()),
    ...paging,
});
export type PlaceSearch = InferType<typeof placeSearchSchema>;

export const searchResultsSchema = pageOf(placeCardSchema).shape({
    /** Nothing matched `q`, so these are places with a similar name. */
    approximate: boolean().required(),
    /** The search stopped before it had filled the page or covered the box. `nextCursor` carries on from there. */
    cut: boolean().required(),
});
export type SearchResults = InferType<typeof searchResultsSchema>;

export const placesEndpoints = {
    searchRestaurants: {
        method: 'GET',
        path: '/restaurants',
        summary: 'Finds live places in a box, nearest its centre first',
        access: 'signedIn',
        input: placeSearchSchema,
        output: searchResultsSchema,
    },
    getRestaurant: {
        method: 'GET',
        path: '/restaurants/:id',
        summary: 'Gives a live place, or a pending one to the person who added it',
        access: 'signedIn',
        input: object({id: id().required()}),
        output: placeSchema,
    },
} as const satisfies Record<string, Endpoint>;
