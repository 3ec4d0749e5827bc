export const MINIMUM_AGE = 13;
export const TOO_YOUNG_MESSAGE = `You must be ${MINIMUM_AGE} or older`;

/** Whole years between two YYYY-MM-DD dates. Days compare as text, so 29 February counts from 1 March. */
export function ageOn(today: string, birthDate: string): number {
    const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
    return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
