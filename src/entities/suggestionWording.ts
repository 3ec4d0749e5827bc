import type {Suggestion} from '@sevenish/contract';

/** Each dot keeps to the word before it, so that none starts a line. */
export const inOneLine = (phrases: string[]): string => phrases.join('\u00a0· ');

/** "Vegan options · On your crew’s list · Step-free unknown". */
export function suggestionLine({reasons, unknowns}: Suggestion): string {
    return inOneLine([...reasons, ...unknowns]);
}
