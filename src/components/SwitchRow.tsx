import {Switch} from '@rneui/themed';
import {Pressable, StyleSheet} from 'react-native';
import {useAimedPress} from '../hooks/gestures/useAimedPress';
import {themedStyles} from '../hooks/theme/themedStyles';
import {useColors} from '../hooks/theme/useColors';
import {FIXED_COLORS} from '../styles/tokens';
import Row, {type RowProps} from './Row';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
    value: boolean;
    onChange(value: boolean): void;
    disabled?: boolean;
}

const useStyles = themedStyles(colors => ({
    pressed: {backgroundColor: colors.background, opacity: 0.4},
    // By default, iOS aligns a switch to the top of its row.
    control: {alignSelf: 'center'},
}));

export default function SwitchRow({value, onChange, disabled, ...row}: Props) {
    const styles = useStyles();
    const colors = useColors();
    const press = useAimedPress({onPress: () => onChange(!value)});
    return (
        <Row
            {...row}
            trailing={
                <>
                    {/* The system's switch is smaller than a thumb, so the rest of its row flips it too. */}
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        disabled={disabled}
                        {...press}
                        style={({pressed}) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
                    />
                    <Switch
                        // A native switch ignores `aria-label`.
                        accessibilityLabel={row.title}
                        value={value}
                        onValueChange={onChange}
                        disabled={disabled}
                        color={FIXED_COLORS.white}
                        trackColor={{true: colors.brand, false: colors.outline}}
                        ios_backgroundColor={colors.outline}
                        style={styles.control}
                    />
                </>
            }
        />
    );
}
