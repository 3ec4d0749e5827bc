import AsyncStorage from '@react-native-async-storage/async-storage';
import type {User} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import type {Secrets} from '../../definitions/System';
import type {Credentials} from './credentials';
import {decodeVersioned, encodeVersioned} from './userStorage';

const VERSION = 1;
const INSTALLED_KEY = 'installed';

/** The steps of onboarding that follow the making of the account. */
export type LaterStep = 'location' | 'homeArea';

export interface SignedIn {
    user: User;
    credentials: Credentials;
    /** Set until onboarding ends. */
    step?: LaterStep;
}

interface Contents {
    signedIn: SignedIn | null;
    /** Sessions that have ended on this phone, but not yet on the server. */
    unrevoked: Credentials[];
    /** The access token of a session that the server ended, until it has said whether the account was deleted. */
    endedToken?: string;
    /** A sign-up got no answer. It may have made the account, so the next sign-in goes on with onboarding. */
    signingUp?: boolean;
}

/** What the keychain holds. */
export function createVault(secrets: Secrets) {
    let contents: Contents = {signedIn: null, unrevoked: []};
    let lastWrite = Promise.resolve();

    const write = () =>
        contents.signedIn || contents.unrevoked.length > 0 || contents.endedToken || contents.signingUp
            ? secrets.write(encodeVersioned(VERSION, contents))
            : secrets.clear();

    return {
        read: () => contents,

        async open() {
            if (await AsyncStorage.getItem(INSTALLED_KEY)) {
                contents = decodeVersioned<Contents>(VERSION, await secrets.read()) ?? contents;
            } else {
                // iOS keeps the keychain after an uninstall, but not ordinary storage.
                await secrets.clear();
                await AsyncStorage.setItem(INSTALLED_KEY, 'yes');
            }
        },

        /** Writes go one at a time, so a slow one never lands on top of a later one. */
        update(change: Partial<Contents>): Promise<void> {
            contents = {...contents, ...change};
            // Should the keychain refuse, the session still lasts for as long as the app runs.
            lastWrite = lastWrite.then(write).catch(noop);
            return lastWrite;
        },
    };
}

export type Vault = ReturnType<typeof createVault>;
