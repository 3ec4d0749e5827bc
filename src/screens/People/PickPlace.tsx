import type {PlaceCard} from '@sevenish/contract';
import {once} from 'es-toolkit';
import {useState} from 'react';
import OfflineBanner from '../../components/OfflineBanner';
import PlacePicker from '../../components/places/PlacePicker';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PeopleRoutes} from '../../definitions/routes/People';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';

export const options: ScreenOptions = {topBar: {title: 'Send a place'}};

export default function PickPlace({conversationId}: PeopleRoutes['People/PickPlace']) {
    const {chat} = useServices();
    const navigation = useNavigation();
    // Send only once, because a row can still be tapped while the screen slides away.
    const [send] = useState(() =>
        once((place: PlaceCard) => {
            chat.sendPlace(conversationId, place);
            void navigation.close();
        }),
    );
    return (
        <>
            <OfflineBanner />
            <PlacePicker onPick={send} />
        </>
    );
}
