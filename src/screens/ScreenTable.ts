import type {ComponentType} from 'react';
import type {ScreenOptions} from '../definitions/Navigator';

/** A screen's file. The component's props are its route's parameters. */
export interface ScreenModule<Params> {
    default: ComponentType<Params extends undefined ? object : Params>;
    options: ScreenOptions;
}

/** A loader for every route, so that a screen's code runs only once it is opened. */
export type ScreenTable<Routes> = {[R in keyof Routes]: () => ScreenModule<Routes[R]>};
