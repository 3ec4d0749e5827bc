import type {PlaceCard} from '@sevenish/contract';
import {memo} from 'react';
import {View} from 'react-native';
import {openStatusOf, spokenPlace, streetOf} from '../../entities/placeWording';
import {useTap} from '../../hooks/gestures/useTap';
import {useDistance} from '../../hooks/location/useDistance';
import {useShownPhotos} from '../../hooks/photos/useShownPhotos';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Text from '../Text';
import Touchable from '../Touchable';
import WithAside from '../WithAside';
import OpenStatus from './OpenStatus';
import PhotoCarousel from './PhotoCarousel';
import PlaceFacts from './PlaceFacts';
import PlaceThumbnail from './PlaceThumbnail';

interface Props {
    place: PlaceCard;
    onPress(place: PlaceCard): void;
    /** The chip speaks of the time that the search asked about. */
    then?: boolean;
}

const PICTURE_SIDE = 88;

const useStyles = themedStyles(colors => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    carousel: {borderRadius: RADIUS},
    words: {flex: 1, gap: 3},
    heading: {alignItems: 'baseline'},
}));

/** For FlashList's `getItemType`: a carousel is costly to mount, so such a row is reused only for another. */
export function placeRowType({photos}: Pick<PlaceCard, 'photos'>): 'carousel' | 'still' {
    return photos.length > 1 ? 'carousel' : 'still';
}

function PlaceRow({place, onPress, then}: Props) {
    const styles = useStyles();
    const distance = useDistance(place);
    const label = spokenPlace(place, openStatusOf(place, useMinute(), then), distance);
    const photos = useShownPhotos(place.photos);
    const tap = useTap(() => onPress(place));
    return (
        <Touchable aria-label={label} style={styles.row} {...tap}>
            {placeRowType({photos}) === 'carousel' ? (
                <PhotoCarousel
                    photos={photos}
                    size="thumbnail"
                    width={PICTURE_SIDE}
                    height={PICTURE_SIDE}
                    style={styles.carousel}
                />
            ) : (
                <PlaceThumbnail place={place} size={PICTURE_SIDE} />
            )}
            <View style={styles.words}>
                <WithAside aside={distance ? <Text variant="secondary">{distance}</Text> : null} style={styles.heading}>
                    <Text variant="rowTitle" numberOfLines={2}>
                        {place.name}
                    </Text>
                </WithAside>
                <PlaceFacts place={place} note={place.ratingCount === 0 ? streetOf(place) : undefined} />
                <OpenStatus place={place} then={then} featured={place.featured} />
            </View>
        </Touchable>
    );
}

export default memo(PlaceRow);
