import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {describeOpenState, formatRating} from '@sevenish/contract';
import {sectionsOf} from '../../../test/exports';
import {addPerson} from '../../../test/people';
import {addPlace, changePlace, everyDay, metersNorth, TOWN} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {cardsByIds} from './cards/cardQueries';
import {createPlace, updatePlaces} from './editing/editQueries';
import {findNamesakes} from './namesakes/namesakeQueries';
import {requireOwner, requireTier} from './permissions';
import {personalData} from './personalData';
import {placeReportTarget} from './reportTarget';

const server = await startTestServer({now: '2027-01-09T01:00:00Z'});
after(() => server.stop());
const {context, db} = server;
const diner = await addPerson(server);

const OWNER_DETAILS = {
    contactPhone: '+1 212 555 0100',
    socials: ['https://social.example/owl'],
    menuUrl: 'https://owl.example/menu',
    cameraStreamUrl: 'https://owl.example/room.m3u8',
};

test('a New York place is open, and on its Friday, when London is on Saturday', async () => {
    const {id} = await addPlace(server, {
        hours: everyDay('17:00', '22:00'),
        starCounts: [0, 0, 1, 0, 2],
        source: 'osm',
    });
    const place = await diner.call('getRestaurant', {id});
    assert.equal(place.timeZone, 'America/New_York');
    assert.deepEqual(place.today, {weekday: 5, endsAt: '2027-01-09T05:00:00.000Z'});
    assert.equal(describeOpenState(place.openState, context.clock.now()).detail, 'until 10 PM');
    assert.deepEqual(place.hours, everyDay('17:00', '22:00'));
    assert.deepEqual([place.ratingAvg, place.ratingCount, place.fromOsm, place.areaName], [13 / 3, 3, true, TOWN.name]);
    const card = (await cardsByIds(context, [id])).get(id);
    assert.deepEqual({...place, ...card}, place);
});

test('a place shows only what its tier allows, and a downgrade deletes nothing', async () => {
    const {id} = await addPlace(server, {...OWNER_DETAILS, ownerUserId: diner.id, tier: 'premium'});
    const shownAt = async tier => {
        await changePlace(server, id, {tier});
        const place = await diner.call('getRestaurant', {id});
        return [...Object.keys(OWNER_DETAILS), 'takesMessages'].filter(field => place[field]);
    };
    assert.deepEqual(await shownAt('free'), []);
    assert.deepEqual(await shownAt('basic'), ['contactPhone', 'socials']);
    assert.deepEqual(await shownAt('premium'), [...Object.keys(OWNER_DETAILS), 'takesMessages']);
});

test('a pending place is seen only by whoever added it, and a hidden one by nobody', async () => {
    const author = await addPerson(server);
    const {id} = await addPlace(server, {status: 'pending', createdBy: author.id});
    assert.equal((await author.call('getRestaurant', {id})).status, 'pending');
    assert.equal((await diner.refusal('getRestaurant', {id})).status, 404);
    await changePlace(server, id, {status: 'hidden'});
    assert.equal((await author.refusal('getRestaurant', {id})).status, 404);
    assert.equal((await author.refusal('getRestaurant', {id: randomUUID()})).status, 404);
    assert.equal((await author.refusal('getRestaurant', {id: 'seven'})).status, 400);
});

test('a place outside every area can wait, but not go live', async () => {
    const paris = {name: 'Chez Nous', lat: 48.85, lng: 2.35, status: 'pending'};
    const id = await db.transaction(trx => createPlace(trx, paris, context.clock.now()));
    await assert.rejects(changePlace(server, id, {status: 'live'}), {code: 'UNKNOWN_AREA'});
    await changePlace(server, id, {status: 'live', ...metersNorth(10)});
    const {timeZone, areaName} = await diner.call('getRestaurant', {id});
    assert.deepEqual([timeZone, areaName], ['America/New_York', TOWN.name]);
});

test('an import leaves what a person edited, and reports only real changes', async () => {
    const imported = {name: 'Old Name', address: '1 Elm St', hours: everyDay('09:00', '17:00').reverse()};
    const {id} = await addPlace(server, {...imported, source: 'osm'});
    const reimport = changes =>
        db.transaction(trx => updatePlaces(server.context, trx, [{id, ...imported, ...changes}], 'osm'));
    await changePlace(server, id, {...imported, name: 'New Name'});
    assert.deepEqual(await reimport({}), []);
    assert.deepEqual(await reimport({address: '2 Elm St'}), [id]);
    const {name, address, hours} = await diner.call('getRestaurant', {id});
    assert.deepEqual([name, address, hours.length], ['New Name', '2 Elm St', 7]);
});

test('changes made at the same moment all reach the card', async () => {
    const {id} = await addPlace(server);
    const changes = [{name: 'Renamed'}, {priceLevel: 3}, {featured: true}, {address: '3 Oak St'}];
    await Promise.all(changes.map(change => changePlace(server, id, change)));
    const card = (await cardsByIds(context, [id])).get(id);
    assert.deepEqual(Object.assign({...card}, ...changes), card);
});

test('a namesake is the same folded name within 50 m', async () => {
    const {id} = await addPlace(server, {name: "Joe's Café"});
    const found = async (name, meters) => (await findNamesakes(db, {name, ...metersNorth(meters)})).map(row => row.id);
    assert.deepEqual(await found('Joes Cafe', 30), [id]);
    assert.deepEqual(await found('Joes Cafe', 60), []);
    assert.deepEqual(await found('Joes Bar', 30), []);
});

test('only the owner passes as the owner, and only a high enough tier has a perk', async () => {
    const {id} = await addPlace(server, {ownerUserId: diner.id, tier: 'basic'});
    const place = await requireOwner(db, diner.actor, id);
    requireTier(place, 'contactDetails');
    assert.throws(() => requireTier(place, 'menu'), {code: 'TIER_REQUIRED'});
    await assert.rejects(requireOwner(db, {id: randomUUID()}, id), {code: 'FORBIDDEN'});
});

test('when someone leaves, places they added lose their author and those they owned become unclaimed', async () => {
    const leaver = await addPerson(server);
    const added = await addPlace(server, {createdBy: leaver.id});
    const owned = await addPlace(server, {...OWNER_DETAILS, ownerUserId: leaver.id, tier: 'premium'});
    const sections = await sectionsOf(personalData, context, leaver.id);
    assert.deepEqual([sections.addedPlaces[0].id, sections.ownedPlaces[0].id], [added.id, owned.id]);

    await db.transaction(trx => personalData.hide(context, trx, leaver.id));
    assert.deepEqual(await sectionsOf(personalData, context, leaver.id), {addedPlaces: [], ownedPlaces: []});
    assert.equal((await diner.call('getRestaurant', {id: added.id})).status, 'live');
    const {claimed, tier} = await diner.call('getRestaurant', {id: owned.id});
    assert.deepEqual([claimed, tier], [false, 'none']);
});

test('a reported place can be hidden and restored', async () => {
    const {id} = await addPlace(server, {name: 'Gone Grill', address: '9 Ash St'});
    const setHidden = hidden => db.transaction(trx => placeReportTarget.setHidden(context, trx, id, hidden));
    assert.equal((await placeReportTarget.copy(context, diner.actor, id)).text, 'Gone Grill\n9 Ash St');
    await setHidden(true);
    assert.equal((await cardsByIds(context, [id])).size, 0);
    assert.equal(await placeReportTarget.copy(context, diner.actor, id), undefined);
    await setHidden(false);
    assert.equal((await cardsByIds(context, [id])).size, 1);
});

test('thirteen ratings that add up to 50 show as 3.8, on the place and on its card', async () => {
    const {id} = await addPlace(server, {starCounts: [0, 0, 2, 11, 0]});
    const shown = [
        await (await addPerson(server)).call('getRestaurant', {id}),
        (await cardsByIds(context, [id])).get(id),
    ];
    assert.deepEqual(
        shown.map(({ratingAvg}) => formatRating(ratingAvg)),
        ['3.8', '3.8'],
    );
});
