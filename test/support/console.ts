import type {Locator, Page} from '@playwright/test';
import {latestCode} from '../../dev/signIn/walkSignIn';
import {addModerator} from '../../server/src/features/moderation/moderatorQueries';
import type {TestServer} from '../../server/test/server';

/** A page shows before its script has run, and its fonts move things as they come. */
export async function finishLoading(page: Page) {
    await page.waitForLoadState();
    await page.waitForFunction(() => document.fonts.status === 'loaded');
}

async function clickThrough(control: Locator) {
    await control.click();
    await finishLoading(control.page());
}

export const press = (within: Page | Locator, name: string | RegExp) =>
    clickThrough(within.getByRole('button', {name, exact: true}));

export const follow = (page: Page, name: string | RegExp) => clickThrough(page.getByRole('link', {name}).first());

export async function proveAddress(page: Page, {inbox}: TestServer, email: string) {
    await page.getByLabel('E-mail address').fill(email);
    await press(page, 'Send me a code');
    await page.waitForURL(/code$/);
    await page.locator('[name=code]').fill(latestCode(inbox, email));
    await press(page, 'Continue');
}

export async function signInToConsole(page: Page, server: TestServer, email: string) {
    await page.goto(`${server.url}/console`);
    await proveAddress(page, server, email);
}

/** Signs a new moderator in, on a page that says yes to every question. */
export async function startModerating(page: Page, server: TestServer, email = 'dana@sevenish.test') {
    await addModerator(server.db, email);
    page.on('dialog', dialog => dialog.accept());
    await signInToConsole(page, server, email);
}
