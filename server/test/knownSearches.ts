import {CUISINE_LABELS, type Cuisine} from '@sevenish/contract';

export interface KnownPlace {
    name: string;
    otherNames: string[];
    cuisines: Cuisine[];
    address: string | null;
}

/** A whole number from 0 up to the limit, from a seeded source. */
type Below = (limit: number) => number;

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const LONG_ENOUGH_TO_SLIP = /[a-z]{5,}/gi;

/** One letter after the first is dropped, doubled, wrong, or swapped with the next. */
function withSlip(word: string, below: Below): string {
    const at = 1 + below(word.length - 2);
    const [letter, next] = [word.charAt(at), word.charAt(at + 1)];
    const slips = [next, letter + letter + next, LETTERS.charAt(below(LETTERS.length)) + next, next + letter];
    return word.slice(0, at) + slips[below(slips.length)] + word.slice(at + 2);
}

const wordsOf = (name: string) => name.split(' ').filter(word => /[\p{L}\p{N}]/u.test(word));

/** The ordinary ways of typing a place that one knows. Each gives nothing for a place that it doesn't suit. */
export const WAYS_OF_TYPING = {
    'whole name': ({name}) => name,
    'middle word left out'({name}, below) {
        const words = wordsOf(name);
        const dropped = 1 + below(Math.max(1, words.length - 2));
        return words.length > 2 && words.filter((_, at) => at !== dropped).join(' ');
    },
    'words swapped'({name}) {
        const [first, ...rest] = wordsOf(name);
        return rest.length > 0 && [...rest, first].join(' ');
    },
    'with its cuisine': ({name, cuisines: [cuisine]}) =>
        cuisine && `${name} ${CUISINE_LABELS[cuisine].replace(/ &.*/, '')}`,
    'with its street': ({name, address}) => address && `${name} ${address.replace(/^[\d-]+[a-z]? /i, '')}`,
    'with “restaurant”': ({name}) => `${name} restaurant`,
    'a slip in each word'({name}, below) {
        const typed = name.replace(LONG_ENOUGH_TO_SLIP, word => withSlip(word, below));
        return typed !== name && typed;
    },
    'other name': ({otherNames}, below) => otherNames.length > 0 && otherNames[below(otherNames.length)],
} satisfies Record<string, (place: KnownPlace, below: Below) => string | false | null | undefined>;

export type WayOfTyping = keyof typeof WAYS_OF_TYPING;

/** The place as someone would type it that way: in small letters, and without apostrophes. */
export function typePlace(way: WayOfTyping, place: KnownPlace, below: Below): string | undefined {
    const text = WAYS_OF_TYPING[way](place, below);
    return text ? text.toLowerCase().replace(/['’]/g, '') : undefined;
}
