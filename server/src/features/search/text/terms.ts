import {MAX_SEARCH_WORDS} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {canSlip} from '../../../platform/text/spelling';
import {ordinal, SPELLINGS, STREET_WORDS, UNSPACED, wordsOf} from '../../../platform/text/words';
import {isUsualWord, knownWordsBegunBy, knownWordsMisspeltAs, tagsNamedBy} from './knownWords';

const LONG_WORD = 4;
// With fewer letters in all, a slip in a short word leaves too little to go by.
const LONG_TEXT = 8;

/** One word of a search, with all that it may stand for. */
export interface Term {
    word: string;
    /** Its singular, its plural and its equivalents. */
    spellings: string[];
    tags: string[];
    isPrefix: boolean;
    maySlip: boolean;
    /** It tells one place from others, as "Tony" does and "pizza" or "street" does not. */
    isDistinctive: boolean;
}

function inBothNumbers(word: string): string[] {
    if (!canSlip(word)) {
        return [word];
    }
    return word.endsWith('s') ? [word, word.slice(0, -1), word.replace(/ies$/, 'y')] : [word, `${word}s`];
}

/** `typed` are the text's telling words. When `forgiving`, each may also be a misspelling of a word that search knows. */
export function termsOf(text: string, typed: string[], forgiving: boolean): Term[] {
    const words = wordsOf(typed.join(' ')).slice(0, MAX_SEARCH_WORDS);
    const isLongText = words.join('').length >= LONG_TEXT;
    const read = words.map((word, index) => {
        const next = words[index + 1];
        const isUnfinished = !next && (word.length >= LONG_WORD || text.endsWith(typed.at(-1)!));
        const isPrefix = isUnfinished || UNSPACED.test(word);
        const maySlip = canSlip(word) && (word.length >= LONG_WORD || isLongText);
        const forms = [
            ...inBothNumbers(word),
            word.replace(/^0+(?=\d)/, ''),
            ...(/^\d{1,3}$/.test(word) && next && STREET_WORDS.has(next) ? [ordinal(Number(word))] : []),
            ...(isPrefix ? knownWordsBegunBy(word) : []),
            ...(forgiving && maySlip ? knownWordsMisspeltAs(word) : []),
        ];
        return {word, isPrefix, maySlip, spellings: uniq(forms.flatMap(form => SPELLINGS.get(form) ?? form))};
    });
    const allSpellings = read.flatMap(term => term.spellings);
    return read.map(({word, isPrefix, maySlip, spellings}) => {
        const tags = uniq(spellings.flatMap(spelling => tagsNamedBy(spelling, allSpellings, forgiving)));
        return {
            word,
            isPrefix,
            maySlip,
            spellings,
            tags,
            isDistinctive: tags.length === 0 && !spellings.some(isUsualWord),
        };
    });
}
