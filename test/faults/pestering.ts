import assert from 'node:assert/strict';
import {range} from 'es-toolkit';
import type {Bench} from '../../bench/harness/bench';
import {prepareSite} from '../../bench/harness/server';
import {befriend} from '../../server/test/chat';
import {eventually} from '../../server/test/eventually';
import {addPerson, type TestPerson} from '../../server/test/people';
import {addOpenPlaces, addPlan, planOf} from '../../server/test/plans';
import {pretendGorush} from '../../server/test/standIns/gorush';
import {startServer} from './harness/servers';
import {startStandIn} from './harness/standIn';

// Two at once and the last. A machine that takes minutes over a burst sends two more on the way.
const MOST_PUSHES = 5;

async function startWithRelay(bench: Bench) {
    const gorush = pretendGorush();
    const PUSH_RELAY_URL = await startStandIn(bench, gorush.app);
    const server = await startServer(bench, await prepareSite(bench), {environment: {PUSH_RELAY_URL}});
    const isIdle = async () => !(await server.db('graphile_worker.jobs').where({taskIdentifier: 'send_push'}).first());

    /** Gives the person a phone, and a function that says which pushes it has had once none is on its way. */
    async function phoneOf(person: TestPerson) {
        await person.call('setPushToken', {token: person.id});
        return async () => {
            await eventually(isIdle);
            return gorush.received.filter(({tokens}) => tokens.includes(person.id)).map(({message}) => message);
        };
    }
    return {server, phoneOf, quick: bench.quick};
}

type Scene = Awaited<ReturnType<typeof startWithRelay>>;

async function plansAcrossABlock({server, phoneOf, quick}: Scene) {
    const [ana, ben, cleo] = await Promise.all(range(3).map(() => addPerson(server)));
    await Promise.all([befriend(ana, ben), befriend(ana, cleo)]);
    const places = await addOpenPlaces(server, ['Wok', 'Zest']);
    const ids: string[] = [];
    while (ids.length < (quick ? 5 : 60)) {
        ids.push((await ana.call('createPlan', planOf(server, places, [ben, cleo]))).id);
    }
    const [bensPushes, cleosPushes] = [await phoneOf(ben), await phoneOf(cleo)];

    await ben.call('blockPerson', {userId: ana.id});
    for (const id of ids) {
        await ana.call('closePlan', {id});
        await ana.call('pickPlanWinner', {id, restaurantId: places[0].id});
        await ana.call('cancelPlan', {id});
    }
    assert.equal((await bensPushes()).length, 0);
    assert.deepEqual((await ben.call('listPlans')).items, []);
    assert.equal((await cleosPushes()).filter(message => message === 'This plan was cancelled.').length, ids.length);
    return `${ids.length} plans by a blocked person: no push to the blocker, and every cancellation to another member`;
}

async function suggestingAndRemoving({server, phoneOf, quick}: Scene) {
    const {id, ana, ben, cleo, vote} = await addPlan(server);
    const [wok, last] = await addOpenPlaces(server, ['Wok', 'Last Orders']);
    await vote(ben, 'yes', 'no', 'no');
    const pushes = await phoneOf(ben);
    const rounds = quick ? 10 : 100;

    for (let round = 0; round < rounds; round++) {
        await cleo.call('suggestPlanPlace', {id, restaurantId: wok.id});
        await cleo.call('removePlanPlace', {id, restaurantId: wok.id});
    }
    await cleo.call('suggestPlanPlace', {id, restaurantId: last.id});
    // How long the last one waits depends on how long the burst took, so its turn is brought forward.
    await server.db.raw(
        `select graphile_worker.reschedule_jobs(array[id], run_at => now())
         from graphile_worker.jobs where task_identifier = 'send_held_notice'`,
    );
    await eventually(async () => (await pushes()).at(-1)?.startsWith('Last Orders'));
    const {length} = await pushes();
    assert.ok(length <= MOST_PUSHES, `${length} pushes`);
    await ana.call('closePlan', {id});
    assert.equal((await pushes()).at(-1), 'It’s decided: Xi’an House');
    return `${rounds + 1} suggestions in a row: ${length} pushes, ending with the latest, and the result did not wait`;
}

async function askingAfterADecline({server, phoneOf}: Scene) {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    const pushes = await phoneOf(ben);
    for (let round = 0; round < 30; round++) {
        const {id} = await ana.call('sendFriendRequest', {email: ben.email});
        await ben.call('declineFriendRequest', {id});
    }
    assert.deepEqual(await pushes(), ['Sent you a friend request']);
    return '30 friend requests, each declined: 1 push';
}

async function pestering(bench: Bench) {
    const scene = await startWithRelay(bench);
    return [await plansAcrossABlock(scene), await suggestingAndRemoving(scene), await askingAfterADecline(scene)];
}

export const trials = {pestering};
