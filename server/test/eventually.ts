import {setTimeout as pause} from 'node:timers/promises';

/** Polls until `probe` gives something truthy, and returns that. The limit only stops a hang: it measures nothing. */
export async function eventually<T>(probe: () => T | Promise<T>, limitMs = 30_000): Promise<NonNullable<T>> {
    const deadline = Date.now() + limitMs;
    while (Date.now() < deadline) {
        const result = await probe();
        if (result) {
            return result;
        }
        await pause(20);
    }
    throw new Error(`Never became true: ${probe}`);
}
