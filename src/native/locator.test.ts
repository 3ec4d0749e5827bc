import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid} from 'react-native';
import {runOn} from '../../test/app/runOn';
import {locator} from './locator';

jest.mock('@react-native-community/geolocation', () => ({
    setRNConfiguration() {},
    requestAuthorization: jest.fn(),
    getCurrentPosition: jest.fn(found => found({coords: {latitude: 40.7, longitude: -73.9, altitude: 12}})),
}));

const FOUND = {status: 'found', position: {lat: 40.7, lng: -73.9}};
const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PermissionsAndroid.PERMISSIONS;

function answerOnAndroid(approximate) {
    runOn('android');
    const prompt = jest
        .spyOn(PermissionsAndroid, 'requestMultiple')
        .mockResolvedValue({[ACCESS_COARSE_LOCATION]: approximate, [ACCESS_FINE_LOCATION]: 'denied'});
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(
        async name => name === ACCESS_COARSE_LOCATION && approximate === 'granted' && prompt.mock.calls.length > 0,
    );
    return prompt;
}

beforeEach(() => jest.clearAllMocks());

test('on iOS the search starts after the prompt is answered, and later ones wait for no answer', async () => {
    const first = locator.locate();
    await new Promise(setImmediate);
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
    const [allow] = Geolocation.requestAuthorization.mock.lastCall;
    allow();
    expect(await first).toEqual(FOUND);
    expect(await locator.locate()).toEqual(FOUND);
});

test('on Android an approximate grant is enough, and is not asked about again', async () => {
    const prompt = answerOnAndroid('granted');
    expect([await locator.locate(), await locator.locate()]).toEqual([FOUND, FOUND]);
    expect(prompt).toHaveBeenCalledTimes(1);
    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({enableHighAccuracy: false, timeout: 10_000});
});

test.each([
    ['will do under an approximate', [ACCESS_COARSE_LOCATION], FOUND],
    ['is too old under a precise', [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION], {status: 'unavailable'}],
])('on Android a position from nine minutes ago %s grant', async (_, granted, result) => {
    runOn('android');
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async name => granted.includes(name));
    Geolocation.getCurrentPosition.mockImplementationOnce((found, fail, {maximumAge}) =>
        maximumAge > 9 * 60_000 ? found({coords: {latitude: 40.7, longitude: -73.9}}) : fail({code: 3}),
    );
    expect(await locator.locate()).toEqual(result);
});

test.each(['denied', 'never_ask_again'])('on Android the answer %s reads no position', async answer => {
    answerOnAndroid(answer);
    expect(await locator.locate()).toEqual({status: 'denied'});
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
    ['a refusal', 1, 'denied'],
    ['no provider', 2, 'unavailable'],
    ['a timeout', 3, 'unavailable'],
])('%s (code %d) gives %s', async (_, code, status) => {
    answerOnAndroid('granted');
    Geolocation.getCurrentPosition.mockImplementationOnce((_found, fail) => fail({code}));
    expect(await locator.locate()).toEqual({status});
});
