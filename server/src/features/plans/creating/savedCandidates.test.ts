import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {nearbySearchBox} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {fillList} from '../../../../test/lists';
import {addPerson} from '../../../../test/people';
import {addPlaces} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';

const HOME = {lat: 40.68, lng: -73.94};
const TRIP = {lat: 34.05, lng: -118.24};

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

test('a new plan is offered the nearest places of every list, however many were saved since', async () => {
    const ana = await addPerson(server);
    const [nearHome, unsaved, ...onTrip] = await addPlaces(server, [HOME, HOME, ...range(201).map(() => TRIP)]);
    const {id: listId} = await ana.call('createList', {name: 'Round the corner'});
    await fillList(server, {userId: ana.id, listId}, [nearHome]);
    await fillList(server, {userId: ana.id}, onTrip);
    await fillList(server, {userId: (await addPerson(server)).id}, [unsaved]);
    async function offered(restaurantIds?) {
        const input = {date: '2026-06-13', time: '19:00', withSaved: true, bbox: nearbySearchBox(HOME), restaurantIds};
        return (await ana.call('getPlanCandidates', input)).places.map(({id}) => id);
    }

    const atHome = await offered();
    assert.deepEqual([atHome[0], atHome.length, atHome.includes(unsaved)], [nearHome, 200, false]);
    assert.equal((await offered([onTrip[0]])).includes(nearHome), false);
});
