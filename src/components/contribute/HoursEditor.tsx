import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {nextHoursSet, problemWith, type HoursSet} from '../../entities/hoursSets';
import type {NewPlaceForm} from '../../entities/newPlaceForm';
import Button from '../Button';
import Field from '../form/Field';
import HoursSetFields from './HoursSetFields';

interface Props {
    label: string;
}

const styles = StyleSheet.create({
    add: {alignSelf: 'flex-start'},
});

export default function HoursEditor({label}: Props) {
    const {field, fieldState} = useController<NewPlaceForm, 'hours'>({name: 'hours'});
    const {value: sets, onChange: keep} = field;
    const problem = fieldState.invalid ? problemWith(sets) : undefined;

    const change = (set: HoursSet, changes: Partial<HoursSet>) =>
        keep(sets.map(each => (each === set ? {...set, ...changes} : each)));

    return (
        <Field
            label={label}
            hint={sets.length > 0 ? 'Closing times can be after midnight.' : undefined}
            error={problem ? undefined : fieldState.error?.message}>
            {sets.map((set, at) => (
                <HoursSetFields
                    key={at}
                    label={`Hours ${at + 1}`}
                    set={set}
                    error={problem?.at === at ? problem.message : undefined}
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
