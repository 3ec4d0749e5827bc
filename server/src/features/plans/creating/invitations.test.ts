import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {PLAN_LIMITS} from '@sevenish/contract';
import {omit, range} from 'es-toolkit';
import {befriend, connectAs} from '../../../../test/chat';
import {addPerson} from '../../../../test/people';
import {addPlan, openAsGuest} from '../../../../test/plans';
import {startTestServer} from '../../../../test/server';

let server;
before(async () => (server = await startTestServer({now: '2027-01-15T21:00:00Z'})));
after(() => server.stop());

async function addFriendOf(organiser, name) {
    const friend = await addPerson(server, name);
    await befriend(friend, organiser);
    return friend;
}

/** Ana forgot her friend Dev. */
async function addPlanWithoutDev() {
    const plan = await addPlan(server);
    const inviting = (...people) => ({id: plan.id, friendIds: people.map(({id}) => id)});
    return {...plan, inviting, dev: await addFriendOf(plan.ana, 'Dev Rao')};
}

const bodies = notices => notices.map(({body}) => body);

test('a forgotten friend is invited once, as the others were, and the vote waits for them', async () => {
    const {id, ana, ben, cleo, dev, inviting, vote, read} = await addPlanWithoutDev();
    const phone = await connectAs(server, dev);
    await Promise.all([ana.call('inviteToPlan', inviting(dev)), ana.call('inviteToPlan', inviting(dev, ben))]);
    for (const member of [ana, ben, cleo]) {
        await vote(member, 'yes', 'yes', 'no');
    }
    const [listed] = (await dev.call('listPlans')).items;
    assert.deepEqual([listed.id, listed.state, listed.votedCount, listed.voterCount], [id, 'open', 3, 4]);

    await vote(dev, 'no', 'yes', 'no');
    assert.equal((await read()).winnerName, 'Yard Pizza');
    const notices = await phone.waitFor('notice', 2);
    assert.deepEqual(bodies(notices), ['Ana Silva asks where you’d like to eat.', 'It’s decided: Yard Pizza']);
    assert.deepEqual([notices[0].title, notices[0].link], ['Friday dinner · Tonight, 7 PM', `sevenish://plan/${id}`]);
});

test('only the organiser invites, only friends, and a block looks like any stranger', async () => {
    const {ana, ben, cleo, dev, inviting, read} = await addPlanWithoutDev();
    const blocker = await addFriendOf(ana);
    await befriend(ben, dev);
    await Promise.all([blocker, cleo].map(person => person.call('blockPerson', {userId: ana.id})));
    const refusalOf = async person => omit(await ana.refusal('inviteToPlan', inviting(dev, person)), ['requestId']);
    const refusal = await refusalOf(await addPerson(server));
    assert.equal(refusal.code, 'NOT_FRIENDS');
    for (const person of [blocker, cleo, ana, {id: randomUUID()}]) {
        assert.deepEqual(await refusalOf(person), refusal);
    }
    assert.equal((await ben.refusal('inviteToPlan', inviting(dev))).code, 'FORBIDDEN');
    assert.match((await ana.refusal('inviteToPlan', inviting())).fields.friendIds, /Choose a friend/);
    assert.equal((await read()).voterCount, 2);

    await dev.call('blockPerson', {userId: ben.id});
    await ana.call('inviteToPlan', inviting(dev));
    assert.doesNotMatch(JSON.stringify(await read(dev)), /Okafor/);
    assert.match(JSON.stringify(await read(ben)), /Dev Rao/);
});

test('invitations sent at once don’t pass the limit, which counts neither guests nor those who left', async () => {
    const {id, ana, ben, dev, inviting, read} = await addPlanWithoutDev();
    await (await openAsGuest((await ana.call('openGuestLink', {id})).url)).join('Gus');
    const [one, other, ...rest] = await Promise.all(range(PLAN_LIMITS.friends - 1).map(() => addFriendOf(ana)));
    await ana.call('inviteToPlan', inviting(...rest));
    const replies = await Promise.all([one, other].map(friend => ana.send('inviteToPlan', inviting(friend))));
    assert.deepEqual(replies.map(({status}) => status).sort(), [204, 409]);
    assert.match(
        (await ana.refusal('inviteToPlan', inviting(dev))).message,
        /takes 30 members besides you, and this one has 30/,
    );

    await ben.call('leavePlan', {id});
    await ana.call('inviteToPlan', inviting(dev));
    assert.equal((await read()).members.length, 1 + PLAN_LIMITS.friends);
});

test('someone who left can be invited back, and starts with no votes', async () => {
    const {id, ana, ben, inviting, vote, read} = await addPlanWithoutDev();
    await vote(ben, 'yes', 'no', 'no');
    await ben.call('leavePlan', {id});
    await ana.call('inviteToPlan', inviting(ben));
    const {hasVoted, places} = await read(ben);
    assert.deepEqual([hasVoted, places[0].tally.yes], [false, 0]);
});

test('after the voting a friend joins the result, until the plan is cancelled or over', async () => {
    for (const [answer, told, state] of [
        ['yes', 'Ana Silva invites you to Xi’an House.', 'decided'],
        ['no', 'Ana Silva invites you along, and will pick the place.', 'undecided'],
    ]) {
        const {id, ana, dev, inviting, vote, read} = await addPlanWithoutDev();
        const phone = await connectAs(server, dev);
        await vote(ana, answer);
        await ana.call('closePlan', {id});
        await ana.call('inviteToPlan', inviting(dev));
        assert.equal((await read(dev)).state, state);
        await ana.call('cancelPlan', {id});
        assert.deepEqual(bodies(await phone.waitFor('notice', 2)), [told, 'This plan was cancelled.']);
        assert.equal((await ana.refusal('inviteToPlan', inviting(dev))).message, 'This plan was cancelled.');
    }

    const {ana, dev, inviting} = await addPlanWithoutDev();
    await server.advance({hours: 4, minutes: 30});
    assert.equal((await ana.refusal('inviteToPlan', inviting(dev))).message, 'This plan is over.');
});
