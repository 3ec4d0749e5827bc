import type {PlaceCard} from '@sevenish/contract';
import {useRef} from 'react';
import {entryAfter} from '../../entities/listChanges';
import {cachedEntry} from '../../services/lists/listCache';
import {useServices} from '../useServices';
import {useEntryActions} from './useEntryActions';
import {useListChanges, useListIdsOf} from './useListChanges';

/** One tap puts a place in Saved places, and another takes it out. A place in other lists opens the choice of lists. */
export function useSaveToggle(place: PlaceCard) {
    const {lists, queries} = useServices();
    const {myId, remove, chooseLists} = useEntryActions();
    const listIds = useListIdsOf(place.id);
    const changes = useListChanges({listId: myId, placeId: place.id});
    const savedHere = useRef(false);

    function toggle() {
        if (listIds.length === 0) {
            savedHere.current = true;
            return lists.change(myId, place, {kind: 'add'});
        }
        const known = changes.reduce(entryAfter, cachedEntry(queries, myId, place.id));
        const entry = known ?? (savedHere.current ? {note: '', addedBy: {id: myId}} : undefined);
        return listIds.some(id => id !== myId) ? chooseLists(place) : remove(myId, place, entry);
    }

    return {saved: listIds.length > 0, toggle};
}
