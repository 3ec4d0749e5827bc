import {placePagePath, type PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {firstAddressLine} from '../../entities/placeWording';
import {useServices} from '../useServices';

/** Hands a place's public page to the share sheet. It asks the server nothing, so it works offline. */
export function useSharePlace(): (place: PlaceCard) => void {
    const {api, platform, notices} = useServices();
    return place => {
        const message = compact([place.name, firstAddressLine(place)]).join(', ');
        platform.share.link({message, url: api.resolve(placePagePath(place.id))}).catch(notices.toastError);
    };
}
