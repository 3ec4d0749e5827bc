import assert from 'node:assert/strict';
import {after, describe, it} from 'node:test';
import {addPair, befriend, connectAs} from '../../../test/chat';
import {addPerson} from '../../../test/people';
import {startTestServer} from '../../../test/server';

const server = await startTestServer();
after(() => server.stop());

const twoPeople = () => Promise.all([addPerson(server, 'Ana Silva'), addPerson(server, 'Ben Okafor')]);
const friendIds = async person => (await person.call('listFriends')).items.map(({id}) => id);
const requests = async person => (await person.call('listFriendRequests')).items;

describe('friend requests', () => {
    it('finds an address in any case, and shows only that address until it is accepted', async () => {
        const [ana, ben] = await twoPeople();
        const bensPhone = await connectAs(server, ben);
        const {id} = await ana.call('sendFriendRequest', {email: `  ${ben.email.toUpperCase()} `});

        const [[outgoing], [incoming]] = [await requests(ana), await requests(ben)];
        assert.deepEqual([outgoing.direction, outgoing.email, outgoing.person], ['outgoing', ben.email, null]);
        assert.deepEqual([incoming.direction, incoming.email, incoming.person.id], ['incoming', null, ana.id]);
        assert.equal((await bensPhone.waitFor('notice'))[0].title, 'Ana Silva');

        await ben.call('acceptFriendRequest', {id});
        assert.deepEqual([await friendIds(ana), await friendIds(ben), await requests(ana)], [[ben.id], [ana.id], []]);
    });

    it('reads an address as it is pasted or typed on a phone', async () => {
        const [ana, ben] = await twoPeople();
        const spaced = ben.email.replace('@', ' @').replace('.', '. ');
        for (const email of [`Ben O. <${ben.email}>`, `mailto:${ben.email}`, `\u202a${ben.email}\u202c`, spaced]) {
            const {id} = await ana.call('sendFriendRequest', {email});
            assert.equal((await requests(ana))[0].email, ben.email);
            await ana.call('cancelFriendRequest', {id});
        }
        assert.equal((await ana.refusal('sendFriendRequest', {email: `ben ${ben.email}`})).code, 'INVALID_INPUT');
    });

    it('gives new friends a thread, which outlives the friendship only if it was used', async () => {
        for (const ending of ['removeFriend', 'blockPerson']) {
            for (const isUsed of [true, false]) {
                const [ana, ben] = await twoPeople();
                await befriend(ana, ben);
                const [{conversationId}] = (await ben.call('listFriends')).items;
                const bensPhone = await connectAs(server, ben);
                if (isUsed) {
                    await bensPhone.say(conversationId, 'Hello');
                }
                assert.equal((await ana.call('listConversations')).items.length, Number(isUsed));
                await ana.call(ending, {userId: ben.id});
                assert.equal((await bensPhone.say(conversationId, 'Still there?')).type, isUsed ? 'ack' : 'error');
            }
        }
    });

    it('refuses an unknown address, one’s own, a duplicate and a friend', async () => {
        const [ana, ben] = await twoPeople();
        const codeFor = async email => (await ana.refusal('sendFriendRequest', {email})).code;
        assert.equal(await codeFor('nobody@sevenish.test'), 'UNKNOWN_EMAIL');
        assert.equal(await codeFor(ana.email), 'INVALID_INPUT');
        const {id} = await ana.call('sendFriendRequest', {email: ben.email});
        assert.equal(await codeFor(ben.email), 'CONFLICT');
        await ben.call('acceptFriendRequest', {id});
        assert.equal(await codeFor(ben.email), 'CONFLICT');
    });

    it('turns requests that cross into one friendship', async () => {
        const [ana, ben] = await twoPeople();
        const sent = await Promise.all([
            ana.call('sendFriendRequest', {email: ben.email}),
            ben.call('sendFriendRequest', {email: ana.email}),
        ]);
        assert.deepEqual(sent.map(({state}) => state).sort(), ['accepted', 'pending']);
        assert.deepEqual(await friendIds(ana), [ben.id]);
    });

    it('lets only the addressee answer, and only the requester cancel', async () => {
        const [ana, ben] = await twoPeople();
        const stranger = await addPerson(server);
        const {id} = await ana.call('sendFriendRequest', {email: ben.email});
        for (const [person, action] of [
            [ana, 'acceptFriendRequest'],
            [stranger, 'acceptFriendRequest'],
            [stranger, 'declineFriendRequest'],
            [ben, 'cancelFriendRequest'],
        ]) {
            assert.equal((await person.refusal(action, {id})).status, 404);
        }

        await ben.call('declineFriendRequest', {id});
        assert.deepEqual([await requests(ana), await requests(ben), await friendIds(ana)], [[], [], []]);
        await ana.call('cancelFriendRequest', {id: (await ana.call('sendFriendRequest', {email: ben.email})).id});
        assert.deepEqual(await requests(ben), []);
    });

    it('tests no more than 30 addresses a day', async () => {
        const ana = await addPerson(server);
        const statuses = [];
        for (let turn = 0; turn < 31; turn++) {
            statuses.push((await ana.refusal('sendFriendRequest', {email: `guess${turn}@sevenish.test`})).status);
        }
        assert.deepEqual(statuses, [...Array(30).fill(404), 429]);
    });
});

describe('friends', () => {
    it('removes a friend from both lists', async () => {
        const {ana, ben} = await addPair(server);
        await ben.call('removeFriend', {userId: ana.id});
        assert.deepEqual([await friendIds(ana), await friendIds(ben)], [[], []]);
    });

    it('pages through everyone once', async () => {
        const [ana, ...others] = await Promise.all(Array.from({length: 4}, () => addPerson(server)));
        await Promise.all(others.map(other => befriend(other, ana)));
        const first = await ana.call('listFriends', {limit: 2});
        const second = await ana.call('listFriends', {limit: 2, cursor: first.nextCursor});
        assert.deepEqual([...first.items, ...second.items].map(({id}) => id).sort(), others.map(({id}) => id).sort());
        assert.equal(second.nextCursor, null);
    });
});

describe('invite links', () => {
    it('keeps one code, sends its owner a request and counts the use', async () => {
        const [ana, ben] = await twoPeople();
        const [{code, url}, again] = await Promise.all([ana.call('getMyInvite'), ana.call('getMyInvite')]);
        assert.match(code, /^\w{8}$/);
        assert.deepEqual(again, {code, url: `${server.url}/invite/${code}`, uses: 0});

        const relation = async person => (await person.call('getInvitation', {code: code.toLowerCase()})).relation;
        assert.deepEqual([await relation(ana), await relation(ben)], ['self', 'none']);
        const {id} = await ben.call('answerInvitation', {code});
        assert.equal(await relation(ben), 'requested');
        assert.equal((await requests(ben))[0].email, null);
        assert.equal((await ben.refusal('answerInvitation', {code})).status, 409);
        assert.equal((await ana.refusal('answerInvitation', {code})).status, 400);

        await ana.call('acceptFriendRequest', {id});
        assert.equal(await relation(ben), 'friends');
        assert.deepEqual(await ana.call('getMyInvite'), {code, url, uses: 1});
    });

    it('has a web page that shows a first name as text and links into the app', async () => {
        const {code, url} = await (await addPerson(server, '<b>Ana</b> Silva')).call('getMyInvite');
        const page = await (await fetch(url)).text();
        assert.ok(page.includes('&lt;b&gt;Ana&lt;/b&gt; invited you') && !page.includes('Silva'));
        assert.ok(page.includes(`href="sevenish://invite/${code}"`));
        assert.equal((await fetch(`${server.url}/invite/AAAAAAAA`)).status, 404);
    });
});
