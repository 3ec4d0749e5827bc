import {useMemo, useState, type ReactNode} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {PanelStop, PanelTops} from '../../entities/panelStops';
import {usePanelDrag} from '../../hooks/explore/usePanelDrag';
import {useTap} from '../../hooks/gestures/useTap';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER, SHADOW} from '../../styles/tokens';
import Touchable from '../Touchable';
import {PanelContext} from './PanelScrollView';

interface Props {
    screenHeight: number;
    tops: PanelTops;
    stop: PanelStop;
    onStop(stop: PanelStop): void;
    /** Floats above the panel's right corner, until the panel rises over it. */
    rider: ReactNode;
    header: ReactNode;
    onHeaderLayout(event: LayoutChangeEvent): void;
    children: ReactNode;
}

/** Tapping the handle cycles through the stops, for people who can't drag. */
const HANDLE = {
    low: {label: 'Show the list', next: 'middle'},
    middle: {label: 'Expand the list', next: 'high'},
    high: {label: 'Show the map', next: 'low'},
} as const;

const useStyles = themedStyles(colors => ({
    panel: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        borderTopLeftRadius: 20,
        borderTopRightRadius: 20,
        backgroundColor: colors.background,
        boxShadow: SHADOW,
    },
    rider: {position: 'absolute', right: GUTTER, bottom: 0, pointerEvents: 'box-none'},
    header: {paddingTop: 10},
    handle: {position: 'absolute', top: 0, alignSelf: 'center', width: 88, alignItems: 'center', paddingTop: 8},
    grip: {width: 38, height: 5, borderRadius: 3, backgroundColor: colors.outline, opacity: 0.5},
    body: {flex: 1, overflow: 'hidden'},
}));

export default function Panel({screenHeight, tops, stop, onStop, rider, header, onHeaderLayout, children}: Props) {
    const styles = useStyles();
    const [listAtTop, onListAtTop] = useState(true);
    const {top, headerDrag, listDrag} = usePanelDrag({tops, stop, onStop, listAtTop});
    const list = useMemo(() => ({listDrag, onListAtTop}), [listDrag]);
    const tap = useTap(() => onStop(HANDLE[stop].next));

    // At rest the panel fits the screen, so its last row is reachable. While moving, a fixed height avoids layout.
    const placement = useAnimatedStyle(() => ({
        height: screenHeight - (top.get() === tops[stop] ? tops[stop] : tops.high),
        transform: [{translateY: top.get()}],
    }));
    const ride = useAnimatedStyle(() => ({transform: [{translateY: Math.max(top.get(), tops.middle) - screenHeight}]}));

    return (
        <>
            <Animated.View style={[styles.rider, ride]}>{rider}</Animated.View>
            <Animated.View role="region" aria-label="Results" style={[styles.panel, placement]}>
                <GestureDetector gesture={headerDrag}>
                    <View style={styles.header} onLayout={onHeaderLayout}>
                        {header}
                        <Touchable toggles aria-label={HANDLE[stop].label} style={styles.handle} {...tap}>
                            <View style={styles.grip} />
                        </Touchable>
                    </View>
                </GestureDetector>
                <GestureDetector gesture={listDrag}>
                    <View style={styles.body}>
                        <PanelContext value={list}>{children}</PanelContext>
                    </View>
                </GestureDetector>
            </Animated.View>
        </>
    );
}
