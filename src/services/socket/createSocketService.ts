import {SOCKET_PATH} from '@sevenish/contract';
import {createStore} from 'zustand/vanilla';
import type {Platform} from '../../definitions/Platform';
import type {Signal} from '../../definitions/System';
import type {Api} from '../api/createApi';
import {createSocketClient} from './socketClient';

interface Presence {
    userId: string | null;
    online: boolean;
    foreground: boolean;
}

function isPresent({userId, online, foreground}: Presence): boolean {
    return userId !== null && online && foreground;
}

/** The app's one socket, open while someone is signed in, online and looking at the app. */
export function createSocketService(
    platform: Pick<Platform, 'openSocket' | 'foreground'>,
    connection: Signal,
    api: Api,
) {
    const presence = createStore<Presence>(() => ({userId: null, online: false, foreground: false}));
    const {setWanted, ...client} = createSocketClient({openSocket: platform.openSocket, fetchAddress});
    let neededInBackground = false;

    async function fetchAddress() {
        const {token} = await api.call('createSocketTicket');
        return `${api.resolve(SOCKET_PATH).replace(/^http/, 'ws')}?token=${token}`;
    }

    function connectIfNeeded() {
        const state = presence.getState();
        setWanted(isPresent({...state, foreground: state.foreground || neededInBackground}));
    }

    presence.subscribe(connectIfNeeded);
    connection.watch(online => presence.setState({online}));
    platform.foreground.watch(foreground => presence.setState({foreground}));

    return {
        ...client,
        presence,

        /** The server sends pushes only when there is no socket, so use this only while there is something to send. */
        keepOpenInBackground(needed: boolean) {
            neededInBackground = needed;
            connectIfNeeded();
        },

        start: ({userId}: {userId: string}) => presence.setState({userId}),
        wipe: () => presence.setState({userId: null}),
    };
}
