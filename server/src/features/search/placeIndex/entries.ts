import type {Box, Point} from '@sevenish/contract';

// Each place has a number, its slot. An entry in one of the index's lists is a single number that holds the slot and a
// grid cell of about a kilometre. So a list is cut down to a box without touching a place, which is far slower.
const SLOTS = 2 ** 23;
const COLUMNS = 2 ** 15;

const lineOf = (degrees: number) => Math.floor(((degrees + 180) / 360) * (COLUMNS - 1));

export const entryOf = (slot: number, {lat, lng}: Point) => (lineOf(lat) * COLUMNS + lineOf(lng)) * SLOTS + slot;

/** The slots of the entries whose cells touch the box. */
export function slotsIn(box: Box, lists: number[][]): number[] {
    const [west, south, east, north] = box.map(lineOf) as Box;
    const [lowest, highest] = [south * COLUMNS * SLOTS, (north + 1) * COLUMNS * SLOTS];
    const crossesDateLine = box[0] > box[2];
    const slots = [];
    for (const entries of lists) {
        for (let at = 0; at < entries.length; at++) {
            const entry = entries[at]!;
            if (entry >= lowest && entry < highest) {
                const cell = Math.floor(entry / SLOTS);
                const column = cell % COLUMNS;
                if (crossesDateLine ? column >= west || column <= east : column >= west && column <= east) {
                    slots.push(entry - cell * SLOTS);
                }
            }
        }
    }
    return slots;
}

// Marking slots in this array is several times faster than a Set. Each function leaves it cleared.
const marks = new Uint8Array(SLOTS);

export function distinctSlots(slots: number[]): number[] {
    const distinct = [];
    for (const slot of slots) {
        if (!marks[slot]) {
            marks[slot] = 1;
            distinct.push(slot);
        }
    }
    distinct.forEach(slot => (marks[slot] = 0));
    return distinct;
}

export function slotsInBoth(some: number[], others: number[]): number[] {
    others.forEach(slot => (marks[slot] = 1));
    const shared = some.filter(slot => marks[slot]);
    others.forEach(slot => (marks[slot] = 0));
    return shared;
}
