import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Field from '../form/Field';

interface Props {
    label: string;
    chosen: number;
    limit: number;
    error: string | undefined;
    children: ReactNode;
}

const useStyles = themedStyles(colors => ({
    rows: {marginHorizontal: -GUTTER, borderTopWidth: 1, borderColor: colors.line},
}));

/** A form field made of rows that run from edge to edge. */
export default function ChoiceList({chosen, limit, children, ...field}: Props) {
    const styles = useStyles();
    return (
        <Field {...field} counter={{length: chosen, limit}}>
            <View role="group" aria-label={field.label} style={styles.rows}>
                {children}
            </View>
        </Field>
    );
}
