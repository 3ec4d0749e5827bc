import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {queueCopies, signInModerator, submit} from '../../../test/console';
import {addPerson, MODERATOR} from '../../../test/people';
import {cameraPhoto} from '../../../test/photos';
import {addPlace, changePlace, metersNorth} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {decideSuspension} from '../../features/accounts';
import {writeCursor} from '../../platform/database/paging';

const server = await startTestServer();
after(server.stop);
const [dana, diner] = [await signInModerator(server), await addPerson(server)];
const home = await addPlace(server, {name: 'Joe’s Café'});

const latestAddition = async () => (await diner.call('listMyAdditions')).items[0];

async function suggest(fields) {
    const place = {name: 'Fern', address: '1 Main St', cuisines: ['deli'], priceLevel: 1, ...metersNorth(900)};
    const added = await diner.call('addRestaurant', {...place, ...fields});
    await dana.open('/console/additions');
    return added;
}

test('past the photos that were skipped, the queue doesn’t say that none wait', async () => {
    await queueCopies(server, await diner.call('uploadPhoto', {restaurantId: home.id, photo: await cameraPhoto()}), 60);
    await dana.open('/console/photos');
    await dana.press('Leave these to someone else');
    await submit(dana, 'Approve the rest and go on A');
    assert.equal(dana.page.querySelector('.empty h2').text, 'This is the end of the list');
    await dana.press('Back to the oldest');
    assert.equal(dana.page.querySelectorAll('.photos li').length, 60);
});

test('an empty later page of any list leads back to the first', async () => {
    const pastQueue = writeCursor({createdAt: '2100-01-01T00:00:00.000Z', id: home.id});
    const queues = ['additions', 'additions/duplicates', 'claims', 'reports', 'held'];
    for (const [list, cursor] of [['log', writeCursor({id: 1})], ...queues.map(queue => [queue, pastQueue])]) {
        await dana.open(`/console/${list}?cursor=${cursor}`);
        assert.match(dana.page.querySelector('.empty').text, /end of the list.*earlier pages/s, list);
        assert.equal(dana.page.querySelector('.pager a').getAttribute('href'), `/console/${list}`);
    }
});

test('an added place’s card shows the hours and amenities that Approve publishes', async () => {
    const hours = [1, 2, 3, 5].map(weekday => ({weekday, opens: '08:00', closes: '15:00'}));
    await suggest({hours, amenities: ['outdoor_seating']});
    const {text} = dana.page.querySelector('.facts');
    assert.match(text, /Outdoor seats/);
    assert.match(text, /Monday to Wednesday\s*8 AM – 3 PM\s*Thursday\s*Closed\s*Friday\s*8 AM – 3 PM/);
    await submit(dana, 'Approve');
});

test('a rejection takes one press, and tells the author the likeliest reason or the chosen one', async () => {
    for (const [fields, typed, reason] of [
        [{name: 'Joes Cafe', ...metersNorth(30)}, {}, /already/],
        [{name: 'Far Cart', lat: 43, lng: -75}, {}, /outside the areas/],
        [{name: 'Old Mill'}, {reason: 'closed'}, /closed for good/],
        [{name: 'Joes Cafe', ...metersNorth(20)}, {reason: []}, /couldn’t confirm/],
    ]) {
        await suggest(fields);
        await submit(dana, 'Reject', typed);
        assert.match((await latestAddition()).rejectionReason, reason);
    }
});

test('a made-up reason is refused, and a reason is forgotten once its place is listed after all', async () => {
    const {id} = await suggest({name: 'Second Chance'});
    await submit(dana, 'Reject', {reason: 'dull'});
    assert.deepEqual([dana.status, (await latestAddition()).status], [400, 'pending']);
    await submit(dana, 'Reject');
    for (const status of ['live', 'hidden']) {
        await changePlace(server, id, {status});
        assert.equal((await latestAddition()).rejectionReason, null);
    }
});

test('a claim shows a suspended claimant and a hidden place, and such a claimant can only be rejected', async () => {
    const [claimant, {id}] = [await addPerson(server), await addPlace(server, {name: 'Owl'})];
    await claimant.call('claimRestaurant', {id, name: 'Kenji', role: 'Owner', businessEmail: 'k@owl.test'});
    await dana.open('/console/claims');
    await decideSuspension(server.context, MODERATOR, claimant.id, true);
    await changePlace(server, id, {status: 'hidden'});
    await submit(dana, 'Approve');
    assert.equal(dana.status, 409);
    const {text} = dana.page.querySelector('.cards');
    assert.match(text, /Owl Hidden.*Kenji Suspended/s);
    assert.doesNotMatch(text, /Approve/);
    await submit(dana, 'Reject');
    assert.match(dana.text, /No claims are waiting/);
});
