import assert from 'node:assert/strict';
import {Readable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {mapValues, range} from 'es-toolkit';
import fc from 'fast-check';
import {SEEDED} from '../../../../test/arbitraries';
import {eventually} from '../../../../test/eventually';
import {addPerson} from '../../../../test/people';
import {cameraPhoto} from '../../../../test/photos';
import {addPlaces} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {unzip} from '../../../../test/unzip';
import {BATCH_SIZE} from '../../../platform/database/batches';
import {ratings} from '../../ratings';
import {jsonPieces} from './jsonPieces';

const server = await startTestServer();
after(server.stop);

const exportOf = async person => JSON.parse((await unzip(await person.send('exportAccount')))['data.json']);
const leases = () => server.db('rateLimits').whereLike('key', 'lease:%');

test('JSON written in pieces is the text that it would be when written whole', async () => {
    const anySections = fc.dictionary(fc.string(), fc.oneof(fc.jsonValue(), fc.array(fc.jsonValue())), {minKeys: 1});
    await fc.assert(
        fc.asyncProperty(anySections, async sections => {
            const whole = mapValues(sections, section => section);
            const lazy = mapValues(whole, section => (Array.isArray(section) ? oneByOne(section) : section));
            assert.equal(await text(Readable.from(jsonPieces(lazy))), JSON.stringify(whole, null, 2));
        }),
        SEEDED,
    );
    async function* oneByOne(items) {
        yield* items;
    }
});

test('a section of several batches has each row once, though all were made in one instant', async () => {
    const person = await addPerson(server);
    const ids = await addPlaces(
        server,
        range(2 * BATCH_SIZE).map(n => ({name: `Place ${n}`})),
    );
    const rating = {userId: person.id, stars: 4, createdAt: server.clock.now(), updatedAt: server.clock.now()};
    await server.db('ratings').insert(ids.map(restaurantId => ({...rating, restaurantId})));

    const exported = (await exportOf(person)).ratings;
    assert.deepEqual(exported.map(({restaurantId}) => restaurantId).sort(), ids.sort());
    assert.equal(
        Object.keys(exported[0]).join(),
        'restaurantId,placeName,stars,text,priceLevel,hidden,createdAt,updatedAt',
    );
});

test('a second export is refused, and not counted, until the first has ended or its process has died', async t => {
    const person = await addPerson(server);
    await person.call('uploadProfilePhoto', {photo: await cameraPhoto()});
    const stalled = [];
    t.mock.method(server.context.media, 'get', () => new Promise(resolve => stalled.push(resolve)), {times: 2});
    const first = exportOf(person);
    await eventually(() => stalled.length === 1);
    for (let attempt = 0; attempt < 12; attempt++) {
        const {status, message} = await person.refusal('exportAccount');
        assert.deepEqual([status, message], [429, 'Your data is being exported already. Wait for that to finish.']);
    }

    await leases().update({expire: 0, points: 0});
    const second = exportOf(person);
    await eventually(() => stalled.length === 2);
    stalled[0]();
    await first;
    assert.equal((await person.refusal('exportAccount')).status, 429, 'The first gave up the lease of the second');
    stalled[1]();
    await second;
    assert.equal((await exportOf(person)).account.id, person.id);
});

function replaceRatings({mock}, rows) {
    mock.method(ratings.personalData, 'export', async () => ({sections: {ratings: rows()}}), {times: 1});
}

test('an export stops when the phone hangs up, and the next may start', async t => {
    const person = await addPerson(server);
    replaceRatings(t, async function* () {
        for (;;) {
            yield Math.random();
        }
    });
    await (await person.send('exportAccount')).body.cancel();
    await eventually(async () => (await leases()).length === 0);
    assert.deepEqual((await exportOf(person)).ratings, []);
});

test('an export that loses the database midway fails, and never looks complete', async t => {
    const person = await addPerson(server);
    t.mock.method(server.context.log, 'error', () => {});
    replaceRatings(t, async function* () {
        yield* range(1000);
        throw new Error('Connection terminated');
    });
    await assert.rejects(async () => (await person.send('exportAccount')).arrayBuffer());
    assert.deepEqual((await exportOf(person)).ratings, []);
});
