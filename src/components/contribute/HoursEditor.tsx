import type {NewPlace} from '@sevenish/contract';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {hoursRowsOf, nextHoursSet, type HoursSet} from '../../entities/hoursSets';
import Button from '../Button';
import DateTimeInput from '../form/DateTimeInput';
import Field from '../form/Field';
import IconButton from '../IconButton';
import WeekdayPicker from './WeekdayPicker';

interface Props {
    control: Control<NewPlace>;
}

const styles = StyleSheet.create({
    set: {gap: 8, marginBottom: 10},
    row: {flexDirection: 'row', alignItems: 'center'},
    times: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    time: {flexGrow: 1, flexBasis: 130},
    add: {alignSelf: 'flex-start'},
});

export default function HoursEditor({control}: Props) {
    const {field, fieldState} = useController({control, name: 'hours'});
    const [sets, setSets] = useState<HoursSet[]>([]);

    function keep(changed: HoursSet[]) {
        setSets(changed);
        field.onChange(hoursRowsOf(changed));
    }

    const change = (set: HoursSet, changes: Partial<HoursSet>) =>
        keep(sets.map(each => (each === set ? {...set, ...changes} : each)));

    return (
        <Field
            label="Opening hours (optional)"
            hint={sets.length > 0 ? 'A closing time before the opening time means after midnight.' : undefined}
            error={fieldState.error?.message}>
            {sets.map((set, at) => (
                <View key={at} role="group" aria-label={`Hours ${at + 1}`} style={styles.set}>
                    <WeekdayPicker weekdays={set.weekdays} onChange={weekdays => change(set, {weekdays})} />
                    <View style={styles.row}>
                        <View style={styles.times}>
                            <View style={styles.time}>
                                <DateTimeInput
                                    mode="time"
                                    label="Opens"
                                    value={set.opens}
                                    onChange={opens => change(set, {opens})}
                                />
                            </View>
                            <View style={styles.time}>
                                <DateTimeInput
                                    mode="time"
                                    label="Closes"
                                    value={set.closes}
                                    onChange={closes => change(set, {closes})}
                                />
                            </View>
                        </View>
                        <IconButton
                            icon="trash-can-outline"
                            label="Remove these hours"
                            color="muted"
                            onPress={() => keep(sets.filter(each => each !== set))}
                        />
                    </View>
                </View>
            ))}
            <Button
                compact
                kind="tinted"
                icon="plus"
                title={sets.length > 0 ? 'Add more hours' : 'Add hours'}
                onPress={() => keep([...sets, nextHoursSet(sets)])}
                style={styles.add}
            />
        </Field>
    );
}
