import './checkPrerequisites';
import {concurrently, type CloseEvent} from 'concurrently';

// The browser tests take longest, so they get one of the two turns early.
const STAGES = ['lint', 'types', 'test:acceptance', 'test:server', 'test:app'];

const {result} = concurrently(
    STAGES.map(stage => `npm:${stage}`),
    {maxProcesses: 2, raw: true},
);
const endings = await result.catch((withFailures: CloseEvent[]) => {
    process.exitCode = 1;
    return withFailures;
});

// The stages' output is interleaved, so a failure may be far above.
for (const {command, exitCode, timings} of endings) {
    console.log(`${exitCode === 0 ? '✔' : '✖'} npm run ${command.name} (${Math.round(timings.durationSeconds)} s)`);
}
