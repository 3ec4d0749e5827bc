import {once} from 'es-toolkit';
import type {Navigator, RegisteredScreen, ScreenEvents, TopBar} from '../../../src/definitions/Navigator';
import type {Destination, Route} from '../../../src/definitions/routes';
import {changeStackOf, useLayout, visibleScreen, type Layout, type MountedScreen} from './layout';

const loaders = new Map<Route, () => RegisteredScreen>();
const watchers = new Set<{id: string; events: ScreenEvents}>();
let mountCount = 0;

function unregistered(route: Route): RegisteredScreen {
    return {
        Component: () => <p className="unregistered">No screen is registered as {route}.</p>,
        options: {topBar: {title: route}},
    };
}

function mount({route, params}: Destination, topBar?: TopBar): MountedScreen {
    const screen = loaders.get(route)?.() ?? unregistered(route);
    return {...screen, id: `${route}#${++mountCount}`, params, topBar: {...screen.options.topBar, ...topBar}};
}

export function pressButton(screenId: string, buttonId: string): void {
    [...watchers].filter(({id}) => id === screenId).forEach(({events}) => events.onButton?.(buttonId));
}

export const navigator: Navigator = {
    register: (route, load) => loaders.set(route, once(load)),
    onLaunch: listener => queueMicrotask(listener),

    async showAlone(destination) {
        useLayout.setState({roots: [{screens: [mount(destination)]}], selectedTab: undefined, modals: []});
    },

    async showTabs(tabs) {
        const roots = tabs.map(tab => ({tab, screens: [mount(tab.root)]}));
        useLayout.setState({roots, selectedTab: tabs[0]?.name, modals: []});
    },

    async showInTab(name, destination) {
        const pushed = destination ? [mount(destination)] : [];
        useLayout.setState(({roots}) => ({
            roots: roots.map(({tab, screens}) => ({
                tab,
                screens: tab?.name === name ? [...screens.slice(0, 1), ...pushed] : screens,
            })),
            selectedTab: roots.find(({tab}) => tab?.name === name)?.tab?.name,
            modals: [],
        }));
    },

    push: async (fromId, destination) => changeStackOf(fromId, screens => [...screens, mount(destination)]),

    async openModal(destination, closeLabel) {
        const screen = mount(destination, {left: {id: 'close', label: closeLabel}});
        useLayout.setState(({modals}) => ({modals: [...modals, {screens: [screen]}]}));
    },

    close: async componentId => changeStackOf(componentId, screens => screens.filter(({id}) => id !== componentId)),

    updateTopBar(id, topBar) {
        changeStackOf(id, screens =>
            screens.map(screen => (screen.id === id ? {...screen, topBar: {...screen.topBar, ...topBar}} : screen)),
        );
    },

    setBadge: (tab, count) => useLayout.setState(({badges}) => ({badges: {...badges, [tab]: count}})),

    watch(id, events) {
        const watcher = {id, events};
        const isVisible = (layout: Layout) => visibleScreen(layout)?.id === id;
        watchers.add(watcher);
        const unsubscribe = useLayout.subscribe((layout, before) => {
            if (isVisible(layout) !== isVisible(before)) {
                events.onVisible?.(isVisible(layout));
            }
        });
        if (isVisible(useLayout.getState())) {
            events.onVisible?.(true);
        }
        return () => {
            watchers.delete(watcher);
            unsubscribe();
        };
    },
};
