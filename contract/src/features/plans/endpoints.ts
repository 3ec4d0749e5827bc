import {array, boolean, object, string} from 'yup';
import type {Endpoint} from '../../endpoint';
import {id, instant, pageOf, paging} from '../../fields';
import {boundingBox} from '../../geometry';
import {
    availabilitySchema,
    distinctIds,
    mealTimes,
    mealTimeSchema,
    planChangesSchema,
    planChoicesSchema,
    planInvitationSchema,
    rsvpFormSchema,
    voteSchema,
} from './forms';
import {needsFormSchema} from './needs';
import {needsEndpoints} from './needsEndpoints';
import {planCandidateSchema, planLinkSchema, planSchema, planSummarySchema} from './plan';

export const MAX_NAMED_CANDIDATES = 50;

const onePlan = object({id: id().required()});
const onePlace = onePlan.shape({restaurantId: id().required()});
const onePerson = onePlan.shape({userId: id().required()});
const oneGuest = onePlan.shape({guestId: id().required()});
const oneLink = object({
    token: string()
        .matches(/^[\w-]{1,64}$/, 'This is not a plan’s link.')
        .required(),
});

export const plansEndpoints = {
    ...needsEndpoints,
    getPlanCandidates: {
        method: 'GET',
        path: '/plan-candidates',
        summary: 'Whether these places, and your saved ones if asked, are open for a meal at that local time',
        access: 'signedIn',
        input: mealTimeSchema.shape({
            restaurantIds: distinctIds().max(MAX_NAMED_CANDIDATES, 'Ask about at most ${max} places.'),
            withSaved: boolean(),
            /** If set, "saved" means your 200 listed places nearest the first named place, or the box's centre. */
            bbox: boundingBox(),
        }),
        output: object({places: array(planCandidateSchema).required()}),
    },
    createPlan: {
        method: 'POST',
        path: '/plans',
        summary:
            'Starts a plan, which is decided at once if it has one place and one time. Sending the same clientId again gives the same plan',
        access: 'signedIn',
        input: planChoicesSchema.shape({
            startsAt: instant().required('Choose a time.'),
            /** The times to choose from, including `startsAt`. */
            times: mealTimes,
            closesAt: instant(),
            clientId: id(),
            /** The organiser's own needs. */
            needs: needsFormSchema.optional().default(undefined),
        }),
        output: onePlan.shape({
            /** An earlier request with this clientId already made the plan. The rest of the input was ignored. */
            repeated: boolean(),
        }),
        status: 201,
    },
    listPlans: {
        method: 'GET',
        path: '/plans',
        summary: 'Your coming plans, soonest first, or with `past` the earlier ones, latest first. Or only a crew’s',
        access: 'signedIn',
        input: object({past: boolean(), crewId: id(), ...paging}),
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
    updatePlan: {
        method: 'PATCH',
        path: '/plans/:id',
        summary:
            'Changes the plan and keeps its votes, as the organiser. A new startsAt without times settles the time',
        access: 'signedIn',
        input: onePlan.concat(planChangesSchema),
    },
    inviteToPlan: {
        method: 'POST',
        path: '/plans/:id/members',
        summary: 'Invites more friends, as the organiser. Those who are in already are passed over',
        access: 'signedIn',
        input: onePlan.concat(planInvitationSchema),
    },
    removePlanMember: {
        method: 'DELETE',
        path: '/plans/:id/members/:userId',
        summary: 'Takes a member out of the plan and its thread, as the organiser',
        access: 'signedIn',
        input: onePerson,
    },
    setPlanAvailability: {
        method: 'PUT',
        path: '/plans/:id/availability',
        summary: 'Says which of the times on offer suit you. Any that are no longer on offer are passed over',
        access: 'signedIn',
        input: onePlan.concat(availabilitySchema),
    },
    setPlanRsvp: {
        method: 'PUT',
        path: '/plans/:id/rsvp',
        summary: 'Says whether you are coming, and how many more people you bring',
        access: 'signedIn',
        input: onePlan.concat(rsvpFormSchema),
    },
    nudgePlan: {
        method: 'POST',
        path: '/plans/:id/nudge',
        summary: 'Reminds those who haven’t answered, once, as the organiser',
        access: 'signedIn',
        input: onePlan,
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
        summary: 'Adds a place to the ballot. Once the place is settled, only the organiser can',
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
        summary: 'Picks or switches to any place on the ballot, as the organiser',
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
        input: oneGuest,
    },
    admitPlanGuest: {
        method: 'PUT',
        path: '/plans/:id/guests/:guestId/thread',
        summary: 'Lets a guest read and write the plan’s thread from now on, as the organiser',
        access: 'signedIn',
        input: oneGuest,
    },
    getPlanLink: {
        method: 'GET',
        path: '/plan-links/:token',
        summary: 'The plan to which a guest link leads, and whether you are in it',
        access: 'signedIn',
        input: oneLink,
        output: planLinkSchema,
    },
    askToJoinPlan: {
        method: 'PUT',
        path: '/plan-links/:token/request',
        summary: 'Asks the organiser to let you join. With a guest’s personal link, you take that guest’s place',
        access: 'signedIn',
        input: oneLink,
        output: planLinkSchema,
    },
    acceptPlanRequest: {
        method: 'PUT',
        path: '/plans/:id/requests/:userId',
        summary: 'Makes a member of someone who asked, as the organiser. guestId is the guest that they were, or null',
        access: 'signedIn',
        input: onePerson.shape({guestId: id().nullable()}),
    },
    declinePlanRequest: {
        method: 'DELETE',
        path: '/plans/:id/requests/:userId',
        summary: 'Turns down someone who asked to join, as the organiser',
        access: 'signedIn',
        input: onePerson,
    },
} as const satisfies Record<string, Endpoint>;
