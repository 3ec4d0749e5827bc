import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {mailFor, subjectsFor} from '../../../test/mail';
import {addDecidedPlan} from '../../../test/meals';
import {addPerson} from '../../../test/people';
import {addPlan, planOf} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {fromNow} from '../../platform/time/fromNow';
import {setSuspended} from '../accounts/profile/suspensionService';
import {queueDigests} from './digestService';

const server = await startTestServer();
after(server.stop);

const suspend = ({id}) => server.db.transaction(trx => setSuspended(server.context, trx, id, true));
const remove = person => person.call('deleteAccount');
const labelsOf = mails => mails.map(({subject}) => subject.split(':')[0]);

test('mail that is waiting when the organiser is deleted or suspended goes once, with nothing of theirs', async () => {
    const close = ({id, ana, vote}) => vote(ana, 'yes').then(() => ana.call('closePlan', {id}));
    const turns = {
        'You’re invited': undefined,
        'It’s decided': close,
        'New time': ({id, ana}) =>
            ana.call('updatePlan', {id, startsAt: fromNow(server.context, {hours: 5}).toISOString()}),
        async 'Change of plan'(plan) {
            await close(plan);
            await mailFor(server, plan.ben).then(() => mailFor(server, plan.cleo));
            await plan.ana.call('pickPlanWinner', {id: plan.id, restaurantId: plan.places[1].id});
        },
        Cancelled: ({id, ana}) => ana.call('cancelPlan', {id}),
    };
    for (const end of [remove, suspend]) {
        for (const [label, turn] of Object.entries(turns)) {
            const plan = await addPlan(server, {title: 'Quillon’s do'});
            const mailed = async () => [...(await mailFor(server, plan.ben)), ...(await mailFor(server, plan.cleo))];
            if (turn) {
                await mailed();
                await turn(plan);
            }
            await end(plan.ana);

            const mails = await mailed();
            assert.deepEqual(labelsOf(mails), [label, label]);
            assert.doesNotMatch(JSON.stringify([mails, await plan.cleo.call('listNotices')]), /Quillon|Ana /);
        }
    }
});

test('a mail that is being sent as the organiser goes isn’t sent again', async t => {
    const {id, ana, ben, cleo} = await addPlan(server);
    await cleo.call('leavePlan', {id});
    await mailFor(server, ben);
    const {mailer} = server.context;
    const {send} = mailer;
    t.mock.method(mailer, 'send', mail => suspend(ana).then(() => send(mail)), {times: 1});
    await ana.call('updatePlan', {id, startsAt: fromNow(server.context, {hours: 5}).toISOString()});

    assert.deepEqual([labelsOf(await mailFor(server, ben)), await mailFor(server, ben)], [['New time'], []]);
});

test('a removed member is mailed for each plan, unless they are back in it, and their digest isn’t put off', async () => {
    const {id, ana, ben, cleo, places} = await addDecidedPlan(server);
    const lunch = await ana.call('createPlan', planOf(server, [places[0]], [ben], {title: 'Lunch'}));
    await mailFor(server, ben).then(() => mailFor(server, cleo));
    await ana.call('removePlanMember', {id, userId: ben.id});
    await ana.call('removePlanMember', {id: lunch.id, userId: ben.id});
    await ana.call('removePlanMember', {id, userId: cleo.id});
    await ana.call('inviteToPlan', {id, friendIds: [cleo.id]});

    assert.deepEqual((await subjectsFor(server, ben)).sort(), [
        'Friday dinner: You’re no longer in this plan',
        'Lunch: You’re no longer in this plan',
    ]);
    assert.deepEqual(labelsOf(await mailFor(server, cleo)), ['Ana invites you']);

    await (await addPerson(server)).call('sendFriendRequest', {email: ben.email});
    await server.advance({minutes: 20});
    await queueDigests.run(server.context);
    assert.match(String(await subjectsFor(server, ben)), /friend request/);
});

test('someone whom a hand-over puts out, or who was removed just before it, is mailed', async () => {
    for (const putOut of [
        ({id, ana, cleo}) => ana.call('removePlanMember', {id, userId: cleo.id}),
        ({ben, cleo}) =>
            cleo.call('blockPerson', {userId: ben.id}).then(() => ben.call('blockPerson', {userId: cleo.id})),
    ]) {
        const plan = await addDecidedPlan(server);
        await mailFor(server, plan.cleo);
        await putOut(plan);
        await remove(plan.ana);

        const [subject, ...others] = await subjectsFor(server, plan.cleo);
        assert.match(subject, /You’re no longer in this plan/);
        assert.deepEqual(others, []);
    }
});

test('a suspended organiser leaves a plan that passes to someone whom they have blocked', async () => {
    const {id, ana, ben, cleo, read} = await addPlan(server);
    await cleo.call('leavePlan', {id});
    await ana.call('blockPerson', {userId: ben.id});
    await suspend(ana);

    const {isOrganiser, members} = await read(ben);
    assert.deepEqual([isOrganiser, members.map(member => member.id), await mailFor(server, ana)], [true, [ben.id], []]);
});
