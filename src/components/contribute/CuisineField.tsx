import {CUISINE_LABELS, CUISINES, PLACE_LIMITS} from '@sevenish/contract';
import {xor} from 'es-toolkit';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {NewPlaceForm} from '../../entities/newPlaceForm';
import {useInputStyles} from '../../hooks/forms/useInputStyles';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import Field from '../form/Field';
import Icon from '../Icon';
import Sheet from '../Sheet';
import Text from '../Text';
import Touchable from '../Touchable';

const OPTIONS = CUISINES.map(value => ({value, title: CUISINE_LABELS[value]}));

const styles = StyleSheet.create({
    opener: {flexDirection: 'row', alignItems: 'center', gap: 8},
    chosen: {flex: 1},
    choices: {paddingHorizontal: GUTTER, paddingBottom: 12},
});

export default function CuisineField() {
    const inputStyles = useInputStyles();
    const [choosing, setChoosing] = useState(false);
    const {field, fieldState} = useController<NewPlaceForm, 'cuisines'>({name: 'cuisines'});
    const chosen = field.value.map(cuisine => CUISINE_LABELS[cuisine]).join(', ');
    const prompt = `Choose up to ${PLACE_LIMITS.cuisines}`;
    const close = () => setChoosing(false);

    return (
        <Field label="Cuisine" error={fieldState.error?.message}>
            <Touchable
                aria-label={`Cuisine, ${chosen || prompt}`}
                onPress={() => {
                    Keyboard.dismiss();
                    setChoosing(true);
                }}
                style={[inputStyles.box, styles.opener, fieldState.invalid && inputStyles.invalid]}>
                <Text color={chosen ? 'text' : 'muted'} style={styles.chosen}>
                    {chosen || prompt}
                </Text>
                <Icon name="chevron-down" size={20} />
            </Touchable>
            <Sheet
                visible={choosing}
                title={`${prompt} cuisines`}
                onClose={close}
                footer={<Button title="Done" onPress={close} />}>
                <View style={styles.choices}>
                    <ChipGroup
                        role="checkbox"
                        label="Cuisines"
                        options={OPTIONS}
                        selected={field.value}
                        onPress={cuisine => field.onChange(xor(field.value, [cuisine]))}
                    />
                </View>
            </Sheet>
        </Field>
    );
}
