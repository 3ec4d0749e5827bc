import {useApiMutation} from '../api/useApiMutation';
import {useApiQuery} from '../api/useApiQuery';
import {useMenu} from '../navigation/useMenu';
import {useAccount} from '../session/useAccount';
import {usePhotoSources} from './useAddPhoto';

/** The person's newest profile photo, whatever its state, and the menu that changes it. */
export function useProfilePhoto() {
    const photo = useApiQuery('getProfilePhoto').data?.photo;
    const removal = useApiMutation('removeProfilePhoto', {
        invalidates: ['getProfilePhoto', 'getAccount', 'getRatingSummary'],
    });
    const discarding = useApiMutation('discardUnusedProfilePhotos', {invalidates: ['getProfilePhoto', 'getAccount']});
    const discard = () => discarding.mutate();
    const isReplacing = Boolean(useAccount().photoUrl) && photo?.state === 'pending';
    const sources = usePhotoSources(null);
    const showMenu = useMenu();
    return {
        photo,
        /** Keeps the photo that others see. */
        discard,
        change: () =>
            showMenu('Profile photo', [
                ...sources,
                isReplacing && {title: 'Withdraw the new photo', icon: 'undo', value: discard},
                Boolean(photo) && {
                    title: 'Remove photo',
                    icon: 'trash-can-outline',
                    destructive: true,
                    value: () => removal.mutate(),
                },
            ]),
    };
}
