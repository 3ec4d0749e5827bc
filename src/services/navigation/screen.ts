import {invariant} from 'es-toolkit';
import {createContext, useContext} from 'react';
import {createStore} from 'zustand';
import type {Navigator} from '../../definitions/Navigator';
import {createDialogs} from './dialogs';
import {createMoves} from './moves';

/** What lasts as long as one mounted screen. */
export function createScreen(navigator: Navigator, componentId: string) {
    const store = createStore(() => ({visible: false}));
    const dialogs = createDialogs();
    const unsavedForms = new Set<string>();

    async function mayLeave(): Promise<boolean> {
        return (
            unsavedForms.size === 0 ||
            dialogs.confirm({
                title: 'Discard your changes?',
                message: 'What you entered here hasn’t been saved.',
                confirmTitle: 'Discard',
                cancelTitle: 'Keep editing',
                destructive: true,
            })
        );
    }

    const watch = () =>
        navigator.watch(componentId, {
            onVisible: visible => store.setState({visible}),
            async onButton(buttonId) {
                if (buttonId === 'close' && (await mayLeave())) {
                    await navigator.close(componentId);
                }
            },
        });

    return {
        componentId,
        store,
        dialogs,
        unsavedForms,
        mayLeave,
        watch,
        navigation: createMoves(navigator, componentId),
    };
}

export type Screen = ReturnType<typeof createScreen>;

export const ScreenContext = createContext<Screen | null>(null);

export function useScreen(): Screen {
    const screen = useContext(ScreenContext);
    invariant(screen, 'This must be rendered inside a ScreenFrame.');
    return screen;
}
