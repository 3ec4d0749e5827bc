// The server takes a body of 64 kB, and no unit of a string is more than three bytes.
const MOST_UNITS = 20_000;

export interface Run {
    signal: AbortSignal;
    /** Hears a number from 0 to 1. */
    onProgress(share: number): void;
}

/** Cuts items into batches that each fit in one request. */
export function inBatches<Item>(items: Item[], most: number): Item[][] {
    const batches: Item[][] = [];
    let room = 0;
    for (const item of items) {
        const size = JSON.stringify(item).length + 1;
        if (size > room || batches.at(-1)!.length === most) {
            batches.push([]);
            room = MOST_UNITS;
        }
        batches.at(-1)!.push(item);
        room -= size;
    }
    return batches;
}
