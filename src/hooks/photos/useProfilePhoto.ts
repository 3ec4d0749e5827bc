import {useApiMutation} from '../api/useApiMutation';
import {useApiQuery} from '../api/useApiQuery';
import {useMenu} from '../navigation/useMenu';
import {usePhotoSources} from './useAddPhoto';

/** The person's newest profile photo, whatever its state, and the menu that changes it. */
export function useProfilePhoto() {
    const photo = useApiQuery('getProfilePhoto').data?.photo;
    const removal = useApiMutation('removeProfilePhoto', {
        invalidates: ['getProfilePhoto', 'getAccount', 'getRatingSummary'],
    });
    const sources = usePhotoSources(null);
    const showMenu = useMenu();
    return {
        photo,
        change: () =>
            showMenu('Profile photo', [
                ...sources,
                Boolean(photo) && {
                    title: 'Remove photo',
                    icon: 'trash-can-outline',
                    destructive: true,
                    value: () => removal.mutate(),
                },
            ]),
    };
}
