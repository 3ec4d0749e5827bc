import {Overlay} from '@rneui/themed';
import {useEffect, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {useBackdrop} from '../hooks/gestures/useBackdrop';
import {themedStyles} from '../hooks/theme/themedStyles';
import {GUTTER} from '../styles/tokens';
import AfterClosing from './AfterClosing';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
    visible: boolean;
    title: string;
    /** The person asks to close it. */
    onClose(): void;
    /** It has left the screen, so another sheet, a modal or a system picker can open. */
    onClosed?(): void;
    /** Stays in view while the content scrolls. */
    footer?: ReactNode;
    children: ReactNode;
}

const SLIDE = 80;

const useStyles = themedStyles(colors => ({
    backdrop: {backgroundColor: colors.scrim},
    overlay: {
        width: '100%',
        maxHeight: '88%',
        marginTop: 'auto',
        padding: 0,
        backgroundColor: 'transparent',
        shadowColor: 'transparent',
    },
    asTallAsContent: {flex: -1},
    homeBar: {minHeight: GUTTER},
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: 20,
        borderTopRightRadius: 20,
        backgroundColor: colors.floating,
    },
    header: {flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 8},
    title: {flex: 1},
    footer: {paddingHorizontal: GUTTER, paddingTop: 12, borderTopWidth: 1, borderColor: colors.line},
}));

/** Built on Overlay, which makes room for the keyboard where BottomSheet does not. */
export default function Sheet({visible, title, onClose, onClosed, footer, children}: Props) {
    const styles = useStyles();
    const backdrop = useBackdrop(onClose);
    const offset = useSharedValue(SLIDE);
    const slide = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));
    useEffect(() => offset.set(withTiming(visible ? 0 : SLIDE, {duration: 220})), [offset, visible]);
    return (
        <Overlay
            isVisible={visible}
            aria-label={title}
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            {...backdrop}
            backdropStyle={styles.backdrop}
            overlayStyle={styles.overlay}>
            {/* A sheet covers the tab bar too, so its insets are not the screen's. */}
            <SafeAreaProvider style={styles.asTallAsContent}>
                <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slide]}>
                    <View style={styles.header}>
                        <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                            {title}
                        </Text>
                        <IconButton icon="close" label="Close" color="muted" onPress={() => onClose()} />
                    </View>
                    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                        {children}
                    </ScrollView>
                    {footer && <View style={styles.footer}>{footer}</View>}
                    <SafeAreaView edges={['bottom']} style={styles.homeBar} />
                </Animated.View>
            </SafeAreaProvider>
            <AfterClosing run={onClosed} />
        </Overlay>
    );
}
