import {newPlaceSchema} from '@sevenish/contract';
import {mixed, type InferType} from 'yup';
import {problemWith, type HoursSet} from './hoursSets';

/** A form holds hours as the sets that it shows, since a set with no day makes no row that could be refused. */
export const hoursSetsField = () =>
    mixed<HoursSet[]>()
        .required()
        .test('sets', 'Check these hours.', sets => !problemWith(sets));

export const newPlaceFormSchema = newPlaceSchema.omit(['hours']).shape({hours: hoursSetsField()});
export type NewPlaceForm = InferType<typeof newPlaceFormSchema>;
