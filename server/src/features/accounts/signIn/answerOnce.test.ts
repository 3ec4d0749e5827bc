import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {FormBrowser} from '../../../../../dev/signIn/FormBrowser';
import {beginSignIn} from '../../../../../dev/signIn/walkSignIn';
import {visit} from '../../../../test/fixture/web';
import {startTestServer} from '../../../../test/server';
import {askForCode} from '../../../../test/signIn';
import {tracesOf} from '../../../../test/traces';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function atCodePage(wrongCode) {
    const {browser, code} = await askForCode(server);
    const action = browser.page.querySelector('form').getAttribute('action');
    const post = (visitor = browser, {url} = server) =>
        visit({browser: visitor}, url + action, {body: new URLSearchParams({code: wrongCode ?? code})});
    return {browser, post};
}

test('taps that reach two processes at once get the same reply', async t => {
    const other = await startTestServer({database: server.database, environment: {PUBLIC_URL: server.url}});
    t.after(() => other.stop());
    const {browser, post} = await atCodePage();
    other.clock.set(server.clock.now());
    const replies = await Promise.all([server, other, server, other].map(each => post(browser, each)));
    const [first, ...rest] = replies.map(({headers}) => headers.get('location'));
    assert.match(first, /oidc\/auth/);
    assert.deepEqual(rest, [first, first, first]);
});

test('a page is repeated whole', async () => {
    const {post} = await atCodePage('1');
    const page = await (await post()).text();
    assert.match(page, /^<!doctype html>.{1024,}<\/html>$/s);
    assert.equal(await (await post()).text(), page);
});

test('a reply is repeated only to its own browser, for half a minute, and is stored encrypted', async () => {
    const {browser, post} = await atCodePage();
    const strangers = [new FormBrowser(), (await beginSignIn(server.url, 'email')).browser];
    const resume = (await post()).headers.get('location');
    await browser.open(resume);
    assert.equal((await visit({browser}, resume)).headers.get('location'), browser.url.href);

    const statusesFor = async visitor => [
        (await post(visitor)).status,
        (await visit({browser: visitor}, resume)).status,
    ];
    for (const stranger of strangers) {
        assert.deepEqual(await statusesFor(stranger), [400, 400]);
    }
    assert.deepEqual(await tracesOf(server, browser.url.searchParams.get('code')), []);
    await server.advance({seconds: 30});
    assert.deepEqual(await statusesFor(browser), [400, 400]);
});
