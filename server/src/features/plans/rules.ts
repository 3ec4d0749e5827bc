import {
    describeFit,
    isOver,
    MEAL_MINUTES,
    mealHoursOf,
    offersTimes,
    Refusal,
    tallyReasons,
    tallyVotes,
    type MealHours,
    type MealStart,
} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {fromNow} from '../../platform/time/fromNow';
import {readSchedule} from '../places';
import {pooledNeedsOf} from './needs/pooling';
import type {PlanPlace, PlanRow, Voter} from './planQueries';
import type {Count} from './tables';

const NO_VOTES = {yes: 0, fine: 0, no: 0, reasons: {}};

export function memberOf({voters}: PlanRow, userId: string): Voter | undefined {
    return voters.find(voter => voter.userId === userId);
}

export function guestsOf({voters}: PlanRow): Voter[] {
    return voters.filter(({userId}) => userId === null);
}

export function userIdsOf(voters: Pick<Voter, 'userId'>[]): string[] {
    return voters.flatMap(({userId}) => userId ?? []);
}

export function placeIn({places}: PlanRow, placeId: string | null): PlanPlace | undefined {
    return places.find(({id}) => id === placeId);
}

export function isOrganiser({organiserId}: PlanRow, voter: Voter | undefined): boolean {
    return voter?.userId === organiserId;
}

/** To a stranger, a plan looks the same as one that doesn't exist. */
export function requireMember<P extends PlanRow>(plan: P | undefined, userId: string): {plan: P; me: Voter} {
    const me = plan && memberOf(plan, userId);
    if (!plan || plan.hidden || !me) {
        throw new Refusal('UNKNOWN_PLAN', 'This plan is no longer here, or you aren’t in it.');
    }
    return {plan, me};
}

/** A meal that began before this is over. */
export const earliestComing = (context: Context): Date => fromNow(context, {minutes: -MEAL_MINUTES});

export function isStillOn({clock}: Context, plan: PlanRow): boolean {
    return plan.state !== 'cancelled' && !isOver(plan, clock.now());
}

export function requireStillOn(context: Context, plan: PlanRow): void {
    if (plan.state === 'cancelled') {
        throw new Refusal('VOTING_CLOSED', 'This plan was cancelled.');
    }
    if (!isStillOn(context, plan)) {
        throw new Refusal('PLAN_OVER', 'This plan is over.');
    }
}

export function requireOpen({state}: PlanRow): void {
    if (state !== 'open') {
        throw new Refusal('VOTING_CLOSED', state === 'cancelled' ? 'This plan was cancelled.' : 'Voting has closed.');
    }
}

export function hasAnsweredTimes({times}: PlanRow, {availability}: Voter): boolean {
    return times.every(({startsAt}) => startsAt in availability);
}

export function hasVoted(plan: PlanRow, voter: Voter): boolean {
    const isPlaceSettled = plan.state === 'open' && plan.winnerId !== null;
    const hasAnsweredPlaces = isPlaceSettled || plan.places.every(({id}) => id in voter.votes);
    return hasAnsweredPlaces && (!offersTimes(plan) || hasAnsweredTimes(plan, voter));
}

/** What the plan is waiting to hear from people. */
export function questionOf({state}: PlanRow): NonNullable<Voter['nudgedAbout']> {
    return state === 'open' ? 'vote' : 'rsvp';
}

/** Nobody waits for the vote of someone who can't come. */
export function isAwaited(plan: PlanRow, voter: Voter): boolean {
    return questionOf(plan) === 'vote' ? !hasVoted(plan, voter) && voter.rsvp?.answer !== 'no' : !voter.rsvp;
}

export function stillToNudge(plan: PlanRow): Voter[] {
    return plan.voters.filter(
        voter => isAwaited(plan, voter) && voter.nudgedAbout !== questionOf(plan) && !isOrganiser(plan, voter),
    );
}

function liveTallies({voters, places}: PlanRow): Count['tallies'] {
    return Object.fromEntries(
        places.map(({id}) => [id, {reasons: tallyReasons(voters, id), ...tallyVotes(voters, id)}]),
    );
}

function liveSuited({voters, times}: PlanRow): Count['suited'] {
    return Object.fromEntries(
        times.map(({startsAt}) => [startsAt, voters.filter(({availability}) => availability[startsAt]).length]),
    );
}

export function turnoutOf({finalCount, voters, places, times}: PlanRow): Pick<Count, 'votedCount' | 'voterCount'> {
    const choices = times.length > 1 ? times : [];
    const isCounted = ({votes, availability}: Voter) =>
        places.some(({id}) => id in votes) || choices.some(({startsAt}) => startsAt in availability);
    return finalCount ?? {votedCount: voters.filter(isCounted).length, voterCount: voters.length};
}

/** Live while voting is open, and afterwards as it was at the close. */
export function countOf(plan: PlanRow): Count {
    return plan.finalCount ?? {tallies: liveTallies(plan), suited: liveSuited(plan), ...turnoutOf(plan)};
}

export function hoursAt({schedule}: PlanPlace, times: Pick<MealStart, 'startsAt'>[]): MealHours[] {
    const hours = readSchedule(schedule);
    return times.map(({startsAt}) => mealHoursOf(hours, startsAt));
}

/** The times at which the meal may yet be. */
export function possibleTimes(plan: PlanRow): MealStart[] {
    return offersTimes(plan) ? plan.times : [plan];
}

export function talliedPlaces(plan: PlanRow, needs = pooledNeedsOf(plan)) {
    const tallies = plan.finalCount?.tallies ?? liveTallies(plan);
    return plan.places.map(place => {
        const {yes, fine, no, reasons = {}} = tallies[place.id] ?? NO_VOTES;
        const hoursByTime = hoursAt(place, plan.times);
        return {tally: {yes, fine, no}, reasonCounts: reasons, hoursByTime, ...describeFit(place, needs), ...place};
    });
}

export function countedTimes(plan: PlanRow) {
    const suited = plan.finalCount?.suited ?? liveSuited(plan);
    return plan.times.map(({startsAt, utcOffset}) => ({startsAt, utcOffset, count: suited[startsAt] ?? 0}));
}
