import {addDays, PLAN_LIMITS, type PlanForm} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import DateTimeInput from '../form/DateTimeInput';
import Field from '../form/Field';

interface Props {
    control: Control<PlanForm>;
}

const styles = StyleSheet.create({
    inputs: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    day: {flexGrow: 3, flexBasis: 200},
    time: {flexGrow: 1, flexBasis: 125},
});

export default function WhenFields({control}: Props) {
    // A refusal of the time may be mended by another day.
    const day = useController({control, name: 'date', rules: {deps: ['time', 'closesMinutesBefore', 'restaurantIds']}});
    const time = useController({control, name: 'time', rules: {deps: ['closesMinutesBefore', 'restaurantIds']}});
    const error = day.fieldState.error ?? time.fieldState.error;
    const today = DateTime.now().toISODate();
    return (
        <Field label="When" error={error?.message}>
            <View style={styles.inputs}>
                <View style={styles.day}>
                    <DateTimeInput
                        mode="date"
                        label="Day"
                        min={today}
                        max={addDays(today, PLAN_LIMITS.daysAhead - 1)}
                        value={day.field.value}
                        onChange={day.field.onChange}
                    />
                </View>
                <View style={styles.time}>
                    <DateTimeInput
                        mode="time"
                        label="Time"
                        value={time.field.value}
                        onChange={time.field.onChange}
                        invalid={time.fieldState.invalid}
                    />
                </View>
            </View>
        </Field>
    );
}
