import AsyncStorage from '@react-native-async-storage/async-storage';
import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';

/** Settings of this phone, which outlast a sign-out. */
export interface Preferences {
    /** When false, the app never asks for the position. */
    usesLocation: boolean;
    usesKilometres: boolean;
}

export function createPreferences() {
    return createStore<Preferences>()(
        persist((): Preferences => ({usesLocation: true, usesKilometres: false}), {
            name: 'preferences',
            version: 1,
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true,
        }),
    );
}
