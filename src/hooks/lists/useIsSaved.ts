import {useCallback} from 'react';
import {useStore} from 'zustand';
import {listIdsAfter} from '../../entities/listChanges';
import {useServices} from '../useServices';
import {useListChanges} from './useListChanges';

/** Returns a function that says whether the person has put a place in any list. */
export function useIsSaved(): (place: {id: string}) => boolean {
    const {listIdsOf} = useStore(useServices().lists.listed);
    const changes = useListChanges();
    return useCallback(
        ({id}) => changes.filter(({place}) => place.id === id).reduce(listIdsAfter, listIdsOf.get(id) ?? []).length > 0,
        [listIdsOf, changes],
    );
}
