import {endpoints, TOO_MANY_EXPORTS_MESSAGE} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {useDownload} from '../api/useDownload';

export function useExportData() {
    const {isPending, mutate} = useDownload(TOO_MANY_EXPORTS_MESSAGE);
    const {path, download: type} = endpoints.exportAccount;
    return {isPending, mutate: () => mutate({path, type, name: `sevenish-${DateTime.now().toISODate()}.zip`})};
}
