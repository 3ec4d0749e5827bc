import type {BrowserContext} from '@playwright/test';
import type {ServerFrame} from '@sevenish/contract';
import {launchPhone, type Phone} from '../../dev/drive/phone';
import type {DeviceState} from '../../dev/phone/device';
import {keepTapsOnTarget, pauseBetweenTaps, waitForBusyButtons} from './finger';
import {writePhoneStorage, type PhoneStorage} from './phoneStorage';
import {countRequests, settle} from './settle';

export interface TestPhone extends Phone {
    /** What has come over its sockets. */
    socketFrames: ServerFrame[];
}

const MOVES = ['signInWith', 'openTab', 'jumpTo', 'restart'] as const;

/** Launches a phone whose moves to another screen end only once that has settled. */
export async function launchTestPhone(
    context: BrowserContext,
    serverUrl: string,
    device: Partial<DeviceState>,
    storage?: PhoneStorage,
): Promise<TestPhone> {
    for (const script of [countRequests, keepTapsOnTarget, pauseBetweenTaps, waitForBusyButtons]) {
        await context.addInitScript(script);
    }
    const page = await context.newPage();
    const socketFrames: ServerFrame[] = [];
    page.on('websocket', socket => socket.on('framereceived', ({payload}) => socketFrames.push(JSON.parse(payload))));

    const stored = storage && (await writePhoneStorage(page, serverUrl, storage));
    const phone = await launchPhone(page, serverUrl, {...stored, ...device});
    for (const name of MOVES) {
        const move = phone[name];
        phone[name] = async (...given) => {
            await move(...given);
            await settle(phone);
        };
    }
    return Object.assign(phone, {socketFrames});
}
