import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {formatMealDate} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import {befriend, connectAs} from '../../../../test/chat';
import {untilWaiting} from '../../../../test/database';
import {addPerson} from '../../../../test/people';
import {addPlan, listenAs, openAsGuest, planOf} from '../../../../test/plans';
import {startTestServer} from '../../../../test/server';
import {tracesOf} from '../../../../test/traces';
import {fromNow} from '../../../platform/time/fromNow';

const server = await startTestServer({now: '2027-01-15T21:00:00Z'});
after(server.stop);

const names = people => people.map(({displayName}) => displayName);
const linkOf = url => ({token: url.split('/').at(-1)});

async function addPlanWithGuest(name) {
    const plan = await addPlan(server);
    const {url} = await plan.ana.call('openGuestLink', {id: plan.id});
    const guest = await openAsGuest(url);
    await guest.join(name);
    await guest.vote(plan.places[0], 'yes');
    const personalLink = linkOf(guest.page.querySelector('#personal-link').getAttribute('value'));
    return {...plan, url, guest, personalLink};
}

test('the headcount is those who are going, with their extras, and the organiser hears who drops out', async () => {
    const {id, ana, ben, cleo, guest, read, lines} = await addPlanWithGuest('Sam');
    const heads = async () => Object.values(pick(await read(cleo), ['headcount', 'maybeCount', 'unansweredCount']));
    const told = await listenAs(server, ana);
    for (const extra of [1, 2, 2]) {
        await ben.call('setPlanRsvp', {id, answer: 'going', extra});
    }
    await cleo.call('setPlanRsvp', {id, answer: 'maybe', extra: 1});
    await guest.press('Going');
    await cleo.call('blockPerson', {userId: ben.id});
    assert.deepEqual([await heads(), (await ana.call('listPlans')).items[0].headcount], [[4, 2, 1], 4]);
    assert.match((await ben.refusal('setPlanRsvp', {id, answer: 'going', extra: 11})).fields.extra, /0 to 10/);

    await ben.call('setPlanRsvp', {id, answer: 'no', extra: 2});
    assert.deepEqual([await heads(), await told()], [[1, 2, 1], ['Ben Okafor can’t come after all.']]);
    assert.deepEqual(await lines(), [
        'Sam joined as a guest',
        'Ben is going',
        'Cleo may come',
        'Sam is going',
        'Ben can’t come',
    ]);
});

test('a nudge reaches those who haven’t answered, once for the vote and once for the headcount', async () => {
    const {id, url, ana, ben, cleo, guest, vote, read} = await addPlanWithGuest('Sam');
    await vote(ben, 'yes', 'no', 'no');
    const [benTold, cleoTold] = [await listenAs(server, ben), await listenAs(server, cleo)];
    const replies = await Promise.all([ana.send('nudgePlan', {id}), ana.send('nudgePlan', {id})]);
    await guest.open(url);
    assert.deepEqual([replies.map(({status}) => status).sort(), (await read()).canNudge], [[204, 409], false]);
    assert.deepEqual([await benTold(), await cleoTold()], [[], ['Ana Silva is waiting for your vote.']]);
    assert.match(guest.text, /Ana is waiting for your answer/);

    await ana.call('closePlan', {id});
    await cleo.call('setPlanRsvp', {id, answer: 'maybe'});
    await ana.call('nudgePlan', {id});
    assert.deepEqual(
        [(await benTold()).slice(1), (await cleoTold()).slice(1)],
        [['Ana Silva asks whether you’re coming.'], []],
    );
});

test('the thread’s members follow the plan’s, and everyone hears who goes', async () => {
    const {id, ana, ben, cleo, read, lines} = await addPlan(server);
    const [anaTold, cleoTold] = [await listenAs(server, ana), await listenAs(server, cleo)];
    await (await connectAs(server, ben)).say((await read()).conversationId, 'Sorry, all');
    assert.deepEqual([(await read()).unreadCount, (await cleo.call('listPlans')).items[0].unreadCount], [1, 1]);
    await ben.call('leavePlan', {id});
    await ana.call('removePlanMember', {id, userId: cleo.id});
    await ana.call('removePlanMember', {id, userId: cleo.id});
    assert.deepEqual(await lines(), ['Sorry, all', 'Ben left', 'Cleo was removed']);
    assert.deepEqual(
        [await anaTold(), await cleoTold()],
        [['Ben Okafor left.'], ['Ben Okafor left.', 'You’re no longer in this plan.']],
    );
    assert.equal((await cleo.refusal('listMessages', {id})).status, 404);

    await ana.call('inviteToPlan', {id, friendIds: [ben.id]});
    assert.deepEqual(await lines(ben), ['Ben was invited']);
});

test('a guest who has the app joins as themselves once the organiser agrees, and counts once', async () => {
    const {id, url, ana, ben, guest, personalLink, read} = await addPlanWithGuest('Sammy');
    await guest.press('Going');
    const sam = await addPerson(server, 'Sam Whitfield');
    const [anaTold, samTold] = [await listenAs(server, ana), await listenAs(server, sam)];
    assert.equal((await sam.call('getPlanLink', personalLink)).guestName, 'Sammy');
    await sam.call('askToJoinPlan', personalLink);
    const {standing, planId} = await sam.call('askToJoinPlan', linkOf(url));
    assert.deepEqual([standing, planId, (await sam.refusal('getPlan', {id})).status], ['asked', null, 404]);
    assert.deepEqual([names((await read()).joinRequests), (await read(ben)).joinRequests], [['Sam Whitfield'], []]);

    await ana.call('acceptPlanRequest', {id, userId: sam.id});
    await ana.call('acceptPlanRequest', {id, userId: sam.id});
    const plan = await read(sam);
    assert.deepEqual(
        [plan.voterCount, plan.guests, plan.headcount, plan.places[0].myVote, plan.places[0].tally.yes],
        [4, [], 1, 'yes', 1],
    );
    assert.deepEqual([await anaTold(), await samTold()], [['Sam Whitfield asks to join.'], ['Ana Silva let you in.']]);
    await guest.join('Sammy');
    assert.match(guest.text, /in this plan as yourself now/);
    assert.match((await openAsGuest(new URL(personalLink.token, url).href)).text, /in this plan as yourself now/);
});

test('a guest who becomes a member keeps what they wrote and could read, and gains nothing else', async () => {
    const {id, url, ana, ben, cleo, guest, personalLink, read, lines} = await addPlanWithGuest('Sammy');
    const sam = await addPerson(server, 'Sam Whitfield');
    const guestId = (await read()).guests[0].id;
    const say = async (person, body) => (await connectAs(server, person)).say(id, body);
    await say(ana, 'Before');
    await ana.call('admitPlanGuest', {id, guestId});
    await guest.open(url, {body: 'I can book', clientId: 'first'});
    await ben.call('blockGroupGuest', {id, guestId});
    await sam.call('blockPerson', {userId: cleo.id});
    await Promise.all([say(ben, 'Not for the guest'), say(cleo, 'Not for Sam'), say(ana, 'Please do')]);
    await sam.call('askToJoinPlan', personalLink);
    await ana.call('acceptPlanRequest', {id, userId: sam.id});

    assert.deepEqual(await lines(sam), ['Sam joined the chat as a guest', 'I can book', 'Please do', 'Sam joined']);
    const kept = (await ana.call('listMessages', {id})).items.find(({body}) => body === 'I can book');
    assert.deepEqual([kept.senderId, kept.senderRole, (await read(sam)).unreadCount], [sam.id, 'user', 0]);
    await sam.call('deleteAccount');
    assert.deepEqual(await tracesOf(server, 'I can book'), []);
});

test('a personal link that was passed on costs its guest nothing, if the organiser says it is someone new', async () => {
    const {id, ana, personalLink, read} = await addPlanWithGuest('Sam');
    const dev = await addPerson(server, 'Dev Rao');
    await dev.call('askToJoinPlan', personalLink);
    const {guests, joinRequests} = await read();
    assert.equal(joinRequests[0].likelyGuestId, guests[0].id);

    await ana.call('acceptPlanRequest', {id, userId: dev.id, guestId: null});
    const plan = await read(dev);
    assert.deepEqual([plan.guests, plan.places[0].myVote], [guests, null]);
});

test('the organiser can match a request to a guest of that name, and a member can claim their own guest', async () => {
    const {id, url, ana, read} = await addPlanWithGuest('zoe');
    const zoe = await addPerson(server, 'Zoë Park');
    await zoe.call('askToJoinPlan', linkOf(url));
    await ana.call('acceptPlanRequest', {id, userId: zoe.id, guestId: (await read()).joinRequests[0].likelyGuestId});
    assert.deepEqual([(await read()).voterCount, (await read(zoe)).places[0].myVote], [4, 'yes']);

    const twice = await addPlanWithGuest('Ben');
    await twice.vote(twice.ben, 'no');
    await twice.ben.call('askToJoinPlan', twice.personalLink);
    const {voterCount, places} = await twice.read();
    assert.deepEqual([voterCount, places[0].tally], [3, {yes: 0, fine: 0, no: 1}]);
});

test('a declined request isn’t made again, and one across a block is never shown or granted', async () => {
    const {id, url, ana, read} = await addPlanWithGuest('Sam');
    const [declined, blocked, blocker] = [await addPerson(server), await addPerson(server), await addPerson(server)];
    await declined.call('askToJoinPlan', linkOf(url));
    await blocker.call('askToJoinPlan', linkOf(url));
    await ana.call('declinePlanRequest', {id, userId: declined.id});
    await ana.call('blockPerson', {userId: blocked.id});
    await blocker.call('blockPerson', {userId: ana.id});

    const told = await listenAs(server, ana);
    assert.equal((await declined.call('askToJoinPlan', linkOf(url))).standing, 'declined');
    assert.equal((await blocked.call('askToJoinPlan', linkOf(url))).standing, 'asked');
    assert.equal((await ana.refusal('acceptPlanRequest', {id, userId: blocker.id})).status, 404);
    assert.deepEqual([await told(), (await read()).joinRequests], [[], []]);
});

test('when the organiser deletes their account, the member whom nobody has blocked takes over', async () => {
    const {id, ana, ben, cleo, places, vote, read, lines} = await addPlan(server, {title: 'Quillon’s do'});
    const alone = await ana.call('createPlan', planOf(server, places, []));
    await ana.call('updatePlan', {id, note: 'Booked under Quillon'});
    await vote(ben, 'yes');
    await cleo.call('blockPerson', {userId: ben.id});
    const [benTold, cleoTold] = [await listenAs(server, ben), await listenAs(server, cleo)];
    await ana.call('deleteAccount');

    const plan = await read(ben);
    assert.deepEqual(
        [plan.organiserId, plan.title, plan.state, plan.places[0].tally.yes],
        [cleo.id, 'Friday dinner', 'open', 1],
    );
    assert.deepEqual(await lines(ben), [
        'Cleo is the organiser now, since the last one left Sevenish',
        `The plan is now “Friday dinner”, ${formatMealDate(plan)}`,
    ]);
    assert.deepEqual(
        [await benTold(), await cleoTold()],
        [['Cleo Marsh is the organiser now.'], ['The organiser left Sevenish, so this plan is yours now.']],
    );
    assert.deepEqual([await tracesOf(server, 'Quillon'), await server.db('conversations').where(alone)], [[], []]);
    await cleo.call('removePlanMember', {id, userId: (await read(cleo)).members[0].id});
});

test('where every member has been blocked, the new organiser’s blocker leaves, and hears why', async () => {
    const {ana, ben, cleo, read} = await addPlan(server);
    await cleo.call('blockPerson', {userId: ben.id});
    await ben.call('blockPerson', {userId: cleo.id});
    const told = await listenAs(server, cleo);
    await ana.call('deleteAccount');
    assert.match(String(await told()), /^You’re no longer in this plan.*took over\.$/);
    const {isOrganiser, members} = await read(ben);
    assert.deepEqual([isOrganiser, names(members)], [true, ['Ben Okafor']]);
});

test('a deletion or a block waits its turn behind a change that has yet to write its line', async () => {
    for (const interrupt of [
        ({ben}) => ben.call('deleteAccount'),
        ({ana, ben}) => ben.call('blockPerson', {userId: ana.id}),
    ]) {
        const plan = await addPlan(server);
        const gate = await server.db.transaction();
        await gate('planVoters').where({planId: plan.id, userId: plan.cleo.id}).forUpdate();
        const answering = plan.cleo.call('setPlanRsvp', {id: plan.id, answer: 'going'});
        await untilWaiting(server.db, 1);
        const interrupting = interrupt(plan);
        await untilWaiting(server.db, 2);
        await gate.commit();
        await Promise.all([answering, interrupting]);
        assert.deepEqual(names((await plan.read()).members), ['Ana Silva', 'Cleo Marsh']);
    }
});

test('an invitation waits for a block by someone who had asked to join, and is then refused', async () => {
    const {id, url, ana, read} = await addPlanWithGuest('Sam');
    const dev = await addPerson(server);
    await befriend(ana, dev);
    await dev.call('askToJoinPlan', linkOf(url));
    const gate = await server.db.transaction();
    await gate('conversations').whereRaw('? = any(pair)', [dev.id]).forUpdate();
    const blocking = dev.call('blockPerson', {userId: ana.id});
    await untilWaiting(server.db, 1);
    const inviting = ana.refusal('inviteToPlan', {id, friendIds: [dev.id]});
    await untilWaiting(server.db, 2);
    await gate.commit();
    await blocking;
    assert.deepEqual([(await inviting).code, (await read()).joinRequests], ['NOT_FRIENDS', []]);
});

test('once the time is settled, the turnout leaves out those who had only ticked times', async () => {
    const times = [3, 4].map(hours => fromNow(server.context, {hours}).toISOString());
    const {id, ana, ben, cleo, vote, read} = await addPlan(server, {startsAt: times[0], times});
    await ben.call('setPlanAvailability', {id, times});
    await vote(cleo, 'yes');
    assert.equal((await read()).votedCount, 2);
    await ana.call('updatePlan', {id, startsAt: times[1]});
    assert.equal((await read()).votedCount, 1);
});

test('a closed tally and its turnout stay as they were, whoever comes, goes or is erased', async () => {
    const {id, ana, ben, cleo, vote, read} = await addPlanWithGuest('Sam');
    const countOf = ({votedCount, voterCount, places}) => [votedCount, voterCount, places.map(({tally}) => tally)];
    await vote(ben, 'yes', 'no');
    await vote(cleo, 'fine');
    assert.equal((await read()).votedCount, 3);
    const closed = countOf(await ana.call('closePlan', {id}));
    assert.deepEqual([closed[0], closed[1], closed[2][0]], [3, 4, {yes: 2, fine: 1, no: 0}]);

    const dev = await addPerson(server);
    await befriend(ana, dev);
    await ana.call('inviteToPlan', {id, friendIds: [dev.id]});
    await ben.call('leavePlan', {id});
    await cleo.call('deleteAccount');
    await server.advance({hours: 28});
    await ana.call('deleteAccount');
    const plan = await read(dev);
    assert.deepEqual([countOf(plan), plan.guests, plan.isOrganiser, plan.title], [closed, [], true, 'A meal together']);
});

test('a plan that is over says so, and can’t be changed', async () => {
    const {id, url, ana, ben, guest, places, read} = await addPlanWithGuest('Sam');
    await ana.call('setPlanRsvp', {id, answer: 'going'});
    await server.advance({hours: 4, minutes: 31});
    const before = await read();
    const input = {
        id,
        title: 'Again',
        answer: 'no',
        restaurantId: places[1].id,
        userId: ben.id,
        guestId: before.guests[0].id,
    };
    for (const name of [
        'updatePlan',
        'setPlanRsvp',
        'nudgePlan',
        'pickPlanWinner',
        'suggestPlanPlace',
        'cancelPlan',
        'removePlanMember',
        'admitPlanGuest',
        'openGuestLink',
    ]) {
        assert.equal((await ana.refusal(name, input)).code, 'PLAN_OVER', name);
    }
    await ana.call('setPlanRsvp', {id, answer: 'going'});
    await guest.open(url, {answer: 'going'});
    assert.deepEqual([before.over, guest.status, await read()], [true, 409, before]);
    assert.match(guest.page.querySelector('.winner').text, /This plan is over/);
});
