import type {Needs} from '@sevenish/contract';
import {useEffect, useId} from 'react';
import {useStore} from 'zustand';
import {useNavigation} from '../navigation/useNavigation';
import {useServices} from '../useServices';

/** The needs stored on this phone, whether or not they are applied anywhere. */
export function useMyNeeds(): Needs {
    return useStore(useServices().needs.store, ({needs}) => needs);
}

/** Returns a function that opens the form. `onSaved` is called only for a form opened that way. */
export function useAskForNeeds(onSaved: (needs: Needs) => void): () => void {
    const {store} = useServices().needs;
    const navigation = useNavigation();
    const askerId = useId();
    useEffect(
        () => store.subscribe(({needs, savedFor}) => savedFor === askerId && onSaved(needs)),
        [store, askerId, onSaved],
    );
    return () => navigation.openModal('Plans/Needs', {askerId});
}
