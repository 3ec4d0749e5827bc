import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {decodeJwt} from 'jose';
import {FormBrowser} from '../../../../../dev/signIn/FormBrowser';
import {startPretendProviders} from '../../../../../dev/signIn/pretendProviders';
import {beginSignIn, latestCode} from '../../../../../dev/signIn/walkSignIn';
import {newAddress, ONBOARDING} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {enterWith, identityTokenFrom, signInByEmail, visitProvider} from '../../../../test/signIn';
import {tracesOf} from '../../../../test/traces';
import {createIdentityProviders} from '../../../adapters/identityProviders';
import {forgetExpired} from '../signIn/forgetExpired';

let server, pretend;
before(async () => {
    pretend = await startPretendProviders();
    server = await startTestServer({identityProviders: pretend.identityProviders});
});
after(async () => {
    await server.stop();
    pretend.close();
});

const signInWith = async (provider, fields) => enterWith(server, await identityTokenFrom(server, provider, fields));

test('the providers with credentials are on offer, and a bad key is named at start-up', async () => {
    assert.deepEqual((await server.nobody.call('describeService')).providers, ['apple', 'google', 'email']);
    const {settings} = pretend.apple;
    const onOneLine = settings.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');
    const {apple, google} = createIdentityProviders({...settings, APPLE_PRIVATE_KEY: onOneLine});
    assert.ok(apple && !google);
    assert.throws(() => createIdentityProviders({...settings, APPLE_PRIVATE_KEY: 'key.p8'}), /APPLE_PRIVATE_KEY/);
});

test('a verified address leads to one account by all three ways', async () => {
    const email = newAddress();
    const {user} = await signInWith('google', {email: email.toUpperCase()});
    assert.equal((await signInWith('apple', {email})).user.id, user.id);
    assert.equal((await signInByEmail(server, email)).user.id, user.id);
});

test('an unverified address neither enters an account nor makes one, and e-mail is offered', async () => {
    const {user} = await signInByEmail(server);
    for (const email of [user.email, newAddress()]) {
        const {browser, finish} = await visitProvider(server, 'google', {email, option: 'on'});
        assert.deepEqual([browser.status, /Google hasn’t verified/.test(browser.text)], [403, true]);
        assert.deepEqual(await server.db('signIns').where({email}), []);

        await browser.press('Sign in with e-mail');
        await browser.press('Send me a code', {email});
        await browser.press('Continue', {code: latestCode(server.inbox, email)});
        assert.equal(decodeJwt(await finish()).email, email);
    }
});

test('a person is known by their subject after their address at the provider changes', async t => {
    const [email, {user: other}] = [newAddress(), await signInByEmail(server)];
    const {user} = await signInWith('google', {email});
    const {consent} = pretend.google;
    t.mock.method(pretend.google, 'consent', visitor => consent({...visitor, email: other.email}));
    assert.equal((await signInWith('google', {email})).user.id, user.id);
});

test('the provider’s name prefills onboarding, tidied to fit', async () => {
    const nameFrom = async (provider, name) =>
        decodeJwt(await identityTokenFrom(server, provider, {email: newAddress(), name})).name;
    assert.equal(await nameFrom('google', 'Zoë Park'), 'Zoë Park');
    assert.equal(await nameFrom('apple', `Al\0\n${'y'.repeat(60)}`), `Al ${'y'.repeat(37)}`);
});

test('Apple’s relay address and once-only name work, and deletion revokes its token despite an outage', async t => {
    const consent = t.mock.method(pretend.apple, 'consent');
    const fields = {email: newAddress(), name: 'Mina Cole', option: 'on'};
    const [first, second] = [
        await identityTokenFrom(server, 'apple', fields),
        await identityTokenFrom(server, 'apple', fields),
    ];
    assert.deepEqual([decodeJwt(first).name, decodeJwt(second).name], ['Mina Cole', undefined]);
    const person = await enterWith(server, first);
    assert.match(person.user.email, /@privaterelay\.appleid\.com$/);
    assert.equal((await enterWith(server, second)).user.id, person.user.id);

    t.mock.method(server.context.log, 'error', () => {});
    const outage = t.mock.method(pretend.apple, 'acceptsClient', async () => false);
    await person.call('deleteAccount');
    await server.finishJobs();
    assert.ok(pretend.apple.hasConsentOf(fields.email));
    assert.deepEqual(await tracesOf(server, ...consent.mock.calls.map(call => call.result.refreshToken)), []);

    outage.mock.restore();
    await server.advance({minutes: 1});
    assert.ok(!pretend.apple.hasConsentOf(fields.email));
});

test('Apple forgets a refused child and an abandoned sign-up, but not someone with an account', async () => {
    const [child, leaver, member] = [newAddress(), newAddress(), newAddress()];
    const idToken = await identityTokenFrom(server, 'apple', {email: child, name: 'Tiny Tim'});
    const birthDate = server.clock.now().toISOString().slice(0, 10);
    assert.equal((await server.nobody.refusal('startSession', {idToken, ...ONBOARDING, birthDate})).code, 'UNDER_13');
    assert.deepEqual(await tracesOf(server, child, 'Tiny Tim'), []);

    await signInWith('apple', {email: member});
    await identityTokenFrom(server, 'apple', {email: member});
    await identityTokenFrom(server, 'apple', {email: leaver});
    await server.advance({minutes: 31});
    await forgetExpired.run(server.context);
    await server.finishJobs();
    assert.deepEqual([child, leaver, member].map(pretend.apple.hasConsentOf), [false, false, true]);
});

for (const provider of ['apple', 'google']) {
    test(`cancelling at ${provider} returns to the app as a cancellation`, async () => {
        const {browser} = await visitProvider(server, provider, {}, 'Don’t allow');
        await browser.press('Back to Sevenish');
        assert.deepEqual(
            [browser.url.protocol, browser.url.searchParams.get('error')],
            ['app.sevenish.auth:', 'access_denied'],
        );
    });

    test(`a token from ${provider} that is expired, replayed or meant for another app is refused`, async t => {
        const {consent} = pretend[provider];
        const tampered = t.mock.method(pretend[provider], 'consent');
        for (const wrong of [{exp: 1}, {nonce: 'of another visit'}, {aud: 'another-app'}, {iss: 'https://else.test'}]) {
            tampered.mock.mockImplementation(visitor => ({claims: {...consent(visitor).claims, ...wrong}}));
            const {browser} = await visitProvider(server, provider, {email: newAddress()});
            assert.match(browser.text, /couldn’t sign you in with/);
        }
    });
}

test('a provider’s page that was passed to someone else signs in neither browser', async () => {
    const email = newAddress();
    const {browser: sender} = await beginSignIn(server.url, 'google');
    const recipient = new FormBrowser();
    await recipient.open(sender.url);
    await recipient.press('Allow', {email});
    assert.match(recipient.text, /start again/);

    await sender.open(new URL('return', recipient.url));
    assert.equal(sender.status, 400);
    assert.deepEqual(await tracesOf(server, email), []);
});

test('a request that no sign-in led to gets a page that says what to do', async () => {
    const app = 'client_id=sevenish-app&response_type=code&scope=openid';
    for (const path of [
        '/oidc/auth',
        `/oidc/auth?${app}&redirect_uri=other.app:/callback`,
        '/oidc/auth/unknown',
        '/sign-in/unknown/email',
        '/auth/callback?state=%00&state=b',
    ]) {
        const browser = new FormBrowser();
        await browser.open(server.url + path);
        assert.deepEqual([browser.status, /start again/.test(browser.text)], [400, true], path);
    }
    const withoutPkce = new FormBrowser();
    await withoutPkce.open(`${server.url}/oidc/auth?${app}&redirect_uri=app.sevenish.auth:/callback`);
    assert.equal(withoutPkce.url.searchParams.get('error'), 'invalid_request');
});
