import {CLOSURES, describeClosure} from '@sevenish/contract';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {EditForm} from '../../entities/editForm';
import {GUTTER} from '../../styles/tokens';
import ChoiceRow from '../ChoiceRow';
import Field from '../form/Field';

const QUESTION = 'Is it still there?';

const styles = StyleSheet.create({
    rows: {marginHorizontal: -GUTTER},
});

export default function ClosureField() {
    const {field} = useController<EditForm, 'closure'>({name: 'closure'});
    return (
        <Field label={QUESTION}>
            <View role="radiogroup" aria-label={QUESTION} style={styles.rows}>
                {[null, ...CLOSURES].map(closure => (
                    <ChoiceRow
                        key={closure ?? 'none'}
                        role="radio"
                        title={describeClosure(closure)}
                        selected={field.value === closure}
                        onPress={() => field.onChange(closure)}
                    />
                ))}
            </View>
        </Field>
    );
}
