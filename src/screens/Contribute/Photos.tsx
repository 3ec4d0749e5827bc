import {useSafeAreaInsets} from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import {COLUMNS, GRID} from '../../components/photos/grid';
import GridSkeleton from '../../components/photos/GridSkeleton';
import PhotoTile from '../../components/photos/PhotoTile';
import UploadList from '../../components/photos/UploadList';
import type {ScreenOptions} from '../../definitions/Navigator';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useAddPhoto} from '../../hooks/photos/useAddPhoto';
import {usePlace} from '../../hooks/places/usePlace';
import {GUTTER} from '../../styles/tokens';

interface Props {
    placeId: string;
}

export const options: ScreenOptions = {topBar: {title: 'Photos'}};

export default function Photos({placeId}: Props) {
    const {bottom} = useSafeAreaInsets();
    const query = usePagedQuery('listPlacePhotos', {id: placeId});
    const addPhoto = useAddPhoto({id: placeId, name: usePlace(placeId).card?.name ?? ''});
    useTopBar({right: [{id: 'add', label: 'Add', onPress: addPhoto}]});

    return (
        <>
            <OfflineBanner />
            <PagedList
                query={query}
                numColumns={COLUMNS}
                keyExtractor={photo => photo.id}
                renderItem={({item}) => <PhotoTile photo={item} />}
                contentContainerStyle={[GRID.edges, {paddingBottom: bottom + GUTTER}]}
                ListHeaderComponent={<UploadList only={upload => upload.place?.id === placeId} />}
                ListHeaderComponentStyle={GRID.edgeToEdge}
                skeleton={<GridSkeleton rows={4} />}
                empty={
                    <EmptyState
                        icon="camera-plus-outline"
                        title="No photos yet"
                        action={{title: 'Add a photo', onPress: addPhoto}}
                    />
                }
            />
        </>
    );
}
