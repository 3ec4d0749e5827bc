import type {Place, PlaceCard} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {streetOf} from '../../entities/placeWording';
import {useDistance} from '../../hooks/location/useDistance';
import {useShownPhotos} from '../../hooks/photos/useShownPhotos';
import {GUTTER} from '../../styles/tokens';
import Text from '../Text';
import CuisineTile from './CuisineTile';
import HeaderPhotos from './HeaderPhotos';
import OpenStatus from './OpenStatus';
import PlaceFacts from './PlaceFacts';

interface Props {
    place: PlaceCard & Partial<Pick<Place, 'headerPhotos'>>;
}

const MOST_BORROWED_PHOTOS = 5;

const styles = StyleSheet.create({
    summary: {gap: 4, paddingHorizontal: GUTTER, paddingVertical: 14},
});

/** All that a row already knows of a place, so it needs no request. */
export default function PlaceHeader({place}: Props) {
    const distance = useDistance(place);
    // Diners' photos stand in until the place adds its own.
    const borrowed = useShownPhotos(place.photos).slice(0, MOST_BORROWED_PHOTOS);
    const photos = place.headerPhotos?.length ? place.headerPhotos : borrowed;
    return (
        <>
            {photos.length > 0 ? (
                <HeaderPhotos placeId={place.id} photos={photos} />
            ) : (
                <CuisineTile cuisines={place.cuisines} height={128} />
            )}
            <View style={styles.summary}>
                <Text variant="title" selectable>
                    {place.name}
                </Text>
                <PlaceFacts place={place} note={distance} complete />
                <OpenStatus place={place} note={streetOf(place)} featured={place.featured} />
            </View>
        </>
    );
}
