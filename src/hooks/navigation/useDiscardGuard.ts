import {useEffect, useId} from 'react';
import {useScreen} from './useScreen';

/** While `dirty`, closing the modal or following a banner asks first. `useNavigation().close` never asks. */
export function useDiscardGuard(dirty: boolean): void {
    const {unsavedForms} = useScreen();
    const id = useId();
    useEffect(() => {
        if (dirty) {
            unsavedForms.add(id);
        }
        return () => {
            unsavedForms.delete(id);
        };
    }, [unsavedForms, id, dirty]);
}
