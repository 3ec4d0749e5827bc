import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range, sortBy} from 'es-toolkit';
import {addPair, befriend, connectAs} from '../../../test/chat';
import {sectionsOf} from '../../../test/exports';
import {addLongMessages} from '../../../test/longMessages';
import {addPerson} from '../../../test/people';
import {addPlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {MESSAGES_PER_BATCH} from './exportQueries';
import {chatData} from './personalData';

const server = await startTestServer();
after(server.stop);

const messagesOf = async person => (await sectionsOf(chatData, server.context, person.id)).messages;

test('threads of any length are exported whole and in order', async () => {
    const me = await addPerson(server);
    const threads = [];
    for (const length of [0, 1, MESSAGES_PER_BATCH - 1, MESSAGES_PER_BATCH, 2 * MESSAGES_PER_BATCH + 1]) {
        const friend = await addPerson(server, `Friend ${length}`);
        await befriend(me, friend);
        const {id} = await me.call('startConversation', {userId: friend.id});
        await addLongMessages(server.db, id, length);
        threads.push({id, expected: range(length).map(n => [friend.displayName, n + 1])});
    }
    assert.deepEqual(
        (await messagesOf(me)).map(({conversationWith, body}) => [conversationWith, parseInt(body, 10)]),
        sortBy(threads, ['id']).flatMap(({expected}) => expected),
    );
});

test('a message that shares a place is exported with its name', async () => {
    const [{ana, ben, id}, place] = [await addPair(server), await addPlace(server)];
    await (await connectAs(server, ana)).say(id, 'This one?', {placeId: place.id});
    const sentAt = (await server.db('messages').where({conversationId: id}).first()).sentAt;
    assert.deepEqual(await messagesOf(ben), [
        {conversationWith: ana.displayName, direction: 'received', body: 'This one?', sharedPlace: place.name, sentAt},
    ]);
});

test('an owner’s replies to a guest who has since left are still theirs to export', async () => {
    const [owner, guest] = [await addPerson(server), await addPerson(server)];
    const place = await addPlace(server, {ownerUserId: owner.id, tier: 'premium'});
    const {id} = await guest.call('startConversation', {restaurantId: place.id});
    await addLongMessages(server.db, id, MESSAGES_PER_BATCH + 1);
    await server.db('messages').where({conversationId: id}).update({senderRole: 'venue', senderId: owner.id});
    await guest.call('deleteAccount');

    const {venueReplies} = await sectionsOf(chatData, server.context, owner.id);
    assert.deepEqual(
        venueReplies.map(reply => [reply.place, reply.guest, parseInt(reply.body, 10)]),
        range(MESSAGES_PER_BATCH + 1).map(n => [place.name, 'Deleted account', n + 1]),
    );
});
