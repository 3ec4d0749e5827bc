import type {Place, PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {firstAddressLine} from '../../entities/placeWording';
import {useCramped} from '../../hooks/layout/useCramped';
import {useDistance} from '../../hooks/location/useDistance';
import {useShownPhotos} from '../../hooks/photos/useShownPhotos';
import {GUTTER} from '../../styles/tokens';
import Text from '../Text';
import HeaderPhotos from './HeaderPhotos';
import OpenStatus from './OpenStatus';
import PlaceFacts from './PlaceFacts';
import PlaceThumbnail from './PlaceThumbnail';

interface Props {
    place: PlaceCard & Partial<Pick<Place, 'headerPhotos'>>;
}

const MOST_BORROWED_PHOTOS = 5;
const TILE_SIDE = 64;

const styles = StyleSheet.create({
    summary: {flexDirection: 'row', gap: 14, paddingHorizontal: GUTTER, paddingVertical: 14},
    words: {flex: 1, justifyContent: 'center', gap: 2},
});

/** Uses only the place's card, so it shows before the place has loaded. */
export default function PlaceHeader({place}: Props) {
    const isCramped = useCramped();
    const distance = useDistance(place);
    // Diners' photos stand in until the place adds its own.
    const borrowed = useShownPhotos(place.photos).slice(0, MOST_BORROWED_PHOTOS);
    const photos = place.headerPhotos?.length ? place.headerPhotos : borrowed;
    // With no rating, the line has room for the address.
    const [address, rated] = [firstAddressLine(place), place.ratingCount > 0];
    return (
        <>
            {photos.length > 0 && <HeaderPhotos placeId={place.id} photos={photos} />}
            <View style={styles.summary}>
                {photos.length === 0 && !isCramped && <PlaceThumbnail place={place} size={TILE_SIDE} />}
                <View style={styles.words}>
                    <Text role="heading" variant="title" selectable>
                        {place.name}
                    </Text>
                    <PlaceFacts place={place} note={compact([!rated && address, distance]).join(' · ')} complete />
                    <OpenStatus place={place} note={rated ? address : undefined} featured={place.featured} />
                </View>
            </View>
        </>
    );
}
