import {addDays, PLAN_LIMITS, type MealTime} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import DateTimeInput from '../form/DateTimeInput';
import IconButton from '../IconButton';

interface Props {
    value: MealTime;
    /** Which of several times this is. Any of them can be removed. */
    number: number | undefined;
    today: string;
    invalid: boolean;
    onChange(value: MealTime): void;
    onRemove(): void;
}

const WIDTHS = {day: 150, time: 128};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', marginBottom: 6},
    inputs: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4},
    input: {flexGrow: 1, flexShrink: 1},
    remove: {marginRight: -10},
});

export default function TimeInputs({value, number, today, invalid, onChange, onRemove}: Props) {
    const {fontScale} = useWindowDimensions();
    const numbered = (label: string) => compact([label, number]).join(' ');
    return (
        <View style={styles.row}>
            <View style={styles.inputs}>
                <View style={[styles.input, {flexBasis: WIDTHS.day * fontScale}]}>
                    <DateTimeInput
                        mode="date"
                        label={numbered('Day')}
                        format="ccc, MMM d"
                        min={today}
                        max={addDays(today, PLAN_LIMITS.daysAhead - 1)}
                        value={value.date}
                        onChange={date => onChange({...value, date})}
                    />
                </View>
                <View style={[styles.input, {flexBasis: WIDTHS.time * fontScale}]}>
                    <DateTimeInput
                        mode="time"
                        label={numbered('Time')}
                        value={value.time}
                        onChange={time => onChange({...value, time})}
                        invalid={invalid}
                    />
                </View>
            </View>
            {number !== undefined && (
                <IconButton
                    icon="close"
                    color="muted"
                    label={numbered('Remove time')}
                    onPress={() => onRemove()}
                    style={styles.remove}
                />
            )}
        </View>
    );
}
