import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import {createStore} from 'zustand/vanilla';

export interface Confirmation {
    title: string;
    message?: string;
    confirmTitle: string;
    cancelTitle?: string;
    destructive?: boolean;
}

export interface SheetAction {
    title: string;
    subtitle?: string;
    icon?: MaterialDesignIconsIconName;
    destructive?: boolean;
}

type Content =
    | ({kind: 'confirmation'} & Confirmation)
    | {kind: 'choice'; title: string; message?: string; options: readonly SheetAction[]};

/** `settle` takes the index of the answer, or null when the dialog is dismissed. */
export type Question = Content & {id: number; settle(answer: number | null): void};

/** One screen's questions. An answer comes once its dialog has left the screen, so the next thing can open at once. */
export function createDialogs() {
    const store = createStore<{questions: Question[]}>(() => ({questions: []}));
    let lastId = 0;

    function ask(content: Content): Promise<number | null> {
        const id = ++lastId;
        return new Promise(resolve => {
            function settle(answer: number | null) {
                store.setState(({questions}) => ({questions: questions.filter(question => question.id !== id)}));
                resolve(answer);
            }
            const {questions} = store.getState();
            const isDoubleTap = questions.some(({title}) => title === content.title);
            return isDoubleTap ? resolve(null) : store.setState({questions: [...questions, {...content, id, settle}]});
        });
    }

    return {
        store,

        async confirm(confirmation: Confirmation): Promise<boolean> {
            return (await ask({kind: 'confirmation', ...confirmation})) !== null;
        },

        /** An action sheet. Gives the chosen option's value, or undefined when it is dismissed. */
        async choose<const T>(
            title: string,
            options: readonly (SheetAction & {value: T})[],
            message?: string,
        ): Promise<T | undefined> {
            const index = await ask({kind: 'choice', title, message, options});
            return index === null ? undefined : options[index]?.value;
        },
    };
}
