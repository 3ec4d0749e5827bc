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
const FILES = {Brooklyn: 'brooklyn.overpass.json', 'San Francisco': 'san-francisco.osmium.geojson'};
for (const [area, file] of Object.entries(FILES)) {
    await importFile(server.context, join(process.env.DATA_FOLDER, file), {area, now: server.clock.now()});
}

const PARK_SLOPE = nearbySearchBox({lat: 40.6745, lng: -73.981});
const UNION_SQUARE = nearbySearchBox({lat: 37.788, lng: -122.4075});

async function suggest(t, time, needs, bbox = PARK_SLOPE) {
    const {items} = await diner.call('getGroupSuggestions', {date: '2026-06-19', time, bbox, needs});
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

test('where most hours are unknown, breakfast is still breakfast, and 1 AM starts with what is open', async t => {
    const breakfasts = await suggest(t, '09:00', undefined, UNION_SQUARE);
    assert.doesNotMatch(breakfasts.map(({name}) => name).join(), /Ramen|Steak|Sushi/);
    const late = await suggest(t, '01:00', {amenities: ['vegan', 'step_free']}, UNION_SQUARE);
    assert.ok(late.slice(0, 3).every(({mealHours}) => mealHours === 'open'));
    assert.deepEqual([breakfasts.length, late.length], [SUGGESTION_COUNT, SUGGESTION_COUNT]);
});
