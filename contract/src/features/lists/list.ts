import {array, boolean, number, object, string, type InferType} from 'yup';
import {choice, id, instant, line, text} from '../../fields';
import {personSchema} from '../../person';
import {placeCardSchema} from '../places';

/** What one person can add to all their lists together, and what one list can hold. Names count too. */
export const MAX_LISTED_PLACES = 10_000;
/** Besides Saved places. As many again can be shared with a person. */
export const MAX_LISTS = 200;
export const MAX_LIST_MEMBERS = 50;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_LIST_NOTE_LENGTH = 2000;
const MAX_LISTED_NAME_LENGTH = 200;
const MAX_LISTED_ADDRESS_LENGTH = 300;
export const MAX_ENTRIES_AT_ONCE = 200;

/** Everyone has this list, under the id of their own account. */
export const SAVED_LIST_NAME = 'Saved places';

const LIST_KINDS = ['saved', 'named', 'crew'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const listFormSchema = object({name: line('The name', MAX_LIST_NAME_LENGTH).required('Give the list a name.')});
export const listNoteFormSchema = object({note: text('The note', MAX_LIST_NOTE_LENGTH).nullable()});

export const listSummarySchema = object({
    id: id().required(),
    kind: choice(LIST_KINDS).required(),
    name: string().required(),
    /** A crew's list has none. */
    owner: personSchema.nullable().defined(),
    mine: boolean().required(),
    placeCount: number().required(),
    nameCount: number().required(),
    /** 1 for a private list. */
    memberCount: number().required(),
    /** By a moderator. Only its owner still sees it. */
    hidden: boolean().required(),
    changedAt: instant().required(),
});
export type ListSummary = InferType<typeof listSummarySchema>;

export const listDetailsSchema = listSummarySchema.shape({members: array(personSchema.required()).required()});
export type ListDetails = InferType<typeof listDetailsSchema>;

export const listEntrySchema = object({
    entryId: id().required(),
    note: string().defined(),
    /** Null for someone whom you have blocked. */
    addedBy: personSchema.nullable().defined(),
    addedAt: instant().required(),
    /** Set on your own entry when the word filter or a moderator keeps its words from other members. */
    withheld: boolean(),
});
export type ListEntry = InferType<typeof listEntrySchema>;

export const listedPlaceSchema = placeCardSchema.concat(listEntrySchema);
export type ListedPlace = InferType<typeof listedPlaceSchema>;

/** What an import didn't find. */
export const listedNameSchema = listEntrySchema.shape({
    name: string().required(),
    address: string().nullable().defined(),
});
export type ListedName = InferType<typeof listedNameSchema>;

export const listPinSchema = placeCardSchema.pick(['id', 'name', 'lat', 'lng']);
export type ListPin = InferType<typeof listPinSchema>;

/** Its name and address are as the imported file has them, since they tell whether it was imported before. */
export const importedEntrySchema = listNoteFormSchema.shape({
    name: line('The name', MAX_LISTED_NAME_LENGTH).required('Each entry needs a name.'),
    address: line('The address', MAX_LISTED_ADDRESS_LENGTH).nullable(),
    restaurantId: id().nullable(),
});
export type ImportedEntry = InferType<typeof importedEntrySchema>;
