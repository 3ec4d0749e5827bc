import {useEffect, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {themedStyles} from '../hooks/theme/themedStyles';
import {GUTTER} from '../styles/tokens';
import IconButton from './IconButton';
import Popup, {type PopupProps} from './Popup';
import Text from './Text';

interface Props extends Omit<PopupProps, 'style'> {
    /** Stays in view while the content scrolls. */
    footer?: ReactNode;
}

const SLIDE = 80;

const useStyles = themedStyles(colors => ({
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

export default function Sheet({footer, children, ...popup}: Props) {
    const {visible, title, onClose} = popup;
    const styles = useStyles();
    const offset = useSharedValue(SLIDE);
    const slide = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));
    useEffect(() => offset.set(withTiming(visible ? 0 : SLIDE, {duration: 220})), [offset, visible]);
    return (
        <Popup {...popup} style={styles.overlay}>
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
        </Popup>
    );
}
