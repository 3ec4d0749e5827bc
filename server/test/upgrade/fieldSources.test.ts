import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, test} from 'node:test';
import {recordingPath} from '../../../test/upgrade/recording';
import {importFile} from '../../src/features/imports';
import {sourceOf} from '../../src/features/places';
import {importWorkshop} from '../imports';
import {startUpgradedServer} from './upgradedServer';

const server = await startUpgradedServer('1.0.0');
const {save} = await importWorkshop();
after(server.stop);

const stored = name => server.db('restaurants').where({name}).first();
const load = async content =>
    importFile(server.context, await save(content), {area: 'Testville', now: server.clock.now()});

test('what people edited or added stays theirs, and the rest still follows its import', async () => {
    const before = await stored('Night Owl Noodles');
    assert.deepEqual(
        ['address', 'name'].map(field => sourceOf(before, field)),
        ['staff', 'osm'],
    );

    const file = JSON.parse(await readFile(recordingPath('1.0.0', 'places.json'), 'utf8'));
    file.elements.forEach(({tags}) => (tags['addr:full'] = '5 New Road'));
    await load(JSON.stringify(file));
    const {merged} = await load('name,lat,lng,price,outdoor seating\nForno Nove,40.7063,-73.95,4,yes\n');

    assert.equal((await stored('Night Owl Noodles')).address, before.address);
    assert.equal((await stored('Zest')).address, '5 New Road');
    assert.equal((await stored('Shuttered Grill')).status, 'hidden');
    const {priceLevel, amenities} = await stored('Forno Nove');
    assert.deepEqual([merged, priceLevel, amenities], [1, 2, ['outdoor_seating', 'wifi']]);
});
