import assert from 'node:assert/strict';
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Bench} from '../../../bench/harness/bench';
import {LOOPBACK} from '../../../bench/harness/processes';
import {quietPort} from '../../../server/test/ports';
import {findProgram, isListening, makeCertificate, startProgram, workplace} from '../harness/programs';

const CONFIGURATION = new URL('../../../deploy/nginx.conf', import.meta.url);
// Their built-in places are root's.
const TEMPORARY_FOLDERS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Runs deploy/nginx.conf with one worker, on loopback, in front of two ports. */
export async function startNginx(bench: Bench, [first, second]: number[]) {
    const command = findProgram('nginx');
    const place = await workplace(bench);
    const {certificate, key} = await makeCertificate(bench);
    const port = await quietPort();
    const substitutions = {
        'listen 443': `listen ${LOOPBACK}:${port}`,
        'listen 80': `listen ${LOOPBACK}:${await quietPort()}`,
        '[::]:443': `${LOOPBACK}:${await quietPort()}`,
        '[::]:80': `${LOOPBACK}:${await quietPort()}`,
        ':3000 ': `:${first} `,
        ':3001 ': `:${second} `,
        '/etc/ssl/sevenish/fullchain.pem': certificate,
        '/etc/ssl/sevenish/privkey.pem': key,
        'worker_processes auto': 'worker_processes 1',
        'http {': `http { ${TEMPORARY_FOLDERS.map(name => `${name}_temp_path ${name};`).join(' ')}`,
    };
    let text = await readFile(CONFIGURATION, 'utf8');
    for (const [from, to] of Object.entries(substitutions)) {
        assert.ok(text.includes(from), `deploy/nginx.conf no longer says “${from}”`);
        text = text.replace(from, to);
    }
    assert.doesNotMatch(text, /^\s*listen (?!127\.0\.0\.1:)/m);
    await writeFile(join(place.cwd, 'nginx.conf'), text);

    const args = ['-p', place.cwd, '-c', 'nginx.conf', '-e', 'stderr', '-g', 'daemon off; pid nginx.pid;'];
    const nginx = startProgram(bench, command, args, place);
    await nginx.until(() => isListening(port));
    return {...nginx, url: `https://${LOOPBACK}:${port}`, ca: await readFile(certificate), folder: place.cwd};
}
