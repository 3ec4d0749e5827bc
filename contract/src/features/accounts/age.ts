import {DateTime} from 'luxon';

export const MINIMUM_AGE = 13;
export const TOO_YOUNG_MESSAGE = `You must be ${MINIMUM_AGE} or older`;

/** The claimed date if it is today somewhere on Earth. Otherwise, today in the westernmost time zone. */
export function ownDate(now: Date, claimed?: string): string {
    const dateIn = (zone: string) => DateTime.fromJSDate(now, {zone}).toISODate()!;
    const [earliest, latest] = [dateIn('UTC-12'), dateIn('UTC+14')];
    return claimed && earliest <= claimed && claimed <= latest ? claimed : earliest;
}

/** Whole years between two YYYY-MM-DD dates. Days compare as text, so 29 February counts from 1 March. */
export function ageOn(today: string, birthDate: string): number {
    const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
    return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
