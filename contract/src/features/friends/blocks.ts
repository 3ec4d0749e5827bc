import {object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {choice, id, pageOf, paging} from '../../fields';

/** A person or a place: whoever is at the other end of a thread or a block. */
export const partySchema = object({
    kind: choice(['person', 'venue']).required(),
    /** A user's id or a place's. */
    id: id().required(),
    name: string().required(),
    photoUrl: string().nullable().defined(),
});
export type Party = InferType<typeof partySchema>;

const person = object({userId: id().required()});
const place = object({restaurantId: id().required()});

export const blockEndpoints = {
    listBlocks: {
        method: 'GET',
        path: '/blocks',
        summary: 'Lists the people and venues that the caller blocked, the latest first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(partySchema),
    },
    blockPerson: {
        method: 'PUT',
        path: '/blocks/:userId',
        summary: 'Blocks a person, who is not told',
        access: 'signedIn',
        input: person,
    },
    unblockPerson: {
        method: 'DELETE',
        path: '/blocks/:userId',
        summary: 'Lifts a block; what they sent meanwhile stays undelivered',
        access: 'signedIn',
        input: person,
    },
    blockVenue: {
        method: 'PUT',
        path: '/venue-blocks/:restaurantId',
        summary: 'Blocks a venue’s messages',
        access: 'signedIn',
        input: place,
    },
    unblockVenue: {
        method: 'DELETE',
        path: '/venue-blocks/:restaurantId',
        summary: 'Lifts a block on a venue',
        access: 'signedIn',
        input: place,
    },
} as const satisfies Record<string, Endpoint>;
