import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';

interface Props<V extends FieldValues> {
    control: Control<V>;
    name: FieldPath<V>;
    label: string;
    hint?: string;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 10},
    label: {flex: 1},
});

export default function CheckboxField<V extends FieldValues>({control, name, label, hint}: Props<V>) {
    const {field, fieldState} = useController({control, name});
    const checked = Boolean(field.value);
    const emptyColor = fieldState.invalid ? 'danger' : 'outline';
    return (
        <Field hint={hint} error={fieldState.error?.message}>
            <Touchable
                role="checkbox"
                aria-label={label}
                aria-checked={checked}
                onPress={() => field.onChange(!checked)}
                style={styles.row}>
                <Icon
                    name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    size={26}
                    color={checked ? 'brand' : emptyColor}
                />
                <Text style={styles.label}>{label}</Text>
            </Touchable>
        </Field>
    );
}
