import Geolocation from '@react-native-community/geolocation';
import {once} from 'es-toolkit';
import {PermissionsAndroid, Platform} from 'react-native';
import type {LocateResult, Locator} from '../definitions/Locator';

const PERMISSION_DENIED = 1;

// High accuracy fails under an approximate grant, and the library's own timeout is ten minutes.
const OPTIONS = {enableHighAccuracy: false, timeout: 10_000};

const MAX_AGE_MS = 60_000;
// Android renews an approximate position only about every ten minutes, so waiting for a fresher one times out.
const MAX_APPROXIMATE_AGE_MS = 15 * 60_000;

Geolocation.setRNConfiguration({
    // On Android the library would ask again at every use after an approximate grant.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
});

async function askOnAndroid(): Promise<boolean> {
    const {ACCESS_COARSE_LOCATION: approximate, ACCESS_FINE_LOCATION: precise} = PermissionsAndroid.PERMISSIONS;
    if (await PermissionsAndroid.check(approximate)) {
        return true;
    }
    const answers = await PermissionsAndroid.requestMultiple([approximate, precise]);
    return answers[approximate] === PermissionsAndroid.RESULTS.GRANTED;
}

// The timeout would otherwise run while the person reads the prompt. The library answers only the first such request.
const awaitAnswerOnIos = once(
    () => new Promise(answer => Geolocation.requestAuthorization(() => answer(null), answer)),
);

function readPosition(maximumAge: number): Promise<LocateResult> {
    return new Promise(resolve =>
        Geolocation.getCurrentPosition(
            ({coords}) => resolve({status: 'found', position: {lat: coords.latitude, lng: coords.longitude}}),
            ({code}) => resolve({status: code === PERMISSION_DENIED ? 'denied' : 'unavailable'}),
            {...OPTIONS, maximumAge},
        ),
    );
}

export const locator: Locator = {
    async locate() {
        if (Platform.OS === 'ios') {
            await awaitAnswerOnIos();
            return readPosition(MAX_AGE_MS);
        }
        if (!(await askOnAndroid())) {
            return {status: 'denied'};
        }
        const precise = await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION);
        return readPosition(precise ? MAX_AGE_MS : MAX_APPROXIMATE_AGE_MS);
    },
};
