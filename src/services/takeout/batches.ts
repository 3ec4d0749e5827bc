import {chunk} from 'es-toolkit';

// The server accepts a body of 64 kB, and a UTF-16 code unit takes at most three bytes.
const MOST_UNITS = 20_000;

export interface Run {
    signal: AbortSignal;
    /** Called with a number from 0 to 1. */
    onProgress(share: number): void;
}

const sizeOf = (items: unknown[]) => JSON.stringify(items).length;

/** Fills batches that each fit in one request. A group is split only if no batch could hold it. */
export function inBatches<Item>(groups: Item[][], most: number): Item[][] {
    const fits = (group: Item[]) => group.length <= most && sizeOf(group) <= MOST_UNITS;
    const batches: Item[][] = [];
    let room = 0;
    for (const items of groups.flatMap(group => (fits(group) ? [group] : chunk(group, 1)))) {
        const size = sizeOf(items);
        if (size > room || batches.at(-1)!.length + items.length > most) {
            batches.push([]);
            room = MOST_UNITS;
        }
        batches.at(-1)!.push(...items);
        room -= size;
    }
    return batches;
}
