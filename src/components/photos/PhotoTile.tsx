import type {Photo} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {spokenPhoto} from '../../entities/contributionWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import StatusLabel from '../StatusLabel';
import Touchable from '../Touchable';
import {GRID} from './grid';
import PhotoFrame from './PhotoFrame';
import PhotoImage from './PhotoImage';

interface Props {
    photo: Photo;
}

const styles = StyleSheet.create({
    mark: {margin: 6},
});

/** A cell of a place's grid, which opens the viewer. */
export default function PhotoTile({photo}: Props) {
    const navigation = useNavigation();
    return (
        <Touchable
            aria-label={spokenPhoto(photo)}
            onPress={() => navigation.openViewer('Contribute/Photo', {photoId: photo.id, placeId: photo.place?.id})}
            style={GRID.cell}>
            <PhotoFrame>
                <PhotoImage photo={photo} />
                {photo.state === 'pending' && (
                    <View style={styles.mark}>
                        <StatusLabel title="Pending" tone="notice" />
                    </View>
                )}
            </PhotoFrame>
        </Touchable>
    );
}
