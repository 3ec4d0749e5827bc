import type {Locator} from '../../src/definitions/Locator';
import type {Links, Secrets, Share} from '../../src/definitions/System';
import {DownloadFailed} from '../../src/services/api/errors';
import {device, type Handoff} from './device';
import {pretendCalendar} from './pretendCalendar';

export const secrets: Secrets = {
    read: async () => device.getState().keychain,
    write: async keychain => {
        device.setState({keychain});
    },
    clear: async () => {
        device.setState({keychain: null});
    },
};

export const locator: Locator = {
    async locate() {
        const {locationAllowed, position} = device.getState();
        if (!locationAllowed) {
            return {status: 'denied'};
        }
        return position ? {status: 'found', position} : {status: 'unavailable'};
    },
};

export const calendar = pretendCalendar(device);

async function handOff(handoff: Handoff): Promise<void> {
    device.setState(({handoffs}) => ({handoffs: [...handoffs, handoff]}));
}

export const share: Share = {
    link: ({message, url}) => handOff({kind: 'share', text: message, url}),
    async download({url, headers, name}) {
        const response = device.getState().online
            ? await fetch(url, {headers}).catch(Response.error)
            : Response.error();
        if (!response.ok) {
            throw new DownloadFailed(response.status || undefined);
        }
        await handOff({kind: 'download', text: name, url: URL.createObjectURL(await response.blob())});
    },
    // The panel stands for the app that received the file, so no copy stays here.
    deleteCopies() {},
};

const linkListeners = new Set<(url: string) => void>();
const unheardLinks: string[] = [];

/** A link that comes before the app listens is the one that launched it. */
export function openInApp(url: string): void {
    if (linkListeners.size === 0) {
        unheardLinks.push(url);
    }
    device.setState({foreground: true});
    linkListeners.forEach(listener => listener(url));
}

export const links: Links = {
    open: url => handOff({kind: 'link', text: url, url}),
    openDirections: ({name, lat, lng}) => handOff({kind: 'directions', text: name, url: `geo:${lat},${lng}`}),
    lookUp: ({name, lat, lng}) =>
        handOff({kind: 'link', text: `${name}, in Maps`, url: `geo:${lat},${lng}?q=${encodeURIComponent(name)}`}),
    openPhoneSettings: () => handOff({kind: 'settings', text: 'Permissions for Sevenish'}),
    watch(listener) {
        linkListeners.add(listener);
        unheardLinks.splice(0).forEach(url => listener(url));
        return () => linkListeners.delete(listener);
    },
};
