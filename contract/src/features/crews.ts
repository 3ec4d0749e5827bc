import {array, boolean, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {id, line, pageOf, paging} from '../fields';
import {personSchema} from '../person';
import {distinctIds, PLAN_LIMITS} from './plans';

export const CREW_LIMITS = {
    name: 40,
    /** Equal to a plan's limit, so that a whole crew always fits in a plan. */
    members: PLAN_LIMITS.members,
    /** Someone who runs this many can't make another. */
    runByOne: 50,
} as const;

const NOBODY_CHOSEN = 'Choose a friend to add.';

const friendIds = distinctIds().max(CREW_LIMITS.members - 1, 'Add at most ${max} friends.');

export const crewNameSchema = object({name: line('The name', CREW_LIMITS.name).required('Give the crew a name.')});
export const crewAdditionSchema = object({friendIds: friendIds.min(1, NOBODY_CHOSEN).required(NOBODY_CHOSEN)});

const crewMemberSchema = personSchema.shape({
    /** The viewer has blocked this member. Only the leader sees such a member, in order to remove them. */
    blocked: boolean().required(),
});
export type CrewMember = InferType<typeof crewMemberSchema>;

export const crewSchema = object({
    id: id().required(),
    name: string().required(),
    conversationId: id().required(),
    listId: id().required(),
    leaderId: id().required(),
    isLeader: boolean().required(),
    /** In the order in which they joined, the viewer among them. */
    members: array(crewMemberSchema).required(),
    /** Also counts those whom the viewer has blocked. */
    memberCount: number().required(),
});
export type Crew = InferType<typeof crewSchema>;

const oneCrew = object({id: id().required()});

export const crewsEndpoints = {
    createCrew: {
        method: 'POST',
        path: '/crews',
        summary: 'Makes a crew of you and some friends. Sending the same clientId again gives the same crew',
        access: 'signedIn',
        input: crewNameSchema.shape({
            friendIds,
            /** A plan that you are in. It becomes the crew's first plan, unless it already has a crew. */
            planId: id(),
            clientId: id(),
        }),
        output: crewSchema.pick(['id', 'conversationId']).shape({
            /** An earlier request with this clientId already made the crew. The rest of the input was ignored. */
            repeated: boolean(),
        }),
        status: 201,
    },
    listCrews: {
        method: 'GET',
        path: '/crews',
        summary: 'Your crews, the one that you joined last first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(crewSchema),
    },
    getCrew: {
        method: 'GET',
        path: '/crews/:id',
        summary: 'A crew that you are in',
        access: 'signedIn',
        input: oneCrew,
        output: crewSchema,
    },
    renameCrew: {
        method: 'PATCH',
        path: '/crews/:id',
        summary: 'Renames a crew that you run, with its thread and its list',
        access: 'signedIn',
        input: oneCrew.concat(crewNameSchema),
    },
    addCrewMembers: {
        method: 'POST',
        path: '/crews/:id/members',
        summary: 'Adds friends to a crew that you run. Those who are in already are passed over',
        access: 'signedIn',
        input: oneCrew.concat(crewAdditionSchema),
    },
    removeCrewMember: {
        method: 'DELETE',
        path: '/crews/:id/members/:userId',
        summary: 'Takes someone out of a crew that you run, and out of its thread and its list',
        access: 'signedIn',
        input: oneCrew.shape({userId: id().required()}),
    },
    leaveCrew: {
        method: 'POST',
        path: '/crews/:id/leave',
        summary: 'Takes you out of a crew. If you ran it, it passes on, and with its last member it ends',
        access: 'signedIn',
        input: oneCrew,
    },
} as const satisfies Record<string, Endpoint>;
