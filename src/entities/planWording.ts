import {
    bestTime,
    closedForMealMessage,
    countOf,
    firstNameOf,
    formatMealTime,
    formatRsvp,
    isOver,
    isOverdue,
    leaderOf,
    passedOverIn,
    unsuitedMessage,
    type FitNote,
    type MealHours,
    type PlaceCard,
    type Plan,
    type PlanSummary,
    type PlanVoter,
} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {Duration} from 'luxon';
import type {Tone} from '../styles/tones';
import {spokenPlace} from './placeWording';

const MOST_NAMED = 2;
const SOON_MS = 12 * 3_600_000;

export const peopleOf = ({members, guests}: Plan): PlanVoter[] => [...members, ...guests];

const asksWhen = ({state, timeCount}: PlanSummary) => state === 'open' && timeCount > 1;

/** Whether the meal is soon enough for "On my way" to make sense. */
export const startsSoon = ({startsAt}: PlanSummary, now: Date): boolean =>
    Date.parse(startsAt) - now.getTime() <= SOON_MS;

/** Checks the clock too, since the plan may have been loaded a while ago. */
export function hasEnded(plan: PlanSummary, now: Date): boolean {
    return plan.over || (!asksWhen(plan) && isOver(plan, now));
}

const isAhead = ({state, over}: PlanSummary): boolean => state !== 'cancelled' && !over;

export const mayChange = (plan: PlanSummary): boolean => plan.isOrganiser && isAhead(plan);

/** Nobody waits for the vote of someone who can't come. */
const owesVote = ({hasVoted, myRsvp}: PlanSummary) => !hasVoted && myRsvp?.answer !== 'no';

/** The others wait for the viewer to vote, to pick as the organiser, or to say whether they are coming. */
export function awaitsViewer(plan: PlanSummary): boolean {
    const {state, over, isOrganiser, myRsvp} = plan;
    return !over && {open: owesVote(plan), undecided: isOrganiser, decided: !myRsvp, cancelled: false}[state];
}

/** The label on a plan's row. */
export function markOf(plan: PlanSummary, now: Date): {title: string; tone: Tone} {
    if (plan.state === 'cancelled' || hasEnded(plan, now)) {
        return {title: plan.state === 'cancelled' ? 'Cancelled' : 'Over', tone: 'neutral'};
    }
    if (awaitsViewer(plan) && !isOverdue(plan, now)) {
        return {title: {open: 'Vote now', undecided: 'Your pick', decided: 'Are you in?'}[plan.state], tone: 'brand'};
    }
    if (plan.state === 'decided') {
        return {title: `${plan.headcount} going`, tone: 'open'};
    }
    const isOpen = plan.state === 'open' && !isOverdue(plan, now);
    return {title: isOpen ? `${plan.votedCount} of ${plan.voterCount} voted` : 'Voting closed', tone: 'neutral'};
}

export function whenAndWhere(plan: PlanSummary, now: Date): string {
    const others = asksWhen(plan) && countOf(plan.timeCount - 1, 'other time');
    const when = compact([formatMealTime(plan, now), others]).join(' or ');
    return compact([when, plan.winnerName]).join(' · ');
}

/** "Waiting for you, Ana Adler and 2 others". Blocked people are counted, but never named. */
export function waitingLine(plan: Plan, myId: string): string {
    const silent = peopleOf(plan).filter(({hasVoted}) => !hasVoted);
    const others = silent.filter(({id, awaited}) => awaited && id !== myId);
    const unseen = Math.max(0, plan.voterCount - plan.votedCount - silent.length);
    const known = compact([owesVote(plan) && 'you', ...others.map(({displayName}) => displayName)]);
    const names = known.slice(0, MOST_NAMED);
    const unnamed = known.length + unseen - names.length;
    const awaited = compact([...names, unnamed > 0 && countOf(unnamed, 'other')]);
    const last = awaited.pop();
    return last ? `Waiting for ${compact([awaited.join(', '), last]).join(' and ')}` : 'Everyone has answered';
}

/** "Ana", or "3 people". */
export function nameFew(people: {displayName: string}[], plural = 'people'): string {
    return people.length === 1 ? firstNameOf(people[0]!) : `${people.length} ${plural}`;
}

export function toBeNudged(plan: Plan): string {
    const people = peopleOf(plan).filter(({id, awaited, nudged}) => awaited && !nudged && id !== plan.organiserId);
    return people.length > 0 ? nameFew(people) : 'the others';
}

/** The line under a name in the list of people. */
export function standingOf({hasVoted, rsvp, awaited, nudged}: PlanVoter, {state}: Plan): string {
    const voting = state === 'open' && (hasVoted ? 'Voted' : awaited && 'Hasn’t voted');
    const coming = rsvp ? formatRsvp(rsvp) : state !== 'open' && 'Hasn’t answered';
    return compact([voting, coming, awaited && nudged && 'nudged']).join(' · ');
}

/** How many members the viewer has blocked. The count of voters gives that only until voting closes. */
export function unnamedMembers(plan: Plan): number {
    return plan.state === 'open' ? plan.voterCount - peopleOf(plan).length : 0;
}

/** How the vote will end. */
export function closingRule({hasGuestLink, isOrganiser, winnerId, timeCount, places}: Plan): string {
    const subject = compact([!winnerId && 'place', timeCount > 1 && 'time']);
    const wins = subject.length > 1 ? 'suit the most people win' : 'suits the most people wins';
    const ending = hasGuestLink
        ? `Guests can still join, so voting runs to the deadline unless ${isOrganiser ? 'you close' : 'the organiser closes'} it.`
        : 'Voting closes as soon as everyone has answered.';
    return compact([
        `The ${subject.join(' and the ')} that ${wins}, and everyone sees the counts.`,
        !winnerId && places.some(({fit}) => fit === 'no') && 'A place that fails someone’s need comes last.',
        ending,
    ]).join(' ');
}

/** The result if the vote closed now. */
export function outcomeIfClosed(plan: Plan, now: Date): string {
    const place = plan.places.find(({id}) => id === plan.winnerId) ?? leaderOf(plan.places);
    const passedOver = !plan.winnerId && passedOverIn(plan.places);
    const outcome = place
        ? `The result would be ${place.name}. ${formatMealTime(bestTime(plan.times, place.hoursByTime) ?? plan, now)}.`
        : `No ${passedOver ? 'suitable' : 'open'} place has a Yes or a Fine, so you would pick.`;
    return compact([passedOver && unsuitedMessage(passedOver), outcome]).join(' ');
}

/** The consequences of making this place the winner. */
export function outcomeIfPicked({places, times}: Plan, placeId: string): string {
    const place = places.find(({id}) => id === placeId);
    const closed = place?.mealHours === 'closed' && place;
    return compact([
        place && unsuitedMessage(place),
        closed && closedForMealMessage(closed),
        closed && times.length > 1 && 'The meal may move to another of the times that were offered.',
        'Everyone will be told.',
    ]).join(' ');
}

/** The state of the plan for someone who is invited now. */
export function invitationRule({state, winnerName}: Plan): string {
    return state === 'open'
        ? 'They can still vote, and the votes so far stay.'
        : `They’re invited to ${winnerName ?? 'the place that you pick'}, and can say whether they’re coming.`;
}

export interface HoursAtMeal {
    hours: MealHours;
    label: string;
}

/** The hours are left out until they are known. */
export type PlaceAtMeal = PlaceCard & {hours?: HoursAtMeal; special?: string | null; fitNotes?: FitNote[]};

/** All that a plan shows of a place, for a screen reader. */
export function spokenMealPlace(place: PlaceAtMeal, distance: string | undefined, ...more: (string | undefined)[]) {
    const {hours: kind = 'unknown', label = ''} = place.hours ?? {};
    return compact([spokenPlace({...place, featured: false}, {kind, label}, distance), ...more]).join(', ');
}

/** "1 hour 30 min before". */
export function deadlineLabel(minutesBefore: number): string {
    const {days, hours, minutes} = Duration.fromObject({minutes: minutesBefore}).shiftTo('days', 'hours', 'minutes');
    const parts = compact([days && countOf(days, 'day'), hours && countOf(hours, 'hour'), minutes && `${minutes} min`]);
    return parts.length > 0 ? `${parts.join(' ')} before` : 'At the meal';
}
