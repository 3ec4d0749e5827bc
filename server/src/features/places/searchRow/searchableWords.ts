import {isFillerWord, streetOf} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import {keysOf, soundKey, soundOf, startKeys} from '../../../platform/text/spelling';
import {UNSPACED, wordsOf} from '../../../platform/text/words';
import type {PlaceRow, SearchRow} from '../tables';

export const wholeWord = (word: string) => `w${word}`;
/** Either of a name's first two words, by its sound. */
export const leadingWord = (sound: string) => `1${sound}`;
/** Both, in any order. A name of one word has an empty second. */
export const leadingPair = (one: string, other: string) => `2${[one, other].sort().join('_')}`;

const segmenter = new Intl.Segmenter('en', {granularity: 'word'});

/** L’Artusi is also typed "artusi", Chick-fil-A "chickfila", and 金龍餐廳 "餐廳". */
function otherCuts(name: string): string[] {
    return compact([
        /['’.]\p{L}{2}/u.test(name) && name.replace(/['’.]/g, ' '),
        name.includes('-') && name.replaceAll('-', ''),
        UNSPACED.test(name) && Array.from(segmenter.segment(name), ({segment}) => segment).join(' '),
    ]).flatMap(wordsOf);
}

/** Shake Shack is also typed "shakeshack". */
function runTogether(words: string[]): string[] {
    const [first, second] = words.filter(word => !isFillerWord(word));
    return second ? [first + second] : [];
}

/** The house number and the street. "St" is spelled out there, or "saint" would find every street. */
function addressWords(address: string): string[] {
    const street = streetOf(address);
    const number = /\d+/.exec(address.replace(street, '').split(',')[0]!) ?? [];
    const spelledOut = street.replace(/(?<=\S )st\b/i, 'street').replace(/\b0+(?=\d)/, '');
    return wordsOf([...number, spelledOut].join(' '));
}

function leadingWords(words: string[]): string[] {
    const [first = '', second = ''] = words.filter(word => !isFillerWord(word)).map(soundOf);
    return [leadingWord(first), leadingWord(second || first), leadingPair(first, second)];
}

/** The words that decide whether a place matches, and the keys by which the index finds them. Each is a `tsvector`. */
export function searchableWords(place: PlaceRow): Pick<SearchRow, 'words' | 'wordKeys'> {
    const {name, otherNames, address, neighbourhood} = place;
    const names = [name, ...otherNames];
    const inNames = names.map(wordsOf);
    const words = uniq([
        ...inNames.flat(),
        ...names.flatMap(otherCuts),
        ...(address ? addressWords(address) : []),
        ...(neighbourhood ? wordsOf(neighbourhood) : []),
    ]);
    const joined = inNames.flatMap(runTogether);
    return {
        words: [...[...words, ...joined].map(wholeWord), ...inNames.flatMap(leadingWords)].join(' '),
        wordKeys: [...words.flatMap(keysOf), ...joined.map(soundKey), ...joined.flatMap(startKeys)].join(' '),
    };
}
