import {useStore} from 'zustand';
import type {Preferences} from '../../services/preferences';
import {useServices} from '../useServices';

export function usePreference<K extends keyof Preferences>(name: K): Preferences[K] {
    return useStore(useServices().preferences, preferences => preferences[name]);
}
