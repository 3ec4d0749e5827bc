import type {PhotoSummary} from '@sevenish/contract';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useTap} from '../../hooks/gestures/useTap';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import Touchable from '../Touchable';
import PhotoCarousel from './PhotoCarousel';

interface Props {
    placeId: string;
    photos: PhotoSummary[];
}

export default function HeaderPhotos({placeId, photos}: Props) {
    const {width} = useWindowDimensions();
    const navigation = useNavigation();
    const [index, setIndex] = useState(0);
    const shown = photos[index] ?? photos[0];
    const tap = useTap(() => shown && navigation.openViewer('Contribute/Photo', {placeId, photoId: shown.id}));
    return (
        <Touchable aria-label={`Header photo ${index + 1} of ${photos.length}`} {...tap}>
            <PhotoCarousel
                photos={photos}
                size="medium"
                width={width}
                height={Math.round(width / 2)}
                onShow={setIndex}
            />
        </Touchable>
    );
}
