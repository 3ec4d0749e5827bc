import type {Photo} from '@sevenish/contract';
import {useQuery} from '@tanstack/react-query';
import {useServices} from '../useServices';

/** An unapproved photo needs its uploader's access token, so it can't load until the token is ready. */
export function usePhotoHeaders({state}: Photo): {ready: boolean; headers?: Record<string, string>} {
    const {api} = useServices();
    const isPrivate = state !== 'approved';
    const {data, isFetched} = useQuery({
        queryKey: ['photoHeaders'],
        queryFn: api.headers,
        enabled: isPrivate,
        meta: {persist: false},
    });
    return isPrivate ? {ready: isFetched, headers: data} : {ready: true};
}
