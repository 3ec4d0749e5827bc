import {newPlaceSchema} from '@sevenish/contract';
import {mixed, type InferType} from 'yup';
import {problemWith, type HoursSet} from './hoursSets';

/** The form validates hours as sets. Converted to rows, a set with no days would vanish without an error. */
export const hoursSetsField = () =>
    mixed<HoursSet[]>()
        .required()
        .test('sets', 'Check these hours.', sets => !problemWith(sets));

export const newPlaceFormSchema = newPlaceSchema.omit(['hours']).shape({hours: hoursSetsField()});
export type NewPlaceForm = InferType<typeof newPlaceFormSchema>;
