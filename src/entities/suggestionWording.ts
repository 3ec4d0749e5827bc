import type {Suggestion} from '@sevenish/contract';

/** "Vegan options · On your crew’s list · Step-free unknown". */
export function suggestionLine({reasons, unknowns}: Suggestion): string {
    return [...reasons, ...unknowns].join(' · ');
}
