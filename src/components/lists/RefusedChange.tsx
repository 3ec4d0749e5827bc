import {useStore} from 'zustand';
import {refusalTitle} from '../../entities/listWording';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import {useServices} from '../../hooks/useServices';
import Notice from '../Notice';

interface Props {
    /** Defaults to every list. */
    listId?: string;
}

/** The oldest change that the server refused. It stays until dismissed. Discarding a note asks first. */
export default function RefusedChange({listId}: Props) {
    const {lists} = useServices();
    const {confirm} = useDialogs();
    const refused = useStore(lists.changes, ({items}) =>
        items.find(change => change.refusal && (!listId || change.listId === listId)),
    );
    if (!refused) {
        return null;
    }

    const dismiss = async () => {
        const message = refused.kind === 'note' ? refused.note : '';
        const question = {title: 'Discard this note?', message, confirmTitle: 'Discard', destructive: true};
        if (!message || (await confirm(question))) {
            lists.dismiss(refused);
        }
    };
    return (
        <Notice
            tone="danger"
            icon="alert-circle-outline"
            title={refusalTitle(refused)}
            message={refused.refusal}
            action={{title: 'Dismiss', onPress: dismiss}}
        />
    );
}
