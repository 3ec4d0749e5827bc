import {photoPath, type BallotPlace} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {spokenMealPlace} from '../../entities/planWording';
import {useDistance} from '../../hooks/location/useDistance';
import {useShownPhotos} from '../../hooks/photos/useShownPhotos';
import {useOpenPlace} from '../../hooks/places/usePlace';
import CuisineTile from '../places/CuisineTile';
import PlaceFacts from '../places/PlaceFacts';
import PlacePhoto from '../places/PlacePhoto';
import Text from '../Text';
import Touchable from '../Touchable';
import MealLabels from './MealLabels';

interface Props {
    place: BallotPlace;
}

const TILE_HEIGHT = 120;

const styles = StyleSheet.create({
    photo: {height: 168, borderRadius: 16},
    tile: {borderRadius: 16},
    words: {gap: 2, paddingTop: 12},
});

export default function WinnerCard({place}: Props) {
    const distance = useDistance(place);
    const openPlace = useOpenPlace();
    const [photo] = useShownPhotos(place.photos);
    return (
        <Touchable aria-label={spokenMealPlace(place, distance, 'Winner')} onPress={() => openPlace(place)}>
            {photo ? (
                <PlacePhoto photo={photo} url={photoPath(photo.id, 'medium')} style={styles.photo} />
            ) : (
                <CuisineTile cuisines={place.cuisines} height={TILE_HEIGHT} style={styles.tile} />
            )}
            <View style={styles.words}>
                <Text variant="title">{place.name}</Text>
                <PlaceFacts complete place={place} note={distance} />
                {place.address ? <Text variant="secondary">{place.address}</Text> : null}
                <MealLabels place={place} />
            </View>
        </Touchable>
    );
}
