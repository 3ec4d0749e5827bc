import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {ROOT} from '../../../dev/folders';
import {recordingPath} from '../../../test/upgrade/recording';
import {importFile} from '../../src/features/imports';
import {placesWithHours} from '../../src/features/places';
import {befriend, bodiesFor, connectAs} from '../chat';
import {submit} from '../console';
import {signInByEmail} from '../signIn';
import {tracesOf} from '../traces';
import {startUpgradedServer} from './upgradedServer';

const server = await startUpgradedServer('1.0.0');
after(server.stop);
const {links, places, plans, threads} = server.keys;
const {ana, ben, cleo, dev, eli, fay, gil, sam} = server.people;

test('old refresh tokens renew, and signing in again finds the same account', async () => {
    await ana.renew();
    assert.equal((await ana.call('getAccount')).displayName, 'Ana Silva');
    assert.equal((await signInByEmail(server, ana.email)).user.id, ana.id);
});

test('suspended and deleted people stay out', async () => {
    for (const {refusal, refreshToken} of [sam, gil]) {
        assert.equal((await refusal('getAccount')).status, 401);
        assert.equal((await refusal('refreshSession', {refreshToken})).status, 401);
    }
    await assert.rejects(signInByEmail(server, sam.email), /SUSPENDED/);
});

test('a thread goes on over the socket from its old number and unread count', async () => {
    const id = threads.anaAndCleo;
    const [anas, cleos] = [await connectAs(server, ana), await connectAs(server, cleo)];

    assert.equal((await cleos.say(id, 'Here now')).seq, 4);
    assert.equal((await anas.waitFor('message'))[0].body, 'Here now');
    assert.equal((await ana.call('getConversation', {id})).unreadCount, 3);
    await ana.call('markConversationRead', {id, seq: 3});
    assert.equal((await ana.call('getConversation', {id})).unreadCount, 1);
});

test('a person’s block still withholds, and what it withheld stays so once it is lifted', async () => {
    const id = threads.anaAndDev;
    const devs = await connectAs(server, dev);
    await devs.say(id, 'After the upgrade');
    await ana.call('unblockPerson', {userId: dev.id});
    await befriend(ana, dev);
    await devs.say(id, 'Thanks');

    assert.deepEqual(await bodiesFor(dev, id), ['Before the block', 'After the block', 'After the upgrade', 'Thanks']);
    assert.deepEqual(await bodiesFor(ana, id), ['Before the block', 'Thanks']);
});

test('so does a place’s block of a guest', async () => {
    const id = threads.fayAndNightOwl;
    const openThread = () => server.openAs('owner', `/console/my/${places.nightOwl}/inbox/${id}`);
    const fays = await connectAs(server, fay);
    await fays.say(id, 'After the upgrade');
    await submit(await openThread(), 'Unblock guest');
    await fays.say(id, 'Thanks');
    const {text} = await openThread();

    assert.deepEqual(await bodiesFor(fay, id), ['Free noodles please', 'Anyone there?', 'After the upgrade', 'Thanks']);
    assert.match(text, /Free noodles please[^]*Thanks/);
    assert.doesNotMatch(text, /Anyone there|After the upgrade/);
});

test('the guest link is the same, and its guest votes on as the same voter', async () => {
    assert.equal((await ana.call('openGuestLink', {id: plans.open})).url, links.guest);
    const browser = await server.openAs('guest', links.guest);
    await browser.open(links.guest, {restaurantId: places.yard, vote: 'fine'});

    const plan = await ben.call('getPlan', {id: plans.open});
    assert.deepEqual(
        plan.guests.map(({displayName, hasVoted}) => [displayName, hasVoted]),
        [['Gus', true]],
    );
    assert.deepEqual(plan.places[2].tally, {yes: 0, fine: 1, no: 1});
});

test('a waiting friend request can be accepted', async () => {
    const {items} = await ana.call('listFriendRequests');
    await ana.call('acceptFriendRequest', {id: items.find(({direction}) => direction === 'incoming').id});

    assert.deepEqual(
        (await eli.call('listFriends')).items.map(({displayName}) => displayName),
        ['Ana Silva'],
    );
});

test('a moderator decides what was waiting, and restores what was hidden', async () => {
    await submit(await server.openAs('moderator', '/console/claims'), 'Approve');
    await submit(await server.openAs('moderator', '/console/held'), 'Publish');
    await submit(await server.openAs('moderator', '/console/reports/decided'), 'Restore rating');

    assert.equal((await eli.call('getClaimStanding', {id: places.casa})).standing, 'yours');
    assert.deepEqual((await ben.call('getRatingSummary', {id: places.nightOwl})).starCounts, [1, 1, 0, 1, 1]);
});

test('importing the same file again adds what 1.0.0 did not read, and after that changes nothing', async () => {
    await server.finishJobs();
    const file = recordingPath('1.0.0', 'places.json');
    const imported = () => placesWithHours(server.db).where({source: 'osm'}).orderBy('id');
    const old = await imported();
    await importFile(server.context, file, {area: 'Testville', now: server.clock.now()});
    const enriched = await imported();
    assert.ok(enriched.every(place => place.kind));
    assert.deepEqual(
        enriched.map(place => ({...place, kind: null})),
        old,
    );

    await server.finishJobs();
    const rowsOfPlaces = async () => (await tracesOf(server, ...Object.values(places))).sort();
    const before = await rowsOfPlaces();
    const {stdout} = await promisify(execFile)('npm', ['run', 'admin', '--', 'import', file, '--area', 'Testville'], {
        cwd: ROOT,
        env: {...process.env, DATABASE_URL: server.database.url},
    });

    assert.match(stdout, /0 added\s+0 updated\s+5 unchanged/);
    assert.deepEqual(await rowsOfPlaces(), before);
});

test('a refresh token that was spent before the upgrade still ends its session when it comes again', async () => {
    await server.advance({minutes: 2});

    assert.equal((await ben.refusal('refreshSession', {refreshToken: ben.spentRefreshToken})).status, 401);
    assert.equal((await ben.refusal('refreshSession', {refreshToken: ben.refreshToken})).status, 401);
});
