import {Button as ElementsButton} from '@rneui/themed';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useAimedPress} from '../hooks/gestures/useAimedPress';
import {useColors} from '../hooks/theme/useColors';
import {GUTTER, RADIUS, TOUCH_TARGET} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import {touchStyle} from './Touchable';

const KINDS = {
    primary: {ink: 'onBrand', ground: 'brand'},
    tinted: {ink: 'brand', ground: 'tint'},
    danger: {ink: 'onBrand', ground: 'danger'},
    plain: {ink: 'brand', ground: null},
} as const;

const COMPACT_HEIGHT = 36;

interface Props {
    title: string;
    onPress(): void;
    kind?: keyof typeof KINDS;
    icon?: IconName;
    /** A small pill, for use inside a row. */
    compact?: boolean;
    /** Shows a spinner and ignores presses. */
    busy?: boolean;
    disabled?: boolean;
    /** What a screen reader says, when the title alone is not enough. */
    label?: string;
    style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
    full: {minHeight: 52, borderRadius: RADIUS, paddingHorizontal: GUTTER, gap: 8},
    compact: {
        minHeight: COMPACT_HEIGHT,
        marginVertical: (TOUCH_TARGET - COMPACT_HEIGHT) / 2,
        borderRadius: COMPACT_HEIGHT / 2,
        paddingHorizontal: 14,
        paddingVertical: 4,
        gap: 6,
    },
    title: {flexShrink: 1, textAlign: 'center'},
});

export default function Button({title, onPress, kind = 'primary', icon, compact, busy, disabled, label, style}: Props) {
    const colors = useColors();
    const press = useAimedPress({onPress: () => onPress()}, label ?? title);
    const {ink, ground} = KINDS[kind];
    const fill = {backgroundColor: ground ? colors[ground] : 'transparent'};
    return (
        <ElementsButton
            style={touchStyle({disabled})}
            android_ripple={null}
            aria-label={label ?? title}
            aria-busy={busy}
            {...press}
            loading={busy}
            loadingProps={{color: colors[ink], 'aria-hidden': true}}
            disabled={disabled}
            disabledStyle={fill}
            buttonStyle={[compact ? styles.compact : styles.full, fill]}
            containerStyle={style}>
            {icon && <Icon name={icon} size={compact ? 18 : 22} color={ink} />}
            <Text variant={compact ? 'secondaryBold' : 'rowTitle'} color={ink} style={styles.title}>
                {title}
            </Text>
        </ElementsButton>
    );
}
