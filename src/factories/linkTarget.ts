import {parseLink} from '@sevenish/contract';
import type {TabName} from '../definitions/Navigator';
import type {Destination} from '../definitions/routes';

export interface LinkTarget {
    tab: TabName;
    destination?: Destination;
}

/** Where a link on the app's scheme or on its server leads. Any other link leads nowhere. */
export function targetOf(url: string, serverUrl: string): LinkTarget | undefined {
    const link = parseLink(url, serverUrl);
    switch (link?.kind) {
        case 'people':
            return {tab: 'People'};
        case 'place':
            return {tab: 'Explore', destination: {route: 'Places/Show', params: {placeId: link.id}}};
        case 'plan':
            return {tab: 'People', destination: {route: 'Plans/Show', params: {planId: link.id, chat: link.chat}}};
        case 'list':
            return {tab: 'You', destination: {route: 'Lists/Show', params: {listId: link.id}}};
        case 'crew':
            return {tab: 'People', destination: {route: 'Crews/Show', params: {crewId: link.id, chat: link.chat}}};
        case 'thread':
            return {tab: 'People', destination: {route: 'People/Thread', params: {conversationId: link.id}}};
        case 'guest':
            return {tab: 'People', destination: {route: 'Plans/Join', params: {token: link.id}}};
        case 'invite':
            return {tab: 'People', destination: {route: 'People/Invite', params: {code: link.id}}};
    }
}
