import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {VOTES} from '@sevenish/contract';
import {range, sum} from 'es-toolkit';
import fc from 'fast-check';
import {createClient} from '../../../../test/client';
import {untilWaiting} from '../../../../test/database';
import {addOpenPlaces, addPlan, listenAs, openAsGuest, planOf} from '../../../../test/plans';
import {startTestServer} from '../../../../test/server';
import {fromNow} from '../../../platform/time/fromNow';
import {closeWhenDue} from './closingService';

let server, second;
before(async () => {
    server = await startTestServer();
    second = await startTestServer({database: server.database});
});
after(async () => {
    await second.stop();
    await server.stop();
});

const throughSecond = person => createClient(second.url, person.accessToken);
const storedState = async id => (await server.db('plans').where({id}).first()).state;
/** Leaves the job queue behind, as if it were late. */
const setClocks = time => [server, second].forEach(({clock}) => clock.set(time));

test('the last two votes, at once on two servers, close the plan once', async () => {
    const {id, ana, ben, cleo, places, vote} = await addPlan(server);
    await vote(ana, 'fine', 'no', 'yes');
    await Promise.all([vote(ben, 'fine', 'no'), vote(cleo, 'fine', 'no')]);
    const listeners = await Promise.all([ana, ben, cleo].map(person => listenAs(server, person)));
    const last = {id, restaurantId: places[2].id, vote: 'yes'};
    // Held until both are under way, so that they do overlap.
    const gate = await server.db.transaction();
    await gate.raw('lock table plan_votes in share mode');
    const both = Promise.all([ben.call('voteInPlan', last), throughSecond(cleo).call('voteInPlan', last)]);
    await untilWaiting(server.db, 2);
    await gate.commit();
    await both;
    for (const told of listeners) {
        assert.deepEqual(await told(), ['It’s decided: Zest']);
    }
});

test('of seven places suggested at once, only those up to the eighth get in', async () => {
    const {id, ben, cleo, read} = await addPlan(server);
    const more = await addOpenPlaces(server, range(7).map(String));
    const replies = await Promise.all(
        more.map((place, index) =>
            (index % 2 ? ben : throughSecond(cleo)).send('suggestPlanPlace', {id, restaurantId: place.id}),
        ),
    );
    assert.deepEqual(replies.map(({status}) => status).sort(), [204, 204, 204, 204, 204, 409, 409]);
    assert.equal((await read()).places.length, 8);
});

test('voting also closes when the last thing awaited goes away', async () => {
    const endings = [
        [['no', 'yes'], {}, ({id, cleo}) => cleo.call('leavePlan', {id})],
        [['yes', 'no'], {}, ({id, ana, places}) => ana.call('removePlanPlace', {id, restaurantId: places[2].id})],
        [['yes', 'no', 'no'], {withGuestLink: true}, ({id, ana}) => ana.call('revokeGuestLink', {id})],
    ];
    for (const [cleosVotes, fields, end] of endings) {
        const plan = await addPlan(server, fields);
        await plan.vote(plan.ana, 'yes', 'fine', 'no');
        await plan.vote(plan.ben, 'yes', 'fine', 'no');
        await plan.vote(plan.cleo, ...cleosVotes);
        assert.equal(await storedState(plan.id), 'open');
        await end(plan);
        assert.equal((await plan.read()).winnerName, 'Xi’an House');
    }
});

test('when no place suits anyone, the organiser is asked to pick', async () => {
    const {id, ana, ben, places, vote, read} = await addPlan(server);
    const [anaTold, benTold] = [await listenAs(server, ana), await listenAs(server, ben)];
    await vote(ben, 'no', 'no');
    const {state, winnerId} = await ana.call('closePlan', {id});
    assert.deepEqual([state, winnerId], ['undecided', null]);
    await ana.call('pickPlanWinner', {id, restaurantId: places[1].id});
    assert.equal((await read(ben)).state, 'decided');
    assert.deepEqual(await anaTold(), ['No place got a Yes or a Fine. Pick where to go.', 'It’s decided: Yard Pizza']);
    assert.match((await benTold())[0], /the organiser will pick/);
});

test('the winner and the runner-up don’t depend on the order of the votes', async () => {
    const {ana, ben, cleo, places} = await addPlan(server);
    const voters = [ana, ben, cleo];
    async function outcomeOf(votes) {
        const {id} = await ana.call('createPlan', planOf(server, places, [ben, cleo]));
        for (const {voter, place, vote} of votes) {
            await voters[voter].call('voteInPlan', {id, restaurantId: places[place].id, vote});
        }
        const {state, winnerId, runnerUpId} = await ana.call('closePlan', {id});
        return {state, winnerId, runnerUpId};
    }
    const aVote = fc.record({voter: fc.nat(2), place: fc.nat(2), vote: fc.constantFrom(...VOTES)});
    const twoOrders = fc
        .uniqueArray(aVote, {minLength: 2, maxLength: 9, selector: ({voter, place}) => `${voter} ${place}`})
        .chain(votes => fc.tuple(fc.constant(votes), fc.shuffledSubarray(votes, {minLength: votes.length})));
    await fc.assert(
        fc.asyncProperty(twoOrders, async ([one, other]) => {
            assert.deepEqual(...(await Promise.all([outcomeOf(one), outcomeOf(other)])));
        }),
        {seed: 7, numRuns: 25},
    );
});

test('a plan past its deadline never reads as open, however late its job', async () => {
    const readers = [
        async ({read}) => (await read()).winnerName,
        async ({ben}) => (await ben.call('listPlans')).items[0].winnerName,
        async ({url}) => (await openAsGuest(url)).page.querySelector('.winner h3').text,
    ];
    for (const readWinner of readers) {
        const plan = await addPlan(server);
        const {id, ana, ben} = plan;
        const {url} = await ana.call('openGuestLink', {id});
        await plan.vote(ben, 'no', 'yes');
        setClocks((await plan.read()).closesAt);
        const told = await listenAs(server, ben);
        assert.equal(await storedState(id), 'open');
        assert.deepEqual(
            await Promise.all(range(3).map(() => readWinner({...plan, url}))),
            Array(3).fill('Yard Pizza'),
        );
        await Promise.all([server, second].map(({context}) => closeWhenDue.run(context, {planId: id})));
        assert.deepEqual(await told(), ['It’s decided: Yard Pizza']);
    }
});

test('a vote that is still waiting for its turn at the deadline is refused, and not counted', async () => {
    const {id, ana, ben, places, vote, read} = await addPlan(server);
    await vote(ana, 'fine');
    const {closesAt} = await read();
    const turn = await server.db.transaction();
    await turn('plans').where({id}).forUpdate();
    const late = ben.refusal('voteInPlan', {id, restaurantId: places[1].id, vote: 'yes'});
    await untilWaiting(server.db, 1);
    setClocks(closesAt);
    await turn.commit();
    assert.equal((await late).message, 'Voting has closed.');
    const plan = await read();
    assert.deepEqual([plan.winnerId, sum(plan.places.map(({tally}) => tally.yes))], [places[0].id, 0]);
});

test('the deadline closes a plan that nobody reads, once, after the server that made it has stopped', async () => {
    const {ana, ben, places, ...first} = await addPlan(server);
    await ana.call('cancelPlan', {id: first.id});
    const {id} = await throughSecond(ana).call('createPlan', planOf(server, places, [ben]));
    await ben.call('voteInPlan', {id, restaurantId: places[2].id, vote: 'fine'});
    const told = await listenAs(server, ben);
    await second.stop();
    second = await startTestServer({database: server.database, now: server.clock.now().toISOString()});
    assert.equal(await storedState(id), 'open');
    // Either server may take the job.
    second.clock.set(fromNow(server.context, {hours: 2}));
    await server.advance({hours: 2});
    assert.deepEqual([await storedState(id), await told()], ['closed', ['It’s decided: Zest']]);
});
