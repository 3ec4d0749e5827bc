// Crashes, outages and overload, on server processes and proxies that this starts on loopback.
import {Argument, program} from 'commander';
import {withTimeout} from 'es-toolkit';
import {runBenchmark} from '../../bench/harness/bench';
import {SEEDED} from '../../server/test/arbitraries';
import {campus} from './campus';
import {draining} from './draining';
import {serverOnlyInstall} from './install';
import {diskStore, s3Store} from './mediaStores';
import {simultaneousMigration} from './migration';
import {overload} from './overload';
import {backupAndRestore} from './restore';
import {storm} from './storm';

// Only ends a hang. The storm alone starts 26 servers, which takes long on a busy core.
const TRIAL_LIMIT_MS = 60 * 60_000;

const trials = {
    disk: diskStore,
    s3: s3Store,
    migration: simultaneousMigration,
    draining,
    overload,
    campus,
    restore: backupAndRestore,
    install: serverOnlyInstall,
    storm,
};

program
    .name('npm run test:faults --')
    .addArgument(new Argument('[names...]', 'the trials to run; all by default').choices(Object.keys(trials)))
    .option('--quick', 'few faults and little traffic', false)
    .parse();

for (const name of program.args.length > 0 ? program.args : Object.keys(trials)) {
    const startedAt = Date.now();
    try {
        const figures = await runBenchmark(bench => withTimeout(() => trials[name](bench), TRIAL_LIMIT_MS), {
            ...SEEDED,
            ...program.opts(),
        });
        console.log(
            [`✔ ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`, ...(figures ?? [])].join('\n    '),
        );
    } catch (error) {
        console.error(`✖ ${name}\n`, error);
        process.exitCode = 1;
    }
}
// The time limits are still pending.
process.exit();
