import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {listGuestThreads, readGuestThread, replyAsPlace, setGuestBlocked} from '.';
import {bodiesFor} from '../../../test/chat';
import {addPerson} from '../../../test/people';
import {addPlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {placeData} from './placeData';
import {sendMessage} from './sending/sendingService';

const server = await startTestServer();
const {context} = server;
after(server.stop);

test('merging two places keeps every thread, card and block, and joins a diner’s two threads', async () => {
    const [owner, ana, ben] = await Promise.all(['Owner', 'Ana', 'Ben'].map(name => addPerson(server, name)));
    const premium = {ownerUserId: owner.id, tier: 'premium'};
    const [kept, gone] = [await addPlace(server, premium), await addPlace(server, premium)];
    async function write(diner, place, body) {
        const {id} = await diner.call('startConversation', {restaurantId: place.id});
        await sendMessage(context, {conversationId: id, senderId: diner.id, clientId: body, body, placeId: place.id});
        return id;
    }
    const [anas, bens] = [await write(ana, kept, 'One'), await write(ben, gone, 'Hello')];
    const conversationId = await write(ana, gone, 'Two');
    await setGuestBlocked(context, owner, {restaurantId: gone.id, conversationId, blocked: true});
    await write(ana, gone, 'Withheld');

    await server.db.transaction(trx => placeData.merge(context, trx, {keptId: kept.id, goneId: gone.id}));

    assert.deepEqual([await write(ana, kept, 'Still withheld'), await write(ben, kept, 'Again')], [anas, bens]);
    await replyAsPlace(context, owner, {conversationId: bens, clientId: 'reply', body: 'Welcome'});
    assert.deepEqual(await bodiesFor(ana, anas), ['One', 'Two', 'Withheld', 'Still withheld']);
    assert.equal((await ben.call('listMessages', {id: bens})).items.at(-1).place.id, kept.id);
    const inbox = await listGuestThreads(context, owner, {restaurantId: kept.id});
    assert.deepEqual(
        inbox.items.map(({lastBody}) => lastBody),
        ['Welcome'],
    );
    const {items} = await readGuestThread(context, owner, {restaurantId: kept.id, conversationId: anas});
    assert.deepEqual(
        items.map(({body}) => body),
        ['Two', 'One'],
    );
});
