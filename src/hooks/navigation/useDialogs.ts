import type {Screen} from '../../services/navigation/screen';
import {useScreen} from './useScreen';

export function useDialogs(): Pick<Screen['dialogs'], 'confirm' | 'choose'> {
    return useScreen().dialogs;
}
