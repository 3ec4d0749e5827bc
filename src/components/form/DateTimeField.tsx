import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import DateTimeInput, {type DateTimeInputProps} from './DateTimeInput';
import Field from './Field';

interface Props<V extends FieldValues> extends Omit<DateTimeInputProps, 'value' | 'onChange' | 'invalid'> {
    control: Control<V>;
    name: FieldPath<V>;
    hint?: string;
}

export default function DateTimeField<V extends FieldValues>({control, name, hint, ...input}: Props<V>) {
    const {field, fieldState} = useController({control, name});
    return (
        <Field label={input.label} hint={hint} error={fieldState.error?.message}>
            <DateTimeInput {...input} value={field.value} onChange={field.onChange} invalid={fieldState.invalid} />
        </Field>
    );
}
