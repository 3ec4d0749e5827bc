import {isOneSlipFrom, soundOf} from './spelling';
import {SPELLINGS, wordsOf} from './words';

/** How well a text matches a locality's name, best first. */
export const FITS = ['same', 'misspelt', 'begun'] as const;
export type Fit = (typeof FITS)[number];

const LEFT_UNSAID = new Set(['the', 'district', 'neighborhood', 'neighbourhood', 'city']);
const SHORTEST = {misspelt: 5, begun: 3};

/** The words that people use for a name: "mission" for The Mission District, "portland" for Portland, OR. */
export function spokenWords(name: string): string[] {
    const words = wordsOf(name.split(',')[0]!);
    const spoken = words.filter(word => !LEFT_UNSAID.has(word));
    return spoken.length > 0 ? spoken : words;
}

const isSame = (typed: string, word: string) => typed === word || Boolean(SPELLINGS.get(typed)?.includes(word));
const isClose = (typed: string, word: string) =>
    (SPELLINGS.get(word) ?? [word]).some(form => isOneSlipFrom(typed, form) || soundOf(typed) === soundOf(form));

function agree(typed: string[], words: string[], alike: typeof isSame): boolean {
    const byWord = typed.length === words.length && typed.every((word, index) => alike(word, words[index]!));
    return typed.length > 0 && (byWord || alike(typed.join(''), words.join('')));
}

/** Returns a function that rates how well this text matches the name of an area, neighbourhood or street. */
export function nameFitter(text: string): (name: string) => Fit | undefined {
    const typed = spokenWords(text);
    const key = typed.join('');
    const withoutState = typed.at(-1)?.length === 2 ? typed.slice(0, -1) : typed;
    return name => {
        const words = spokenWords(name);
        if (agree(typed, words, isSame) || agree(withoutState, words, isSame)) {
            return 'same';
        }
        if (key.length >= SHORTEST.misspelt && agree(typed, words, isClose)) {
            return 'misspelt';
        }
        return key.length >= SHORTEST.begun && words.join('').startsWith(key) ? 'begun' : undefined;
    };
}
