import {MEAL_HOURS_LABELS, type Suggestion} from '@sevenish/contract';
import {without} from 'es-toolkit';

/** A no-break space before each dot keeps it from starting a line. */
export const inOneLine = (phrases: string[]): string => phrases.join('\u00a0· ');

/** "Vegan options · On your crew’s list · Step-free unknown". */
export function suggestionLine({reasons, unknowns}: Suggestion): string {
    return inOneLine([...reasons, ...unknowns]);
}

/** Nearly every place that is offered is open for the meal, so a row mentions only other hours. */
export const withoutPlainOpen = (phrases: string[]): string[] => without(phrases, MEAL_HOURS_LABELS.open);
