import {DateTime, FixedOffsetZone} from 'luxon';
import {array, boolean, number, object, string, type InferType} from 'yup';
import {choice, id, instant} from '../../fields';
import {personSchema} from '../../person';
import {isOpenFor, placeCardSchema, type Schedule} from '../places';
import {MS_PER_MINUTE} from '../places/placeClock';
import {tallySchema, VOTES} from './tally';

export const PLAN_LIMITS = {
    title: 60,
    fewestPlaces: 2,
    places: 8,
    friends: 12,
    guests: 12,
    guestName: 20,
    daysAhead: 365,
} as const;

/** How long a place must stay open from the plan's time. */
export const MEAL_MINUTES = 90;

/** `undecided`: voting has closed with no winner, and the organiser is asked to pick. */
export const PLAN_STATES = ['open', 'undecided', 'decided', 'cancelled'] as const;
export type PlanState = (typeof PLAN_STATES)[number];

const MEAL_HOURS = ['open', 'closed', 'unknown'] as const;
export type MealHours = (typeof MEAL_HOURS)[number];

export function mealHoursOf(schedule: Schedule, startsAt: string): MealHours {
    if (schedule.spans.length === 0) {
        return 'unknown';
    }
    return isOpenFor(schedule, new Date(startsAt), MEAL_MINUTES) ? 'open' : 'closed';
}

/** The meal's start on the places' clock. A fixed offset needs no time zone data, so the phone can do this too. */
export function localStartOf({startsAt, utcOffset}: {startsAt: string; utcOffset: number}): DateTime {
    return DateTime.fromISO(startsAt, {zone: FixedOffsetZone.instance(utcOffset), locale: 'en-US'});
}

export function mealEndsAt({startsAt}: {startsAt: string}): Date {
    return new Date(Date.parse(startsAt) + MEAL_MINUTES * MS_PER_MINUTE);
}

/** Still marked as open, though its deadline has come. */
export function isOverdue({state, closesAt}: {state: PlanState; closesAt: string}, now: Date): boolean {
    return state === 'open' && Date.parse(closesAt) <= now.getTime();
}

const mealPlaceSchema = placeCardSchema.shape({mealHours: choice(MEAL_HOURS).required()});

export const planCandidateSchema = mealPlaceSchema.shape({
    /** The moment at which this place's clock shows the date and time that were asked about. */
    startsAt: instant().required(),
});
export type PlanCandidate = InferType<typeof planCandidateSchema>;

const ballotPlaceSchema = mealPlaceSchema.shape({
    /** The title of a special that is on during the meal. */
    special: string().nullable().defined(),
    tally: tallySchema.required(),
    myVote: choice(VOTES).nullable().defined(),
    /** Whether the viewer may take it off the ballot. */
    removable: boolean().required(),
});
export type BallotPlace = InferType<typeof ballotPlaceSchema>;

const planVoterSchema = personSchema.shape({
    /** Has answered for every place. */
    hasVoted: boolean().required(),
});
export type PlanVoter = InferType<typeof planVoterSchema>;

export const planSummarySchema = object({
    id: id().required(),
    title: string().required(),
    startsAt: instant().required(),
    closesAt: instant().required(),
    /** How many minutes the places' clocks are ahead of UTC at the meal. */
    utcOffset: number().required(),
    state: choice(PLAN_STATES).required(),
    winnerId: id().nullable().defined(),
    winnerName: string().nullable().defined(),
    /** Everyone, also guests and the members whom the viewer has blocked, who aren't in `members`. */
    voterCount: number().required(),
    votedCount: number().required(),
    /** These two speak of the viewer. */
    isOrganiser: boolean().required(),
    hasVoted: boolean().required(),
});
export type PlanSummary = InferType<typeof planSummarySchema>;

export const planSchema = planSummarySchema.shape({
    /** Null once the organiser has left a cancelled plan. */
    organiserId: id().nullable().defined(),
    members: array(planVoterSchema).required(),
    guests: array(planVoterSchema).required(),
    hasGuestLink: boolean().required(),
    /** In the order in which they were added. */
    places: array(ballotPlaceSchema).required(),
    /** The organiser chose the winner, so the tally may favour another place. */
    winnerPicked: boolean().required(),
    runnerUpId: id().nullable().defined(),
});
export type Plan = InferType<typeof planSchema>;
