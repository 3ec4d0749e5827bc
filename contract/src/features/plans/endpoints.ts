import {array, boolean, object, string} from 'yup';
import type {Endpoint} from '../../endpoint';
import {id, instant, pageOf, paging} from '../../fields';
import {distinctIds, mealTimeSchema, planChoicesSchema, planInvitationSchema, voteSchema} from './forms';
import {planCandidateSchema, planSchema, planSummarySchema} from './plan';

export const MAX_NAMED_CANDIDATES = 50;

const onePlan = object({id: id().required()});
const onePlace = onePlan.shape({restaurantId: id().required()});

export const plansEndpoints = {
    getPlanCandidates: {
        method: 'GET',
        path: '/plan-candidates',
        summary: 'Whether these places, and your saved ones if asked, are open for a meal at that local time',
        access: 'signedIn',
        input: mealTimeSchema.shape({
            restaurantIds: distinctIds().max(MAX_NAMED_CANDIDATES, 'Ask about at most ${max} places.'),
            withSaved: boolean(),
        }),
        output: object({places: array(planCandidateSchema).required()}),
    },
    createPlan: {
        method: 'POST',
        path: '/plans',
        summary: 'Starts a vote among friends. Sending the same clientId again gives the same plan',
        access: 'signedIn',
        input: planChoicesSchema.shape({
            startsAt: instant().required('Choose a time.'),
            closesAt: instant().required('Choose when voting closes.'),
            clientId: id(),
        }),
        output: onePlan.shape({
            /** The plan is that of an earlier request with this clientId, and the rest of the input was not used. */
            repeated: boolean(),
        }),
        status: 201,
    },
    listPlans: {
        method: 'GET',
        path: '/plans',
        summary: 'Your plans that are not over, soonest first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(planSummarySchema),
    },
    getPlan: {
        method: 'GET',
        path: '/plans/:id',
        summary: 'A plan that you are in, with its ballot and tally',
        access: 'signedIn',
        input: onePlan,
        output: planSchema,
    },
    inviteToPlan: {
        method: 'POST',
        path: '/plans/:id/members',
        summary: 'Invites more friends, as the organiser. Those who are in already are passed over',
        access: 'signedIn',
        input: onePlan.concat(planInvitationSchema),
    },
    voteInPlan: {
        method: 'PUT',
        path: '/plans/:id/votes/:restaurantId',
        summary: 'Gives or changes your answer for one place',
        access: 'signedIn',
        input: onePlan.concat(voteSchema),
    },
    suggestPlanPlace: {
        method: 'PUT',
        path: '/plans/:id/places/:restaurantId',
        summary: 'Adds a place to the ballot',
        access: 'signedIn',
        input: onePlace,
    },
    removePlanPlace: {
        method: 'DELETE',
        path: '/plans/:id/places/:restaurantId',
        summary: 'Takes a place off the ballot, as the organiser or the member who suggested it',
        access: 'signedIn',
        input: onePlace,
    },
    closePlan: {
        method: 'POST',
        path: '/plans/:id/close',
        summary: 'Closes the voting, as the organiser',
        access: 'signedIn',
        input: onePlan,
        output: planSchema,
    },
    pickPlanWinner: {
        method: 'PUT',
        path: '/plans/:id/winner',
        summary: 'Switches to the runner-up, or picks any place when none won, as the organiser',
        access: 'signedIn',
        input: onePlace,
    },
    cancelPlan: {
        method: 'POST',
        path: '/plans/:id/cancel',
        summary: 'Calls the plan off, as the organiser',
        access: 'signedIn',
        input: onePlan,
    },
    leavePlan: {
        method: 'POST',
        path: '/plans/:id/leave',
        summary: 'Takes you and your votes out of the plan',
        access: 'signedIn',
        input: onePlan,
    },
    openGuestLink: {
        method: 'PUT',
        path: '/plans/:id/guest-link',
        summary: 'Gives the organiser the guest link, making one if there is none',
        access: 'signedIn',
        input: onePlan,
        output: object({url: string().required()}),
    },
    revokeGuestLink: {
        method: 'DELETE',
        path: '/plans/:id/guest-link',
        summary: 'Ends the guest link for good, as the organiser. The guests’ votes stay',
        access: 'signedIn',
        input: onePlan,
    },
    removePlanGuest: {
        method: 'DELETE',
        path: '/plans/:id/guests/:guestId',
        summary: 'Removes a guest and their votes, as the organiser',
        access: 'signedIn',
        input: onePlan.shape({guestId: id().required()}),
    },
} as const satisfies Record<string, Endpoint>;
