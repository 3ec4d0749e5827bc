export interface Batcher<T> {
    add(item: T): void;
    /** Called during a write, it makes these the start of the next batch. */
    putBack(items: T[]): void;
    waiting(): number;
    /** Resolves once nothing waits and nothing is being written. */
    drained(): Promise<void>;
}

/** Writes at once when idle, and otherwise gathers whatever arrives during a write. `write` must not reject. */
export function createBatcher<T>(maxBatch: number, write: (batch: T[]) => Promise<void>): Batcher<T> {
    const queue: T[] = [];
    let writing: Promise<void> | undefined;

    async function drain(): Promise<void> {
        while (queue.length > 0) {
            await write(queue.splice(0, maxBatch));
        }
        writing = undefined;
    }

    return {
        add(item) {
            queue.push(item);
            writing ??= drain();
        },
        putBack: items => queue.unshift(...items),
        waiting: () => queue.length,
        drained: async () => writing,
    };
}
