import {Config} from 'react-native-config';
import {runOn} from '../../test/app/runOn';
import {canShowMap, readSettings} from './settings';

jest.mock('react-native-config', () => ({Config: {}}));
jest.mock('react-native-device-info', () => ({getVersion: () => '1.2.3', getBuildNumber: () => '45'}));

test('reads the address however it was typed', () => {
    runOn('android');
    Config.SERVER_URL = ' https://sevenish.example/ ';
    expect(readSettings()).toEqual({
        serverUrl: 'https://sevenish.example',
        version: '1.2.3',
        build: '45',
        os: 'android',
    });
});

test.each([undefined, '', 'sevenish.example', 'https://'])('names the setting when the address is %p', address => {
    Config.SERVER_URL = address;
    expect(readSettings).toThrow('Set SERVER_URL in .env');
});

test.each([
    ['ios', '', true],
    ['android', '', false],
    ['android', 'key', true],
])('on %s with the maps key %p, a map can be shown: %p', (os, key, expected) => {
    runOn(os);
    Config.GOOGLE_MAPS_API_KEY = key;
    expect(canShowMap()).toBe(expected);
});
