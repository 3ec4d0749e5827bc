import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mapValues} from 'es-toolkit';
import {parquetWriteBuffer} from 'hyparquet-writer';
import Papa from 'papaparse';
import {importWorkshop, osmNode, overpass} from '../../../../test/imports';
import {describeReport} from '../report';

const {db, load, places, empty} = await importWorkshop();

const ALBA = {
    id: 'a1',
    name: 'Alba',
    category: 'thai_restaurant',
    confidence: 0.9,
    address: '12 Pier St',
    phone: '+12125550101',
    website: 'https://alba.example/',
    lon: -73.99,
    lat: 40.7,
};
const DENTIST = {...ALBA, id: 'd1'.repeat(16), name: 'Harbor Dental', category: 'dentist'};

const nested = ({id, name, category, confidence, address, phone, website}) => ({
    id,
    names: {primary: name, common: null},
    categories: {primary: category, alternate: ['caterer']},
    confidence,
    addresses: [{freeform: address, locality: 'Alder'}],
    phones: [phone],
    websites: [website],
});
const newSchema = row => ({
    ...nested(row),
    categories: undefined,
    taxonomy: {primary: row.category, hierarchy: [row.category]},
    operating_status: row.status ?? 'open',
});
const asStrings = row => mapValues(nested(row), value => (typeof value === 'object' ? JSON.stringify(value) : value));

const features = (rows, toProperties) =>
    rows.map(row => ({
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [row.lon, row.lat]},
        properties: toProperties(row),
    }));
const collection = (...given) => JSON.stringify({type: 'FeatureCollection', features: features(...given)});
const lines = (items, before = '') => items.map(item => `${before}${JSON.stringify(item)}\r\n`).join('');

function parquet(rows) {
    const columnData = Object.keys(rows[0]).map(name => ({name, data: rows.map(row => row[name])}));
    return Buffer.from(parquetWriteBuffer({columnData, rowGroupSize: 1}));
}

function withWkb({lon, lat, ...row}) {
    const point = Buffer.from(new Float64Array([lon, lat]).buffer);
    return {...row, geometry: new Uint8Array([1, 1, 0, 0, 0, ...point])};
}

test('every form of Overture’s places gives the same place, which each other form then knows', async () => {
    const rows = [DENTIST, ALBA];
    const forms = [
        collection(rows, nested),
        collection(rows, newSchema),
        collection(rows, asStrings),
        collection(rows, row => row),
        lines(features(rows, nested)),
        lines(features(rows, newSchema), '\x1e'),
        lines(rows).replaceAll('\n', ''),
        JSON.stringify(rows),
        parquet(rows),
        parquet(rows.map(withWkb)),
        parquet(rows.map(row => ({...asStrings(row), 'bbox.xmin': row.lon, 'bbox.ymin': row.lat}))),
        Papa.unparse(rows),
    ];
    for (const [index, form] of forms.entries()) {
        await empty();
        assert.equal((await load(form)).skipped.notFood.length, 1, `form ${index}`);
        assert.deepEqual(await places('lat', 'lng', 'address', 'cuisines', 'contactPhone', 'website', 'source'), [
            {
                name: 'Alba',
                lat: 40.7,
                lng: -73.99,
                address: '12 Pier St',
                cuisines: ['thai'],
                contactPhone: '+12125550101',
                website: 'https://alba.example/',
                source: 'overture',
            },
        ]);
        assert.equal((await load(forms[0])).unchanged, 1);
    }
});

test('what is closed or doubtful is skipped and counted, and a place that has closed since is hidden', async () => {
    await load(collection([ALBA], newSchema));
    const rows = [
        {status: 'permanently_closed'},
        {status: 'temporarily_closed'},
        {confidence: 0.4},
        {confidence: null},
    ];
    const named = rows.map((row, n) => ({...ALBA, id: `a${n + 1}`, lat: 40.7 + n / 100, ...row}));
    const report = await load(collection(named, newSchema));
    assert.deepEqual(report.skipped, {closedDown: [1], paused: [2], unconfirmed: [3]});
    assert.match(describeReport(report).join('\n'), /3 skipped\n.*1 closed down.*\n.*1 closed for now.*\n.*1 doubtful/);
    assert.deepEqual(await db('restaurants').orderBy('lat').pluck('status'), ['hidden', 'live']);
});

test('an ordinary table with a category and a confidence is not taken for Overture’s', async () => {
    await load('id,name,lat,lng,category,confidence\n1,Alba,40.7,-73.99,Full service,0.4\n');
    assert.deepEqual(await places('source'), [{name: 'Alba', source: 'table:places'}]);
});

test('a card credits each source that gave it something', async () => {
    const credits = async () => {
        const {fromOsm, fromOverture} = JSON.parse((await db('searchRows').first()).card);
        return [fromOsm, fromOverture];
    };
    await load(overpass(osmNode(1, 'Alba', {}, 40.7)));
    assert.deepEqual(await credits(), [true, undefined]);
    await load(parquet([ALBA]));
    assert.deepEqual(await credits(), [true, true]);
    await empty();
    await load(parquet([ALBA]));
    assert.deepEqual(await credits(), [false, true]);
});

test('a broken file changes nothing, and the message names the cause', async () => {
    const whole = parquet([ALBA, {...ALBA, id: 'a2', lat: 40.8}]);
    const faults = [
        [whole.subarray(0, -20), /Parquet is broken or truncated/],
        [Buffer.from(whole).fill(0xff, 4, 60), /Parquet is broken or truncated/],
        [lines(features([ALBA, ALBA], nested)).slice(0, -20), /broken or truncated \(line 2\)/],
        [parquet([{name: 'Alba', height: 12}]), /Overture’s places.*name, height/],
        [parquet([DENTIST]), /1 not a food place \(row 1\)$/],
    ];
    for (const [content, cause] of faults) {
        await assert.rejects(load(content), {message: cause});
    }
    assert.deepEqual([await places(), await db('areas')], [[], []]);
});

test('a file may open with a row that has no name or category, and a name in brackets is no list', async () => {
    const bare = features([ALBA], () => ({confidence: 0.3, sources: []}));
    await load(lines([...bare, ...features([{...ALBA, name: '[B] Bar [NYC]'}], nested)]));
    assert.deepEqual(await places('source'), [{name: '[B] Bar [NYC]', source: 'overture'}]);
});
