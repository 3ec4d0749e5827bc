import {
    AMENITIES,
    CUISINE_VARIETIES,
    CUISINES,
    isFillerWord,
    namesOfCuisine,
    PLACE_KIND_LABELS,
    PLACE_KINDS,
} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {SPELLINGS, STREET_WORDS, wordsOf} from '../../../platform/text/words';
import {amenityTag, cuisineTag, kindTag} from '../placeIndex/tags';
import {Vocabulary} from '../placeIndex/Vocabulary';

const MIN_PREFIX_LENGTH = 4;

const USUAL_IN_NAMES = new Set(
    `grill grille kitchen house bistro tavern lounge eatery express garden corner club inn room market company co
    trattoria osteria ristorante restaurante cantina caffe brasserie`.split(/\s+/),
);
// Too short to be known when misspelt: "leos" is not "los".
const PARTICLES = new Set('la le el il les los las de del di da du'.split(' '));

function namesOf(tag: string, names: string[]) {
    return names.map(wordsOf).flatMap(words => [
        {tag, words: words.filter(word => !isFillerWord(word))},
        {tag, words: [words.join('')]},
    ]);
}

function byWord(names: ReturnType<typeof namesOf>) {
    const words = names.flatMap(name => name.words);
    return new Map(words.map(word => [word, names.filter(name => name.words.includes(word))]));
}

const TAG_NAMES_WITH = byWord([
    ...CUISINES.flatMap(cuisine => namesOf(cuisineTag(cuisine), namesOfCuisine(cuisine))),
    ...PLACE_KINDS.flatMap(kind => namesOf(kindTag(kind), [kind, PLACE_KIND_LABELS[kind]])),
    ...AMENITIES.flatMap(amenity => namesOf(amenityTag(amenity), [amenity])),
]);
const VARIETIES_WITH = byWord(
    CUISINES.flatMap(cuisine => namesOf(cuisineTag(cuisine), CUISINE_VARIETIES[cuisine]?.split(' ') ?? [])),
);
const KNOWN_WORDS = new Vocabulary(uniq([...TAG_NAMES_WITH.keys(), ...SPELLINGS.keys(), ...USUAL_IN_NAMES]));

const isKnown = (word: string) =>
    TAG_NAMES_WITH.has(word) || SPELLINGS.has(word) || USUAL_IN_NAMES.has(word) || PARTICLES.has(word);

/** A known word begins no other: "deli" is not on its way to "delivery". */
export function knownWordsBegunBy(typed: string): string[] {
    return typed.length < MIN_PREFIX_LENGTH || isKnown(typed) ? [] : KNOWN_WORDS.begunBy(typed)!;
}

export function knownWordsMisspeltAs(typed: string): string[] {
    return isKnown(typed) ? [] : [...KNOWN_WORDS.soundingLike([typed]), ...KNOWN_WORDS.oneSlipFrom(typed)];
}

/**
 * The cuisines, kinds and amenities that a word helps to name. "Hot" names hot dogs only beside "dogs", and "falafel"
 * names Middle Eastern only `loosely`.
 */
export function tagsNamedBy(word: string, allWords: string[], loosely: boolean): string[] {
    const names = [...(TAG_NAMES_WITH.get(word) ?? []), ...((loosely && VARIETIES_WITH.get(word)) || [])];
    return names.filter(name => name.words.every(other => allWords.includes(other))).map(name => name.tag);
}

/** Whether so many places have the word that it points to none of them. */
export function isUsualWord(word: string): boolean {
    return USUAL_IN_NAMES.has(word) || PARTICLES.has(word) || STREET_WORDS.has(word) || isFillerWord(word);
}
