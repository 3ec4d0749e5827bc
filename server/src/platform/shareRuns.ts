import {setImmediate} from 'node:timers/promises';
import {noop} from 'es-toolkit';

/** Each call waits for a run of `work` that starts after it. Runs never overlap, and waiting calls share a run. */
export function shareRuns(work: () => Promise<void>): () => Promise<void> {
    let previous: Promise<void> | undefined;
    let next: Promise<void> | undefined;

    async function run(): Promise<void> {
        await previous;
        // Lets the requests that have already arrived join in.
        await setImmediate();
        [previous, next] = [next!.catch(noop), undefined];
        await work();
    }

    return () => (next ??= run());
}
