import type {ListEntry, ListSummary, PlaceCard} from '@sevenish/contract';
import {useDialogs} from '../navigation/useDialogs';
import {useNavigation} from '../navigation/useNavigation';
import {cardKey} from '../places/usePlace';
import {useServices} from '../useServices';

interface KnownEntry {
    note: string;
    addedBy: {id: string} | null;
}

/** What can be done to an entry of a list, and by whom. */
export function useEntryActions() {
    const {lists, queries, session} = useServices();
    const navigation = useNavigation();
    const {confirm} = useDialogs();
    const myId = session.store.getState().user?.id ?? '';
    /** An entry that is known to exist, but isn't loaded, is always the person's own. */
    const isMine = (entry?: KnownEntry) => !entry || entry.addedBy?.id === myId;

    const losesNothing = (entry?: KnownEntry) => entry?.note === '' && isMine(entry);

    /** Asks first, unless the entry is known to be the person's own and to have no note. */
    async function confirmRemoval(name: string, entry: KnownEntry | undefined): Promise<boolean> {
        const ownLoss = entry ? 'Its note goes with it.' : 'Any note on it goes too.';
        const message = isMine(entry) ? ownLoss : 'Someone else added it. It goes for everyone, with any note.';
        return (
            losesNothing(entry) ||
            confirm({title: `Remove ${name}?`, message, confirmTitle: 'Remove', destructive: true})
        );
    }

    /** Passing the place's card lets the next screen work offline. */
    function handOver(place: PlaceCard): string {
        queries.setQueryData(cardKey(place.id), place);
        return place.id;
    }

    return {
        myId,
        isMine,
        mayRemove: (list: ListSummary | undefined, entry?: ListEntry) =>
            isMine(entry) || Boolean(list?.mine) || list?.kind === 'crew',
        confirmRemoval,

        async remove(listId: string, place: PlaceCard, entry: KnownEntry | undefined) {
            if (await confirmRemoval(place.name, entry)) {
                lists.change(listId, place, {kind: 'remove', confirmed: !losesNothing(entry)});
            }
        },

        editNote: (listId: string, place: PlaceCard) =>
            navigation.openModal('Lists/Note', {listId, placeId: handOver(place)}),
        chooseLists: (place: PlaceCard) => navigation.openViewer('Lists/Save', {placeId: handOver(place)}),
    };
}
