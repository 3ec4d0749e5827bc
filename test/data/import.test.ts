import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {boxCenter, metersBetween} from '@sevenish/contract';
import {countBy, mapValues, range, sortBy, sum} from 'es-toolkit';
import {importFile} from '../../server/src/features/imports/importService';
import {classifyFoodPlace} from '../../server/src/features/imports/normalisers/eligibility';
import {readHours} from '../../server/src/features/imports/normalisers/hours';
import {addPerson} from '../../server/test/people';
import {startTestServer} from '../../server/test/server';

const WEEK_MINUTES = 7 * 24 * 60;
const dataFile = name => join(process.env.DATA_FOLDER, name);

const server = await startTestServer();
after(server.stop);
const diner = await addPerson(server);

async function importAll(name, area) {
    const report = await importFile(server.context, dataFile(name), {area, now: server.clock.now()});
    const skipped = mapValues(report.skipped, rows => rows.length);
    const {added, updated, unchanged, held, doubtful} = report;
    assert.equal(sum([added, updated, unchanged, held, doubtful, ...Object.values(skipped)]), report.rows);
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
    assert.deepEqual(both, ['live', 'pending']);
    assert.equal(
        (await importAll('san-francisco-inspections.csv', 'San Francisco')).unchanged,
        city.added + city.held + city.doubtful,
    );
});

test('no real food place would be skipped for its name, were it in a table', async () => {
    const names = await server.db('restaurants').where({source: 'osm'}).pluck('name');
    assert.deepEqual(
        countBy(names, name => classifyFoodPlace({name}, false)),
        {yes: 2036, perhaps: 8},
    );
});

test('real weeks match the reference reading, except where that misreads the tagger', () => {
    const minutesOf = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
    const openMinutes = spans =>
        String(sortBy([...new Set(spans.flatMap(span => range(...span)).map(m => m % WEEK_MINUTES))], [Number]));
    const ours = text =>
        readHours(text).map(({weekday, opens, closes}) => {
            const midnight = ((weekday + 6) % 7) * 1440;
            return [midnight + minutesOf(opens), midnight + minutesOf(closes) + (closes <= opens ? 1440 : 0)];
        });

    const lines = readFileSync(dataFile('opening-hours.jsonl'), 'utf8').trim().split('\n');
    const weeks = lines.map(line => JSON.parse(line)).filter(week => week.open);
    const different = weeks.filter(({hours, open}) => openMinutes(ours(hours)) !== openMinutes(open));
    assert.equal(weeks.length, 821);
    // The reference applies the lone evening span to all seven days; it is Thursday's second sitting.
    assert.deepEqual(
        different.map(week => week.hours),
        ['Mo-We 17:00-20:45; Th 11:30-14:30; 17:00-20:45; Fr-Sa 11:30-14:30, 17:00-21:30'],
    );
});
