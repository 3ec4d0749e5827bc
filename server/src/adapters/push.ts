import type {Settings} from '../platform/settings';
import {serviceError} from './serviceError';

const RELAY_TIMEOUT_MS = 8_000;
const BUNDLE_ID = 'app.sevenish';
// Android takes no topic: there it would name a broadcast.
const RELAY_ADDRESSING = {ios: {platform: 1, topic: BUNDLE_ID, sound: 'default'}, android: {platform: 2}};
// How Apple and Google say that the app is gone from a phone.
const DEAD_TOKEN = /unregistered|not.?registered|entity was not found/i;
// Apple also says this about a valid token when the relay uses the sandbox, as gorush does by default.
const UNKNOWN_TOKEN = 'BadDeviceToken';

export interface Push {
    token: string;
    platform: keyof typeof RELAY_ADDRESSING;
    title: string;
    body: string;
    link: string;
}

export interface PushRelay {
    /** Rejects when the push should be tried again. `gone` means that the token will never work again. */
    send(push: Push): Promise<'sent' | 'gone'>;
}

interface RelayReply {
    counts: number;
    logs?: {type: string; error: string}[];
}

type RelaySettings = Pick<Settings, 'PUSH_RELAY_URL' | 'PUSH_RELAY_TOKEN'>;

/** Speaks to a self-hosted gorush, which lists failed pushes in its reply when it runs with `sync: true`. */
export function createPushRelay({PUSH_RELAY_URL, PUSH_RELAY_TOKEN}: RelaySettings): PushRelay | undefined {
    if (!PUSH_RELAY_URL) {
        return undefined;
    }
    const address = `${PUSH_RELAY_URL.replace(/(\/api\/push)?\/*$/, '')}/api/push`;
    const credentials = PUSH_RELAY_TOKEN ? {authorization: `Bearer ${PUSH_RELAY_TOKEN}`} : undefined;
    return {
        async send({token, platform, title, body, link}) {
            const notification = {...RELAY_ADDRESSING[platform], tokens: [token], title, message: body, data: {link}};
            const response = await fetch(address, {
                method: 'POST',
                headers: {'content-type': 'application/json', ...credentials},
                body: JSON.stringify({notifications: [notification]}),
                signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
            });
            if (!response.ok) {
                throw serviceError(`RELAY_ANSWERED_${response.status}`);
            }
            const {counts, logs} = (await response.json()) as RelayReply;
            if (counts === 0) {
                throw serviceError(`RELAY_HAS_${platform.toUpperCase()}_OFF`);
            }
            const failure = logs?.find(({type}) => type === 'failed-push');
            if (failure && !DEAD_TOKEN.test(failure.error)) {
                throw serviceError(failure.error === UNKNOWN_TOKEN ? 'BAD_DEVICE_TOKEN' : 'RELAY_COULD_NOT_DELIVER');
            }
            return failure ? 'gone' : 'sent';
        },
    };
}
