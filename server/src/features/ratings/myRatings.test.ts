import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addPerson} from '../../../test/people';
import {addPlaces, changePlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';

test('My ratings has each rating that You counts, newest first, and nobody else’s', async t => {
    const server = await startTestServer();
    t.after(server.stop);
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    const ids = await addPlaces(server, [{name: 'A'}, {name: 'B'}, {name: 'C'}]);
    for (const [at, text] of ['Fine', 'Fucking great', 'Gone now'].entries()) {
        await ana.call('rateRestaurant', {id: ids[at], stars: at + 1, text});
    }
    await ben.call('rateRestaurant', {id: ids[0], stars: 5});
    await changePlace(server, ids[2], {status: 'hidden'});

    const first = await ana.call('listMyRatings', {limit: 2});
    const rest = await ana.call('listMyRatings', {cursor: first.nextCursor});
    assert.deepEqual(
        [...first.items, ...rest.items].map(({place, stars, state}) => [place.name, place.listed, stars, state]),
        [
            ['C', false, 3, 'shown'],
            ['B', true, 2, 'held'],
            ['A', true, 1, 'shown'],
        ],
    );
    assert.equal((await ana.call('getMyStats')).placesRated, 3);
});
