import {photoPath, type Photo, type PhotoSize} from '@sevenish/contract';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {usePhotoHeaders} from '../../hooks/photos/usePhotoHeaders';
import Picture from '../Picture';

interface Props {
    photo: Photo;
    /** The full size is shown whole, and the others are cropped to fit. */
    size?: PhotoSize;
    alt?: string;
}

/** Fills its parent with a photo in any state of review. */
function PhotoImage({photo, size = 'thumbnail', alt}: Props) {
    const {ready, headers} = usePhotoHeaders(photo);
    const fit = size === 'full' ? 'contain' : 'cover';
    return (
        ready && (
            <Picture
                url={photoPath(photo.id, size)}
                headers={headers}
                alt={alt}
                placeholder={{thumbhash: photo.placeholder}}
                contentFit={fit}
                placeholderContentFit={fit}
                style={StyleSheet.absoluteFill}
            />
        )
    );
}

export default memo(PhotoImage);
