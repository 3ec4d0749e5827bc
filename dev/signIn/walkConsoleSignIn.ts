import {CONSOLE_PATH} from '../../server/src/platform/http/addresses';
import type {Inbox} from '../server/inbox';
import {FormBrowser} from './FormBrowser';
import {latestCode} from './walkSignIn';

/** Walks the console's real sign-in over HTTP, and gives the browser on the page that follows. */
export async function walkConsoleSignIn(
    {url, inbox}: {url: string; inbox: Inbox},
    email: string,
): Promise<FormBrowser> {
    const browser = new FormBrowser();
    await browser.open(url + CONSOLE_PATH);
    await browser.press('Send me a code', {email});
    await browser.press('Continue', {code: latestCode(inbox, email)});
    return browser;
}
