import {setTimeout as pause} from 'node:timers/promises';

const LONGEST_PAUSE_MS = 20;

/** Polls until `probe` gives something truthy, and returns that. The limit only stops a hang: it measures nothing. */
export async function eventually<T>(probe: () => T | Promise<T>, limitMs = 120_000): Promise<NonNullable<T>> {
    const deadline = Date.now() + limitMs;
    for (let turn = 1; ; turn++) {
        const isLastTurn = Date.now() >= deadline;
        const result = await probe();
        if (result) {
            return result;
        }
        if (isLastTurn) {
            throw new Error(`Never became true: ${probe}`);
        }
        await pause(Math.min(turn, LONGEST_PAUSE_MS));
    }
}
