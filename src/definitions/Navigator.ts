import type {ComponentType} from 'react';
import type {Destination, Route} from './routes';
import type {Unsubscribe} from './System';

export type TabName = 'Explore' | 'Happening' | 'People' | 'You';

/** The Material Design icons that native bars can show. Each has a PNG in assets/icons. */
export type BarIcon =
    | 'map-search-outline'
    | 'calendar-star'
    | 'account-multiple-outline'
    | 'account-circle-outline'
    | 'account-plus-outline'
    | 'bell-badge'
    | 'bell-outline'
    | 'calendar-month-outline'
    | 'dots-horizontal'
    | 'export-variant'
    | 'link-variant';

export interface Tab {
    name: TabName;
    icon: BarIcon;
    root: Destination;
}

export interface BarButton {
    id: string;
    /** Shown when there is no icon, and read aloud either way. */
    label: string;
    icon?: BarIcon;
    disabled?: boolean;
}

export interface TopBar {
    title?: string;
    /** The screen then draws under the status bar, and handles the safe area itself. */
    hidden?: boolean;
    left?: BarButton;
    right?: BarButton[];
}

export interface ScreenOptions {
    topBar: TopBar;
    hidesTabs?: boolean;
    /** For a screen that is dark whatever the theme. */
    lightStatusBar?: boolean;
}

/** The navigator gives each mounted screen an id. */
export interface MountedProps {
    componentId: string;
    params?: object;
}

export interface RegisteredScreen {
    Component: ComponentType<MountedProps>;
    options: ScreenOptions;
}

export interface ScreenEvents {
    /** A covered screen stays mounted. A listener added late is called at once if its screen is showing. */
    onVisible?(visible: boolean): void;
    onButton?(buttonId: string): void;
}

export interface Navigator {
    /** `load` is called only once the route is needed. */
    register(route: Route, load: () => RegisteredScreen): void;
    /** Fires again when Android recreates the activity, and a root must then be shown again. */
    onLaunch(listener: () => void): void;
    /** Showing either root closes every modal. */
    showAlone(destination: Destination): Promise<void>;
    showTabs(tabs: readonly Tab[]): Promise<void>;
    /** Closes the modals, selects the tab, goes back to its first screen and pushes the destination, if any. */
    showInTab(tab: TabName, destination?: Destination): Promise<void>;
    push(fromId: string, destination: Destination): Promise<void>;
    /** Opens a stack of its own, with a button on the left that reads `closeLabel` and has the id `close`. */
    openModal(destination: Destination, closeLabel: string): Promise<void>;
    /** Pops a pushed screen, or closes the modal whose first screen this is. */
    close(componentId: string): Promise<void>;
    updateTopBar(componentId: string, topBar: TopBar): void;
    /** Zero removes the badge. */
    setBadge(tab: TabName, count: number): void;
    /** Android's back button on a modal's first screen arrives as the `close` button. */
    watch(componentId: string, events: ScreenEvents): Unsubscribe;
}
