import {LRUCache} from 'lru-cache';

const LATIN = /^[a-z]+$/;
const SHORTEST_TO_SLIP = 3;
const START = /^([a-z\d]{3}|[a-z\d]{0,2}[^a-z\d])/u;

// Vowels stay, unlike in Metaphone, under which any invented name sounds like some real one.
const SOUNDS: [RegExp, string][] = [
    [/^[kgp](?=n)|^w(?=r)|(?<=ou)gh/g, ''],
    [/ight/g, 'ite'],
    [/ph/g, 'f'],
    [/[st]?ch|sh/g, 'S'],
    [/c+(?=[eiy])|z/g, 's'],
    [/c|qu?|kw/g, 'k'],
    [/x/g, 'ks'],
    [/e[eay]|ie|y/g, 'i'],
    [/o[ou]|ew|ue/g, 'u'],
    [/(?<=[^aeiou])h|(?<=.)h$|(.)(?=\1)/g, ''],
    [/(?<=..)e?s?$/, ''],
];

const sounds = new LRUCache<string, string>({
    max: 20_000,
    memoMethod: word => SOUNDS.reduce((sound, [letters, as]) => sound.replace(letters, as), word),
});

/** A key shared by words that sound alike: "nite" and "night", "krispy" and "crispy", "tony" and "tonys". */
export function soundOf(word: string): string {
    return LATIN.test(word) ? sounds.memo(word) : word;
}

export const swapped = (word: string, at: number) =>
    word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);

export const canSlip = (word: string) => word.length >= SHORTEST_TO_SLIP && LATIN.test(word);

/** A slip is a one-letter typo: a letter that is wrong, extra, missing or swapped with the next. */
export function differsBySlip(typed: string, word: string): boolean {
    const sharesAnEnd = typed[0] === word[0] || typed[typed.length - 1] === word[word.length - 1];
    if (!sharesAnEnd || Math.abs(typed.length - word.length) > 1) {
        return false;
    }
    let at = 0;
    while (at < typed.length && typed[at] === word[at]) {
        at += 1;
    }
    const [typedRest, rest] = [typed.slice(at + 1), word.slice(at + 1)];
    const isNear =
        typedRest === rest || typedRest === word.slice(at) || typed.slice(at) === rest || swapped(typed, at) === word;
    // Pier 38 is not a misspelling of Pier 39.
    return isNear && !/\d/.test(typed.charAt(at));
}

export function isOneSlipFrom(typed: string, word: string): boolean {
    return differsBySlip(typed, word) && canSlip(typed) && canSlip(word);
}

export const soundKey = (word: string) => `s${soundOf(word)}`;

/** A key shared by words with the same start. A word of one or two Latin letters has none. */
export const startKeys = (word: string) =>
    START.exec(word)
        ?.slice(0, 1)
        .map(start => `b${start}`) ?? [];

function halfKeys(word: string, length: number): string[] {
    const half = Math.floor(length / 2);
    return [`h${length}${word.slice(0, half)}`, `t${length}${word.slice(half - length)}`];
}

/** The keys under which an index holds a word. */
export function keysOf(word: string): string[] {
    return [soundKey(word), ...startKeys(word), ...(canSlip(word) ? halfKeys(word, word.length) : [])];
}

/** Any word one typo away has one of these keys: a typo leaves one half intact, unless it swaps the middle letters. */
export function slipKeys(typed: string): string[] {
    const lengths = [typed.length - 1, typed.length, typed.length + 1].filter(length => length >= SHORTEST_TO_SLIP);
    const acrossTheMiddle = swapped(typed, Math.floor(typed.length / 2) - 1);
    return canSlip(typed) ? [...lengths.flatMap(length => halfKeys(typed, length)), soundKey(acrossTheMiddle)] : [];
}
