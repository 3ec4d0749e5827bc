import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {boxContains} from '@sevenish/contract';
import fc from 'fast-check';
import {eventually} from '../../../test/eventually';
import {importWorkshop, osmNode, overpass} from '../../../test/imports';
import {updatePlace} from '../places/editing/editQueries';

const {db, url, load, save, places, empty} = await importWorkshop();

const counts = ({added, updated, unchanged, merged}) => [added, updated, unchanged, merged];
const table = (...rows) => ['id,name,lat,lng', ...rows.map(row => `${row},-73.99`), ''].join('\n');

async function edit(name, changes) {
    const {id} = await db('restaurants').where({name}).first();
    await db.transaction(trx => updatePlace({features: []}, trx, id, changes));
}

function admin(...words) {
    const env = {...process.env, DATABASE_URL: url};
    return promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/src/admin/main.ts', ...words], {env});
}

test('importing again changes only what changed at the source, and each place keeps its id', async () => {
    await load(overpass(osmNode(1, 'Alba'), osmNode(2, 'Birch'), osmNode(3, 'Cedar')));
    const before = await places('id');
    const report = await load(overpass(osmNode(1, 'Alba'), osmNode(2, 'Birch Hall'), osmNode(4, 'Dune')));
    assert.deepEqual(counts(report), [1, 1, 1, 0]);
    assert.deepEqual((await places('id')).slice(0, 3), [before[0], {...before[1], name: 'Birch Hall'}, before[2]]);
});

test('a person’s edits outlast an import, and a hidden place stays hidden, even with no ids', async () => {
    const file = cuisine => `name,lat,lng,cuisine\nAlba,40.7,-73.9,${cuisine}\nBirch,40.8,-73.9,${cuisine}\n`;
    await load(file('thai'));
    await edit('Alba', {name: 'Alba Nuova', lat: 40.75});
    await edit('Birch', {status: 'hidden'});
    await load(file('pizza'));
    assert.deepEqual(await places('lat', 'status', 'cuisines'), [
        {name: 'Alba Nuova', lat: 40.75, status: 'live', cuisines: ['pizza']},
        {name: 'Birch', lat: 40.8, status: 'hidden', cuisines: ['pizza']},
    ]);
});

test('a namesake from another source is merged, once, and a branch is not', async () => {
    await load(overpass(osmNode(1, 'Joe’s Café', {}, 40.7)));
    const permits = table('1,JOES CAFE,40.70027', '2,JOES CAFE,40.701');
    assert.deepEqual(counts(await load(permits)), [1, 0, 0, 1]);
    assert.deepEqual(counts(await load(permits)), [0, 0, 2, 0]);
    const [original, branch, ...others] = await db('restaurants').orderBy('lat');
    assert.deepEqual([original.name, original.lat, others], ['Joe’s Café', 40.7, []]);
    assert.deepEqual([branch.status, branch.possibleDuplicateOf], ['live', null]);
});

test('a permit’s way of writing a name is a namesake too, and rewording it at the source adds nothing', async () => {
    await load(overpass(osmNode(1, 'Joe’s Pizza', {}, 40.7), osmNode(2, 'Sam’s Tavern', {}, 40.71)));
    const permits = name => `name,lat,lng\n"${name}",40.6997,-73.9902\nSAMS GRILL,40.71,-73.99\n`;
    assert.deepEqual(counts(await load(permits("JOE'S PIZZA, INC."))), [1, 0, 0, 1]);
    assert.deepEqual(counts(await load(permits("JOE'S PIZZA #2"))), [0, 0, 2, 0]);
});

test('namesakes are found across the date line, within a file and between files', async () => {
    const at = (id, name, lon) => ({...osmNode(id, name, {}, -16.8), lon});
    const {doubts} = await load(overpass(at(1, 'Alba', -179.9999), at(2, 'The Alba', 179.9999), at(3, 'Birch', 180)));
    assert.deepEqual(doubts, {twin: [2]});
    assert.deepEqual(counts(await load('name,lat,lng\nBirch Ltd,-16.8,-179.9999\n')), [0, 0, 0, 1]);
});

test('namesakes within one file are both listed, and one is flagged', async () => {
    const file = overpass(osmNode(1, 'Alba', {}, 40.7), osmNode(2, 'Alba', {}, 40.7002));
    assert.deepEqual((await load(file)).doubts, {twin: [2]});
    const [first, second] = await places('id', 'status', 'possibleDuplicateOf');
    assert.deepEqual([first.status, second.status, second.possibleDuplicateOf], ['live', 'live', first.id]);
    assert.deepEqual(counts(await load(file)), [0, 0, 2, 0]);
});

test('a point that was redrawn as a building is the same place', async () => {
    await load(overpass(osmNode(1, 'Alba', {}, 40.7)));
    assert.deepEqual(counts(await load(overpass({...osmNode(9, 'Alba', {}, 40.7001), type: 'way'}))), [0, 1, 0, 0]);
});

test('a table is known under a new file name, and another table’s equal ids overwrite nothing', async () => {
    await load(table('001,Alba,40.7', '2.0,Birch,40.8'), {name: 'permits.csv'});
    assert.deepEqual(counts(await load(table('1,Alba,40.7', '2,Birch Hall,40.8'), {name: 'march.csv'})), [0, 1, 1, 0]);
    assert.deepEqual(counts(await load(table('1,Cedar,40.7'), {name: 'carts.csv'})), [1, 0, 0, 0]);
});

test('ids that a spreadsheet rounded don’t turn a place into its neighbour', async () => {
    await load(table('1.23E+11,Alba,40.7'));
    assert.deepEqual(counts(await load(table('1.23E+11,Birch,40.7001'))), [1, 0, 0, 0]);
});

test('a table erases a detail with an empty cell, but not by having no column for it', async () => {
    const full = 'name,lat,lng,address,cuisine,price,hours,wifi\nAlba,40.7,-73.9,1 Pier St,thai,2,Mo 10:00-14:00,yes\n';
    const details = () => places('address', 'cuisines', 'priceLevel', 'hours', 'amenities');
    await load(full, {name: 'guide.csv'});
    const [before] = await details();
    assert.deepEqual(counts(await load('name,lat,lng\nAlba,40.7,-73.9\n', {name: 'permits.csv'})), [0, 0, 1, 0]);
    await load('name,lat,lng,price\nAlba,40.7,-73.9,\n');
    assert.deepEqual(await details(), [{...before, priceLevel: null}]);
});

test('a table gives facts and contacts, and the summary counts those that can’t be read', async () => {
    const rows = [
        'Name,Lat,Lng,Phone Number,Web address,Wheelchair accessible,Cash only,Last checked',
        'Alba,40.7,-73.9,(718) 555-0123,www.alba.example,No,Yes,2024-11-05',
        'Birch,40.71,-73.9,call us,ftp://birch.example,ask,,someday',
    ];
    const {doubts} = await load(rows.join('\n'));
    assert.deepEqual(await places('contactPhone', 'website', 'lacks', 'checkedOn'), [
        {
            name: 'Alba',
            contactPhone: '+17185550123',
            website: 'https://www.alba.example',
            lacks: ['cards', 'step_free'],
            checkedOn: '2024-11-05',
        },
        {name: 'Birch', contactPhone: null, website: null, lacks: [], checkedOn: null},
    ]);
    assert.deepEqual(doubts, {phone: [3], website: [3], checked: [3], fact: [3]});
});

test('with no ids, a corrected position moves the place at that address, and a new branch is added', async () => {
    const list = (...rows) => ['name,address,lat,lng', ...rows.map(row => `Alba,${row},-73.9`)].join('\n');
    await load(list('1 Pier St,40.7'));
    const [{id}] = await places('id');
    assert.deepEqual(counts(await load(list('9 Elm St,40.72', '1 PIER ST.,40.71'))), [1, 1, 0, 0]);
    assert.deepEqual((await places('id', 'lat'))[0], {name: 'Alba', id, lat: 40.71});
});

test('another city’s file does not stretch an area across the country', async () => {
    await load(table('1,Alba,40.7'));
    const areas = await db('areas');
    await assert.rejects(load('name,lat,lng\nBirch,37.7,-122.4\n'), /far from Alder.*--area/);
    assert.deepEqual([await places(), await db('areas')], [[{name: 'Alba'}], areas]);
});

test('a place that is named like a shop waits for a moderator, whose decision lasts', async () => {
    const permits = table('1,ELM MARKET,40.7', '2,PIER MARKET,40.71', '3,ELM FOOD MART,40.72');
    const {added, doubtful, skipped} = await load(permits);
    assert.deepEqual([added, doubtful, skipped], [0, 2, {notFood: [4]}]);
    await edit('Pier Market', {status: 'live'});
    assert.deepEqual(counts(await load(permits)), [0, 0, 2, 0]);
    assert.deepEqual(await places('status'), [
        {name: 'Elm Market', status: 'pending'},
        {name: 'Pier Market', status: 'live'},
    ]);
});

test('a closing date that a spreadsheet saved as a number counts, and an unclear one is pointed out', async () => {
    const {skipped, doubts} = await load('name,lat,lng,Date closed\nAlba,40.7,-73.9,45838\nBirch,40.8,-73.9,24/06/25');
    assert.deepEqual([skipped, doubts], [{closedDown: [2]}, {date: [3]}]);
});

test('GeoJSON from a converter may quote its numbers and spell its types loosely', async () => {
    const feature = (name, ...coordinates) => ({
        type: 'feature',
        geometry: {coordinates},
        properties: {amenity: 'cafe', name},
    });
    await load(JSON.stringify({features: [feature('Alba', '-73.9', '40.7'), feature('Birch', '', '40.7'), 7, null]}));
    assert.deepEqual(await places('lat', 'lng'), [{name: 'Alba', lat: 40.7, lng: -73.9}]);
});

test('a table that is shuffled and renumbered adds and changes nothing', async () => {
    const row = fc
        .tuple(fc.constantFrom('Alba', 'Birch'), fc.integer({min: 0, max: 9}))
        .map(([name, step]) => `${name},40.700${step}`);
    const numbered = rows => table(...rows.map((text, index) => `${index + 1},${text}`));
    const orders = fc
        .uniqueArray(row, {minLength: 1})
        .chain(rows => fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, {minLength: rows.length})));
    await fc.assert(
        fc.asyncProperty(orders, async ([rows, shuffled]) => {
            await empty();
            await load(numbered(rows));
            assert.deepEqual(counts(await load(numbered(shuffled))), [0, 0, rows.length, 0]);
        }),
        {seed: 7, numRuns: 20},
    );
});

test('the area is made round its places and grows with them, also across the date line', async () => {
    const at = (id, lon) => ({...osmNode(id, `Place ${id}`, {}, -16.8), lon});
    await load(overpass(at(1, 179.95)));
    await load(overpass(at(2, -179.95)), {area: 'ALDER'});
    const [area, ...others] = await db('areas');
    assert.deepEqual([area.name, area.timeZone, others], ['Alder', 'Pacific/Fiji', []]);
    assert.deepEqual(
        [179.95, -179.95, 0].map(lng => boxContains(area.bbox, {lat: -16.8, lng})),
        [true, true, false],
    );
});

test('the command prints a summary, and a dry run changes nothing', async () => {
    const {stdout} = await admin(
        'import',
        await save(overpass(osmNode(1, 'Alba'), osmNode(2, ''))),
        '--area',
        'Alder',
        '--dry-run',
    );
    assert.match(stdout, /1 added\n.*0 updated\n.*0 unchanged\n[^]*1 without a name \(row 2\)\n.*dry run/);
    assert.deepEqual([await places(), await db('areas')], [[], []]);
});

test('an interrupt in the middle of writing changes nothing', async () => {
    const blocker = await db.transaction();
    await blocker.raw('lock imported_places in share mode');
    const running = admin('import', await save(overpass(osmNode(1, 'Alba'))), '--area', 'Alder');
    await eventually(() =>
        db('pg_stat_activity').whereRaw(`datname = current_database() and wait_event_type = 'Lock'`).first(),
    );
    running.child.kill('SIGINT');
    await assert.rejects(running, {code: 130, stderr: 'Interrupted. Nothing was changed.\n'});
    await blocker.rollback();
    assert.deepEqual(counts(await load(overpass(osmNode(1, 'Alba')))), [1, 0, 0, 0]);
});
