import {array, boolean, number, object, type InferType} from 'yup';
import {calendarDate, choice, clockTime, id, line} from '../../fields';
import {TOO_YOUNG_MESSAGE} from '../accounts';
import {PLAN_LIMITS} from './plan';
import {VOTES} from './tally';

const TOO_FEW_PLACES = `Choose at least ${PLAN_LIMITS.fewestPlaces} places.`;
const NOBODY_CHOSEN = 'Choose a friend to invite.';

// A list's transform runs before its items have been put in small letters.
const withoutRepeats = (ids: unknown[]) => [...new Set(ids.map(given => String(given).toLowerCase()))];

export function distinctIds() {
    return array(id().required()).transform(ids => (Array.isArray(ids) ? withoutRepeats(ids) : ids));
}

const invitedIds = distinctIds().max(PLAN_LIMITS.friends, 'Invite at most ${max} friends.');

/** What the form and the request have in common. */
export const planChoicesSchema = object({
    title: line('The title', PLAN_LIMITS.title).required('Give the plan a title.'),
    restaurantIds: distinctIds()
        .min(PLAN_LIMITS.fewestPlaces, TOO_FEW_PLACES)
        .max(PLAN_LIMITS.places, 'Choose at most ${max} places.')
        .required(TOO_FEW_PLACES),
    friendIds: invitedIds,
    withGuestLink: boolean(),
});

/** A date and time on the place's clock. */
export const mealTimeSchema = object({
    date: calendarDate().required('Choose a day.'),
    time: clockTime().required('Choose a time.'),
});
export type MealTime = InferType<typeof mealTimeSchema>;

export const planFormSchema = planChoicesSchema
    .concat(mealTimeSchema)
    .shape({closesMinutesBefore: number().required()})
    .test('company', ({friendIds, withGuestLink}, {createError}) =>
        withGuestLink || friendIds?.length
            ? true
            : createError({path: 'friendIds', message: 'Choose a friend, or invite guests with a link.'}),
    );
export type PlanForm = InferType<typeof planFormSchema>;

export const planInvitationSchema = object({friendIds: invitedIds.min(1, NOBODY_CHOSEN).required(NOBODY_CHOSEN)});

export const voteSchema = object({
    restaurantId: id().required(),
    vote: choice(VOTES).required('Answer Yes, Fine or No.'),
});
export type CastVote = InferType<typeof voteSchema>;

export const guestFormSchema = object({
    displayName: line('Your name', PLAN_LIMITS.guestName).required('Enter your first name.'),
    oldEnough: boolean().isTrue(TOO_YOUNG_MESSAGE).required(TOO_YOUNG_MESSAGE),
});
