import {setImmediate} from 'node:timers/promises';
import {sumBy} from 'es-toolkit';
import type {IndexedPlace} from './placeIndex/IndexedPlace';

/** A long search lets other requests run after testing this many places. */
const TESTS_PER_TURN = 250;

export interface Filter {
    passes(place: IndexedPlace): boolean;
    /** Lists from the index that between them hold every place that passes. Without them, any place may. */
    among?: IndexedPlace[][];
}

/** How many places pass at most. */
export const reachOf = ({among}: Filter) => (among ? sumBy(among, places => places.length) : Infinity);

export function atLeast(count: number, filters: Filter[]): Filter {
    const narrowestFirst = filters.filter(reachOf).sort((a, b) => reachOf(a) - reachOf(b));
    if (count === 1 && narrowestFirst.length === 1) {
        return narrowestFirst[0]!;
    }
    const mayFail = narrowestFirst.length - count;
    // A place that passes enough of the filters passes one of these.
    const enough = narrowestFirst.slice(0, Math.max(0, mayFail + 1));
    return {
        among: count > 0 && enough.every(({among}) => among) ? enough.flatMap(({among}) => among!) : undefined,
        passes(place) {
            let passed = 0;
            for (let tried = 0; passed < count && tried - passed <= mayFail; tried++) {
                passed += Number(narrowestFirst[tried]!.passes(place));
            }
            return passed >= count;
        },
    };
}

export const allOf = (filters: Filter[]) => atLeast(filters.length, filters);
export const anyOf = (filters: Filter[]) => atLeast(1, filters);
export const not = (filter: Filter): Filter => ({passes: place => !filter.passes(place)});
export const NO_PLACE = anyOf([]);

/** The first `count` places that pass, each once. */
export async function passing(places: Iterable<IndexedPlace>, filter: Filter, count = Infinity) {
    const found = new Set<IndexedPlace>();
    let tested = 0;
    for (const place of places) {
        if (filter.passes(place) && found.add(place).size >= count) {
            break;
        }
        if (++tested % TESTS_PER_TURN === 0) {
            await setImmediate();
        }
    }
    return [...found];
}
