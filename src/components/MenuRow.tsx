import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from '../hooks/theme/useColors';
import Icon, {type IconName} from './Icon';
import Row, {type RowProps} from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface Props extends RowProps {
    onPress(): void;
    /** The present choice, shown before the chevron. */
    value?: string;
    /** Defaults to a chevron. Pass null for a row that acts at once. */
    accessory?: IconName | null;
    busy?: boolean;
    disabled?: boolean;
}

const styles = StyleSheet.create({
    value: {maxWidth: '45%'},
});

export default function MenuRow({
    onPress,
    value,
    accessory = 'chevron-right',
    busy,
    disabled,
    trailing,
    ...row
}: Props) {
    const colors = useColors();
    return (
        <Touchable
            aria-label={[row.title, row.subtitle, value].filter(Boolean).join(', ')}
            aria-busy={busy}
            disabled={disabled || busy}
            onPress={() => onPress()}>
            <Row
                {...row}
                trailing={
                    <>
                        {trailing}
                        {value ? (
                            <Text color="muted" numberOfLines={1} style={styles.value}>
                                {value}
                            </Text>
                        ) : null}
                        {busy && <ActivityIndicator color={colors.brand} aria-hidden />}
                        {!busy && accessory && <Icon name={accessory} size={20} color="muted" />}
                    </>
                }
            />
        </Touchable>
    );
}
