import {openStatusOf, photoPath, type PlaceCard} from '@sevenish/contract';
import {View} from 'react-native';
import {spokenPlace} from '../../entities/placeWording';
import {useDistance} from '../../hooks/location/useDistance';
import {useShownPhotos} from '../../hooks/photos/useShownPhotos';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import Text from '../Text';
import Touchable, {type TouchableProps} from '../Touchable';
import CuisineTile from './CuisineTile';
import OpenStatus from './OpenStatus';
import PlaceFacts from './PlaceFacts';
import PlacePhoto from './PlacePhoto';

interface Props extends Omit<TouchableProps, 'onPress'> {
    place: PlaceCard;
    onPress(place: PlaceCard): void;
}

const PICTURE_HEIGHT = 128;
const TILE_HEIGHT = 64;

const useStyles = themedStyles(colors => ({
    card: {width: 252, maxWidth: '100%', borderRadius: 16, overflow: 'hidden', backgroundColor: colors.raised},
    photo: {height: PICTURE_HEIGHT},
    words: {gap: 3, paddingHorizontal: 14, paddingVertical: 10},
}));

/** A place as a compact card, as it appears in a conversation. */
export default function PlacePreview({place, onPress, style, ...touchable}: Props) {
    const styles = useStyles();
    const distance = useDistance(place);
    const label = spokenPlace(place, openStatusOf(place, useMinute()), distance);
    const [photo] = useShownPhotos(place.photos);
    return (
        <Touchable aria-label={label} onPress={() => onPress(place)} style={[styles.card, style]} {...touchable}>
            {photo ? (
                <PlacePhoto photo={photo} url={photoPath(photo.id, 'medium')} style={styles.photo} />
            ) : (
                <CuisineTile cuisines={place.cuisines} height={TILE_HEIGHT} />
            )}
            <View style={styles.words}>
                <Text variant="rowTitle" numberOfLines={2}>
                    {place.name}
                </Text>
                <PlaceFacts place={place} />
                <OpenStatus place={place} note={distance} />
            </View>
        </Touchable>
    );
}
