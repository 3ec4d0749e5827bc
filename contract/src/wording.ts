export const DAY_LABELS = {yesterday: 'Yesterday', today: 'Today', tomorrow: 'Tomorrow'} as const;

/** The word for a day that is -1, 0 or 1 days from today. Any other day has none. */
export function nearDayLabel(daysAhead: number): string | undefined {
    return [DAY_LABELS.yesterday, DAY_LABELS.today, DAY_LABELS.tomorrow][daysAhead + 1];
}

/** The noun alone: "photo" for 1, and otherwise "photos". */
export function pluralise(count: number, noun: string, plural = `${noun}s`): string {
    return count === 1 ? noun : plural;
}

/** "1 photo", "1,200 photos". */
export function countOf(count: number, noun: string, plural?: string): string {
    return `${count.toLocaleString('en-US')} ${pluralise(count, noun, plural)}`;
}

/** To one decimal, with a half going up. `toFixed` alone would read 4.35 as a little less. */
export function formatRating(average: number): string {
    return (Math.round(average * 10) / 10).toFixed(1);
}
