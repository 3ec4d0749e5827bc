import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {after, before, beforeEach, test} from 'node:test';
import {range} from 'es-toolkit';
import {parse} from 'node-html-parser';
import {createLocalPushRelay} from '../../../../dev/server/localPushRelay';
import {addPair, befriend, connectAs} from '../../../test/chat';
import {eventually} from '../../../test/eventually';
import {mailFor, subjectsFor} from '../../../test/mail';
import {addPlan, planOf} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {signInByEmail} from '../../../test/signIn';
import {createMailer} from '../../adapters/mailer';
import {MAIL_CAP} from './dailyCap';

const AT_SEVEN = {startsAt: '2026-06-12T23:00:00Z', closesAt: '2026-06-12T22:00:00Z'};
const AT_EIGHT = '2026-06-13T00:00:00Z';
const INVITATION = 'Ana invites you: Friday dinner, Fri, Jun 12, 7 PM';
const CANCELLATION = 'Cancelled: Friday dinner, Fri, Jun 12, 7 PM';

let server;
before(async () => (server = await startTestServer()));
beforeEach(() => server.clock.set('2026-06-12T16:00:00Z'));
after(() => server.stop());

const socketsClosed = ({actor}) =>
    eventually(async () => !(await server.db('sockets').where({sessionId: actor.sessionId}).first()));

test('a member whose app is closed hears of every turn, with a calendar file that follows it', async () => {
    const {id, ana, ben, places, vote} = await addPlan(server, AT_SEVEN);
    const mails = await mailFor(server, ben);
    for (const step of [
        () => ana.call('nudgePlan', {id}),
        () => vote(ana, 'yes', 'fine').then(() => ana.call('closePlan', {id})),
        () => ana.call('updatePlan', {id, note: 'Bring cash'}),
        () => ana.call('updatePlan', {id, startsAt: AT_EIGHT}),
        () => ana.call('pickPlanWinner', {id, restaurantId: places[1].id}),
        () => ana.call('cancelPlan', {id}),
    ]) {
        await step();
        mails.push(...(await mailFor(server, ben)));
    }

    assert.deepEqual(
        mails.map(({subject}) => subject),
        [
            INVITATION,
            'Ana is waiting for your vote: Friday dinner, Fri, Jun 12, 7 PM',
            'It’s decided: Friday dinner at Xi’an House, Fri, Jun 12, 7 PM',
            'New time: Friday dinner at Xi’an House, Fri, Jun 12, 8 PM',
            'Change of plan: Friday dinner at Yard Pizza, Fri, Jun 12, 8 PM',
            'Cancelled: Friday dinner, Fri, Jun 12, 8 PM',
        ],
    );
    const fields = name => mails.flatMap(({calendar}) => calendar?.match(`\n${name}:(.*)`)?.[1] ?? []);
    assert.deepEqual(fields('UID'), [id, id, id, id]);
    assert.deepEqual(fields('DTSTART').slice(0, 2), ['20260612T230000Z', '20260613T000000Z']);
    assert.deepEqual([fields('SUMMARY')[0], fields('STATUS')], ['Friday dinner at Xi’an House', ['CANCELLED']]);
    assert.ok(fields('SEQUENCE').every((number, index, all) => index === 0 || +number > +all[index - 1]));
});

test('a mail tells what is true when it is sent', async () => {
    const moved = await addPlan(server, AT_SEVEN);
    await moved.ana.call('updatePlan', {id: moved.id, startsAt: AT_EIGHT, title: 'Supper'});
    await moved.ana.call('removePlanMember', {id: moved.id, userId: moved.cleo.id});
    const undone = await addPlan(server);
    await undone.ana.call('cancelPlan', {id: undone.id});

    assert.deepEqual(await subjectsFor(server, moved.ben), ['Ana invites you: Supper, Fri, Jun 12, 8 PM']);
    assert.deepEqual([await subjectsFor(server, moved.cleo), await subjectsFor(server, undone.ben)], [[], []]);
});

test('whatever makes a mail needless or unwelcome while it waits stops it', async () => {
    const reasons = {
        seen: async ({ben}) =>
            ben.call('markNoticesSeen', {ids: (await ben.call('listNotices', {})).items.map(({id}) => id)}),
        answered: ({ben, vote}) => vote(ben, 'yes'),
        appKeptOpen: ({ben}) => connectAs(server, ben),
        notificationsOff: ({ben}) => ben.call('updateAccount', {notificationsOn: false}),
        invitationsOff: ({ben}) => ben.call('updateMailSettings', {invitations: false}),
        blocked: ({ana, ben}) => ben.call('blockPerson', {userId: ana.id}),
        suspended: ({ben}) => server.db('users').where({id: ben.id}).update({status: 'suspended'}),
    };
    for (const [reason, bringAbout] of Object.entries(reasons)) {
        const plan = await addPlan(server, AT_SEVEN);
        await bringAbout(plan);
        await server.advance({seconds: 25});
        const got = [await subjectsFor(server, plan.ben), await subjectsFor(server, plan.cleo)];
        assert.deepEqual(got, [[], [INVITATION]], reason);
    }
});

test('a push token replaces mail only where the server has a relay', async t => {
    const {id, ana, ben} = await addPlan(server, AT_SEVEN);
    await ben.call('setPushToken', {token: 'bens-phone'});
    const state = async () => [(await ben.call('getMailSettings')).getsPushes, await subjectsFor(server, ben)];
    assert.deepEqual(await state(), [false, [INVITATION]]);

    server.context.push = createLocalPushRelay();
    t.after(() => delete server.context.push);
    await ana.call('cancelPlan', {id});
    assert.deepEqual(await state(), [true, []]);
});

test('a banner replaces the mail only if the app stayed open to show it', async () => {
    const leave = ({socket}) => socket.close(1000);
    const linger = () => server.advance({seconds: 25});
    const evenings = {
        async stayedToRead(connect, cancel) {
            const phone = await connect();
            await cancel().then(linger);
            leave(phone);
        },
        async closedJustAfter(connect, cancel) {
            const phone = await connect();
            await cancel();
            leave(phone);
        },
        async openedLaterForSomethingElse(connect, cancel) {
            const phone = await cancel().then(connect);
            await linger();
            leave(phone);
        },
        async socketWasDead(connect, cancel, userId) {
            const phone = await connect();
            await cancel().then(linger);
            phone.socket.terminate();
            await eventually(() => server.db('notices').where({userId, kind: 'cancellation', banner: 'none'}).first());
        },
    };
    for (const [name, live] of Object.entries(evenings)) {
        const {id, ana, ben} = await addPlan(server, AT_SEVEN);
        await mailFor(server, ben);
        await live(
            () => connectAs(server, ben),
            () => ana.call('cancelPlan', {id}),
            ben.id,
        );
        await socketsClosed(ben);
        assert.deepEqual(await subjectsFor(server, ben), name === 'stayedToRead' ? [] : [CANCELLATION], name);
    }
});

test('neither a muted chat nor a place taken off the ballot stops word of a new time', async () => {
    const {id, ana, ben, places, vote} = await addPlan(server, AT_SEVEN);
    await vote(ben, 'yes', 'fine', 'no');
    await ben.call('muteConversation', {id});
    await ana.call('updatePlan', {id, startsAt: AT_EIGHT});
    await ana.call('removePlanPlace', {id, restaurantId: places[2].id});

    assert.deepEqual(await subjectsFor(server, ben), ['New time: Friday dinner, Fri, Jun 12, 8 PM']);
    const {items} = await ben.call('listNotices', {});
    assert.equal(items.filter(({title}) => title === 'Friday dinner').length, 2);
});

test('an organiser who must pick the place is led to the app, where she can', async () => {
    const {id, ana} = await addPlan(server, AT_SEVEN);
    await server.advance({hours: 6});
    const [{subject, text}] = await mailFor(server, ana);

    assert.equal(subject, 'No place yet: Friday dinner, Fri, Jun 12, 7 PM');
    assert.ok(text.includes(`Pick a place:\n${server.url}/open/plan/${id}`));
});

test('an invitation to a crew is mailed, with a page that leads into the app', async () => {
    const {ana, ben} = await addPair(server);
    const {id} = await ana.call('createCrew', {name: 'Lunch club', friendIds: [ben.id]});
    const [{subject, html}] = await mailFor(server, ben);

    assert.equal(subject, `Lunch club: ${ana.displayName} added you to this crew`);
    const page = await fetch(parse(html).querySelector('.button').getAttribute('href'));
    assert.ok(parse(await page.text()).querySelector(`a[href="sevenish://crew/${id}"]`));
    assert.equal((await fetch(`${server.url}/open/javascript/x`)).status, 404);
});

test('users’ words stay text, and a mail loads nothing', async () => {
    for (const title of ['=?utf-8?B?SGkNCkJjYzogeA==?=', '<img src=//x.test> & "é" =?', 'One\r\nBcc: x@x.test']) {
        const {ben, read} = await addPlan(server, {...AT_SEVEN, title});
        const [{subject, html}] = await mailFor(server, ben);
        const [page, stored] = [parse(html), (await read()).title];

        assert.deepEqual(
            [subject, page.querySelector('h1').text],
            [INVITATION.replace('Friday dinner', stored), stored],
        );
        assert.deepEqual(page.querySelectorAll('[src], link, script'), []);
        assert.ok(page.querySelectorAll('a').every(link => link.getAttribute('href').startsWith(server.url)));
    }
    assert.ok(server.inbox.offers.every(({to}) => to.endsWith('@sevenish.test')));
});

test('one person can’t use up the day’s mail, and the cap leaves nobody at the wrong door', async () => {
    const {id, ana, ben, cleo, places} = await addPlan(server, AT_SEVEN);
    const dan = (await addPlan(server)).ana;
    await Promise.all([befriend(cleo, ben), befriend(dan, ben), ben.call('setPlanRsvp', {id, answer: 'going'})]);
    async function inviteOften(organiser, times) {
        for (const n of range(times)) {
            await organiser.call('createPlan', planOf(server, places, [ben], {title: `Plan ${n}`}));
        }
        return (await mailFor(server, ben)).length;
    }
    assert.equal(await inviteOften(ana, MAIL_CAP.fromOnePerson + 3), MAIL_CAP.fromOnePerson);
    assert.equal(await inviteOften(cleo, MAIL_CAP.fromOnePerson), MAIL_CAP.aDay - MAIL_CAP.fromOnePerson);
    assert.equal(await inviteOften(dan, 1), 0);

    const times = [];
    for (const minute of ['10', '20', '30', '40']) {
        await ana.call('updatePlan', {id, startsAt: `2026-06-12T23:${minute}:00Z`});
        times.push(...(await subjectsFor(server, ben)));
    }
    await server.advance({hours: 1});
    times.push(...(await subjectsFor(server, ben)));
    assert.deepEqual(
        times.map(subject => subject.slice(-7)),
        ['7:10 PM', '7:20 PM', '7:40 PM'],
    );
    await ana.call('cancelPlan', {id});
    assert.match((await subjectsFor(server, ben)).join(), /^Cancelled/);
});

test('one click unsubscribes, opening the address only asks, and Settings undoes it', async () => {
    const {id, ana, ben} = await addPlan(server, AT_SEVEN);
    const [{unsubscribeUrl}] = await mailFor(server, ben);
    const oneClick = {method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click'), redirect: 'manual'};
    const allOn = on => ({invitations: on, outcomes: on, unread: on, getsPushes: false});

    assert.doesNotMatch(await (await fetch(unsubscribeUrl)).text(), new RegExp(`Ben|${ben.email}`));
    assert.equal((await fetch(unsubscribeUrl.replace(ben.id, ana.id), oneClick)).status, 404);
    assert.deepEqual(await ben.call('getMailSettings'), allOn(true));

    assert.equal((await fetch(unsubscribeUrl, oneClick)).status, 200);
    await ana.call('nudgePlan', {id});
    assert.deepEqual([await subjectsFor(server, ben), await ben.call('updateMailSettings', {})], [[], allOn(false)]);

    await ben.call('updateMailSettings', {outcomes: true});
    await ana.call('cancelPlan', {id});
    assert.equal((await mailFor(server, ben)).length, 1);
});

test('within minutes of an outage’s end, one mail gives the plan as it is by then', async t => {
    t.mock.method(server.context.log, 'error', () => {});
    const {id, ana, ben} = await addPlan(server, AT_SEVEN);
    server.inbox.rules.refusals.set(ben.email, 'lookupFailed');
    for (const minutes of [1, 1, 1, 1, 1, 3, 7, 19]) {
        await server.advance({minutes});
    }
    server.inbox.rules.refusals.delete(ben.email);
    await server.advance({minutes: 2});
    assert.deepEqual(await subjectsFor(server, ben), [INVITATION]);

    // The next try of one change and the first try of another fall due together.
    server.inbox.rules.refusals.set(ben.email, 'lookupFailed');
    await ana.call('updatePlan', {id, startsAt: AT_EIGHT});
    await server.advance({minutes: 1});
    await ana.call('cancelPlan', {id});
    server.inbox.rules.refusals.delete(ben.email);
    await server.advance({minutes: 1});
    assert.deepEqual(await subjectsFor(server, ben), ['Cancelled: Friday dinner, Fri, Jun 12, 8 PM']);
});

test('a backlog at a hanging mail server delays no request, deadline or sign-in code, and is sent later', async t => {
    const hung = [];
    const silent = createServer(socket => hung.push(socket)).listen(0, '127.0.0.1');
    await once(silent, 'listening');
    const {mailer, settings, log} = server.context;
    const SMTP_URL = `smtp://127.0.0.1:${silent.address().port}?greetingTimeout=600000&socketTimeout=600000`;
    const [working, hanging] = [mailer.send, createMailer({...settings, SMTP_URL}).send];
    const sending = t.mock.method(mailer, 'send', mail => (mail.unsubscribeUrl ? hanging : working)(mail));
    t.mock.method(log, 'error', () => {});

    const {id, ana, ben, cleo, places, vote} = await addPlan(server, AT_SEVEN);
    for (const n of range(6)) {
        await ana.call(
            'createPlan',
            planOf(server, places, [cleo], {title: `Plan ${n}`, startsAt: AT_EIGHT, closesAt: AT_EIGHT}),
        );
    }
    const makeDue = task =>
        server.db.raw(
            `select graphile_worker.reschedule_jobs(array[id], run_at => now()) from graphile_worker.jobs where key like ?`,
            [task],
        );
    await makeDue(`mail ${cleo.id}%`);
    await eventually(() => hung.length === 4);

    await vote(ben, 'yes');
    await signInByEmail(server);
    server.clock.set(AT_SEVEN.closesAt);
    await makeDue(`deadline ${id}`);
    await eventually(() => server.db('plans').where({id, state: 'closed'}).first());
    assert.equal(hung.filter(socket => !socket.destroyed).length, 4);

    sending.mock.restore();
    hung.forEach(socket => socket.destroy());
    silent.close();
    assert.equal((await mailFor(server, cleo)).length, 7);
});
