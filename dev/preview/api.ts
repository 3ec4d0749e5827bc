import type {Point} from '@sevenish/contract';
import type {FeatureCollection} from 'geojson';

export const DEFAULT_PORT = '3000';

/** Everything under this path is the preview's; the rest of the origin is the real server. */
export const PREVIEW_PATH = '/preview';
export const PHONE_PATH = `${PREVIEW_PATH}/phone`;
export const SIGNED_IN_PATH = `${PREVIEW_PATH}/signed-in`;
export const DEMO_CAMERA_PATH = `${PREVIEW_PATH}/camera.m3u8`;

/** Where the phone's switches and keychain are in sessionStorage. */
export const DEVICE_KEY = 'device';

export interface TestLogin {
    email: string;
    displayName: string;
    role: string;
    usesConsole?: boolean;
}

export interface Landmark extends Point {
    name: string;
}

export interface ReceivedPush {
    title: string;
    body: string;
    link: string;
}

/** What the preview's pages can read from the dev server. */
export interface PreviewFeeds {
    logins: TestLogin[];
    landmarks: Landmark[];
    mails: {to: string; subject: string; text: string}[];
    /** Those that are waiting for the phone whose token is given. Each is handed over once. */
    pushes: ReceivedPush[];
    basemap: FeatureCollection;
}

async function ask<T>(method: string, url: string, query: Record<string, string>): Promise<T> {
    const response = await fetch(`${url}?${new URLSearchParams(query)}`, {method});
    if (!response.ok) {
        throw new Error(`The dev server answered ${response.status}. Its output says why.`);
    }
    return (await response.json()) as T;
}

export function readFeed<F extends keyof PreviewFeeds>(feed: F, query = {}): Promise<PreviewFeeds[F]> {
    return ask('GET', `${PREVIEW_PATH}/feeds/${feed}`, query);
}

/** Has the dev server walk the e-mail sign-in for that person, and gives the identity token. */
export function signInTestLogin(serverUrl: string, email: string): Promise<string> {
    return ask('POST', `${serverUrl}${PREVIEW_PATH}/logins`, {email});
}
