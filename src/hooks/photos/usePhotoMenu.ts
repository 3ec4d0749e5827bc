import type {Photo} from '@sevenish/contract';
import {photoCredit} from '../../entities/contributionWording';
import {doneIfGone, useApiMutation} from '../api/useApiMutation';
import {useDialogs} from '../navigation/useDialogs';
import {useMenu} from '../navigation/useMenu';
import {useReportActions} from '../reports/useReportActions';
import {useAccount} from '../session/useAccount';

export function usePhotoMenu(): (photo: Photo) => void {
    const me = useAccount();
    const {confirm} = useDialogs();
    const showMenu = useMenu();
    const reportActionsFor = useReportActions();
    const removal = useApiMutation('removePhoto', {
        whenResendRefused: doneIfGone,
        invalidates: [
            'listPlacePhotos',
            'listMyPhotos',
            'getMyStats',
            'getRestaurant',
            'searchRestaurants',
            'listListPlaces',
        ],
    });

    async function remove(id: string) {
        if (
            await confirm({
                title: 'Delete this photo?',
                message: 'It will be gone from Sevenish for good.',
                confirmTitle: 'Delete',
                destructive: true,
            })
        ) {
            removal.mutate({id});
        }
    }

    return photo =>
        photo.uploader?.id === me.id
            ? showMenu('Your photo', [
                  {title: 'Delete photo', icon: 'trash-can-outline', destructive: true, value: () => remove(photo.id)},
              ])
            : showMenu(photoCredit(photo), reportActionsFor('photo', photo.id, photo.uploader));
}
