import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {decodeJwt} from 'jose';
import {databaseUrl} from '../../../../../dev/server/localDatabase';
import {walkSignIn} from '../../../../../dev/signIn/walkSignIn';
import {connectAs} from '../../../../test/chat';
import {createClient} from '../../../../test/client';
import {eventually} from '../../../../test/eventually';
import {newAddress} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {enterWith, signInByEmail} from '../../../../test/signIn';
import {allStatementsDuring, SESSION_CHECK} from '../../../../test/statements';
import {tracesOf} from '../../../../test/traces';
import {bus} from '../../../platform/realtime/events';
import {setSuspended} from '../profile/suspensionService';
import {forgetExpired} from '../signIn/forgetExpired';
import {authenticate} from './accessTokens';

let server, twin;
before(async () => {
    server = await startTestServer();
    twin = await startTestServer({database: server.database, environment: {PUBLIC_URL: server.url}});
});
after(async () => {
    await twin.stop();
    await server.stop();
});

const refresh = ({refreshToken}, at = server) => at.nobody.call('refreshSession', {refreshToken});
const refreshStatus = async ({refreshToken}) => (await server.nobody.send('refreshSession', {refreshToken})).status;
const suspend = ({user}, on) => server.db.transaction(trx => setSuspended(server.context, trx, user.id, on));

// A route that reads nothing about the caller, so only the token's check can refuse it.
const isLetIn = async ({accessToken}, at = server) =>
    (await createClient(at.url, () => accessToken).send('listAreas')).ok;

async function advance(duration) {
    await server.advance(duration);
    twin.clock.set(server.clock.now());
}

test('a token that was seen before costs no query and no signature check', async t => {
    const {accessToken, user} = await signInByEmail(server);
    const checks = t.mock.method(crypto.subtle, 'verify');
    const costs = [];
    for (let use = 0; use < 2; use++) {
        const statements = await allStatementsDuring(() => authenticate(server.context, accessToken));
        costs.push([statements.filter(sql => sql.includes('sessions')), checks.mock.callCount()]);
        checks.mock.resetCalls();
    }
    assert.deepEqual(costs, [
        [[SESSION_CHECK], 1],
        [[], 0],
    ]);
    assert.equal((await authenticate(server.context, accessToken)).id, user.id);
});

test('an access token lasts fifteen minutes, and a refresh gives another', async () => {
    const session = await signInByEmail(server);
    const {exp, iat} = decodeJwt(session.accessToken);
    assert.equal(exp - iat, 900);
    assert.ok(await isLetIn(session));
    await advance({minutes: 15});
    assert.ok(!(await isLetIn(session)));

    const next = await refresh(session);
    assert.ok(await isLetIn(next));
    assert.notEqual(next.refreshToken, session.refreshToken);
    assert.deepEqual(await tracesOf(server, session.refreshToken, next.refreshToken), []);
});

test('ten refreshes at once, on two servers, rotate the token once', async () => {
    const session = await signInByEmail(server);
    const replies = await Promise.all(Array.from({length: 10}, (_, n) => refresh(session, n % 2 ? twin : server)));
    assert.equal(new Set(replies.map(reply => reply.refreshToken)).size, 1);
    assert.equal(await refreshStatus(replies[0]), 200);
});

test('a reply that was lost days ago is given again to that attempt, and to no other', async () => {
    const attempt = {refreshToken: (await signInByEmail(server)).refreshToken, attemptId: randomUUID()};
    const lost = await server.nobody.call('refreshSession', attempt);
    await advance({days: 3});
    assert.equal((await twin.nobody.call('refreshSession', attempt)).refreshToken, lost.refreshToken);

    assert.equal((await server.nobody.refusal('refreshSession', {...attempt, attemptId: randomUUID()})).status, 401);
    assert.equal(await refreshStatus(lost), 401);
});

for (const [when, letTimePass] of Object.entries({
    'after the grace for a lost reply': latest => advance({seconds: 61}).then(() => latest),
    'after its successor was used': latest => refresh(latest),
})) {
    test(`a refresh token reused ${when} ends that session alone`, async () => {
        const stolen = await signInByEmail(server);
        const otherPhone = await signInByEmail(server, stolen.user.email);
        const latest = await letTimePass(await refresh(stolen));
        assert.ok(await isLetIn(latest));

        assert.equal(await refreshStatus(stolen), 401);
        assert.deepEqual([await isLetIn(latest), await refreshStatus(latest)], [false, 401]);
        assert.equal(await refreshStatus(otherPhone), 200);
    });
}

for (const [ending, end] of Object.entries({
    'signing out': person => person.call('endSession'),
    suspension: person => suspend(person, true),
    deletion: person => person.call('deleteAccount'),
})) {
    test(`${ending} ends requests and sockets on every server`, async () => {
        const phone = await signInByEmail(server);
        const otherPhone = await signInByEmail(server, phone.user.email);
        assert.ok((await isLetIn(phone)) && (await isLetIn(phone, twin)) && (await isLetIn(otherPhone)));
        const {closed} = await connectAs(twin, phone);

        await end(phone);
        assert.deepEqual([await isLetIn(phone), await refreshStatus(phone)], [false, 401]);
        await Promise.all([closed, twin.catchUp()]);
        assert.ok(!(await isLetIn(phone, twin)));
        assert.equal(await isLetIn(otherPhone), ending === 'signing out');
    });
}

test('a server that missed the event of a sign-out still refuses the token', async () => {
    const [seenEarlier, seenInGap] = [await signInByEmail(server), await signInByEmail(server)];
    assert.ok(await isLetIn(seenEarlier, twin));
    // Its listener can't come back until this is undone.
    twin.context.settings.DATABASE_URL = databaseUrl('sevenish_test_missing');
    await server.db.raw(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and query = 'listen sevenish'`,
    );
    await eventually(() => !bus(twin.context).isListening());

    assert.ok(await isLetIn(seenInGap, twin));
    await Promise.all([seenEarlier.call('endSession'), seenInGap.call('endSession')]);
    twin.context.settings.DATABASE_URL = server.database.url;
    await eventually(() => bus(twin.context).isListening() && bus(server.context).isListening());
    assert.deepEqual([await isLetIn(seenEarlier, twin), await isLetIn(seenInGap, twin)], [false, false]);
});

test('a suspended person is told whom to ask, and gets back in once restored', async () => {
    const person = await signInByEmail(server);
    await suspend(person, true);
    const idToken = await walkSignIn(server, person.user.email);
    const {status, code, message} = await server.nobody.refusal('startSession', {idToken});
    assert.deepEqual([status, code, message.includes('hello@sevenish.test')], [403, 'SUSPENDED', true]);

    await suspend(person, false);
    assert.ok(await isLetIn(await enterWith(server, idToken)));
    assert.ok(!(await isLetIn(person)));
});

test('one server accepts the identity token that another issued', async () => {
    assert.ok(await isLetIn(await enterWith(twin, await walkSignIn(server, newAddress()))));
});

test('a session ends after ninety days without use, and lives on with it', async () => {
    const [idle, busy] = [await signInByEmail(server), await signInByEmail(server)];
    await advance({days: 60});
    const renewed = await refresh(busy);
    await advance({days: 31});
    assert.equal(await refreshStatus(idle), 401);

    await forgetExpired.run(server.context);
    assert.deepEqual(await server.db('sessions').select('userId'), [{userId: busy.user.id}]);
    assert.equal(await refreshStatus(renewed), 200);
});
