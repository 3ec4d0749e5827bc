import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {listIdsAfter, type ListChange} from '../../entities/listChanges';
import {useServices} from '../useServices';

/** The changes that the server doesn't have yet, oldest first: all of them, or one list's or one place's. */
export function useListChanges({listId, placeId}: {listId?: string; placeId?: string} = {}): ListChange[] {
    const isWanted = (change: ListChange) =>
        !change.refusal && (!listId || change.listId === listId) && (!placeId || change.place.id === placeId);
    return useStore(
        useServices().lists.changes,
        useShallow(({items}) => items.filter(isWanted)),
    );
}

/** The lists in which the person has put a place. It asks nothing of the server, so any row can use it. */
export function useListIdsOf(placeId: string): string[] {
    const listIds = useStore(
        useServices().lists.listed,
        useShallow(({listIdsOf}) => listIdsOf.get(placeId) ?? []),
    );
    return useListChanges({placeId}).reduce(listIdsAfter, listIds);
}
