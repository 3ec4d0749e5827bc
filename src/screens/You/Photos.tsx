import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import UploadList from '../../components/photos/UploadList';
import SkeletonRows from '../../components/SkeletonRows';
import MyPhotoRow from '../../components/you/MyPhotoRow';
import type {ScreenOptions} from '../../definitions/Navigator';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useUploads} from '../../hooks/photos/useUploads';
import type {Upload} from '../../services/photos/createPhotoService';

export const options: ScreenOptions = {topBar: {title: 'My photos'}};

const isOfAPlace = (upload: Upload) => upload.place !== null;

export default function Photos() {
    const navigation = useNavigation();
    const query = usePagedQuery('listMyPhotos', {});
    const hasUploads = useUploads(isOfAPlace).length > 0;
    const invitation = (
        <EmptyState
            icon="camera-plus-outline"
            title="No photos yet"
            message="Open a place and tap Add photo. Its location data is removed before it leaves your phone."
            action={{title: 'Explore places', onPress: () => navigation.showInTab('Explore')}}
        />
    );

    return (
        <>
            <OfflineBanner />
            <PagedList
                // What waits on the phone shows even when the server's list can't be loaded.
                query={hasUploads ? {...query, data: query.data ?? []} : query}
                keyExtractor={photo => photo.id}
                renderItem={({item}) => (
                    <MyPhotoRow
                        photo={item}
                        onPress={() => navigation.openViewer('Contribute/Photo', {photoId: item.id})}
                    />
                )}
                ListHeaderComponent={<UploadList only={isOfAPlace} namesPlace />}
                skeleton={<SkeletonRows leading="thumbnail" />}
                empty={hasUploads ? <></> : invitation}
            />
        </>
    );
}
