import {Platform} from 'react-native';
import {Config} from 'react-native-config';
import {getBuildNumber, getVersion} from 'react-native-device-info';
import type {AppSettings} from '../definitions/System';

export function readSettings(): AppSettings {
    const serverUrl = (Config.SERVER_URL ?? '').trim().replace(/\/+$/, '');
    if (!/^https?:\/\/\S+$/.test(serverUrl)) {
        throw new Error('Set SERVER_URL in .env to the address of the server (see .env.dist), then build again.');
    }
    return {serverUrl, version: getVersion(), build: getBuildNumber(), os: Platform.OS === 'ios' ? 'ios' : 'android'};
}

/** Google Maps ends the process when it is mounted without a key. Apple Maps needs none. */
export function canShowMap(): boolean {
    return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}
