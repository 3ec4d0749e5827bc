import {listNoteFormSchema, MAX_LIST_NOTE_LENGTH, type ListSummary} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {isShared} from '../../entities/listWording';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';

interface Props {
    list: ListSummary | undefined;
    note: string;
    offlineMessage?: string;
    onSave(note: string): unknown;
    /** What the note is about. */
    children: ReactNode;
}

export default function NoteForm({list, note, offlineMessage, onSave, children}: Props) {
    const navigation = useNavigation();
    const form = useSchemaForm({
        schema: listNoteFormSchema,
        defaultValues: {note},
        async onSubmit(values) {
            await onSave(values.note ?? '');
            await navigation.close();
        },
    });
    return (
        <FormScreen form={form} submitTitle="Save note" offlineMessage={offlineMessage}>
            {children}
            <TextField
                control={form.control}
                name="note"
                label="Your note"
                placeholder="What to order, who told you about it…"
                hint={
                    list && (isShared(list) ? `Everyone in ${list.name} sees it.` : `Only you see it, in ${list.name}.`)
                }
                limit={MAX_LIST_NOTE_LENGTH}
                multiline
                autoFocus
            />
        </FormScreen>
    );
}
