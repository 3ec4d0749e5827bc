import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {nearbySearchBox} from '@sevenish/contract';
import {difference} from 'es-toolkit';
import {createRandom} from '../../bench/harness/random';
import {near} from '../../bench/search/places';
import {importFile} from '../../server/src/features/imports/importService';
import {typePlace, WAYS_OF_TYPING} from '../../server/test/knownSearches';
import {addPerson} from '../../server/test/people';
import {startTestServer} from '../../server/test/server';

const INVENTED = [
    ...['zzyzx grill', 'Quorblax Kitchen', 'Flumbert’s Pizza', 'Taqueria Vrandosa', 'Snarfle Bar and Grill'],
    ...['The Purple Walrus', 'Golden Wombat Cafe', 'Chez Plimsoll', 'Drindle Coffee Shop', 'Blorvik', 'thai zonkers'],
];

const server = await startTestServer();
after(server.stop);
const diner = await addPerson(server);

async function importCity(file, name) {
    await importFile(server.context, join(process.env.DATA_FOLDER, file), {area: name, now: server.clock.now()});
    return (await diner.call('listAreas', {q: name})).items[0];
}

const brooklyn = await importCity('brooklyn.overpass.json', 'Brooklyn');
const sanFrancisco = await importCity('san-francisco.osmium.geojson', 'San Francisco');

const find = async search =>
    (await diner.call('searchRestaurants', {bbox: brooklyn.bbox, limit: 200, ...search})).items;
const names = async search => (await find(search)).map(place => place.name);

for (const area of [brooklyn, sanFrancisco]) {
    test(`typed in eight ways from a kilometre or so away, 99% of ${area.name}’s places are in the first five`, async t => {
        const random = createRandom(18);
        const places = await server.db('restaurants').where({areaId: area.id, status: 'live'}).orderBy(['lat', 'lng']);
        const searches = places
            .flatMap(place => Object.keys(WAYS_OF_TYPING).map(way => ({place, q: typePlace(way, place, random.below)})))
            .filter(({q}) => q);
        const missed = [];
        for (const {place, q} of searches) {
            const found = await find({bbox: nearbySearchBox(near(random, place, 0.7), 0.1), q, limit: 5});
            // Of a chain, the five nearest branches are the right answer.
            if (!found.some(({name}) => name === place.name)) {
                missed.push(q);
            }
        }
        t.diagnostic(`${missed.length} of ${searches.length} missed: ${missed.join('; ')}`);
        assert.ok(missed.length <= searches.length / 100);
    });

    test(`invented names find nothing in ${area.name}`, async () => {
        for (const q of INVENTED) {
            assert.deepEqual([q, await names({bbox: area.bbox, q})], [q, []]);
        }
    });
}

test('Brooklyn’s places are found as people type them', async () => {
    assert.deepEqual(await names({q: 'crispy crunchy chicken'}), ['Krispy Krunchy Chicken']);
    assert.deepEqual(await names({q: 'joes pizza park slope'}), ["Joe's Pizza of Park Slope"]);
    const dunkins = await names({q: 'dunkin donuts'});
    assert.deepEqual(
        dunkins.map(name => name.startsWith('Dunkin')),
        Array(7).fill(true),
    );
});

test('words find what Refine finds, and beyond that only places that are named so', async () => {
    const searches = [
        ['vegan', {amenities: ['vegan']}, /vegan/i, 45],
        ['gluten free', {amenities: ['gluten_free']}, /gluten/i, 37],
        ['coffee with wifi', {cuisine: ['coffee'], amenities: ['wifi']}, /coffee/i, 34],
    ];
    for (const [q, filters, inName, atLeast] of searches) {
        const [typed, refined] = [await names({q}), await names(filters)];
        assert.ok(refined.length >= atLeast, q);
        assert.deepEqual(difference(refined, typed), []);
        assert.deepEqual(
            difference(typed, refined).filter(name => !inName.test(name)),
            [],
        );
    }
});
