import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {addGroup, addPair, connectAs} from '../../../test/chat';
import {mailFor} from '../../../test/mail';
import {addPerson} from '../../../test/people';
import {startTestServer} from '../../../test/server';
import {writeLine} from '../chat';
import {queueDigests} from './digestService';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function digestsAfter(wait, person) {
    await server.advance(wait);
    await queueDigests.run(server.context);
    return mailFor(server, person);
}

async function say(person, id, ...bodies) {
    const phone = await connectAs(server, person);
    for (const body of bodies) {
        await phone.say(id, body);
    }
    phone.socket.close(1000);
}

const rowsOf = ({text}) => text.match(/^- .*/gm);

test('unread messages and friend requests come later, in one mail, without their text and only once', async () => {
    const {ana, ben, id} = await addPair(server);
    const group = await addGroup(server, [ana, ben], 'Lunch club');
    await say(ana, id, 'Meet by the fountain', 'The big fountain');
    await say(ana, group, 'Fountain at noon');
    await (await addPerson(server, 'Zoe Park')).call('sendFriendRequest', {email: ben.email});
    assert.deepEqual(await digestsAfter({minutes: 5}, ben), []);

    const [mail, ...others] = await digestsAfter({minutes: 10}, ben);
    assert.deepEqual([mail.subject, others], ['3 new messages and 1 friend request on Sevenish', []]);
    assert.deepEqual(rowsOf(mail), [
        '- Lunch club: 1 new message',
        '- Ana Silva: 2 new messages',
        '- Zoe Park: Sent you a friend request',
    ]);
    assert.doesNotMatch(JSON.stringify(mail), /fountain/i);

    await server.db.transaction(trx => writeLine(server.context, trx, group, {text: 'It was renamed'}));
    assert.deepEqual(await digestsAfter({hours: 7}, ben), []);
    await say(ana, id, 'Hello?');
    assert.deepEqual((await digestsAfter({minutes: 20}, ben)).map(rowsOf), [['- Ana Silva: 1 new message']]);
    await say(ana, id, 'Anyone?');
    assert.deepEqual(await digestsAfter({hours: 5}, ben), []);
    assert.equal((await digestsAfter({hours: 1}, ben)).length, 1);
});

test('nothing is mailed of what was read, muted, blocked, taken back or turned off', async () => {
    const reasons = {
        read: ({ben, id}) => ben.call('markConversationRead', {id, seq: 1}),
        muted: ({ben, id}) => ben.call('muteConversation', {id}),
        blocked: ({ana, ben}) => ben.call('blockPerson', {userId: ana.id}),
        senderLeft: ({ana}) => ana.call('deleteAccount'),
        turnedOff: ({ben}) => ben.call('updateMailSettings', {unread: false}),
        none() {},
    };
    for (const [reason, bringAbout] of Object.entries(reasons)) {
        const {ana, ben} = await addPair(server);
        const [id, zoe] = [await addGroup(server, [ana, ben]), await addPerson(server)];
        await say(ana, id, 'Lunch?');
        await zoe.call('cancelFriendRequest', await zoe.call('sendFriendRequest', {email: ben.email}));
        await bringAbout({ana, ben, id});
        assert.equal((await digestsAfter({minutes: 20}, ben)).length, reason === 'none' ? 1 : 0, reason);
    }
});
