import type {PlaceCard} from '@sevenish/contract';
import {useState} from 'react';
import RefusedChange from '../../components/lists/RefusedChange';
import OfflineBanner from '../../components/OfflineBanner';
import PlacePicker from '../../components/places/PlacePicker';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';
import {useIdsInList} from '../../hooks/lists/useIdsInList';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useServices} from '../../hooks/useServices';

export const options: ScreenOptions = {topBar: {title: 'Add places'}};

/** Each tick is saved at once. Only places ticked here can be unticked, since an older entry may have a note. */
export default function AddPlaces({listId}: ListsRoutes['Lists/AddPlaces']) {
    const {lists, notices} = useServices();
    const navigation = useNavigation();
    const tickedIds = useIdsInList(listId);
    const [addedHere] = useState(() => new Set<string>());
    useTopBar({right: [{id: 'done', label: 'Done', onPress: navigation.close}]});

    function toggle(place: PlaceCard) {
        if (!tickedIds.includes(place.id)) {
            addedHere.add(place.id);
            lists.change(listId, place, {kind: 'add'});
        } else if (addedHere.has(place.id)) {
            lists.change(listId, place, {kind: 'remove'});
        } else {
            notices.toast(`${place.name} is in this list already.`);
        }
    }

    return (
        <>
            <OfflineBanner message="Your changes are sent when you reconnect." />
            <RefusedChange listId={listId} />
            <PlacePicker tickedIds={tickedIds} onPick={toggle} />
        </>
    );
}
