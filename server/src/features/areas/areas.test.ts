import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {nearbyAreasBox, pickArea} from '@sevenish/contract';
import {addPerson, MODERATOR} from '../../../test/people';
import {addArea, addPlace, changePlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {requireArea} from './areaQueries';
import {removeArea} from './areaService';
import {updateArea} from './editQueries';

const server = await startTestServer();
after(() => server.stop());
const {db} = server;
const diner = await addPerson(server);

await addArea(server, {name: 'New York', bbox: [-74.3, 40.5, -73.7, 40.9]});
const brooklyn = await addArea(server, {name: 'Brooklyn', bbox: [-74.05, 40.57, -73.83, 40.74]});
await addArea(server, {name: 'São Paulo', bbox: [-46.8, -23.8, -46.4, -23.4]});
await addArea(server, {name: 'Taveuni', bbox: [179.8, -17.1, -179.8, -16.6]});

const names = async query => (await diner.call('listAreas', query)).items.map(area => area.name);

test('areas are found by any part of their folded name, and come in pages', async () => {
    assert.deepEqual(await names({q: 'sao p'}), ['São Paulo']);
    assert.deepEqual(await names({q: '%'}), []);
    const first = await diner.call('listAreas', {limit: 3});
    assert.deepEqual(first.items[0], {...brooklyn, timeZone: 'America/New_York'});
    assert.deepEqual(await names({cursor: first.nextCursor}), ['Taveuni']);
});

test('areas are found by a box that touches them, across the date line too', async () => {
    assert.deepEqual(await names({bbox: [-73.75, 40.8, -73, 41]}), ['New York']);
    assert.deepEqual(await names({bbox: [179, -17, 179.9, -16]}), ['Taveuni']);
    assert.deepEqual(await names({bbox: [-179.9, -17, -170, -16]}), ['Taveuni']);
    assert.deepEqual(await names({bbox: [170, -30, -40, 0]}), ['São Paulo', 'Taveuni']);
    assert.deepEqual(await names({bbox: [-40, -30, 170, 0]}), []);
});

test('a position, like a new place, belongs to the smallest area that holds it', async () => {
    const picked = async position =>
        pickArea((await diner.call('listAreas', {bbox: nearbyAreasBox(position)})).items, position)?.name;
    assert.equal(await picked({lat: 40.7, lng: -73.95}), 'Brooklyn');
    assert.equal(await picked({lat: 40.93, lng: -73.95}), 'New York');
    assert.equal(await picked({lat: 45, lng: -73.95}), undefined);
    assert.equal((await addPlace(server, {lat: 40.7, lng: -73.95})).areaId, brooklyn.id);
});

test('an area needs a name of its own and a real zone', async () => {
    await assert.rejects(addArea(server, {name: 'sao paulo', bbox: [0, 0, 1, 1]}), {code: 'CONFLICT'});
    await assert.rejects(addArea(server, {name: 'Oz', bbox: [0, 0, 1, 1], timeZone: 'Oz/Emerald'}), {
        code: 'INVALID_INPUT',
    });
});

test('a home area follows its record, which can go only once it has no live place', async () => {
    const {id, name, bbox} = await addArea(server, {name: 'Lutetia', bbox: [2, 48, 3, 49]});
    const place = await addPlace(server, {lat: 48.85, lng: 2.35});
    await db('users').where({id: diner.id}).update({homeAreaConsent: true, homeAreaName: name, homeAreaBbox: bbox});
    const home = () => db('users').where({id: diner.id}).first('homeAreaName', 'homeAreaBbox');
    const remove = () => removeArea(server.context, MODERATOR, id);

    await db.transaction(trx => updateArea(server.context, trx, id, {name: 'Paris', bbox: [2, 48, 4, 49]}));
    assert.deepEqual(await home(), {homeAreaName: 'Paris', homeAreaBbox: [2, 48, 4, 49]});

    await assert.rejects(remove(), {code: 'CONFLICT'});
    await changePlace(server, place.id, {status: 'hidden'});
    await remove();
    assert.deepEqual(await home(), {homeAreaName: null, homeAreaBbox: null});
    await assert.rejects(requireArea(db, {name: 'paris'}), {code: 'UNKNOWN_AREA'});
});
