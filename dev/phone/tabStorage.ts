import {memoize} from 'es-toolkit';

/** Names this tab's phone. It lasts through a reload, as everything in sessionStorage does. */
export const phoneId = memoize(() => {
    sessionStorage.phoneId ??= crypto.randomUUID();
    return sessionStorage.phoneId as string;
});

/** In a browser async-storage uses localStorage, which tabs share. Two phones share nothing. */
export function keepStorageToThisTab(): void {
    Object.defineProperty(window, 'localStorage', {value: sessionStorage});
}
