import {textLength} from '@sevenish/contract';
import {useState} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {TextInput, type TextInputProps} from 'react-native';
import {useInputStyles} from '../../hooks/forms/useInputStyles';
import {useColors} from '../../hooks/theme/useColors';
import {LARGEST_FONT_SCALE} from '../../styles/typography';
import Field from './Field';

interface Props<V extends FieldValues> extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
    control: Control<V>;
    name: FieldPath<V>;
    label: string;
    hint?: string;
    /** A counter shows as the text nears this limit. Longer text is an error, and is never cut. */
    limit?: number;
}

const NEAR_LIMIT = 0.7;

export default function TextField<V extends FieldValues>({control, name, label, hint, limit, ...input}: Props<V>) {
    const styles = useInputStyles();
    const colors = useColors();
    const [focused, setFocused] = useState(false);
    const {field, fieldState} = useController({control, name});
    const value: string = field.value ?? '';
    const length = textLength(value.trim());
    const counter = limit && length >= NEAR_LIMIT * limit ? {length, limit} : undefined;
    return (
        <Field label={label} hint={hint} error={fieldState.error?.message} counter={counter}>
            <TextInput
                aria-label={label}
                placeholderTextColor={colors.muted}
                maxFontSizeMultiplier={LARGEST_FONT_SCALE}
                {...input}
                ref={field.ref}
                value={value}
                onChangeText={text => {
                    field.onChange(text);
                    input.onChangeText?.(text);
                }}
                onFocus={event => {
                    setFocused(true);
                    input.onFocus?.(event);
                }}
                onBlur={event => {
                    setFocused(false);
                    field.onBlur();
                    input.onBlur?.(event);
                }}
                style={[
                    styles.box,
                    styles.text,
                    input.multiline && styles.multiline,
                    focused && styles.focused,
                    fieldState.invalid && styles.invalid,
                ]}
            />
        </Field>
    );
}
