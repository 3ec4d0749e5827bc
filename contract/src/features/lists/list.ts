import {array, boolean, number, object, string, type InferType} from 'yup';
import {choice, id, instant, line, text} from '../../fields';
import {personSchema} from '../../person';
import {placeCardSchema} from '../places';

/** The limit for one list, and for all that one person adds to lists. Unmatched imported names count too. */
export const MAX_LISTED_PLACES = 10_000;
/** Not counting Saved places. The same number again can be shared with a person. */
export const MAX_LISTS = 200;
export const MAX_LIST_MEMBERS = 50;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_LIST_NOTE_LENGTH = 2000;
const MAX_LISTED_NAME_LENGTH = 200;
const MAX_LISTED_ADDRESS_LENGTH = 300;
export const MAX_ENTRIES_AT_ONCE = 200;

/** Everyone has this list. Its id is their account's id. */
export const SAVED_LIST_NAME = 'Saved places';

const LIST_KINDS = ['saved', 'named', 'crew'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const listFormSchema = object({name: line('The name', MAX_LIST_NAME_LENGTH).required('Give the list a name.')});
export const listNoteFormSchema = object({note: text('The note', MAX_LIST_NOTE_LENGTH).nullable()});

export const listSummarySchema = object({
    id: id().required(),
    kind: choice(LIST_KINDS).required(),
    name: string().required(),
    /** Null for a crew's list. */
    owner: personSchema.nullable().defined(),
    mine: boolean().required(),
    placeCount: number().required(),
    nameCount: number().required(),
    /** 1 for a private list. */
    memberCount: number().required(),
    /** A moderator has hidden the list, so only its owner sees it. */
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

/** An imported entry that matched no place. */
export const listedNameSchema = listEntrySchema.shape({
    name: string().required(),
    address: string().nullable().defined(),
});
export type ListedName = InferType<typeof listedNameSchema>;

export const listPinSchema = placeCardSchema.pick(['id', 'name', 'lat', 'lng']);
export type ListPin = InferType<typeof listPinSchema>;

/** The name and address are kept as in the file, because they identify an entry that was imported before. */
export const importedEntrySchema = listNoteFormSchema.shape({
    name: line('The name', MAX_LISTED_NAME_LENGTH).required('Each entry needs a name.'),
    address: line('The address', MAX_LISTED_ADDRESS_LENGTH).nullable(),
    restaurantId: id().nullable(),
});
export type ImportedEntry = InferType<typeof importedEntrySchema>;
