import {concurrently, type CloseEvent} from 'concurrently';
import {checkPrerequisites} from './checkPrerequisites';

// The queues run side by side. The stages that use PostgreSQL take turns, because a stock one allows 100 connections.
const QUEUES = [
    ['test:server', 'test:acceptance'],
    ['types', 'lint', 'test:app'],
];

function runInTurn(stages: string[]): Promise<CloseEvent[]> {
    const {result} = concurrently(
        stages.map(stage => `npm:${stage}`),
        {maxProcesses: 1, raw: true},
    );
    return result.catch((withFailures: CloseEvent[]) => {
        process.exitCode = 1;
        return withFailures;
    });
}

await checkPrerequisites();
const endings = await Promise.all(QUEUES.map(runInTurn));

// The stages' output is interleaved, so a failure may be far above.
for (const {command, exitCode, timings} of endings.flat()) {
    console.log(`${exitCode === 0 ? '✔' : '✖'} npm run ${command.name} (${Math.round(timings.durationSeconds)} s)`);
}
