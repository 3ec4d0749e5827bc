import {useQuery} from '@tanstack/react-query';
import {wholeList, type ShortListName} from '../../services/api/queries';
import {useNoteOutdated} from '../connection/useFailures';
import {useServices} from '../useServices';
import {useReloadOnReturn} from './useReloadOnReturn';

export function useWholeList<N extends ShortListName>(name: N) {
    const options = wholeList(useServices().api, name);
    useReloadOnReturn(options.queryKey);
    const query = useQuery(options);
    useNoteOutdated(query.isRefetchError, query.error);
    return query;
}
