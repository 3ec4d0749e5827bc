import {Image, type ImageProps} from 'expo-image';
import {useServices} from '../hooks/useServices';

interface Props extends Omit<ImageProps, 'source'> {
    /** A full URL, or a path on the server. */
    url: string;
    headers?: Record<string, string>;
}

/** A remote photo. Without `alt` it is decoration. */
export default function Picture({url, headers, alt = '', ...image}: Props) {
    const uri = useServices().api.resolve(url);
    return (
        <Image
            source={{uri, headers}}
            recyclingKey={uri}
            accessible={alt !== ''}
            accessibilityLabel={alt}
            draggable={false}
            {...image}
        />
    );
}
