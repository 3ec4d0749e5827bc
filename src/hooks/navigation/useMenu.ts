import {compact} from 'es-toolkit';
import type {SheetAction} from '../../services/navigation/dialogs';
import {useDialogs} from './useDialogs';

export type MenuAction = SheetAction & {value(): unknown};

/** An action sheet that runs what is chosen. `false` stands for an action that doesn't apply. */
export function useMenu(): (title: string, actions: (MenuAction | false)[]) => void {
    const {choose} = useDialogs();
    return (title, actions) => {
        void choose(title, compact(actions)).then(run => run?.());
    };
}
