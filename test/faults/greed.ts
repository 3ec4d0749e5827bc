import assert from 'node:assert/strict';
import {range, without} from 'es-toolkit';
import {IN_FLIGHT, interlacedPng, keepInFlight, worldWideSearch} from '../../bench/bystander/nuisances';
import type {Bench} from '../../bench/harness/bench';
import {HANG_LIMIT_MS} from '../../bench/harness/patience';
import {prepareSite} from '../../bench/harness/server';
import {uploadOf} from '../../bench/harness/uploads';
import {makeCities} from '../../bench/search/places';
import {storeCities} from '../../bench/search/store';
import {SHARES} from '../../server/src/platform/http/shares';
import {connectAs} from '../../server/test/chat';
import {eventually} from '../../server/test/eventually';
import {addPerson} from '../../server/test/people';
import {cameraPhoto} from '../../server/test/photos';
import {addPlace} from '../../server/test/places';
import {hold, startServer} from './harness/servers';

const LAUNCHES = 10;
const REQUESTS_AT_LAUNCH = 20;
const UPLOAD_BYTES = 14_000_000;

async function greedySearches(bench: Bench) {
    const server = await startServer(bench, await prepareSite(bench));
    const cities = makeCities(bench.random, bench.quick ? 500 : 3_000);
    await storeCities(server.context, cities);
    const [greedy, bystander] = [await addPerson(server), await addPerson(server)];

    const flood = await keepInFlight(
        bench,
        server.url,
        IN_FLIGHT.searches,
        worldWideSearch(await greedy.accessToken()),
    );
    await eventually(() => flood.statuses[200] && flood.statuses[429], HANG_LIMIT_MS);
    const search = () => bystander.call('searchRestaurants', {bbox: bench.random.pick(cities).bbox, limit: 5});
    for (let launch = 0; launch < LAUNCHES; launch++) {
        await Promise.all([...range(REQUESTS_AT_LAUNCH).map(search), bystander.call('checkHealth')]);
        (await connectAs(server, bystander)).socket.terminate();
    }
    assert.deepEqual(Object.keys(flood.statuses), ['200', '429']);

    // Every connection that the account can get now stops here, and can be counted.
    const lock = await hold(bench, server, trx => trx.raw('lock table search_changes'));
    const refusedBefore = flood.statuses[429];
    await eventually(() => flood.statuses[429] > refusedBefore + IN_FLIGHT.searches, HANG_LIMIT_MS);
    const connections = await eventually(lock.waiting, HANG_LIMIT_MS);
    assert.ok(connections <= SHARES.calls.atOnce, `One account held ${connections} connections`);
    return [
        `One account with ${IN_FLIGHT.searches} searches in flight held ${connections} connections, and got ${flood.describe()}`,
        `Someone at the same address made ${LAUNCHES} bursts of ${REQUESTS_AT_LAUNCH} searches, and none was refused`,
    ];
}

async function greedyUploads(bench: Bench) {
    const server = await startServer(bench, await prepareSite(bench));
    const [greedy, bystander, place] = [await addPerson(server), await addPerson(server), await addPlace(server)];
    // Together they are more than twice what a process keeps in memory.
    const padded = photo => Buffer.concat([photo], UPLOAD_BYTES);
    const [huge, photo] = [await uploadOf(padded(await interlacedPng()), place.id), padded(await cameraPhoto())];

    const flood = await keepInFlight(bench, server.url, IN_FLIGHT.uploads, huge(await greedy.accessToken()));
    const storedBefore = flood.statuses[201];
    await bystander.call('uploadPhoto', {restaurantId: place.id, photo});
    const overtaken = IN_FLIGHT.uploads - (flood.statuses[201] - storedBefore);

    assert.deepEqual(without(Object.keys(flood.statuses), '429'), ['201']);
    assert.ok(overtaken > IN_FLIGHT.uploads / 2, 'The photo waited behind the other person’s');
    return [`Another person’s photo overtook ${overtaken} of ${IN_FLIGHT.uploads} interlaced 48-megapixel PNGs`];
}

export const trials = {greedySearches, greedyUploads};
