import assert from 'node:assert/strict';
import {truncate} from 'node:fs/promises';
import {test} from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {importWorkshop, osmNode, overpass} from '../../../../test/imports';
import {readPosition} from './coordinates';
import {openFile} from './openFile';

const {db, load, save, places, empty} = await importWorkshop();

const EXPECTED = [
    {
        name: 'Crêperie “Olé”; Bar',
        lat: 40.7125,
        lng: -73.99,
        address: '1 Pier St, 2nd Floor',
        priceLevel: 2,
        cuisines: ['french'],
    },
    {name: 'Joe’s Piñata', lat: 40.72, lng: -73.9875, address: null, priceLevel: null, cuisines: []},
];

test('one table gives the same places however it was saved', async () => {
    const saving = fc.record({
        delimiter: fc.constantFrom(',', ';', '\t'),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
        decimal: fc.constantFrom('.', ','),
        encoding: fc.constantFrom(
            ['utf8', false],
            ['utf8', true],
            ['utf16le', true],
            ['utf16be', true],
            ['win1252', false],
        ),
        above: fc.constantFrom([], [['Restaurants, cafés; bars'], []]),
        header: fc.constantFrom(
            ['name', 'lat', 'lng', 'address', 'price', 'cuisine'],
            ['Business Name', 'LATITUDE', 'Longitude (WGS84)', 'Street_Address', 'Price level', ' Cuisines '],
            ['DBA', 'Y', 'X', 'ADDRESS', 'price_range', 'CUISINE DESCRIPTION'],
        ),
        price: fc.constantFrom('2', '$$', 'moderate'),
        missing: fc.constantFrom('', 'N/A', 'NULL', '-', '#REF!'),
        extra: fc.constantFrom([], ['Inspector']),
        gap: fc.constantFrom([], [[]], [['', '', '', '', '', '']]),
        quotes: fc.boolean(),
    });
    await fc.assert(
        fc.asyncProperty(
            saving,
            async ({decimal, encoding: [charset, addBOM], above, header, price, missing, extra, gap, ...style}) => {
                const number = value => String(value).replace('.', decimal);
                const [first, second] = EXPECTED.map(({name, lat, lng}) => [name, number(lat), number(lng)]);
                const rows = [
                    ...above,
                    [...header, ...extra],
                    [...first, EXPECTED[0].address, price, 'French', ...extra],
                    ...gap,
                    [...second, missing, missing, missing, ...extra],
                ];
                await empty();
                const report = await load(iconv.encode(Papa.unparse(rows, style), charset, {addBOM}));
                assert.deepEqual(await places('lat', 'lng', 'address', 'priceLevel', 'cuisines'), EXPECTED);
                assert.deepEqual([report.skipped, report.doubts], [{}, {}]);
            },
        ),
        {seed: 7, numRuns: 60},
    );
});

test('a long table loses no row between chunks, and its one accent, far down, still tells the encoding', async () => {
    const rows = Array.from(
        {length: 600},
        (_, index) => `"Place ${index}",40.${index + 100},-73.9,"${'note\r\n'.repeat(150)}"`,
    );
    const text = ['name,lat,lng,notes', ...rows, '"ZOÉ CAFÉ",40.1,-73.8,""', ''].join('\r\n');
    assert.equal((await load(iconv.encode(text, 'win1252'))).added, 601);
    assert.deepEqual((await places()).at(-1), {name: 'Zoé Café'});
});

test('a file that mixes line ends loses no row', async () => {
    const {added, skipped} = await load('name,lat,lng\r\nAlba,40.7,"-73.9"\r\nBirch,40.8,-73.9\nCedar,40.9,-73.9\r\n');
    assert.deepEqual([added, skipped], [3, {}]);
});

test('positions are read as people write them', () => {
    const spellings = [
        {lat: '37,75', lng: '−122.5'},
        {lat: '３７.７５', lng: '(122.5)'},
        {lat: '37.75° N', lng: '122.5 W'},
        {lat: `37°45'00"N`, lng: `122°30'W`},
        {position: 'POINT (-122.5 37.75)'},
        {position: '{"type": "Point", "coordinates": [-122.5, 37.75]}'},
        {position: '37,75; -122,5'},
        {lat: '2104512.3', lng: '6004511.9', position: '(37.75, -122.5)'},
        {position: '1 Pier St\n(37.75, -122.5)'},
    ];
    for (const cells of spellings) {
        assert.deepEqual(readPosition(cells), {lat: 37.75, lng: -122.5});
    }
});

test('an unusual column is asked for by name, and then used', async () => {
    const table = 'Sign,lat,lng\nAlba,40.7,-73.9\n';
    await assert.rejects(load(table), /no column for name among: Sign, lat, lng.*--column name=HEADING/);
    await assert.rejects(load(table, {columns: {name: 'Sing'}}), /no column for Sing/);
    await load(table, {columns: {name: 'sign'}});
    assert.deepEqual(await places(), [{name: 'Alba'}]);
});

test('a licence with no trade name goes by the company’s', async () => {
    await load('businessname,dbaname,lat,lng\nJOE`S DINER,,40.7,-73.9\nBH Holdings,Birch,40.8,-73.9\n');
    assert.deepEqual(await places(), [{name: 'Birch'}, {name: "Joe's Diner"}]);
});

test('in a table of inspections, the latest year says whether a place is still there', async () => {
    const visits = [
        'Alba,03/01/2024,Pass',
        'Alba,09/01/2025,Out of Business',
        'Alba,02/01/2025,Pass',
        'Birch,03/01/2021,Out of Business',
        'Birch,03/01/2026,Fail',
    ];
    const report = await load(
        ['DBA Name,Inspection Date,Results,Y,X', ...visits.map(row => `${row},41.9,-87.6`)].join('\n'),
    );
    assert.deepEqual(await places(), [{name: 'Birch'}]);
    assert.deepEqual(report.skipped, {closedDown: [3, 5, 2], repeated: [4]});
});

test('each row that is left out has its reason and its number', async () => {
    const report = await load(
        [
            'Permits',
            'name,lat,lng,status',
            'Alba,40.70,-73.9,',
            'Nan,40.71,-73.9,',
            'Cedar,40.72,-73.9,',
            ',40.7,-73.9,',
            '',
            'Null Island,0,0,',
            'Lost Sign,40.7,73.9,',
            'Gone,40.7,-73.9,Out of business',
            'Alder High School,40.7,-73.9,',
            'Alba,40.70,-73.9,',
            'Commas,40,7,-73,9,',
        ].join('\n'),
    );
    assert.equal(report.added, 3);
    assert.deepEqual(report.skipped, {
        unnamed: [6],
        noPosition: [8, 9],
        closedDown: [10],
        notFood: [11],
        repeated: [12],
        overflowing: [13],
    });
});

test('Overpass, overpass-turbo and osmium describe the same two places', async () => {
    const tags = {amenity: 'cafe', name: 'Hall'};
    const {tags: nodeTags, lat, lon} = osmNode(1, 'Alba');
    const point = {type: 'Point', coordinates: [lon, lat]};
    const polygon = {
        type: 'MultiPolygon',
        coordinates: [
            [
                [
                    [-74, 40.5],
                    [-73.5, 40.5],
                    [-73.5, 41],
                    [-74, 40.5],
                ],
            ],
        ],
    };
    const geoJson = (nodeId, wayId) =>
        JSON.stringify({
            type: 'FeatureCollection',
            features: [
                {type: 'Feature', geometry: point, properties: {...nodeId, ...nodeTags}},
                {type: 'Feature', geometry: polygon, properties: {...wayId, ...tags}},
            ],
        });

    await load(overpass(osmNode(1, 'Alba'), {type: 'way', id: 4, center: {lat: 40.75, lon: -73.75}, tags}));
    assert.deepEqual((await places('lat', 'lng', 'timeZone'))[1], {
        name: 'Hall',
        lat: 40.75,
        lng: -73.75,
        timeZone: 'America/New_York',
    });
    for (const file of [
        geoJson({'@id': 'node/1'}, {'@id': 'way/4'}),
        geoJson({'@type': 'node', '@id': 1}, {'@type': 'way', '@id': 4}),
        geoJson({'@id': 'n1'}, {'@id': 'a8'}),
    ]) {
        assert.equal((await load(file)).unchanged, 2);
        assert.deepEqual(await db('importedPlaces').orderBy('sourceId').pluck('source_id'), ['node/1', 'way/4']);
    }
});

test('a broken file changes nothing, and the message names the cause', async () => {
    const whole = overpass(osmNode(1, 'Alba'), osmNode(2, 'Birch'));
    const faults = [
        [whole.slice(0, -2), /broken or truncated/],
        [whole.replace(/}$/, ',"remark":"runtime error: Query timed out"}'), /only part of the answer.*timed out/],
        ['name,lat,lng\nAlba,40.7,-73.9\n"Birch,40.7,-73.9\n', /Row 3 opens a quote/],
        ['name,lat,lng\nAlba,40.7,-73.9\nBirch,40.', /middle of row 3/],
        ['name,lat,lng\nAlba,-122.4,37.7\n', /1 without a believable position.*\n.*swapped/],
        ['name,lat,lng\nAlba,-73.9,40.7\n', /look swapped/],
        ['name,lat,lng\nAlba,-0.12,51.5\n', /look swapped/],
        ['{"features": [{"type": "Feature", "properties": {"dba": "Alba"}}]}', /download the CSV/],
        ['<html><body>429</body></html>', /web page/],
        ['<?xml version="1.0"?><osm version="0.6">', /osmium tags-filter .*\n.*osmium export/],
        ['{"places": []}', /no Overpass "elements"/],
        ['', /empty/],
    ];
    for (const [content, cause] of faults) {
        await assert.rejects(load(content), cause);
    }
    await assert.rejects(load('', {name: 'my city.osm.pbf'}), /osmium tags-filter '.*my city\.osm\.pbf' nwr/);
    const huge = await save('name,lat,lng\n');
    // The file is sparse, so it takes no room.
    await truncate(huge, 2_000_000_001);
    await assert.rejects(openFile(huge, {}), /over 2 GB.*--encoding/);
    assert.deepEqual([await places(), await db('areas')], [[], []]);
});
