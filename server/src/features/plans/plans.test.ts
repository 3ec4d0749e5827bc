import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {omit, range} from 'es-toolkit';
import {befriend, connectAs} from '../../../test/chat';
import {addPost} from '../../../test/happening';
import {addPerson} from '../../../test/people';
import {addPlace, changePlace, everyDay} from '../../../test/places';
import {addOpenPlaces, addPlan, planOf} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {statementsDuring} from '../../../test/statements';
import {fromNow} from '../../platform/time/fromNow';
import {planReports} from './reportTarget';

// 7 PM on a Friday in New York.
const DINNER = {startsAt: '2027-01-16T00:00:00.000Z', closesAt: '2027-01-15T23:30:00.000Z'};

let server;
before(async () => (server = await startTestServer({now: '2027-01-14T17:00:00Z'})));
after(() => server.stop());

const names = people => people.map(({displayName}) => displayName);
const tallies = plan => plan.places.map(({tally: {yes, fine, no}}) => [yes, fine, no]);

test('bad times, counts and titles are refused by field', async () => {
    const {ana, places} = await addPlan(server);
    const inHours = hours => fromNow(server.context, {hours}).toISOString();
    const manyIds = count => range(count).map(() => randomUUID());
    for (const [fields, message] of [
        [{startsAt: inHours(-1)}, /has passed/],
        [{startsAt: inHours(366 * 24)}, /at most 365 days/],
        [{startsAt: '2027-01-15 19:00'}, /with its zone/],
        [{closesAt: inHours(4)}, /after the meal/],
        [{closesAt: inHours(-1)}, /already be closed/],
        [{restaurantIds: []}, /Choose a place/],
        [{times: [inHours(-1)]}, /has passed/],
        [{times: [inHours(5)]}, /must be among/],
        [{times: range(3, 10).map(inHours)}, /at most 6/],
        [{restaurantIds: manyIds(9)}, /at most 8/],
        [{restaurantIds: manyIds(2)}, /no longer listed/],
        [{friendIds: manyIds(31)}, /at most 30/],
        [{title: ' '}, /title/],
        [{title: 'x'.repeat(61)}, /at most 60/],
        [{title: 'Fucking dinner'}, /word filter/],
    ]) {
        const refusal = await ana.refusal('createPlan', planOf(server, places, [], fields));
        assert.equal(refusal.status, 400);
        assert.match(refusal.fields[Object.keys(fields)[0]], message);
    }
    assert.equal((await ana.call('listPlans')).items.length, 1);
    const farOff = {date: '2999-12-31', time: '19:00', restaurantIds: [places[0].id]};
    assert.match((await ana.refusal('getPlanCandidates', farOff)).fields.date, /within the next year/);
});

test('someone who blocked the organiser gets nothing, and looks like any stranger', async () => {
    const {ana, places} = await addPlan(server);
    const [blocker, stranger] = [await addPerson(server), await addPerson(server)];
    await befriend(ana, blocker);
    await blocker.call('blockPerson', {userId: ana.id});
    const phone = await connectAs(server, blocker);

    const invite = async person =>
        omit(await ana.refusal('createPlan', planOf(server, places, [person])), ['requestId']);
    const refusal = await invite(blocker);
    assert.equal(refusal.code, 'NOT_FRIENDS');
    assert.deepEqual([await invite(stranger), await invite({id: randomUUID()})], [refusal, refusal]);
    assert.deepEqual([(await blocker.call('listPlans')).items, phone.all('notice')], [[], []]);
});

test('a plan sent twice at once is made once, and invites once', async () => {
    const {ana, ben, places} = await addPlan(server);
    const phone = await connectAs(server, ben);
    const input = planOf(server, places, [ben], {...DINNER, clientId: randomUUID()});
    const [first, second] = await Promise.all([ana.call('createPlan', input), ana.call('createPlan', input)]);
    assert.deepEqual([first.id, [first.repeated, second.repeated].sort()], [second.id, [true, undefined]]);
    assert.deepEqual(await phone.waitFor('notice'), [
        {
            type: 'notice',
            title: 'Friday dinner · Tomorrow (Fri), 7 PM',
            body: 'Ana Silva asks where you’d like to eat.',
            link: `sevenish://plan/${first.id}`,
        },
    ]);
});

test('a second try finds the plan, though it was edited or would be refused by now', async () => {
    const {ana, ben, cleo, places} = await addPlan(server);
    const closesAt = fromNow(server.context, {minutes: 1}).toISOString();
    const input = planOf(server, places, [ben], {closesAt, clientId: randomUUID()});
    const {id} = await ana.call('createPlan', input);
    await ben.call('blockPerson', {userId: ana.id});
    await server.advance({minutes: 2});
    for (const again of [input, {...input, ...DINNER, friendIds: [cleo.id]}]) {
        assert.deepEqual(await ana.call('createPlan', again), {id, repeated: true});
    }
    assert.equal((await ana.call('listPlans')).items.length, 2);
    assert.notEqual((await cleo.call('createPlan', {...input, ...DINNER, friendIds: []})).id, id);
});

test('the ballot knows the hours and the special for the meal, and takes no closed place', async () => {
    const ana = await addPerson(server);
    const justOpen = await addPlace(server, {hours: everyDay('11:00', '20:30'), ownerUserId: ana.id, tier: 'premium'});
    const closesEarly = await addPlace(server, {name: 'Early Bird', hours: everyDay('11:00', '20:29')});
    const unknown = await addPlace(server, {featured: true});
    const inLosAngeles = await addPlace(server, {lat: 34.05, lng: -118.24, hours: everyDay('18:00', '22:00')});
    await addPost(server, justOpen, {title: 'Thursday wings'});
    await addPost(server, justOpen, {title: 'Lunch set', date: '2027-01-15', startTime: '11:00', endTime: '14:00'});
    await addPost(server, justOpen, {title: '$2 tacos', date: '2027-01-15', startTime: '20:00', endTime: '20:30'});

    await ana.call('savePlace', {restaurantId: inLosAngeles.id});
    const restaurantIds = [justOpen.id, closesEarly.id, unknown.id];
    const asked = await ana.call('getPlanCandidates', {
        date: '2027-01-15',
        time: '19:00',
        restaurantIds,
        withSaved: true,
    });
    assert.deepEqual(
        asked.places.map(({mealHours, startsAt}) => [mealHours, startsAt]),
        [
            ['open', DINNER.startsAt],
            ['closed', DINNER.startsAt],
            ['unknown', DINNER.startsAt],
            ['open', '2027-01-16T03:00:00.000Z'],
        ],
    );

    const refusal = await ana.refusal('createPlan', planOf(server, [justOpen, closesEarly], [], DINNER));
    assert.match(refusal.fields.restaurantIds, /^Early Bird isn’t open for 90 minutes/);
    const {id} = await ana.call('createPlan', planOf(server, [justOpen, unknown], [], DINNER));
    assert.equal((await ana.refusal('suggestPlanPlace', {id, restaurantId: closesEarly.id})).message, refusal.message);
    const facts = async () => (await ana.call('getPlan', {id})).places.map(place => [place.mealHours, place.special]);
    assert.deepEqual(await facts(), [
        ['open', '$2 tacos'],
        ['unknown', null],
    ]);

    for (const place of [unknown, justOpen]) {
        await ana.call('voteInPlan', {id, restaurantId: place.id, vote: 'yes'});
    }
    assert.equal((await ana.call('getPlan', {id})).winnerId, justOpen.id, 'being featured breaks no tie');
    await changePlace(server, justOpen.id, {tier: 'basic', hours: everyDay('08:00', '15:00')});
    assert.deepEqual((await facts())[0], ['closed', null]);
});

test('the tally is live, and survives a change of mind and places coming and going', async () => {
    const {id, ana, ben, cleo, places, vote, read} = await addPlan(server);
    const phone = await connectAs(server, cleo);
    await vote(ana, 'no', 'yes', 'fine');
    await vote(ana, 'yes');
    await vote(ben, 'yes', 'no');
    await vote(cleo, 'fine');
    assert.equal((await phone.waitFor('changed', 7))[0].subject, 'plans');
    const plan = await read(ben);
    assert.deepEqual(tallies(plan), [
        [2, 1, 0],
        [1, 0, 1],
        [0, 1, 0],
    ]);
    assert.deepEqual(
        plan.places.map(({myVote}) => myVote),
        ['yes', 'no', null],
    );
    assert.deepEqual(names(plan.members.filter(({hasVoted}) => !hasVoted)), ['Ben Okafor', 'Cleo Marsh']);

    const [suggested] = await addOpenPlaces(server, ['Wok']);
    const at = place => ({id, restaurantId: place.id});
    await ben.call('suggestPlanPlace', at(suggested));
    assert.equal((await ben.refusal('removePlanPlace', at(places[1]))).code, 'FORBIDDEN');
    await ana.call('removePlanPlace', at(places[1]));
    const changed = await read(ben);
    assert.deepEqual(tallies(changed), [
        [2, 1, 0],
        [0, 1, 0],
        [0, 0, 0],
    ]);
    assert.deepEqual(
        changed.places.map(({removable}) => removable),
        [false, false, true],
    );
    assert.equal((await ben.refusal('voteInPlan', {...at(places[1]), vote: 'yes'})).code, 'NOT_FOUND');
    await ben.call('removePlanPlace', at(suggested));
    assert.match((await ana.refusal('removePlanPlace', at(places[0]))).message, /needs 2 places/);
});

test('a stranger finds no plan, and a member can’t act as its organiser', async () => {
    const {id, ben, places} = await addPlan(server);
    const stranger = await addPerson(server);
    const input = {id, restaurantId: places[0].id, vote: 'yes', guestId: randomUUID()};
    const organisers = [
        'closePlan',
        'cancelPlan',
        'pickPlanWinner',
        'openGuestLink',
        'revokeGuestLink',
        'removePlanGuest',
    ];
    for (const name of [...organisers, 'getPlan', 'voteInPlan', 'suggestPlanPlace', 'removePlanPlace', 'leavePlan']) {
        assert.equal((await stranger.refusal(name, input)).status, 404, name);
        assert.equal((await ben.refusal(name, {...input, id: randomUUID()})).status, 404, name);
    }
    for (const name of organisers) {
        assert.equal((await ben.refusal(name, input)).status, 403, name);
    }
    assert.equal(
        (await stranger.refusal('sendReport', {targetType: 'plan', targetId: id, reason: 'spam'})).status,
        404,
    );
});

test('the organiser can switch to any place on the ballot, and can cancel but not leave', async () => {
    const {id, ana, ben, places, vote, read} = await addPlan(server);
    const [x, y, z] = places.map(place => place.id);
    const podium = plan => [plan.state, plan.winnerId, plan.runnerUpId];
    await vote(ben, 'no', 'fine', 'yes');
    assert.equal((await ana.refusal('pickPlanWinner', {id, restaurantId: y})).code, 'CONFLICT');
    assert.deepEqual(podium(await ana.call('closePlan', {id})), ['decided', z, y]);
    assert.equal((await ben.refusal('voteInPlan', {id, restaurantId: x, vote: 'yes'})).code, 'VOTING_CLOSED');
    assert.match((await ana.refusal('pickPlanWinner', {id, restaurantId: randomUUID()})).message, /one of the plan’s/);

    const phone = await connectAs(server, ben);
    assert.equal((await read()).winnerPicked, false);
    await ana.call('pickPlanWinner', {id, restaurantId: x});
    assert.equal((await read()).winnerPicked, true);
    assert.deepEqual(podium(await ana.call('closePlan', {id})), ['decided', x, z]);
    assert.match((await ana.refusal('leavePlan', {id})).message, /cancel the plan instead/);
    await ana.call('cancelPlan', {id});
    assert.deepEqual(
        (await phone.waitFor('notice', 2)).map(({body}) => body),
        ['Change of plan: Xi’an House', 'This plan was cancelled.'],
    );
    await ana.call('leavePlan', {id});
    assert.deepEqual([podium(await read(ben)), (await ana.call('listPlans')).items], [['cancelled', null, null], []]);
});

test('a place that a moderator hides can’t win, and a hidden winner goes back to the organiser', async () => {
    const {id, ana, places, vote, read} = await addPlan(server);
    await vote(ana, 'yes', 'fine', 'no');
    await changePlace(server, places[0].id, {status: 'hidden'});
    assert.equal((await ana.call('closePlan', {id})).winnerName, 'Yard Pizza');
    await changePlace(server, places[1].id, {status: 'hidden'});
    assert.equal((await read()).state, 'undecided');
    await ana.call('pickPlanWinner', {id, restaurantId: places[2].id});
    assert.equal((await read()).winnerName, 'Zest');
});

test('a reported plan can be hidden from everyone, and restored', async () => {
    const {id, ana, ben} = await addPlan(server);
    const {url} = await ana.call('openGuestLink', {id});
    const report = await ben.call('sendReport', {targetType: 'plan', targetId: id, reason: 'offensive'});
    const {copyText, authorId} = await server.db('reports').where(report).first();
    assert.deepEqual([copyText, authorId], ['Friday dinner\nXi’an House, Yard Pizza, Zest', ana.id]);

    for (const [hidden, expected] of [
        [true, [404, 404, 0]],
        [false, [200, 200, 1]],
    ]) {
        await server.db.transaction(trx => planReports.setHidden(server.context, trx, id, hidden));
        const [own, guests, list] = [await ana.send('getPlan', {id}), await fetch(url), await ben.call('listPlans')];
        assert.deepEqual([own.status, guests.status, list.items.length], expected);
    }
});

test('a deleted member’s votes go at once', async () => {
    const {ana, ben, cleo, vote, read} = await addPlan(server);
    await vote(ana, 'fine', 'yes', 'no');
    await vote(ben, 'fine', 'yes', 'no');
    await vote(cleo, 'yes', 'no');
    await cleo.call('deleteAccount');
    const plan = await read();
    assert.deepEqual([plan.winnerName, names(plan.members)], ['Yard Pizza', ['Ana Silva', 'Ben Okafor']]);
});

test('the list is paged soonest first, drops what is over, and reads take a fixed number of statements', async () => {
    const {id, ana, places} = await addPlan(server, {title: '3'});
    for (const hours of [30, 10, 20]) {
        const startsAt = fromNow(server.context, {hours}).toISOString();
        await ana.call('createPlan', planOf(server, places, [], {title: String(hours), startsAt}));
    }
    const titles = ({items}) => items.map(({title}) => title);
    const first = await ana.call('listPlans', {limit: 3});
    assert.deepEqual(
        [titles(first), titles(await ana.call('listPlans', {cursor: first.nextCursor}))],
        [['3', '10', '20'], ['30']],
    );
    // Lets the invitations' mail go first.
    await server.advance({minutes: 1});
    assert.equal((await statementsDuring(() => ana.call('getPlan', {id}))).length, 1);
    assert.equal((await statementsDuring(() => ana.call('listPlans'))).length, 1);
    await server.advance({hours: 9});
    assert.deepEqual(titles(await ana.call('listPlans')), ['10', '20', '30']);
});
