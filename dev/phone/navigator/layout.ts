import {create} from 'zustand';
import type {RegisteredScreen, Tab, TabName, TopBar} from '../../../src/definitions/Navigator';

export interface MountedScreen extends RegisteredScreen {
    id: string;
    params?: object;
    topBar: TopBar;
}

export interface Stack {
    tab?: Tab;
    screens: MountedScreen[];
}

export interface Layout {
    /** One stack for each tab, or a single one with no tab. */
    roots: Stack[];
    selectedTab?: TabName;
    modals: Stack[];
    badges: Partial<Record<TabName, number>>;
}

export const useLayout = create<Layout>(() => ({roots: [], modals: [], badges: {}}));

export function visibleScreen({roots, selectedTab, modals}: Layout): MountedScreen | undefined {
    return (modals.at(-1) ?? roots.find(({tab}) => tab?.name === selectedTab))?.screens.at(-1);
}

/** Replaces the screens of the stack that holds that screen. A modal left with none closes; a root keeps its first. */
export function changeStackOf(id: string, change: (screens: MountedScreen[]) => MountedScreen[]): void {
    const changed = (stack: Stack) =>
        stack.screens.some(screen => screen.id === id) ? {...stack, screens: change(stack.screens)} : stack;
    const hasScreens = (stack: Stack) => stack.screens.length > 0;
    useLayout.setState(({roots, modals}) => ({
        roots: roots.map(stack => [changed(stack)].find(hasScreens) ?? stack),
        modals: modals.map(changed).filter(hasScreens),
    }));
}
