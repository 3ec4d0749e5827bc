import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {tierAllows} from '@sevenish/contract';
import {FormBrowser} from '../../../dev/signIn/FormBrowser';
import {walkConsoleSignIn} from '../../../dev/signIn/walkConsoleSignIn';
import {signInModerator, signInOwner, submit} from '../../test/console';
import {createTestDatabase} from '../../test/database';
import {addPerson} from '../../test/people';
import {changePlace} from '../../test/places';
import {startTestServer} from '../../test/server';
import {tracesOf} from '../../test/traces';
import {deleteAccount} from '../features/accounts/personalData/deletionService';
import {consoleRoutes} from './routes';

const database = await createTestDatabase({empty: true});
const ADMIN = fileURLToPath(new URL('../admin/main.ts', import.meta.url));

async function moderatorCommand(...words) {
    const env = {...process.env, DATABASE_URL: database.url};
    return (await promisify(execFile)(process.execPath, ['--import', 'tsx', ADMIN, 'moderator', ...words], {env}))
        .stdout;
}

const firstAdded = await moderatorCommand('add', ' First@Sevenish.test');
const server = await startTestServer({database});
after(() => server.stop().then(database.drop));

const tokenOf = browser => browser.page.querySelector('[name=csrf]')?.getAttribute('value') ?? '';

async function statusOf(browser, {method, path}, place, csrf = tokenOf(browser)) {
    const address = server.url + path.replace(':placeId', place.id).replace(':id', randomUUID());
    await browser.open(address, method === 'POST' ? {csrf} : undefined);
    return browser.status;
}

async function isSignedIn(browser) {
    await browser.open(`${server.url}/console`);
    return browser.url.pathname !== '/console/sign-in';
}

test('the command makes the first moderator on an empty database, and removing them ends their access', async () => {
    assert.match(firstAdded, /^first@sevenish.test is now a moderator/);
    assert.equal(await moderatorCommand('list'), 'first@sevenish.test\n');
    const browser = await walkConsoleSignIn(server, 'first@sevenish.test');
    assert.match(browser.text, /What’s waiting/);

    await moderatorCommand('remove', 'first@sevenish.test');
    assert.equal(await isSignedIn(browser), false);
    await assert.rejects(moderatorCommand('add', 'nobody'), /Enter an e-mail address/);
});

test('every route admits only those whom its entry names', async () => {
    const {place} = await signInOwner(server);
    const [stranger, moderator, rival] = [new FormBrowser(), await signInModerator(server), await signInOwner(server)];
    for (const route of consoleRoutes) {
        await statusOf(stranger, route, place);
        assert.equal(stranger.url.pathname, '/console/sign-in', route.path);
        if (route.access !== 'signedIn') {
            assert.equal(await statusOf(rival.browser, route, place), 403, route.path);
        }
        if (route.access === 'owner') {
            assert.equal(await statusOf(moderator, route, place), 403, route.path);
        }
    }
});

test('a tier opens its own pages and no others, and says what the next one adds', async () => {
    const {browser, place, at} = await signInOwner(server);
    for (const [tier, note] of Object.entries({free: /Basic adds your phone/, basic: /Premium adds your menu/})) {
        await changePlace(server, place.id, {tier});
        await browser.open(at());
        assert.match(browser.text, note);
        for (const route of consoleRoutes.filter(({perk}) => perk)) {
            assert.equal((await statusOf(browser, route, place)) === 403, !tierAllows(tier, route.perk), route.path);
        }
    }
});

test('no form is taken without its session’s token, and none fails on empty fields or an unknown id', async () => {
    const {browser, owner, place} = await signInOwner(server);
    const [otherSession, colleague] = [await signInModerator(server, owner.email), await signInModerator(server)];
    for (const route of consoleRoutes) {
        if (route.method === 'POST') {
            assert.equal(await statusOf(browser, route, place, ''), 403, route.path);
            assert.equal(await statusOf(browser, route, place, tokenOf(colleague)), 403, route.path);
            assert.ok([400, 404, 409].includes(await statusOf(browser, route, place, tokenOf(otherSession))));
            assert.match(browser.text, /Your session had ended|Page not found|Choose a place first/, route.path);
        }
        if (!route.path.endsWith('sign-out')) {
            assert.ok([200, 400, 404, 409].includes(await statusOf(browser, route, place)), route.path);
        }
    }
    for (const path of [
        'places/7',
        'places?name=%00',
        'places?areaId=x',
        'accounts?who=%00',
        'log?cursor=x',
        'log?cursor=a&cursor=b',
    ]) {
        await browser.open(`/console/${path}`);
        assert.ok([400, 404].includes(browser.status), path);
    }
});

test('a diner gets no session', async () => {
    const browser = await walkConsoleSignIn(server, (await addPerson(server)).email);
    assert.equal(browser.status, 403);
    assert.equal(await isSignedIn(browser), false);
});

test('cookies are HttpOnly, pages load only their own files, and signing out ends the session', async () => {
    const browser = await signInModerator(server);
    const {href} = browser.url;
    assert.ok(browser.cookies.getCookiesSync(href).every(({httpOnly, sameSite}) => httpOnly && sameSite === 'lax'));
    const asBefore = {headers: {cookie: browser.cookies.getCookieStringSync(href)}, redirect: 'manual'};
    const policy = (await fetch(href, asBefore)).headers.get('content-security-policy');
    assert.match(policy, /default-src 'none'/);
    assert.doesNotMatch(policy, /unsafe|http|\*/);

    await browser.press('Sign out');
    assert.equal((await fetch(href, asBefore)).status, 303);
});

test('suspension ends access at once, and a restored owner has to sign in again', async () => {
    const {browser, owner} = await signInOwner(server);
    const moderator = await signInModerator(server);
    await moderator.open(`/console/accounts?who=${owner.email.toUpperCase()}`);
    await moderator.open(moderator.page.querySelector('a.row').getAttribute('href'));
    await submit(moderator, 'Suspend account');
    assert.equal(await isSignedIn(browser), false);
    assert.equal((await walkConsoleSignIn(server, owner.email)).status, 403);

    await submit(moderator, 'Restore account');
    assert.equal(await isSignedIn(browser), false);
    assert.equal((await walkConsoleSignIn(server, owner.email)).status, 200);
});

test('deleting an account ends its access, and two weeks later the log is anonymous and sessions have expired', async () => {
    const [dana, troll] = [await addPerson(server), await addPerson(server, 'Tobias Troll')];
    const [browser, colleague] = [await signInModerator(server, dana.email), await signInModerator(server)];
    await browser.open(`/console/accounts/${troll.id}`);
    await submit(browser, 'Suspend account');
    await deleteAccount(server.context, dana);
    await deleteAccount(server.context, troll);
    assert.equal(await isSignedIn(browser), false);
    assert.equal((await walkConsoleSignIn(server, dana.email)).status, 403);

    await server.advance({days: 15});
    assert.deepEqual(await tracesOf(server, dana.email, dana.id, troll.id, 'Tobias'), []);
    assert.equal(await isSignedIn(colleague), false);
    assert.match((await signInModerator(server)).text, /Suspended an account\s+A former moderator/);
});
