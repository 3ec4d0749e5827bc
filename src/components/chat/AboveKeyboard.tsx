import type {ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView, KeyboardProvider} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface Props {
    children: ReactNode;
}

const styles = StyleSheet.create({
    fill: {flex: 1},
});

/** Fills the screen down to the keyboard, or to the home bar. */
export default function AboveKeyboard({children}: Props) {
    const {bottom} = useSafeAreaInsets();
    const content = <View style={[styles.fill, {paddingBottom: bottom}]}>{children}</View>;

    // Android's navigator already ends each screen at the keyboard, and KeyboardProvider's insets would stay.
    if (Platform.OS === 'android') {
        return content;
    }
    return (
        <KeyboardProvider preload={false}>
            <KeyboardAvoidingView
                automaticOffset
                behavior="padding"
                keyboardVerticalOffset={-bottom}
                style={styles.fill}>
                {content}
            </KeyboardAvoidingView>
        </KeyboardProvider>
    );
}
