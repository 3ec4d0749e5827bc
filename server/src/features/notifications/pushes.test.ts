import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, it} from 'node:test';
import {addPair, connectAs} from '../../../test/chat';
import {eventually} from '../../../test/eventually';
import {addPerson} from '../../../test/people';
import {addOpenPlaces, planOf} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {pretendGorush, SAFE_CONFIG} from '../../../test/standIns/gorush';
import {serve} from '../../../test/standIns/serve';
import {createPushRelay} from '../../adapters/push';
import {createLog} from '../../platform/monitoring/log';
import {forgetSockets, PRESENCE_LIFE} from '../../platform/realtime/presence';
import {sendMessages} from '../chat/sending/sendingService';

const relay = pretendGorush();
const proxy = {};
const relayUrl = await serve(after, (request, response) => {
    proxy.authorization = request.headers.authorization;
    return proxy.down ? response.writeHead(502).end() : relay.app(request, response);
});
const loggedCodes = [];
const server = await startTestServer({
    push: createPushRelay({PUSH_RELAY_URL: relayUrl, PUSH_RELAY_TOKEN: 'open-sesame'}),
    log: createLog('error', {write: line => loggedCodes.push(JSON.parse(line).err?.code)}),
});
after(server.stop);

function mendRelay() {
    relay.config = {...SAFE_CONFIG};
    proxy.down = false;
}
beforeEach(mendRelay);

async function benHasAPhone(platform = 'android') {
    const {ana, ben, id} = await addPair(server);
    const token = randomUUID();
    await ben.call('setPushToken', {token, platform});
    const anasPhone = await connectAs(server, ana);
    const pushed = () => relay.received.filter(({tokens}) => tokens.includes(token));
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

it('drops a push that was held back or waiting to be retried when its sender was blocked', async () => {
    const [heldBack, retried] = [await benHasAPhone(), await benHasAPhone()];
    const expiresAt = new Date(server.clock.now().getTime() + PRESENCE_LIFE.milliseconds);
    await server.db('sockets').insert({sessionId: heldBack.ben.actor.sessionId, expiresAt});
    proxy.down = true;
    for (const {ana, ben, anaWrites} of [heldBack, retried]) {
        await anaWrites();
        await ana.call('createPlan', planOf(server, await addOpenPlaces(server, ['Yard', 'Zest']), [ben]));
        await ben.call('blockPerson', {userId: ana.id});
    }
    await server.finishJobs();

    mendRelay();
    await server.advance({minutes: 30});
    await forgetSockets.run(server.context);
    await server.finishJobs();
    assert.deepEqual([heldBack.pushed().length, retried.pushed().length], [0, 0]);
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

it('sends the relay its bearer token, if it has one', async () => {
    await (await benHasAPhone()).anaWrites();
    assert.equal(proxy.authorization, 'Bearer open-sesame');
    await createPushRelay({PUSH_RELAY_URL: relayUrl}).send({token: 'a phone', platform: 'ios'});
    assert.equal(proxy.authorization, undefined);
});

for (const [fault, code, cause] of [
    ['is down', 'RELAY_ANSWERED_502', () => (proxy.down = true)],
    ['has the platform off', 'RELAY_HAS_IOS_OFF', () => (relay.config.ios = false)],
    ['uses Apple’s sandbox', 'BAD_DEVICE_TOKEN', () => (relay.config.production = false)],
]) {
    it(`keeps the token, logs why and tries again when the relay ${fault}`, async () => {
        const {token, anaWrites} = await benHasAPhone('ios');
        cause();
        await anaWrites();
        assert.ok(!relay.delivered.includes(token));

        mendRelay();
        await server.advance({minutes: 1});
        assert.equal(relay.delivered.filter(delivered => delivered === token).length, 1);
        assert.equal(loggedCodes.at(-1), code);
    });
}

it('forgets a token that is no longer registered', async () => {
    for (const platform of ['ios', 'android']) {
        const {token, anaWrites} = await benHasAPhone(platform);
        relay.uninstalled.add(token);
        await anaWrites();
        assert.equal((await anaWrites()).length, 1);
    }
});
