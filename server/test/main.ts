// The contract's entry sets the default messages, which a schema takes as it is built.
import '@sevenish/contract';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {describe} from 'node:test';
import {pathToFileURL} from 'node:url';
import {range} from 'es-toolkit';
import {globSync} from 'glob';
import {dropForChildren, keepTemplate} from './database';

// The longest files are in the first folder, and the shortest in the last, so the workers end together.
const FOLDERS = ['server/test', 'server/src', 'contract/src'];
// A file can hold some 30 connections, and a stock PostgreSQL allows 100.
const MAX_WORKERS = 3;
// Loading the server costs more than most files' tests, so a worker runs many files in turn.
const MIN_FILES_PER_WORKER = 8;

async function load(file: string): Promise<void> {
    try {
        await import(pathToFileURL(file).href);
    } catch (error) {
        // Node 22 reports a suite that throws, yet exits with 0.
        process.exitCode = 1;
        throw error;
    }
}

async function runHere(files: Iterable<string> | AsyncIterable<string>): Promise<void> {
    for await (const file of files) {
        await describe(file, () => load(file));
    }
}

async function* filesFromParent(): AsyncIterable<string> {
    for (;;) {
        process.send!('next');
        const [file] = await once(process, 'message');
        if (!file) {
            return;
        }
        yield file;
    }
}

/** Hands a new process the next file whenever it asks. It prints its own report. */
async function runInWorker(queue: string[]): Promise<void> {
    const worker = fork(new URL(import.meta.url), ['--worker']).on('message', () => worker.send(queue.shift() ?? ''));
    const [code] = await once(worker, 'exit');
    if (code !== 0) {
        process.exitCode = 1;
    }
}

const named = process.argv.slice(2);
if (named.includes('--worker')) {
    await runHere(filesFromParent());
} else {
    const files = named.length > 0 ? named : FOLDERS.flatMap(folder => globSync(`${folder}/**/*.test.{ts,tsx}`).sort());
    const workers = Math.min(MAX_WORKERS, availableParallelism(), Math.floor(files.length / MIN_FILES_PER_WORKER));
    const dropTemplate = await keepTemplate();
    if (workers > 1) {
        const finishDropping = dropForChildren();
        await Promise.all(range(workers).map(() => runInWorker(files)));
        await finishDropping();
    } else {
        await runHere(files);
    }
    await dropTemplate();
}
