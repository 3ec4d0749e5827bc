import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../Text';

interface Props {
    label?: string;
    hint?: string;
    /** Replaces the hint. */
    error?: string;
    counter?: {length: number; limit: number};
    children: ReactNode;
}

const styles = StyleSheet.create({
    field: {gap: 6},
    heading: {flexDirection: 'row', alignItems: 'baseline', gap: 12},
    label: {flex: 1},
});

/** The label, hint and error around any input. */
export default function Field({label, hint, error, counter, children}: Props) {
    return (
        <View style={styles.field}>
            {label ? (
                <View style={styles.heading}>
                    <Text variant="secondaryBold" style={styles.label}>
                        {label}
                    </Text>
                    {counter && (
                        <Text variant="caption" color={counter.length > counter.limit ? 'danger' : 'muted'}>
                            {`${counter.length}/${counter.limit}`}
                        </Text>
                    )}
                </View>
            ) : null}
            {children}
            {error ? (
                <Text role="alert" aria-live="polite" variant="secondary" color="danger">
                    {error}
                </Text>
            ) : null}
            {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
        </View>
    );
}
