import {uniq} from 'es-toolkit';
import {allOf, quoted} from '../../../platform/database/tsquery';
import {foldName, nameKey} from '../../../platform/text/foldName';
import {corrections, swapped} from '../../../platform/text/spelling';
import {characterTags} from '../../places';
import type {Filter, Lookup} from '../filters';

/** A test for the whole text as one piece of a name, as "burger" is of Smashburger. */
export type NamePiece = Pick<Filter, 'sql' | 'values'> & Pick<Lookup, 'keys' | 'pieces'>;

const TRIGRAM = /[a-z\d]{3}/;
const FORGIVABLE = /^[a-z\d]{4,40}$/;
// One slip turns a shorter text into a piece of almost any name, so it has to be a whole word.
const MIN_PARTIAL_LENGTH = 6;

/** Each trigram costs a look in the index, and those at the two ends tell enough. */
const byItsEnds = (piece: string) => `%${piece.replace(/^([a-z\d]{4}).*([a-z\d]{4})$/, '$1%$2')}%`;

// The name's spaces may be left out only from the start of a word: "innout" finds In N Out, "pho" not Chop House.
function spacingPattern(folded: string, key: string): string {
    return `(?:^| )${[...key].join(' ?')}|${folded.replaceAll(' ', ' ?')}`;
}

/** Folding leaves no wildcard to escape. A text of symbols alone is looked for as it is. */
export function exactPiece(text: string): NamePiece {
    const folded = foldName(text);
    const key = folded.replaceAll(' ', '');
    const keys = allOf(characterTags(folded || text).map(quoted));
    return {
        sql: folded
            ? `strpos(indexed_name, :key) > 0 and (strpos(folded_name, :folded) > 0 or folded_name ~ :spacing)`
            : `strpos(card::json ->> 'name', :text) > 0`,
        values: {text, folded, key, spacing: spacingPattern(folded, key)},
        keys,
        pieces: !keys && TRIGRAM.test(key) ? [byItsEnds(key)] : [],
    };
}

export const NO_PIECE: NamePiece = {sql: 'false', values: {}, keys: '', pieces: []};

/** A slip is in the first few letters, in the last few or between them, unless it swaps two where those parts meet. */
function partsLeftWhole(key: string, edge: string, few: number): string[] {
    const head = Math.min(few, Math.floor(key.length / 2));
    const tail = key.length - head;
    return uniq([
        key.slice(head) + edge,
        edge + key.slice(0, tail),
        ...(head < tail ? [`${edge}${key.slice(0, head)}%${key.slice(tail)}${edge}`] : []),
        ...[head, tail].map(at => swapped(key, at - 1)),
    ]).map(byItsEnds);
}

/** The same but for one slip, unless the text is too short to guess from. */
export function slippedPiece(text: string): NamePiece {
    const key = nameKey(text);
    if (!FORGIVABLE.test(key)) {
        return NO_PIECE;
    }
    const edge = key.length < MIN_PARTIAL_LENGTH ? ' ' : '';
    return {
        // `is true` keeps the planner from looking up every correction in the index too.
        sql: '(indexed_name like any (:wholeParts) and indexed_name like any (:corrections)) is true',
        values: {
            wholeParts: partsLeftWhole(key, edge, 2),
            corrections: corrections(key).map(correction => `%${edge}${correction}${edge}%`),
        },
        keys: '',
        // The index needs a trigram in each part.
        pieces: partsLeftWhole(key, edge, 3),
    };
}
