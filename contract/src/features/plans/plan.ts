import {DateTime, FixedOffsetZone} from 'luxon';
import {array, boolean, number, object, string, type InferType} from 'yup';
import {choice, id, instant} from '../../fields';
import {personSchema} from '../../person';
import {hoursDuring, placeCardSchema, type Schedule} from '../places';
import {MS_PER_MINUTE} from '../places/placeClock';
import {fitFields} from './fit';
import {needsSchema} from './needs';
import {reasonCountsSchema, VOTE_REASONS} from './reasons';
import {rsvpSchema} from './rsvp';
import {MEAL_HOURS, tallySchema, VOTES, type MealHours} from './tally';

export const PLAN_LIMITS = {
    title: 60,
    note: 200,
    fewestPlaces: 1,
    places: 8,
    times: 6,
    members: 31,
    /** The members besides the organiser. */
    friends: 30,
    guests: 30,
    extra: 10,
    guestName: 20,
    daysAhead: 365,
} as const;

/** How long a place must stay open from the plan's time. */
export const MEAL_MINUTES = 90;

const USUAL_DEADLINE_MS = 30 * MS_PER_MINUTE;

/** `undecided`: voting has closed with no winner, and the organiser is asked to pick. */
const PLAN_STATES = ['open', 'undecided', 'decided', 'cancelled'] as const;
export type PlanState = (typeof PLAN_STATES)[number];

export function mealHoursOf(schedule: Schedule, startsAt: string): MealHours {
    return hoursDuring(schedule, new Date(startsAt), MEAL_MINUTES);
}

/** The meal's start on the places' clock. A fixed offset needs no time zone data, so the phone can do this too. */
export function localStartOf({startsAt, utcOffset}: {startsAt: string; utcOffset: number}): DateTime {
    return DateTime.fromMillis(Date.parse(startsAt), {zone: FixedOffsetZone.instance(utcOffset), locale: 'en-US'});
}

export function mealEndsAt({startsAt}: {startsAt: string}): Date {
    return new Date(Date.parse(startsAt) + MEAL_MINUTES * MS_PER_MINUTE);
}

export function isOver(plan: {startsAt: string}, now: Date): boolean {
    return mealEndsAt(plan) <= now;
}

/** Half an hour before the earliest time, or at that time if less than half an hour would be left for voting. */
export function defaultDeadline(earliest: string, now: Date): string {
    const start = Date.parse(earliest);
    return new Date(start - now.getTime() < 2 * USUAL_DEADLINE_MS ? start : start - USUAL_DEADLINE_MS).toISOString();
}

/** People are still being asked which times suit them. */
export function offersTimes({state, times}: {state: PlanState; times: readonly unknown[]}): boolean {
    return state === 'open' && times.length > 1;
}

/** People are still being asked where to go. */
export function takesSuggestions({state, winnerId}: {state: PlanState; winnerId: string | null}): boolean {
    return state === 'open' && winnerId === null;
}

/** Still marked as open, though its deadline has come. */
export function isOverdue({state, closesAt}: {state: PlanState; closesAt: string}, now: Date): boolean {
    return state === 'open' && Date.parse(closesAt) <= now.getTime();
}

const mealPlaceSchema = placeCardSchema.shape({mealHours: choice(MEAL_HOURS).required()});

export const planCandidateSchema = mealPlaceSchema.shape({
    /** The moment at which this place's clock shows the date and time that were asked about. */
    startsAt: instant().required(),
    timeZone: string().required(),
});
export type PlanCandidate = InferType<typeof planCandidateSchema>;

const ballotPlaceSchema = mealPlaceSchema.shape({
    /** For each of the plan's `times`. `mealHours` is for its `startsAt`. */
    hoursByTime: array(choice(MEAL_HOURS).required()).required(),
    /** The title of a special that is on during the meal. */
    special: string().nullable().defined(),
    ...fitFields,
    tally: tallySchema.required(),
    reasonCounts: reasonCountsSchema.required(),
    myVote: choice(VOTES).nullable().defined(),
    myReason: choice(VOTE_REASONS).nullable().defined(),
    /** Whether the viewer may take it off the ballot. */
    removable: boolean().required(),
});
export type BallotPlace = InferType<typeof ballotPlaceSchema>;

const planVoterSchema = personSchema.shape({
    /** Has answered for every place, and for the times if there is a choice. */
    hasVoted: boolean().required(),
    rsvp: rsvpSchema.nullable().defined(),
    /** Has yet to vote or, once voting has closed, to say whether they are coming. */
    awaited: boolean().required(),
    /** Has been nudged for the answer that is awaited. */
    nudged: boolean().required(),
});
export type PlanVoter = InferType<typeof planVoterSchema>;

const planGuestSchema = planVoterSchema.shape({inThread: boolean().required()});
export type PlanGuest = InferType<typeof planGuestSchema>;

const joinRequestSchema = personSchema.shape({
    /** A guest who may be the same person: the one whose personal link they opened, or one with the same name. */
    likelyGuestId: id().nullable().defined(),
});
export type JoinRequest = InferType<typeof joinRequestSchema>;

const mealStartSchema = object({
    startsAt: instant().required(),
    /** How many minutes the places' clocks are ahead of UTC at the meal. */
    utcOffset: number().required(),
});
export type MealStart = InferType<typeof mealStartSchema>;

const planTimeSchema = mealStartSchema.shape({
    /** How many people it suits. */
    count: number().required(),
    suitsMe: boolean().required(),
});

export const planSummarySchema = mealStartSchema.shape({
    id: id().required(),
    title: string().required(),
    closesAt: instant().required(),
    /** While the plan is open and this is above 1, `startsAt` is only the organiser's first choice. */
    timeCount: number().required(),
    state: choice(PLAN_STATES).required(),
    /** The meal has ended, and the plan can't be changed. */
    over: boolean().required(),
    /** Rises with every change that a calendar entry would show. */
    revision: number().required(),
    conversationId: id().required(),
    /** The crew whose plan it is, if the viewer is in that crew. */
    crew: object({id: id().required(), name: string().required()}).nullable().defined(),
    /** Those who are going, with the people whom they bring. */
    headcount: number().required(),
    /** Set from the start in a plan that began with one place, even while its time is being voted on. */
    winnerId: id().nullable().defined(),
    winnerName: string().nullable().defined(),
    /** Counts everyone, including guests and blocked members, who aren't in `members`. */
    voterCount: number().required(),
    /** How many people have a vote in any tally. This and `voterCount` are frozen when voting closes. */
    votedCount: number().required(),
    /** This field and the next three describe the viewer. */
    isOrganiser: boolean().required(),
    hasVoted: boolean().required(),
    myRsvp: rsvpSchema.nullable().defined(),
    unreadCount: number().required(),
});
export type PlanSummary = InferType<typeof planSummarySchema>;

export const planSchema = planSummarySchema.shape({
    note: string().nullable().defined(),
    /** The time zone of the place with which the plan began. */
    timeZone: string().required(),
    /** The times on offer, earliest first. After voting closes, the plan may be moved to any other time. */
    times: array(planTimeSchema).required(),
    /** True even if the viewer answered that no time suits them. */
    hasAnsweredTimes: boolean().required(),
    /** Those who may come, with the people whom they would bring. */
    maybeCount: number().required(),
    /** Those who have not said whether they are coming. */
    unansweredCount: number().required(),
    /** Null once the organiser has left a plan that is cancelled or over. */
    organiserId: id().nullable().defined(),
    members: array(planVoterSchema).required(),
    guests: array(planGuestSchema).required(),
    /** People who opened the guest link in the app. Only the organiser is shown any. */
    joinRequests: array(joinRequestSchema).required(),
    /** The viewer is the organiser, and someone who is awaited has not been nudged. */
    canNudge: boolean().required(),
    hasGuestLink: boolean().required(),
    /** In the order in which they were added. */
    places: array(ballotPlaceSchema).required(),
    /** The organiser chose the winner, so the tally may favour another place. */
    winnerPicked: boolean().required(),
    runnerUpId: id().nullable().defined(),
    /** The place that led the vote but didn't meet someone's needs. Null once the organiser has picked. */
    passedOverId: id().nullable().defined(),
    /** The needs that the viewer applied to this plan, or else to its crew. */
    myNeeds: needsSchema.nullable().defined(),
});
export type Plan = InferType<typeof planSchema>;

/** What someone with an account learns from a guest link. */
export const planLinkSchema = mealStartSchema.shape({
    title: string().required(),
    /** The first name. */
    organiserName: string().required(),
    /** The guest whose personal link this is. */
    guestName: string().nullable().defined(),
    standing: choice(['outside', 'asked', 'declined', 'member']).required(),
    /** Only for a member. */
    planId: id().nullable().defined(),
});
export type PlanLink = InferType<typeof planLinkSchema>;
