import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../useServices';
import type {Whereabouts} from './createLocationService';

/** Looks for the position if nothing has yet, which can show the phone's permission prompt. */
export function useWhereabouts(): Whereabouts {
    const {location} = useServices();
    const whereabouts = useStore(location.store);
    useEffect(() => {
        if (whereabouts.status === 'unknown') {
            void location.locate();
        }
    }, [location, whereabouts]);
    return whereabouts;
}
