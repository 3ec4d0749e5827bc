import {
    FACT_LABELS,
    formatRating,
    MEAL_HOURS_LABELS,
    ratingScore,
    type Fact,
    type MealHours,
    type PlaceCard,
} from '@sevenish/contract';
import {compact, meanBy} from 'es-toolkit';
import type {Taste} from './taste';

const GOOD_STARS = 4;
const ENOUGH_REASONS = 2;
const GOOD_FOR_A_PARTY: Fact[] = ['good_for_groups', 'reservations', 'outdoor_seating'];

function praiseOf({ratings = []}: Taste): string | undefined {
    const [first] = ratings;
    const average = meanBy(ratings, ({stars}) => stars);
    if (!first || average < GOOD_STARS) {
        return undefined;
    }
    return ratings.length > 1
        ? `${ratings.length} of you rated it ${formatRating(average)}`
        : `${first.by} gave it ${first.stars} stars`;
}

/** The needs that it meets, then what ties the group to it. If that is little, what would speak for it to anyone. */
export function reasonsFor(
    place: Pick<PlaceCard, 'facts' | 'ratingAvg' | 'ratingCount'>,
    hours: MealHours,
    needsMet: string[],
    taste: Taste = {},
): string[] {
    const theirs = compact([
        ...needsMet,
        taste.onCrewList && 'On your crew’s list',
        praiseOf(taste),
        taste.runnerUp && 'A past runner-up',
    ]);
    const anyones = compact([
        ratingScore(place) >= GOOD_STARS && 'Well rated',
        ...GOOD_FOR_A_PARTY.filter(fact => place.facts?.includes(fact)).map(fact => FACT_LABELS[fact]),
        hours === 'open' && MEAL_HOURS_LABELS.open,
    ]);
    const reasons = [...theirs, ...anyones].slice(0, Math.max(theirs.length, ENOUGH_REASONS));
    return reasons.length > 0 ? reasons : ['In this part of town'];
}
