import {listFormSchema, Refusal, SAVED_LIST_NAME} from '@sevenish/contract';
import {string} from 'yup';
import {Unreadable, type Takeout} from '../../entities/takeout';
import {readPasted} from '../../factories/takeout/readPasted';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';

interface Props {
    onRead(takeout: Takeout): void;
}

const schema = listFormSchema.shape({lines: string().trim().required('Paste or type at least one name.')});

export default function PasteForm({onRead}: Props) {
    const form = useSchemaForm({
        schema,
        defaultValues: {lines: '', name: SAVED_LIST_NAME},
        async onSubmit({name, lines}) {
            try {
                onRead(readPasted(name, lines));
            } catch (error) {
                throw error instanceof Unreadable ? Refusal.ofField('lines', error.message) : error;
            }
        },
    });
    return (
        <FormScreen form={form} submitTitle="Continue">
            <TextField
                control={form.control}
                name="lines"
                label="Places"
                hint="One name on each line."
                multiline
                autoFocus
                autoCorrect={false}
            />
            <TextField control={form.control} name="name" label="List" hint="One of your lists, or a new name." />
        </FormScreen>
    );
}
