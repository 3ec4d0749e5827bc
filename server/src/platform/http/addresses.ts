import type {Context} from '../context';

// The pages that mail and replies link to.

export const CONSOLE_PATH = '/console';
export const GUEST_PATH = '/guest';

export const guestPath = (token: string): string => `${GUEST_PATH}/${token}`;
export const invitePath = (code: string): string => `/invite/${code}`;

/** A page of the owners' portal. */
export function ownerPath(place: {id: string}, ...rest: string[]): string {
    return [CONSOLE_PATH, 'my', place.id, ...rest].join('/');
}

export function publicAddress({settings}: Pick<Context, 'settings'>, path: string): string {
    return settings.PUBLIC_URL + path;
}
