import {useFormContext} from 'react-hook-form';
import type {TextInputProps} from 'react-native';
import type {NewPlaceForm} from '../../entities/newPlaceForm';
import TextField from '../form/TextField';

type Props = Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'>;

export default function NameField(props: Props) {
    return (
        <TextField
            control={useFormContext<NewPlaceForm>().control}
            name="name"
            label="Name"
            placeholder="As it’s written on the door"
            autoCapitalize="words"
            autoCorrect={false}
            {...props}
        />
    );
}
