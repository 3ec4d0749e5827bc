import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';

export const run = promisify(execFile);

const firstBlockOf = (section = '') => section.match(/```sh\n(.*?)```/s)?.[1] ?? '';

/**
 * Carries out the first block of commands under a heading of the operators' manual, just as it stands there, after any
 * that opens its chapter.
 */
export async function followManual(heading: string, folder: string, variables: Record<string, string> = {}) {
    const manual = await readFile(new URL('../../../doc/operations.md', import.meta.url), 'utf8');
    const chapter = manual.split(/^## /m).find(text => text.includes(`\n### ${heading}\n`)) ?? '';
    const [opening, ...sections] = chapter.split(/^### /m);
    const commands = firstBlockOf(sections.find(text => text.startsWith(`${heading}\n`)));
    assert.ok(commands, `doc/operations.md has no commands under “${heading}”`);
    // Node's pipes are sockets, and bash reads its start-up files when its input is one.
    await run('bash', ['--norc', '-euo', 'pipefail', '-c', firstBlockOf(opening) + commands], {
        cwd: folder,
        env: {...process.env, ...variables},
    });
}
