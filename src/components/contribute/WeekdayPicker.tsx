import {WEEKDAY_NAMES} from '@sevenish/contract';
import {xor} from 'es-toolkit';
import {View} from 'react-native';
import {useCramped} from '../../hooks/layout/useCramped';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {RADIUS} from '../../styles/tokens';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    weekdays: number[];
    onChange(weekdays: number[]): void;
}

const WIDTH_FOR_ONE_ROW = 370;

const useStyles = themedStyles(colors => ({
    week: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
    day: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 4,
        borderRadius: RADIUS,
        backgroundColor: colors.raised,
    },
    inTwoRows: {flexGrow: 0, flexBasis: '23.9%'},
    chosen: {backgroundColor: colors.brand},
}));

export default function WeekdayPicker({weekdays, onChange}: Props) {
    const styles = useStyles();
    const isNarrow = useCramped(WIDTH_FOR_ONE_ROW);
    return (
        <View role="group" aria-label="Days" style={styles.week}>
            {WEEKDAY_NAMES.map((name, weekday) => {
                const chosen = weekdays.includes(weekday);
                return (
                    <Touchable
                        key={name}
                        role="checkbox"
                        aria-label={name}
                        aria-checked={chosen}
                        onPress={() => onChange(xor(weekdays, [weekday]))}
                        style={[styles.day, isNarrow && styles.inTwoRows, chosen && styles.chosen]}>
                        <Text variant={chosen ? 'secondaryBold' : 'secondary'} color={chosen ? 'onBrand' : 'text'}>
                            {name.slice(0, 3)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
