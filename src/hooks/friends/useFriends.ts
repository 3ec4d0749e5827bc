import {deburr, sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useWholeList} from '../api/useWholeList';

/** All of the person's friends, by name. */
export function useFriends() {
    const {data, error, refetch} = useWholeList('listFriends');
    const byName = useMemo(() => data && sortBy(data, [({displayName}) => deburr(displayName).toLowerCase()]), [data]);
    return {data: byName, error, refetch};
}
