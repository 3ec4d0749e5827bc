import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createSecureContext} from 'node:tls';
import {CLOSE_CODES} from '@sevenish/contract';
import {countBy, limitAsync, noop, range} from 'es-toolkit';
import {glob} from 'glob';
import {Agent, getGlobalDispatcher, setGlobalDispatcher} from 'undici';
import {WebSocket} from 'ws';
import type {Bench} from '../../../bench/harness/bench';
import {despiteOutages} from '../../../bench/harness/patience';
import {prepareSite, seedingContext} from '../../../bench/harness/server';
import {formatNumber} from '../../../bench/harness/table';
import {socketAddress} from '../../../server/test/chat';
import {addPerson, type TestPerson} from '../../../server/test/people';
import {cameraPhoto} from '../../../server/test/photos';
import {addPlace, TOWN} from '../../../server/test/places';
import {quietPort} from '../../../server/test/ports';
import {signInPatiently} from '../harness/signIn';
import {repeatDuring} from '../harness/traffic';
import {startNginx} from './startNginx';
import {startInstance} from './unit';

const FULL = {people: 200, rollingRestarts: 2};
const QUICK = {people: 50, rollingRestarts: 1};
const SOCKETS_EACH = 10;
const CALLERS = 16;
const LARGE_UPLOAD_BYTES = 14_000_000;
// The server's own ways to say "later", which a slow machine can bring about.
const REFUSALS = [429, 503];
const APP_IDS = {IOS_APP_ID: 'A1B2C3D4E5.app.sevenish', ANDROID_CERT_SHA256: 'AB'.repeat(32)};
const LINK_FILES = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json', '/static/cards/app.png'];

function trustInFetch(bench: Bench, ca: Buffer) {
    const usual = getGlobalDispatcher();
    setGlobalDispatcher(new Agent({connect: {ca}}));
    bench.defer(() => setGlobalDispatcher(usual));
}

/** Gives the sockets once all are open at the same time, and each has had an answer from a server. */
async function openSockets({url, ca}: {url: string; ca: Buffer}, people: TestPerson[]) {
    const secureContext = createSecureContext({ca});
    async function open(person: TestPerson) {
        const {token} = await person.call('createSocketTicket');
        const socket = new WebSocket(socketAddress(url, token), {secureContext}).on('error', noop);
        const closed = new Promise(resolve => socket.on('close', resolve));
        await once(socket, 'open');
        return {socket, closed};
    }
    const openPatiently = (person: TestPerson) =>
        despiteOutages(
            () => open(person),
            error => /\b503\b/.test(String(error)),
        );
    const phones = await Promise.all(
        range(SOCKETS_EACH)
            .flatMap(() => people)
            .map(limitAsync(openPatiently, CALLERS)),
    );
    await Promise.all(
        phones.map(async ({socket, closed}) => {
            socket.ping();
            assert.equal(await Promise.race([once(socket, 'pong').then(() => 'answered'), closed]), 'answered');
        }),
    );
    return phones;
}

export async function nginx(bench: Bench) {
    const size = bench.quick ? QUICK : FULL;
    const ports = [await quietPort(), await quietPort()];
    const proxy = await startNginx(bench, ports);
    trustInFetch(bench, proxy.ca);
    // With no process up, which is when nginx has most to log.
    assert.equal((await fetch(`${proxy.url}/telltale?q=telltale`)).status, 502);

    const site = await prepareSite(bench);
    const start = (port: number) =>
        startInstance(bench, port, {...site.environment, ...APP_IDS, PUBLIC_URL: proxy.url});
    const instances = await Promise.all(ports.map(start));
    const front = {...site, url: proxy.url, context: await seedingContext(bench, site, proxy.url)};

    const newcomer = await signInPatiently(front);
    const photo = Buffer.concat([await cameraPhoto()], LARGE_UPLOAD_BYTES);
    assert.equal((await despiteOutages(() => newcomer.call('uploadProfilePhoto', {photo}))).state, 'pending');

    for (const path of [...LINK_FILES, `/p/${(await addPlace(front)).id}`]) {
        const response = await fetch(proxy.url + path, {redirect: 'manual'});
        await response.arrayBuffer();
        assert.equal(response.status, 200, path);
    }

    const people = await Promise.all(range(size.people).map(() => addPerson(front)));
    const phones = await openSockets(proxy, people);

    const statuses: number[] = [];
    async function useTheApp() {
        const person = bench.random.pick(people);
        const calls = [
            person.send('searchRestaurants', {bbox: TOWN.bbox, q: 'telltale'}),
            person.send('createSocketTicket'),
        ];
        for (const response of await Promise.all(calls)) {
            await response.arrayBuffer();
            statuses.push(response.status);
        }
    }
    async function restartInTurn() {
        for (const index of range(size.rollingRestarts).flatMap(() => range(ports.length))) {
            assert.equal(await instances[index].stop('SIGTERM'), 0);
            instances[index] = await start(ports[index]);
        }
    }
    await repeatDuring(restartInTurn, Array(CALLERS).fill(useTheApp));
    const served = statuses.filter(status => status < 300);
    const failed = statuses.filter(status => status >= 300 && !REFUSALS.includes(status));
    assert.deepEqual({...countBy(failed, String)}, {});
    assert.ok(served.length > 0);
    assert.deepEqual(new Set(await Promise.all(phones.map(({closed}) => closed))), new Set([CLOSE_CODES.restarting]));

    await proxy.stop();
    assert.doesNotMatch(proxy.output(), /telltale|bbox|token|client:|request:|127\.0\.0\.1/);
    assert.deepEqual(await glob('**', {cwd: proxy.folder, nodir: true}), ['nginx.conf']);
    return [
        `A sign-in, a 14 MB upload, and ${formatNumber(phones.length)} sockets at once on one worker`,
        `${formatNumber(served.length)} of ${formatNumber(statuses.length)} requests served during ${size.rollingRestarts * ports.length} restarts, with no 502`,
        'No path, query or address in its log',
    ];
}
