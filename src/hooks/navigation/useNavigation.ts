import type {Screen} from '../../services/navigation/screen';
import {useScreen} from './useScreen';

/** The result is stable for the life of the screen. */
export function useNavigation(): Screen['navigation'] {
    return useScreen().navigation;
}
