import {secureAddress} from '@sevenish/contract';
import {string} from 'yup';

const FINGERPRINT = /\b[0-9A-F]{2}(?:[: ]?[0-9A-F]{2}){31}\b/g;
const FINGERPRINT_LIST = /^(?:[0-9A-F]{2}(?::[0-9A-F]{2}){31}(?:,|$))+$/;
const BETWEEN_FINGERPRINTS = /^(?:SHA-?256(?: DIGEST)?:?|[\s,;"[\]])*$/;

/** The Play Console, keytool and apksigner each print a fingerprint their own way. */
function tidyFingerprints(pasted: string): string {
    const text = pasted.toUpperCase();
    const found = text.match(FINGERPRINT) ?? [];
    return BETWEEN_FINGERPRINTS.test(text.replace(FINGERPRINT, ''))
        ? found.map(fingerprint => fingerprint.match(/\w\w/g)!.join(':')).join(',')
        : pasted;
}

/** The settings that name the published phone apps. */
export const APP_SETTINGS = {
    APP_STORE_URL: secureAddress(),
    PLAY_STORE_URL: secureAddress(),
    IOS_APP_ID: string()
        .trim()
        .transform((value: string) => value.replace(/^\w+/, team => team.toUpperCase()))
        .matches(
            /^[A-Z0-9]{10}(\.[A-Za-z0-9-]+){2,}$/,
            'IOS_APP_ID must be the team id, a dot and the bundle id, like A1B2C3D4E5.app.sevenish.',
        ),
    /** A comma-separated list of fingerprints. */
    ANDROID_CERT_SHA256: string()
        .transform(tidyFingerprints)
        .matches(
            FINGERPRINT_LIST,
            'ANDROID_CERT_SHA256 must hold SHA-256 fingerprints, each 32 pairs of hex digits. A SHA-1 has only 20.',
        ),
};
