import {StringDecoder} from 'node:string_decoder';
import {range} from 'es-toolkit';

// A notification holds under 8,000 bytes, its label included.
const PIECE_BYTES = 7_900;
const LABEL = /^\d+ (\d+)\/(\d+) /;

// PostgreSQL folds equal notifications of one transaction into one, so no two pieces may look alike.
let textsCut = 0;

/** Cuts a text, between its characters, into pieces that each fit a notification. */
export function cutUp(text: string): string[] {
    const bytes = Buffer.from(text);
    const decoder = new StringDecoder();
    const parts = range(0, bytes.length, PIECE_BYTES).map(start =>
        decoder.write(bytes.subarray(start, start + PIECE_BYTES)),
    );
    textsCut++;
    return parts.map((part, index) => `${textsCut} ${index + 1}/${parts.length} ${part}`);
}

/** Joins pieces back into texts. They arrive together and in order, but a new listener may miss the first few. */
export function createJoiner(onWhole: (text: string) => void): (piece: string) => void {
    let parts: string[] = [];
    return piece => {
        const [label = '', position, count] = LABEL.exec(piece) ?? [];
        if (position === '1') {
            parts = [];
        }
        parts.push(piece.slice(label.length));
        if (parts.length === Number(count)) {
            onWhole(parts.join(''));
        }
    };
}
