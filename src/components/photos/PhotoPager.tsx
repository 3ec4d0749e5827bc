import type {Photo} from '@sevenish/contract';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Carousel, type CarouselPanGesture, type CarouselRef} from 'react-native-reanimated-carousel';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {spokenPhoto} from '../../entities/contributionWording';
import PhotoImage from './PhotoImage';
import PinchToZoom from './PinchToZoom';

interface Props {
    photos: Photo[];
    index: number;
    onTurn(index: number): void;
}

// The carousel's paging mode ignores a slow drag, however long. This momentum lets a flick turn one page.
const FLING_SECONDS = 0.15;

function oneFingerOnly(pan: CarouselPanGesture) {
    pan.maxPointers(1);
}

export default function PhotoPager({photos, index, onTurn}: Props) {
    const {width, height} = useSafeAreaFrame();
    const carousel = useRef<CarouselRef>(null);

    useEffect(() => {
        if (carousel.current?.getCurrentIndex() !== index) {
            carousel.current?.scrollTo({index, animated: false});
        }
    }, [index]);

    return (
        <Carousel
            ref={carousel}
            data={photos}
            defaultIndex={index}
            loop={false}
            snapMode="nearest"
            snapMomentum={FLING_SECONDS}
            renderWindowSize={3}
            onSnapToItem={onTurn}
            onConfigurePanGesture={oneFingerOnly}
            style={[StyleSheet.absoluteFill, {width, height}]}
            renderItem={({item}) => (
                <PinchToZoom>
                    <PhotoImage photo={item} size="full" alt={item === photos[index] ? spokenPhoto(item) : ''} />
                </PinchToZoom>
            )}
        />
    );
}
