import {array, object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {choice, id, instant, line, pageOf, paging, text} from '../../fields';
import {latitude, longitude} from '../../geometry';
import {CLOSURES, cuisineChoice, PLACE_LIMITS, placeDetailsSchema, reviewState} from '../places';

export const EDIT_LIMITS = {note: 200, perDay: 30, moveMeters: 25_000} as const;

/** The fields that a diner can suggest changing. A list, such as the hours, replaces the whole stored list. */
export const editableSchema = placeDetailsSchema.pick(['address', 'priceLevel', 'hours', 'amenities', 'lacks']).shape({
    name: line('The name', PLACE_LIMITS.name).min(1, 'Enter the place’s name.'),
    lat: latitude(),
    lng: longitude(),
    cuisines: array(cuisineChoice()).max(PLACE_LIMITS.cuisines, 'Choose at most ${max} cuisines.'),
    /** Null means that the place has reopened. */
    closure: choice(CLOSURES).nullable(),
});
export type Editable = InferType<typeof editableSchema>;

export const suggestionSchema = editableSchema.shape({
    /** How the diner knows. Only moderators read it. */
    note: text('The note', EDIT_LIMITS.note),
});

export const editSchema = object({
    id: id().required(),
    restaurantId: id().required(),
    placeName: string().required(),
    state: reviewState(),
    /** The fields that differed from the place's. */
    changes: editableSchema.required(),
    /** The same fields as the place had them then. */
    previous: editableSchema.required(),
    note: string().nullable().defined(),
    createdAt: instant().required(),
    decidedAt: instant().nullable().defined(),
});
export type Edit = InferType<typeof editSchema>;

export const editsEndpoints = {
    suggestEdit: {
        method: 'POST',
        path: '/restaurants/:id/edits',
        summary: 'Suggests changes to a place, pending review. It replaces your waiting edits of the same details',
        access: 'signedIn',
        input: suggestionSchema.shape({id: id().required()}),
        output: editSchema,
        status: 201,
    },
    listMyEdits: {
        method: 'GET',
        path: '/me/edits',
        summary: 'The edits that you suggested and their outcomes, newest first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(editSchema),
    },
} as const satisfies Record<string, Endpoint>;
