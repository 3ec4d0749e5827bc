import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {fieldErrors, signInModerator, signInOwner, submit} from '../../test/console';
import {addSponsoredCard} from '../../test/happening';
import {addPlace, changePlace} from '../../test/places';
import {startTestServer} from '../../test/server';

const server = await startTestServer({now: '2027-01-07T17:00:00Z'});
after(server.stop);
const {browser: owner, place, at} = await signInOwner(server);
const moderator = await signInModerator(server);

const rowOf = (table, {id}) => server.db(table).where({id}).first();

test('in January, “Dec 31” ends a post or a sponsored card this year', async () => {
    await owner.open(at('posts/new'));
    await submit(owner, 'Publish', {title: 'Gyoza', weekly: 'on', repeatsUntil: 'Dec 31'});
    assert.match(owner.text, /repeats until Dec 31, 2027/);

    const card = await addSponsoredCard(server, place, {startDate: '2026-12-01'});
    await moderator.open(`/console/sponsored/${card.id}`);
    await submit(moderator, 'Save card', {endDate: 'Dec 31'});
    assert.equal((await rowOf('sponsoredCards', card)).endDate, '2027-12-31');
});

test('a sponsored card whose last day has passed isn’t confirmed as if it would show', async () => {
    const card = await addSponsoredCard(server, place, {startDate: '2026-12-01'});
    for (const [endDate, told] of [
        ['Jan 6', /diners won’t see it/],
        ['Jan 7', /Edited a sponsored card/],
    ]) {
        await moderator.open(`/console/sponsored/${card.id}`);
        await submit(moderator, 'Save card', {endDate});
        assert.match(moderator.text, told);
    }
});

test('a position that lost its minus sign is refused with the cause, whether or not an area is chosen', async () => {
    const added = await addPlace(server, {status: 'pending'});
    for (const [page, button, target] of [
        ['places', 'Save details', place],
        ['additions', 'Save and approve', added],
    ]) {
        for (const areaId of [place.areaId, '']) {
            await moderator.open(`/console/${page}/${target.id}`);
            await submit(moderator, button, {position: '40.71, 73.96', areaId});
            assert.equal((await rowOf('restaurants', target)).timeZone, 'America/New_York');
            assert.match(fieldErrors(moderator).position, /from Testville.*minus sign.*40.71, -73.96/);
        }
    }
});

test('a place can’t be moved across the world from its area, but one that is there can be edited', async () => {
    const stray = await addPlace(server);
    await moderator.open(`/console/places/${stray.id}`);
    await submit(moderator, 'Save details', {position: '-73.95, 40.7'});
    assert.match(fieldErrors(moderator).position, /latitude comes first/);

    await changePlace(server, stray.id, {lng: 73.95});
    for (const typed of [{name: 'Stray Cat'}, {position: '40.7, -73.95'}]) {
        await moderator.open(`/console/places/${stray.id}`);
        await submit(moderator, 'Save details', typed);
        assert.equal(moderator.status, 200);
    }
});

test('an area’s corner that lost its minus sign is named', async () => {
    for (const [page, southWest, northEast, refused] of [
        ['new', '40.6, -74.05', '40.8, 73.85', ['northEast']],
        ['new', '40.6, 74.05', '40.8, -73.85', ['southWest']],
        ['new', '-34.1, 150.9', '33.7, 151.3', ['northEast']],
        [place.areaId, '40.6, 73.85', '40.8, 74.05', ['southWest']],
        [place.areaId, '40.6, 74.05', '40.8, 73.85', ['northEast']],
        ['new', '51.28, -0.51', '51.69, 0.33', []],
        ['new', '-0.4, -78.6', '0.1, -78.3', []],
        ['new', '-19, 177', '-16, -178', []],
    ]) {
        await moderator.open(`/console/areas/${page}`);
        await submit(moderator, 'Save area', {name: `From ${southWest}`, southWest, northEast});
        assert.deepEqual(Object.keys(fieldErrors(moderator)), refused, southWest);
        assert.equal(/minus sign/.test(moderator.text), refused.length > 0, southWest);
    }
});

test('hours that overlap are refused on the day where they meet', async () => {
    for (const [typed, errors] of [
        [{Monday: '11am-3pm, 2pm-10pm'}, {Monday: 'Monday’s 2 PM – 10 PM overlaps 11 AM – 3 PM.'}],
        [{Saturday: '6pm-10am', Sunday: '9am-2pm'}, {Sunday: 'Sunday’s 9 AM – 2 PM overlaps Saturday’s 6 PM – 10 AM.'}],
        [{Friday: '5-10pm, 17-22'}, {Friday: 'Friday’s 5 PM – 10 PM is there twice.'}],
        [{Monday: '11am-3pm, 3pm-midnight', Tuesday: '24 hours'}, {}],
    ]) {
        await owner.open(at('hours'));
        await submit(owner, 'Save', typed);
        assert.deepEqual(fieldErrors(owner), errors);
    }
});

test('an overlap that was imported doesn’t stop another edit', async () => {
    const hours = ['11:00', '14:00'].map(opens => ({weekday: 1, opens, closes: '22:00'}));
    const imported = await addPlace(server, {source: 'osm', hours});
    await moderator.open(`/console/places/${imported.id}`);
    await submit(moderator, 'Save details', {name: 'Luna', Tuesday: '5-10pm'});
    assert.equal((await rowOf('restaurants', imported)).name, 'Luna');
});
