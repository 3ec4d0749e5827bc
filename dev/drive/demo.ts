import {chromium, type BrowserContextOptions} from '@playwright/test';
import {TEST_LOGINS, type LoginName} from '../demo/logins';
import type {DeviceState} from '../phone/device';
import {DEFAULT_PORT, signInTestLogin} from '../preview/api';
import {findChromium} from './chromium';
import {launchPhone, PHONE_CONTEXT, type Phone} from './phone';

interface Options extends BrowserContextOptions {
    device?: Partial<DeviceState>;
    /** Where the phone's clock starts. */
    now?: Date;
}

/** With null for the login, the phone is signed out. */
type OpenPhone = (login: LoginName | null, options?: Options) => Promise<Phone>;

/** Runs a script on the preview that `npm run dev` is serving, and prints the errors that its pages log. */
export async function driveDemo(
    script: (open: OpenPhone) => Promise<void>,
    serverUrl = `http://localhost:${process.env.PORT || DEFAULT_PORT}`,
): Promise<void> {
    const browser = await chromium.launch({executablePath: findChromium()});
    try {
        await script(async (login, {device, now, ...options} = {}) => {
            const page = await browser.newPage({...PHONE_CONTEXT, ...options});
            if (now) {
                await page.clock.install({time: now});
            }
            page.on('pageerror', console.error);
            page.on(
                'console',
                message => message.type() === 'error' && console.error(message.text(), message.location().url),
            );
            const phone = await launchPhone(page, serverUrl, device);
            if (login) {
                await phone.signInWith(await signInTestLogin(serverUrl, TEST_LOGINS[login].email));
            }
            return phone;
        });
    } finally {
        await browser.close();
    }
}
