import {openStatusOf, streetOf, type Amenity, type PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {chipsOf, chipsThatFit, SAVED_CHIP} from '../../entities/placeChips';
import {afterOpenStatus, spokenPlace} from '../../entities/placeWording';
import {useTap} from '../../hooks/gestures/useTap';
import {useCramped} from '../../hooks/layout/useCramped';
import {useListIdsOf} from '../../hooks/lists/useListChanges';
import {useDistance} from '../../hooks/location/useDistance';
import {useFriendChips} from '../../hooks/memories/useFriendChips';
import {useShownPhotos} from '../../hooks/photos/useShownPhotos';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import {GUTTER, RADIUS} from '../../styles/tokens';
import EntryWords from '../lists/EntryWords';
import Text from '../Text';
import Touchable from '../Touchable';
import WithAside from '../WithAside';
import FactChips from './FactChips';
import OpenStatus from './OpenStatus';
import PhotoCarousel from './PhotoCarousel';
import PlaceFacts from './PlaceFacts';
import PlaceThumbnail from './PlaceThumbnail';

interface Props {
    place: PlaceCard;
    onPress(place: PlaceCard): void;
    /** Shows the opening status at the time searched for. */
    then?: boolean;
    /** The amenities that were searched for, whose facts come first. */
    wanted?: readonly Amenity[];
    /** Set in a list, where the Saved chip is left out. */
    entry?: {note: string; byline: string};
    /** Set when a checkbox or an options button takes some of the row's width. */
    besideControl?: boolean;
}

const PHOTO_SIDE = 88;
const TILE_SIDE = 44;
const GAP = 12;
const NOTE_LINES = 3;
const CONTROL_WIDTH = 34;

const useStyles = themedStyles(colors => ({
    row: {
        flexDirection: 'row',
        gap: GAP,
        paddingHorizontal: GUTTER,
        paddingVertical: 9,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    carousel: {borderRadius: RADIUS},
    words: {flex: 1, justifyContent: 'center', gap: 1},
    heading: {alignItems: 'baseline'},
}));

/** For FlashList's `getItemType`. A carousel is costly to mount, so rows that have one are recycled separately. */
export function placeRowType({photos}: Pick<PlaceCard, 'photos'>): 'carousel' | 'still' {
    return photos.length > 1 ? 'carousel' : 'still';
}

/** The row shrinks to fit what is known: with no photo the picture is small, and with no rating a line is dropped. */
function PlaceRow({place, onPress, then, wanted, entry, besideControl = Boolean(entry)}: Props) {
    const styles = useStyles();
    const {width, fontScale} = useWindowDimensions();
    const isCramped = useCramped();
    const now = useMinute();
    const distance = useDistance(place);
    const photos = useShownPhotos(place.photos);
    const tap = useTap(() => onPress(place));
    const isSaved = useListIdsOf(place.id).length > 0;
    const chips = compact([
        isSaved && !entry && SAVED_CHIP,
        ...useFriendChips(place.id),
        ...chipsOf(place, now, wanted),
    ]);
    const status = openStatusOf(place, now, then);
    const label = compact([spokenPlace(place, status, distance, chips), entry?.note, entry?.byline]).join(', ');
    const side = photos.length > 0 && !isCramped ? PHOTO_SIDE : TILE_SIDE;
    const room = (width - 2 * GUTTER - side - GAP - (besideControl ? CONTROL_WIDTH : 0)) / fontScale;
    const street = place.ratingCount === 0 && place.address ? streetOf(place.address) : undefined;
    const isDense = photos.length === 0 && place.ratingCount === 0;
    return (
        <Touchable aria-label={label} style={styles.row} {...tap}>
            {placeRowType({photos}) === 'carousel' && !isCramped ? (
                <PhotoCarousel photos={photos} size="thumbnail" width={side} height={side} style={styles.carousel} />
            ) : (
                <PlaceThumbnail place={place} size={side} />
            )}
            <View style={styles.words}>
                <WithAside aside={distance ? <Text variant="secondary">{distance}</Text> : null} style={styles.heading}>
                    <Text variant="rowTitle" numberOfLines={2}>
                        {place.name}
                    </Text>
                </WithAside>
                {!isDense && <PlaceFacts place={place} note={street} />}
                <OpenStatus
                    place={place}
                    then={then}
                    note={isDense ? afterOpenStatus(place, status, street, room) : undefined}
                />
                <FactChips chips={chipsThatFit(chips, room)} />
                {entry && <EntryWords {...entry} lines={NOTE_LINES} />}
            </View>
        </Touchable>
    );
}

export default memo(PlaceRow);
