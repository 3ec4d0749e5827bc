import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {after, before, test} from 'node:test';
import {range} from 'es-toolkit';
import {FormBrowser} from '../../../../../dev/signIn/FormBrowser';
import {beginSignIn, latestCode, walkSignIn} from '../../../../../dev/signIn/walkSignIn';
import {newAddress} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {askForCode, enterWith, signInByEmail} from '../../../../test/signIn';
import {tracesOf} from '../../../../test/traces';
import {createMailer} from '../../../adapters/mailer';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

test('an address and a code work as people type them', async () => {
    const {user} = await signInByEmail(server, 'sam@sevenish.test');
    const {browser, finish} = await beginSignIn(server.url, 'email');
    await browser.press('Send me a code', {email: '  Sam@Sevenish.TEST '});
    await browser.press('Continue', {code: ` ${latestCode(server.inbox, user.email).replace(/.../, '$& - ')} `});
    assert.equal((await enterWith(server, await finish())).user.id, user.id);
});

test('a bad address is named, and what was typed stays text', async () => {
    const {browser} = await beginSignIn(server.url, 'email');
    for (const email of ['"><b>sam', 'sam@sevenish.test\r\nBcc: kim@sevenish.test', 'a@b.test, c@d.test']) {
        await browser.press('Send me a code', {email});
        assert.equal(browser.status, 400);
        assert.match(browser.text, /Enter an e-mail address such as/);
        assert.equal(browser.page.querySelector('input').getAttribute('value'), email);
    }
});

test('the fifth guess counts, and the sixth is refused though it is right', async () => {
    for (const wrongGuesses of [4, 5]) {
        const {browser, code, wrongCode} = await askForCode(server);
        await browser.press('Continue', {code: '12'});
        assert.match(browser.text, /Enter the 6 digits/);
        for (let guess = 0; guess < wrongGuesses; guess++) {
            await browser.press('Continue', {code: wrongCode});
            assert.deepEqual([browser.status, /isn’t right/.test(browser.text)], [400, true]);
        }
        await browser.press('Continue', {code});
        assert.equal(browser.url.protocol, wrongGuesses === 4 ? 'app.sevenish.auth:' : 'http:');
    }
});

test('guesses sent together get five tries between them', async () => {
    const {browser, email, wrongCode} = await askForCode(server);
    const guesses = range(10, 30).map(ending => wrongCode.slice(0, 4) + ending);
    await Promise.all(guesses.map(code => browser.press('Continue', {code})));
    assert.equal((await server.db('mailedCodes').where({email}).first()).tries, 5);
});

test('a code expires after ten minutes, and a new one replaces it', async () => {
    const {browser, finish, email, code} = await askForCode(server);
    server.clock.set(new Date(server.clock.now().getTime() + 10 * 60_000));
    await browser.press('Continue', {code});
    assert.deepEqual([browser.status, /has expired/.test(browser.text)], [400, true]);

    await browser.press('Send a new code');
    assert.match(browser.text, /A new code is on its way/);
    await browser.press('Continue', {code: latestCode(server.inbox, email)});
    assert.equal((await enterWith(server, await finish())).user.email, email);
});

test('a code is stored hashed, and is good only in the browser that asked for it', async () => {
    const mine = await askForCode(server);
    assert.deepEqual(await tracesOf(server, `"${mine.code}"`), []);

    const theirs = await askForCode(server, mine.email);
    await theirs.browser.press('Continue', {code: mine.code});
    assert.match(theirs.browser.text, /isn’t right/);

    const stranger = new FormBrowser();
    await stranger.open(mine.browser.url, {code: mine.code});
    assert.deepEqual([stranger.status, /start again/.test(stranger.text)], [400, true]);
});

test('neither a code nor the reply to the app works twice', async () => {
    const {browser, finish, code} = await askForCode(server);
    const codePage = browser.url;
    await browser.press('Continue', {code});
    const exchanges = await Promise.allSettled([finish(), finish(), finish()]);
    assert.equal(exchanges.filter(({status}) => status === 'fulfilled').length, 1);

    await browser.open(codePage);
    await browser.open(codePage, {code});
    assert.equal(browser.status, 400);
});

test('the next person in the same browser is not signed in as the last', async () => {
    const browser = new FormBrowser();
    for (const email of [newAddress(), newAddress()]) {
        assert.equal((await enterWith(server, await walkSignIn(server, email, browser))).user.email, email);
    }
});

test('a stalled mail server gives a clear message, and the form works once it is back', async t => {
    const silent = createServer().listen(0, '127.0.0.1');
    await once(silent, 'listening');
    t.after(() => silent.close());
    const SMTP_URL = `smtp://127.0.0.1:${silent.address().port}?greetingTimeout=20`;
    const stalled = t.mock.method(
        server.context.mailer,
        'send',
        createMailer({...server.context.settings, SMTP_URL}).send,
    );

    const {browser, email} = await askForCode(server);
    assert.deepEqual([browser.status, /couldn’t send the e-mail/.test(browser.text)], [503, true]);
    assert.equal(browser.page.querySelector('input').getAttribute('value'), email);

    for (let retry = 0; retry < 10; retry++) {
        await browser.press('Send me a code', {email});
    }
    stalled.mock.restore();
    await browser.press('Send me a code', {email});
    assert.match(browser.text, /We sent a 6-digit code/);
});

for (const [reason, status, advice] of [
    ['unknownUser', 400, /Check its spelling/],
    ['unknownDomain', 400, /Check its spelling/],
    ['relayDenied', 503, /Our mail server.*hello@sevenish.test/],
    ['senderNotOwned', 503, /Our mail server/],
    ['unknownSender', 503, /Our mail server/],
    ['bareGreeting', 503, /Our mail server/],
    ['lookupFailed', 503, /Try again in a minute/],
]) {
    test(`a relay’s ${reason} is put down to ${status === 400 ? 'the address' : 'us'}`, async t => {
        t.mock.method(server.context.log, 'error', () => {});
        const email = newAddress();
        server.inbox.rules.refusals.set(email, reason);
        const {browser} = await askForCode(server, email);
        assert.match(browser.text, advice);
        assert.equal(browser.status, status);
    });
}
