import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, it} from 'node:test';
import {createLocalPushRelay} from '../../../../dev/server/localPushRelay';
import {befriend} from '../../../test/chat';
import {untilWaiting} from '../../../test/database';
import {addPerson} from '../../../test/people';
import {addOpenPlaces, addPlan, listenAs, planOf} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {planReports} from '../plans/reportTarget';

const push = createLocalPushRelay();
const server = await startTestServer({push});
after(() => server.stop());

const ROUNDS = 12;
// Two at once and the last. A machine that takes minutes over the rounds sends two more on the way.
const MOST_TOLD = 5;
const names = ({members}) => members.map(({displayName}) => displayName);
const settle = () => server.advance({minutes: 15});

async function repeat(step) {
    for (let round = 0; round < ROUNDS; round++) {
        await step(round);
    }
}

/** Ben has answered for every place, so he hears of each new one. Cleo keeps suggesting one and removing it. */
async function afterCleosDithering() {
    const plan = await addPlan(server);
    const [wok, last] = await addOpenPlaces(server, ['Wok', 'Last Orders']);
    const suggest = place => plan.cleo.call('suggestPlanPlace', {id: plan.id, restaurantId: place.id});
    await plan.vote(plan.ben, 'yes', 'fine', 'no');
    const told = await listenAs(server, plan.ben);
    await repeat(async () => {
        await suggest(wok);
        await plan.cleo.call('removePlanPlace', {id: plan.id, restaurantId: wok.id});
    });
    return {...plan, told, suggestLast: () => suggest(last)};
}

async function twoStrangers() {
    const [ana, ben] = [await addPerson(server, 'Ana Silva'), await addPerson(server, 'Ben Okafor')];
    const ask = async () => ({id: (await ana.call('sendFriendRequest', {email: ben.email})).id});
    return {ana, ben, ask, told: await listenAs(server, ben)};
}

describe('a block', () => {
    it('takes the blocker out of the other’s plans, in any state, and brings them no more of them', async () => {
        const {id, ana, ben, cleo, places, vote, read} = await addPlan(server);
        const decided = await ana.call('createPlan', planOf(server, places, [ben]));
        await ana.call('closePlan', decided);
        const bens = await ben.call('createPlan', planOf(server, places, [ana]));
        await Promise.all([vote(ana, 'yes', 'no', 'no'), vote(cleo, 'yes', 'no', 'no'), vote(ben, 'no')]);
        const token = randomUUID();
        await ben.call('setPushToken', {token});

        await ben.call('blockPerson', {userId: ana.id});
        const plan = await read();
        await ana.call('pickPlanWinner', {...decided, restaurantId: places[1].id});
        await ana.call('cancelPlan', {id});
        await settle();
        assert.deepEqual(push.collect(token), []);
        assert.deepEqual([names(plan), plan.winnerName], [['Ana Silva', 'Cleo Marsh'], 'Xi’an House']);
        assert.deepEqual(
            (await ben.call('listPlans')).items.map(listed => listed.id),
            [bens.id],
        );
    });

    it('leaves a plan that is over as it was', async () => {
        const {ana, ben, vote, read} = await addPlan(server);
        await vote(ben, 'yes', 'fine', 'no');
        await server.advance({hours: 5});
        const before = await read();
        await ben.call('blockPerson', {userId: ana.id});

        assert.deepEqual(await read(), before);
    });

    it('also takes them out of a plan that is being made at that moment', async () => {
        const {ana, ben, places} = await addPlan(server);
        const gate = await server.db.transaction();
        await gate.raw('lock table plan_places in share mode');
        const making = ana.call('createPlan', planOf(server, places, [ben]));
        await untilWaiting(server.db, 1);
        const blocking = ben.call('blockPerson', {userId: ana.id});
        await Promise.race([blocking, untilWaiting(server.db, 2)]);
        await gate.commit();
        await Promise.all([making, blocking]);
        assert.deepEqual((await ben.call('listPlans')).items, []);
    });

    it('changes nothing for the blocked member of a plan that both stay in, and both hear the result', async () => {
        const {id, ana, ben, cleo, vote, read} = await addPlan(server);
        const [wok, taco] = await addOpenPlaces(server, ['Wok', 'Taco']);
        await Promise.all([vote(ben, 'yes', 'no', 'no'), vote(cleo, 'yes', 'no', 'no')]);
        const before = await read(cleo);
        await ben.call('blockPerson', {userId: cleo.id});
        assert.deepEqual(await read(cleo), before);
        assert.doesNotMatch(JSON.stringify(await read(ben)), RegExp(`${cleo.id}|Cleo`));
        assert.equal((await read(ben)).voterCount, 3);

        const [benTold, cleoTold] = [await listenAs(server, ben), await listenAs(server, cleo)];
        await ben.call('suggestPlanPlace', {id, restaurantId: wok.id});
        await ben.call('removePlanPlace', {id, restaurantId: wok.id});
        await cleo.call('suggestPlanPlace', {id, restaurantId: taco.id});
        await vote(ana, 'yes', 'no', 'no');
        await cleo.call('removePlanPlace', {id, restaurantId: taco.id});
        assert.deepEqual(await benTold(), ['It’s decided: Xi’an House']);
        assert.deepEqual(await cleoTold(), ['Wok was suggested. Yes, Fine or No?', 'It’s decided: Xi’an House']);
    });
});

describe('repeats', () => {
    it('of a suggestion are merged, and the last one arrives', async () => {
        const {told, suggestLast} = await afterCleosDithering();
        await suggestLast();
        await settle();
        const bodies = await told();
        assert.ok(bodies.length <= MOST_TOLD, `${bodies.length} banners`);
        assert.equal(bodies.at(-1), 'Last Orders was suggested. Yes, Fine or No?');
    });

    it('hold up neither the result nor a cancellation, and don’t trail in after them', async () => {
        const {id, ana, told, suggestLast} = await afterCleosDithering();
        await suggestLast();
        await ana.call('closePlan', {id});
        await ana.call('cancelPlan', {id});
        assert.deepEqual((await told()).slice(-2), ['It’s decided: Xi’an House', 'This plan was cancelled.']);
        await settle();
        assert.deepEqual(await told(), []);
    });

    it('are dropped while they wait if the place, the member or the plan goes, or the sender is blocked', async () => {
        for (const end of [
            async ({id, ana, read}) => ana.call('removePlanPlace', {id, restaurantId: (await read()).places[3].id}),
            ({id, ben}) => ben.call('leavePlan', {id}),
            ({id}) => server.db.transaction(trx => planReports.setHidden(server.context, trx, id, true)),
            ({ben, cleo}) => ben.call('blockPerson', {userId: cleo.id}),
        ]) {
            const plan = await afterCleosDithering();
            await plan.suggestLast();
            await end(plan);
            await server.finishJobs();
            assert.ok((await plan.told()).length <= MOST_TOLD);
            await settle();
            assert.deepEqual(await plan.told(), []);
        }
    });

    it('of a switch of the winner are merged, and the last is never more than half a minute late', async () => {
        const {id, ana, ben, places, vote} = await addPlan(server);
        await vote(ben, 'yes', 'fine', 'no');
        await ana.call('closePlan', {id});
        const told = await listenAs(server, ben);
        for (let burst = 0; burst < 3; burst++) {
            await repeat(round => ana.call('pickPlanWinner', {id, restaurantId: places[1 - (round % 2)].id}));
            await server.advance({seconds: 30});
            const bodies = await told();
            assert.ok(bodies.length <= MOST_TOLD, `${bodies.length} banners`);
            assert.equal(bodies.at(-1), 'Change of plan: Xi’an House');
        }
    });

    it('of an invitation to someone who keeps leaving are merged', async () => {
        const {id, ana, ben} = await addPlan(server);
        const told = await listenAs(server, ben);
        await repeat(async () => {
            await ben.call('leavePlan', {id});
            await ana.call('inviteToPlan', {id, friendIds: [ben.id]});
        });
        await settle();
        assert.ok((await told()).length <= MOST_TOLD);
    });

    it('of a request that is cancelled each time are merged, and hold up nobody else’s', async () => {
        const {ana, ben, ask, told} = await twoStrangers();
        await repeat(async () => ana.call('cancelFriendRequest', await ask()));
        assert.ok((await told()).length <= MOST_TOLD);
        await (await addPerson(server)).call('sendFriendRequest', {email: ben.email});
        assert.deepEqual(await told(), ['Sent you a friend request']);
        await settle();
        assert.deepEqual(await told(), []);
    });

    it('are forgotten after a quiet day', async () => {
        await afterCleosDithering();
        await server.advance({hours: 3});
        await server.advance({hours: 25});
        const jobs = server.context.features.flatMap(feature => feature.jobs ?? []);
        await jobs.find(({name}) => name === 'forget_notice_runs').run(server.context);
        assert.deepEqual(await server.db('noticeRuns'), []);
    });
});

describe('a request after a decline', () => {
    it('waits in the list in silence, however the sender withdrew the ones in between', async () => {
        const {ana, ben, ask, told} = await twoStrangers();
        await ben.call('declineFriendRequest', await ask());
        await ben.call('declineFriendRequest', await ask());
        await ana.call('cancelFriendRequest', await ask());
        await ask();
        await ana.call('blockPerson', {userId: ben.id});
        await ana.call('unblockPerson', {userId: ben.id});
        assert.deepEqual((await ben.call('listFriendRequests')).items, []);
        const {id} = await ask();
        await settle();
        assert.deepEqual(await told(), ['Sent you a friend request']);
        assert.equal((await ben.call('listFriendRequests')).items[0].id, id);
    });

    it('is announced when it comes from the one who declined, or once the two have been friends', async () => {
        const {ana, ben, ask, told} = await twoStrangers();
        const anaTold = await listenAs(server, ana);
        await ben.call('declineFriendRequest', await ask());
        await befriend(ana, ben);
        await ben.call('removeFriend', {userId: ana.id});
        await ben.call('declineFriendRequest', await ask());
        await ben.call('sendFriendRequest', {email: ana.email});
        assert.deepEqual(await told(), Array(2).fill('Sent you a friend request'));
        assert.deepEqual(await anaTold(), ['Accepted your friend request', 'Sent you a friend request']);
    });
});
