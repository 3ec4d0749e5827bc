import {ERROR_STATUS} from '@sevenish/contract';
import {useMutation} from '@tanstack/react-query';
import {DownloadFailed, messageOf} from '../../services/api/errors';
import {useServices} from '../useServices';

function causeOf({status}: DownloadFailed, tooManyMessage: string): string {
    if (status === undefined) {
        return 'The download didn’t finish. Check your connection and this phone’s free space.';
    }
    return status === ERROR_STATUS.RATE_LIMITED
        ? tooManyMessage
        : 'The server couldn’t make your export. Try again in a few minutes.';
}

/** Hands one of the server's exports to the share sheet. */
export function useDownload(tooManyMessage: string) {
    const {api, platform, notices} = useServices();
    return useMutation({
        async mutationFn({path, name, type}: {path: string; name: string; type: string}) {
            // The download bypasses our API client, so check the token and the connection first.
            await api.call('getAccount');
            await platform.share.download({url: api.resolve(path), headers: await api.headers(), name, type});
        },
        onError: error =>
            notices.toast(error instanceof DownloadFailed ? causeOf(error, tooManyMessage) : messageOf(error)),
    });
}
