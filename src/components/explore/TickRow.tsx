import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTap} from '../../hooks/gestures/useTap';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface Props {
    label: string;
    ticked: boolean;
    disabled?: boolean;
    onPress(): void;
    /** The row is a control too, so it is rendered beside the checkbox instead of inside it. */
    children: ReactNode;
}

const useStyles = themedStyles(colors => ({
    line: {flexDirection: 'row'},
    tick: {
        marginRight: -6,
        paddingTop: 19,
        paddingLeft: GUTTER,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    row: {flex: 1},
}));

export default function TickRow({label, ticked, disabled, onPress, children}: Props) {
    const styles = useStyles();
    const tap = useTap(onPress);
    return (
        <View style={styles.line}>
            <Touchable
                role="checkbox"
                aria-label={label}
                aria-checked={ticked}
                disabled={disabled}
                style={styles.tick}
                {...tap}>
                <Icon
                    name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    size={24}
                    color={ticked ? 'brand' : 'outline'}
                />
            </Touchable>
            <View style={styles.row}>{children}</View>
        </View>
    );
}
