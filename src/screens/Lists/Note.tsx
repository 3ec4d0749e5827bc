import {useState} from 'react';
import FormSubject from '../../components/contribute/FormSubject';
import NoteForm from '../../components/lists/NoteForm';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';
import {entryAfter} from '../../entities/listChanges';
import {useFreshQuery} from '../../hooks/forms/useFreshQuery';
import {useListChanges} from '../../hooks/lists/useListChanges';
import {useLists} from '../../hooks/lists/useLists';
import {NOT_STORED} from '../../hooks/lists/usePlaceLists';
import {usePlace} from '../../hooks/places/usePlace';
import {useServices} from '../../hooks/useServices';
import {cachedEntry} from '../../services/lists/listCache';

export const options: ScreenOptions = {topBar: {title: 'Note'}};

/** The form opens only once the current note has loaded, so that no note is overwritten unseen. */
export default function Note({listId, placeId}: ListsRoutes['Lists/Note']) {
    const {lists, queries} = useServices();
    const {card, error, refetch} = usePlace(placeId);
    const list = useLists().data?.find(({id}) => id === listId);
    const answer = useFreshQuery('listLists', {restaurantId: placeId}, NOT_STORED);
    const entry = useListChanges({listId, placeId}).reduce(entryAfter, cachedEntry(queries, listId, placeId));
    // A reload clears the error. The form must stay open through that, or the typed text would be lost.
    const [isKnown, setKnown] = useState(false);
    if (!isKnown && (answer.data ?? (answer.error && entry))) {
        setKnown(true);
    }
    const query = {
        data: isKnown ? card : undefined,
        error: card ? answer.error : error,
        refetch: () => Promise.all([answer.refetch(), refetch()]),
    };

    return (
        <QueryState query={query}>
            {place => (
                <NoteForm
                    list={list}
                    note={entry?.note ?? ''}
                    offlineMessage="Your note is sent when you reconnect."
                    onSave={note => lists.change(listId, place, {kind: 'note', note})}>
                    <FormSubject placeId={placeId} />
                </NoteForm>
            )}
        </QueryState>
    );
}
