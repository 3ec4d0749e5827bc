import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {connectAs} from '../../../test/chat';
import {mailFor, personalLinkIn} from '../../../test/mail';
import {addPlaces} from '../../../test/places';
import {addOpenPlaces, addPlan, openAsGuest, planOf} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {statementsDuring} from '../../../test/statements';
import {dumpEverything} from '../../../test/traces';
import {fromNow} from '../../platform/time/fromNow';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const linkOf = async person => personalLinkIn((await mailFor(server, person)).at(-1));
const statusOf = async url => (await fetch(url)).status;

test('a member votes, ticks times and answers as themselves, and opening the link changes nothing', async () => {
    const times = [3, 4].map(hours => fromNow(server.context, {hours}).toISOString());
    const {id, ana, ben, cleo, places, read} = await addPlan(server, {startsAt: times[0], times});
    await Promise.all([ana, cleo].map(person => person.call('setPlanRsvp', {id, answer: 'no'})));
    const url = await linkOf(ben);
    const stored = await dumpEverything(server);
    const page = await openAsGuest(url);
    assert.deepEqual([await dumpEverything(server), page.cookies.getCookiesSync(url)], [stored, []]);

    await page.press('Going');
    for (const place of places) {
        await page.vote(place, 'yes');
    }
    // His is the last answer, and the vote must not close on the first of his ticks.
    for (const time of times) {
        await page.open(url, {time, suits: 'true'});
    }
    const plan = await read(ben);
    assert.deepEqual(
        [
            plan.myRsvp.answer,
            plan.places.map(({myVote}) => myVote),
            plan.times.map(({suitsMe}) => suitsMe),
            plan.guests,
        ],
        ['going', ['yes', 'yes', 'yes'], [true, true], []],
    );
});

test('forwarded, even the organiser’s link gives nothing beyond answering in that plan', async () => {
    const {id, ana, ben, places, read, vote} = await addPlan(server);
    const other = await ana.call('createPlan', planOf(server, places, [ben], {title: 'Secret lunch'}));
    const guestToken = (await ana.call('openGuestLink', {id})).url.split('/').at(-1);
    await (await connectAs(server, ben)).say(id, 'My door code is 4711');
    await ana.call('setPlanNeeds', {id, amenities: ['halal']});
    await vote(ben, 'yes');
    await ana.call('closePlan', {id});
    const url = await linkOf(ana);
    const page = await openAsGuest(url);

    assert.match(page.text, /You’re here as Ana/);
    assert.doesNotMatch(
        page.page.toString(),
        new RegExp(`door code|Halal|Ben|Cleo|Silva|Secret|${guestToken}|${ana.email}`),
    );
    assert.equal(await statusOf(`${url}/plan.ics`), 200);

    const [spare] = await addOpenPlaces(server, ['Spare']);
    const unchanged = await read();
    for (const form of [
        {body: 'Hi', clientId: id},
        {restaurantId: spare.id},
        {maxPrice: '1'},
        {displayName: 'Eve', oldEnough: 'true'},
    ]) {
        await page.open(url, form);
        assert.equal(page.status, 403);
    }
    assert.deepEqual(await read(), unchanged);

    const voterIn = async planId => (await server.db('planVoters').where({planId, userId: ana.id}).first()).id;
    const beyond = [
        `${url}/safety`,
        `${url}/suggest`,
        url.replace(await voterIn(id), await voterIn(other.id)),
        url.replace('member', 'guest'),
        `${url}é`,
    ];
    assert.deepEqual(await Promise.all(beyond.map(statusOf)), [404, 404, 404, 404, 404]);
    const asSession = await fetch(`${server.url}/me`, {headers: {authorization: `Bearer ${url.split('/').at(-1)}`}});
    assert.equal(asSession.status, 401);
});

test('answering Can’t on a forwarded link shows nothing of the member’s needs', async () => {
    const restaurantIds = await addPlaces(server, [{name: 'The Cellar', lacks: ['step_free']}, {name: 'Greenhouse'}]);
    const {id, ana, ben} = await addPlan(server, {restaurantIds});
    const url = await linkOf(ben);
    await ben.call('setPlanNeeds', {id, amenities: ['step_free']});
    for (const restaurantId of restaurantIds) {
        await ana.call('voteInPlan', {id, restaurantId, vote: 'yes'});
    }
    const holder = await openAsGuest(url);
    const ballot = () => restaurantIds.map(placeId => holder.page.getElementById(placeId).toString());
    const withNeeds = ballot();
    await holder.open(url, {answer: 'no'});

    assert.deepEqual(ballot(), withNeeds);
    assert.doesNotMatch(holder.text, /Leading/);
});

test('a link is read in one statement, and stops working while its member is suspended', async () => {
    const {ben} = await addPlan(server);
    const url = await linkOf(ben);
    assert.equal((await statementsDuring(async () => assert.equal(await statusOf(url), 200))).length, 1);
    await server.db('users').where({id: ben.id}).update({status: 'suspended'});
    assert.equal(await statusOf(url), 404);
});

test('a link dies for good when its member leaves, and otherwise a day after the meal', async () => {
    const {id, ana, ben, cleo} = await addPlan(server);
    const [first, cleos] = [await linkOf(ben), await linkOf(cleo)];
    await ben.call('leavePlan', {id});
    await ana.call('inviteToPlan', {id, friendIds: [ben.id]});
    const second = await linkOf(ben);
    await server.db('users').where({id: cleo.id}).update({status: 'suspended'});
    assert.deepEqual(await Promise.all([first, second, cleos].map(statusOf)), [404, 200, 404]);

    await server.advance({hours: 28});
    assert.equal(await statusOf(second), 404);
});
