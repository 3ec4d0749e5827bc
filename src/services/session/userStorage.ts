import AsyncStorage from '@react-native-async-storage/async-storage';
import {attempt, uniq} from 'es-toolkit';

const PERSONAL = 'user/';
const UNSENT = 'unsent/';

export interface StoredValue<T> {
    /** Null when nothing of this version is stored. */
    read(): Promise<T | null>;
    write(value: T): Promise<void>;
}

export function encodeVersioned(version: number, value: unknown): string {
    return JSON.stringify({version, value});
}

export function decodeVersioned<T>(version: number, text: string | null): T | null {
    const [, stored] = attempt<{version: number; value: T} | null, Error>(() => JSON.parse(text ?? 'null'));
    return stored?.version === version ? stored.value : null;
}

/** One person's part of the phone's storage. It also fits zustand's `createJSONStorage`. */
export function openUserStorage(userId: string) {
    const keyOf = (name: string) => `${PERSONAL}${userId}/${name}`;
    let open = true;

    const getItem = (name: string) => AsyncStorage.getItem(keyOf(name));

    async function setItem(name: string, text: string) {
        if (open) {
            await AsyncStorage.setItem(keyOf(name), text);
        }
    }

    const value = <T>(name: string, version: number): StoredValue<T> => ({
        read: async () => decodeVersioned<T>(version, await getItem(name)),
        write: given => setItem(name, encodeVersioned(version, given)),
    });

    return {
        getItem,
        setItem,
        removeItem: (name: string) => AsyncStorage.removeItem(keyOf(name)),
        value,

        /** For what the server has no copy of. It outlasts a session that the person didn't choose to end. */
        unsentValue: <T>(name: string, version: number) => value<T>(UNSENT + name, version),

        /** Later writes are dropped, so work that ends after a sign-out leaves nothing behind. */
        close() {
            open = false;
        },

        async empty({keepUnsent = false} = {}) {
            const own = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(keyOf('')));
            const unwanted = own.filter(key => !(keepUnsent && key.startsWith(keyOf(UNSENT))));
            if (unwanted.length > 0) {
                await AsyncStorage.removeMany(unwanted);
            }
        },
    };
}

export type UserStorage = ReturnType<typeof openUserStorage>;

/** Everyone who has anything stored on this phone. */
export async function storedUserIds(): Promise<string[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PERSONAL));
    return uniq(keys.map(key => key.split('/')[1]!));
}
