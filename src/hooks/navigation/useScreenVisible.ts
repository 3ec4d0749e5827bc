import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';
import {useScreen} from './useScreen';

/** False while another screen, tab or modal covers this one. */
export function useScreenVisible(): boolean {
    return useStore(useScreen().store, state => state.visible);
}

/** Runs each time the screen comes into view, without a render. */
export function useOnAppear(listener: () => void): void {
    const {store} = useScreen();
    const onAppear = useEffectEvent(listener);
    useEffect(() => store.subscribe(({visible}, before) => visible && !before.visible && onAppear()), [store]);
}
