import type {ListSummary, Person} from '@sevenish/contract';
import {withCountAfter} from '../../entities/listChanges';
import {isWithdrawn} from '../../services/api/errors';
import {useApiQuery} from '../api/useApiQuery';
import {useListChanges} from './useListChanges';

export type KnownList = ListSummary & {members?: Person[]};

/** All the lists that the person is in, Saved places first. */
export function useLists() {
    const {data, error, refetch} = useApiQuery('listLists', {});
    const changes = useListChanges();
    return {data: data?.items.map(list => withCountAfter(list, changes)), error, refetch};
}

/** Falls back on the list's summary while its members load, and offline. */
export function useList(listId: string): KnownList | undefined {
    const {data: details, error} = useApiQuery('getList', {id: listId});
    const {data: all} = useApiQuery('listLists', {}, {refetchOnMount: false});
    const changes = useListChanges({listId});
    const list = details ?? all?.items.find(({id}) => id === listId);
    return list && !isWithdrawn(error) ? withCountAfter(list, changes) : undefined;
}
