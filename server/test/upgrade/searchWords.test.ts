import assert from 'node:assert/strict';
import {test} from 'node:test';
import {TOWN} from '../places';
import {startUpgradedServer} from './upgradedServer';

test('the old places gain their words and their rank by rating, unasked', async t => {
    const server = await startUpgradedServer('1.0.0');
    t.after(server.stop);
    await server.finishJobs();
    for (const q of ['noodles night', 'nite owl', 'best']) {
        const {items} = await server.people.ben.call('searchRestaurants', {bbox: TOWN.bbox, q});
        assert.equal(items[0].name, 'Night Owl Noodles', q);
    }
});
