import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {boxCenter, metersBetween} from '@sevenish/contract';
import {countBy, mapValues, sortBy, sum} from 'es-toolkit';
import {importFile} from '../../server/src/features/imports/importService';
import {classifyFoodPlace} from '../../server/src/features/imports/normalisers/eligibility';
import {addPerson} from '../../server/test/people';
import {startTestServer} from '../../server/test/server';

const dataFile = name => join(process.env.DATA_FOLDER, name);

const server = await startTestServer();
after(server.stop);
const diner = await addPerson(server);

async function importAll(name, area) {
    const report = await importFile(server.context, dataFile(name), {area, now: server.clock.now()});
    const skipped = mapValues(report.skipped, rows => rows.length);
    const {added, updated, unchanged, merged, held, doubtful} = report;
    assert.equal(sum([added, updated, unchanged, merged, held, doubtful, ...Object.values(skipped)]), report.rows);
    return {...report, skipped};
}

async function searchAll(input) {
    const found = [];
    let cursor;
    do {
        const page = await diner.call('searchRestaurants', {...input, cursor, limit: 200});
        found.push(...page.items.map(place => place.id));
        cursor = page.nextCursor;
    } while (cursor);
    return found;
}

test('Brooklyn’s 746 named places are listed nearest first, and each can be found, filtered and opened', async () => {
    const {rows, added, skipped} = await importAll('brooklyn.overpass.json', 'Brooklyn');
    assert.deepEqual([rows, added, skipped], [748, 746, {unnamed: 2}]);

    const [{bbox}] = (await diner.call('listAreas', {q: 'Brooklyn'})).items;
    const nearestFirst = sortBy(await server.db('restaurants'), [place => metersBetween(boxCenter(bbox), place), 'id']);
    const idsWhere = wanted => nearestFirst.filter(wanted).map(place => place.id);
    assert.deepEqual(await searchAll({bbox}), idsWhere(Boolean));
    assert.deepEqual(
        await searchAll({bbox, cuisine: ['pizza'], amenities: ['outdoor_seating']}),
        idsWhere(place => place.cuisines.includes('pizza') && place.amenities.includes('outdoor_seating')),
    );
    for (const {id, name} of nearestFirst) {
        assert.ok((await searchAll({bbox, q: name})).includes(id), name);
        assert.equal((await diner.call('getRestaurant', {id})).timeZone, 'America/New_York');
    }
    assert.equal((await importAll('brooklyn.overpass.json', 'Brooklyn')).unchanged, 746);
});

test('San Francisco imports from osmium and then from the city’s list, with every row accounted for', async () => {
    const osm = await importAll('san-francisco.osmium.geojson', 'San Francisco');
    assert.deepEqual([osm.rows, osm.added, osm.skipped], [1325, 1298, {unnamed: 12, closedDown: 2, notFood: 13}]);

    const city = await importAll('san-francisco-inspections.csv', 'San Francisco');
    assert.equal(city.rows, 6359);
    const both = await server.db('restaurants').where({name: 'Tropisueño'}).orderBy('status').pluck('status');
    assert.deepEqual(both, ['live']);
    assert.ok(city.merged > city.held, `${city.merged} merged, ${city.held} held`);
    assert.equal(
        (await importAll('san-francisco-inspections.csv', 'San Francisco')).unchanged,
        city.added + city.merged + city.held + city.doubtful,
    );
});

for (const [file, rows, atLeast] of [
    ['overture-placer.parquet', 27096, 1800],
    ['overture-us-sample.parquet', 3425, 500],
]) {
    test(`${file} gives its food places, without the doubtful, and nothing more the second time`, async () => {
        const first = await importAll(file, file);
        assert.equal(first.rows, rows);
        assert.ok(first.added >= atLeast && first.skipped.unconfirmed > 0 && !first.skipped.noPosition);
        assert.equal((await importAll(file, file)).unchanged, first.added + first.merged + first.held);
    });
}

test('no real food place would be skipped for its name, were it in a table', async () => {
    const names = await server.db('restaurants').where({source: 'osm'}).pluck('name');
    assert.deepEqual(
        countBy(names, name => classifyFoodPlace({name}, false)),
        {yes: 2036, perhaps: 8},
    );
});
