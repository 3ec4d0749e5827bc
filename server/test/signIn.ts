import {beginSignIn, latestCode, walkSignIn} from '../../dev/signIn/walkSignIn';
import {createClient} from './client';
import {newAddress, ONBOARDING} from './people';
import type {TestServer} from './server';

type Server = Pick<TestServer, 'url' | 'inbox'>;

/** Starts a session as the app does, signing up if need be, and gives a client that holds its access token. */
export async function enterWith(server: Server, idToken: string, answers = {}) {
    const session = await createClient(server.url).call('startSession', {idToken, ...ONBOARDING, ...answers});
    return {...session, ...createClient(server.url, () => session.accessToken)};
}

/** Leaves a new browser on the page that follows Send me a code. `code` is from the latest mail to the address. */
export async function askForCode(server: Server, email = newAddress()) {
    const signIn = await beginSignIn(server.url, 'email');
    await signIn.browser.press('Send me a code', {email});
    const code = latestCode(server.inbox, email);
    return {...signIn, email, code, wrongCode: code.replace(/^./, digit => (digit === '0' ? '1' : '0'))};
}

/** The whole way in by mailed code. */
export async function signInByEmail(server: Server, email = newAddress(), answers = {}) {
    return enterWith(server, await walkSignIn(server, email), answers);
}

/** Answers a pretend provider's consent page, and leaves the browser on the page of ours that follows. */
export async function visitProvider(
    server: Server,
    provider: 'apple' | 'google',
    fields: Record<string, string>,
    answer = 'Allow',
) {
    const signIn = await beginSignIn(server.url, provider);
    await signIn.browser.press(answer, fields);
    if (provider === 'apple') {
        await signIn.browser.press('Return to Sevenish');
    }
    return signIn;
}

export async function identityTokenFrom(...visit: Parameters<typeof visitProvider>) {
    const {browser, finish} = await visitProvider(...visit);
    await browser.press('Continue');
    return finish();
}
