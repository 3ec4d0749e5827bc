import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {befriend} from '../../../test/chat';
import {addPerson} from '../../../test/people';
import {addPlaces, changePlace, everyDay} from '../../../test/places';
import {startTestServer} from '../../../test/server';

const server = await startTestServer();
after(() => server.stop());

const shortlistOf = async person => (await person.call('listSavedPlaces', {})).items;

test('a shortlist is one person’s live places, last saved first, and saving twice is saving once', async () => {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    const ids = await addPlaces(
        server,
        ['A', 'B', 'C', 'D'].map(name => ({name, hours: everyDay('00:00', '00:00')})),
    );
    for (const restaurantId of [...ids, ids[0]]) {
        await ana.call('savePlace', {restaurantId});
        await server.advance({seconds: 1});
    }
    await ana.call('unsavePlace', {restaurantId: ids[1]});
    await changePlace(server, ids[2], {status: 'hidden'});

    assert.deepEqual(
        (await shortlistOf(ana)).map(card => [card.name, card.openState.isOpen]),
        [
            ['D', true],
            ['A', true],
        ],
    );
    assert.deepEqual(await shortlistOf(ben), []);
    assert.equal((await ben.refusal('savePlace', {restaurantId: ids[2]})).status, 404);
});

test('Saved places is a list under the person’s own id, which can’t be renamed, deleted, shared or left', async () => {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    await befriend(ana, ben);
    const [restaurantId] = await addPlaces(server, [{name: 'Lucali'}]);
    const {id} = ana;
    const summaries = async () =>
        (await ana.call('listLists', {})).items.map(list => [list.id, list.name, list.placeCount]);
    assert.deepEqual(await summaries(), [[id, 'Saved places', 0]]);

    await ana.call('putListPlace', {id, restaurantId, note: 'Cash only'});
    await ana.call('savePlace', {restaurantId});

    assert.deepEqual(await summaries(), [[id, 'Saved places', 1]]);
    assert.equal((await ana.call('listLists', {restaurantId})).items[0].entry.note, 'Cash only');
    assert.equal((await shortlistOf(ana))[0].name, 'Lucali');
    const refused = {
        renameList: {name: 'Mine'},
        deleteList: {},
        addListMember: {userId: ben.id},
        removeListMember: {userId: id},
    };
    for (const [name, input] of Object.entries(refused)) {
        assert.equal((await ana.refusal(name, {id, ...input})).status, 403, name);
    }
    assert.equal((await ben.refusal('getList', {id})).status, 404);
});

test('You counts each place that a person saved once, in whoever’s list, and none that a friend added', async () => {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    await befriend(ana, ben);
    const [twice, bens] = await addPlaces(server, [{}, {}]);
    const {id} = await ana.call('createList', {name: 'Pizza'});
    await ana.call('addListMember', {id, userId: ben.id});
    await ana.call('savePlace', {restaurantId: twice});
    await ana.call('addListEntries', {id, items: [{name: 'Twice', restaurantId: twice}, {name: 'Not found'}]});
    await ben.call('putListPlace', {id, restaurantId: bens});

    for (const person of [ana, ben]) {
        assert.equal((await person.call('getMyStats')).placesSaved, 1);
    }
});
