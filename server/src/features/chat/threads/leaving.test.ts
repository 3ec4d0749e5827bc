import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, it} from 'node:test';
import {addPair, bodiesFor, connectAs} from '../../../../test/chat';
import {untilWaiting} from '../../../../test/database';
import {addPerson, MODERATOR} from '../../../../test/people';
import {addPlace, changePlace} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {tracesOf} from '../../../../test/traces';
import {purgeAccount} from '../../accounts/personalData/deletionService';
import {decideSuspension} from '../../accounts/profile/suspensionService';
import {removeOwner} from '../../claims/ownerRemovalService';
import {releasePlaces} from '../../places';
import {
    countUnreadGuestThreads,
    listGuestThreads,
    readGuestThread,
    replyAsPlace,
    setGuestBlocked,
} from '../inbox/inboxService';
import {messageTarget} from '../reportTarget';

const server = await startTestServer();
const {context} = server;
after(server.stop);

const purge = ({id}) => purgeAccount.run(context, {userId: id});

async function listOf(person) {
    const {items} = await person.call('listConversations');
    return items.map(({party, state, lastMessage, unreadCount}) => [party.name, state, lastMessage.body, unreadCount]);
}

async function guestAndOwnerTalk() {
    const [owner, guest] = [await addPerson(server, 'Olga Owner'), await addPerson(server, 'Gus Guest')];
    const {id: restaurantId} = await addPlace(server, {name: 'Forno Nove', tier: 'premium', ownerUserId: owner.id});
    const {id} = await guest.call('startConversation', {restaurantId});
    const phone = await connectAs(server, guest);
    const reply = (body, author = owner) =>
        replyAsPlace(context, author, {conversationId: id, clientId: randomUUID(), body});
    await phone.say(id, 'A table for eight?');
    await reply('Of course');
    const thanks = await phone.say(id, 'Thanks');
    return {owner, guest, restaurantId, id, key: {restaurantId, conversationId: id}, phone, reply, thanks};
}

async function sellTo(restaurantId) {
    const buyer = await addPerson(server);
    await changePlace(server, restaurantId, {ownerUserId: buyer.id, tier: 'premium'});
    return buyer;
}

describe('a deleted account', () => {
    for (const half of ['first', 'second']) {
        it(`that is ${half} of its pair leaves the friend their own messages in a closed thread, after the purge too`, async () => {
            const {ana, ben, id} = await addPair(server);
            const [leaver, friend] = ana.id < ben.id === (half === 'first') ? [ana, ben] : [ben, ana];
            const [leaversPhone, phone] = [await connectAs(server, leaver), await connectAs(server, friend)];
            await leaversPhone.say(id, `First of ${leaver.id}`);
            await phone.say(id, 'My recipe');
            await leaversPhone.say(id, `Last of ${leaver.id}`);

            await leaver.call('deleteAccount');
            assert.ok((await phone.waitFor('changed', 2)).some(({subject}) => subject === 'conversations'));
            const expected = [[['Deleted account', 'closed', 'My recipe', 0]], ['My recipe']];
            assert.deepEqual([await listOf(friend), await bodiesFor(friend, id)], expected);
            assert.equal((await phone.say(id, 'Hello?')).message, 'This conversation has ended.');

            await purge(leaver);
            assert.deepEqual([await listOf(friend), await bodiesFor(friend, id)], expected);
            assert.deepEqual(await tracesOf(server, `of ${leaver.id}`), []);

            await friend.call('deleteAccount');
            assert.deepEqual(await server.db('conversations').where({id}), []);
        });
    }

    it('leaves a place its replies, until their owner leaves too', async () => {
        const {owner, guest, restaurantId, id, key, reply} = await guestAndOwnerTalk();
        await guest.call('deleteAccount');
        await purge(guest);

        const {items} = await listGuestThreads(context, owner, {restaurantId});
        assert.deepEqual(
            items.map(({guestName, lastBody, unreadCount}) => [guestName, lastBody, unreadCount]),
            [['Deleted account', 'Of course', 0]],
        );
        await assert.rejects(reply('Hello?'), {message: 'This conversation has ended.'});
        await assert.rejects(setGuestBlocked(context, owner, {...key, blocked: true}), {code: 'FORBIDDEN'});

        await removeOwner(context, MODERATOR, restaurantId, owner.id);
        assert.deepEqual(await server.db('conversations').where({id}), []);
    });
});

describe('a place that changes hands', () => {
    const departures = {
        'is removed': [
            ({restaurantId, owner}) => removeOwner(context, MODERATOR, restaurantId, owner.id),
            ['A table for eight?', 'Of course', 'Thanks'],
        ],
        'deletes their account': [({owner}) => owner.call('deleteAccount'), ['A table for eight?', 'Thanks']],
    };
    for (const [how, [leave, history]] of Object.entries(departures)) {
        it(`keeps threads and blocks from the next owner when the last one ${how}`, async () => {
            const talk = await guestAndOwnerTalk();
            const {owner, guest, restaurantId, id, key, phone, reply, thanks} = talk;
            await setGuestBlocked(context, owner, {...key, blocked: true});
            await leave(talk);
            assert.deepEqual(await listOf(guest), [['Forno Nove', 'closed', 'Thanks', history.length - 2]]);

            const buyer = await sellTo(restaurantId);
            const inbox = async blocked => (await listGuestThreads(context, buyer, {restaurantId, blocked})).items;
            assert.deepEqual([await inbox(false), await inbox(true)], [[], []]);
            await assert.rejects(readGuestThread(context, buyer, key), {code: 'NOT_FOUND'});
            await assert.rejects(reply('Under new management', buyer), {code: 'NOT_FOUND'});
            assert.equal(await messageTarget.copy(context, buyer, thanks.id), undefined);
            assert.equal((await phone.say(id, 'Hello?')).code, 'FORBIDDEN');

            const afresh = await guest.call('startConversation', {restaurantId});
            await phone.say(afresh.id, 'Welcome');
            const {items} = await readGuestThread(context, buyer, {restaurantId, conversationId: afresh.id});
            assert.deepEqual([items.map(({body}) => body), await bodiesFor(guest, id)], [['Welcome'], history]);
        });
    }

    it('lets a moderator remove a former owner’s reply, which goes with their account', async () => {
        const {owner, guest, restaurantId, id, phone} = await guestAndOwnerTalk();
        await removeOwner(context, MODERATOR, restaurantId, owner.id);
        const reply = (await guest.call('listMessages', {id})).items[1];
        await server.db.transaction(trx => messageTarget.setHidden(context, trx, reply.id, true));
        assert.equal((await phone.waitFor('revised'))[0].removed, true);

        await owner.call('deleteAccount');
        assert.deepEqual(await bodiesFor(guest, id), ['A table for eight?', 'Thanks']);
    });

    it('starts no thread while its owner is being removed', async () => {
        const {restaurantId} = await guestAndOwnerTalk();
        const latecomer = await addPerson(server);
        let starting;
        await server.db.transaction(async trx => {
            await releasePlaces(context, trx, [restaurantId]);
            starting = latecomer.send('startConversation', {restaurantId});
            await Promise.race([starting, untilWaiting(server.db, 1)]);
        });
        assert.equal((await starting).status, 403);
    });

    it('neither counts nor mails to the next owner what the last one left unread', async () => {
        const {owner, restaurantId} = await guestAndOwnerTalk();
        await removeOwner(context, MODERATOR, restaurantId, owner.id);
        const buyer = await sellTo(restaurantId);
        await server.advance({minutes: 6});
        const mails = server.inbox.mails.filter(({to}) => to === buyer.email);
        assert.deepEqual([await countUnreadGuestThreads(context, buyer, restaurantId), mails], [0, []]);
    });
});

describe('a Premium place', () => {
    it('takes no messages without an owner', async () => {
        const guest = await addPerson(server);
        const {id} = await addPlace(server, {tier: 'premium'});
        assert.equal((await guest.call('getRestaurant', {id})).takesMessages, false);
        assert.equal((await guest.refusal('startConversation', {restaurantId: id})).status, 403);
    });

    it('takes no messages while its owner is suspended', async () => {
        const {owner, guest, restaurantId, id, phone} = await guestAndOwnerTalk();
        async function answersWhen(suspended) {
            await decideSuspension(context, MODERATOR, owner.id, suspended);
            return [
                (await guest.call('getRestaurant', {id: restaurantId})).takesMessages,
                (await guest.send('startConversation', {restaurantId})).ok,
                (await guest.call('getConversation', {id})).state,
                (await phone.say(id, 'Anyone there?')).type,
            ];
        }
        assert.deepEqual(await answersWhen(true), [false, false, 'closed', 'error']);
        assert.deepEqual(await answersWhen(false), [true, true, 'open', 'ack']);
    });
});
