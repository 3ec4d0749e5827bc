import EmptyState from '../../components/EmptyState';
import NoteForm from '../../components/lists/NoteForm';
import QueryState from '../../components/QueryState';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useListNames} from '../../hooks/lists/useListNames';
import {useList} from '../../hooks/lists/useLists';

export const options: ScreenOptions = {topBar: {title: 'Note'}};

/** Opens over the list of names that weren't found, and reads its entry from that list's loaded pages. */
export default function NameNote({listId: id, entryId, q}: ListsRoutes['Lists/NameNote']) {
    const list = useList(id);
    const names = useListNames(id, q);
    const edit = useApiMutation('editListName', {invalidates: ['listListNames']});
    const entry = names.data?.find(each => each.entryId === entryId);
    return (
        <QueryState query={names}>
            {() =>
                entry ? (
                    <NoteForm list={list} note={entry.note} onSave={note => edit.mutateAsync({id, entryId, note})}>
                        <Text variant="rowTitle">{entry.name}</Text>
                    </NoteForm>
                ) : (
                    <EmptyState icon="map-marker-question-outline" title="This name was removed from the list" />
                )
            }
        </QueryState>
    );
}
