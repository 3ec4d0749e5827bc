const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION = 0xe0;

// The application segments that say how to read the colours. Every other one, and every comment, is metadata.
const COLOUR_SEGMENTS: Record<number, string> = {0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe'};

function isPartOfPicture(segment: Uint8Array): boolean {
    const type = segment[1] ?? 0;
    const name = COLOUR_SEGMENTS[type];
    return name ? String.fromCharCode(...segment.subarray(4, 4 + name.length)) === name : type < FIRST_APPLICATION;
}

/** Compressed data has no length: it runs to the next marker that is neither an escaped byte nor a restart. */
function endOfScan(bytes: Uint8Array, from: number): number {
    for (let at = bytes.indexOf(MARKER, from); at !== -1; at = bytes.indexOf(MARKER, at + 1)) {
        const next = bytes[at + 1] ?? 0;
        if (next !== 0 && (next < 0xd0 || next > 0xd7)) {
            return at;
        }
    }
    return bytes.length;
}

function joined(parts: Uint8Array[]): Uint8Array {
    const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
    let at = 0;
    for (const part of parts) {
        whole.set(part, at);
        at += part.length;
    }
    return whole;
}

/**
 * The same picture without EXIF, XMP, comments, previews or anything appended after it. Undefined for whatever is
 * not a whole JPEG, since nothing can be promised about what such a file holds.
 */
export function bareJpeg(bytes: Uint8Array): Uint8Array | undefined {
    if (bytes[0] !== MARKER || bytes[1] !== START_OF_IMAGE) {
        return undefined;
    }
    const kept = [bytes.subarray(0, 2)];
    let at = 2;
    while (bytes[at] === MARKER) {
        const type = bytes[at + 1];
        if (type === END_OF_IMAGE) {
            return joined([...kept, bytes.subarray(at, at + 2)]);
        }
        if (type === MARKER) {
            at += 1;
            continue;
        }
        const endOfHeader = at + 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
        const end = type === START_OF_SCAN ? endOfScan(bytes, endOfHeader) : endOfHeader;
        const segment = bytes.subarray(at, end);
        if (isPartOfPicture(segment)) {
            kept.push(segment);
        }
        at = end;
    }
    return undefined;
}
