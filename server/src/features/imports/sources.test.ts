import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pick, pickBy, range} from 'es-toolkit';
import {importWorkshop, osmNode, overpass} from '../../../test/imports';
import {updatePlace} from '../places/editing/editQueries';
import {describeReport} from './report';

const {db, load, places, empty} = await importWorkshop();

const counts = report => pickBy(pick(report, ['added', 'updated', 'unchanged', 'merged', 'held']), Boolean);
const table = (...rows) =>
    ['lng,name,lat,address,phone,price,status', ...rows.map(row => `-73.99,${row},,,,`), ''].join('\n');
const reported = () => db('reports').orderBy('copyText').pluck('copy_text');
const statusOf = async name => (await db('restaurants').where({name}).first()).status;

const map = (tags = {}) =>
    overpass(
        osmNode(1, 'Alba', {'addr:full': '12 Pier Street', wheelchair: 'yes', ...tags}, 40.7),
        osmNode(2, 'Birch'),
    );
const guide = (price = 2) =>
    `name,lat,lng,address,price,wheelchair,wifi\nALBA CAFE,40.7002,-73.99,12 PIER ST,${price},no,yes\n`;

test('two sources make one place, field by field, in either order, and neither changes it again', async () => {
    for (const files of [
        [map(), guide()],
        [guide(), map()],
    ]) {
        await empty();
        await load(files[0]);
        assert.equal((await load(files[1])).merged, 1);
        assert.deepEqual(await places('lat', 'address', 'priceLevel', 'amenities').then(([alba]) => alba), {
            name: 'Alba',
            lat: 40.7,
            address: '12 Pier Street',
            priceLevel: 2,
            amenities: ['step_free', 'wifi'],
        });
        const before = await db('restaurants').orderBy('id');
        for (const file of files) {
            assert.deepEqual(Object.keys(counts(await load(file))), ['unchanged']);
        }
        assert.deepEqual([before.length, await db('restaurants').orderBy('id')], [2, before]);
    }
});

test('each source changes and erases only what it gave, and none undoes a person’s edit', async () => {
    const alba = async () => (await places('address', 'priceLevel'))[0];
    await load(map());
    await load(guide());
    await load(guide(3));
    await load(map({'addr:full': undefined}));
    assert.deepEqual(await alba(), {name: 'Alba', address: null, priceLevel: 3});

    const [{id}] = await places('id');
    await db.transaction(trx =>
        updatePlace({features: []}, trx, id, {address: '14 Pier St', priceLevel: null}, 'diner'),
    );
    await load(map({name: 'Alba Nuova'}));
    await load(guide(4));
    assert.deepEqual(await alba(), {name: 'Alba Nuova', address: '14 Pier St', priceLevel: null});
});

const BAKERY = [
    'COBS BREAD,40.7,494 Big Bay Point Road,(705) 555-0142',
    'COBS Bread Bakery Big Bay Point,40.7006,Unit 4 - 494 Big Bay Point Road,+1 705 555 0142',
];
const BRANCHES = ['Starbucks,40.7,100 Pier St,212 555 0101', 'Starbucks,40.7,120 Pier St,212 555 0102'];

for (const [title, rows, expected] of [
    ['a name with words added, at one address with one phone, is one place', BAKERY, 1],
    ['namesakes with different house numbers and phones are two places, however close', BRANCHES, 2],
]) {
    test(`${title}, in one file or two`, async () => {
        for (const files of [[rows], rows.map(row => [row])]) {
            await empty();
            for (const [index, file] of files.entries()) {
                await load(table(...file), {name: ['permits.csv', 'guide.csv'][index]});
            }
            const stored = await db('restaurants').select('status', 'possibleDuplicateOf');
            assert.deepEqual(stored, Array(expected).fill({status: 'live', possibleDuplicateOf: null}));
            assert.deepEqual(counts(await load(table(...files[0]), {name: 'permits.csv'})), {
                unchanged: files[0].length,
            });
        }
    });
}

test('of two branches beside a place with no address, only the nearer is that place', async () => {
    await load(overpass(osmNode(1, 'Starbucks', {}, 40.7)));
    const report = await load(
        table('Starbucks,40.6997,100 Pier St,212 555 0101', 'Starbucks,40.7001,120 Pier St,212 555 0102'),
    );
    assert.deepEqual(counts(report), {added: 1, merged: 1});
    assert.deepEqual(await places('source', 'address'), [
        {name: 'Starbucks', source: 'table:places', address: '100 Pier St'},
        {name: 'Starbucks', source: 'osm', address: '120 Pier St'},
    ]);
});

test('a table that repeats only a little of another is a source of its own', async () => {
    const files = {
        'permits.csv': table('Alba,40.7,12 Pier St,,1', 'Birch,40.71,1 Elm St', 'Cedar,40.72'),
        'guide.csv': table('Alba,40.7,12 Pier St,,3', 'Birch,40.71,9 Dock Rd', 'Dune,40.73'),
    };
    const outcomes = [];
    for (const name of ['permits.csv', 'guide.csv', 'permits.csv', 'guide.csv']) {
        outcomes.push(counts(await load(files[name], {name})));
    }
    assert.deepEqual(outcomes, [{added: 3}, {added: 1, merged: 1, held: 1}, {unchanged: 3}, {unchanged: 3}]);
    assert.deepEqual([(await places('priceLevel'))[0].priceLevel, await reported()], [1, []]);
});

test('tables whose file names differ by a number are two sources, unless one repeats the other', async () => {
    const stalls = (name, lat) =>
        ['id,name,lat,lng', ...range(12).map(n => `${n},${name},${lat + n / 100},-73.99`)].join('\n');
    await load(stalls('Alba', 40.7), {name: 'list1.csv'});
    assert.deepEqual(counts(await load(stalls('Birch', 40.7001), {name: 'list2.csv'})), {added: 12});
    assert.deepEqual(counts(await load(stalls('Alba', 40.7), {name: 'list3.csv'})), {unchanged: 12});
    assert.deepEqual(counts(await load(stalls('Cedar', 40.7), {name: '2027-02 list1 (2).csv'})), {updated: 12});
});

test('one file’s two branches at either end of a mall stay two', async () => {
    const tags = {'addr:full': '1 Mall Way'};
    const report = await load(overpass(osmNode(1, 'Starbucks', tags, 40.7), osmNode(2, 'Starbucks', tags, 40.7007)));
    assert.deepEqual(counts(report), {added: 2});
});

test('a doubtful match waits for a moderator, once, and so does a sure one with a hidden place', async () => {
    await load(map());
    const [alba, birch] = await places('id');
    await db.transaction(trx => updatePlace({features: []}, trx, birch.id, {status: 'hidden'}));
    const permits = table('Alba,40.7001,3 Dock Rd', 'Birch,40.72');
    assert.deepEqual([counts(await load(permits)), counts(await load(permits))], [{held: 2}, {unchanged: 2}]);
    const held = await db('restaurants').where({status: 'pending'}).orderBy('name').pluck('possible_duplicate_of');
    assert.deepEqual(held, [alba.id, birch.id]);
});

test('a place is reported only when the last of its sources drops it', async () => {
    await load(map());
    await load(table('Alba,40.7', 'Cedar,40.9'));
    assert.deepEqual((await load(overpass(osmNode(2, 'Birch')))).departed, {});
    assert.deepEqual(await reported(), []);
    assert.deepEqual((await load(table('Cedar,40.9'))).departed, {absent: ['Alba']});
    await load(map());
    assert.deepEqual(await reported(), []);
});

test('a lesser source that calls a place closed has it reported, and a better one has it hidden', async () => {
    await load(table('Alba,40.7'));
    await load(map());
    await load(table('Alba,40.7,,,,closed'));
    assert.deepEqual([await statusOf('Alba'), await reported()], ['live', ['Alba\n12 Pier Street']]);
    await load(table('Alba,40.7'));
    await load(map({disused: 'yes'}));
    assert.deepEqual([await statusOf('Alba'), await reported()], ['hidden', []]);
});

test('a source is heard, once, on a closed place that it never listed as open', async () => {
    await load(map());
    const permits = table('Alba,40.7,,,,closed', 'Birch,40.7207,,,,closed');
    assert.deepEqual([(await load(permits)).departed, (await load(permits)).departed], [{closedDown: ['Alba']}, {}]);
    assert.equal(await statusOf('Alba'), 'live');

    await empty();
    await load(table('Alba,40.7'));
    assert.deepEqual((await load(map({disused: 'yes'}))).departed, {hidden: ['Alba']});
    assert.equal(await statusOf('Alba'), 'hidden');
});

test('a place with two permits stays open while either does', async () => {
    const permits = status => table(`Alba,40.7,12 Pier St,,,${status}`, 'Alba Inc,40.7001,12 Pier Street');
    assert.deepEqual(counts(await load(permits('open'))), {added: 1, merged: 1});
    assert.deepEqual((await load(permits('closed'))).departed, {});
    assert.equal(await statusOf('Alba'), 'live');
});

test('a table may span several towns, but a lone row far from all others is skipped, as are lost signs', async () => {
    const town = (name, count, lat, lng = -74) => range(count).map(n => `${name} ${n},${lat + n / 5000},${lng}`);
    const rows = [...town('Alba', 84, 40.7), ...town('Birch', 23, 42.95), ...town('Cedar', 23, 44.3)];
    const report = await load(['name,lat,lng', 'Lone,34,-100', ...town('Dune', 2, 40.7, 74), ...rows].join('\n'));
    assert.deepEqual([report.added, report.skipped], [130, {noPosition: [2, 3, 4]}]);
    assert.match(describeReport(report).join('\n'), /spans several towns/);
    assert.doesNotMatch(describeReport(await load(map())).join('\n'), /several towns/);
});
