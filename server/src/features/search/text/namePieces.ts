import {once} from 'es-toolkit';
import {foldName, nameKey} from '../../../platform/text/foldName';
import {differsBySlip, swapped} from '../../../platform/text/spelling';
import {anyOf, filterBy, NO_PLACE, type Filter} from '../filters';
import type {PlaceIndex} from '../placeIndex/PlaceIndex';

// One slip turns a shorter text into a piece of almost any name.
const FORGIVABLE = /^[a-z\d]{6,40}$/;
const LONG_PIECE = 6;

/** The whole text is a piece of a name, as "burger" is of Smashburger. Symbols alone are looked for as they are. */
export function exactPiece(index: PlaceIndex, text: string): Filter {
    const folded = foldName(text);
    if (!folded) {
        return filterBy(place => place.name.includes(text), index.mayHaveInName(text));
    }
    const key = folded.replaceAll(' ', '');
    // A name's spaces may be left out only from the start of a word: "innout" finds In N Out, "pho" not Chop House.
    // Folding leaves nothing to escape.
    const spacing = once(() => new RegExp(`(?:^| )${[...key].join(' ?')}|${folded.replaceAll(' ', ' ?')}`));
    return filterBy(
        ({joinedNames, foldedNames}) =>
            joinedNames.includes(key) && (foldedNames.includes(folded) || spacing().test(foldedNames)),
        index.mayHaveInName(key),
    );
}

/** The same for one word among others, as "shakesh" in "bedford shakesh". A short one is in too many names. */
export const longPiece = (index: PlaceIndex, word: string) =>
    word.length < LONG_PIECE ? NO_PLACE : exactPiece(index, word);

/** Whether `isWanted` holds for any position at which the text has that part. */
function anywhere(text: string, part: string, isWanted: (at: number) => boolean): boolean {
    let at = text.indexOf(part);
    while (at >= 0 && !isWanted(at)) {
        at = text.indexOf(part, at + 1);
    }
    return at >= 0;
}

/** The same but for one slip, which leaves one half of the text whole unless it swaps the letters in the middle. */
export function slippedPiece(index: PlaceIndex, text: string): Filter {
    const key = nameKey(text);
    if (!FORGIVABLE.test(key)) {
        return NO_PLACE;
    }
    const middle = Math.floor(key.length / 2);
    const lengths = [key.length - 1, key.length, key.length + 1];
    const isMeant = (piece: string) => !piece.includes(' ') && differsBySlip(key, piece);

    function withWhole(part: string, startOf: (at: number, length: number) => number): Filter {
        const isRound = (names: string, at: number) =>
            lengths.some(length => isMeant(names.substring(startOf(at, length), startOf(at, length) + length)));
        return filterBy(
            ({joinedNames}) => anywhere(joinedNames, part, at => isRound(joinedNames, at)),
            index.mayHaveInName(part),
        );
    }

    return anyOf([
        withWhole(key.slice(0, middle), at => at),
        withWhole(key.slice(middle), (at, length) => at + key.length - middle - length),
        withWhole(swapped(key, middle - 1), at => at),
    ]);
}
