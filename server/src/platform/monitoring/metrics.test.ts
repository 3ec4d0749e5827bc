import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {addPerson} from '../../../test/people';
import {addPlace, TOWN} from '../../../test/places';
import {addPlan} from '../../../test/plans';
import {quietPort} from '../../../test/ports';
import {startTestServer} from '../../../test/server';

const port = await quietPort();
const server = await startTestServer({environment: {METRICS_PORT: String(port)}});
after(server.stop);

// A request is counted once its whole reply has left.
const read = async url => (await fetch(url, {headers: {connection: 'close'}})).text();
const scrape = () => read(`http://127.0.0.1:${port}/metrics`);

test('requests are counted by their route’s pattern, and nothing of an address becomes a label', async () => {
    const [person, {id}] = [await addPerson(server), await addPlace(server)];
    await person.call('getRestaurant', {id});
    await person.call('searchRestaurants', {bbox: TOWN.bbox, q: 'telltale'});
    await read(`${server.url}/${randomUUID()}`);
    await read(`${server.url}/Console/sign-in`);
    await read(`${server.url}/sign-in/telltale`);

    assert.deepEqual((await scrape()).match(/^sevenish_request_seconds_count.*/gm), [
        'sevenish_request_seconds_count{method="GET",route="/restaurants/:id",status="200"} 1',
        'sevenish_request_seconds_count{method="GET",route="/restaurants",status="200"} 1',
        'sevenish_request_seconds_count{method="GET",route="",status="404"} 1',
        'sevenish_request_seconds_count{method="GET",route="/console/",status="200"} 1',
        'sevenish_request_seconds_count{method="GET",route="/sign-in/",status="400"} 1',
    ]);
});

test('a plan’s mail shows as behind between its tries', async t => {
    t.mock.method(server.context.log, 'error', () => {});
    const {ben} = await addPlan(server);
    server.inbox.rules.refusals.set(ben.email, 'lookupFailed');
    await server.advance({minutes: 1});
    assert.match(await scrape(), /^sevenish_jobs_behind 1$/m);

    server.inbox.rules.refusals.delete(ben.email);
    await server.advance({minutes: 2});
    assert.match(await scrape(), /^sevenish_jobs_behind 0$/m);
});

test('a job that nobody takes shows as behind', async () => {
    await server.db.raw(`select graphile_worker.add_job('unknown_to_all')`);
    assert.match(await scrape(), /^sevenish_jobs_behind [1-9]/m);
});

test('the public port serves no metrics', async () => {
    assert.equal((await fetch(`${server.url}/metrics`)).status, 404);
});
