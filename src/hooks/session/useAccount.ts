import type {User} from '@sevenish/contract';
import {invariant} from 'es-toolkit';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {queryKey} from '../../services/api/keys';
import {useApiMutation} from '../api/useApiMutation';
import {useApiQuery} from '../api/useApiQuery';
import {useServices} from '../useServices';

/** The signed-in person. Offline, and until the server has answered, this is the copy that the session keeps. */
export function useAccount(): User {
    const {session} = useServices();
    const kept = useStore(session.store, state => state.user);
    const {data} = useApiQuery('getAccount', undefined, {meta: {persist: false}});
    useEffect(() => data && session.keepUser(data), [session, data]);
    invariant(kept, 'Nobody is signed in.');
    return data ?? kept;
}

/** Changes go to the server one at a time, so the last reply is the latest account. */
export function useUpdateAccount() {
    const {queries} = useServices();
    return useApiMutation('updateAccount', {
        scope: {id: 'account'},
        async onSuccess(user) {
            await queries.cancelQueries({queryKey: queryKey('getAccount')});
            queries.setQueryData(queryKey('getAccount'), user);
        },
    });
}
