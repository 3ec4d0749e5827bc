import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addPlace, changePlace, everyDay} from '../../../../test/places';
import {addOpenPlaces, addPlan, listenAs, openAsGuest} from '../../../../test/plans';
import {startTestServer} from '../../../../test/server';
import {fromNow} from '../../../platform/time/fromNow';
import {updatePlaces} from '../../places';
import {placeData} from '../placeData';

const server = await startTestServer({now: '2027-01-15T17:00:00Z'});
after(server.stop);

// On a Friday in New York.
const [SIX, SEVEN, EIGHT, NINE] = ['15T23', '16T00', '16T01', '16T02'].map(at => `2027-01-${at}:00:00.000Z`);
const EVENING = {startsAt: SEVEN, times: [EIGHT, '2027-01-15T19:00:00-05:00', SIX, SEVEN], closesAt: undefined};

const counts = ({times}) => times.map(({count}) => count);
const inHours = hours => fromNow(server.context, {hours}).toISOString();
const addEarlyBird = () => addPlace(server, {name: 'Early Bird', hours: everyDay('11:00', '20:30')});

test('the time that suits most wins, then the earliest, among those at which the winner is open', async () => {
    const [early, [late]] = [await addEarlyBird(), await addOpenPlaces(server, ['Late Show'])];
    for (const [winner, cleosTimes, expected] of [
        [late, [EIGHT], EIGHT],
        [late, [SEVEN, EIGHT], SEVEN],
        [early, [EIGHT], SEVEN],
    ]) {
        const {id, ana, ben, cleo} = await addPlan(server, {...EVENING, restaurantIds: [early.id, late.id]});
        await ben.call('setPlanAvailability', {id, times: [SIX]});
        await ben.call('setPlanAvailability', {id, times: ['2027-01-15T19:00-05:00', EIGHT]});
        await cleo.call('setPlanAvailability', {id, times: cleosTimes});
        await cleo.call('voteInPlan', {id, restaurantId: winner.id, vote: 'yes'});
        const plan = await ana.call('closePlan', {id});
        assert.deepEqual(
            [plan.winnerId, plan.startsAt, counts(plan)],
            [winner.id, expected, [0, cleosTimes.length, 2]],
        );
        assert.deepEqual([plan.votedCount, (await ben.call('listPlans')).items[0].startsAt], [2, expected]);

        await ana.call('pickPlanWinner', {id, restaurantId: early.id});
        assert.equal((await ben.call('getPlan', {id})).startsAt, SEVEN);
    }
});

test('ticks that waited while a time was withdrawn count for the times that are left', async () => {
    const {id, ana, ben, read} = await addPlan(server, {...EVENING, times: [SIX, SEVEN, NINE]});
    await ana.call('updatePlan', {id, times: [SIX, SEVEN]});
    await ben.call('setPlanAvailability', {id, times: [SEVEN, NINE]});
    assert.deepEqual(
        (await read(ben)).times.map(({suitsMe}) => suitsMe),
        [false, true],
    );

    await ana.call('closePlan', {id});
    await ben.call('setPlanAvailability', {id, times: [SEVEN, NINE]});
    assert.equal((await read()).startsAt, SEVEN);
});

test('one place is decided at once, and with several times only they are asked about', async () => {
    const restaurantIds = [(await addEarlyBird()).id];
    const {read} = await addPlan(server, {restaurantIds, startsAt: SEVEN, closesAt: inHours(-1)});
    assert.deepEqual([(await read()).state, (await read()).winnerName], ['decided', 'Early Bird']);

    const {id, ana, ben, cleo, places, ...poll} = await addPlan(server, {...EVENING, restaurantIds});
    assert.equal((await ben.refusal('suggestPlanPlace', {id, restaurantId: places[0].id})).code, 'VOTING_CLOSED');
    assert.match((await ben.refusal('setPlanAvailability', {id, times: [NINE]})).fields.times, /isn’t on offer/);
    await ana.call('setPlanAvailability', {id, times: [SEVEN]});
    await ben.call('setPlanAvailability', {id, times: []});
    await cleo.call('setPlanAvailability', {id, times: [SIX]});
    await cleo.call('setPlanAvailability', {id, times: [SIX, SEVEN]});
    await server.advance({seconds: 31});
    assert.deepEqual(await poll.lines(), ['It’s decided: Early Bird, Fri, Jan 15, 7 PM']);
});

test('an answer that is sent again after the close succeeds, and a new one is told that it is late', async () => {
    const {id, ana, ben, places, vote} = await addPlan(server, EVENING);
    await vote(ben, 'yes');
    await ben.call('setPlanAvailability', {id, times: [SIX]});
    await ana.call('closePlan', {id});
    await vote(ben, 'yes');
    await ben.call('setPlanAvailability', {id, times: [SIX]});
    assert.equal((await ben.refusal('voteInPlan', {id, restaurantId: places[0].id, vote: 'no'})).code, 'VOTING_CLOSED');
    assert.equal((await ben.refusal('setPlanAvailability', {id, times: [SEVEN]})).code, 'VOTING_CLOSED');
});

test('the organiser’s changes keep the votes, reach everyone, and happen once when sent twice', async () => {
    const {id, ana, ben, cleo, vote, read, lines} = await addPlan(server, EVENING);
    await vote(ben, 'yes', 'no', 'no');
    await ben.call('setPlanAvailability', {id, times: [SIX, SEVEN]});
    await ana.call('updatePlan', {id, times: [SEVEN, NINE]});
    assert.deepEqual([counts(await read()), (await read(ben)).hasVoted], [[1, 0], false]);
    await ana.call('closePlan', {id});

    const told = await listenAs(server, ben);
    const {closesAt, revision} = await read();
    const changes = {id, title: 'Birthday', note: 'Booked for 6', startsAt: EIGHT, closesAt};
    await Promise.all([ana.call('updatePlan', changes), ana.call('updatePlan', changes)]);
    const plan = await read(cleo);
    const deeds = 'moved it from 7 PM to 8 PM, renamed it “Birthday”, and left a note: “Booked for 6”';
    assert.deepEqual(
        [plan.title, plan.note, plan.startsAt, plan.revision, plan.places[0].tally.yes, counts(plan)],
        ['Birthday', 'Booked for 6', EIGHT, revision + 1, 1, [1, 0]],
    );
    assert.deepEqual([await told(), (await lines(cleo)).slice(2)], [[`Ana Silva ${deeds}`], [`Ana ${deeds}`]]);
    assert.equal((await cleo.call('getConversation', {id: plan.conversationId})).party.name, 'Birthday');

    await ana.call('updatePlan', {id, note: '', startsAt: inHours(1)});
    assert.equal((await read()).note, null);
});

test('a bad change is refused by field, and none of it is kept', async () => {
    const {id, ana, ben, read} = await addPlan(server, {...EVENING, restaurantIds: [(await addEarlyBird()).id]});
    const before = await read();
    for (const [fields, message] of [
        [{startsAt: inHours(-1)}, /has passed/],
        [{startsAt: NINE}, /^Early Bird isn’t open/],
        [{times: [SEVEN, inHours(-1)]}, /has passed/],
        [{closesAt: SEVEN}, /after the earliest time/],
        [{closesAt: inHours(-1)}, /already be closed/],
        [{title: ' '}, /title/],
        [{note: 'x'.repeat(201)}, /at most 200/],
        [{note: 'Fucking booked'}, /word filter/],
    ]) {
        const refusal = await ana.refusal('updatePlan', {id, title: 'Supper', ...fields});
        assert.match(refusal.fields[Object.keys(fields)[0]], message);
    }
    assert.equal((await ben.refusal('updatePlan', {id, title: 'Mine'})).code, 'FORBIDDEN');
    assert.deepEqual(await read(), before);

    await ana.call('updatePlan', {id, startsAt: SIX});
    assert.deepEqual([(await read()).state, (await read()).startsAt], ['decided', SIX]);
});

test('a plan hears once that its place is shut, hidden or back, and the organiser can go elsewhere', async () => {
    const place = await addEarlyBird();
    const {id, ana, ben, places, read, lines} = await addPlan(server, {startsAt: SEVEN, restaurantIds: [place.id]});
    const told = await listenAs(server, ben);
    for (const changes of [
        {closedForGood: true},
        {closedForGood: false, hours: everyDay('08:00', '16:00')},
        {hours: everyDay('08:00', '23:00')},
        {priceLevel: 3},
        {status: 'hidden'},
    ]) {
        await changePlace(server, place.id, changes);
        await server.finishJobs();
    }
    const news = [
        'Early Bird won’t be open for the whole meal.',
        'Early Bird is no longer closed for the meal.',
        'Early Bird is no longer listed, so the organiser will pick another place.',
    ];
    await server.advance({seconds: 31});
    assert.deepEqual([await lines(ben), await told(), (await read()).state], [news, news, 'undecided']);

    await ana.call('suggestPlanPlace', {id, restaurantId: places[2].id});
    await ana.call('pickPlanWinner', {id, restaurantId: places[2].id});
    assert.equal((await read(ben)).winnerName, 'Zest');
});

test('an import that shuts a place holds up no vote, and tells the plan when it commits', async () => {
    const {id, ben, vote, lines} = await addPlan(server, {startsAt: SEVEN});
    const wok = await addPlace(server, {name: 'Wok'});
    await ben.call('suggestPlanPlace', {id, restaurantId: wok.id});
    await server.db.transaction(async trx => {
        await updatePlaces(server.context, trx, [{id: wok.id, hours: everyDay('08:00', '15:00')}], 'osm');
        await vote(ben, 'yes', 'yes', 'yes');
        assert.deepEqual(await lines(), ['Ben suggested Wok']);
    });
    await server.finishJobs();
    assert.deepEqual(await lines(), ['Ben suggested Wok', 'Wok won’t be open for the whole meal.']);
});

test('a merged place’s slot, votes, win and closed tally go to the one that is kept', async () => {
    const merge = (gone, kept) =>
        server.db.transaction(trx => placeData.merge(server.context, trx, {goneId: gone.id, keptId: kept.id}));
    const ballot = ({places}) => places.map(({name, tally}) => [name, tally.yes, tally.no]);
    const {id, ana, ben, places, vote, read} = await addPlan(server);
    await vote(ana, 'yes');
    await vote(ben, 'yes', 'no', 'no');
    await merge(places[0], places[1]);
    assert.deepEqual(ballot(await ana.call('closePlan', {id})), [
        ['Yard Pizza', 1, 1],
        ['Zest', 0, 1],
    ]);

    await merge(places[1], ...(await addOpenPlaces(server, ['The Yard'])));
    const plan = await read();
    assert.deepEqual(
        [plan.winnerName, ballot(plan)],
        [
            'The Yard',
            [
                ['The Yard', 1, 1],
                ['Zest', 0, 1],
            ],
        ],
    );
});

test('a postponed plan outlasts its first deadline, stays listed and keeps its guests', async () => {
    const {id, ana, ben, read} = await addPlan(server);
    await (await openAsGuest((await ana.call('openGuestLink', {id})).url)).join('Gus');
    await ana.call('updatePlan', {id, startsAt: inHours(50), closesAt: inHours(40)});
    await server.advance({hours: 39});
    const [listed] = (await ben.call('listPlans')).items;
    assert.deepEqual([listed.state, listed.voterCount], ['open', 4]);
    await server.advance({hours: 2});
    assert.equal((await server.db('plans').where({id}).first()).state, 'closed');
    await server.advance({hours: 34});
    assert.deepEqual((await read()).guests, []);
});
