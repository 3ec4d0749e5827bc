import {useEffect} from 'react';
import {useScreenVisible} from '../navigation/useScreenVisible';
import {useServices} from '../useServices';

/** While this screen is in view, no banner appears that would only lead back to it. */
export function useQuietBanners(ownLink: string): void {
    const {linksOnScreen} = useServices().chat.notifications;
    const visible = useScreenVisible();
    useEffect(() => {
        if (visible) {
            linksOnScreen.add(ownLink);
            return () => {
                linksOnScreen.delete(ownLink);
            };
        }
    }, [linksOnScreen, ownLink, visible]);
}
