import type {PlaceCard} from '@sevenish/contract';
import {RADIUS} from '../../styles/tokens';
import CuisineTile from './CuisineTile';
import PlacePhoto from './PlacePhoto';

interface Props {
    place: Pick<PlaceCard, 'photos' | 'cuisines'>;
    size: number;
}

export default function PlaceThumbnail({place: {photos, cuisines}, size}: Props) {
    const shape = {width: size, height: size, borderRadius: RADIUS};
    return photos[0] ? (
        <PlacePhoto photo={photos[0]} style={shape} />
    ) : (
        <CuisineTile cuisines={cuisines} height={size} style={shape} />
    );
}
