import type {SessionTokens} from '@sevenish/contract';
import {jwtDecode} from 'jwt-decode';
import {newId} from '../../utils/newId';
import {isRefusal} from '../api/errors';
import type {Send} from '../api/send';

const EARLY_BY_SECONDS = 60;

export interface Credentials extends SessionTokens {
    /** In milliseconds, by this phone's clock. */
    refreshAt: number;
    /** Names a refresh that has had no reply yet, so the server can tell its repeat from a stolen token's use. */
    attemptId?: string;
}

export type Authorized = <T>(request: (accessToken: string) => Promise<T>) => Promise<T>;

/** Counts the token's lifetime from now, so a phone whose clock is wrong still refreshes on time. */
export function toCredentials({accessToken, refreshToken}: SessionTokens): Credentials {
    const {exp = 0, iat = Date.now() / 1000} = jwtDecode(accessToken);
    return {accessToken, refreshToken, refreshAt: Date.now() + (exp - iat - EARLY_BY_SECONDS) * 1000};
}

export function isSignedOutError(error: unknown): boolean {
    return isRefusal(error, 'UNAUTHENTICATED');
}

/**
 * Runs requests on one session's tokens. They are refreshed shortly before they expire and once after a 401, by one
 * refresh however many requests wait. A 401 that comes out of here means that the session is over.
 */
export function authorizeWith(
    initial: Credentials,
    send: Send,
    save: (credentials: Credentials) => Promise<void>,
): Authorized {
    let credentials = initial;
    let refreshing: Promise<void> | undefined;

    function keep(changed: Credentials) {
        credentials = changed;
        return save(changed);
    }

    async function rotate() {
        const {refreshToken, attemptId = newId()} = credentials;
        await keep({...credentials, attemptId});
        await keep(toCredentials(await send('refreshSession', {refreshToken, attemptId})));
    }

    function refresh() {
        refreshing ??= rotate().finally(() => (refreshing = undefined));
        return refreshing;
    }

    return async request => {
        if (Date.now() >= credentials.refreshAt) {
            await refresh();
            return request(credentials.accessToken);
        }
        const used = credentials;
        try {
            return await request(used.accessToken);
        } catch (error) {
            if (!isSignedOutError(error)) {
                throw error;
            }
            if (credentials.refreshToken === used.refreshToken) {
                await refresh();
            }
            return request(credentials.accessToken);
        }
    };
}
