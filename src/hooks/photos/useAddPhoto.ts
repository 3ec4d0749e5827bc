import {PHOTO_LIMITS, type Photo} from '@sevenish/contract';
import type {PhotoSource} from '../../definitions/PhotoTools';
import {useDialogs} from '../navigation/useDialogs';
import {useMenu, type MenuAction} from '../navigation/useMenu';
import {useServices} from '../useServices';

const SOURCE_NAMES: Record<PhotoSource, string> = {camera: 'camera', library: 'photo library'};

/** The two ways to add a photo to a place or, without one, to the profile. */
export function usePhotoSources(place: Photo['place']): MenuAction[] {
    const {platform, photos, notices} = useServices();
    const {confirm} = useDialogs();

    async function addFrom(source: PhotoSource) {
        const picked = await platform.photos.pick(source, PHOTO_LIMITS.side);
        if (picked.status === 'picked') {
            notices.toast('Sending your photo…');
            await photos.add(picked.uri, place);
        } else if (picked.status === 'unavailable') {
            notices.toast(`The ${SOURCE_NAMES[source]} isn’t available on this phone.`);
        } else if (picked.status === 'denied') {
            const title = `Sevenish can’t use your ${SOURCE_NAMES[source]}`;
            if (
                await confirm({
                    title,
                    message: 'You can allow it in your phone’s settings.',
                    confirmTitle: 'Open settings',
                })
            ) {
                await platform.links.openPhoneSettings();
            }
        }
    }

    return [
        {title: 'Take a photo', icon: 'camera-outline', value: () => addFrom('camera').catch(notices.toastError)},
        {
            title: 'Choose from library',
            icon: 'image-outline',
            value: () => addFrom('library').catch(notices.toastError),
        },
    ];
}

export function useAddPhoto(place: NonNullable<Photo['place']>): () => void {
    const showMenu = useMenu();
    const sources = usePhotoSources(place);
    return () => showMenu('Add a photo', sources);
}
