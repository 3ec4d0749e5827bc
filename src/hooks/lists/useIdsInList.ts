import {useStore} from 'zustand';
import {placeIdsAfter} from '../../entities/listChanges';
import {useApiQuery} from '../api/useApiQuery';
import {useServices} from '../useServices';
import {useListChanges} from './useListChanges';
import {NOT_STORED} from './usePlaceLists';

/** Every place in a list. Until the server has answered, and offline, only those that the person added are known. */
export function useIdsInList(listId: string): string[] {
    const all = useApiQuery('getListPins', {id: listId}, NOT_STORED).data?.pins.map(({id}) => id);
    const {listIdsOf} = useStore(useServices().lists.listed);
    const own = () => [...listIdsOf].filter(([, listIds]) => listIds.includes(listId)).map(([placeId]) => placeId);
    return useListChanges({listId}).reduce(placeIdsAfter, all ?? own());
}
