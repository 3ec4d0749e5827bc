import {useScreen, type Screen} from './screen';

/** The same object for as long as the screen lasts. */
export function useNavigation(): Screen['navigation'] {
    return useScreen().navigation;
}
