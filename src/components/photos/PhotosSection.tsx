import type {PlaceCard} from '@sevenish/contract';
import {View} from 'react-native';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import SectionHeader from '../SectionHeader';
import SectionState from '../SectionState';
import {COLUMNS, GRID} from './grid';
import GridSkeleton from './GridSkeleton';
import PhotoTile from './PhotoTile';

interface Props {
    place: PlaceCard;
}

const SHOWN = 2 * COLUMNS;

export default function PhotosSection({place}: Props) {
    const navigation = useNavigation();
    const query = usePagedQuery('listPlacePhotos', {id: place.id});
    if ((query.data ?? place.photos).length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title="Photos" />
            <SectionState query={query} skeleton={<GridSkeleton rows={1} />}>
                {photos => (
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
                )}
            </SectionState>
        </>
    );
}
