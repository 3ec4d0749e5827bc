import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {noop, range} from 'es-toolkit';
import {walkConsoleSignIn} from '../../../../../dev/signIn/walkConsoleSignIn';
import {latestCode} from '../../../../../dev/signIn/walkSignIn';
import {signInModerator} from '../../../../test/console';
import {eventually} from '../../../../test/eventually';
import {newAddress} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {askForCode, enterWith, signInByEmail} from '../../../../test/signIn';
import {tracesOf} from '../../../../test/traces';
import {forgetExpired} from '../signIn/forgetExpired';
import {mailCode, redeemCode} from './codeService';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const mailsTo = email => server.inbox.mails.filter(({to}) => to === email);
const newRequest = (ip = '127.0.0.1') => ({id: randomUUID(), purpose: 'sign in to Sevenish', ip});

async function strangerAsks(email, {guesses = 0, ip = undefined} = {}) {
    const request = newRequest(ip);
    await mailCode(server.context, request, email).catch(noop);
    await Promise.allSettled(range(guesses).map(() => redeemCode(server.context, request, 'wrong')));
}

async function pesteredAddress(email = newAddress()) {
    await Promise.all(range(10).map(() => strangerAsks(email)));
    return email;
}

async function assertSignsIn({browser, finish, email}, code = latestCode(server.inbox, email)) {
    await browser.press('Continue', {code});
    assert.equal((await enterWith(server, await finish())).user.email, email);
}

test('after ten unused codes, the owner still signs in at once, again and again, and to the console', async () => {
    const email = newAddress();
    await signInModerator(server, email);
    await pesteredAddress(email);
    const {user} = await signInByEmail(server, email);
    assert.equal((await signInByEmail(server, email)).user.id, user.id);
    assert.equal((await walkConsoleSignIn(server, email)).url.pathname, '/console');
    assert.match(mailsTo(email).at(-1).subject, /^\d{6} is your spare Sevenish code$/);
});

test('a burst from many networks sends one spare code, and the page says so and takes it', async () => {
    const email = newAddress();
    await Promise.all(range(30).map(host => strangerAsks(email, {ip: `192.0.2.${host}`})));
    const owner = await askForCode(server, email);
    assert.match(owner.browser.text, /spare Sevenish code/);
    await owner.browser.press('Send a new code');
    assert.match(owner.browser.text, /still works.*another in \d+ minutes/);
    assert.doesNotMatch(owner.browser.text, /on its way/);

    const spares = mailsTo(email).filter(({subject}) => subject.includes('spare'));
    assert.deepEqual([mailsTo(email).length, spares.length], [11, 1]);
    await assertSignsIn(owner, spares[0].subject);
});

test('five guesses end a short spare code, and no number of them ends the long one that follows', async () => {
    const owner = await askForCode(server, await pesteredAddress());
    await Promise.all(range(5).map(() => strangerAsks(owner.email, {guesses: 1})));
    await owner.browser.press('Continue', {code: owner.code});
    assert.match(owner.browser.text, /too many tries. Send a new one/);

    await owner.browser.press('Send a new code');
    const code = latestCode(server.inbox, owner.email);
    assert.match(code, /^\d{16}$/);
    assert.deepEqual(await tracesOf(server, code), []);
    await Promise.all(range(10).map(() => strangerAsks(owner.email, {guesses: 5})));
    await assertSignsIn(owner, code.replace(/..../g, '$& '));
});

test('a day of asking and guessing sends at most 60 mails, and the owner gets in throughout', async () => {
    const email = newAddress();
    let signIns = 0;
    for (const round of range(96)) {
        await strangerAsks(email, {guesses: 5, ip: `192.0.2.${round}`});
        await strangerAsks(email);
        if (round % 24 === 23) {
            await assertSignsIn(await askForCode(server, email));
            signIns++;
        }
        server.clock.set(new Date(server.clock.now().getTime() + 15 * 60_000));
    }
    assert.ok(mailsTo(email).length - signIns <= 60);
    assert.equal(mailsTo(email).filter(({subject}) => /^\d{6} /.test(subject)).length, 11);
});

test('a spare code works once, and only for its own address', async () => {
    const email = await pesteredAddress();
    const [first, second] = [await askForCode(server, email), await askForCode(server, email)];
    const other = await askForCode(server, await pesteredAddress());
    await other.browser.press('Continue', {code: first.code});
    await Promise.all([first, second].map(({browser, code}) => browser.press('Continue', {code})));
    assert.deepEqual([other.browser.status, [first.browser.status, second.browser.status].sort()], [400, [303, 400]]);
});

test('the next spare code doesn’t end one that is being typed, but 40 minutes do', async () => {
    const [email, lateEmail] = [await pesteredAddress(), await pesteredAddress()];
    const [, {code: oldCode}] = [await strangerAsks(email), await askForCode(server, lateEmail)];
    await server.advance({minutes: 26});
    const owner = await askForCode(server, email);
    await server.advance({minutes: 5});
    await strangerAsks(email);
    assert.equal(mailsTo(email).length, 12);
    await assertSignsIn(owner, owner.code);

    await server.advance({minutes: 9});
    const {browser} = await askForCode(server, lateEmail);
    await browser.press('Continue', {code: oldCode});
    assert.equal(browser.status, 400);
});

test('a spare code whose sender died holds the next one back for only a minute', async t => {
    const email = await pesteredAddress();
    const died = t.mock.method(server.context.mailer, 'send', () => new Promise(noop), {times: 1});
    void strangerAsks(email);
    await eventually(() => died.mock.callCount() === 1);
    await server.advance({minutes: 1});
    await assertSignsIn(await askForCode(server, email));
});

test('used codes don’t count, and unused ones are forgotten after a day', async () => {
    const email = await pesteredAddress();
    await server.advance({days: 1});
    await forgetExpired.run(server.context);
    assert.deepEqual(await server.db('codeMails'), []);
    for (const request of range(11).map(() => newRequest())) {
        await mailCode(server.context, request, email);
        await redeemCode(server.context, request, latestCode(server.inbox, email));
    }
    assert.match(mailsTo(email).at(-1).subject, /^\d{6} is your Sevenish code$/);
});
