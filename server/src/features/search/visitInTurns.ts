import {setImmediate} from 'node:timers/promises';

// Most searches end within the first turn. Later ones are short, because each other request needs several turns.
const FIRST_TURN_MS = 1;
const LATER_TURN_MS = 0.2;
const ITEMS_PER_CLOCK_READING = 16;

/** Visits the items until a visit gives true, and pauses now and then so that other requests can run. */
export async function visitInTurns<T>(items: Iterable<T>, visit: (item: T) => boolean | void): Promise<void> {
    let pauseAt = performance.now() + FIRST_TURN_MS;
    let visited = 0;
    for (const item of items) {
        if (visit(item)) {
            return;
        }
        if (++visited % ITEMS_PER_CLOCK_READING === 0 && performance.now() > pauseAt) {
            await setImmediate();
            pauseAt = performance.now() + LATER_TURN_MS;
        }
    }
}
