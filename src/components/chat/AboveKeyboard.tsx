import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView, KeyboardProvider} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface Props {
    children: ReactNode;
}

const styles = StyleSheet.create({
    fill: {flex: 1},
});

/** Fills the screen down to the keyboard, or to the home bar. The provider changes Android's insets, so it is only here. */
export default function AboveKeyboard({children}: Props) {
    const {bottom} = useSafeAreaInsets();
    return (
        <KeyboardProvider preload={false}>
            <KeyboardAvoidingView
                automaticOffset
                behavior="padding"
                keyboardVerticalOffset={-bottom}
                style={styles.fill}>
                <View style={[styles.fill, {paddingBottom: bottom}]}>{children}</View>
            </KeyboardAvoidingView>
        </KeyboardProvider>
    );
}
