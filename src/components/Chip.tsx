import {View} from 'react-native';
import {themedStyles} from '../hooks/theme/themedStyles';
import {SHADOW} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    title: string;
    onPress(): void;
    selected?: boolean;
    /** A checkbox when `selected` is given, and otherwise a button. */
    role?: 'button' | 'checkbox' | 'radio';
    icon?: IconName;
    /** Ends in a cross, since pressing it takes it away. */
    removable?: boolean;
    /** Casts a shadow, for use over the map. */
    floating?: boolean;
    disabled?: boolean;
    label?: string;
}

const useStyles = themedStyles(colors => ({
    target: {justifyContent: 'center', maxWidth: '100%'},
    pill: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        paddingHorizontal: 14,
        borderRadius: 18,
        backgroundColor: colors.chip,
    },
    floating: {backgroundColor: colors.floating, boxShadow: SHADOW},
    selected: {backgroundColor: colors.brand},
    title: {flexShrink: 1},
}));

export default function Chip({title, onPress, selected, icon, removable, floating, disabled, label, ...props}: Props) {
    const styles = useStyles();
    const role = props.role ?? (selected === undefined ? 'button' : 'checkbox');
    const shownIcon = icon ?? (selected && !removable ? 'check' : undefined);
    return (
        <Touchable
            role={role}
            aria-label={label ?? title}
            aria-checked={role === 'button' ? undefined : Boolean(selected)}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.target}>
            <View style={[styles.pill, floating && styles.floating, selected && styles.selected]}>
                {shownIcon && <Icon name={shownIcon} size={16} color={selected ? 'onBrand' : 'brand'} />}
                <Text variant="secondaryBold" color={selected ? 'onBrand' : 'text'} style={styles.title}>
                    {title}
                </Text>
                {removable && <Icon name="close" size={16} color={selected ? 'onBrand' : 'brand'} />}
            </View>
        </Touchable>
    );
}
