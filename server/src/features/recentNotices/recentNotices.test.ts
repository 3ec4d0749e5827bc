import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {NOTICE_DAYS, planLink} from '@sevenish/contract';
import {addPlan, openAsGuest} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {tracesOf} from '../../../test/traces';
import {unzip} from '../../../test/unzip';
import {forgetNotices} from '../notifications/recordQueries';

const ACCEPTED = 'Accepted your friend request';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const noticesOf = async (person, input = {}) => (await person.call('listNotices', input)).items;
const bodiesOf = async (person, input) => (await noticesOf(person, input)).map(({body}) => body);

test('a notice waits in its reader’s list, unseen until they mark it, and a repeat replaces it', async () => {
    const {id, ana, ben, cleo} = await addPlan(server);
    await ana.call('updatePlan', {id, note: 'Bring cash'});
    const [change, invitation] = await noticesOf(ben);
    assert.deepEqual([invitation.title, invitation.link, invitation.seen], ['Friday dinner', planLink(id), false]);

    const ids = [change.id, invitation.id];
    await cleo.call('markNoticesSeen', {ids});
    assert.equal((await noticesOf(ben, {unseen: true})).length, 2);
    await ana.call('updatePlan', {id, note: 'Cards are fine'});
    await ben.call('markNoticesSeen', {ids});
    const latest = 'Ana Silva left a note: “Cards are fine”';
    assert.deepEqual([await bodiesOf(ben, {unseen: true}), await bodiesOf(ben)], [[latest], [latest, invitation.body]]);

    const {notifications} = JSON.parse((await unzip(await ben.send('exportAccount')))['data.json']);
    assert.deepEqual(
        notifications.map(({seen}) => seen),
        [true, false],
    );
    await server.advance({days: NOTICE_DAYS, minutes: 1});
    await forgetNotices.run(server.context);
    assert.deepEqual(await bodiesOf(ben), ['No place got a Yes or a Fine, so the organiser will pick.']);
});

test('someone who is taken out of a plan is left with only word of that', async () => {
    const {id, ana, ben, cleo} = await addPlan(server);
    await cleo.call('leavePlan', {id});
    await ana.call('removePlanMember', {id, userId: ben.id});
    assert.deepEqual(
        (await noticesOf(ben)).map(({body, shownAtLink}) => [body, shownAtLink]),
        [['You’re no longer in this plan.', false]],
    );
});

test('the list has nothing from someone since blocked or deleted, nor the name of a guest who was erased', async () => {
    const {id, ana, ben, cleo, read} = await addPlan(server);
    await (await openAsGuest((await ana.call('openGuestLink', {id})).url)).join('Gustavus');
    await ben.call('leavePlan', {id});
    await cleo.call('leavePlan', {id});
    const arrival = 'Gustavus joined as a guest.';
    assert.deepEqual(await bodiesOf(ana), ['Cleo Marsh left.', 'Ben Okafor left.', arrival, ACCEPTED, ACCEPTED]);

    await ana.call('blockPerson', {userId: ben.id});
    await cleo.call('deleteAccount');
    assert.deepEqual(await bodiesOf(ana), [arrival]);
    await ana.call('removePlanGuest', {id, guestId: (await read()).guests[0].id});
    assert.deepEqual(await tracesOf(server, 'Gustavus'), []);
});
