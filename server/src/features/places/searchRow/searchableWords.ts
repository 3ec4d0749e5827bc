import {isFillerWord, streetOf} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {keysOf, soundOf} from '../../../platform/text/spelling';
import {wordsOf} from '../../../platform/text/words';
import type {PlaceRow, SearchRow} from '../tables';

export const wholeWord = (word: string) => `w${word}`;
/** Either of a name's first two words, by its sound. */
export const leadingWord = (sound: string) => `1${sound}`;
/** Both, in any order. A name of one word has an empty second. */
export const leadingPair = (one: string, other: string) => `2${[one, other].sort().join('_')}`;

/** L’Artusi is also typed "artusi", and Chick-fil-A "chickfila". */
function otherCuts(name: string): string[] {
    const parted = /['’.]\p{L}{2}/u.test(name) ? wordsOf(name.replace(/['’.]/g, ' ')) : [];
    return name.includes('-') ? [...parted, ...wordsOf(name.replaceAll('-', ''))] : parted;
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
    return {
        words: [...words.map(wholeWord), ...inNames.flatMap(leadingWords)].join(' '),
        wordKeys: words.flatMap(keysOf).join(' '),
    };
}
