import {CUISINES, namesOfCuisine} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import {foldName, nameKey} from '../../../platform/text/foldName';

const FILLER = new Set('the and n inc incorporated llc llp lp ltd limited plc corp corporation co company'.split(' '));
const SPELLINGS = new Map([
    ['caffe', 'cafe'],
    ['delicatessen', 'deli'],
    ['grille', 'grill'],
    ['pizzeria', 'pizza'],
    ['rest', 'restaurant'],
    ['restaurante', 'restaurant'],
    ['ristorante', 'restaurant'],
]);

/** "The Joe's Pizzeria & Bar, Inc." is joe, pizza, bar. */
function wordsOf(name: string): string[] {
    return foldName(name.replace(/[&+#/,()\p{Pd}]/gu, ' '))
        .split(' ')
        .filter(word => word && !FILLER.has(word))
        .map(word => SPELLINGS.get(word) ?? word.replace(/(?<=..)s$/, ''));
}

const KINDS = new Set(
    [
        'restaurant cafe bar pub grill bistro brasserie trattoria taqueria cantina tavern saloon lounge brewery',
        'kitchen eatery cuisine food house shop store no',
        ...CUISINES.flatMap(namesOfCuisine),
    ].flatMap(wordsOf),
);

/** False for a word that only gives the kind of place or the number of the branch. */
export const isOwnWord = (word: string): boolean => !KINDS.has(word) && !/^\d+[a-z]?$/.test(word);

interface Reading {
    key: string;
    words: string[];
    ownWord: string;
}

const readings = new LRUCache<string, Reading>({
    max: 10_000,
    memoMethod(name) {
        const words = wordsOf(name);
        return {key: nameKey(name), words, ownWord: words.find(isOwnWord) ?? ''};
    },
});

export const readName = (name: string): Reading => readings.memo(name);

/** Text that is in the `nameKey` of each name that is the same as this one. It may be empty. */
export function sharedPart(name: string): string {
    return readName(name).ownWord;
}

/** The name with any number of its kinds and numbers left off either end. */
function shortForms(words: string[]): string[] {
    const first = words.findIndex(isOwnWord);
    if (first < 0) {
        return words.length > 0 ? [words.join('')] : [];
    }
    const ends = range(words.findLastIndex(isOwnWord), words.length);
    return range(first + 1).flatMap(start => ends.map(end => words.slice(start, end + 1).join('')));
}

/**
 * Whether one name is the other but for its spelling, a company's suffix, or an added kind or branch number. "Sam's" is
 * "Sam's Grill #2", but "Sam's Tavern" and "Sam's Grill #3" are not.
 */
export function isSameName(one: string, other: string): boolean {
    if (one === other) {
        return true;
    }
    const [a, b] = [readName(one), readName(other)];
    return (
        a.key.includes(b.ownWord) &&
        b.key.includes(a.ownWord) &&
        (a.key === b.key ||
            shortForms(a.words).includes(b.words.join('')) ||
            shortForms(b.words).includes(a.words.join('')))
    );
}
