import {endpoints} from '@sevenish/contract';
import {useMutation} from '@tanstack/react-query';
import {DateTime} from 'luxon';
import {useServices} from '../useServices';

export function useExportData() {
    const {api, platform, notices} = useServices();
    return useMutation({
        async mutationFn() {
            // The platform downloads by itself, so a stale token or a lost connection has to be found out first.
            await api.call('getAccount');
            await platform.share.download({
                url: api.resolve(endpoints.exportAccount.path),
                headers: await api.headers(),
                name: `sevenish-${DateTime.now().toISODate()}.zip`,
                type: endpoints.exportAccount.download,
            });
        },
        onError: notices.toastError,
    });
}
