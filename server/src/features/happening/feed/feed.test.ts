import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {range} from 'es-toolkit';
import {addLonePremiumPlace, addPost, addPremiumPlace, addSponsoredCard} from '../../../../test/happening';
import {addPerson} from '../../../../test/people';
import {cameraPhoto, decidePhotos} from '../../../../test/photos';
import {changePlace} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {statementsDuring} from '../../../../test/statements';
import {writeCursor} from '../../../platform/database/paging';

const LOS_ANGELES = {lat: 34.05, lng: -118.24};
const CHICAGO = {lat: 41.88, lng: -87.63};

const server = await startTestServer();
const alex = await addPerson(server);
after(server.stop);
// Friday, 10 AM in New York.
beforeEach(() => server.clock.set('2027-01-15T15:00:00Z'));

const feed = async (area, input = {}, viewer = alex) => (await viewer.call('listHappening', {area, ...input})).items;
const overview = (area, viewer = alex) => viewer.call('getHappeningOverview', {area});
const coming = async ({id}) => (await alex.call('listComingPosts', {id})).items;
const titles = items => items.map(item => item.title);

test('an evening in Los Angeles is still today after midnight in UTC', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server, LOS_ANGELES);
    await addPost(server, premiumPlace, {kind: 'event', title: 'Jazz', date: '2027-01-15', startTime: '19:00'});
    await addPost(server, premiumPlace, {title: 'Tacos', date: '2027-01-15'});
    server.clock.set('2027-01-16T00:30:00Z');

    const [event] = await feed(area);
    assert.deepEqual(
        [event.date, event.startTime, event.startsAt, event.endsAt, event.areaName, event.place.name],
        ['2027-01-15', '19:00', '2027-01-16T03:00:00.000Z', null, area, premiumPlace.name],
    );
    const {today, markedDays, tonight} = await overview(area);
    assert.deepEqual(today, {date: '2027-01-15', endsAt: '2027-01-16T08:00:00.000Z'});
    assert.deepEqual([markedDays, titles(tonight)], [['2027-01-15'], ['Tacos']]);
});

test('a weekly post keeps its wall-clock time when the clocks change', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    await addPost(server, premiumPlace, {
        date: '2027-03-09',
        startTime: '19:00',
        endTime: '01:00',
        repeatsUntil: '2027-03-22',
    });

    assert.deepEqual(
        (await feed(area, {from: '2027-03-01'})).map(({startsAt, endsAt, weekly}) => [startsAt, endsAt, weekly]),
        [
            ['2027-03-10T00:00:00.000Z', '2027-03-10T06:00:00.000Z', true],
            ['2027-03-16T23:00:00.000Z', '2027-03-17T05:00:00.000Z', true],
        ],
    );
    server.clock.set('2027-03-10T05:59:00Z');
    assert.deepEqual(
        (await coming(premiumPlace)).map(post => post.date),
        ['2027-03-09'],
    );
    server.clock.set('2027-03-10T06:00:00Z');
    assert.deepEqual(
        (await coming(premiumPlace)).map(post => post.date),
        ['2027-03-16'],
    );
});

test('a day runs by start time, loses what is over, and reaches past midnight', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    await addPost(server, premiumPlace, {title: 'Saturday', date: '2027-01-16'});
    await addPost(server, premiumPlace, {kind: 'news', title: 'New patio'});
    await addPost(server, premiumPlace, {title: 'Late bowls', startTime: '22:00', endTime: '02:00'});
    await addPost(server, premiumPlace, {title: 'Lunch', startTime: '11:30', endTime: '14:00'});
    await addPost(server, premiumPlace, {title: 'Happy hour', startTime: '16:00', endTime: '18:00'});
    const wholeDay = ['Lunch', 'Happy hour', 'Late bowls', 'New patio'];
    const tonight = async () => titles((await overview(area)).tonight);

    assert.deepEqual(titles(await feed(area)), [...wholeDay, 'Saturday']);
    assert.deepEqual(await tonight(), ['Happy hour', 'Late bowls']);

    server.clock.set('2027-01-16T01:00-05:00');
    assert.deepEqual(titles(await feed(area)), ['Late bowls', 'Saturday']);
    assert.deepEqual(await tonight(), ['Late bowls', 'Saturday']);
    assert.deepEqual(titles(await feed(area, {from: '2027-01-15', to: '2027-01-15'})), wholeDay);
});

test('a venue in another zone than its area keeps its own evening', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    await addPost(server, await addPremiumPlace(server, {...CHICAGO, areaId: premiumPlace.areaId}), {
        title: 'Deep dish',
    });
    server.clock.set('2027-01-15T23:30-06:00');

    assert.deepEqual(titles(await feed(area)), ['Deep dish']);
    assert.deepEqual(titles((await overview(area)).tonight), ['Deep dish']);
});

test('posts follow their place to another area and zone', async () => {
    const [east, west] = [await addLonePremiumPlace(server), await addLonePremiumPlace(server, LOS_ANGELES)];
    await addPost(server, east.premiumPlace, {startTime: '19:00'});
    await changePlace(server, east.premiumPlace.id, {...LOS_ANGELES, areaId: west.premiumPlace.areaId});

    assert.deepEqual(await feed(east.area), []);
    assert.equal((await feed(west.area))[0].startsAt, '2027-01-16T03:00:00.000Z');
});

test('a downgrade or a hidden place takes posts out of every list, and deletes nothing', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    await addPost(server, premiumPlace);
    async function counts() {
        const {markedDays, tonight} = await overview(area);
        return [(await feed(area)).length, markedDays.length, tonight.length];
    }

    await changePlace(server, premiumPlace.id, {tier: 'basic'});
    assert.deepEqual([await counts(), await coming(premiumPlace)], [[0, 0, 0], []]);
    await addSponsoredCard(server, premiumPlace);
    await changePlace(server, premiumPlace.id, {tier: 'premium', status: 'hidden'});
    assert.deepEqual(await counts(), [0, 0, 0]);
    assert.equal((await alex.refusal('listComingPosts', {id: premiumPlace.id})).status, 404);
    await changePlace(server, premiumPlace.id, {status: 'live'});
    assert.deepEqual(await counts(), [2, 1, 1]);
});

test('approved photos make one item for a place and day, without those of blocked people', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    const [mara, wary] = [await addPerson(server), await addPerson(server)];
    const photo = await cameraPhoto({width: 64, height: 48});
    const upload = () => mara.call('uploadPhoto', {restaurantId: premiumPlace.id, photo});
    const uploads = [];
    while (uploads.length < 6) {
        uploads.push(await upload());
    }
    assert.deepEqual(await feed(area), []);

    const [rejected, later, ...approved] = uploads;
    await decidePhotos(server, {id: rejected.id, rejection: 'unrelated'}, ...approved);
    server.clock.set('2027-01-16T15:00:00Z');
    await decidePhotos(server, later);
    assert.deepEqual(
        (await feed(area, {from: '2027-01-15'})).map(item => [item.date, item.title, item.photos.length]),
        [
            ['2027-01-15', '4 new photos', 3],
            ['2027-01-16', 'A new photo', 1],
        ],
    );

    await wary.call('blockPerson', {userId: mara.id});
    assert.deepEqual([await feed(area, {}, wary), (await overview(area, wary)).markedDays], [[], []]);
});

test('an unknown area, a bad range and a forged cursor get clear refusals', async () => {
    const {area} = await addLonePremiumPlace(server);
    assert.equal((await alex.refusal('listHappening', {area: 'Atlantis'})).code, 'UNKNOWN_AREA');
    assert.equal((await alex.refusal('getHappeningOverview', {area: '%'})).code, 'UNKNOWN_AREA');
    assert.equal((await server.nobody.refusal('listHappening', {area})).status, 401);
    for (const [input, message] of [
        [{area: undefined}, /Name an area/],
        [{from: '2027-02-30'}, /must be a date/],
        [{from: '2027-02-02', to: '2027-02-01'}, /can’t be before the first/],
        [{to: '2027-01-14'}, /can’t be before the first, 2027-01-15/],
        [{from: '2027-01-01', to: '2027-03-04'}, /at most 62 days/],
        [{cursor: writeCursor({date: '2027-01-15', rank: 1e6, id: alex.id, entries: 0, cards: 0})}, /page link/],
    ]) {
        const refusal = await alex.refusal('listHappening', {area, ...input});
        assert.equal(refusal.status, 400);
        assert.match(refusal.message, message);
    }
    assert.deepEqual(await feed(area.toUpperCase(), {from: '2027-01-01', to: '2027-03-03'}), []);
});

test('reading takes the same few statements however much there is', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    await Promise.all(range(10).map(() => addPost(server, premiumPlace, {repeatsUntil: '2027-06-01'})));
    await feed(area);
    const count = async read => (await statementsDuring(read)).length;
    assert.deepEqual(
        [await count(() => feed(area)), await count(() => overview(area)), await count(() => coming(premiumPlace))],
        [1, 2, 1],
    );
});
