import {setImmediate} from 'node:timers/promises';
import {clamp} from 'es-toolkit';

// Most searches end within their first turn, which is the longest.
const TURN_MS = {longest: 2, shortest: 0.2};
// Each later turn is this share of the pause before it. So a lone request beside a long search hardly waits, and a
// long search on a busy server still gets its turn.
const TURN_PER_PAUSE = 0.25;
const ITEMS_PER_CLOCK_READING = 16;

/** Visits the items until a visit gives true, and pauses now and then so that other requests can run. */
export async function visitInTurns<T>(items: Iterable<T>, visit: (item: T) => boolean | void): Promise<void> {
    let pauseAt = performance.now() + TURN_MS.longest;
    let visited = 0;
    for (const item of items) {
        if (visit(item)) {
            return;
        }
        if (++visited % ITEMS_PER_CLOCK_READING === 0 && performance.now() > pauseAt) {
            const pausedAt = performance.now();
            await setImmediate();
            const now = performance.now();
            pauseAt = now + clamp((now - pausedAt) * TURN_PER_PAUSE, TURN_MS.shortest, TURN_MS.longest);
        }
    }
}
