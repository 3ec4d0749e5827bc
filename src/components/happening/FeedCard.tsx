import {FEED_LIMITS, formatPostTimes, photoPath, type FeedItem} from '@sevenish/contract';
import {compact, range} from 'es-toolkit';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDistance} from '../../hooks/location/useDistance';
import {useShownPhotos} from '../../hooks/photos/useShownPhotos';
import {useOpenPlace} from '../../hooks/places/usePlace';
import {RADIUS} from '../../styles/tokens';
import {keepUnits} from '../../utils/keepUnits';
import PlacePhoto from '../places/PlacePhoto';
import PlaceThumbnail from '../places/PlaceThumbnail';
import Touchable from '../Touchable';
import ItemFrame from './ItemFrame';
import ItemWords from './ItemWords';

interface Props {
    item: FeedItem;
}

const BANNER_HEIGHT = 120;
const GAP = 10;
const OPTIONS_TOP = 22;

const styles = StyleSheet.create({
    card: {gap: GAP},
    banner: {height: BANNER_HEIGHT, borderRadius: RADIUS},
    summary: {flexDirection: 'row', gap: 12},
    photos: {flexDirection: 'row', gap: 6},
    photo: {flex: 1, aspectRatio: 1, borderRadius: RADIUS},
});

function FeedCard({item}: Props) {
    const {kind, title, place, photos} = item;
    const openPlace = useOpenPlace();
    const where = compact([place.name, useDistance(place)]).join(' · ');
    const [placePhoto] = useShownPhotos(place.photos);
    const banner = kind === 'event' ? placePhoto : undefined;
    return (
        <ItemFrame item={item} place={place} folded optionsTop={OPTIONS_TOP + (banner ? BANNER_HEIGHT + GAP : 0)}>
            <Touchable onPress={() => openPlace(place)} style={styles.card}>
                {banner && <PlacePhoto photo={banner} url={photoPath(banner.id, 'medium')} style={styles.banner} />}
                <View style={styles.summary}>
                    {!banner && !photos && <PlaceThumbnail place={place} size={64} />}
                    <ItemWords kind={kind} title={title} when={formatPostTimes(item)} where={keepUnits(where)} />
                </View>
                {photos && (
                    <View style={styles.photos}>
                        {range(FEED_LIMITS.photosShown).map(slot =>
                            photos[slot] ? (
                                <PlacePhoto key={slot} photo={photos[slot]} style={styles.photo} />
                            ) : (
                                <View key={slot} style={styles.photo} />
                            ),
                        )}
                    </View>
                )}
            </Touchable>
        </ItemFrame>
    );
}

export default memo(FeedCard);
