import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useScreen} from './useScreen';

/** While `stepBack` is given and the screen is showing, Android's back button runs it and does nothing else. */
export function useBackButton(stepBack: (() => void) | undefined): void {
    const {store} = useScreen();
    const answer = useEffectEvent(() => {
        const handled = stepBack !== undefined && store.getState().visible;
        if (handled) {
            stepBack();
        }
        return handled;
    });

    useEffect(() => {
        const subscription =
            Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => answer()) : undefined;
        return () => subscription?.remove();
    }, []);
}
