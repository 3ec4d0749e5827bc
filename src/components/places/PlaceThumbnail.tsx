import type {PlaceCard} from '@sevenish/contract';
import {useShownPhotos} from '../../hooks/photos/useShownPhotos';
import {RADIUS} from '../../styles/tokens';
import CuisineTile from './CuisineTile';
import PlacePhoto from './PlacePhoto';

interface Props {
    place: Pick<PlaceCard, 'photos' | 'cuisines'>;
    size: number;
}

export default function PlaceThumbnail({place: {photos, cuisines}, size}: Props) {
    const [photo] = useShownPhotos(photos);
    const shape = {width: size, height: size, borderRadius: RADIUS};
    return photo ? (
        <PlacePhoto photo={photo} style={shape} />
    ) : (
        <CuisineTile cuisines={cuisines} height={size} style={shape} />
    );
}
