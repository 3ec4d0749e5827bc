import AsyncStorage from '@react-native-async-storage/async-storage';
import {attempt} from 'es-toolkit';

const PERSONAL = 'user/';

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

    return {
        getItem,
        setItem,
        removeItem: (name: string) => AsyncStorage.removeItem(keyOf(name)),

        value: <T>(name: string, version: number): StoredValue<T> => ({
            read: async () => decodeVersioned<T>(version, await getItem(name)),
            write: value => setItem(name, encodeVersioned(version, value)),
        }),

        /** Later writes are dropped, so work that ends after a sign-out leaves nothing behind. */
        close() {
            open = false;
        },
    };
}

export type UserStorage = ReturnType<typeof openUserStorage>;

/** Removes what is stored for everyone, or for everyone else. */
export async function wipeUserStorage(keptUserId?: string): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    const unwanted = keys.filter(key => key.startsWith(PERSONAL) && !key.startsWith(`${PERSONAL}${keptUserId}/`));
    if (unwanted.length > 0) {
        await AsyncStorage.removeMany(unwanted);
    }
}
