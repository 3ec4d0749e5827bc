import type {BrowserContextOptions, Locator, Page} from '@playwright/test';
import {noop} from 'es-toolkit';
import type {TabName} from '../../src/definitions/Navigator';
import type {Destination} from '../../src/definitions/routes';
import type {DeviceState} from '../phone/device';
import {DEVICE_KEY, PHONE_PATH, type ReceivedPush} from '../preview/api';

export const PHONE_CONTEXT = {viewport: {width: 390, height: 844}, locale: 'en-US'} satisfies BrowserContextOptions;

export interface Phone extends Page {
    /** Flips the phone's switches: position, permissions, `online` and `foreground`. */
    setDevice(state: Partial<DeviceState>): Promise<void>;
    /** Its `pushes`, `calendar` and `handoffs` (shares and opened links), with the switches. */
    device(): Promise<DeviceState>;
    /** The screen in view. Covered screens stay mounted, and `getByText` on the page finds their text too. */
    screen: ReturnType<Page['locator']>;
    /** The server's sign-in pages, while the browser sheet is open. */
    signInPages: ReturnType<Page['frameLocator']>;
    /** Waits until the tabs show. */
    signInWith(idToken: string): Promise<void>;
    openTab(name: TabName): Promise<void>;
    back(): Promise<void>;
    /** Pushes a screen without the taps that lead to it. */
    jumpTo(destination: Destination): Promise<void>;
    /** Closes the screen in view, whether or not it has a Back button. */
    jumpBack(): Promise<void>;
    /** Waits until the screen in view has no skeleton, and nothing is fading in. */
    waitForContent(): Promise<void>;
    openLink(url: string): Promise<void>;
    tapPush(push: ReceivedPush): Promise<void>;
    /** Answers the date or time picker that is showing, with YYYY-MM-DD or HH:mm. */
    pickDate(value: string): Promise<void>;
    /** Runs the taps that open the photo picker, and picks that file. */
    pickPhoto(file: Parameters<Locator['setInputFiles']>[0], openPicker: () => Promise<unknown>): Promise<void>;
    /** Quits and launches the app. Its storage and the switches stay. */
    restart(): Promise<void>;
}

/** Runs in the page. The skeleton at the end of a long list stays until it is scrolled to. */
function hasSettled(): boolean {
    const parts = [...document.querySelectorAll('.screen[data-visible=true] main :is([role], [dir])')];
    return (
        parts.length > 0 &&
        !parts.some(part => part.role === 'progressbar' && part.getBoundingClientRect().top < innerHeight) &&
        !document.getAnimations().some(({playState}) => playState === 'running')
    );
}

/** Launches the app in a page, and adds the phone's handles to that page. */
export async function launchPhone(page: Page, serverUrl: string, state: Partial<DeviceState> = {}): Promise<Phone> {
    await page.addInitScript(
        ({key, stored}) => {
            sessionStorage[key] ??= stored;
        },
        {key: DEVICE_KEY, stored: JSON.stringify({state})},
    );
    await page.goto(serverUrl + PHONE_PATH);

    const tabBar = page.getByRole('tablist', {name: 'Sections'});
    const handles: Omit<Phone, keyof Page> = {
        setDevice: changes => page.evaluate(given => window.phone.device.setState(given), changes),
        device: () => page.evaluate(() => window.phone.device.getState()),
        screen: page.locator('.screen[data-visible=true]'),
        signInPages: page.frameLocator('.browser-sheet iframe'),
        async signInWith(idToken) {
            await page.evaluate(given => window.phone.signInWith(given), idToken);
            await tabBar.waitFor();
        },
        openTab: name => tabBar.getByRole('tab', {name}).click(),
        back: () => handles.screen.getByRole('button', {name: 'Back', exact: true}).click(),
        jumpTo: destination => page.evaluate(given => window.phone.push(given), destination),
        jumpBack: () => page.evaluate(() => window.phone.close()),
        async waitForContent() {
            await page.waitForFunction(hasSettled);
        },
        openLink: url => page.evaluate(given => window.phone.openLink(given), url),
        tapPush: push => page.evaluate(given => window.phone.tapPush(given), push),
        async pickDate(value) {
            await page.locator('.date-picker input').fill(value);
            await page.locator('.date-picker').getByRole('button', {name: 'Done'}).click();
        },
        async pickPhoto(file, openPicker) {
            // Listening keeps Chromium's chooser shut. It isn't waited for, since it opens only soon after a tap.
            page.once('filechooser', noop);
            await openPicker();
            await page.locator('input[type=file]').setInputFiles(file);
        },
        async restart() {
            await page.reload();
        },
    };
    return Object.assign(page, handles);
}
