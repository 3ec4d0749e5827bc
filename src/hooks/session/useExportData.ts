import {endpoints, ERROR_STATUS, TOO_MANY_EXPORTS_MESSAGE} from '@sevenish/contract';
import {useMutation} from '@tanstack/react-query';
import {DateTime} from 'luxon';
import {DownloadFailed, messageOf} from '../../services/api/errors';
import {useServices} from '../useServices';

function causeOf({status}: DownloadFailed): string {
    if (status === undefined) {
        return 'The download didn’t finish. Check your connection and this phone’s free space.';
    }
    return status === ERROR_STATUS.RATE_LIMITED
        ? TOO_MANY_EXPORTS_MESSAGE
        : 'The server couldn’t make your export. Try again in a few minutes.';
}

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
        onError: error => notices.toast(error instanceof DownloadFailed ? causeOf(error) : messageOf(error)),
    });
}
