import {sumBy, uniq} from 'es-toolkit';
import {allOf, anyOf} from '../../../platform/database/tsquery';
import {foldName} from '../../../platform/text/foldName';
import {corrections, slipKeys, soundKey, soundOf, startKeys} from '../../../platform/text/spelling';
import {cuisineTag, leadingPair, leadingWord, wholeWord} from '../../places';
import {KEYS, type Demand, type Filter} from '../filters';
import {cuisinesNamed} from './cuisinesNamed';
import {exactPiece, NO_PIECE, slippedPiece, type NamePiece} from './namePieces';
import {termsOf, type Term} from './terms';

const UNMATCHED_TERMS = `(
    select count(*) from unnest(:alike::tsquery[], :patterns::text[]) as term (alike, patterns)
    where not (${KEYS} @@ alike or words::text like any (patterns::text[])))`;
/** From this many letters on, a word is in few names. */
const TELLING_LENGTH = {exact: 5, misspelt: 8};

/** What was typed: all of it, its telling words, and what its chips ask of a place's tags. */
export interface Typed {
    text: string;
    words: string[];
    demand: Demand;
}

function isName(terms: Term[], tellingLength: number): boolean {
    return terms.some(term => term.isDistinctive) && sumBy(terms, term => term.word.length) >= tellingLength;
}

/** Empty for a prefix that is too short to look up. */
function exactKeys({word, spellings, tags, isPrefix}: Term): string {
    const start = isPrefix ? startKeys(word) : [];
    const others = spellings.filter(spelling => !isPrefix || !spelling.startsWith(word));
    return isPrefix && start.length === 0 ? '' : anyOf([...start, ...others.map(soundKey), ...tags]);
}

function exactTest({word, spellings, tags, isPrefix}: Term): string {
    return anyOf([isPrefix ? `${wholeWord(word)}:*` : '', ...spellings.map(wholeWord), ...tags]);
}

/** Every word matches, or the text names a cuisine or is a piece of a name. Undefined when any place will do. */
export function exactFilter({text, words, demand}: Typed): Filter | undefined {
    const terms = termsOf(text, words, false);
    if (terms.length === 0 && !demand.test && (!text || foldName(text))) {
        return undefined;
    }
    const piece = exactPiece(text);
    const cuisines = demand.test ? [] : cuisinesNamed(text).map(cuisineTag);
    const wordTest = allOf([...terms.map(exactTest), demand.test]);
    const wordKeys = allOf([...terms.map(exactKeys), demand.keys]);
    const isIndexed = (wordKeys || !wordTest) && (piece.keys || piece.pieces.length > 0);
    const asksForTags = demand.test || cuisines.length > 0 || terms.some(term => term.tags.length > 0);
    const tested = asksForTags ? '(array_to_tsvector(tags) || words)' : 'words';
    const gives = isName(terms, TELLING_LENGTH.exact) ? 'few' : 'some';
    return {
        sql: wordTest ? `(${piece.sql} or ${tested} @@ :wordTest::tsquery)` : piece.sql,
        values: {...piece.values, wordTest: anyOf([wordTest, ...cuisines])},
        lookup: isIndexed ? {keys: anyOf([wordKeys, ...cuisines, piece.keys]), pieces: piece.pieces, gives} : undefined,
    };
}

/** Words that sound like it, also when run together with a neighbour: "half moon" for Halfmoon. */
function alikeKeys({word, spellings, tags}: Term, index: number, terms: Term[]): string {
    const runTogether = [(terms[index - 1]?.word ?? '') + word, word + (terms[index + 1]?.word ?? '')];
    return anyOf([...[...spellings, ...runTogether].map(soundKey), ...tags]);
}

/** An array of `like` patterns for the text of `words`, in which each word stands between quotes. */
function slipPatterns({word, isPrefix, maySlip}: Term): string {
    const meant = [...(isPrefix ? [`${word}%`] : []), ...(maySlip ? [...corrections(word), `${word}_`] : [])];
    return `{${meant.map(pattern => `%'${wholeWord(pattern)}'%`)}}`;
}

function forgivingFilter(terms: Term[], {keys, test}: Demand, piece: NamePiece, spareWords: number): Filter {
    return {
        sql: `((${KEYS} || words) @@ :wordTest::tsquery and ${UNMATCHED_TERMS} <= :spareWords or ${piece.sql})`,
        values: {
            ...piece.values,
            wordTest: test,
            alike: terms.map(alikeKeys),
            patterns: terms.map(slipPatterns),
            spareWords,
        },
        lookup: {keys, pieces: piece.pieces, gives: isName(terms, TELLING_LENGTH.misspelt) ? 'few' : 'guesses'},
    };
}

/** Each word may have a slip, or be spelled by ear. */
export function misspeltFilter({text, words, demand}: Typed): Filter | undefined {
    const terms = termsOf(text, words, true);
    const keys = allOf(
        terms.map((term, index) => {
            const exact = exactKeys(term);
            return exact && anyOf([exact, alikeKeys(term, index, terms), ...(term.maySlip ? slipKeys(term.word) : [])]);
        }),
    );
    const asked = {keys: allOf([keys, demand.keys]), test: allOf([keys, demand.test])};
    return keys ? forgivingFilter(terms, asked, slippedPiece(text), 0) : undefined;
}

/**
 * One word may match nothing, if a distinctive one is among the first two of the place's name. A spare word that is
 * distinctive itself may belong to another name, so then both of those two must have been typed.
 */
export function spareWordFilter({text, words, demand}: Typed): Filter | undefined {
    const terms = termsOf(text, words, true);
    const distinctive = terms.filter(term => term.isDistinctive);
    if (terms.length < 2 || distinctive.length === 0) {
        return undefined;
    }
    const soundsOf = (some: Term[]) => uniq(some.flatMap(term => term.spellings).map(soundOf));
    const [sounds, partners] = [soundsOf(distinctive), [...soundsOf(terms), '']];
    const pairs = sounds.flatMap(sound => partners.map(partner => leadingPair(sound, partner)));
    const test = allOf([
        anyOf(sounds.map(leadingWord)),
        anyOf([allOf(distinctive.map(alikeKeys)), ...pairs]),
        demand.test,
    ]);
    const keys = allOf([anyOf(distinctive.flatMap(term => term.spellings).map(soundKey)), demand.keys]);
    return forgivingFilter(terms, {keys, test}, NO_PIECE, 1);
}
