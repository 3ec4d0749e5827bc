import {toByteArray} from 'base64-js';
import {Image} from 'react-native-compressor';
import type {PhotoTools} from '../../definitions/PhotoTools';

export const compress: PhotoTools['compress'] = async (uri, maxSide) => {
    const base64 = await Image.compress(uri, {
        // This method turns the pixels upright, so the orientation tag can go with the rest of the metadata.
        compressionMethod: 'auto',
        maxWidth: maxSide,
        maxHeight: maxSide,
        output: 'jpg',
        // Asked for a file, Android hands back the original whenever that is the smaller.
        returnableOutputType: 'base64',
    });
    // Android breaks its base64 into lines.
    return toByteArray(base64.replace(/\s/g, ''));
};
