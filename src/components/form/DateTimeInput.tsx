import {clockFormat} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import type {DatePickerProps} from '../../definitions/Views';
import {useInputStyles} from '../../hooks/forms/useInputStyles';
import {useServices} from '../../hooks/useServices';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const MODES = {
    date: {icon: 'calendar-blank-outline', prompt: 'Choose a date', stored: 'yyyy-MM-dd', shown: () => 'MMMM d, yyyy'},
    time: {icon: 'clock-outline', prompt: 'Choose a time', stored: 'HH:mm', shown: clockFormat},
} as const;

export interface DateTimeInputProps extends Pick<DatePickerProps, 'mode' | 'min' | 'max'> {
    label: string;
    /** YYYY-MM-DD or HH:mm. It stays text, so no time zone can shift it. */
    value: string | undefined;
    onChange(value: string): void;
    /** Where the picker opens while there is no value. Defaults to now. */
    startAt?: string;
    invalid?: boolean;
    /** How the value is shown, in luxon's tokens. */
    format?: string;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 8},
    value: {flex: 1},
});

export default function DateTimeInput({
    label,
    value,
    onChange,
    startAt,
    invalid,
    format,
    ...picker
}: DateTimeInputProps) {
    const inputStyles = useInputStyles();
    const {DatePicker} = useServices().platform.views;
    const [picking, setPicking] = useState(false);
    const {icon, prompt, stored, shown} = MODES[picker.mode];
    const wording = value ? DateTime.fromISO(value, {zone: 'utc'}).toFormat(format ?? shown()) : prompt;
    return (
        <>
            <Touchable
                aria-label={`${label}, ${wording}`}
                onPress={() => {
                    Keyboard.dismiss();
                    setPicking(true);
                }}
                style={[inputStyles.box, styles.row, invalid && inputStyles.invalid]}>
                <Text color={value ? 'text' : 'muted'} style={styles.value}>
                    {wording}
                </Text>
                <Icon name={icon} size={20} />
            </Touchable>
            {picking && (
                <DatePicker
                    {...picker}
                    title={label}
                    value={value || startAt || DateTime.now().toFormat(stored)}
                    onPick={picked => {
                        setPicking(false);
                        onChange(picked);
                    }}
                    onCancel={() => setPicking(false)}
                />
            )}
        </>
    );
}
