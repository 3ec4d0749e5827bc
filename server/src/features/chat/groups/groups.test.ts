import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {GROUP_LIMITS, planChatLink} from '@sevenish/contract';
import fc from 'fast-check';
import {range} from 'es-toolkit';
import {
    addToGroup,
    changeGroup,
    deleteGroups,
    eraseGuests,
    readGroupAsGuest,
    removeFromGroup,
    sendAsGuest,
    writeLine,
} from '..';
import {addGroup, bodiesFor, connectAs} from '../../../../test/chat';
import {eventually} from '../../../../test/eventually';
import {sectionsOf} from '../../../../test/exports';
import {addPerson} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {chatData} from '../personalData';
import {messageTarget} from '../reportTarget';
import {sendMessages} from '../sending/sendingService';
import {passGuestToMember, storeGroupBlock} from './guestQueries';

const pushes = [];
const server = await startTestServer({push: {send: async push => pushes.push(push)}});
const {context} = server;
after(server.stop);

const change = work => server.db.transaction(work);
const aGuest = (guestName = 'Sam Lee') => ({id: randomUUID(), guestName});
const listedFor = async person => (await person.call('listConversations', {groups: true})).items;
const viewOf = async (guest, id) => (await readGroupAsGuest(context, {conversationId: id, guestId: guest.id}))?.items;

async function write(sender, conversationId, body) {
    const senderRole = sender.guestName ? 'guest' : 'user';
    const draft = {conversationId, senderId: sender.id, senderRole, clientId: randomUUID(), body};
    return (await sendMessages(context, [draft]))[0];
}

async function addTrio() {
    const people = await Promise.all(['Ana Silva', 'Ben Okafor', 'Cleo Park'].map(name => addPerson(server, name)));
    const [ana, ben, cleo] = people;
    return {ana, ben, cleo, id: await addGroup(server, people)};
}

/** What a phone has been sent by now. */
async function heardBy(phone) {
    await server.catchUp();
    const pongs = phone.all('pong').length;
    phone.send({type: 'ping'});
    await phone.waitFor('pong', pongs + 1);
    return phone.all('message').map(({body}) => body);
}

test('a message reaches every member once, under its sender’s name, and only those who ask list the group', async () => {
    const {ana, ben, cleo, id} = await addTrio();
    const [anas, bens, cleos] = await Promise.all([ana, ben, cleo].map(person => connectAs(server, person)));
    const ack = await anas.say(id, 'Seven?', {clientId: 'first'});
    assert.deepEqual(await anas.say(id, 'Seven?', {clientId: 'first'}), ack);

    assert.deepEqual(await Promise.all([anas, bens, cleos].map(heardBy)), [[], ['Seven?'], ['Seven?']]);
    const [{type, group, ...pushed}] = bens.all('message');
    assert.deepEqual([type, group], ['message', {title: 'Friday dinner', link: planChatLink(id)}]);
    assert.deepEqual((await ben.call('listMessages', {id})).items, [{...pushed, senderName: 'Ana Silva'}]);

    assert.deepEqual((await ben.call('listConversations')).items, []);
    const [{kind, party, unreadCount, lastMessage}] = await listedFor(ben);
    assert.deepEqual(
        [kind, party.name, unreadCount, lastMessage.senderName],
        ['group', 'Friday dinner', 1, 'Ana Silva'],
    );

    await ben.call('markConversationRead', {id, seq: ack.seq});
    assert.deepEqual([(await listedFor(ben))[0].unreadCount, (await listedFor(cleo))[0].unreadCount], [0, 1]);
    await heardBy(anas);
    assert.deepEqual([anas.all('receipt'), (await ana.call('listMessages', {id})).items[0].readAt], [[], null]);
});

test('a line goes out with its transaction, is never unread, and doesn’t list the group', async () => {
    const {ana, ben, id} = await addTrio();
    const anas = await connectAs(server, ana);
    await assert.rejects(change(trx => writeLine(context, trx, id, {text: 'Undone'}).then(() => assert.fail())));
    await change(trx => writeLine(context, trx, id, {about: {id: ana.id}, text: 'moved it to 8 PM'}));
    await change(trx => writeLine(context, trx, id, {text: 'It’s decided'}));

    const lines = ['Ana moved it to 8 PM', 'It’s decided'];
    assert.deepEqual([await heardBy(anas), await bodiesFor(ben, id)], [lines, lines]);
    assert.deepEqual([await listedFor(ben), (await ben.call('getConversation', {id})).unreadCount], [[], 0]);
    await anas.say(id, 'Forged', {senderRole: 'system'});
    assert.equal((await listedFor(ben))[0].lastMessage.senderRole, 'user');
});

test('across a block neither gets the other’s messages, and the blocked one sees the same members', async () => {
    const {ana, ben, cleo, id} = await addTrio();
    const [anas, bens] = [await connectAs(server, ana), await connectAs(server, ben)];
    const members = await ben.call('getGroupMembers', {id});
    await ana.call('blockPerson', {userId: ben.id});
    assert.equal((await anas.say(id, 'From Ana')).type, 'ack');
    assert.equal((await bens.say(id, 'From Ben')).type, 'ack');
    for (const person of [ana, ben]) {
        await change(trx => writeLine(context, trx, id, {about: {id: person.id}, text: 'voted'}));
    }

    assert.deepEqual([await heardBy(anas), await heardBy(bens)], [['Ana voted'], ['Ana voted', 'Ben voted']]);
    assert.deepEqual(await bodiesFor(cleo, id), ['From Ana', 'From Ben', 'Ana voted', 'Ben voted']);
    assert.deepEqual(await ben.call('getGroupMembers', {id}), members);
    assert.deepEqual(
        (await ana.call('getGroupMembers', {id})).members.map(({displayName, blocked}) => [displayName, blocked]),
        [
            ['Ben Okafor', true],
            ['Cleo Park', false],
        ],
    );
});

test('a guest reads and writes only once let in, from then on, and learns first names alone', async () => {
    const {ana, ben, id} = await addTrio();
    const sam = aGuest();
    const say = body => sendAsGuest(context, sam.id, {conversationId: id, clientId: body, body});
    await write(ana, id, 'Before');
    assert.equal(await viewOf(sam, id), undefined);
    await assert.rejects(say('Too early'), {code: 'NOT_FOUND'});
    assert.equal(await viewOf(ana, id), undefined);

    await change(trx => addToGroup(trx, id, [sam]));
    await write(ana, id, 'Running late');
    await Promise.all([say('Cards only?'), say('Cards only?')]);
    const view = await viewOf(sam, id);
    assert.deepEqual(
        view.map(({mine, sender, line, body}) => [mine, sender, line ?? body]),
        [
            [true, 'Sam · guest', 'Cards only?'],
            [false, 'Ana', 'Ana is running late'],
        ],
    );
    assert.doesNotMatch(JSON.stringify(view), new RegExp(`Silva|${ana.id}`));

    await change(trx => removeFromGroup(trx, id, [sam.id]));
    assert.equal(await viewOf(sam, id), undefined);
    await assert.rejects(say('Too late'), {code: 'NOT_FOUND'});
    assert.equal((await listedFor(ben))[0].lastMessage.senderName, 'Sam Lee');
});

test('a guest’s message can be reported, and removed for everyone', async () => {
    const {ana, ben, id} = await addTrio();
    const sam = aGuest();
    await change(trx => addToGroup(trx, id, [sam]));
    const {id: targetId} = await write(sam, id, 'Rude');
    const report = await ana.call('sendReport', {targetType: 'message', targetId, reason: 'offensive'});
    assert.deepEqual(await server.db('reports').where({id: report.id}).first('copyText', 'authorId'), {
        copyText: 'A guest: Rude',
        authorId: null,
    });

    const bens = await connectAs(server, ben);
    await change(trx => messageTarget.setHidden(context, trx, targetId, true));
    const [{body, senderName}] = await bens.waitFor('revised');
    assert.deepEqual([body, senderName, (await viewOf(sam, id))[0].body], ['', 'Sam Lee', '']);
});

test('a push names the group and not the text, and skips whoever muted it or left', async () => {
    const {ana, ben, cleo, id} = await addTrio();
    const dev = await addPerson(server);
    await change(trx => addToGroup(trx, id, [dev]));
    await Promise.all([ana, ben, cleo, dev].map(person => person.call('setPushToken', {token: person.id})));
    await cleo.call('muteConversation', {id});
    await change(trx => removeFromGroup(trx, id, [dev.id]));
    await change(trx => writeLine(context, trx, id, {text: 'It’s decided'}));
    await write(ana, id, 'Seven?');

    await eventually(
        async () => !(await server.db('graphile_worker.jobs').where({taskIdentifier: 'send_push'}).first()),
    );
    assert.deepEqual(
        pushes.map(({token, title, body, link}) => [token, title, body, link]),
        [[ben.id, 'Friday dinner', 'Ana Silva sent a message', planChatLink(id)]],
    );
    const [cleos, devs] = [await connectAs(server, cleo), await connectAs(server, dev)];
    await write(ana, id, 'Eight?');
    await cleo.call('unmuteConversation', {id});
    await write(ana, id, 'Nine?');
    assert.deepEqual(
        (await cleos.waitFor('message', 2)).map(({muted}) => muted),
        [true, undefined],
    );
    assert.deepEqual(await heardBy(devs), []);
});

test('the export keeps one’s own words after leaving, and deletion takes those and nothing else', async () => {
    const {ana, ben, id} = await addTrio();
    await write(ben, id, 'From Ben');
    await write(ana, id, 'From Ana');
    const exported = async () =>
        (await sectionsOf(chatData, context, ana.id)).groupMessages.map(({group, body}) => `${group}: ${body}`);
    assert.deepEqual(await exported(), ['Friday dinner: From Ben', 'Friday dinner: From Ana']);

    await change(trx => removeFromGroup(trx, id, [ana.id]));
    const sayLeft = () => change(trx => writeLine(context, trx, id, {about: {id: ana.id}, text: 'left'}));
    await sayLeft();
    assert.deepEqual(await exported(), ['null: From Ana', 'null: left']);

    await ana.call('deleteAccount');
    await sayLeft();
    assert.deepEqual(await bodiesFor(ben, id), ['From Ben']);
    const [{state, erasures}] = await listedFor(ben);
    assert.deepEqual([state, erasures, (await write(ben, id, 'Still on')).seq], ['open', 1, 4]);
});

test('a hidden group can’t be read or written until it is shown again, and a deleted one is gone', async () => {
    const {ana, ben, id} = await addTrio();
    await write(ana, id, 'Hello');
    await change(trx => changeGroup(trx, id, {hidden: true}));
    assert.deepEqual(await listedFor(ben), []);
    assert.equal((await ben.refusal('listMessages', {id})).status, 404);
    assert.equal((await write(ana, id, 'Anyone?')).code, 'NOT_FOUND');

    await change(trx => changeGroup(trx, id, {hidden: false, title: 'Brunch'}));
    assert.deepEqual([(await listedFor(ben))[0].party.name, await bodiesFor(ben, id)], ['Brunch', ['Hello']]);
    await change(trx => deleteGroups(trx, [id]));
    assert.deepEqual(await server.db('messages').where({conversationId: id}), []);
});

test('a group takes so many people and guests, and no more', async () => {
    const {id} = await addTrio();
    const people = range(GROUP_LIMITS.people - 3).map(() => ({id: randomUUID()}));
    const everyone = [...people, ...range(GROUP_LIMITS.guests).map(() => aGuest())];
    await change(trx => addToGroup(trx, id, everyone));
    await change(trx => addToGroup(trx, id, everyone));
    for (const another of [aGuest(), {id: randomUUID()}]) {
        await assert.rejects(
            change(trx => addToGroup(trx, id, [another])),
            {code: 'CONFLICT'},
        );
    }
});

test('whatever happens, each member’s history, preview and unread count are those of a plain model', async () => {
    const {ana, ben, cleo} = await addTrio();
    const people = [ana, ben, cleo];
    const blocks = new Set();
    const isParted = (one, other) => blocks.has(one.id + other.id) || blocks.has(other.id + one.id);
    const ACTS = ['write', 'write', 'write', 'write', 'line', 'read', 'block', 'toggle', 'erase'];
    const steps = fc.array(fc.tuple(fc.constantFrom(...ACTS), fc.nat(3), fc.nat(3)), {minLength: 40, maxLength: 40});

    async function play(script) {
        const [id, sam] = [await addGroup(server, people), aGuest()];
        await change(trx => addToGroup(trx, id, [sam]));
        const cast = [...people, sam];
        const shown = new Map(cast.map(member => [member, []]));
        const acts = {
            async write(one, _other, body) {
                const {seq} = await write(one, id, body);
                assert.equal(seq !== undefined, shown.has(one));
                shown.forEach((log, reader) => {
                    if (seq && !isParted(one, reader)) {
                        log.push({seq, body, from: one, unread: reader !== one});
                    }
                });
            },
            async line(_one, _other, body) {
                await change(trx => writeLine(context, trx, id, {text: body}));
                shown.forEach(log => log.push({body}));
            },
            async read(one) {
                const seq = one !== sam && shown.get(one)?.at(-2)?.seq;
                if (seq) {
                    await one.call('markConversationRead', {id, seq});
                    shown.get(one).forEach(entry => (entry.unread &&= entry.seq > seq));
                }
            },
            async block(one, other) {
                if (one !== sam && one !== other && shown.has(one) && shown.has(other)) {
                    const verb = blocks.delete(one.id + other.id)
                        ? 'unblock'
                        : blocks.add(one.id + other.id) && 'block';
                    await (other === sam
                        ? one.call(`${verb}GroupGuest`, {id, guestId: sam.id})
                        : one.call(`${verb}Person`, {userId: other.id}));
                }
            },
            async toggle(one) {
                if (shown.delete(one)) {
                    blocks.delete(one.id + sam.id);
                    return change(trx => removeFromGroup(trx, id, [one.id]));
                }
                shown.set(one, []);
                await change(trx => addToGroup(trx, id, [one]));
            },
            async erase() {
                await change(trx => eraseGuests(trx, [sam.id]));
                shown.delete(sam);
                shown.forEach((log, reader) =>
                    shown.set(
                        reader,
                        log.filter(({from}) => from !== sam),
                    ),
                );
            },
        };
        for (const [turn, [act, one, other]] of script.entries()) {
            await acts[act](cast[one], cast[other], `Turn ${turn}`);
            const person = people[turn % people.length];
            const log = shown.get(person);
            if (!log) {
                assert.equal((await person.refusal('listMessages', {id})).status, 404);
                continue;
            }
            const {lastMessage, unreadCount} = await person.call('getConversation', {id});
            assert.deepEqual(
                [await bodiesFor(person, id), lastMessage?.body, unreadCount],
                [log.map(({body}) => body), log.at(-1)?.body, log.filter(({unread}) => unread).length],
            );
        }
        assert.deepEqual(
            (await viewOf(sam, id))?.map(({body}) => body).reverse(),
            shown.get(sam)?.map(({body}) => body),
        );
    }
    await fc.assert(fc.asyncProperty(steps, play), {seed: 13, numRuns: 3, endOnFailure: true});
});

test('blocks on a guest and by them hold once they are a member, until they are lifted', async () => {
    const {ana, ben, cleo, id} = await addTrio();
    const [guest, sam] = [aGuest(), await addPerson(server)];
    await change(trx => addToGroup(trx, id, [guest, sam]));
    await ana.call('blockGroupGuest', {id, guestId: guest.id});
    await change(trx => storeGroupBlock(trx, {id, memberId: guest.id}, ben.id, true));
    await change(trx => passGuestToMember(trx, {id, guestId: guest.id, userId: sam.id}));
    await write(sam, id, 'Back again');
    assert.deepEqual(await Promise.all([ana, ben, cleo].map(one => bodiesFor(one, id))), [[], [], ['Back again']]);

    await ana.call('unblockPerson', {userId: sam.id});
    await write(sam, id, 'Sorry');
    assert.deepEqual(await bodiesFor(ana, id), ['Sorry']);
});
