import {countOf, localStartOf, type MealStart, type PastMeal} from '@sevenish/contract';

/** "Dec 4" by the place's clock, with the year unless it is this one. */
export function formatMealDay(start: MealStart, now: Date): string {
    const meal = localStartOf(start);
    return meal.toFormat(meal.year === now.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

/** "You went with Friday crew", "You went with Mara and 2 others". */
export function wentWith({crewName, companions: [first, ...others]}: PastMeal): string {
    const rest = others.length > 1 ? countOf(others.length, 'other') : others[0];
    const company = crewName ?? (rest ? `${first} and ${rest}` : first);
    return company ? `You went with ${company}` : 'You went here';
}
