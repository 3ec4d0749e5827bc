import {array, boolean, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {choice, id, instant, line, pageOf, paging} from '../../fields';
import {boundingBox} from '../../geometry';
import {AMENITIES} from './amenities';
import {cuisineChoice} from './cuisines';
import {PLACE_LIMITS, priceLevel} from './details';
import {placeCardSchema, placeSchema} from './place';
import {SORTS} from './ranking';
import {countSearchWords} from './searchText';

const RATING_RANGE = 'The minimum rating must be a number from 1 to 5.';

export const MAX_SEARCH_WORDS = 20;
/** A search that finds fewer places than this says what its filters left out. */
export const THIN_RESULT = 10;
/** The cap on the count of places that filters left out. */
export const MAX_COUNTED = 5_000;

/** The details that a filter can ask about and that may be unknown for a place. */
export const DETAILS = ['hours', 'price', 'rating', 'amenities'] as const;
export type Detail = (typeof DETAILS)[number];

export const searchText = () => line('A search', PLACE_LIMITS.name);

export const placeSearchSchema = object({
    bbox: boundingBox().required('Say which map area to search, as west,south,east,north.'),
    /** The search text as typed. Words that name a filter or a sort order are applied as such. */
    q: searchText().test(
        'maxWords',
        `A search can have at most ${MAX_SEARCH_WORDS} words.`,
        text => !text || countSearchWords(text) <= MAX_SEARCH_WORDS,
    ),
    sort: choice(SORTS),
    openNow: boolean(),
    /** Takes the place of `openNow`. */
    openAt: instant(),
    /** Like `openAt`, in local time at the box's centre, for callers that have no time zone data. */
    openAtLocal: string().test(
        'local time',
        '${path} must be a local time such as 2027-01-15T19:00.',
        time => time === undefined || instant().isValidSync(`${time}Z`),
    ),
    /** Open after midnight tonight. */
    openLate: boolean(),
    /** In its happy hour now, or at the time asked about. */
    happyHour: boolean(),
    minRating: number().typeError(RATING_RANGE).min(1, RATING_RANGE).max(5, RATING_RANGE),
    /** Any of these. */
    price: array(priceLevel().required()),
    /** Any of these. */
    cuisine: array(cuisineChoice()),
    /** All of these. */
    amenities: array(choice(AMENITIES).trim().lowercase().label('An amenity').required()),
    /** A place for which these details are unknown passes the filters on them. */
    unknown: array(choice(DETAILS).label('An unknown detail').required()),
    /** Asks for `goTo` and `leftOut` on the first page. */
    explain: boolean(),
    ...paging,
});
export type PlaceSearch = InferType<typeof placeSearchSchema>;

/** Somewhere to go on the map. */
export const localitySchema = object({
    kind: choice(['area', 'neighbourhood', 'street']).required(),
    name: string().required(),
    /** The area that a neighbourhood is in. */
    areaName: string(),
    bbox: boundingBox().required(),
});
export type Locality = InferType<typeof localitySchema>;

export const leftOutSchema = object({
    /** How many more places would be listed with no filter. */
    count: number().required(),
    unknown: array(
        object({
            detail: choice(DETAILS).required(),
            /** How many more would be listed with this detail in `unknown`. */
            count: number().required(),
            /** This detail is unknown for every place that matches the words. */
            noneKnown: boolean().required(),
        }),
    ).required(),
    /** A search for a happy hour now would list more at this time. `count` is how many in all. */
    later: object({openAtLocal: string().required(), count: number().required()}).optional().default(undefined),
});
export type LeftOut = InferType<typeof leftOutSchema>;

export const searchResultsSchema = pageOf(placeCardSchema).shape({
    /** Nothing matched `q`, so these are places that nearly do. */
    approximate: boolean().required(),
    /** The search stopped before it had filled the page or covered the box. `nextCursor` carries on from there. */
    cut: boolean().required(),
    /** `q` said where to search, as "ramen in park slope" does, so this box took the place of `bbox`. */
    within: localitySchema.optional().default(undefined),
    /** The areas, neighbourhoods and streets that `q` may name, the likeliest first. */
    goTo: array(localitySchema),
    /** Why there are so few results, if filters are the reason. */
    leftOut: leftOutSchema.optional().default(undefined),
});
export type SearchResults = InferType<typeof searchResultsSchema>;

export const placesEndpoints = {
    searchRestaurants: {
        method: 'GET',
        path: '/restaurants',
        summary: 'Finds live places in a box, nearest its centre or best rated first',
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
