import {useEffect} from 'react';
import {useScreenVisible} from '../navigation/useScreenVisible';
import {useServices} from '../useServices';

/** While this screen is in view, no banner appears that would only lead back to it, and its notices count as seen. */
export function useMuteBanners(ownLink: string): void {
    const {mute} = useServices().notifications;
    const visible = useScreenVisible();
    useEffect(() => (visible ? mute(ownLink) : undefined), [mute, ownLink, visible]);
}
