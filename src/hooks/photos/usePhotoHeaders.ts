import type {Photo} from '@sevenish/contract';
import {useQuery} from '@tanstack/react-query';
import {useServices} from '../useServices';

/** A photo that is not approved loads only with its uploader's access token, and can't be asked for until that is ready. */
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
