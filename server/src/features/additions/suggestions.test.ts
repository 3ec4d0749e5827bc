import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import express from 'express';
import {addPerson} from '../../../test/people';
import {addArea, addPlaces, metersNorth, TOWN} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {pretendPhoton} from '../../../test/standIns/photon';
import {serve} from '../../../test/standIns/serve';
import {createGeocoder} from '../../adapters/geocoder';

let answerAsPhoton, asked;
function photonKnows(...addresses) {
    answerAsPhoton = express().use('/photon', pretendPhoton(addresses));
}
beforeEach(() => photonKnows());
const photonUrl = await serve(after, (request, response) => {
    asked = Object.fromEntries(new URL(request.url, photonUrl).searchParams);
    answerAsPhoton(request, response);
});
const server = await startTestServer({geocoder: createGeocoder({GEOCODER_URL: `${photonUrl}/photon`})});
after(server.stop);

/** A stall would otherwise count as Photon not answering. */
const waitForPhoton = t => t.mock.method(AbortSignal, 'timeout', () => new AbortController().signal);

const ana = await addPerson(server);
await addArea(server, {name: 'Portland', bbox: [-123, 45, -122, 46]});
await addPlaces(server, [
    {address: '20 Alder St', ...metersNorth(100)},
    {address: '220 Alder St', ...metersNorth(900)},
    {address: '5 Alder Way', lat: 45.5, lng: -122.6},
    {address: '9 Alder Court', status: 'pending'},
]);

const suggest = async (q, bbox) => (await ana.call('suggestAddresses', {q, bbox})).items;
const labels = async (...query) => (await suggest(...query)).map(suggestion => suggestion.label);

test('listed addresses and areas are offered, nearest first, in any letter case', async () => {
    assert.deepEqual(await labels('ALDER', TOWN.bbox), ['20 Alder St', '220 Alder St', '5 Alder Way']);
    assert.deepEqual(await labels('alder way'), ['5 Alder Way']);
    assert.deepEqual(await labels('testv'), ['Testville']);
    assert.deepEqual([await labels('%%%'), await labels('a_d'), await labels('al')], [[], [], []]);
});

test('a new house number starts beside its closest neighbour', async () => {
    for (const typed of ['214 alder st', '214 Alder St., Testville', '214 Alder Street']) {
        const [first] = await suggest(typed, TOWN.bbox);
        assert.deepEqual(first, {kind: 'street', label: '214 Alder St', locality: 'Testville', ...metersNorth(900)});
    }
});

test('an address is found however its accents, apostrophes, compass points and unit are typed', async () => {
    await addPlaces(
        server,
        ['12 Rue Saint-Honoré', '9 O’Farrell Street', '5 W 14th St', '3 West St'].map(address => ({address})),
    );
    for (const [typed, listed] of [
        ['12 rue saint honore', '12 Rue Saint-Honoré'],
        ['HONORÉ', '12 Rue Saint-Honoré'],
        ['9 ofarrell st', '9 O’Farrell Street'],
        ["9 O'Farrell St. Suite 200", '9 O’Farrell Street'],
        ['5 West 14th Street #2', '5 W 14th St'],
        ['3 West Street 10001', '3 West St'],
    ]) {
        assert.equal((await labels(typed, TOWN.bbox))[0], listed);
    }
});

test('Photon’s answers join ours, whichever address fields they have', async t => {
    waitForPhoton(t);
    photonKnows(
        {name: 'Bakery', housenumber: '7', street: 'Rue Cler', city: 'Paris', lng: 2.3, lat: 48.8},
        {name: 'Rue Clerc', lng: 2.4, lat: 48.9},
        {lng: 2.5, lat: 48.5},
    );
    assert.deepEqual(await suggest('rue cler & co', [2, 48, 3, 49]), [
        {kind: 'address', label: '7 Rue Cler', locality: 'Paris', lat: 48.8, lng: 2.3},
        {kind: 'address', label: 'Rue Clerc', locality: null, lat: 48.9, lng: 2.4},
    ]);
    assert.deepEqual(asked, {q: 'rue cler & co', limit: '5', lat: '48.5', lon: '2.5'});
});

test('Photon offers addresses outside the box too, after the nearer ones, even across the date line', async t => {
    waitForPhoton(t);
    photonKnows({name: 'Quay in Paris', lng: 2.3, lat: 48.8}, {name: 'Quay in Suva', lng: 178.4, lat: -18.1});
    assert.deepEqual(await labels('quay', [2, 48, 3, 49]), ['Quay in Paris', 'Quay in Suva']);
    assert.deepEqual(await labels('quay', [177, -19, -179, -16]), ['Quay in Suva', 'Quay in Paris']);
});

test('our own addresses still come when Photon fails, hangs up or never answers', async () => {
    const faults = [
        (_request, response) => response.writeHead(502).end('Bad gateway'),
        request => request.destroy(),
        () => {},
    ];
    for (answerAsPhoton of faults) {
        assert.deepEqual(await labels('alder way'), ['5 Alder Way']);
    }
});
