import {invariant} from 'es-toolkit';
import {createContext, useContext} from 'react';
import type {Screen} from '../../services/navigation/screen';

export const ScreenContext = createContext<Screen | null>(null);

export function useScreen(): Screen {
    const screen = useContext(ScreenContext);
    invariant(screen, 'This must be rendered inside a ScreenFrame.');
    return screen;
}
