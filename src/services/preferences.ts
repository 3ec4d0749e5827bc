import AsyncStorage from '@react-native-async-storage/async-storage';
import {createStore, useStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {useServices} from './useServices';

/** Settings of this phone, which outlast a sign-out. */
export interface Preferences {
    /** Off, the position is never asked for. */
    usesLocation: boolean;
}

export function createPreferences() {
    return createStore<Preferences>()(
        persist((): Preferences => ({usesLocation: true}), {
            name: 'preferences',
            version: 1,
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true,
        }),
    );
}

export function usePreference<K extends keyof Preferences>(name: K): Preferences[K] {
    return useStore(useServices().preferences, preferences => preferences[name]);
}
