import {array, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {id} from '../../fields';
import {needsFormSchema, needsSchema} from './needs';

const appliedNeedsSchema = object({
    /** All applied needs combined, because two phones may have applied different ones. */
    needs: needsSchema.required(),
    /** The number of upcoming plans to which needs were applied directly. */
    planCount: number().required(),
    /** `name` is null for a crew from which the person was recently removed. */
    crews: array(
        object({id: id().required(), name: string().nullable().defined(), needs: needsSchema.required()}),
    ).required(),
});
export type AppliedNeeds = InferType<typeof appliedNeedsSchema>;

export const needsEndpoints = {
    setPlanNeeds: {
        method: 'PUT',
        path: '/plans/:id/needs',
        summary: 'Counts your needs in this plan, in place of any that you gave its crew. Giving none withdraws them',
        access: 'signedIn',
        input: needsFormSchema.shape({id: id().required()}),
    },
    setCrewNeeds: {
        method: 'PUT',
        path: '/crews/:id/needs',
        summary: 'Counts your needs in this crew’s plans and suggestions. Giving none withdraws them',
        access: 'signedIn',
        input: needsFormSchema.shape({id: id().required()}),
    },
    getAppliedNeeds: {
        method: 'GET',
        path: '/me/applied-needs',
        summary: 'The needs that you have applied to plans and crews, and where',
        access: 'signedIn',
        output: appliedNeedsSchema,
    },
    replaceAppliedNeeds: {
        method: 'PUT',
        path: '/me/applied-needs',
        summary:
            'Changes your needs wherever you applied them, and stores them nowhere else. Giving none withdraws them',
        access: 'signedIn',
        input: needsFormSchema,
    },
} as const satisfies Record<string, Endpoint>;
