import './checkPrerequisites';
import {concurrently, type CloseEvent} from 'concurrently';

// The longest start first, so that neither of two cores is idle for long at the end.
const STAGES = ['test:acceptance', 'test:server', 'test:app', 'types', 'lint'];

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
