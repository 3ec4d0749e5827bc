import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useScreen} from '../../hooks/navigation/useScreen';
import {useScreenVisible} from '../../hooks/navigation/useScreenVisible';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useServices} from '../../hooks/useServices';
import type {Banner} from '../../services/notices';
import {GUTTER, SHADOW} from '../../styles/tokens';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';

const useStyles = themedStyles(colors => ({
    banner: {
        position: 'absolute',
        left: 8,
        right: 8,
        marginTop: 8,
        flexDirection: 'row',
        borderRadius: 16,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.floating,
        boxShadow: SHADOW,
    },
    opener: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 14, paddingVertical: 12},
    words: {flex: 1},
    // High enough to clear a composer or a button at the foot of the screen.
    toastLane: {
        position: 'absolute',
        left: GUTTER,
        right: GUTTER,
        marginBottom: 76,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        maxWidth: 300,
        paddingHorizontal: 18,
        paddingVertical: 10,
        borderRadius: 20,
        backgroundColor: colors.text,
        boxShadow: SHADOW,
    },
    toastText: {textAlign: 'center'},
}));

/** Draws the banner and the toast in whichever screen is showing, so a toast outlives the modal that raised it. */
export default function NoticeHost() {
    const styles = useStyles();
    const {top, bottom} = useSafeAreaInsets();
    const screen = useScreen();
    const {notices} = useServices();
    const {banner, toast} = useStore(notices.store);

    async function open({onPress}: Banner) {
        notices.dismissBanner();
        if (await screen.mayLeave()) {
            onPress();
        }
    }

    if (!useScreenVisible()) {
        return null;
    }
    return (
        <>
            {banner && (
                <View style={[styles.banner, {top}]}>
                    <Touchable
                        aria-label={`${banner.title}: ${banner.body}`}
                        onPress={() => open(banner)}
                        style={styles.opener}>
                        <Icon name="bell-ring-outline" />
                        <View style={styles.words}>
                            <Text variant="bodyBold" numberOfLines={1}>
                                {banner.title}
                            </Text>
                            <Text variant="secondary" numberOfLines={2}>
                                {banner.body}
                            </Text>
                        </View>
                    </Touchable>
                    <IconButton icon="close" label="Dismiss" size={20} color="muted" onPress={notices.dismissBanner} />
                </View>
            )}
            {toast !== null && (
                <View style={[styles.toastLane, {bottom}]}>
                    <View role="status" style={styles.toast}>
                        <Text variant="secondary" color="background" style={styles.toastText}>
                            {toast}
                        </Text>
                    </View>
                </View>
            )}
        </>
    );
}
