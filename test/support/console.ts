import type {Locator, Page} from '@playwright/test';
import {latestCode} from '../../dev/signIn/walkSignIn';
import {addModerator} from '../../server/src/console/moderators';
import type {TestServer} from '../../server/test/server';

export const press = (within: Page | Locator, name: string | RegExp) =>
    within.getByRole('button', {name, exact: true}).click();

export async function follow(page: Page, name: string | RegExp) {
    await page.getByRole('link', {name}).first().click();
    await page.waitForLoadState();
}

export async function proveAddress(page: Page, {inbox}: TestServer, email: string) {
    await page.getByLabel('E-mail address').fill(email);
    await press(page, 'Send me a code');
    await page.waitForURL(/code$/);
    await page.locator('[name=code]').fill(latestCode(inbox, email));
    await press(page, 'Continue');
    await page.waitForLoadState();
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
