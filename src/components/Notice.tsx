import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/theme/useColors';
import {GUTTER, RADIUS} from '../styles/tokens';
import {TONES, type Tone} from '../styles/tones';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    message?: string;
    /** A bold word or two before the message. */
    title?: string;
    icon?: IconName;
    tone?: Tone;
    action?: {title: string; onPress(): void};
    /** For use inside a padded page. Otherwise the strip runs from edge to edge. */
    rounded?: boolean;
}

const styles = StyleSheet.create({
    strip: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER},
    rounded: {borderRadius: RADIUS, paddingHorizontal: 12, paddingVertical: 4},
    words: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingVertical: 8},
    message: {flexShrink: 1},
    action: {justifyContent: 'center', alignItems: 'flex-end', maxWidth: '40%'},
    actionTitle: {textDecorationLine: 'underline'},
});

export default function Notice({message, title, icon, tone = 'notice', action, rounded}: Props) {
    const colors = useColors();
    const {ink, ground} = TONES[tone];
    return (
        <View style={[styles.strip, rounded && styles.rounded, {backgroundColor: colors[ground]}]}>
            {icon && <Icon name={icon} size={18} color={ink} />}
            <View accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.words}>
                {title ? (
                    <Text variant="secondaryBold" color={ink}>
                        {title}
                    </Text>
                ) : null}
                {message ? (
                    <Text variant="secondary" color={ink} style={styles.message}>
                        {message}
                    </Text>
                ) : null}
            </View>
            {action && (
                <Touchable onPress={() => action.onPress()} style={styles.action}>
                    <Text variant="secondaryBold" color={ink} style={styles.actionTitle}>
                        {action.title}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
