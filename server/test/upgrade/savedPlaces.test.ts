import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {readRecording} from '../../../test/upgrade/recording';
import {startUpgradedServer} from './upgradedServer';

const server = await startUpgradedServer('1.0.0');
after(server.stop);

test('what was saved under 1.0.0 is the list Saved places, in its order, and takes notes', async () => {
    const {ana} = server.people;
    const savedIds = readRecording('1.0.0', 'replies.json', server.url).ana['/me/saved'].items.map(({id}) => id);
    const [list] = (await ana.call('listLists', {})).items;
    await ana.call('putListPlace', {id: list.id, restaurantId: savedIds.at(-1), note: 'Still good'});

    const {items} = await ana.call('listListPlaces', {id: list.id});
    assert.deepEqual([list.name, list.placeCount], ['Saved places', savedIds.length]);
    assert.deepEqual(
        items.map(({id}) => id),
        savedIds,
    );
    assert.equal(items.at(-1).note, 'Still good');
});
