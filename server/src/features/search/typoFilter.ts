import {nameKey} from '../../platform/text/foldName';
import type {Filter} from './filters';

const FORGIVABLE = /^[a-z\d]{4,40}$/;
// One slip turns a shorter text into a piece of almost any name, so it has to be a whole word.
const MIN_PARTIAL_LENGTH = 6;

const swapped = (key: string, at: number) => key.slice(0, at) + key.charAt(at + 1) + key[at] + key.slice(at + 2);

/** What may have been meant, with `_` for any letter: one was wrong, extra, missed, or swapped with the next. */
function corrections(key: string): string[] {
    return [...key].flatMap((letter, at) => {
        const [before, after] = [key.slice(0, at), key.slice(at + 1)];
        // Pier 38 is not a misspelling of Pier 39.
        return /\d/.test(letter)
            ? []
            : [`${before}_${after}`, before + after, `${before}_${letter}${after}`, swapped(key, at)];
    });
}

/** Places whose name holds the text but for one slip. Undefined for a text that is too short to guess from. */
export function typoFilter(text: string): Filter | undefined {
    const key = nameKey(text);
    if (!FORGIVABLE.test(key)) {
        return undefined;
    }
    const edge = key.length < MIN_PARTIAL_LENGTH ? ' ' : '';
    const middle = Math.floor(key.length / 2);
    // A slip leaves one half whole, unless it swaps the letters between them. The index looks up only these three.
    const wholeParts = [edge + key.slice(0, middle), key.slice(middle) + edge, swapped(key, middle - 1)];
    return {
        // `is true` keeps the planner from looking up every correction in the index too.
        sql: 'indexed_name like any (:wholeParts) and (indexed_name like any (:corrections)) is true',
        values: {
            wholeParts: wholeParts.map(part => `%${part}%`),
            corrections: corrections(key).map(correction => `%${edge}${correction}${edge}%`),
        },
        indexed: 'rough',
    };
}
