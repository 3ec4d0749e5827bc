import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {LocationState} from '../../services/location/createLocationService';
import {useServices} from '../useServices';

/** Looks for the position if nothing has yet, which can show the phone's permission prompt. */
export function useLocationState(): LocationState {
    const {location} = useServices();
    const locationState = useStore(location.store);
    useEffect(() => {
        if (locationState.status === 'unknown') {
            void location.locate();
        }
    }, [location, locationState]);
    return locationState;
}
