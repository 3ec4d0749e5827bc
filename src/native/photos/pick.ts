import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {PhotoTools} from '../../definitions/PhotoTools';

export const pick: PhotoTools['pick'] = async (source, maxSide) => {
    const {assets, didCancel, errorCode} = await (source === 'camera' ? launchCamera : launchImageLibrary)({
        mediaType: 'photo',
        maxWidth: maxSide,
        maxHeight: maxSide,
        quality: 0.9,
        // Makes iOS convert HEIC to JPEG.
        assetRepresentationMode: 'compatible',
    });
    const uri = assets?.[0]?.uri;
    if (uri) {
        return {status: 'picked', uri};
    }
    if (didCancel) {
        return {status: 'cancelled'};
    }
    return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
};
