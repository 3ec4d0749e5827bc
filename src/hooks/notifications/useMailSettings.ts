import type {MailSettings} from '@sevenish/contract';
import {queryKey} from '../../services/api/keys';
import {useApiMutation} from '../api/useApiMutation';
import {useApiQuery} from '../api/useApiQuery';
import {usePendingChanges} from '../api/usePendingChanges';
import {useServices} from '../useServices';

/** Always reloaded, since a mail's unsubscribe link changes the settings outside the app. */
export function useMailSettings() {
    const {queries} = useServices();
    const {data: saved, error, refetch} = useApiQuery('getMailSettings', undefined, {staleTime: 0});
    const changes = usePendingChanges('updateMailSettings');
    const {mutate: change} = useApiMutation('updateMailSettings', {
        scope: {id: 'mail'},
        async onSuccess(settings) {
            await queries.cancelQueries({queryKey: queryKey('getMailSettings')});
            queries.setQueryData(queryKey('getMailSettings'), settings);
        },
    });
    const data: MailSettings | undefined = saved && {...saved, ...changes};
    return {data, error, refetch, change};
}
