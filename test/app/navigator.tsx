import {compact, once} from 'es-toolkit';
import {Pressable, Text, View} from 'react-native';
import {createStore, useStore} from 'zustand';
import type {Navigator} from '../../src/definitions/Navigator';

/** One stack of screens and their top bars. A covered screen stays mounted, and hidden from queries. */
export function createTestNavigator(opensFirstTab: boolean) {
    const store = createStore(() => ({stack: [], tabs: [], badges: {}}));
    const screens = new Map();
    const watchers = new Set();
    let lastId = 0;

    const stack = () => store.getState().stack;
    const topId = () => stack().at(-1)?.id;
    const emit = (id, event, value) => [...watchers].forEach(each => each.id === id && each.events[event]?.(value));

    function entryOf({route, params}, left?) {
        const {Component, options} = screens.get(route)();
        return {id: `screen${++lastId}`, route, params, Component, topBar: {left, ...options.topBar}};
    }

    async function show(entries) {
        emit(topId(), 'onVisible', false);
        store.setState({stack: compact(entries)});
        emit(topId(), 'onVisible', true);
    }

    const navigator: Navigator = {
        register: (route, load) => screens.set(route, once(load)),
        onLaunch: listener => listener(),
        showAlone(destination) {
            store.setState({tabs: []});
            return show([entryOf(destination)]);
        },
        showTabs(tabs) {
            store.setState({tabs});
            return show([opensFirstTab && entryOf(tabs[0].root)]);
        },
        showInTab(name, destination) {
            const {root} = store.getState().tabs.find(tab => tab.name === name);
            return show([entryOf(root), destination && entryOf(destination)]);
        },
        push: (_, destination) => show([...stack(), entryOf(destination)]),
        openModal: (destination, label) => show([...stack(), entryOf(destination, {id: 'close', label})]),
        close: id => show(stack().filter(entry => entry.id !== id)),
        updateTopBar(id, topBar) {
            const update = entry => (entry.id === id ? {...entry, topBar: {...entry.topBar, ...topBar}} : entry);
            store.setState({stack: stack().map(update)});
        },
        setBadge: (tab, count) => store.setState(({badges}) => ({badges: {...badges, [tab]: count}})),
        watch(id, events) {
            const watcher = {id, events};
            watchers.add(watcher);
            if (id === topId()) {
                events.onVisible?.(true);
            }
            return () => watchers.delete(watcher);
        },
    };

    function Screens() {
        return useStore(store, state => state.stack).map(({id, params, Component, topBar}) => (
            <View key={id} aria-hidden={id !== topId()}>
                {!topBar.hidden && <Text role="heading">{topBar.title}</Text>}
                {compact([topBar.left, ...(topBar.right ?? [])]).map(button => (
                    <Pressable
                        key={button.id}
                        role="button"
                        aria-label={button.label}
                        disabled={button.disabled}
                        onPress={() => emit(id, 'onButton', button.id)}
                    />
                ))}
                <Component componentId={id} params={params} />
            </View>
        ));
    }

    return {
        navigator,
        Screens,
        /** The route and parameters of the screen in view, if any. */
        shown: () => stack().at(-1) && {route: stack().at(-1).route, params: stack().at(-1).params},
        showsTabs: () => store.getState().tabs.length > 0,
        badges: () => store.getState().badges,
        back: () => navigator.close(topId()),
    };
}
