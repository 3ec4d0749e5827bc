import type {Settings} from '../platform/settings';

const RELAY_TIMEOUT_MS = 8_000;
const BUNDLE_ID = 'app.sevenish';
// Android takes no topic: there it would name a broadcast.
const RELAY_ADDRESSING = {ios: {platform: 1, topic: BUNDLE_ID, sound: 'default'}, android: {platform: 2}};
// How Apple and Google say that the app is gone from a phone.
const DEAD_TOKEN = /unregistered|not.?registered|BadDeviceToken|entity was not found/i;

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

/** Speaks to a self-hosted gorush, which lists failed pushes in its reply when it runs with `sync: true`. */
export function createPushRelay({PUSH_RELAY_URL}: Pick<Settings, 'PUSH_RELAY_URL'>): PushRelay | undefined {
    if (!PUSH_RELAY_URL) {
        return undefined;
    }
    const address = `${PUSH_RELAY_URL.replace(/(\/api\/push)?\/*$/, '')}/api/push`;
    return {
        async send({token, platform, title, body, link}) {
            const notification = {...RELAY_ADDRESSING[platform], tokens: [token], title, message: body, data: {link}};
            const response = await fetch(address, {
                method: 'POST',
                headers: {'content-type': 'application/json'},
                body: JSON.stringify({notifications: [notification]}),
                signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
            });
            if (!response.ok) {
                throw new Error(`The push relay answered ${response.status}`);
            }
            const {logs} = (await response.json()) as {logs?: {type: string; error: string}[]};
            const failure = logs?.find(({type}) => type === 'failed-push');
            if (failure && !DEAD_TOKEN.test(failure.error)) {
                throw new Error('The push relay could not deliver');
            }
            return failure ? 'gone' : 'sent';
        },
    };
}
