import anyAscii from 'any-ascii';

const ALPHABETS = /(?![a-z])[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}]/gu;
const NOT_SPELLING = /[^\p{L}\p{N}\p{M}\s]|[\p{Diacritic}\p{Variation_Selector}]/gu;
// A fast path for names that are already plain ASCII words.
const PLAIN = /^[a-z\d]+( [a-z\d]+)*$/i;

/**
 * A name without case, accents or punctuation, with one space between its words. Greek and Cyrillic become Latin
 * letters. Other scripts are kept, because transliteration would make different words look the same.
 */
export function foldName(name: string): string {
    if (PLAIN.test(name)) {
        return name.toLowerCase();
    }
    return name
        .replace(/\p{So}/gu, '')
        .normalize('NFKD')
        .toLowerCase()
        .replace(ALPHABETS, letter => anyAscii(letter).toLowerCase())
        .replace(NOT_SPELLING, '')
        .replace(/\s+/g, ' ')
        .trim()
        .normalize('NFC');
}

/** What two spellings of one name share. A name that is all symbols is its own key. */
export function nameKey(name: string): string {
    return foldName(name).replaceAll(' ', '') || name;
}
