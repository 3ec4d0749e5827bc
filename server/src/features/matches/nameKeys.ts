import {isFillerWord} from '@sevenish/contract';
import {allOf, anyOf} from '../../platform/database/tsquery';
import {soundKey, soundOf} from '../../platform/text/spelling';
import {wordsOf} from '../../platform/text/words';
import {leadingPair, leadingWord, sharedPart} from '../places';

const MOST_WORDS = 6;

/** The `tsquery`s that find the places whose names hold a name, or are held by it. */
export interface NameKeys {
    /** For the index: all of its own words, or its first two run together. */
    narrow: string;
    /** For the index: the first of its own words, as "Bogota" of "Bogota Latin Bistro". Empty if that finds no more. */
    wide: string;
    /** On a place's keys. */
    everyWord: string;
    /** On a place's words. Keys come from addresses too, and "Union Cafe" is not every café on Union Street. */
    leadsWithOne: string;
    leadsWithTwo: string;
}

export function keysOfName(name: string): NameKeys {
    const written = wordsOf(name);
    const telling = written.filter(word => !isFillerWord(word));
    const words = (telling.length > 0 ? telling : written).slice(0, MOST_WORDS);
    const own = words.filter(word => sharedPart(word));
    const sounds = [...words.map(soundOf), ''];
    const joined = words.slice(0, 2).join('');
    const pairs = sounds.flatMap((sound, at) => sounds.slice(at + 1).map(other => leadingPair(sound, other)));
    return {
        narrow: joined && anyOf([allOf((own.length > 0 ? own : words).map(soundKey)), soundKey(joined)]),
        wide: own.length > 1 ? soundKey(own.find(word => word.length > 2) ?? own[0]!) : '',
        everyWord: allOf(words.map(soundKey)),
        leadsWithOne: anyOf(sounds.map(leadingWord)),
        leadsWithTwo: anyOf([...pairs, leadingPair(soundOf(joined), '')]),
    };
}
