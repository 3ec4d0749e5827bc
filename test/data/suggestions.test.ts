import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {describeFood, nearbySearchBox, SUGGESTION_COUNT} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {importFile} from '../../server/src/features/imports/importService';
import {addPerson} from '../../server/test/people';
import {startTestServer} from '../../server/test/server';

const server = await startTestServer();
after(server.stop);
const diner = await addPerson(server);
const file = join(process.env.DATA_FOLDER, 'brooklyn.overpass.json');
await importFile(server.context, file, {area: 'Brooklyn', now: server.clock.now()});

const PARK_SLOPE = nearbySearchBox({lat: 40.6745, lng: -73.981});

async function suggest(t, time, needs) {
    const {items} = await diner.call('getGroupSuggestions', {date: '2026-06-19', time, bbox: PARK_SLOPE, needs});
    t.diagnostic(`${time} ${JSON.stringify(needs ?? {})}`);
    for (const place of items) {
        t.diagnostic(`  ${[place.name, describeFood(place), ...place.reasons, ...place.unknowns].join(' · ')}`);
    }
    return items;
}

test('with no ratings or prices, each meal gets six open places of six cuisines', async t => {
    for (const time of ['09:00', '13:00', '19:00', '22:30']) {
        const places = await suggest(t, time);
        assert.equal(uniq(places.map(describeFood)).length, SUGGESTION_COUNT);
        assert.ok(places.every(({mealHours}) => mealHours === 'open'));
        assert.doesNotMatch(places.map(({name}) => name).join(), /Dunkin|Starbucks|McDonald/);
    }
});

test('a vegan and a wheelchair user get six dinners that suit them, also when a price is asked about', async t => {
    const amenities = ['vegan', 'step_free'];
    const places = await suggest(t, '19:00', {amenities});
    assert.deepEqual(
        places.map(({unknowns}) => unknowns),
        Array(SUGGESTION_COUNT).fill([]),
    );
    assert.deepEqual(
        (await suggest(t, '19:00', {amenities, maxPrice: 2})).map(({name, unknowns}) => [name, ...unknowns]),
        places.map(({name}) => [name, 'Price unknown']),
    );
});

test('the few halal or kosher places come first', async t => {
    for (const need of ['halal', 'kosher']) {
        const [first] = await suggest(t, '19:00', {amenities: [need]});
        assert.equal(first.fit, 'yes', need);
    }
});
