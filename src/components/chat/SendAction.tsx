import type {PlaceCard} from '@sevenish/contract';
import {useSendPlace} from '../../hooks/chat/useSendPlace';
import PlaceAction from '../places/PlaceAction';

interface Props {
    place: PlaceCard;
}

export default function SendAction({place}: Props) {
    const sendPlace = useSendPlace();
    return <PlaceAction icon="send-outline" label="Send" onPress={() => sendPlace(place)} />;
}
