import {newPlaceSchema} from '@sevenish/contract';
import {mixed, type InferType} from 'yup';
import {problemWith, type HoursSet} from './hoursSets';

/** The form holds hours as the sets that it shows, since a set with no day makes no row that could be refused. */
export const newPlaceFormSchema = newPlaceSchema.omit(['hours']).shape({
    hours: mixed<HoursSet[]>()
        .required()
        .test('sets', 'Check these hours.', sets => !problemWith(sets)),
});
export type NewPlaceForm = InferType<typeof newPlaceFormSchema>;
