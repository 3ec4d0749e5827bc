import type {MealTime, PlaceCard} from '@sevenish/contract';
import {useRef} from 'react';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';
import OfflineBanner from '../OfflineBanner';
import PlacePicker from '../places/PlacePicker';
import FoundPlaceRow from './FoundPlaceRow';

interface Props {
    when: MealTime;
    excludedIds: string[];
    add(place: PlaceCard): Promise<unknown>;
}

/** Fills a screen, which closes once a place is added. A place that is refused leaves it open for another try. */
export default function MealPlacePicker({when, excludedIds, add}: Props) {
    const {notices} = useServices();
    const navigation = useNavigation();
    const underWay = useRef(false);

    function pick(place: PlaceCard) {
        if (!underWay.current) {
            underWay.current = true;
            add(place).then(navigation.close, error => {
                underWay.current = false;
                notices.toastError(error);
            });
        }
    }

    return (
        <>
            <OfflineBanner message="Reconnect to add a place." />
            <PlacePicker
                excludedIds={excludedIds}
                onPick={pick}
                renderRow={(place, rows) => (
                    <FoundPlaceRow place={place} among={rows} when={when} onPress={() => pick(place)} />
                )}
            />
        </>
    );
}
