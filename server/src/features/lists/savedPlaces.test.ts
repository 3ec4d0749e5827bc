import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MAX_SAVED_PLACES} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {addPerson} from '../../../test/people';
import {addPlaces, changePlace, everyDay} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {statementsDuring} from '../../../test/statements';

const server = await startTestServer();
after(() => server.stop());

const shortlistOf = async person => (await person.call('listSavedPlaces', {limit: MAX_SAVED_PLACES})).items;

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

test('a shortlist fills to its limit and no further, and costs as many statements full as short', async () => {
    const ana = await addPerson(server);
    const [first, ...ids] = await addPlaces(
        server,
        range(MAX_SAVED_PLACES + 2).map(() => ({})),
    );
    await ana.call('savePlace', {restaurantId: first});
    const whenShort = await statementsDuring(() => shortlistOf(ana));

    const savedAt = server.clock.now();
    await server.db('savedPlaces').insert(ids.slice(3).map(restaurantId => ({userId: ana.id, restaurantId, savedAt})));
    const replies = await Promise.all(ids.slice(0, 3).map(restaurantId => ana.send('savePlace', {restaurantId})));

    assert.deepEqual(replies.map(reply => reply.status).sort(), [204, 409, 409]);
    assert.equal((await statementsDuring(() => shortlistOf(ana))).length, whenShort.length);

    const start = await ana.call('listSavedPlaces', {limit: 150});
    const rest = await ana.call('listSavedPlaces', {limit: 150, cursor: start.nextCursor});
    assert.deepEqual([...start.items, ...rest.items], await shortlistOf(ana));
});
