import {array, object, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice, line} from '../fields';
import {boundingBox, boxAround, boxWidth, type Box, type Point} from '../geometry';
import {areaNameField} from './areas';
import {nearestGridPoint, placeCardSchema, snapBoxOutward} from './places';

export const MATCH_LIMITS = {items: 100, name: 200, address: 300, places: 12} as const;

// About a kilometre, which leaves room for two maps to disagree.
const SOUGHT_BOX_DEGREES = {height: 0.01, width: 0.015};

/** The rough area that is sent to the server instead of a saved place's position. */
export const soughtBox = (position: Point): Box =>
    snapBoxOutward(boxAround(nearestGridPoint(position), SOUGHT_BOX_DEGREES.height, SOUGHT_BOX_DEGREES.width));

const soughtPlaceSchema = object({
    name: line('A place’s name', MATCH_LIMITS.name).required('Give each place a name.'),
    address: line('An address', MATCH_LIMITS.address).nullable(),
    /** Where to look instead of the area. */
    bbox: boundingBox().test(
        'size',
        'The box round a place can be at most a degree across.',
        box => !box || Math.max(boxWidth(box), box[3] - box[1]) <= 1,
    ),
});
export type SoughtPlace = InferType<typeof soughtPlaceSchema>;

const placeMatchSchema = object({
    match: choice(['sure', 'choose', 'none']).required(),
    /** One certain match, or several candidates with the likeliest first. */
    places: array(placeCardSchema).required(),
});
export type PlaceMatch = InferType<typeof placeMatchSchema>;

export const matchesEndpoints = {
    matchPlaces: {
        method: 'POST',
        path: '/place-matches',
        summary: 'Finds the places that some names stand for, in the order given. It stores nothing.',
        access: 'signedIn',
        input: object({
            area: areaNameField().required('Name an area.'),
            items: array(soughtPlaceSchema.required())
                .max(MATCH_LIMITS.items, 'Send at most ${max} names at a time.')
                .required(),
        }),
        output: object({items: array(placeMatchSchema).required()}),
    },
} as const satisfies Record<string, Endpoint>;
