import type {PlaceCard} from '@sevenish/contract';
import {useSuggestEdit} from '../../hooks/contribute/useSuggestEdit';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAddPhoto} from '../../hooks/photos/useAddPhoto';
import MenuRow from '../MenuRow';
import UploadList from '../photos/UploadList';
import SectionHeader from '../SectionHeader';

interface Props {
    place: PlaceCard;
}

export default function ContributeSection({place}: Props) {
    const navigation = useNavigation();
    const addPhoto = useAddPhoto(place);
    const suggestEdit = useSuggestEdit(place.id);
    return (
        <>
            <SectionHeader title="Know this place?" />
            <UploadList only={upload => upload.place?.id === place.id} />
            <MenuRow icon="camera-plus-outline" title="Add photo" onPress={addPhoto} />
            {place.ratingCount === 0 && (
                <MenuRow
                    icon="star-outline"
                    title="Be the first to rate it"
                    onPress={() => navigation.openModal('Contribute/Rate', {placeId: place.id})}
                />
            )}
            <MenuRow icon="pencil-outline" title="Suggest an edit" onPress={suggestEdit} />
        </>
    );
}
