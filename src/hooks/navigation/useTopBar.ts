import {compact} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import type {BarButton, TopBar} from '../../definitions/Navigator';
import {useServices} from '../useServices';
import {useScreen} from './useScreen';

type Action = BarButton & {onPress(): void};

interface Bar {
    /** While undefined, the title in the screen's options stays. */
    title?: string;
    left?: Action;
    right?: Action[];
}

/** For the parts of the top bar that depend on data or do something. Nothing passed in needs to be memoised. */
export function useTopBar(bar: Bar): void {
    const {navigator} = useServices().platform;
    const {componentId} = useScreen();
    // Serialising drops the handlers, and lets the bar be compared by value.
    const look = JSON.stringify(bar);
    const press = useEffectEvent((buttonId: string) => {
        const actions = compact([bar.left, ...(bar.right ?? [])]);
        actions.find(({id}) => id === buttonId)?.onPress();
    });
    useEffect(() => navigator.updateTopBar(componentId, JSON.parse(look) as TopBar), [navigator, componentId, look]);
    useEffect(() => navigator.watch(componentId, {onButton: buttonId => press(buttonId)}), [navigator, componentId]);
}
