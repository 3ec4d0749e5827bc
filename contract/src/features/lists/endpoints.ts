import {array, boolean, number, object} from 'yup';
import type {Endpoint} from '../../endpoint';
import {id, line, pageOf, paging} from '../../fields';
import {boundingBox} from '../../geometry';
import {
    importedEntrySchema,
    listDetailsSchema,
    listedNameSchema,
    listedPlaceSchema,
    listEntrySchema,
    listFormSchema,
    listNoteFormSchema,
    listPinSchema,
    listSummarySchema,
    MAX_ENTRIES_AT_ONCE,
} from './list';

export const MAX_LIST_SEARCH_LENGTH = 100;

const list = {id: id().required()};
const place = {...list, restaurantId: id().required()};
const name = {...list, entryId: id().required()};
const member = {...list, userId: id().required()};
const q = line('The search', MAX_LIST_SEARCH_LENGTH);
const filters = {
    q,
    openNow: boolean(),
    /** With `openNow`, also the places whose hours nobody knows. */
    withUnknownHours: boolean(),
};

export const listsEndpoints = {
    listLists: {
        method: 'GET',
        path: '/lists',
        summary: 'All the lists that you are in, on one page: Saved places, and then the last changed first',
        access: 'signedIn',
        input: object({restaurantId: id()}),
        output: pageOf(
            listSummarySchema.shape({
                /** Whether it holds the place that was asked about. */
                holdsPlace: boolean(),
                entry: listEntrySchema.optional().default(undefined),
            }),
        ),
    },
    getListedPlaces: {
        method: 'GET',
        path: '/me/listed-places',
        summary: 'The ids of all the places that you have saved or added to a list',
        access: 'signedIn',
        input: object({checksum: number()}),
        output: object({
            lists: array(object({...list, placeIds: array(id().required()).required()})).required(),
            /** Set, with no lists, when `checksum` is what `checksumOfLists` gives for them. */
            unchanged: boolean(),
        }),
    },
    createList: {
        method: 'POST',
        path: '/lists',
        summary: 'Makes a private list. Sending the same clientId again gives the same list',
        access: 'signedIn',
        input: listFormSchema.shape({clientId: id()}),
        output: object(list),
        status: 201,
    },
    getList: {
        method: 'GET',
        path: '/lists/:id',
        summary: 'A list and its members. Saved places has the id of your account',
        access: 'signedIn',
        input: object(list),
        output: listDetailsSchema,
    },
    renameList: {
        method: 'PATCH',
        path: '/lists/:id',
        summary: 'Renames a list of yours',
        access: 'signedIn',
        input: listFormSchema.shape(list),
    },
    deleteList: {
        method: 'DELETE',
        path: '/lists/:id',
        summary: 'Deletes a list of yours. If other members have added to it, they keep it with what they added',
        access: 'signedIn',
        input: object(list),
    },
    listListPlaces: {
        method: 'GET',
        path: '/lists/:id/places',
        summary: 'A list’s places with their notes: the last added first, or the nearest to the centre of `bbox`',
        access: 'signedIn',
        input: object({...list, ...filters, bbox: boundingBox(), ...paging}),
        output: pageOf(listedPlaceSchema).shape({
            /** On the first page with `openNow`: how many places it leaves out because their hours are unknown. */
            unknownHours: number(),
        }),
    },
    getListPins: {
        method: 'GET',
        path: '/lists/:id/pins',
        summary: 'Where all of a list’s places are',
        access: 'signedIn',
        input: object({...list, ...filters}),
        output: object({pins: array(listPinSchema).required()}),
    },
    putListPlace: {
        method: 'PUT',
        path: '/lists/:id/places/:restaurantId',
        summary: 'Adds a place to a list, or changes your note on it. Left out, a note stays',
        access: 'signedIn',
        input: listNoteFormSchema.shape(place),
    },
    removeListPlace: {
        method: 'DELETE',
        path: '/lists/:id/places/:restaurantId',
        summary: 'Takes a place off a list',
        access: 'signedIn',
        input: object({
            ...place,
            /** Guards a removal made without confirmation, because the phone's copy may be out of date. */
            onlyOwnWithoutNote: boolean(),
        }),
    },
    listListNames: {
        method: 'GET',
        path: '/lists/:id/names',
        summary: 'A list’s entries that are only names, the last added first',
        access: 'signedIn',
        input: object({...list, q, ...paging}),
        output: pageOf(listedNameSchema),
    },
    editListName: {
        method: 'PATCH',
        path: '/lists/:id/names/:entryId',
        summary: 'Changes your note on a name',
        access: 'signedIn',
        input: listNoteFormSchema.shape(name),
    },
    removeListName: {
        method: 'DELETE',
        path: '/lists/:id/names/:entryId',
        summary: 'Takes a name off a list',
        access: 'signedIn',
        input: object(name),
    },
    addListEntries: {
        method: 'POST',
        path: '/lists/:id/entries',
        summary:
            'Adds imported places and names that the list lacks. A name of yours that now comes with a place becomes that place',
        access: 'signedIn',
        input: object({
            ...list,
            items: array(importedEntrySchema.required())
                .max(MAX_ENTRIES_AT_ONCE, 'Send at most ${max} entries at a time.')
                .required(),
        }),
        output: object({added: number().required(), resolved: number().required(), skipped: number().required()}),
    },
    addListMember: {
        method: 'PUT',
        path: '/lists/:id/members/:userId',
        summary: 'Shares a list of yours with a friend',
        access: 'signedIn',
        input: object(member),
    },
    removeListMember: {
        method: 'DELETE',
        path: '/lists/:id/members/:userId',
        summary: 'Stops sharing a list with someone. With your own id, leaves it',
        access: 'signedIn',
        input: object(member),
    },
    exportList: {
        method: 'GET',
        path: '/lists/:id/export',
        summary: 'A list as CSV that is safe to open in a spreadsheet',
        access: 'signedIn',
        input: object(list),
        download: 'text/csv',
    },
} as const satisfies Record<string, Endpoint>;
