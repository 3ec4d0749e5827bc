import {WEEKDAY_NAMES} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../entities/happeningDays';
import IconButton from '../IconButton';
import Text from '../Text';
import {MOST_TEXT_SCALE} from './Day';

interface Props {
    /** A month is given as its first day. */
    month: string;
    months: string[];
    onChange(month: string): void;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 5, paddingBottom: 6},
    centered: {flex: 1, textAlign: 'center'},
});

export default function MonthHeader({month, months, onChange}: Props) {
    function stepBy(step: number) {
        const target = months[months.indexOf(month) + step];
        return {disabled: !target, onPress: () => target && onChange(target)};
    }

    return (
        <>
            <View style={styles.row}>
                <IconButton icon="chevron-left" label="Previous month" {...stepBy(-1)} />
                <Text role="heading" variant="rowTitle" style={styles.centered}>
                    {formatDate(month, 'LLLL yyyy')}
                </Text>
                <IconButton icon="chevron-right" label="Next month" {...stepBy(1)} />
            </View>
            <View aria-hidden style={styles.row}>
                {WEEKDAY_NAMES.map(name => (
                    <Text key={name} variant="caption" maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.centered}>
                        {name.slice(0, 3)}
                    </Text>
                ))}
            </View>
        </>
    );
}
