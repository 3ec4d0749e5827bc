import {photoPath, type PhotoSize, type PhotoSummary} from '@sevenish/contract';
import {useEffect, useRef} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {Carousel, Pagination, type CarouselPanGesture, type CarouselRef} from 'react-native-reanimated-carousel';
import {SLOP} from '../../hooks/gestures/useTap';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {FIXED_COLORS} from '../../styles/tokens';
import PlacePhoto from './PlacePhoto';

interface Props {
    photos: PhotoSummary[];
    size: Exclude<PhotoSize, 'full'>;
    width: number;
    height: number;
    onShow?(index: number): void;
    style?: StyleProp<ViewStyle>;
}

/** The speed, in points a second, that carries a flick one whole photo further. */
const ONE_PHOTO_FLICK = 1500;

const dot = (side: number) => ({width: side, height: side, backgroundColor: FIXED_COLORS.white, opacity: 0.5});
const DOTS = {thumbnail: dot(4), medium: dot(7)};
const ACTIVE_DOT = {backgroundColor: FIXED_COLORS.white, opacity: 1};

const useStyles = themedStyles(colors => ({
    frame: {overflow: 'hidden'},
    dots: {
        position: 'absolute',
        bottom: '5%',
        alignSelf: 'center',
        gap: 4,
        paddingHorizontal: 4,
        paddingVertical: 2,
        borderRadius: 8,
        backgroundColor: colors.scrim,
        pointerEvents: 'none',
    },
}));

/** Leaves upward and downward drags to the list or the panel that holds the carousel. */
function sidewaysOnly(pan: CarouselPanGesture) {
    pan.activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]);
    pan.config.touchAction = 'pan-y';
}

export default function PhotoCarousel({photos, size, width, height, onShow, style}: Props) {
    const styles = useStyles();
    const carousel = useRef<CarouselRef>(null);
    const progress = useSharedValue(0);
    const firstId = photos[0]?.id;

    // A list reuses its rows for other places.
    useEffect(() => {
        if (carousel.current?.getCurrentIndex()) {
            carousel.current.scrollTo({index: 0, animated: false});
        }
    }, [firstId]);

    return (
        <View aria-hidden style={[styles.frame, {width, height}, style]}>
            <Carousel
                ref={carousel}
                data={photos}
                loop={false}
                overscrollEnabled={false}
                scrollEnabled={photos.length > 1}
                // The default, paging, undoes a drag that ends at a standstill, however far it went.
                snapMode="nearest"
                snapMomentum={width / ONE_PHOTO_FLICK}
                renderWindowSize={3}
                progress={progress}
                onSnapToItem={onShow}
                onConfigurePanGesture={sidewaysOnly}
                style={{width, height}}
                renderItem={({item}) => (
                    <PlacePhoto photo={item} url={photoPath(item.id, size)} style={StyleSheet.absoluteFill} />
                )}
            />
            {photos.length > 1 && (
                <Pagination
                    count={photos.length}
                    progress={progress}
                    containerStyle={styles.dots}
                    dotStyle={DOTS[size]}
                    activeDotStyle={ACTIVE_DOT}
                />
            )}
        </View>
    );
}
