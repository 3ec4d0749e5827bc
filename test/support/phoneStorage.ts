import type {Page} from '@playwright/test';
import type {DeviceState} from '../../dev/phone/device';
import {DEVICE_KEY, PHONE_PATH} from '../../dev/preview/api';

/** All that the app has left on a phone. */
export interface PhoneStorage extends Pick<DeviceState, 'keychain' | 'calendar'> {
    pushToken: string;
    asyncStorage: Record<string, string>;
    /** Queued photos, in base64. */
    files: Record<string, string>;
}

export function readPhoneStorage(phone: Page): Promise<PhoneStorage> {
    return phone.evaluate(async deviceKey => {
        const {phoneId, [deviceKey]: device, ...asyncStorage} = {...sessionStorage};
        const {keychain, calendar} = JSON.parse(device).state;
        const folder = await caches.open(phoneId);
        const files = {};
        for (const file of await folder.keys()) {
            // The app is running, and may have deleted it since it was listed.
            const content = await folder.match(file);
            if (content) {
                const bytes = new Uint8Array(await content.arrayBuffer());
                files[file.url.split('/').at(-1)] = btoa(String.fromCharCode(...bytes));
            }
        }
        return {pushToken: phoneId, keychain, calendar, asyncStorage, files};
    }, DEVICE_KEY);
}

/** Fills a tab in which the app has yet to be launched, and gives the part that belongs in its device state. */
export async function writePhoneStorage(page: Page, serverUrl: string, {keychain, calendar, ...rest}: PhoneStorage) {
    // An empty page at the phone's own address, since files are named relative to that.
    const blank = serverUrl + PHONE_PATH;
    await page.route(blank, route => route.fulfill({contentType: 'text/html', body: ''}), {times: 1});
    await page.goto(blank);
    await page.evaluate(async ({pushToken, asyncStorage, files}) => {
        Object.assign(sessionStorage, asyncStorage, {phoneId: pushToken});
        const folder = await caches.open(pushToken);
        for (const [name, base64] of Object.entries(files)) {
            const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
            await folder.put(name, new Response(new Blob([bytes], {type: 'image/jpeg'})));
        }
    }, rest);
    return {keychain, calendar};
}
