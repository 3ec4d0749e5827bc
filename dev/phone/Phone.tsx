import {useSyncExternalStore} from 'react';
import {Appearance} from 'react-native';
import {PALETTES} from '../../src/styles/tokens';
import {useLayout, visibleScreen} from './navigator/layout';
import ScreenFrame from './navigator/ScreenFrame';
import TabBar from './navigator/TabBar';
import {SignInSheet} from './signIn';
import StatusBar from './StatusBar';

// react-native-web's useColorScheme subscribes anew at each render, and misses a change that comes during one.
const watchTheme = (listener: () => void) => Appearance.addChangeListener(listener).remove;

/** All that a phone draws: the mounted screens, the navigator's bars and the system's. */
export default function Phone() {
    const palette = PALETTES[useSyncExternalStore(watchTheme, Appearance.getColorScheme) === 'dark' ? 'dark' : 'light'];
    const variables = Object.entries(palette).map(([name, color]) => `--${name}: ${color};`);
    const layout = useLayout();
    const visible = visibleScreen(layout);
    const screens = [...layout.roots, ...layout.modals].flatMap(stack =>
        stack.screens.map((screen, depth) => ({
            screen,
            pushed: depth > 0,
            aboveTabs: Boolean(stack.tab) && !screen.options.hidesTabs,
        })),
    );
    return (
        <>
            <style>{`:root {${variables.join('')}}`}</style>
            {screens.map(({screen, pushed, aboveTabs}) => (
                <div key={screen.id} className={aboveTabs ? 'above-tabs' : undefined}>
                    <ScreenFrame screen={screen} pushed={pushed} visible={screen === visible} />
                </div>
            ))}
            {screens.some(({screen, aboveTabs}) => screen === visible && aboveTabs) && <TabBar />}
            <SignInSheet />
            <StatusBar light={visible?.options.lightStatusBar} />
        </>
    );
}
