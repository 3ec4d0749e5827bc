import {expect, test as base, type BrowserContext, type BrowserContextOptions} from '@playwright/test';
import {remove} from 'es-toolkit';
import express from 'express';
import {PHONE_CONTEXT} from '../../dev/drive/phone';
import {BUNDLE_FOLDER} from '../../dev/folders';
import type {DeviceState} from '../../dev/phone/device';
import {SIGNED_IN_PATH} from '../../dev/preview/api';
import {createFront} from '../../dev/preview/front';
import {createLocalPushRelay} from '../../dev/server/localPushRelay';
import {startPretendProviders} from '../../dev/signIn/pretendProviders';
import {walkSignIn} from '../../dev/signIn/walkSignIn';
import {TOWN_CENTER} from '../../server/test/places';
import {startTestServer, type TestServer} from '../../server/test/server';
import {leanChromium} from './leanChromium';
import {watchForFaults} from './pageFaults';
import type {PhoneStorage} from './phoneStorage';
import {settle} from './settle';
import {launchTestPhone, type TestPhone as Phone} from './testPhone';

export {expect, type Phone};

interface PhoneOptions extends BrowserContextOptions {
    device?: Partial<DeviceState>;
    /** The phone's clock, which otherwise agrees with the server's. */
    now?: string | Date;
    /** What an earlier run of the app left on the phone. */
    storage?: PhoneStorage;
}

interface Fixtures {
    /** With `test.use({pretendProviders: true})`, the server also offers Apple and Google. */
    pretendProviders: boolean;
    /** The real server, with an empty database of its own. */
    server: TestServer;
    /** What the test's pages did wrong. The test fails unless this ends empty. */
    faults: string[];
    /** Launches the app on a new phone: signed in as that person with its socket open, or signed out with null. */
    openPhone(person: {email: string} | null, options?: PhoneOptions): Promise<Phone>;
}

/** The options with which a test server also serves the app, and relays its pushes. */
export function servingPhones() {
    const push = createLocalPushRelay();
    const routes = [express.static(BUNDLE_FOLDER)];
    return {
        push,
        redirectPaths: [SIGNED_IN_PATH],
        front: app => createFront({app, routes, push, basemap: {type: 'FeatureCollection', features: []}}),
    };
}

export const test = base.extend<Fixtures>({
    launchOptions: [
        async ({launchOptions}, provide) => provide({...launchOptions, ...(await leanChromium())}),
        {scope: 'worker'},
    ],
    pretendProviders: [false, {option: true}],

    async server({pretendProviders}, provide) {
        const providers = pretendProviders ? await startPretendProviders() : undefined;
        const server = await startTestServer({...servingPhones(), identityProviders: providers?.identityProviders});
        await provide(server);
        await server.stop();
        providers?.close();
    },

    async faults({}, provide) {
        const faults: string[] = [];
        await provide(faults);
        expect(faults).toEqual([]);
    },

    async context({context, faults}, provide) {
        watchForFaults(context, faults);
        await provide(context);
    },

    async openPhone({browser, server, faults}, provide) {
        const contexts: BrowserContext[] = [];
        await provide(async (person, {device, storage, now = server.clock.now(), ...options} = {}) => {
            const context = await browser.newContext({...PHONE_CONTEXT, timezoneId: 'America/New_York', ...options});
            contexts.push(context);
            watchForFaults(context, faults);
            await context.clock.install({time: now});
            const phone = await launchTestPhone(context, server.url, {position: TOWN_CENTER, ...device}, storage);
            if (person) {
                const idToken = await walkSignIn(server, person.email);
                const codeMail = server.inbox.latestTo(person.email);
                remove(server.inbox.mails, mail => mail === codeMail);
                await phone.signInWith(idToken);
                await expect.poll(() => phone.socketFrames).toContainEqual({type: 'pong'});
            }
            await settle(phone);
            return phone;
        });
        await Promise.all(contexts.map(context => context.close()));
    },
});
