import {sortBy} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import {LRUCache} from 'lru-cache';
import {isOwnWord, isSameName, readName} from '../namesakes/sameName';

/** `within` is a name with words added or a letter wrong, and `alike` one that shares a word of its own. */
export type NameMatch = 'same' | 'within' | 'alike' | 'unrelated';

const SHORTEST_WITH_A_SLIP = 6;
const STEM_LETTERS = 6;
const CLUE_LETTERS = 4;
const BEFORE_WHEREABOUTS = / (?:at|in|inside|[@|\p{Pd}]) |[(,]/iu;

export function isSameWord(one: string, other: string): boolean {
    return (
        one === other ||
        (Math.max(one.length, other.length) >= SHORTEST_WITH_A_SLIP &&
            !/\d/.test(one + other) &&
            distance(one, other) <= 1)
    );
}

const isTelling = (word: string) => !/^[a-z]{1,2}$/.test(word) && isOwnWord(word);
const stemOf = (word: string) => word.slice(0, STEM_LETTERS);
const isAmong = (words: string[]) => (word: string) => words.some(other => isSameWord(word, other));

/** Also matches a name that is spaced differently, or written in a script that has no spaces. */
function isWithin(part: string[], whole: string[]): boolean {
    const joined = part.join('');
    return (
        (part.some(isTelling) && part.filter(word => word !== 'restaurant').every(isAmong(whole))) ||
        whole.some((_, index) => joined === whole.slice(0, index + 1).join('')) ||
        (!/[a-z\d]/.test(joined) && whole.join('').includes(joined))
    );
}

function haveOtherNumbers(one: string[], other: string[]): boolean {
    const [a, b] = [one, other].map(words => words.filter(word => /^\d+$/.test(word)).map(Number));
    return a!.length > 0 && b!.length > 0 && !a!.some(number => b!.includes(number));
}

/** "Birch Bar at The Alba" and "Birch (Alba Market)" are only tenants of the place that they name last. */
function isTenantOf(name: string, host: string[]): boolean {
    const [own, where] = name.split(BEFORE_WHEREABOUTS);
    return Boolean(own && where) && !readName(own!).words.some(isAmong(host)) && !readName(own!).key.includes(host[0]!);
}

export function compareNames(one: string, other: string): NameMatch {
    const [a, b] = [readName(one).words, readName(other).words];
    if (isSameName(one, other) || (a.length > 0 && a.toSorted().join() === b.toSorted().join())) {
        return 'same';
    }
    if (haveOtherNumbers(a, b)) {
        return 'unrelated';
    }
    const [shorter, longer] = sortBy([a, b], [words => words.join('').length, String]) as [string[], string[]];
    const isAName = shorter.length > 1 || shorter.some(isOwnWord);
    if (isAName && isWithin(shorter, longer)) {
        return isTenantOf(longer === a ? one : other, shorter) ? 'alike' : 'within';
    }
    // A letter that is wrong in a short word makes another name, as in Terminal A and Terminal B.
    const startsAlike = longer.some((_, index) => isSameWord(shorter.join(''), longer.slice(0, index + 1).join('')));
    const sharesWord = shorter.filter(isTelling).some(word => longer.some(its => stemOf(its) === stemOf(word)));
    return sharesWord || (isAName && startsAlike) ? 'alike' : 'unrelated';
}

const clues = new LRUCache<string, string[]>({
    max: 1_000,
    memoMethod(name) {
        const {key, words, ownWord} = readName(name);
        const fromOwnWord = (ownWord ? words.slice(words.indexOf(ownWord)) : words.toSorted()).join('');
        const texts = [words.join('') || key, fromOwnWord, ownWord, ...words.filter(isTelling)];
        return texts.map(text => text.slice(0, CLUE_LETTERS));
    },
});

/** Names that are worth comparing share one of these. */
export const nameClues = (name: string): string[] => clues.memo(name);
