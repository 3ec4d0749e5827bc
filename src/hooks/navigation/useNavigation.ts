import type {Screen} from '../../services/navigation/screen';
import {useScreen} from './useScreen';

/** The same object for as long as the screen lasts. */
export function useNavigation(): Screen['navigation'] {
    return useScreen().navigation;
}
