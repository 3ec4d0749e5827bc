import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {up} from '../../migrations/152_blockers_leave_plans';
import {listenAs} from '../plans';
import {startUpgradedServer} from './upgradedServer';

const server = await startUpgradedServer('1.0.0');
after(server.stop);
const {plans} = server.keys;
const {ana, ben, cleo, fay} = server.people;

/** The recording has no block inside a plan, so one is stored as 1.0.0 did it, and the migration runs again. */
async function upgradeWithBlock(blocker, blocked) {
    await server.db('blocks').insert({blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.now()});
    await up(server.db);
    await server.finishJobs();
    const {state, members} = await blocked.call('getPlan', {id: plans.open});
    return [state, members.map(({id}) => id)];
}

test('an old block leaves a decided plan’s members and votes as they were', async t => {
    const trx = await server.db.transaction();
    t.after(() => trx.rollback());
    const plan = await trx('plans').where({state: 'closed'}).first();
    const voters = () => trx('planVoters').where({planId: plan.id}).orderBy('position');
    const stored = () => Promise.all([voters(), trx('planVotes').where({planId: plan.id}).count()]);
    const before = await stored();
    const {userId} = await voters().whereNot({userId: plan.organiserId}).first();
    await trx('blocks').insert({blockerId: userId, blockedId: plan.organiserId, createdAt: server.clock.now()});
    await up(trx);

    assert.deepEqual(await stored(), before);
});

test('an old block takes the blocker out of the other’s open plans, and closes one that waited for them alone', async () => {
    const id = plans.open;
    await server.db('planVotes').where({planId: id}).delete();
    await ana.call('revokeGuestLink', {id});
    for (const place of (await ana.call('getPlan', {id})).places) {
        await ana.call('voteInPlan', {id, restaurantId: place.id, vote: 'yes'});
    }

    assert.deepEqual(await upgradeWithBlock(cleo, ana), ['open', [ana.id, ben.id]]);
    await assert.rejects(cleo.call('getPlan', {id}), /UNKNOWN_PLAN/);
    assert.deepEqual(await upgradeWithBlock(ben, ana), ['decided', [ana.id]]);
    assert.deepEqual(
        (await ben.call('listPlans')).items.map(({title, voterCount}) => [title, voterCount]),
        [['Saturday supper', 2]],
    );
});

test('an old decline keeps the next request silent', async () => {
    const told = await listenAs(server, ana);
    await fay.call('sendFriendRequest', {email: ana.email});

    assert.deepEqual(await told(), []);
});
