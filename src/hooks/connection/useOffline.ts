import {useStore} from 'zustand';
import {useServices} from '../useServices';

export function useOffline(): boolean {
    return useStore(useServices().connection.store, state => !state.online);
}
