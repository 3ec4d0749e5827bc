// Crashes, outages and overload, on server processes and proxies that this starts on loopback.
import {Argument, program} from 'commander';
import {withTimeout} from 'es-toolkit';
import {globSync} from 'glob';
import {runBenchmark} from '../../bench/harness/bench';
import {SEEDED} from '../../server/test/arbitraries';
import {MissingProgram} from './harness/programs';

// Only ends a hang. The storm alone starts 26 servers, which takes long on a busy core.
const TRIAL_LIMIT_MS = 60 * 60_000;

// Each other file or folder here exports its `trials` by name.
const trials = {};
for (const file of globSync('{*.ts,*/index.ts}', {cwd: import.meta.dirname, ignore: 'main.ts'}).sort()) {
    Object.assign(trials, (await import(`./${file}`)).trials);
}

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
        if (error instanceof MissingProgram && !process.env.CI) {
            console.log(`- ${name} is skipped, because ${error.message}`);
        } else {
            console.error(`✖ ${name}\n`, error);
            process.exitCode = 1;
        }
    }
}
// The time limits are still pending.
process.exit();
