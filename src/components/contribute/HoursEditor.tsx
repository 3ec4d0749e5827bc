import type {NewPlace} from '@sevenish/contract';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {hoursRowsOf, nextHoursSet, type HoursSet} from '../../entities/hoursSets';
import Button from '../Button';
import Field from '../form/Field';
import HoursSetFields from './HoursSetFields';

interface Props {
    control: Control<NewPlace>;
}

const styles = StyleSheet.create({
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
                <HoursSetFields
                    key={at}
                    label={`Hours ${at + 1}`}
                    set={set}
                    onChange={changes => change(set, changes)}
                    onRemove={() => keep(sets.filter(each => each !== set))}
                />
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
