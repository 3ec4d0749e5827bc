import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {after, before, test} from 'node:test';
import {FormBrowser} from '../../../../../dev/signIn/FormBrowser';
import {beginSignIn, latestCode, walkSignIn} from '../../../../../dev/signIn/walkSignIn';
import {newAddress} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {enterWith, signInByEmail} from '../../../../test/signIn';
import {tracesOf} from '../../../../test/traces';
import {createMailer} from '../../../adapters/mailer';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function askForCode(email = newAddress()) {
    const signIn = await beginSignIn(server.url, 'email');
    await signIn.browser.press('Send me a code', {email});
    const code = latestCode(server.inbox, email);
    return {...signIn, email, code, wrongCode: code === '000000' ? '000001' : '000000'};
}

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
        const {browser, code, wrongCode} = await askForCode();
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
    const {browser, email, wrongCode} = await askForCode();
    await Promise.all(Array.from({length: 20}, () => browser.press('Continue', {code: wrongCode})));
    assert.equal((await server.db('mailedCodes').where({email}).first()).tries, 5);
});

test('a code expires after ten minutes, and a new one replaces it', async () => {
    const {browser, finish, email, code} = await askForCode();
    server.clock.set(new Date(server.clock.now().getTime() + 10 * 60_000));
    await browser.press('Continue', {code});
    assert.deepEqual([browser.status, /has expired/.test(browser.text)], [400, true]);

    await browser.press('Send a new code');
    assert.match(browser.text, /A new code is on its way/);
    await browser.press('Continue', {code: latestCode(server.inbox, email)});
    assert.equal((await enterWith(server, await finish())).user.email, email);
});

test('a code is stored hashed, and is good only in the browser that asked for it', async () => {
    const mine = await askForCode();
    assert.deepEqual(await tracesOf(server, `"${mine.code}"`), []);

    const theirs = await askForCode(mine.email);
    await theirs.browser.press('Continue', {code: mine.code});
    assert.match(theirs.browser.text, /isn’t right/);

    const stranger = new FormBrowser();
    await stranger.open(mine.browser.url, {code: mine.code});
    assert.deepEqual([stranger.status, /start again/.test(stranger.text)], [400, true]);
});

test('neither a code nor the reply to the app works twice', async () => {
    const {browser, finish, code} = await askForCode();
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

test('unused codes to one address run out, while others on that network still sign in', async () => {
    const email = newAddress();
    await walkSignIn(server, email);
    const statuses = [];
    for (let attempt = 0; attempt < 11; attempt++) {
        statuses.push((await askForCode(email)).browser.status);
    }
    assert.deepEqual(statuses, [...Array(10).fill(200), 429]);
    assert.equal(server.inbox.mails.filter(({to}) => to === email).length, 11);
    assert.equal((await askForCode()).browser.status, 200);
});

test('a stalled mail server gives a clear message, and the form works once it is back', async t => {
    const silent = createServer().listen(0, '127.0.0.1');
    await once(silent, 'listening');
    t.after(() => silent.close());
    const SMTP_URL = `smtp://127.0.0.1:${silent.address().port}?greetingTimeout=20`;
    const stalled = t.mock.method(server.context.mailer, 'send', createMailer({SMTP_URL, MAIL_FROM: 'a@b.test'}).send);

    const {browser, email} = await askForCode();
    assert.deepEqual([browser.status, /couldn’t send the e-mail/.test(browser.text)], [503, true]);
    assert.equal(browser.page.querySelector('input').getAttribute('value'), email);

    for (let retry = 0; retry < 10; retry++) {
        await browser.press('Send me a code', {email});
    }
    stalled.mock.restore();
    await browser.press('Send me a code', {email});
    assert.match(browser.text, /Check your e-mail/);
});
