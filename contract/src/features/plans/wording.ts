import {DateTime} from 'luxon';
import {nearDayLabel} from '../../wording';
import {formatMinuteOfDay} from '../places';
import {MS_PER_MINUTE} from '../places/placeClock';
import {localStartOf, MEAL_MINUTES, type MealHours, type PlanSummary} from './plan';
import {VOTES, type Tally, type Vote} from './tally';

const EVENING_HOUR = 17;

export const VOTE_LABELS: Record<Vote, string> = {yes: 'Yes', fine: 'Fine', no: 'No'};

export const MEAL_HOURS_LABELS: Record<MealHours, string> = {
    open: 'Open for the whole meal',
    closed: 'Not open for the whole meal',
    unknown: 'Hours unknown',
};

export const ALL_OPEN_LABEL = 'All open for the whole meal';

export const PICKED_LABEL = 'The organiser picked this place.';

export function closedForMealMessage({name}: {name: string}): string {
    return `${name} isn’t open for ${MEAL_MINUTES} minutes from the plan’s time.`;
}

/** "1 yes, 2 fine". */
export function formatTally(tally: Tally): string {
    const given = VOTES.filter(vote => tally[vote] > 0);
    return given.map(vote => `${tally[vote]} ${vote}`).join(', ') || 'No votes';
}

function nameMealDay(meal: DateTime, now: DateTime): string {
    const daysAway = meal.startOf('day').diff(now.startOf('day'), 'days').days;
    const isTonight = daysAway === 0 && meal.hour >= EVENING_HOUR;
    const nearDay = daysAway >= 0 ? nearDayLabel(daysAway) : undefined;
    return isTonight ? 'Tonight' : (nearDay ?? meal.toFormat('ccc, MMM d'));
}

/** "Tonight, 7:15 PM", by the places' clock wherever the reader is. */
export function formatMealTime(plan: Pick<PlanSummary, 'startsAt' | 'utcOffset'>, now: Date): string {
    const meal = localStartOf(plan);
    const day = nameMealDay(meal, DateTime.fromJSDate(now, {zone: meal.zone}));
    return `${day}, ${formatMinuteOfDay(meal.hour * 60 + meal.minute)}`;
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
