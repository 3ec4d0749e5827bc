import {delay} from 'es-toolkit';

const PAUSE_MS = 50;

/** Repeats each task, with a pause, for as long as `work` takes. Gives how long each turn took, in milliseconds. */
export async function repeatDuring(work: () => Promise<unknown>, tasks: (() => Promise<unknown>)[]): Promise<number[]> {
    const turns: number[] = [];
    let over = false;
    async function repeat(task: () => Promise<unknown>) {
        while (!over) {
            const startedAt = performance.now();
            await task();
            turns.push(performance.now() - startedAt);
            await delay(PAUSE_MS);
        }
    }
    const parts = [...tasks.map(repeat), work()];
    // A failure waits for the rest, so that nothing starts after the trial has been cleared away.
    await Promise.allSettled(parts.map(part => part.finally(() => (over = true))));
    await Promise.all(parts);
    return turns;
}
