import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';
import type {Secrets} from '../definitions/System';

const service = 'app.sevenish.session';

// iOS keeps the keychain after an uninstall, but not this mark. An entry without it is from an earlier install.
const installation = createAsyncStorage('installation');
const WROTE_ENTRY = 'wroteKeychainEntry';

async function clear(): Promise<void> {
    await resetGenericPassword({service});
}

export const secrets: Secrets = {
    async read() {
        if (!(await installation.getItem(WROTE_ENTRY))) {
            await clear();
            return null;
        }
        // Android's keystore can lose its key, and the person must then sign in again.
        const entry = await getGenericPassword({service}).catch(() => null);
        return entry ? entry.password : null;
    },
    async write(secret) {
        const saved = await setGenericPassword('session', secret, {
            service,
            // A token that is renewed just as the screen locks must still be saved.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if (!saved) {
            throw new Error('This phone could not save your sign-in.');
        }
        await installation.setItem(WROTE_ENTRY, 'yes');
    },
    clear,
};
