import type {PhotoSummary} from '@sevenish/contract';
import type {ImageStyle} from 'expo-image';
import type {StyleProp} from 'react-native';
import Picture from '../Picture';

interface Props {
    photo: PhotoSummary;
    /** Defaults to the thumbnail. */
    url?: string;
    style: StyleProp<ImageStyle>;
}

export default function PlacePhoto({photo, url = photo.thumbnailUrl, style}: Props) {
    const blurred = photo.placeholder ? {thumbhash: photo.placeholder} : undefined;
    return <Picture url={url} placeholder={blurred} placeholderContentFit="cover" style={style} />;
}
