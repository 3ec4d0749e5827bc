import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {addPerson, MODERATOR} from '../../../test/people';
import {cameraPhoto, decidePhotos} from '../../../test/photos';
import {addPlace, everyDay, metersNorth} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {approveAddition, rejectAddition} from './reviewService';
import {listPendingPlaces} from './reviewService';

const server = await startTestServer();
after(() => server.stop());
const {context} = server;
const joes = await addPlace(server, {name: 'Joe’s Café'});

const details = (name, meters, rest) => ({
    name,
    address: '12 Alder St',
    cuisines: ['coffee'],
    priceLevel: 1,
    ...metersNorth(meters),
    ...rest,
});
const approve = ({id}, changes) => approveAddition(context, MODERATOR, id, changes && {changes});
const reject = ({id}) => rejectAddition(context, MODERATOR, id);

test('“Joes Cafe” is flagged 30 m from “Joe’s Café”, and not at 60 m', async () => {
    const ana = await addPerson(server);
    const namesakesAt = async meters =>
        (await ana.call('listNamesakes', {name: 'Joes Cafe', ...metersNorth(meters)})).items.map(card => card.id);
    assert.deepEqual([await namesakesAt(30), await namesakesAt(-60)], [[joes.id], []]);

    const near = await ana.call('addRestaurant', details('Joes Cafe', 30));
    const far = await ana.call('addRestaurant', details('Joes Cafe', -60));
    assert.deepEqual([near.possibleDuplicate, far.possibleDuplicate], [true, false]);
    const {items} = await listPendingPlaces(context, MODERATOR, {});
    assert.equal(items.find(place => place.id === near.id).possibleDuplicateOf, joes.id);
});

test('a cuisine may be given by its label or another usual name', async () => {
    const ana = await addPerson(server);
    const cuisines = ['Middle Eastern', 'burgers', 'Café', 'BBQ', ' ice-cream'];
    const added = await ana.call('addRestaurant', details('Medley', 700, {cuisines}));
    assert.deepEqual(added.cuisines, ['middle_eastern', 'burger', 'coffee', 'barbecue', 'ice_cream']);
    assert.equal((await ana.refusal('addRestaurant', details('Medley', 700, {cuisines: ['martian']}))).status, 400);
});

test('of two people adding one place at once, however they spell it, the second is flagged', async () => {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    const added = await Promise.all([
        ana.call('addRestaurant', details('Twin Peaks', 500)),
        ben.call('addRestaurant', details('The Twin Peaks Bar', 540)),
    ]);
    assert.deepEqual(added.map(place => place.possibleDuplicate).sort(), [false, true]);
});

test('a resend gives the first place back, at once or after approval, and to its sender alone', async () => {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    const place = details('Echo', 1200, {clientId: randomUUID()});
    const [first, second] = await Promise.all([ana.call('addRestaurant', place), ana.call('addRestaurant', place)]);
    assert.deepEqual([second.id, first.possibleDuplicate, second.possibleDuplicate], [first.id, false, false]);

    await approve(first);
    const late = await ana.call('addRestaurant', place);
    assert.deepEqual([late.id, late.status, (await ana.call('listMyAdditions')).items.length], [first.id, 'live', 1]);
    assert.notEqual((await ben.call('addRestaurant', place)).id, first.id);
});

test('a corrected form leaves one pending place with the last values, in whatever order the tries arrive', async () => {
    const ana = await addPerson(server);
    const clientId = randomUUID();
    const tries = [
        details('Joes Cafe', 10, {hours: everyDay('09:00', '17:00')}),
        details('Jos Diner', 2000),
        details('Jo’s Diner', 2010, {priceLevel: 3}),
    ].map((place, revision) => ({...place, clientId, revision}));
    const send = place => ana.call('addRestaurant', place);
    const first = await send(tries[0]);
    await Promise.all([...tries, ...tries].map(send));

    const last = await send(tries[0]);
    assert.deepEqual(
        [last.name, last.lat, last.priceLevel, last.hours, first.possibleDuplicate, last.possibleDuplicate],
        ['Jo’s Diner', tries[2].lat, 3, [], true, false],
    );
    assert.deepEqual(
        (await ana.call('listMyAdditions')).items.map(place => [place.id, place.status]),
        [[last.id, 'pending']],
    );
});

test('a correction gets past no moderator', async () => {
    const ana = await addPerson(server);
    const form = details('Fern', 2500, {clientId: randomUUID()});
    const read = await ana.call('addRestaurant', form);
    const unread = await ana.call('addRestaurant', {...form, name: 'Fern & Fig', revision: 1});
    await assert.rejects(approve(read), {code: 'NOT_FOUND'});
    await approve(unread);
    const late = await ana.call('addRestaurant', {...form, name: 'Something Else', revision: 2});
    assert.deepEqual([late.id, late.name, late.status], [unread.id, 'Fern & Fig', 'live']);

    const other = details('Moss', 2700, {clientId: randomUUID()});
    await reject(await ana.call('addRestaurant', other));
    assert.match((await ana.refusal('addRestaurant', {...other, revision: 1})).message, /turned the place down/);
    assert.equal((await ana.call('listMyAdditions')).items.length, 2);
});

test('an added place is its author’s alone until one moderator approves it', async () => {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    const hours = everyDay('18:00', '02:00');
    const added = await ana.call('addRestaurant', details('luna', 900, {hours, status: 'live', tier: 'premium'}));
    assert.deepEqual(
        [added.status, added.tier, added.timeZone, added.hours],
        ['pending', 'none', 'America/New_York', hours],
    );
    assert.equal((await ben.refusal('getRestaurant', {id: added.id})).status, 404);

    await approve(added, {name: 'Luna'});
    await assert.rejects(reject(added), {code: 'CONFLICT'});
    assert.equal((await ben.call('getRestaurant', {id: added.id})).name, 'Luna');
    assert.deepEqual(
        (await ana.call('listMyAdditions')).items.map(place => place.status),
        ['live'],
    );
});

test('a place outside every area is taken, and stays pending until it has one', async () => {
    const ana = await addPerson(server);
    const added = await ana.call('addRestaurant', details('Far Away', 0, {lat: 48.85, lng: 2.35}));
    await assert.rejects(approve(added), {code: 'UNKNOWN_AREA'});
    await reject(added);
    assert.deepEqual(
        (await ana.call('listMyAdditions')).items.map(place => place.status),
        ['hidden'],
    );
});

test('a refusal names each missing field', async () => {
    const {fields} = await (await addPerson(server)).refusal('addRestaurant', {name: ' ', cuisines: []});
    assert.deepEqual(Object.keys(fields).sort(), ['address', 'cuisines', 'lat', 'lng', 'name', 'priceLevel']);
});

test('hours that overlap are refused with the cause, and hours that only touch are taken', async () => {
    const ana = await addPerson(server);
    const lunch = {weekday: 1, opens: '11:00', closes: '15:00'};
    const withDinner = opens => details('Two Sittings', 2100, {hours: [lunch, {weekday: 1, opens, closes: '22:00'}]});
    const {status, fields} = await ana.refusal('addRestaurant', withDinner('14:00'));
    assert.deepEqual([status, fields], [400, {hours: 'Monday’s 2 PM – 10 PM overlaps 11 AM – 3 PM.'}]);
    assert.deepEqual((await ana.call('listMyAdditions')).items, []);
    assert.deepEqual((await ana.call('addRestaurant', withDinner('15:00'))).hours, withDinner('15:00').hours);
});

test('stats count a person’s own records, without what was turned down', async () => {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    const photo = await cameraPhoto();
    await ana.call('rateRestaurant', {id: joes.id, stars: 4});
    await ana.call('savePlace', {restaurantId: joes.id});
    await ana.call('addRestaurant', details('Counted', 1500));
    await ana.call('uploadProfilePhoto', {photo});
    await ana.call('uploadPhoto', {restaurantId: joes.id, photo});
    const {id} = await ana.call('uploadPhoto', {restaurantId: joes.id, photo});
    await decidePhotos(server, {id, rejection: 'quality'});

    assert.deepEqual(await ana.call('getMyStats'), {placesRated: 1, photosShared: 1, placesSaved: 1, placesAdded: 1});
    assert.deepEqual(Object.values(await ben.call('getMyStats')), [0, 0, 0, 0]);
});
