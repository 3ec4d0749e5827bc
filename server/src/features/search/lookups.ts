import {boxWidth, type Box} from '@sevenish/contract';
import {sumBy} from 'es-toolkit';
import {slotsIn, slotsInBoth} from './placeIndex/entries';

/** Testing one place costs as much as reading this many entries of a list. */
const ENTRIES_PER_TEST = 100;
const MOST_INTERSECTED = 4;
const CITY_DEGREES = 3;
const MOST_READ_BEYOND_A_CITY = 100_000;

/** How the index finds every place that may pass a filter. */
export interface Lookup {
    /** How many there are at most, in any box. */
    reach: number;
    /** A slot may come more than once, or lie just outside the box. */
    slotsIn(box: Box): number[];
}

export const isCitySized = (box: Box) => Math.max(box[3] - box[1], boxWidth(box)) <= CITY_DEGREES;

/** A box wider than a city may keep all of a long list, and collecting that would hold up other requests. */
export function isWorthReading(lookup: Lookup | undefined, box: Box): lookup is Lookup {
    return lookup !== undefined && (lookup.reach <= MOST_READ_BEYOND_A_CITY || isCitySized(box));
}

const lookupOf = (reach: number, find: Lookup['slotsIn']): Lookup => ({reach, slotsIn: find});

export function inLists(lists: number[][]): Lookup {
    const reach = sumBy(lists, entries => entries.length);
    return lookupOf(reach, box => slotsIn(box, lists));
}

export function inAny(lookups: Lookup[]): Lookup {
    const reach = sumBy(lookups, lookup => lookup.reach);
    return lookupOf(reach, box => lookups.reduce<number[]>((slots, lookup) => slots.concat(lookup.slotsIn(box)), []));
}

function narrow(slots: number[], by: Lookup, box: Box): number[] {
    return by.reach < slots.length * ENTRIES_PER_TEST ? slotsInBoth(slots, by.slotsIn(box)) : slots;
}

/** Starts from the narrowest, and reads each of the others only if that is cheaper than testing what is left. */
export function inAll(lookups: Lookup[]): Lookup | undefined {
    const [first, ...others] = lookups.toSorted((a, b) => a.reach - b.reach).slice(0, MOST_INTERSECTED);
    return (
        first && lookupOf(first.reach, box => others.reduce((slots, by) => narrow(slots, by, box), first.slotsIn(box)))
    );
}
