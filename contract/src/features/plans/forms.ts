import {array, boolean, object, type InferType} from 'yup';
import {calendarDate, choice, clockTime, id, instant, line, wholeNumber} from '../../fields';
import {TOO_YOUNG_MESSAGE} from '../accounts';
import {PLAN_LIMITS} from './plan';
import {VOTE_REASONS} from './reasons';
import {RSVP_ANSWERS} from './rsvp';
import {VOTES} from './tally';

const TOO_FEW_PLACES = 'Choose a place.';
const NO_TITLE = 'Give the plan a title.';
const NOBODY_CHOSEN = 'Choose a friend to invite.';

// Yup runs a list's transform before it lower-cases the items.
const withoutRepeats = (ids: unknown[]) => [...new Set(ids.map(given => String(given).toLowerCase()))];

export function distinctIds() {
    return array(id().required()).transform(ids => (Array.isArray(ids) ? withoutRepeats(ids) : ids));
}

const invitedIds = distinctIds().max(PLAN_LIMITS.friends, 'Invite at most ${max} friends.');

const title = line('The title', PLAN_LIMITS.title);

export const mealTimes = array(instant().required()).max(PLAN_LIMITS.times, 'A plan offers at most ${max} times.');

/** What the form and the request have in common. */
export const planChoicesSchema = object({
    title: title.required(NO_TITLE),
    restaurantIds: distinctIds()
        .min(PLAN_LIMITS.fewestPlaces, TOO_FEW_PLACES)
        .max(PLAN_LIMITS.places, 'Choose at most ${max} places.')
        .required(TOO_FEW_PLACES),
    /** With a crew, these may also be its members, and leaving them out invites all of it. */
    friendIds: invitedIds,
    crewId: id(),
    withGuestLink: boolean(),
});

/** A date and time on the place's clock. */
export const mealTimeSchema = object({
    date: calendarDate().required('Choose a day.'),
    time: clockTime().required('Choose a time.'),
});
export type MealTime = InferType<typeof mealTimeSchema>;

export const planChangesSchema = object({
    title: title.min(1, NO_TITLE),
    note: line('The note', PLAN_LIMITS.note).nullable(),
    startsAt: instant(),
    times: mealTimes.min(1, 'Choose a time.'),
    closesAt: instant(),
});
export type PlanChanges = InferType<typeof planChangesSchema>;

export const planInvitationSchema = object({friendIds: invitedIds.min(1, NOBODY_CHOSEN).required(NOBODY_CHOSEN)});

export const voteSchema = object({
    restaurantId: id().required(),
    vote: choice(VOTES).required('Answer Yes, Fine or No.'),
    /** Kept only with a No. */
    reason: choice(VOTE_REASONS).nullable(),
});
export type CastVote = InferType<typeof voteSchema>;

export const availabilitySchema = object({times: mealTimes.required('Say which times suit you.')});
export type Availability = InferType<typeof availabilitySchema>;

export const rsvpFormSchema = object({
    answer: choice(RSVP_ANSWERS).required('Answer Going, Maybe or Can’t.'),
    extra: wholeNumber('The number of extra people', 0, PLAN_LIMITS.extra),
});
export type RsvpForm = InferType<typeof rsvpFormSchema>;

export const guestFormSchema = object({
    displayName: line('Your name', PLAN_LIMITS.guestName).required('Enter your first name.'),
    oldEnough: boolean().isTrue(TOO_YOUNG_MESSAGE).required(TOO_YOUNG_MESSAGE),
});
