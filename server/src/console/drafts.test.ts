import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pick} from 'es-toolkit';
import {FormBrowser} from '../../../dev/signIn/FormBrowser';
import {walkConsoleSignIn} from '../../../dev/signIn/walkConsoleSignIn';
import {latestCode} from '../../../dev/signIn/walkSignIn';
import {formBehind, signInModerator, signInOwner, submit} from '../../test/console';
import {newAddress} from '../../test/people';
import {addPlace, changePlace} from '../../test/places';
import {startTestServer} from '../../test/server';
import {tracesOf} from '../../test/traces';
import {deleteAccount} from '../features/accounts/personalData/deletionService';
import {forgetExpiredDrafts} from '../features/consoleAccess/draftService';

const POST = {
    kind: 'news',
    title: 'Our new terrace',
    body: 'Forty seats.\nHeaters & <blankets> too.',
    date: 'tomorrow',
};

const server = await startTestServer();
after(server.stop);

const postsOf = place => server.db('posts').where({restaurantId: place.id}).pluck('body');
const endSessions = email => server.db('consoleSessions').where({email}).delete();
const fieldsBehind = (browser, label) => Object.fromEntries(formBehind(browser, label).fields);

async function signInAgain(browser, email) {
    await browser.press('Send me a code', {email});
    await browser.press('Continue', {code: latestCode(server.inbox, email)});
}

async function beginPost() {
    const fixture = await signInOwner(server);
    await fixture.browser.open(fixture.at('posts/new'));
    await endSessions(fixture.owner.email);
    return fixture;
}

test('a post sent after the session has ended comes back after signing in, and waits for a second press', async () => {
    const {browser, owner, place, at} = await signInOwner(server);
    await browser.open(at('posts/new'));
    await server.advance({days: 15});
    await submit(browser, 'Publish', POST);
    assert.match(browser.text, /whatever you typed will be waiting/);
    await signInAgain(browser, owner.email);

    assert.deepEqual([browser.status, await postsOf(place)], [200, []]);
    assert.match(browser.text, /Press the button again/);
    assert.deepEqual(pick(fieldsBehind(browser, 'Publish'), Object.keys(POST)), POST);
    await submit(browser, 'Publish');
    assert.deepEqual(await postsOf(place), [POST.body]);
    await browser.open(at('posts/new'));
    assert.equal(fieldsBehind(browser, 'Publish').title, '');
});

test('a form from before a sign-in in another tab comes back at once', async () => {
    const {browser, owner, place} = await beginPost();
    const {action, fields} = formBehind(browser, 'Publish', POST);
    await browser.open('/console');
    await signInAgain(browser, owner.email);
    await browser.open(action, fields);

    assert.deepEqual([browser.status, await postsOf(place)], [409, []]);
    await submit(browser, 'Publish');
    assert.deepEqual(await postsOf(place), [POST.body]);
});

test('a kept form fills only its own part of its page, and still can’t overwrite a later edit', async () => {
    const [email, place] = [newAddress(), await addPlace(server)];
    const browser = await signInModerator(server, email);
    await browser.open(`/console/places/${place.id}`);
    const listing = formBehind(browser, 'Save listing', {tier: 'basic'});
    await browser.press('Add a sponsored card');
    await endSessions(email);
    await submit(browser, 'Save card', {headline: 'Pie\0all day'});
    await browser.open(listing.action, listing.fields);
    await changePlace(server, place.id, {featured: true});
    await signInAgain(browser, email);

    assert.equal(fieldsBehind(browser, 'Save listing').tier, 'basic');
    assert.equal(fieldsBehind(browser, 'Save details').name, place.name);
    await submit(browser, 'Save listing');
    assert.match(browser.text, /Someone else changed this/);
    await browser.press('Add a sponsored card');
    assert.match(fieldsBehind(browser, 'Save card').headline, /^Pie.all day$/);
});

test('nothing is kept from a form that the console didn’t draw, or from signing out', async () => {
    const {browser, owner, at} = await beginPost();
    const {csrf} = fieldsBehind(browser, 'Publish');
    for (const forged of ['', 'a~b', csrf.replace(/[^.]+$/, 'A'.repeat(43))]) {
        const stranger = new FormBrowser();
        await stranger.open(server.url + at('posts/new'), {...POST, csrf: forged});
        assert.equal(stranger.url.pathname, '/console/sign-in');
    }
    await submit(browser, 'Sign out');
    assert.deepEqual(await server.db('consoleDrafts').where({email: owner.email}), []);
});

test('whoever signs in instead gets none of it', async () => {
    const [dana, eli] = [newAddress(), newAddress()];
    await signInModerator(server, eli);
    const browser = await signInModerator(server, dana);
    await browser.open('/console/areas/new');
    const {action, fields} = formBehind(browser, 'Save area', {name: 'Lisbon'});
    await endSessions(dana);
    await browser.open(action, fields);
    await signInAgain(browser, eli);

    await browser.open(action);
    assert.equal(fieldsBehind(browser, 'Save area').name, '');
    await browser.open(action, fields);
    assert.deepEqual([browser.status, browser.page.toString().includes('Lisbon')], [403, false]);
    assert.equal(fieldsBehind(await walkConsoleSignIn(server, dana), 'Save area').name, 'Lisbon');
});

test('it is erased with the account, or else after a day', async () => {
    const [leaver, sleeper] = [await beginPost(), await beginPost()];
    const {action, fields} = formBehind(leaver.browser, 'Publish', {title: 'Farewell supper'});
    await leaver.browser.open(action, fields);
    await deleteAccount(server.context, leaver.owner);
    await leaver.browser.open(action, fields);
    assert.deepEqual(await tracesOf(server, 'Farewell supper'), []);

    await submit(sleeper.browser, 'Publish', {title: 'Midnight feast'});
    assert.equal((await tracesOf(server, 'Midnight feast')).length, 1);
    await server.advance({days: 1});
    await forgetExpiredDrafts.run(server.context);
    assert.deepEqual(await tracesOf(server, 'Midnight feast'), []);
});
