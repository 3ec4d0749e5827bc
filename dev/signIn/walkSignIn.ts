import {SIGN_IN, type SignInProvider} from '@sevenish/contract';
import * as openId from 'openid-client';
import type {Inbox} from '../server/inbox';
import {FormBrowser} from './FormBrowser';

export interface SignInUnderWay {
    browser: FormBrowser;
    /** Once the browser is back at the app, trades its code for the identity token. */
    finish(): Promise<string>;
}

/** Does the app's part, the code flow with PKCE, and leaves the browser on the provider's first page. */
export async function beginSignIn(
    serverUrl: string,
    provider: SignInProvider,
    browser = new FormBrowser(),
): Promise<SignInUnderWay> {
    const issuer = new URL(serverUrl + SIGN_IN.issuerPath);
    const app = await openId.discovery(issuer, SIGN_IN.clientId, undefined, openId.None(), {
        execute: [openId.allowInsecureRequests],
    });
    const [state, nonce, verifier] = [openId.randomState(), openId.randomNonce(), openId.randomPKCECodeVerifier()];
    await browser.open(
        openId.buildAuthorizationUrl(app, {
            redirect_uri: SIGN_IN.redirectUri,
            scope: SIGN_IN.scopes.join(' '),
            code_challenge: await openId.calculatePKCECodeChallenge(verifier),
            code_challenge_method: 'S256',
            state,
            nonce,
            provider,
        }),
    );
    return {
        browser,
        async finish() {
            if (!browser.url.href.startsWith(SIGN_IN.redirectUri)) {
                throw new Error(`The sign-in stopped at: ${browser.text}`);
            }
            const checks = {expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier};
            const tokens = await openId.authorizationCodeGrant(app, browser.url, checks);
            return tokens.id_token as string;
        },
    };
}

export function latestCode(inbox: Inbox, email: string): string {
    // A notification may have come since.
    const mail = inbox.mails.findLast(({to, unsubscribeUrl}) => to === email && !unsubscribeUrl);
    return mail?.subject.match(/\d{6,}/)?.[0] ?? '';
}

/** Walks the real e-mail sign-in over HTTP, and gives the identity token for `POST /auth/session`. */
export async function walkSignIn(
    {url, inbox}: {url: string; inbox: Inbox},
    email: string,
    inBrowser?: FormBrowser,
): Promise<string> {
    const {browser, finish} = await beginSignIn(url, 'email', inBrowser);
    await browser.press('Send me a code', {email});
    await browser.press('Continue', {code: latestCode(inbox, email)});
    return finish();
}
