import {APP_PATHS, LINK_SCHEME} from '@sevenish/contract';
import type {Context} from '../context';

// The pages that mail and replies link to.

export const CONSOLE_PATH = '/console';
export const GUEST_PATH = APP_PATHS.guest;
export const MEMBER_PATH = '/member';

export const guestPath = (token: string): string => `${GUEST_PATH}/${token}`;
export const invitePath = (code: string): string => `${APP_PATHS.invite}/${code}`;
export const memberPath = (token: string): string => `${MEMBER_PATH}/${token}`;
export const unsubscribePath = (token: string): string => `/unsubscribe/${token}`;

/** The web path for an app link, because mail programs won't open the app's own scheme. */
export const openPath = (link: string): string => link.replace(`${LINK_SCHEME}:/`, APP_PATHS.open);

/** A page of the owners' portal. */
export function ownerPath(place: {id: string}, ...rest: string[]): string {
    return [CONSOLE_PATH, 'my', place.id, ...rest].join('/');
}

export function publicAddress({settings}: Pick<Context, 'settings'>, path: string): string {
    return settings.PUBLIC_URL + path;
}
