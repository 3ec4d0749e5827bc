import {array, object, string, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice, id, pageOf} from '../fields';
import {boundingBox, boxWidth} from '../geometry';
import {FITS, mealTimeSchema, needsFormSchema, planCandidateSchema, planChoicesSchema} from './plans';

export const SUGGESTION_COUNT = 6;

const WIDEST_DEGREES = 3;

const partOfTown = boundingBox()
    .required('Say which part of town to look in, as west,south,east,north.')
    .test(
        'size',
        'That area is too large to suggest places in. Choose a town, or a part of one.',
        box => !box || Math.max(box[3] - box[1], boxWidth(box)) <= WIDEST_DEGREES,
    );

const suggestionSchema = planCandidateSchema.shape({
    /** Never `no`. */
    fit: choice(FITS).required(),
    /** Why it is offered: "Vegan options", "On your crew’s list". There is always one. */
    reasons: array(string().required()).required(),
    /** What may yet rule it out: "Step-free unknown", "Hours unknown". */
    unknowns: array(string().required()).required(),
});
export type Suggestion = InferType<typeof suggestionSchema>;

export const suggestionsEndpoints = {
    getPlanSuggestions: {
        method: 'GET',
        path: '/plans/:id/suggestions',
        summary: 'A few more places for a plan that you are in, which suit its people and its times. The best is first',
        access: 'signedIn',
        input: object({id: id().required(), bbox: partOfTown}),
        output: pageOf(suggestionSchema),
    },
    getGroupSuggestions: {
        // Needs must stay out of addresses, which proxies log.
        method: 'POST',
        path: '/plan-suggestions',
        summary: 'The same for a plan that you have yet to start, with a crew or with friends. It stores nothing',
        access: 'signedIn',
        input: mealTimeSchema.concat(planChoicesSchema.pick(['friendIds'])).shape({
            bbox: partOfTown,
            crewId: id(),
            /** Your own needs, in addition to the crew's. */
            needs: needsFormSchema.optional().default(undefined),
        }),
        output: pageOf(suggestionSchema),
    },
} as const satisfies Record<string, Endpoint>;
