import type {PlaceCard} from '@sevenish/contract';
import {View} from 'react-native';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAddPhoto} from '../../hooks/photos/useAddPhoto';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import SectionHeader from '../SectionHeader';
import SectionState from '../SectionState';
import Text from '../Text';
import {COLUMNS, GRID} from './grid';
import GridSkeleton from './GridSkeleton';
import PhotoTile from './PhotoTile';
import UploadList from './UploadList';

interface Props {
    place: PlaceCard;
}

const SHOWN = 2 * COLUMNS;

export default function PhotosSection({place}: Props) {
    const navigation = useNavigation();
    const addPhoto = useAddPhoto(place);
    const query = usePagedQuery('listPlacePhotos', {id: place.id});
    return (
        <>
            <SectionHeader title="Photos" />
            <UploadList only={upload => upload.place?.id === place.id} />
            <SectionState query={query} skeleton={<GridSkeleton rows={1} />}>
                {photos =>
                    photos.length > 0 && (
                        <>
                            {photos.some(photo => photo.state === 'pending') && (
                                <Notice
                                    icon="clock-outline"
                                    message="Only you can see a pending photo until it’s reviewed."
                                />
                            )}
                            <View style={[GRID.edges, GRID.rows]}>
                                {photos.slice(0, SHOWN).map(photo => (
                                    <View key={photo.id} style={GRID.column}>
                                        <PhotoTile photo={photo} />
                                    </View>
                                ))}
                            </View>
                            {photos.length > SHOWN && (
                                <MenuRow
                                    icon="image-multiple-outline"
                                    title="See all photos"
                                    onPress={() => navigation.push('Contribute/Photos', {placeId: place.id})}
                                />
                            )}
                        </>
                    )
                }
            </SectionState>
            <MenuRow
                icon="camera-plus-outline"
                title="Add photo"
                aside={query.data?.length === 0 && <Text variant="secondary">No photos yet</Text>}
                onPress={addPhoto}
            />
        </>
    );
}
