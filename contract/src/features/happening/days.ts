import {MS_PER_DAY} from '../places/hours';

// Days are YYYY-MM-DD text, which Date reads as UTC, so no zone or clock change can shift these sums.

export function addDays(date: string, days: number): string {
    return new Date(Date.parse(date) + days * MS_PER_DAY).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
    return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}
