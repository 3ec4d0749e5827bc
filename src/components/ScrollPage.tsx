import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePullToRefresh} from '../hooks/gestures/usePullToRefresh';
import {GUTTER} from '../styles/tokens';

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
    ref?: Ref<ScrollView>;
    children: ReactNode;
    /** Adds the gutter, and space between the children. Rows bring their own. */
    padded?: boolean;
    onRefresh?(): Promise<unknown>;
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    padded: {paddingHorizontal: GUTTER, paddingTop: 20, gap: 20},
});

/** A screen's scrolling body, kept clear of the home bar and the keyboard. */
export default function ScrollPage({ref, children, padded, onRefresh, onScroll}: Props) {
    const {bottom} = useSafeAreaInsets();
    return (
        <ScrollView
            ref={ref}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            onScroll={onScroll}
            scrollEventThrottle={16}
            refreshControl={usePullToRefresh(onRefresh)}
            contentContainerStyle={[styles.content, padded && styles.padded, {paddingBottom: bottom + GUTTER}]}>
            {children}
        </ScrollView>
    );
}
