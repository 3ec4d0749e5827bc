import {Navigation} from 'react-native-navigation';
import type {Navigator, ScreenEvents} from '../../definitions/Navigator';

export const CLOSE_BUTTON = 'close';
const ANDROID_BACK_BUTTON = 'RNN.hardwareBackButton';

/** Listens from the start, because a screen can appear before React has run its effects. */
export function listenToScreens(): Navigator['watch'] {
    const watchers = new Set<{componentId: string; events: ScreenEvents}>();
    const showing = new Set<string>();
    const watching = (id: string) => [...watchers].filter(({componentId}) => componentId === id);
    const press = (id: string, buttonId: string) => watching(id).forEach(({events}) => events.onButton?.(buttonId));

    function setVisible(id: string, visible: boolean): void {
        showing[visible ? 'add' : 'delete'](id);
        watching(id).forEach(({events}) => events.onVisible?.(visible));
    }

    const registry = Navigation.events();
    registry.registerComponentDidAppearListener(({componentId}) => setVisible(componentId, true));
    registry.registerComponentDidDisappearListener(({componentId}) => setVisible(componentId, false));
    registry.registerNavigationButtonPressedListener(({componentId, buttonId}) =>
        press(componentId, buttonId === ANDROID_BACK_BUTTON ? CLOSE_BUTTON : buttonId),
    );

    return (componentId, events) => {
        const watcher = {componentId, events};
        watchers.add(watcher);
        if (showing.has(componentId)) {
            events.onVisible?.(true);
        }
        return () => watchers.delete(watcher);
    };
}
