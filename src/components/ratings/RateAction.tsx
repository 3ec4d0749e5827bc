import type {PlaceCard} from '@sevenish/contract';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import PlaceAction from '../places/PlaceAction';

interface Props {
    place: PlaceCard;
}

export default function RateAction({place}: Props) {
    const navigation = useNavigation();
    return (
        <PlaceAction
            icon="star-outline"
            label="Rate"
            onPress={() => navigation.openModal('Contribute/Rate', {placeId: place.id})}
        />
    );
}
