import {setImmediate} from 'node:timers/promises';
import {compact} from 'es-toolkit';
import {inAll, inAny, type Lookup} from './lookups';
import type {IndexedPlace} from './placeIndex/IndexedPlace';
import {visitInTurns} from './visitInTurns';

const LONG_LIST = 250;

export interface Filter {
    passes(place: IndexedPlace): boolean;
    /** Where the index lists the places that may pass. Without it, every place has to be tested. */
    among?: Lookup;
}

export const filterBy = (passes: Filter['passes'], among?: Lookup): Filter => ({passes, among});

/** How many places pass at most. */
const reachOf = ({among}: Filter) => among?.reach ?? Infinity;

function lookupFor(narrowestFirst: Filter[], mayFail: number): Lookup | undefined {
    const lookups = compact(narrowestFirst.map(filter => filter.among));
    if (mayFail === 0) {
        return inAll(lookups);
    }
    // A place that fails no more than that many passes one of these.
    return lookups.length > mayFail ? inAny(lookups.filter((_, at) => at <= mayFail)) : undefined;
}

export function atLeast(count: number, filters: Filter[]): Filter {
    const narrowestFirst = filters.filter(reachOf).sort((a, b) => reachOf(a) - reachOf(b));
    if (count === 1 && narrowestFirst.length === 1) {
        return narrowestFirst[0]!;
    }
    const mayFail = narrowestFirst.length - count;
    return filterBy(
        place => {
            let passed = 0;
            for (let tried = 0; passed < count && tried - passed <= mayFail; tried++) {
                passed += Number(narrowestFirst[tried]!.passes(place));
            }
            return passed >= count;
        },
        lookupFor(narrowestFirst, mayFail),
    );
}

export const allOf = (filters: Filter[]) => atLeast(filters.length, filters);
export const anyOf = (filters: Filter[]) => atLeast(1, filters);
export const not = (filter: Filter) => filterBy(place => !filter.passes(place));

export const NO_PLACE = anyOf([]);
/** A place that has closed for good stays in the index, for the lists that hold it. */
export const IN_BUSINESS = filterBy(place => !place.closedForGood);

/** The first `count` places that pass. */
export async function passing(places: IndexedPlace[], filter: Filter, count = Infinity): Promise<IndexedPlace[]> {
    const found: IndexedPlace[] = [];
    await visitInTurns(places, place => filter.passes(place) && found.push(place) >= count);
    // Callers go through list after list, and each may end within its first turn.
    if (places.length >= LONG_LIST) {
        await setImmediate();
    }
    return found;
}
