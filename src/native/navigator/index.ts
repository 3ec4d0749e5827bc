import {noop, once} from 'es-toolkit';
import {Keyboard} from 'react-native';
import {Navigation, type Layout, type LayoutComponent} from 'react-native-navigation';
import type {Navigator, RegisteredScreen, TabName, TopBar} from '../../definitions/Navigator';
import type {Destination, Route} from '../../definitions/routes';
import {createRepeatFilter} from '../../utils/repeats';
import {firstScreenOfModal, isFirstScreenOfModal, stackOfTab, TABS_ID} from './ids';
import {
    MODAL_OPTIONS,
    SHARED_OPTIONS,
    TABS_OPTIONS,
    toBadgeOptions,
    toOptions,
    toTabOptions,
    toTopBarOptions,
} from './options';
import {CLOSE_BUTTON, listenToScreens} from './screenEvents';

// A screen takes taps until the next has slid over it, so a double tap would open that one twice.
const DOUBLE_TAP_MS = 500;

export function createNavigator(): Navigator {
    const screens = new Map<Route, () => RegisteredScreen>();
    const badges = new Map<TabName, number>();
    const isDoubleTap = createRepeatFilter(DOUBLE_TAP_MS);
    let hasTabs = false;
    let modalsOpened = 0;
    let lastRoot = Promise.resolve();

    function toComponent({route, params}: Destination, topBar?: TopBar): LayoutComponent {
        const options = screens.get(route)?.().options;
        if (!options) {
            throw new Error(`No screen is registered as ${route}.`);
        }
        return {
            name: route,
            passProps: {params},
            options: toOptions({...options, topBar: {...options.topBar, ...topBar}}),
        };
    }

    function drawBadge(count: number, tab: TabName): void {
        if (hasTabs) {
            Navigation.mergeOptions(stackOfTab(tab), {bottomTab: toBadgeOptions(count)});
        }
    }

    async function replaceRoot(root: Layout): Promise<void> {
        hasTabs = false;
        // On iOS a new root empties the modals but doesn't dismiss them.
        await Navigation.dismissAllModals();
        hasTabs = Boolean(root.bottomTabs);
        await Navigation.setRoot({root});
        badges.forEach(drawBadge);
    }

    /** One at a time: on iOS the root that finishes drawing last stays, even if it was asked for first. */
    function showRoot(root: Layout): Promise<void> {
        lastRoot = lastRoot.catch(noop).then(() => replaceRoot(root));
        return lastRoot;
    }

    return {
        register(route, load) {
            const loadOnce = once(load);
            screens.set(route, loadOnce);
            Navigation.registerComponent(route, () => loadOnce().Component);
        },
        onLaunch(listener) {
            Navigation.events().registerAppLaunchedListener(() => {
                // On Android, the shared options and any unanswered command end with the activity.
                lastRoot = Promise.resolve();
                Navigation.setDefaultOptions(SHARED_OPTIONS);
                listener();
            });
        },
        showAlone: destination => showRoot({stack: {children: [{component: toComponent(destination)}]}}),
        showTabs(tabs) {
            const children = tabs.map(tab => ({
                stack: {
                    id: stackOfTab(tab.name),
                    children: [{component: toComponent(tab.root)}],
                    options: toTabOptions(tab),
                },
            }));
            return showRoot({bottomTabs: {id: TABS_ID, children, options: TABS_OPTIONS}});
        },
        async showInTab(tab, destination) {
            Keyboard.dismiss();
            await Navigation.dismissAllModals();
            // Select the tab first, because Android never answers a command to a stack that it has not yet shown.
            Navigation.mergeOptions(TABS_ID, {bottomTabs: {currentTabId: stackOfTab(tab)}});
            await Navigation.popToRoot(stackOfTab(tab));
            if (destination) {
                await Navigation.push(stackOfTab(tab), {component: toComponent(destination)});
            }
        },
        async push(fromId, destination) {
            if (!isDoubleTap(destination)) {
                // Android would leave the keyboard open over the next screen, still typing into this one.
                Keyboard.dismiss();
                await Navigation.push(fromId, {component: toComponent(destination)});
            }
        },
        async openModal(destination, closeLabel) {
            if (isDoubleTap(destination)) {
                return;
            }
            Keyboard.dismiss();
            const id = `modal${++modalsOpened}`;
            const component = {
                ...toComponent(destination, {left: {id: CLOSE_BUTTON, label: closeLabel}}),
                id: firstScreenOfModal(id),
            };
            await Navigation.showModal({stack: {id, children: [{component}], options: MODAL_OPTIONS}});
        },
        async close(componentId) {
            Keyboard.dismiss();
            await (isFirstScreenOfModal(componentId)
                ? Navigation.dismissModal(componentId)
                : Navigation.pop(componentId));
        },
        updateTopBar: (componentId, topBar) => Navigation.mergeOptions(componentId, {topBar: toTopBarOptions(topBar)}),
        setBadge(tab, count) {
            if (count !== (badges.get(tab) ?? 0)) {
                badges.set(tab, count);
                drawBadge(count, tab);
            }
        },
        watch: listenToScreens(),
    };
}
