import {useEffect} from 'react';
import {useScreenVisible} from '../navigation/useScreenVisible';
import {useServices} from '../useServices';

/** While this screen is in view, no banner appears that would only lead back to it. */
export function useQuietBanners(ownLink: string): void {
    const {quieten} = useServices().chat.notifications;
    const visible = useScreenVisible();
    useEffect(() => (visible ? quieten(ownLink) : undefined), [quieten, ownLink, visible]);
}
