import {DateTime} from 'luxon';
import {formatMinuteOfDay} from '../../clockWording';
import {DAY_LABELS} from '../../wording';
import {MINUTES_PER_DAY, MORNING_HOUR} from '../places/hours';
import {dayOfMinute, minuteOf, MS_PER_MINUTE} from '../places/placeClock';
import {
    localStartOf,
    MEAL_MINUTES,
    offersTimes,
    type BallotPlace,
    type MealStart,
    type Plan,
    type PlanSummary,
} from './plan';
import type {Rsvp, RsvpAnswer} from './rsvp';
import {isClosedThroughout, VOTES, type MealHours, type Tally, type Vote} from './tally';

export type MealName = 'breakfast' | 'lunch' | 'dinner' | 'late dinner';

const EVENING_HOUR = 17;
const OTHER_MEALS: [name: MealName, fromHour: number, untilHour: number][] = [
    ['late dinner', 0, MORNING_HOUR],
    ['breakfast', MORNING_HOUR, 11],
    ['lunch', 11, 16],
];
const DATE_FORMAT = 'ccc, MMM d';
const ALL_OF = ['both', 'all three', 'all four', 'all five', 'all six'];

export const VOTE_LABELS: Record<Vote, string> = {yes: 'Yes', fine: 'Fine', no: 'No'};

export const RSVP_LABELS: Record<RsvpAnswer, string> = {going: 'Going', maybe: 'Maybe', no: 'Can’t'};

export const MEAL_HOURS_LABELS: Record<MealHours, string> = {
    open: 'Open for the whole meal',
    closed: 'Not open for the whole meal',
    unknown: 'Hours unknown',
};

export const PICKED_LABEL = 'The organiser picked this place.';

export const PASSED_OVER_LABEL =
    'It has the best votes, but doesn’t suit everyone, so it wins only if the organiser picks it.';

/** Why the vote's leader didn't win. */
export function explainResult({places, passedOverId}: Pick<Plan, 'places' | 'passedOverId'>): string | undefined {
    const place = places.find(({id}) => id === passedOverId);
    return place && `${place.name} led the vote, but didn’t suit everyone.`;
}

/** "Zest doesn’t suit everyone: not step-free, over budget." Undefined unless that is known. */
export function unsuitedMessage({name, fit, fitNotes}: BallotPlace): string | undefined {
    const lacks = fitNotes.map(({label}) => label.toLowerCase());
    return fit === 'no' ? `${name} doesn’t suit everyone: ${lacks.join(', ')}.` : undefined;
}

export function closedForMealMessage({name}: {name: string}): string {
    return `${name} isn’t open for ${MEAL_MINUTES} minutes from the plan’s time.`;
}

/** "1 yes, 2 fine". */
export function formatTally(tally: Tally): string {
    const given = VOTES.filter(vote => tally[vote] > 0);
    return given.map(vote => `${tally[vote]} ${vote}`).join(', ') || 'No votes';
}

/** "Going +1". */
export function formatRsvp({answer, extra}: Rsvp): string {
    return extra > 0 ? `${RSVP_LABELS[answer]} +${extra}` : RSVP_LABELS[answer];
}

/** "5 going · 1 maybe · 1 not answered". Afterwards it says what people answered, since nobody knows who went. */
export function formatHeadcount(plan: Pick<Plan, 'headcount' | 'maybeCount' | 'unansweredCount' | 'over'>): string {
    const {headcount, maybeCount, unansweredCount, over} = plan;
    const counts = [
        over ? headcount && `${headcount} planned to go` : `${headcount} going`,
        maybeCount && `${maybeCount} maybe`,
        unansweredCount && `${unansweredCount} ${over ? 'didn’t answer' : 'not answered'}`,
    ];
    return counts.filter(Boolean).join(' · ') || 'Nobody planned to go';
}

/** By the meal's clock, in minutes since 1 January 1970. */
const localMinuteOf = (at: Date, meal: DateTime) => minuteOf(at) + meal.offset;

function daysUntil(meal: DateTime, now: Date): number {
    return dayOfMinute(localMinuteOf(meal.toJSDate(), meal)) - dayOfMinute(localMinuteOf(now, meal));
}

/** Undefined for a meal on another day. A meal just after the coming midnight still counts as tonight. */
function nameToday(meal: DateTime, now: Date): string | undefined {
    const days = daysUntil(meal, now);
    if (days === 0) {
        return meal.hour >= EVENING_HOUR ? 'Tonight' : DAY_LABELS.today;
    }
    const lastNightIsOver = localMinuteOf(now, meal) % MINUTES_PER_DAY >= MORNING_HOUR * 60;
    return days === 1 && meal.hour < MORNING_HOUR && lastNightIsOver ? 'Tonight' : undefined;
}

/** "7:15 PM". Meal times are always in the places' time zone, wherever the reader is. */
export function formatMealClock(start: MealStart): string {
    const {hour, minute} = localStartOf(start);
    return formatMinuteOfDay(hour * 60 + minute);
}

/** "Fri, Jan 15, 7 PM", for words that may be read on another day. */
export function formatMealDate(start: MealStart): string {
    return `${localStartOf(start).toFormat(DATE_FORMAT)}, ${formatMealClock(start)}`;
}

/** "from 7 PM to 8 PM", with the dates if they differ. */
export function formatMove(from: MealStart, to: MealStart): string {
    const isSameDay = localStartOf(from).toISODate() === localStartOf(to).toISODate();
    const format = isSameDay ? formatMealClock : formatMealDate;
    return `from ${format(from)} to ${format(to)}`;
}

export function mealAtHour(hour: number): MealName {
    return OTHER_MEALS.find(([, from, until]) => hour >= from && hour < until)?.[0] ?? 'dinner';
}

/** "Friday dinner". */
export function defaultTitle(start: MealStart): string {
    const meal = localStartOf(start);
    return `${meal.minus({hours: MORNING_HOUR}).toFormat('cccc')} ${mealAtHour(meal.hour)}`;
}

/** "Tonight, 7:15 PM", "Tomorrow (Sat), 7 PM". */
export function formatMealTime(start: MealStart, now: Date): string {
    const meal = localStartOf(start);
    const tomorrow = daysUntil(meal, now) === 1 && `${DAY_LABELS.tomorrow} (${meal.toFormat('ccc')})`;
    const nearDay = nameToday(meal, now) ?? tomorrow;
    return nearDay ? `${nearDay}, ${formatMealClock(start)}` : formatMealDate(start);
}

/** "Tonight 7 PM", "Sat 7 PM": short enough for a chip. */
export function formatTimeChoice(start: MealStart, now: Date): string {
    const meal = localStartOf(start);
    const days = daysUntil(meal, now);
    const day = nameToday(meal, now) ?? meal.toFormat(days > 0 && days < 7 ? 'ccc' : `${DATE_FORMAT},`);
    return `${day} ${formatMealClock(start)}`;
}

/** A place's hours for the meal, or for every time on offer. Open at only some times counts as unknown. */
export function describeMealHours(
    {mealHours, hoursByTime}: Pick<BallotPlace, 'mealHours' | 'hoursByTime'>,
    plan: Pick<Plan, 'state' | 'times'>,
    now: Date,
): {hours: MealHours; label: string} {
    if (!offersTimes(plan)) {
        return {hours: mealHours, label: MEAL_HOURS_LABELS[mealHours]};
    }
    const allTimes = `${ALL_OF[plan.times.length - 2]} times`;
    const closedTimes = plan.times.filter((_time, index) => hoursByTime[index] === 'closed');
    if (isClosedThroughout(hoursByTime)) {
        return {hours: 'closed', label: `Closed at ${allTimes}`};
    }
    if (closedTimes.length > 0) {
        return {
            hours: 'unknown',
            label: `Not open ${closedTimes.map(time => formatTimeChoice(time, now)).join(' or ')}`,
        };
    }
    return hoursByTime.includes('unknown')
        ? {hours: 'unknown', label: MEAL_HOURS_LABELS.unknown}
        : {hours: 'open', label: `Open at ${allTimes}`};
}

function formatTimeLeft(closesAt: string, now: Date): string {
    const minutes = Math.max(1, Math.floor((Date.parse(closesAt) - now.getTime()) / MS_PER_MINUTE));
    const hours = Math.floor(minutes / 60);
    if (hours < 2) {
        return `${minutes} min`;
    }
    return hours < 48 ? `${hours} hours` : `${Math.floor(hours / 24)} days`;
}

/** "3 of 4 voted · closes in 12 min". */
export function formatTurnout({state, votedCount, voterCount, closesAt}: PlanSummary, now: Date): string {
    const deadline = state === 'open' ? `closes in ${formatTimeLeft(closesAt, now)}` : 'voting closed';
    return `${votedCount} of ${voterCount} voted · ${deadline}`;
}
