import {Refusal} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {Platform} from '../../definitions/Platform';
import type {Unsubscribe} from '../../definitions/System';
import {Unreachable} from '../api/errors';
import type {Send} from '../api/send';

const FIRST_PROBE_MS = 1000;
const SLOWEST_PROBE_MS = 15_000;

/** The one notion of being offline: the phone has no network, or the server did not answer the last request. */
export function createConnection(platform: Pick<Platform, 'online' | 'foreground'>, sendUnwatched: Send) {
    const store = createStore(() => ({online: true}));
    const facts = {hasNetwork: true, answering: true, inForeground: true};
    let probeDelay = FIRST_PROBE_MS;
    let probeTimer: ReturnType<typeof setTimeout> | undefined;

    function learn(change: Partial<typeof facts>) {
        const {hasNetwork, answering, inForeground} = Object.assign(facts, change);
        clearTimeout(probeTimer);
        if (answering) {
            probeDelay = FIRST_PROBE_MS;
        } else if (hasNetwork && inForeground) {
            const justBack = change.hasNetwork || change.inForeground;
            probeTimer = setTimeout(probe, justBack ? 0 : probeDelay);
        }
        store.setState({online: hasNetwork && answering});
    }

    function probe() {
        probeDelay = Math.min(2 * probeDelay, SLOWEST_PROBE_MS);
        send('checkHealth', undefined).catch(noop);
    }

    const send: Send = async (...request) => {
        try {
            const output = await sendUnwatched(...request);
            learn({answering: true});
            return output;
        } catch (error) {
            if (error instanceof Unreachable || error instanceof Refusal) {
                learn({answering: error instanceof Refusal});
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

        /** The listener hears the present value, then each change. */
        watch(listener: (online: boolean) => void): Unsubscribe {
            listener(store.getState().online);
            return store.subscribe(({online}, before) => online !== before.online && listener(online));
        },
    };
}

export type Connection = ReturnType<typeof createConnection>;
