import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Chip from './Chip';

interface Props<T> {
    label: string;
    role: 'radio' | 'checkbox';
    options: readonly {value: T; title: string; label?: string}[];
    selected: readonly T[];
    onPress(value: T): void;
    /** Follows the last chip. */
    children?: ReactNode;
}

const styles = StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});

export default function ChipGroup<T>({label, role, options, selected, onPress, children}: Props<T>) {
    return (
        <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
            {options.map(({value, ...words}, index) => (
                <Chip
                    key={index}
                    {...words}
                    role={role}
                    selected={selected.includes(value)}
                    onPress={() => onPress(value)}
                />
            ))}
            {children}
        </View>
    );
}
