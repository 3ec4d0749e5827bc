import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {after, it} from 'node:test';
import {pino} from 'pino';
import {addPair, connectAs} from '../../../test/chat';
import {eventually} from '../../../test/eventually';
import {addPerson} from '../../../test/people';
import {startTestServer} from '../../../test/server';
import {createPushRelay} from '../../adapters/push';
import {forgetSockets, PRESENCE_LIFE} from '../../platform/realtime/presence';
import {sendMessages} from '../chat/sending/sendingService';

const received = [];
const nextReplies = [];
const relay = createServer({keepAliveTimeout: 0}, async (request, response) => {
    assert.equal(request.url, '/api/push');
    received.push(...(await json(request)).notifications);
    const {status = 200, logs = []} = nextReplies.shift() ?? {};
    response.writeHead(status).end(JSON.stringify({counts: 1, logs, success: 'ok'}));
}).listen(0, '127.0.0.1');
await once(relay, 'listening');
const push = createPushRelay({PUSH_RELAY_URL: `http://127.0.0.1:${relay.address().port}`});
const server = await startTestServer({push, log: pino({level: 'silent'})});
after(async () => {
    await server.stop();
    relay.close().closeAllConnections();
});

async function benHasAPhone(platform = 'android') {
    const {ana, ben, id} = await addPair(server);
    const token = randomUUID();
    await ben.call('setPushToken', {token, platform});
    const anasPhone = await connectAs(server, ana);
    const pushed = () => received.filter(({tokens}) => tokens.includes(token));
    async function anaWrites() {
        await anasPhone.say(id, 'A secret plan');
        await server.finishJobs();
        return pushed();
    }
    return {ana, ben, id, token, pushed, anaWrites};
}

it('pushes a name and a link, and no text, in each platform’s form', async () => {
    for (const [platform, addressing] of [
        ['android', {platform: 2}],
        ['ios', {platform: 1, topic: 'app.sevenish', sound: 'default'}],
    ]) {
        const {id, token, anaWrites} = await benHasAPhone(platform);
        assert.deepEqual(await anaWrites(), [
            {
                ...addressing,
                tokens: [token],
                title: 'Ana Silva',
                message: 'Sent you a message',
                data: {link: `sevenish://thread/${id}`},
            },
        ]);
    }
});

it('pushes once to each phone for a batch that holds several of its messages', async () => {
    const pairs = [await benHasAPhone(), await benHasAPhone()];
    const drafts = [...pairs, ...pairs].map(({ana, id}) => ({
        senderId: ana.id,
        conversationId: id,
        clientId: randomUUID(),
        body: 'Seven?',
    }));
    await sendMessages(server.context, drafts);
    await server.finishJobs();
    assert.deepEqual(
        pairs.map(({pushed}) => pushed().map(({data}) => data.link)),
        pairs.map(({id}) => [`sevenish://thread/${id}`]),
    );
});

it('holds back while the app is open, and makes up for it if that socket turns out to be dead', async () => {
    const {ben, pushed, anaWrites} = await benHasAPhone();
    const bensPhone = await connectAs(server, ben);
    assert.deepEqual(await anaWrites(), []);
    bensPhone.socket.terminate();
    await eventually(() => pushed().length === 1);
});

it('pushes once the app has hung up, though a dead server still lists an earlier socket', async () => {
    const {ben, anaWrites} = await benHasAPhone();
    const sockets = () => server.db('sockets').where({sessionId: ben.actor.sessionId});
    const expiresAt = new Date(server.clock.now().getTime() + 3_600_000);
    await server.db('sockets').insert({sessionId: ben.actor.sessionId, expiresAt});
    (await connectAs(server, ben)).socket.close();
    await eventually(async () => (await sockets()).length === 0);
    assert.equal((await anaWrites()).length, 1);
});

it('makes up for the pushes that a dead server’s socket held back', async () => {
    const {ben, pushed, anaWrites} = await benHasAPhone();
    const expiresAt = new Date(server.context.clock.now().getTime() + PRESENCE_LIFE.milliseconds);
    await server.db('sockets').insert({sessionId: ben.actor.sessionId, expiresAt});
    assert.deepEqual(await anaWrites(), []);
    await server.advance(PRESENCE_LIFE);
    await forgetSockets.run(server.context);
    await server.finishJobs();
    assert.equal(pushed().length, 1);
});

it('honours the notifications setting', async () => {
    const {ben, anaWrites} = await benHasAPhone();
    await server.db('users').where({id: ben.id}).update({notificationsOn: false});
    assert.deepEqual(await anaWrites(), []);
});

it('sends nothing to a phone that someone signed out of offline and another person signed in to', async () => {
    const {token, anaWrites} = await benHasAPhone();
    await (await addPerson(server)).call('setPushToken', {token});
    assert.deepEqual(await anaWrites(), []);
});

it('tries again when the relay fails', async () => {
    const {pushed, anaWrites} = await benHasAPhone();
    nextReplies.push({status: 502});
    await anaWrites();
    await server.advance({minutes: 1});
    assert.equal(pushed().length, 2);
});

it('forgets a token that is no longer registered', async () => {
    const {anaWrites} = await benHasAPhone('ios');
    nextReplies.push({logs: [{type: 'failed-push', error: 'Unregistered'}]});
    await anaWrites();
    assert.equal((await anaWrites()).length, 1);
});
