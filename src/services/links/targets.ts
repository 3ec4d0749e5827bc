import type {TabName} from '../../definitions/Navigator';
import type {Destination} from '../../definitions/routes';

const SCHEME = 'sevenish://';
const PATH = /^([a-z]+)(?:\/([\w-]{1,64}))?\/?(?:[?#]|$)/i;

export interface LinkTarget {
    tab: TabName;
    destination?: Destination;
}

function targetOfPath(kind: string, id: string | undefined): LinkTarget | undefined {
    if (id === undefined) {
        return kind === 'people' ? {tab: 'People'} : undefined;
    }
    switch (kind) {
        case 'place':
            return {tab: 'Explore', destination: {route: 'Places/Show', params: {placeId: id}}};
        case 'plan':
            return {tab: 'People', destination: {route: 'Plans/Show', params: {planId: id}}};
        case 'thread':
            return {tab: 'People', destination: {route: 'People/Thread', params: {conversationId: id}}};
        case 'invite':
            return {tab: 'People', destination: {route: 'People/Invite', params: {code: id}}};
    }
}

/** Where a link on the app's scheme or on its server leads. Any other link leads nowhere. */
export function targetOf(url: string, serverUrl: string): LinkTarget | undefined {
    const prefix = [SCHEME, `${serverUrl}/`].find(start => url.toLowerCase().startsWith(start.toLowerCase()));
    const [, kind, id] = (prefix && PATH.exec(url.slice(prefix.length))) || [];
    return kind ? targetOfPath(kind.toLowerCase(), id) : undefined;
}
