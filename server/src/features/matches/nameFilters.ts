import {isFillerWord} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {nameKey} from '../../platform/text/foldName';
import {soundOf} from '../../platform/text/spelling';
import {wordsOf} from '../../platform/text/words';
import {sharedPart} from '../places';
import {allOf, anyOf, filterBy, type Filter, type IndexedPlace, type PlaceIndex} from '../search';

const MOST_WORDS = 6;

/**
 * Finds the places whose names hold this name, or are held by it. The first filter asks for all of its own words, or
 * its first two run together. A second may ask for only the first of them, as "Bogota" of "Bogota Latin Bistro".
 */
export function nameFilters(index: PlaceIndex, name: string): Filter[] {
    const written = wordsOf(name);
    const telling = written.filter(word => !isFillerWord(word));
    const words = (telling.length > 0 ? telling : written).slice(0, MOST_WORDS);
    const own = words.filter(word => sharedPart(word));
    const joined = words.slice(0, 2).join('');
    const withSound = (word: string) => index.withWordSoundingLike([word]);

    const [key, sounds, withEveryWord] = [nameKey(name), words.map(soundOf), allOf(words.map(withSound))];
    const isTyped = (sound: string) => sounds.includes(sound);
    // Addresses have words too, and "Union Cafe" is not every café on Union Street.
    const leadsAlike = (lead: string[], place: IndexedPlace) =>
        lead.some(isTyped) ? lead.every(isTyped) || withEveryWord.passes(place) : lead.join() === soundOf(joined);
    const named = filterBy(
        place => place.leads.some(lead => leadsAlike(lead, place)) || place.joinedNames.split(' ').includes(key),
    );

    return compact([
        joined && anyOf([allOf((own.length > 0 ? own : words).map(withSound)), withSound(joined)]),
        own.length > 1 && withSound(own.find(word => word.length > 2) ?? own[0]!),
    ]).map(byWords => allOf([byWords, named]));
}
