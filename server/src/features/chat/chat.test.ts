import assert from 'node:assert/strict';
import {after, describe, it} from 'node:test';
import {range} from 'es-toolkit';
import {addPair, befriend, bodiesFor, connectAs} from '../../../test/chat';
import {sectionsOf} from '../../../test/exports';
import {addPerson} from '../../../test/people';
import {addPlace, changePlace, everyDay} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {statementsDuring} from '../../../test/statements';
import {chatData} from './personalData';
import {messageTarget} from './reportTarget';

const server = await startTestServer();
const second = await startTestServer({database: server.database});
after(async () => {
    await second.stop();
    await server.stop();
});

describe('threads', () => {
    it('starts only between friends, once, and outlives the friendship', async () => {
        const {ana, ben, id} = await addPair(server);
        const stranger = await addPerson(server);
        assert.equal((await ben.call('startConversation', {userId: ana.id})).id, id);
        assert.equal((await stranger.refusal('startConversation', {userId: ana.id})).code, 'NOT_FRIENDS');
        assert.equal((await ana.refusal('startConversation', {userId: ana.id})).code, 'NOT_FRIENDS');
        assert.equal((await ana.refusal('startConversation', {})).status, 400);
        assert.deepEqual((await ben.call('listConversations')).items, []);

        await ben.call('removeFriend', {userId: ana.id});
        await (await connectAs(server, ana)).say(id, 'Still here');
        assert.deepEqual(await bodiesFor(ben, id), ['Still here']);
    });

    it('is closed to everyone but its members', async () => {
        const {ana, id} = await addPair(server);
        const stranger = await addPerson(server);
        const sent = await (await connectAs(server, ana)).say(id, 'Private');
        for (const endpoint of ['getConversation', 'listMessages', 'markConversationRead']) {
            assert.equal((await stranger.refusal(endpoint, {id, seq: 1})).status, 404);
        }
        assert.equal((await (await connectAs(server, stranger)).say(id, 'Let me in')).code, 'NOT_FOUND');
        assert.equal(await messageTarget.copy(server.context, stranger.actor, sent.id), undefined);
    });

    it('lists the latest first and pages history, in a fixed number of statements', async () => {
        const {ana, ben, id} = await addPair(server);
        const cam = await addPerson(server, 'Cam Ito');
        await befriend(cam, ana);
        await (await connectAs(server, cam)).say((await cam.call('startConversation', {userId: ana.id})).id, 'Earlier');
        const bensPhone = await connectAs(server, ben);
        for (const body of ['1', '2', '3']) {
            await bensPhone.say(id, body);
        }

        const top = await ana.call('listConversations', {limit: 1});
        const rest = await ana.call('listConversations', {cursor: top.nextCursor});
        assert.deepEqual(
            [...top.items, ...rest.items].map(thread => [
                thread.party.name,
                thread.lastMessage.body,
                thread.unreadCount,
            ]),
            [
                ['Ben Okafor', '3', 3],
                ['Cam Ito', 'Earlier', 1],
            ],
        );
        const newest = await ana.call('listMessages', {id, limit: 2});
        const oldest = await ana.call('listMessages', {id, limit: 2, cursor: newest.nextCursor});
        assert.deepEqual(
            [...newest.items, ...oldest.items].map(({body}) => body),
            ['3', '2', '1'],
        );
        assert.equal(oldest.nextCursor, null);
        assert.deepEqual(await ana.call('listMessages', {id, beforeSeq: 2}), oldest);

        assert.ok((await statementsDuring(() => ana.call('listConversations'))).length <= 2);
        assert.ok((await statementsDuring(() => ana.call('listMessages', {id}))).length <= 3);
    });

    it('is exported, and goes with the account of the only one who wrote in it', async () => {
        const {ana, ben, id} = await addPair(server);
        await (await connectAs(server, ana)).say(id, 'Goodbye');
        const sections = await sectionsOf(chatData, server.context, ana.id);
        assert.deepEqual(
            sections.messages.map(row => [row.conversationWith, row.direction, row.body]),
            [['Ben Okafor', 'sent', 'Goodbye']],
        );
        await server.db.transaction(trx => chatData.hide(server.context, trx, ana.id));
        assert.deepEqual((await ben.call('listConversations')).items, []);
        assert.equal((await ben.refusal('listMessages', {id})).status, 404);
    });
});

describe('messages', () => {
    it('acks the sender, and reaches the friend and the sender’s other phone on another server', async () => {
        const {ana, ben, id} = await addPair(server);
        const [phone, tablet, bensPhone] = [
            await connectAs(server, ana),
            await connectAs(second, ana),
            await connectAs(second, ben),
        ];
        const longest = '🍜'.repeat(2000);
        const ack = await phone.say(id, longest, {clientId: 'first'});

        for (const device of [bensPhone, tablet]) {
            const [frame] = await device.waitFor('message');
            assert.deepEqual(
                [frame.id, frame.conversationId, frame.senderId, frame.body],
                [ack.id, id, ana.id, longest],
            );
        }
        assert.deepEqual(phone.all('message'), []);
    });

    it('refuses one with nothing to see, and keeps the joiners within an emoji or a word', async () => {
        const {ana, ben, id} = await addPair(server);
        const phone = await connectAs(server, ana);
        for (const blank of ['\u200B', ' \u200D\n\u2060 ', '\u3164', '\u2800', '\u00AD\uFE0F']) {
            assert.equal((await phone.say(id, blank)).code, 'INVALID_INPUT');
        }
        const whole = ['👩\u200D🍳', 'می\u200Cروم'];
        for (const body of whole) {
            await phone.say(id, body);
        }
        assert.deepEqual(await bodiesFor(ben, id), whole);
    });

    it('stores one message when the ack is lost, the server restarts and the same clientId comes again', async () => {
        const {ana, ben, id} = await addPair(server);
        const doomed = await startTestServer({database: server.database});
        const first = await (await connectAs(doomed, ana)).say(id, 'Seven?', {clientId: 'same'});
        await doomed.stop();

        const phones = [await connectAs(server, ana), await connectAs(second, ana)];
        assert.deepEqual(await Promise.all(phones.map(phone => phone.say(id, 'Seven?', {clientId: 'same'}))), [
            first,
            first,
        ]);
        await (await connectAs(server, ben)).say(id, 'Yes', {clientId: 'same'});
        assert.deepEqual(await bodiesFor(ben, id), ['Seven?', 'Yes']);
    });

    it('keeps one order for two people who write at once through two servers, repeats included', async () => {
        const {ana, ben, id} = await addPair(server);
        const [anasPhone, bensPhone, watcher] = [
            await connectAs(server, ana),
            await connectAs(second, ben),
            await connectAs(second, ana),
        ];
        for (const turn of range(60).flatMap(number => [number, number])) {
            anasPhone.send({type: 'message', conversationId: id, clientId: `${turn}`, body: `a${turn}`});
            bensPhone.send({type: 'message', conversationId: id, clientId: `${turn}`, body: `b${turn}`});
        }
        const live = await watcher.waitFor('message', 120);
        const bodies = await bodiesFor(ben, id);
        assert.deepEqual(
            live.map(({seq}) => seq),
            range(1, 121),
        );
        assert.deepEqual(
            live.map(({body}) => body),
            bodies,
        );
        assert.deepEqual(
            bodies.filter(body => body.startsWith('a')),
            range(60).map(turn => `a${turn}`),
        );
    });

    it('puts the reply after the question when the asker’s clock, and their server’s, is ten minutes fast', async () => {
        const {ana, ben, id} = await addPair(server);
        const [asker, answerer] = [await connectAs(second, ana), await connectAs(server, ben)];
        const fast = new Date(server.clock.now().getTime() + 600_000);
        second.clock.set(fast);
        await asker.say(id, 'Where?', {sentAt: fast.toISOString()});
        second.clock.set(server.clock.now());
        await answerer.say(id, 'The usual');
        assert.deepEqual(await bodiesFor(ana, id), ['Where?', 'The usual']);
    });

    it('marks as read up to a point, and tells the reader’s phones and the sender', async () => {
        const {ana, ben, id} = await addPair(server);
        const [anasPhone, bensTablet] = [await connectAs(server, ana), await connectAs(second, ben)];
        for (const body of ['1', '2', '3']) {
            await anasPhone.say(id, body);
        }
        await ben.call('markConversationRead', {id, seq: 2});
        await ben.call('markConversationRead', {id, seq: 1});
        assert.deepEqual(await bensTablet.waitFor('read'), [{type: 'read', conversationId: id, unreadCount: 1}]);
        assert.deepEqual(await anasPhone.waitFor('receipt'), [{type: 'receipt', conversationId: id, readSeq: 2}]);
        assert.deepEqual(
            (await ana.call('listMessages', {id})).items.map(({readAt}) => Boolean(readAt)),
            [false, true, true],
        );

        await ben.call('markConversationRead', {id, seq: 999});
        await anasPhone.say(id, '4');
        assert.equal((await ben.call('getConversation', {id})).unreadCount, 1);
        assert.equal((await ana.call('getConversation', {id})).partyReadSeq, 3);
    });

    it('carries a live place as a card, and falls back to its text once the place is hidden', async () => {
        const {ana, ben, id} = await addPair(server);
        const place = await addPlace(server, {hours: everyDay('00:00', '00:00')});
        const [anasPhone, bensPhone] = [await connectAs(server, ana), await connectAs(server, ben)];
        await anasPhone.say(id, place.name, {placeId: place.id});
        const [frame] = await bensPhone.waitFor('message');
        assert.deepEqual(
            [frame.place.id, frame.place],
            [place.id, (await ben.call('listMessages', {id})).items[0].place],
        );

        await changePlace(server, place.id, {status: 'hidden'});
        const [message] = (await ben.call('listMessages', {id})).items;
        assert.deepEqual([message.body, message.place], [place.name, null]);
        assert.equal((await anasPhone.say(id, place.name, {placeId: place.id})).code, 'NOT_FOUND');
    });

    it('copies a reported message, and takes its text off open phones when it is hidden', async () => {
        const {ana, ben, id} = await addPair(server);
        const bensPhone = await connectAs(server, ben);
        const sent = await (await connectAs(server, ana)).say(id, 'Rude');
        assert.deepEqual(await messageTarget.copy(server.context, ben.actor, sent.id), {
            text: 'Rude',
            authorId: ana.id,
            restaurantId: null,
        });

        await server.db.transaction(trx => messageTarget.setHidden(server.context, trx, sent.id, true));
        assert.equal((await bensPhone.waitFor('revised'))[0].body, '');
        assert.deepEqual(await bodiesFor(ben, id), ['']);
        assert.equal((await ben.call('getConversation', {id})).lastMessage.body, '');
        await server.db.transaction(trx => messageTarget.setHidden(server.context, trx, sent.id, false));
        assert.deepEqual(await bodiesFor(ben, id), ['Rude']);
    });
});
