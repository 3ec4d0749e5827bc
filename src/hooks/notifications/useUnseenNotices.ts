import type {RecentNotice} from '@sevenish/contract';
import {useStore} from 'zustand';
import {useServices} from '../useServices';

export function useUnseenNotices(): RecentNotice[] {
    return useStore(useServices().notifications.unseen.store, state => state.items);
}
