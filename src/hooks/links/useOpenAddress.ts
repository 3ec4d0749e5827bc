import {useCallback} from 'react';
import {useServices} from '../useServices';

/** Opens a web page, a path on the server, or a `mailto:` or `tel:` address outside the app. */
export function useOpenAddress(): (address: string) => void {
    const {platform, api, notices} = useServices();
    return useCallback(
        address => {
            platform.links.open(api.resolve(address)).catch(() => notices.toast('No app on this phone can open that.'));
        },
        [platform, api, notices],
    );
}
