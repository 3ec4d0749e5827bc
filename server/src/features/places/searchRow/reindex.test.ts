import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {range} from 'es-toolkit';
import {untilWaiting} from '../../../../test/database';
import {addPerson} from '../../../../test/people';
import {addPlace, addPlaces, metersNorth, TOWN} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {lockPlaces} from '../lockQueries';
import {SEARCH_ROW_VERSION} from './searchRowQueries';

const server = await startTestServer();
const {db, database} = server;
const diner = await addPerson(server);
after(server.stop);

const ids = await addPlaces(
    server,
    range(450).map(index => ({name: `Place ${index}`, ...metersNorth(index)})),
);
const rows = () => db('searchRows').orderBy('id');
const built = await rows();
const nearest = async () =>
    (await diner.call('searchRestaurants', {bbox: TOWN.bbox, limit: 2})).items.map(({name}) => name);

test('the admin command mends spoilt and missing search rows', async () => {
    await db('searchRows').update({schedule: '["UTC"]'});
    await db('searchRows').where({id: ids[0]}).delete();
    assert.deepEqual(await nearest(), ['Place 1', 'Place 2']);

    const {stdout} = await promisify(execFile)(
        process.execPath,
        ['--import', 'tsx', 'server/src/admin/main.ts', 'reindex'],
        {env: {...process.env, DATABASE_URL: database.url}},
    );
    assert.equal(stdout, 'Reindexed 450 places.\n');
    assert.deepEqual(await rows(), built);
});

test('a server that starts on rows of an older version rebuilds them unasked, and search answers meanwhile', async t => {
    await db('searchRows').update({version: SEARCH_ROW_VERSION - 1, schedule: '["UTC"]'});
    const upgraded = await db.transaction(async trx => {
        await lockPlaces(trx, ids);
        const started = await startTestServer({database});
        t.after(started.stop);
        await untilWaiting(db, 1);
        assert.deepEqual(await nearest(), ['Place 0', 'Place 1']);
        return started;
    });
    await upgraded.finishJobs();
    assert.deepEqual(await rows(), built);
});

test('a search row changes only together with its version', async () => {
    const {id} = await addPlace(server, {
        id: '00000000-0000-4000-8000-000000000001',
        name: 'Café & Bar',
        address: '1 Alder St',
        cuisines: ['thai'],
        amenities: ['wifi'],
        priceLevel: 2,
        starCounts: [0, 0, 0, 2, 1],
        hours: [{weekday: 1, opens: '18:00', closes: '02:00'}],
    });
    const row = await db('searchRows').where({id}).first();
    assert.deepEqual(
        {...row, card: JSON.parse(row.card)},
        {
            version: 3,
            id,
            closedForGood: false,
            schedule: '["America/New_York",[2520,3000]]',
            card: {
                id,
                name: 'Café & Bar',
                lat: 40.7,
                lng: -73.95,
                address: '1 Alder St',
                priceLevel: 2,
                cuisines: ['thai'],
                ratingAvg: 13 / 3,
                ratingCount: 3,
                featured: false,
                fromOsm: false,
                facts: ['wifi'],
                photos: [],
            },
        },
    );
});
