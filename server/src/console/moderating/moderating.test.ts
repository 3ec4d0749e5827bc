import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {PHOTO_REJECTIONS} from '@sevenish/contract';
import {walkConsoleSignIn} from '../../../../dev/signIn/walkConsoleSignIn';
import {addPair, bodiesFor, connectAs} from '../../../test/chat';
import {fieldErrors, signInModerator, signInOwner, submit} from '../../../test/console';
import {addPost, addSponsoredCard} from '../../../test/happening';
import {addPerson} from '../../../test/people';
import {cameraPhoto} from '../../../test/photos';
import {addPlace, addPlaces, changePlace, metersNorth} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {addHeaderPhoto} from '../../features/photos/headerPhotoService';
import {saveSurvey} from '../../features/surveys/ownerService';

const APPROVE_REST = 'Approve the rest and go on A';

const server = await startTestServer({now: '2027-01-07T17:00:00Z'});
after(server.stop);
const [dana, eli] = [await signInModerator(server, 'dana@sevenish.test'), await signInModerator(server)];
const diner = await addPerson(server);
const home = await addPlace(server, {name: 'Joe’s Café'});

const rowOf = (table, {id}) => server.db(table).where({id}).first();
const bothOpen = path => Promise.all([dana.open(path), eli.open(path)]);
const cards = () => dana.page.querySelectorAll('.cards > li');
const upload = async () => diner.call('uploadPhoto', {restaurantId: home.id, photo: await cameraPhoto()});
const suggest = fields =>
    diner.call('addRestaurant', {address: '1 Main St', cuisines: ['deli'], priceLevel: 1, ...fields});

test('photos are decided a page at a time, by one moderator, and can be put back', async () => {
    const [good, bad] = [await upload(), await upload()];
    const portrait = await diner.call('uploadProfilePhoto', {photo: await cameraPhoto()});
    const states = () => Promise.all([good, bad, portrait].map(async photo => (await rowOf('photos', photo)).state));
    await bothOpen('/console/photos');
    assert.match(dana.page.querySelector('[aria-current]').text, /3 waiting/);

    await submit(dana, APPROVE_REST, {[bad.id]: 'privacy'});
    await submit(eli, APPROVE_REST);
    assert.equal(eli.status, 409);
    assert.deepEqual(await states(), ['approved', 'rejected', 'approved']);
    const {items} = await diner.call('listMyPhotos');
    assert.equal(items.find(({id}) => id === bad.id).rejectionReason, PHOTO_REJECTIONS.privacy);

    await submit(dana, 'Undo my last review');
    assert.deepEqual(await states(), ['pending', 'pending', 'pending']);
    await submit(dana, APPROVE_REST);
    await eli.open('/console/log');
    assert.match(eli.text, /Put 3 photos back.*2 approved, 1 rejected\s+dana@sevenish.test/s);
});

test('an added place is shown beside its twin, and corrected before it goes live', async () => {
    const added = await suggest({name: 'Joes Cafe', ...metersNorth(30)});
    await bothOpen('/console/additions');
    assert.match(dana.text, /Joes Cafe.*Possible duplicate, 100 ft away\s+Joe’s Café/s);
    await dana.press('Correct first');
    await submit(dana, 'Save and approve', {name: 'Joe’s Deli', Monday: '8am-3pm'});
    await submit(eli, 'Reject');

    assert.equal(eli.status, 409);
    const {name, hours} = await diner.call('getRestaurant', added);
    assert.deepEqual([name, hours], ['Joe’s Deli', [{weekday: 1, opens: '08:00', closes: '15:00'}]]);
    await dana.open('/console/additions/duplicates');
    assert.equal(cards().length, 0);
});

test('a moderator who decides on a place that its author has since corrected is told so', async () => {
    const form = {name: 'Fern', clientId: randomUUID(), ...metersNorth(900)};
    await suggest(form);
    await bothOpen('/console/additions');
    await eli.press('Correct first');
    const corrected = await suggest({...form, name: 'Fern and Fig', revision: 1});
    await submit(dana, 'Approve');
    await submit(eli, 'Save and approve');
    for (const moderator of [dana, eli]) {
        assert.equal(moderator.status, 404);
        assert.match(moderator.text, /no longer waiting. If its author corrected it/);
    }
    assert.equal((await rowOf('restaurants', corrected)).status, 'pending');
    await submit(dana, 'Approve');
    assert.match(dana.text, /Fern and Fig is live/);
});

test('a place outside every area needs one to be chosen', async () => {
    const added = await suggest({name: 'Far Cart', lat: 43, lng: -75});
    await dana.open('/console/additions');
    await dana.press('Set the area');
    await submit(dana, 'Save and approve', {name: 'Farther Cart'});
    assert.match(fieldErrors(dana).areaId, /outside every area/);
    await submit(dana, 'Save and approve', {areaId: home.areaId});
    assert.equal((await diner.call('getRestaurant', added)).name, 'Farther Cart');
});

test('an import’s held and flagged places are in the queue too', async () => {
    const imported = {source: 'osm', possibleDuplicateOf: home.id};
    for (const [status, list, button, outcome] of [
        ['pending', '', 'Reject', 'hidden'],
        ['live', '/duplicates', 'Hide this one', 'hidden'],
        ['live', '/duplicates', 'Keep both', 'live'],
    ]) {
        const place = await addPlace(server, {...imported, status});
        await bothOpen(`/console/additions${list}`);
        await Promise.all([submit(dana, button), submit(eli, button)]);
        assert.deepEqual([dana.status, eli.status].sort(), [200, 409]);
        assert.deepEqual([(await rowOf('restaurants', place)).status, cards().length], [outcome, 0]);
    }
});

test('a claimant is mailed each decision, and gets in only after an approval', async () => {
    const [claimant, {id}] = [await addPerson(server), await addPlace(server)];
    for (const [button, subject, status] of [
        ['Reject', /couldn’t confirm/, 403],
        ['Approve', /is approved/, 200],
    ]) {
        await claimant.call('claimRestaurant', {id, name: 'Kenji', role: 'Owner', businessEmail: 'k@owl.test'});
        assert.equal((await walkConsoleSignIn(server, claimant.email)).status, 403);
        await dana.open('/console/claims');
        assert.match(dana.text, /k@owl.test Not verified/);
        assert.ok(!dana.page.toString().includes(claimant.email));
        await submit(dana, button);
        await server.finishJobs();
        assert.match(server.inbox.latestTo(claimant.email).subject, subject);
        assert.equal((await walkConsoleSignIn(server, claimant.email)).status, status);
    }
});

test('twelve reports on a photo are one item with its copy, and one decision closes them', async () => {
    const photo = await server.db('photos').where({restaurantId: home.id}).first();
    for (let count = 0; count < 12; count++) {
        await (await addPerson(server)).call('sendReport', {targetType: 'photo', targetId: photo.id, reason: 'spam'});
    }
    await dana.open('/console/reports');
    assert.match(cards()[0].text, /12 reports/);
    await eli.open(cards()[0].querySelector('img').getAttribute('src'));
    assert.equal(eli.status, 200);
    await submit(dana, 'Hide photo');
    assert.deepEqual([cards().length, (await rowOf('photos', photo)).state], [0, 'rejected']);
    await dana.open('/console/reports/decided');
    await submit(dana, 'Restore photo');
    assert.equal((await rowOf('photos', photo)).state, 'approved');
});

test('each kind of target is hidden and restored, and only the reported message is shown', async () => {
    const {ana, ben, id} = await addPair(server);
    const place = await addPlace(server, {ownerUserId: ben.id, tier: 'premium'});
    const socket = await connectAs(server, ben);
    await socket.say(id, 'Between us');
    const message = await socket.say(id, 'Buy watches');
    const {mine: rating} = await ben.call('rateRestaurant', {id: home.id, stars: 1, text: 'Awful'});
    const [post, ad] = [await addPost(server, place), await addSponsoredCard(server, place)];

    for (const [targetType, target, isShown] of [
        ['message', message, async () => (await bodiesFor(ana, id)).includes('Buy watches')],
        ['rating', rating, async () => (await rowOf('restaurants', home)).ratingCount === 1],
        ['post', post, async () => (await rowOf('posts', post)).state === 'live'],
        ['ad', ad, async () => !(await rowOf('sponsoredCards', ad)).hidden],
        ['place', place, async () => (await rowOf('restaurants', place)).status === 'live'],
        ['user', ben, async () => (await rowOf('users', ben)).status === 'active'],
    ]) {
        await ana.call('sendReport', {targetType, targetId: target.id, reason: 'spam'});
        await dana.open('/console/reports');
        assert.doesNotMatch(dana.text, /Between us/);
        await submit(dana, targetType === 'user' ? 'Suspend account' : `Hide ${targetType}`);
        assert.equal(await isShown(), false, targetType);
        await dana.open('/console/reports/decided');
        await submit(dana, `Restore ${targetType.replace('user', 'account')}`);
        assert.equal(await isShown(), true, targetType);
    }
});

test('a decided report follows a place or an account that is restored from its own page', async () => {
    const [place, person] = [await addPlace(server), await addPerson(server)];
    for (const [targetType, {id}, hide, list, restore] of [
        ['place', place, 'Hide place', 'places', 'Save listing'],
        ['user', person, 'Suspend account', 'accounts', 'Restore account'],
    ]) {
        await server.advance({minutes: 1});
        await diner.call('sendReport', {targetType, targetId: id, reason: 'spam'});
        await dana.open('/console/reports');
        await submit(dana, hide);
        await dana.open(`/console/${list}/${id}`);
        await submit(dana, restore, {status: 'live'});
        await dana.open('/console/reports/decided');
        assert.ok(cards()[0].querySelector(`[href$="${id}"]`));
        assert.match(cards()[0].text, /Fixed or restored/, targetType);
    }
});

test('a report doesn’t let a moderator suspend their own account', async () => {
    const person = await addPerson(server);
    const own = await signInModerator(server, person.email);
    await diner.call('sendReport', {targetType: 'user', targetId: person.id, reason: 'spam'});
    await own.open('/console/reports');
    await submit(own, 'Suspend account');
    assert.deepEqual([own.status, (await person.call('getAccount')).id], [409, person.id]);
    await submit(own, 'Dismiss');
});

test('held text is published by a moderator', async () => {
    const {mine} = await diner.call('rateRestaurant', {id: home.id, stars: 5, text: 'Holy shit, that broth'});
    await dana.open('/console/held');
    assert.match(dana.text, /★★★★★ Holy shit, that broth/);
    assert.equal((await rowOf('ratings', mine)).held, true);
    await submit(dana, 'Publish');
    const {held, hidden} = await rowOf('ratings', mine);
    assert.deepEqual([held, hidden], [false, false]);
});

test('any place is found, in pages, and a search is never a pattern', async () => {
    await addPlace(server, {name: 'Café Łódź', status: 'hidden'});
    await addPlaces(
        server,
        Array.from({length: 35}, (_, n) => ({name: 'Burger Barn', address: `${n} Elm St`})),
    );
    for (const [query, count] of Object.entries({
        lodz: 1,
        '%25': 0,
        ___: 0,
        'barn&street=34 elm': 1,
        'barn&street=%25': 0,
        Bu: 30,
    })) {
        await dana.open(`/console/places?name=${query}`);
        assert.equal(dana.page.querySelectorAll('a.row').length, count, query);
    }
    await dana.press('Next page');
    assert.equal(dana.page.querySelectorAll('a.row').length, 5);
});

test('two moderators don’t overwrite each other’s edits, and the second keeps what they typed', async () => {
    const place = await addPlace(server, {lat: 40.712345678912, cuisines: ['thai', 'bar'], amenities: ['wifi']});
    await bothOpen(`/console/places/${place.id}`);
    await submit(dana, 'Save listing', {tier: 'premium', featured: 'on'});
    await submit(eli, 'Save details', {name: 'Early Bird'});
    await submit(dana, 'Save details', {address: '9 Dock Rd'});

    assert.equal(dana.status, 409);
    assert.equal(dana.page.querySelector('[name=address]').getAttribute('value'), '9 Dock Rd');
    const {fieldSources} = await rowOf('restaurants', place);
    assert.deepEqual(fieldSources, {featured: 'staff', name: 'staff', tier: 'staff'});
    await dana.press('Open the current version');
    assert.match(dana.text, /Early Bird.*Changed name.*Live, tier Premium, featured/s);
});

test('areas are added, edited and deleted', async () => {
    await dana.open('/console/areas/new');
    await submit(dana, 'Save area', {name: 'Lisbon', southWest: '38.8, -9.0', northEast: '38.6, -9.3'});
    assert.deepEqual(Object.keys(fieldErrors(dana)), ['northEast']);
    await submit(dana, 'Save area', {southWest: '38.6, -9.3', northEast: '38.8 N 9.0 W'});
    const area = await server.db('areas').where({name: 'Lisbon'}).first();
    assert.deepEqual([area.bbox, area.timeZone], [[-9.3, 38.6, -9, 38.8], 'Europe/Lisbon']);

    await bothOpen(`/console/areas/${area.id}`);
    await submit(dana, 'Save area', {name: 'testville'});
    assert.match(fieldErrors(dana).name, /already an area/);
    await submit(dana, 'Save area', {name: 'Lisboa'});
    await submit(eli, 'Save area');
    assert.equal((await rowOf('areas', area)).name, 'Lisboa');
    await submit(eli, 'Delete area');
    assert.equal(await rowOf('areas', area), undefined);
});

test('sponsored cards are added, edited and deleted', async () => {
    await dana.open(`/console/places/${home.id}`);
    await dana.press('Add a sponsored card');
    await submit(dana, 'Save card', {headline: '', endDate: '2/3'});
    assert.deepEqual(Object.keys(fieldErrors(dana)), ['headline', 'endDate']);
    await submit(dana, 'Save card', {headline: 'Pie all day', endDate: 'feb 3'});
    const card = await server.db('sponsoredCards').where({restaurantId: home.id}).first();
    assert.deepEqual([card.startDate, card.endDate], ['2027-01-07', '2027-02-03']);

    await bothOpen(`/console/sponsored/${card.id}`);
    await submit(dana, 'Save card', {headline: 'Pie all night'});
    await submit(eli, 'Save card');
    assert.equal((await rowOf('sponsoredCards', card)).headline, 'Pie all night');
    await submit(eli, 'Delete card');
    assert.equal(await rowOf('sponsoredCards', card), undefined);
});

test('a removed owner is shut out, and the next one inherits nothing that they published', async () => {
    const {owner, place, browser, at} = await signInOwner(server, {contactPhone: '555 0100'});
    await addHeaderPhoto(server.context, owner, place.id, await cameraPhoto());
    await saveSurvey(server.context, owner, place.id, Array(3).fill({prompt: 'Good?', choices: ['Yes', 'No']}));
    await addPost(server, place);
    const held = await addPost(server, place, {title: 'Shit-hot wings'});
    await bothOpen(`/console/places/${place.id}`);
    await submit(dana, 'Remove owner');
    assert.match(dana.text, /Unclaimed.*Removed an owner/s);
    await browser.open(at('inbox'));
    assert.equal(browser.url.pathname, '/console/sign-in');
    assert.deepEqual(await diner.call('getClaimStanding', {id: place.id}), {standing: 'unclaimed'});
    assert.deepEqual([held.state, await server.db('reportGroups').where({targetId: held.id})], ['held', []]);
    await server.advance({seconds: 1});
    assert.match(server.inbox.latestTo(owner.email).subject, /You no longer manage/);

    await changePlace(server, place.id, {ownerUserId: (await addPerson(server)).id, tier: 'premium'});
    await submit(eli, 'Remove owner');
    assert.equal(eli.status, 409);
    const {claimed, photos, contactPhone} = await diner.call('getRestaurant', {id: place.id});
    assert.deepEqual([claimed, photos, contactPhone ?? null], [true, [], null]);
    assert.deepEqual((await diner.call('listComingPosts', {id: place.id})).items, []);
    assert.equal((await diner.call('getSurvey', {id: place.id})).survey, null);
});
