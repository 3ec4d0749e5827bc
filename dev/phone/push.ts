import {once} from 'es-toolkit';
import type {PushGateway, PushMessage} from '../../src/definitions/PushGateway';
import {readFeed, type ReceivedPush} from '../preview/api';
import {device} from './device';
import {phoneId} from './tabStorage';

const POLL_MS = 500;

const listeners = new Set<(message: PushMessage) => void>();

function announce(message: PushMessage): void {
    listeners.forEach(listener => listener(message));
}

async function collect(): Promise<void> {
    const arrived = device.getState().online ? await readFeed('pushes', {token: phoneId()}).catch(() => []) : [];
    for (const received of arrived) {
        device.setState(({pushes}) => ({pushes: [...pushes, received]}));
        announce({...received, opened: false});
    }
}

const startCollecting = once(() => setInterval(collect, POLL_MS));

/** Receives what the server hands to the local push relay. */
export const push: PushGateway = {
    async register() {
        startCollecting();
        return phoneId();
    },
    onMessage(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
};

export function tapPush(received: ReceivedPush): void {
    device.setState({foreground: true});
    announce({...received, opened: true});
}
