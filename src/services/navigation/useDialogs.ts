import {useScreen, type Screen} from './screen';

export function useDialogs(): Pick<Screen['dialogs'], 'confirm' | 'choose'> {
    return useScreen().dialogs;
}
