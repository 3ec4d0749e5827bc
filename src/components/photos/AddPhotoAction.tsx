import type {PlaceCard} from '@sevenish/contract';
import {useAddPhoto} from '../../hooks/photos/useAddPhoto';
import PlaceAction from '../places/PlaceAction';

interface Props {
    place: PlaceCard;
}

export default function AddPhotoAction({place}: Props) {
    return <PlaceAction icon="camera-plus-outline" label="Add photo" onPress={useAddPhoto(place)} />;
}
