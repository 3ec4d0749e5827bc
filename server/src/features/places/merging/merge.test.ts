import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {CLOSED_FOR_NOW} from '@sevenish/contract';
import {difference, pick} from 'es-toolkit';
import {signInModerator, signInOwner, submit} from '../../../../test/console';
import {eventually} from '../../../../test/eventually';
import {addPost, addSponsoredCard} from '../../../../test/happening';
import {importWorkshop, osmNode, overpass} from '../../../../test/imports';
import {addPerson, MODERATOR} from '../../../../test/people';
import {cameraPhoto, decidePhotos} from '../../../../test/photos';
import {addPlace, changePlace, metersNorth} from '../../../../test/places';
import {addPlan, openAsGuest} from '../../../../test/plans';
import {startTestServer} from '../../../../test/server';
import {tracesOf} from '../../../../test/traces';
import {importFile} from '../../imports';
import {saveSurvey} from '../../surveys';
import {releasePlaces} from '../editing/ownership';
import {mergePlaces} from './mergeService';

const server = await startTestServer();
const {context, db} = server;
const {save} = await importWorkshop();
after(server.stop);
const [ana, ben, owner] = [await addPerson(server), await addPerson(server), await addPerson(server)];

const merge = (kept, gone) => mergePlaces(context, MODERATOR, {keptId: kept.id, goneId: gone.id});
const claim = (person, {id}) =>
    person.call('claimRestaurant', {id, name: 'Kim', role: 'Owner', businessEmail: 'k@owl.test'});

test('every table that refers to restaurants is some feature’s to move', async () => {
    const {rows} = await db.raw(
        `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'restaurants'::regclass`,
    );
    const referring = rows.map(({name}) => name);
    const moved = context.features.flatMap(({placeData}) => placeData?.tables ?? []);
    assert.ok(referring.includes('ratings'));
    assert.deepEqual(difference(referring, moved), []);
});

test('the kept place gains all that the other had, and nothing else refers to that one', async () => {
    const kept = await addPlace(server, {name: 'Owl', source: 'osm', address: '1 Elm St', priceLevel: 1});
    const gone = await addPlace(server, {name: 'Night Owl', source: 'overture', address: '1 ELM', cuisines: ['thai']});
    await claim(ben, gone);
    await changePlace(server, gone.id, {ownerUserId: owner.id, tier: 'premium', priceLevel: 3});
    for (const [person, {id}, stars] of [
        [ana, kept, 5],
        [ana, gone, 5],
        [ben, gone, 2],
    ]) {
        await person.call('rateRestaurant', {id, stars});
        await person.call('savePlace', {restaurantId: id});
        await person.call('sendReport', {targetType: 'place', targetId: id, reason: 'wrong'});
    }
    await decidePhotos(server, await ben.call('uploadPhoto', {restaurantId: gone.id, photo: await cameraPhoto()}));
    await addPost(server, {...gone, ownerUserId: owner.id});
    await addSponsoredCard(server, gone);
    await saveSurvey(context, owner, gone.id, Array(3).fill({prompt: 'Warm?', choices: ['Yes', 'No']}));
    const thread = await ben.call('startConversation', {restaurantId: gone.id});

    await merge(kept, gone);

    const place = await ana.call('getRestaurant', {id: kept.id});
    assert.deepEqual(pick(place, ['name', 'address', 'cuisines', 'priceLevel', 'tier', 'ratingCount', 'ratingAvg']), {
        name: 'Owl',
        address: '1 Elm St',
        cuisines: ['thai'],
        priceLevel: 3,
        tier: 'premium',
        ratingCount: 2,
        ratingAvg: 3.5,
    });
    assert.deepEqual([place.photos.length, place.fromOsm, place.fromOverture], [1, true, true]);
    for (const person of [ana, ben]) {
        const {items} = await person.call('listSavedPlaces', {});
        assert.deepEqual(
            items.map(card => [card.id, card.photos.length]),
            [[kept.id, 1]],
        );
    }
    assert.equal((await ben.call('startConversation', {restaurantId: kept.id})).id, thread.id);
    const countOn = async table => (await db(table).where({restaurantId: kept.id})).length;
    const tables = ['posts', 'feedEntries', 'sponsoredCards', 'surveys', 'claims', 'reports'];
    assert.deepEqual(await Promise.all(tables.map(countOn)), [1, 2, 1, 1, 1, 2]);
    await server.finishJobs();
    // Lists look at the place once more, a minute later.
    await server.advance({minutes: 1});
    const left = (await tracesOf(server, gone.id)).map(line => line.split(' ')[0]);
    const ownRows = ['restaurants', 'place_locks', 'addition_rejections', 'search_changes'].map(
        name => `public.${name}`,
    );
    assert.deepEqual(difference(left, ownRows), []);
});

test('an old id leads to the kept place, after a second merge too, on running servers and new ones', async t => {
    const running = await startTestServer({database: server.database});
    t.after(running.stop);
    const [first, second, third] = [await addPlace(server), await addPlace(server), await addPlace(server)];
    await merge(second, first);
    await merge(third, second);

    await ana.call('rateRestaurant', {id: first.id, stars: 4});
    assert.deepEqual(pick(await ana.call('getRestaurant', first), ['id', 'ratingCount']), {
        id: third.id,
        ratingCount: 1,
    });
    const started = await startTestServer({database: server.database});
    t.after(started.stop);
    for (const other of [running, started]) {
        const person = await addPerson(other);
        await eventually(async () => (await person.send('getRestaurant', {id: first.id})).ok);
    }
    await assert.rejects(changePlace(server, first.id, {status: 'live'}), /was merged into another place/);
});

test('a ballot with both places is left with one, which takes the votes from screens and pages that are behind', async () => {
    const {id, ana: organiser, ben: friend, places, vote, read} = await addPlan(server);
    const guest = await openAsGuest((await organiser.call('openGuestLink', {id})).url);
    await guest.join('Gus');
    await vote(organiser, 'yes', 'yes');
    await merge(places[1], places[0]);
    await vote(friend, 'yes');
    await guest.vote(places[0], 'yes');
    assert.deepEqual(
        (await read()).places.map(({name, tally}) => `${name} ${tally.yes}`),
        ['Yard Pizza 3', 'Zest 0'],
    );
});

test('a merge is refused, and changes nothing, where it would take something from someone or is out of date', async () => {
    const [anas, bens] = [await addPlace(server, {ownerUserId: ana.id}), await addPlace(server, {ownerUserId: ben.id})];
    const [one, other, hidden] = [
        await addPlace(server),
        await addPlace(server),
        await addPlace(server, {status: 'hidden'}),
    ];
    await claim(ana, one);
    await claim(ben, other);
    await assert.rejects(merge(anas, bens), /different owners/);
    await assert.rejects(merge(one, other), /Decide a claim first/);
    await assert.rejects(merge(one, one), /two different places/);
    await assert.rejects(merge(hidden, one), /isn’t live/);
    await assert.rejects(mergePlaces(context, {moderates: false}, {keptId: one.id, goneId: anas.id}), /for moderators/);
    assert.equal((await ana.call('getRestaurant', other)).id, other.id);

    const crossed = await Promise.allSettled([merge(one, anas), merge(anas, one)]);
    assert.deepEqual(crossed.map(({status}) => status).sort(), ['fulfilled', 'rejected']);
});

test('a moderator merges a held place from the queue, and its source goes on updating the one that stays', async () => {
    const load = async content => importFile(context, await save(content), {area: 'Alder', now: server.clock.now()});
    const permits = price => `name,lat,lng,price\nALBA HARBORSIDE,40.71,-73.99,${price}\n`;
    await load(overpass(osmNode(1, 'Alba')));
    assert.equal((await load(permits(2))).held, 1);
    const dana = await signInModerator(server);
    await dana.open('/console/additions');
    await submit(dana, 'Merge into this one');
    assert.match(dana.text, /Alba is now one place.*No places are waiting/s);

    assert.deepEqual([(await load(permits(2))).unchanged, (await load(permits(3))).updated], [1, 1]);
    assert.equal((await db('restaurants').where({name: 'Alba'}).first()).priceLevel, 3);
});

test('a moderator finds a live place’s double, sees them side by side and keeps one', async () => {
    const kept = await addPlace(server, {name: 'Juniper', ...metersNorth(900)});
    const gone = await addPlace(server, {name: 'Juniper Tree', address: '9 Dock Rd', ...metersNorth(1000)});
    const dana = await signInModerator(server);
    await dana.open(`/console/places/${kept.id}/merge`);
    await dana.open(dana.page.querySelector('a.row').getAttribute('href'));
    assert.match(dana.text, /330 ft apart.*Juniper Tree.*9 Dock Rd/s);
    await submit(dana, 'Keep this one');
    assert.match(dana.text, /Juniper is now one place.*Merged two places/s);
    assert.equal((await ana.call('getRestaurant', gone)).id, kept.id);
});

test('an owner’s link to the place that went opens the one that stayed', async () => {
    const {browser, place} = await signInOwner(server);
    await merge(await addPlace(server, {name: 'Larch'}), place);
    await browser.open(`/console/my/${place.id}`);
    assert.match(browser.text, /Larch/);
});

test('the kept place stays open with its week, though its duplicate was called closed', async () => {
    const hours = [{weekday: 1, opens: '09:00', closes: '17:00'}];
    const [kept, gone] = [await addPlace(server, {hours, source: 'osm'}), await addPlace(server, {source: 'osm'})];
    await changePlace(server, gone.id, {closedForGood: true, hoursRules: [CLOSED_FOR_NOW]});
    await merge(kept, gone);
    const place = await ana.call('getRestaurant', {id: kept.id});
    assert.deepEqual([place.hours, place.closure], [hours, undefined]);
});

test('an owner’s links survive a merge into a place whose own owner was removed', async () => {
    const [kept, gone] = [await addPlace(server), await addPlace(server)];
    await changePlace(server, kept.id, {ownerUserId: ben.id, tier: 'premium', menuUrl: 'https://former.test/'});
    await changePlace(server, gone.id, {ownerUserId: owner.id, tier: 'premium', menuUrl: 'https://owl.test/'});
    await db.transaction(trx => releasePlaces(context, trx, [kept.id]));
    await merge(kept, gone);
    assert.equal((await ana.call('getRestaurant', {id: kept.id})).menuUrl, 'https://owl.test/');
});
