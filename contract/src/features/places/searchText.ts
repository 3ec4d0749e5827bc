import type {PlaceSearch} from './endpoints';
import {ANY_PLACE, FILLER_WORDS, LINKING_WORDS, MEANINGS, type Meaning, type TypedFilter} from './searchPhrases';

const WORD = /[^\s,;:!?()"“”/&+–—-]+/g;
const LONGEST_PHRASE = 4;
const NEGATIONS = ['no', 'not', 'non', 'without'];
const AFTER_AN_INITIAL = /^(\s*[&+-]| and )/i;
const BEFORE_A_LOCALITY = ['in', 'near', 'around'];

// Without spaces, so that "wifi", "wi fi" and "Wi-Fi" are one phrase.
const spelling = (phrase: string) => phrase.toLowerCase().replace(/[\s'’+-]|\.$/g, '');

const MEANING_OF = new Map(MEANINGS.flatMap(meaning => meaning.phrases.map(phrase => [spelling(phrase), meaning])));
const MEANS_ANY_PLACE = new Set(ANY_PLACE.map(spelling));
const PHRASES = [...ANY_PLACE, ...FILLER_WORDS, ...MEANINGS.flatMap(meaning => meaning.phrases)];

interface Span {
    start: number;
    end: number;
}

/** A word, or the longest known phrase that starts there. */
interface Part extends Span {
    key: string;
    meaning?: Meaning;
}

/** Words of a search that name a filter or the order. */
export interface SearchChip extends Span {
    label: string;
    filter: TypedFilter;
    /** As it was typed. */
    phrase: string;
}

export interface SearchReading {
    chips: SearchChip[];
    /** What a place has to match, as typed: the text without chips and filler. */
    words: string[];
    /** For "ramen in park slope": what may name a locality, and the text without it. */
    where?: {name: string; rest: string};
}

function wordsIn(text: string): Part[] {
    return Array.from(text.matchAll(WORD), ({0: word, index}) => ({
        key: spelling(word),
        start: index,
        end: index + word.length,
    }));
}

export function countSearchWords(text: string): number {
    return text.match(WORD)?.length ?? 0;
}

function partsOf(text: string): Part[] {
    const left = wordsIn(text);
    const parts: Part[] = [];
    while (left.length > 0) {
        const keyOf = (length: number) => left.slice(0, length).reduce((key, word) => key + word.key, '');
        let length = Math.min(LONGEST_PHRASE, left.length);
        while (length > 1 && !MEANING_OF.has(keyOf(length)) && !MEANS_ANY_PLACE.has(keyOf(length))) {
            length -= 1;
        }
        const key = keyOf(length);
        const meaning = MEANING_OF.get(key);
        const before = parts[parts.length - 1]?.key ?? '';
        // "The Patio" is a name and "no alcohol" is a negation, so neither sets a filter.
        const isMeant = !NEGATIONS.includes(before) && !(before === 'the' && meaning?.filter.amenities);
        const words = left.splice(0, length);
        parts.push({key, start: words[0]!.start, end: words[length - 1]!.end, meaning: isMeant ? meaning : undefined});
    }
    return parts;
}

/** Also removes the linking words before each removed part, and any that would be left at the start. */
function textWithout(text: string, parts: Part[], isCut: (part: Part) => boolean): string {
    const cut = parts.map(isCut);
    const links = (index: number) => LINKING_WORDS.has(parts[index]?.key ?? '');
    for (let index = parts.length - 2; index >= 0; index--) {
        cut[index] ||= cut[index + 1]! && links(index);
    }
    for (let index = 1; cut[index - 1]; index++) {
        cut[index] ||= links(index) && !BEFORE_A_LOCALITY.includes(parts[index]!.key);
    }
    return parts
        .reduceRight((rest, {start, end}, index) => (cut[index] ? rest.slice(0, start) + rest.slice(end) : rest), text)
        .replace(/^[\s,;&+/-]+|[\s,;&+/-]+$/g, '')
        .replace(/\s*,[\s,]*/g, ', ')
        .replace(/\s+/g, ' ');
}

function localityIn(text: string, parts: Part[]): SearchReading['where'] {
    const at = parts.map(part => BEFORE_A_LOCALITY.includes(part.key)).lastIndexOf(true);
    const named = at < 0 ? [] : parts.slice(at).filter(isTelling);
    const [first, last] = [named[0], named[named.length - 1]];
    return (
        first &&
        last && {name: text.slice(first.start, last.end), rest: textWithout(text, parts, part => named.includes(part))}
    );
}

function isTelling({key, meaning}: Pick<Part, 'key' | 'meaning'>): boolean {
    return !meaning && !FILLER_WORDS.has(key) && !MEANS_ANY_PLACE.has(key);
}

/** Whether a search leaves this lower-case word out. */
export function isFillerWord(word: string): boolean {
    return !isTelling({key: word});
}

/** Parses search text. The server and every search field share it, so that they agree. */
export function readSearchText(text: string): SearchReading {
    const parts = partsOf(text);
    const typed = ({start, end}: Span) => text.slice(start, end);
    // The A in "A&W" is not an article.
    const isInitial = ({key, end}: Part) => key === 'a' && AFTER_AN_INITIAL.test(text.slice(end));
    const isAllFiller = parts.every(({key}) => FILLER_WORDS.has(key));
    return {
        chips: parts.flatMap(({meaning, start, end}) =>
            meaning ? {label: meaning.label, filter: meaning.filter, phrase: typed({start, end}), start, end} : [],
        ),
        words: (isAllFiller ? parts : parts.filter(part => isTelling(part) || isInitial(part))).map(typed),
        where: localityIn(text, parts),
    };
}

/** Completes a half-typed filler word or filter phrase at the end of the text: "Thai resta", "gluten fr". */
export function withPhraseFinished(text: string): string {
    for (const {start} of wordsIn(text).slice(-LONGEST_PHRASE)) {
        const begun = spelling(text.slice(start));
        const phrases = PHRASES.filter(phrase => spelling(phrase).startsWith(begun));
        if (phrases.length > 0) {
            return phrases.map(spelling).includes(begun) ? text : text.slice(0, start) + phrases[0];
        }
    }
    return text;
}

/** The text that is left when the chips with these labels are removed, or all of them. */
export function withoutChips(text: string, labels?: readonly string[]): string {
    return textWithout(text, partsOf(text), ({meaning}) =>
        Boolean(meaning && (labels?.includes(meaning.label) ?? true)),
    );
}

/** Adds the filters and sort order that the text names. Amenities are combined; otherwise explicit choices win. */
export function withTypedFilters<S extends TypedFilter & Pick<PlaceSearch, 'q'>>(
    search: S,
    chips = readSearchText(search.q ?? '').chips,
): S & TypedFilter {
    return chips.reduce<S>((merged, {filter}) => {
        if (filter.amenities) {
            return {...merged, amenities: [...new Set([...(merged.amenities ?? []), ...filter.amenities])]};
        }
        const isChosen = Object.keys(filter).some(name => search[name as keyof TypedFilter]);
        return isChosen ? merged : {...merged, ...filter};
    }, search);
}
