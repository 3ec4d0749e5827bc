import {AppState, type AppStateStatus} from 'react-native';
import type {Signal} from '../definitions/System';

export const foreground: Signal = {
    watch(listener) {
        // iOS is "inactive" under a permission prompt or the control centre, with the app still in view.
        const report = (state: AppStateStatus) => listener(state !== 'background');
        const subscription = AppState.addEventListener('change', report);
        report(AppState.currentState);
        return () => subscription.remove();
    },
};
