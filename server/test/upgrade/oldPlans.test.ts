import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {down, up} from '../../migrations/242_inherited_plans';
import {connectAs} from '../chat';
import {openAsGuest} from '../plans';
import {startUpgradedServer} from './upgradedServer';

const server = await startUpgradedServer('1.0.0');
after(server.stop);
const {plans, links} = server.keys;
const {ana, ben} = server.people;

test('an old plan’s turnout takes in everyone who is in a count, and a closed one keeps its tally', async () => {
    const countOf = async id => {
        const {votedCount, voterCount, places} = await ben.call('getPlan', {id});
        return [votedCount, voterCount, places.map(({tally}) => tally.yes + tally.fine + tally.no)];
    };
    await ana.call('leavePlan', {id: plans.decided});

    assert.deepEqual(await countOf(plans.open), [3, 4, [3, 3, 1]]);
    assert.deepEqual(await countOf(plans.decided), [2, 2, [1, 1]]);
});

test('an old plan has no needs or reasons, and takes them', async () => {
    const {places, passedOverId} = await ben.call('getPlan', {id: plans.decided});
    assert.deepEqual([places[0].fitNotes, places[0].reasonCounts, passedOverId], [[], {}, null]);

    await ben.call('setPlanNeeds', {id: plans.open, amenities: ['kosher']});
    assert.equal((await ana.call('getPlan', {id: plans.open})).places[0].fit, 'unknown');
});

test('an old plan has a thread of its members, and its guest a personal link', async () => {
    const {conversationId, times, timeZone, guests} = await ana.call('getPlan', {id: plans.open});
    await (await connectAs(server, ben)).say(conversationId, 'Still on?');
    const {page} = await server.openAs('guest', links.guest);

    assert.deepEqual(
        [times[0].startsAt, timeZone, guests[0].inThread],
        ['2026-06-12T23:00:00.000Z', 'America/New_York', false],
    );
    assert.equal((await ana.call('listMessages', {id: conversationId})).items[0].body, 'Still on?');
    assert.match((await openAsGuest(page.querySelector('#personal-link').getAttribute('value'))).text, /here as Gus/);
});

test('an old plan that is postponed isn’t closed, and loses no guest, by its old jobs', async () => {
    await ana.call('updatePlan', {id: plans.open, startsAt: '2026-06-19T23:00:00Z', closesAt: '2026-06-19T22:00:00Z'});
    await server.advance({hours: 30});
    await ana.renew();

    const {state, guests} = await ana.call('getPlan', {id: plans.open});
    assert.deepEqual([state, guests.length], ['open', 1]);
});

test('an old plan has no crew, and can become the first of one', async () => {
    assert.equal((await ana.call('getPlan', {id: plans.open})).crew, null);
    const {id} = await ana.call('createCrew', {name: 'Friday crew', friendIds: [ben.id], planId: plans.open});

    assert.deepEqual((await ana.call('getPlan', {id: plans.open})).crew, {id, name: 'Friday crew'});
});

test('an old plan becomes a past one, which its place remembers', async () => {
    await server.advance({days: 5});
    await ben.renew();
    const {winnerId} = (await ben.call('listPlans', {past: true})).items.find(({id}) => id === plans.decided);

    assert.equal((await ben.call('getPlaceMemories', {id: winnerId})).meals[0].planId, plans.decided);
});

test('an old plan counts as inherited only if it had passed on', async () => {
    await down(server.db);
    await server.db('plans').where({id: plans.decided}).update({title: 'A meal together', clientId: null});
    await up(server.db);

    assert.deepEqual(await server.db('plans').where({inherited: true}).pluck('id'), [plans.decided]);
});
