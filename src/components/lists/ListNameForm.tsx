import {listFormSchema, MAX_LIST_NAME_LENGTH} from '@sevenish/contract';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';

interface Props {
    name?: string;
    hint?: string;
    submitTitle: string;
    onSubmit(values: {name: string}): Promise<unknown>;
}

export default function ListNameForm({name = '', hint, submitTitle, onSubmit}: Props) {
    const form = useSchemaForm({schema: listFormSchema, defaultValues: {name}, onSubmit});
    return (
        <FormScreen form={form} submitTitle={submitTitle}>
            <TextField
                control={form.control}
                name="name"
                label="Name"
                placeholder="Date nights"
                hint={hint}
                limit={MAX_LIST_NAME_LENGTH}
                autoFocus
                returnKeyType="done"
                onSubmitEditing={form.submit}
            />
        </FormScreen>
    );
}
