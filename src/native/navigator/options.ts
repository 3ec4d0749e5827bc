import {
    OptionsModalPresentationStyle,
    type Options,
    type OptionsBottomTab,
    type OptionsTopBar,
    type OptionsTopBarButton,
} from 'react-native-navigation';
import type {BarButton, ScreenOptions, Tab, TopBar} from '../../definitions/Navigator';
import {FONTS, PALETTES, type Palette} from '../../styles/tokens';
import {BAR_ICONS} from './barIcons';

const LARGEST_BADGE = 99;
const CLEAR = '00';

const themed = (token: keyof Palette, alpha = '') => ({
    light: PALETTES.light[token] + alpha,
    dark: PALETTES.dark[token] + alpha,
});

export const SHARED_OPTIONS: Options = {
    layout: {
        orientation: ['portrait'],
        backgroundColor: themed('background'),
        componentBackgroundColor: themed('background'),
    },
    window: {backgroundColor: themed('background')},
    // With no style given, iOS follows the theme, and Android picks the icons that suit this colour.
    statusBar: {backgroundColor: themed('background')},
    navigationBar: {backgroundColor: themed('background')},
    topBar: {
        background: {color: themed('background')},
        title: {color: themed('text'), fontFamily: FONTS.bold, fontSize: 17},
        backButton: {color: themed('brand'), displayMode: 'minimal'},
        borderColor: themed('line'),
        borderHeight: 1,
        elevation: 0,
    },
    bottomTabs: {
        backgroundColor: themed('background'),
        // From iOS 26 screens would run on under the bar, and hide the lowered results panel behind it.
        drawBehind: false,
        titleDisplayMode: 'alwaysShow',
        tabsAttachMode: 'onSwitchToTab',
    },
    bottomTab: {
        iconColor: themed('muted'),
        textColor: themed('muted'),
        selectedIconColor: themed('brand'),
        selectedTextColor: themed('brand'),
        fontFamily: FONTS.bold,
    },
};

/** Android's back button leads to the first tab before it leaves the app. */
export const TABS_OPTIONS: Options = {hardwareBackButton: {bottomTabsOnPress: 'first'}};

export const MODAL_OPTIONS: Options = {
    // Under iOS's default card style, the covered screen gets no appear or disappear events.
    modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
    // The screen is asked first, since it may hold typed text.
    hardwareBackButton: {dismissModalOnPress: false},
};

function toButtonOptions({id, label, icon, disabled}: BarButton): OptionsTopBarButton {
    return {
        id,
        ...(icon ? {icon: BAR_ICONS[icon]} : {text: label}),
        accessibilityLabel: label,
        enabled: !disabled,
        color: themed('brand'),
        disabledColor: themed('muted'),
        fontFamily: FONTS.bold,
        fontSize: 16,
        allCaps: false,
        showAsAction: 'always',
    };
}

/** Sets only the options that were given, so that merging leaves the rest unchanged. */
export function toTopBarOptions({title, hidden, left, right}: TopBar): OptionsTopBar {
    return {
        ...(title !== undefined && {title: {text: title}}),
        ...(hidden !== undefined && {visible: !hidden, drawBehind: hidden}),
        ...(left && {leftButtons: [toButtonOptions(left)]}),
        // The library lays these out from the edge inwards.
        ...(right && {rightButtons: right.map(toButtonOptions).reverse()}),
    };
}

export function toOptions({topBar, hidesTabs, lightStatusBar}: ScreenOptions): Options {
    return {
        topBar: toTopBarOptions(topBar),
        statusBar: {
            ...(topBar.hidden && {drawBehind: true, backgroundColor: themed('background', CLEAR)}),
            ...(lightStatusBar && {style: 'light'}),
        },
        // With the tab bar hidden, Android would pad both the tabs and the screen for its navigation bar.
        // Drawn behind that bar, the screen is padded once, by its own safe area, as on iOS.
        ...(hidesTabs && {bottomTabs: {visible: false}, navigationBar: {drawBehind: true}}),
    };
}

export function toBadgeOptions(count: number): OptionsBottomTab {
    return {
        badge: count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : String(count || ''),
        // The digits are always white, which would be unreadable on the dark theme's pale red.
        badgeColor: PALETTES.light.danger,
    };
}

export function toTabOptions({name, icon}: Tab): Options {
    return {bottomTab: {text: name, icon: BAR_ICONS[icon], popToRoot: true}};
}
