import {createStore} from 'zustand/vanilla';
import type {Navigator} from '../../definitions/Navigator';
import {createNavigation} from './createNavigation';
import {createDialogs} from './dialogs';

/** The state and services of one mounted screen. */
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
        navigation: createNavigation(navigator, componentId),
    };
}

export type Screen = ReturnType<typeof createScreen>;
