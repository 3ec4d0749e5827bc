import {foldName} from '../../../platform/text/foldName';
import {soundOf} from '../../../platform/text/spelling';
import {allOf, anyOf, atLeast, filterBy, NO_PLACE, type Filter} from '../filters';
import type {IndexedPlace} from '../placeIndex/IndexedPlace';
import type {PlaceIndex} from '../placeIndex/PlaceIndex';
import {RUN_TOGETHER} from '../placeIndex/searchableWords';
import {cuisineTag} from '../placeIndex/tags';
import {cuisinesNamed} from './cuisinesNamed';
import {exactPiece, longPiece, slippedPiece} from './namePieces';
import {termsOf, type Term} from './terms';

/** What was typed: all of it, its telling words, and what its chips ask of a place's details. */
export interface Typed {
    index: PlaceIndex;
    text: string;
    words: string[];
    ofChips: Filter[];
}

const written = ({spellings}: Term) => [...spellings, ...spellings.map(spelling => RUN_TOGETHER + spelling)];

const beginsTerm = (index: PlaceIndex, {word, isPrefix}: Term) => (isPrefix ? index.withWordBegun(word) : NO_PLACE);

/** Every word matches, or the text names a cuisine or is a piece of a name. Undefined when any place will do. */
export function exactFilter({index, text, words, ofChips}: Typed): Filter | undefined {
    const terms = termsOf(text, words, false);
    if (terms.length + ofChips.length === 0) {
        return text && !foldName(text) ? exactPiece(index, text) : undefined;
    }
    const ofTerms = terms.map(term =>
        anyOf([index.withWord(written(term)), index.withTag(term.tags), beginsTerm(index, term)]),
    );
    const cuisines = ofChips.length > 0 ? [] : cuisinesNamed(text);
    return anyOf([allOf([...ofTerms, ...ofChips]), index.withTag(cuisines.map(cuisineTag)), exactPiece(index, text)]);
}

/** For each term, the places with a word that sounds like it, also run together with a neighbour: Halfmoon. */
function soundingLike(index: PlaceIndex, terms: Term[]): Filter[] {
    return terms.map((term, at) => {
        const runTogether = [(terms[at - 1]?.word ?? '') + term.word, term.word + (terms[at + 1]?.word ?? '')];
        return anyOf([index.withWordSoundingLike([...term.spellings, ...runTogether]), index.withTag(term.tags)]);
    });
}

/** For each term, the places with a word that it may stand for. */
function nearlyMatching(index: PlaceIndex, terms: Term[]): Filter[] {
    return soundingLike(index, terms).map((alike, at) => {
        const term = terms[at]!;
        const slipped = term.maySlip ? index.vocabulary.oneSlipFrom(term.word) : [];
        const inName = term.isPrefix ? longPiece(index, term.word) : NO_PLACE;
        return anyOf([alike, beginsTerm(index, term), index.withWord(slipped), inName]);
    });
}

/** Each word may have a slip, or be spelled by ear. One or two letters alone are too few to guess from. */
export function misspeltFilter({index, text, words, ofChips}: Typed): Filter | undefined {
    const ofTerms = nearlyMatching(index, termsOf(text, words, true));
    return ofTerms.some(({among}) => among) ? allOf([...ofTerms, ...ofChips]) : undefined;
}

export const misspeltPieceFilter = ({index, text}: Typed) => slippedPiece(index, text);

const soundsOf = (terms: Term[]) => new Set(terms.flatMap(term => term.spellings).map(soundOf));

/**
 * One word may match nothing, if a distinctive one is among the first two of the place's name. A spare word that is
 * distinctive itself may belong to another name, so then both of those two must have been typed.
 */
export function spareWordFilter({index, text, words, ofChips}: Typed): Filter | undefined {
    const terms = termsOf(text, words, true);
    const distinctive = terms.filter(term => term.isDistinctive);
    if (terms.length < 2 || distinctive.length === 0) {
        return undefined;
    }
    const [telling, typed] = [soundsOf(distinctive), soundsOf(terms)];
    const withEveryDistinctive = allOf(soundingLike(index, distinctive));
    const isMeant = (lead: string[], place: IndexedPlace) =>
        lead.some(sound => telling.has(sound)) &&
        (lead.every(sound => typed.has(sound)) || withEveryDistinctive.passes(place));
    const {among} = index.withWordSoundingLike(distinctive.flatMap(term => term.spellings));
    const byLead = filterBy(place => place.leads.some(lead => isMeant(lead, place)), among);
    return allOf([byLead, atLeast(terms.length - 1, nearlyMatching(index, terms)), ...ofChips]);
}
