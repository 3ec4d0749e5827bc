import assert from 'node:assert/strict';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {recordingPath} from '../../../test/upgrade/recording';
import {importFile} from '../../src/features/imports/importService';
import {changePlace, everyDay, TOWN} from '../places';
import {startUpgradedServer} from './upgradedServer';

test('importing again brings the dates that 1.0.0 dropped, unless a person has edited the hours', async t => {
    const server = await startUpgradedServer('1.0.0');
    const folder = await mkdtemp(join(tmpdir(), 'sevenish-import-'));
    t.after(() => Promise.all([server.stop(), rm(folder, {recursive: true})]));
    const {casa, nightOwl} = server.keys.places;
    const openAtChristmas = async () => {
        const search = {bbox: TOWN.bbox, openAt: '2026-12-25T19:00:00-05:00'};
        const {items} = await server.people.ana.call('searchRestaurants', search);
        return [casa, nightOwl].map(id => items.some(place => place.id === id));
    };
    await changePlace(server, nightOwl, {hours: everyDay('12:00', '23:00')});
    assert.deepEqual(await openAtChristmas(), [true, true]);

    // 1.0.0 would have stored exactly the same from this file.
    const recorded = await readFile(recordingPath('1.0.0', 'places.json'), 'utf8');
    await writeFile(join(folder, 'places.json'), recorded.replace(/"opening_hours": "[^"]*/g, '$&; Dec 25 off'));
    await importFile(server.context, join(folder, 'places.json'), {area: TOWN.name, now: server.clock.now()});
    assert.deepEqual(await openAtChristmas(), [false, true]);
});
