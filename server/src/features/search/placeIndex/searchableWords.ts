import {isFillerWord, streetOf} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {soundOf} from '../../../platform/text/spelling';
import {UNSPACED, wordsOf} from '../../../platform/text/words';
import type {PlaceSource} from './indexQueries';

/** Marks a name's first two words as one, since Shake Shack is also typed "shakeshack". */
export const RUN_TOGETHER = '+';

export interface SearchableWords {
    /** Those of its names, street and neighbourhood. */
    words: string[];
    /** For each of its names, the sounds of the first two telling words, or of the only one. */
    leads: string[][];
}

const segmenter = new Intl.Segmenter('en', {granularity: 'word'});

/** L’Artusi is also typed "artusi", Chick-fil-A "chickfila", and 金龍餐廳 "餐廳". */
function otherCuts(name: string): string[] {
    return compact([
        /['’.]\p{L}{2}/u.test(name) && name.replace(/['’.]/g, ' '),
        name.includes('-') && name.replaceAll('-', ''),
        UNSPACED.test(name) && Array.from(segmenter.segment(name), ({segment}) => segment).join(' '),
    ]).flatMap(wordsOf);
}

/** The house number and the street. "St" is spelled out there, or "saint" would find every street. */
function addressWords(address: string): string[] {
    const street = streetOf(address);
    const number = /\d+/.exec(address.replace(street, '').split(',')[0]!) ?? [];
    const spelledOut = street.replace(/(?<=\S )st\b/i, 'street').replace(/\b0+(?=\d)/, '');
    return wordsOf([...number, spelledOut].join(' '));
}

export function searchableWords({name, otherNames, address, neighbourhood}: PlaceSource): SearchableWords {
    const names = [name, ...otherNames];
    const inNames = names.map(wordsOf);
    const leads = inNames.map(words => words.filter(word => !isFillerWord(word)).slice(0, 2));
    return {
        words: compact([
            ...inNames.flat(),
            ...names.flatMap(otherCuts),
            ...leads.map(([first, second]) => second && RUN_TOGETHER + first + second),
            ...(address ? addressWords(address) : []),
            ...(neighbourhood ? wordsOf(neighbourhood) : []),
        ]),
        leads: leads.map(lead => lead.map(soundOf)),
    };
}
