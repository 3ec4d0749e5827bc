import {object, string, type InferType} from 'yup';
import {id} from './fields';

/** All that one person may learn of another. */
export const personSchema = object({
    id: id().required(),
    displayName: string().required(),
    photoUrl: string().nullable().defined(),
});
export type Person = InferType<typeof personSchema>;
