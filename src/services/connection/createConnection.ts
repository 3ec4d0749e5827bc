import {endpoints, Refusal, type EndpointName} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {Platform} from '../../definitions/Platform';
import type {Unsubscribe} from '../../definitions/System';
import {Unreachable} from '../api/errors';
import type {Send} from '../api/send';

const FIRST_PROBE_MS = 1000;
const SLOWEST_PROBE_MS = 15_000;

/** Decides whether the app is offline: the phone has no network, or the server isn't answering. */
export function createConnection(platform: Pick<Platform, 'online' | 'foreground'>, sendUnwatched: Send) {
    const store = createStore(() => ({online: true}));
    const facts = {hasNetwork: true, answering: true, inForeground: true};
    let probeDelay = FIRST_PROBE_MS;
    let probeTimer: ReturnType<typeof setTimeout> | undefined;
    let doubt: Promise<unknown> | undefined;
    /** What last took the app offline, until that endpoint answers. */
    let culprit: EndpointName | undefined;

    function learn(change: Partial<typeof facts>) {
        const {hasNetwork, answering, inForeground} = Object.assign(facts, change);
        clearTimeout(probeTimer);
        if (!answering && hasNetwork && inForeground) {
            const justBack = change.hasNetwork || change.inForeground;
            probeTimer = setTimeout(probe, justBack ? 0 : probeDelay);
        }
        store.setState({online: hasNetwork && answering});
    }

    const checkHealth = () => send('checkHealth', undefined).catch(noop);

    function probe() {
        probeDelay = Math.min(2 * probeDelay, SLOWEST_PROBE_MS);
        void checkHealth();
    }

    function onAnswer(name: EndpointName) {
        culprit = culprit === name ? undefined : culprit;
        learn({answering: true});
    }

    // Coming back online repeats requests, so one broken route must not flip the app back and forth.
    function onSilence(name: EndpointName) {
        if (facts.answering && name !== 'checkHealth' && endpoints[name].method === 'GET') {
            doubt ??= checkHealth().finally(() => (doubt = undefined));
            return;
        }
        if (facts.answering && name !== culprit) {
            culprit = name;
            probeDelay = FIRST_PROBE_MS;
        }
        learn({answering: false});
    }

    const send: Send = async (name, ...rest) => {
        try {
            const output = await sendUnwatched(name, ...rest);
            onAnswer(name);
            return output;
        } catch (error) {
            if (error instanceof Refusal) {
                onAnswer(name);
            } else if (error instanceof Unreachable) {
                onSilence(name);
            }
            throw error;
        }
    };

    platform.online.watch(hasNetwork => learn({hasNetwork}));
    platform.foreground.watch(inForeground => learn({inForeground}));

    return {
        store,
        send,
        isOnline: () => store.getState().online,

        /** Calls the listener with the current value, then with each change. */
        watch(listener: (online: boolean) => void): Unsubscribe {
            listener(store.getState().online);
            return store.subscribe(({online}, before) => online !== before.online && listener(online));
        },
    };
}

export type Connection = ReturnType<typeof createConnection>;
