import {ACCOUNT_PAGES, SIGN_IN} from '@sevenish/contract';
import {decodeJwt} from 'jose';
import {calculatePKCECodeChallenge, randomPKCECodeVerifier} from 'openid-client';
import {startPretendProviders} from '../../dev/signIn/pretendProviders';
import {latestCode} from '../../dev/signIn/walkSignIn';
import {addModerator} from '../../server/src/features/moderation/moderatorQueries';
import {addPerson, newAddress} from '../../server/test/people';
import {startTestServer} from '../../server/test/server';
import {test as base, expect} from '../support/browser';
import {finishLoading, press} from '../support/console';

const APP_PATH = '/the-app';
const RESUME = /^GET \/oidc\/auth\/./;
const AT_APP = /^GET \/the-app/;

/** The next request that matches gets no reply, so the browser is still waiting for it when the second tap falls. */
let trap;

const withTrap = app => (request, response) => {
    const serve = () => (request.url.startsWith(APP_PATH) ? response.end('Back in the app') : app(request, response));
    if (!trap?.at.test(`${request.method} ${request.url}`)) {
        return serve();
    }
    const {moment, spring} = trap;
    trap = undefined;
    request.socket.write = () => {
        spring();
        return true;
    };
    if (moment === 'arrives') {
        spring();
    }
    return serve();
};

const test = base.extend({
    async server({}, provide) {
        const {identityProviders, close} = await startPretendProviders();
        const server = await startTestServer({identityProviders, redirectPaths: [APP_PATH], front: withTrap});
        await provide(server);
        await server.stop();
        close();
    },
});

/** Playwright won't act on a page that is navigating, so the page itself taps again when it is told to. */
async function tapTwice(page, name: string, at: RegExp, moment = 'has been answered') {
    await finishLoading(page);
    const sprung = new Promise(spring => (trap = {at, moment, spring}));
    await page.route('**/second-tap', route => sprung.then(() => route.fulfill()), {times: 1});
    const nextPage = page.waitForEvent('load');
    await page.getByText(name, {exact: true}).evaluate(control => {
        void fetch('/second-tap').then(() => control.click());
        setTimeout(() => control.click());
    });
    await nextPage;
}

/** Gives a function that finishes as the app would, and gives the address that was proven. */
async function openSignIn(page, {url}, provider: string) {
    const verifier = randomPKCECodeVerifier();
    const app = {client_id: SIGN_IN.clientId, redirect_uri: url + APP_PATH};
    const challenge = {code_challenge: await calculatePKCECodeChallenge(verifier), code_challenge_method: 'S256'};
    const query = new URLSearchParams({...app, ...challenge, response_type: 'code', scope: 'openid email', provider});
    await page.goto(`${url}${SIGN_IN.authorizationPath}?${query}`);
    return async () => {
        expect(await page.locator('body').innerText()).toBe('Back in the app');
        const code = new URL(page.url()).searchParams.get('code');
        const body = new URLSearchParams({...app, grant_type: 'authorization_code', code, code_verifier: verifier});
        const reply = await fetch(url + SIGN_IN.tokenPath, {method: 'POST', body});
        return decodeJwt((await reply.json()).id_token).email;
    };
}

async function typeCode(page, {inbox}, email: string) {
    await page.getByLabel('E-mail address').fill(email);
    await press(page, 'Send me a code');
    await page.waitForURL(/code$/);
    await page.getByLabel('Code').fill(latestCode(inbox, email));
}

for (const moment of ['arrives', 'has been answered']) {
    test(`a second tap on Continue at the code page signs in, once the request ${moment}`, async ({page, server}) => {
        for (const at of [/^POST/, RESUME, AT_APP]) {
            const [email, finish] = [newAddress(), await openSignIn(page, server, 'email')];
            await typeCode(page, server, email);
            await tapTwice(page, 'Continue', at, moment);
            expect(await finish()).toBe(email);
        }
    });

    test(`a second tap on Send me a code or Send a new code sends one mail, once the request ${moment}`, async ({
        page,
        server,
    }) => {
        const [email, finish] = [newAddress(), await openSignIn(page, server, 'email')];
        await page.getByLabel('E-mail address').fill(email);
        await tapTwice(page, 'Send me a code', /^POST/, moment);
        await tapTwice(page, 'Send a new code', /^POST/, moment);
        await tapTwice(page, 'Send a new code', /^GET .*code/, moment);
        expect(server.inbox.mails).toHaveLength(3);
        await page.getByLabel('Code').fill(latestCode(server.inbox, email));
        await press(page, 'Continue');
        expect(await finish()).toBe(email);
    });
}

test('a second tap on the way back from Apple or Google signs in', async ({page, server}) => {
    for (const [provider, atContinue, atReturn] of [
        ['google', RESUME],
        ['google', AT_APP],
        ['apple', RESUME, /^POST/],
        ['apple', AT_APP, /return\?ticket/],
    ]) {
        const [email, finish] = [newAddress(), await openSignIn(page, server, provider)];
        await page.locator('[name=email]').fill(email);
        await press(page, 'Allow');
        if (atReturn) {
            await tapTwice(page, 'Return to Sevenish', atReturn);
        }
        await tapTwice(page, 'Continue', atContinue);
        expect(await finish()).toBe(email);
    }
});

test('a second tap signs in to the console, on the page that was wanted', async ({page, server}) => {
    const email = newAddress();
    await addModerator(server.db, email);
    for (const at of [/^POST/, /^GET \/console\/areas/]) {
        await page.context().clearCookies();
        await page.goto(`${server.url}/console/areas`);
        await typeCode(page, server, email);
        await tapTwice(page, 'Continue', at);
        expect(page.url()).toBe(`${server.url}/console/areas`);
    }
});

test('a second tap on the deletion page leads on, and can’t itself delete', async ({page, server}) => {
    const {email} = await addPerson(server);
    await page.goto(server.url + ACCOUNT_PAGES.deletion);
    await typeCode(page, server, email);
    await tapTwice(page, 'Continue', /^POST/);
    expect(await page.title()).toMatch(/^Delete this account for good/);
    await press(page, 'Delete my account');
    expect(await server.db('users').where({email})).toHaveLength(1);

    await page.getByRole('checkbox').check();
    await tapTwice(page, 'Delete my account', /^POST/);
    expect(await page.title()).toMatch(/^Your account is deleted/);
});
