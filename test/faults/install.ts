import assert from 'node:assert/strict';
import {fileURLToPath} from 'node:url';
import {glob} from 'glob';
import type {Bench} from '../../bench/harness/bench';
import {scratchFolder} from '../../bench/harness/processes';
import {prepareSite} from '../../bench/harness/server';
import {FormBrowser} from '../../dev/signIn/FormBrowser';
import {cameraPhoto} from '../../server/test/photos';
import {followManual, run} from './harness/manual';
import {startServer} from './harness/servers';
import {signInPatiently} from './harness/signIn';

const REPOSITORY = fileURLToPath(new URL('../..', import.meta.url));

async function serverOnlyInstall(bench: Bench) {
    const folder = await scratchFolder(bench);
    await run('git', ['clone', '--quiet', REPOSITORY, folder]);
    // What `npm ci` has fetched once is not asked of the registry again.
    await followManual('Installing', folder, {npm_config_prefer_offline: 'true', npm_config_audit: 'false'});
    const packages = await glob('**/node_modules/{*,@*/*}/package.json', {cwd: folder});
    assert.deepEqual(
        packages.filter(path => /react-native|\/@?(expo|metro|hermes)\b/.test(path)),
        [],
    );

    const site = await prepareSite(bench, {empty: true});
    const environment = {PATH: process.env.PATH, NODE_ENV: '', npm_config_update_notifier: 'false'};
    await run('npm', ['run', 'admin', '--', 'moderator', 'add', 'mod@sevenish.test'], {
        cwd: folder,
        env: {...environment, DATABASE_URL: site.database.url},
    });
    const launch = {command: 'npm', args: ['run', 'server'], folder, environment, stopSignal: 'SIGTERM'} as const;
    const server = await startServer(bench, site, launch);

    const browser = new FormBrowser();
    for (const path of ['/terms', '/privacy', '/console']) {
        await browser.open(server.url + path);
        assert.equal(browser.status, 200, path);
        const files = browser.page
            .querySelectorAll('link, img, script')
            .map(({attributes}) => attributes.href ?? attributes.src);
        assert.ok(files.length > 0);
        for (const file of files) {
            assert.equal((await fetch(new URL(file, server.url), {method: 'HEAD'})).status, 200, file);
        }
    }
    const person = await signInPatiently(server);
    assert.equal((await person.call('uploadProfilePhoto', {photo: await cameraPhoto()})).state, 'pending');

    server.child.kill('SIGTERM');
    assert.equal(await server.exited, 0);
    await assert.rejects(fetch(`${server.url}/health`), 'The server outlived npm');
    return [`${packages.length} packages, none of them React Native’s`];
}

export const trials = {install: serverOnlyInstall};
