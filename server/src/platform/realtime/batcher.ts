import {remove} from 'es-toolkit';

// While the database writes one batch, this process can prepare or acknowledge another.
const WRITES_AT_ONCE = 2;

interface Batcher<T> {
    add(item: T): void;
    /** Returns items to the front of the queue. Call it only during a write. */
    putBack(items: T[]): void;
    waiting(): number;
    /** Resolves once nothing waits and nothing is being written. */
    drained(): Promise<void>;
}

/** When a second write may start before the first has ended. */
interface Overlap<T> {
    minWaiting: number;
    /** Items with the same key are written in order, and never by two writes at once. */
    keyOf(item: T): unknown;
}

/** Writes at once when idle, and otherwise gathers whatever arrives during a write. `write` must not reject. */
export function createBatcher<T>(
    maxBatch: number,
    write: (batch: T[]) => Promise<void>,
    {minWaiting, keyOf}: Overlap<T> = {minWaiting: Infinity, keyOf: item => item},
): Batcher<T> {
    const queue: T[] = [];
    const writes = new Set<Promise<void>>();
    const keysInWrites = new Set<unknown>();

    function writeWhatIsDue(): void {
        while (writes.size < WRITES_AT_ONCE && queue.length >= (writes.size > 0 ? minWaiting : 1)) {
            let room = maxBatch;
            const batch = remove(queue, item => room > 0 && !keysInWrites.has(keyOf(item)) && room-- > 0);
            if (batch.length === 0) {
                return;
            }
            batch.forEach(item => keysInWrites.add(keyOf(item)));
            const writing = write(batch).then(() => {
                batch.forEach(item => keysInWrites.delete(keyOf(item)));
                writes.delete(writing);
                writeWhatIsDue();
            });
            writes.add(writing);
        }
    }

    return {
        add(item) {
            queue.push(item);
            // Checking after every item would rescan a long queue of items that all have to wait.
            if (writes.size === 0 || queue.length % minWaiting === 0) {
                writeWhatIsDue();
            }
        },
        putBack: items => queue.unshift(...items),
        waiting: () => queue.length,
        async drained() {
            while (writes.size > 0) {
                await Promise.all(writes);
            }
        },
    };
}
