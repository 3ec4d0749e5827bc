import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import CrashBoundary from '../../src/components/frame/CrashBoundary';
import * as launching from '../../src/launch';
import {SCREENS} from '../../src/screens';
import {xhrTransport} from '../../src/services/api/xhrTransport';
import {pass, press} from '../app/startApp';
import {fakeAccounts} from '../fakeRoutes/accounts';
import {createFakeServer} from '../fakeRoutes/fakeServer';

jest.mock('../../src/services/api/xhrTransport');
jest.mock('../../src/services/socket/webSocket', () => ({openWebSocket: () => ({send() {}, close() {}})}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/geolocation', () => ({
    setRNConfiguration() {},
    requestAuthorization: allow => allow(),
    getCurrentPosition: found => found({coords: {latitude: 40.7, longitude: -73.9}}),
}));
jest.mock('expo', () => ({}));
jest.mock('expo-file-system', () => require('../app/fileSystem'));
jest.mock('react-native-app-auth', () => ({authorize: async () => ({idToken: 'identity'})}));
jest.mock('react-native-calendar-events');
jest.mock('react-native-config', () => ({Config: {SERVER_URL: 'https://sevenish.test'}}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('react-native-keychain', () => require('../app/keychain').createKeychain());
jest.mock('react-native-maps', () => require('../app/maps'));
jest.mock('react-native-video', () => 'Video');

/** A value for every parameter that any route requires, by its type, so that only a new type needs a line here. */
function everyParameter() {
    const folder = join(__dirname, '../../src/definitions/routes');
    const declarations = readdirSync(folder).map(file => readFileSync(join(folder, file), 'utf8'));
    const samples = {
        string: randomUUID(),
        'string[]': [randomUUID()],
        number: 0,
        boolean: false,
        ReportTargetType: 'place',
        EditSubject: 'hours',
        'MealTime[]': [{date: '2027-01-08', time: '19:00'}],
    };
    const fields = declarations.join().matchAll(/(\w+): ([\w[\]]+)/g);
    return Object.fromEntries([...fields].map(([, name, type]) => [name, samples[type]]));
}

const shown = () => screen.getByTestId(VISIBLE_SCREEN_TEST_ID).find(({props}) => props.componentName).props;

const launch = jest.spyOn(launching, 'launch');

test('the phone’s entry signs in, follows its launching link and opens every screen', async () => {
    const {routes, authenticate} = fakeAccounts();
    xhrTransport.mockImplementation(createFakeServer(routes, authenticate).transport);
    Linking.getInitialURL.mockResolvedValue('sevenish://people');
    const crashes = jest.spyOn(CrashBoundary, 'getDerivedStateFromError');
    mockNativeComponents();
    const registrations = jest.spyOn(Navigation, 'registerComponent');

    render(<ApplicationMock entryPoint={() => require('../../index')} />);
    await waitFor(() => expect(shown().componentName).toBe('Auth/Welcome'));
    await press(/e-mail/i);
    await waitFor(() => expect(shown().componentName).toBe('People/List'));

    const {platform, session} = launch.mock.results[0].value;
    const registered = registrations.mock.calls.map(([route]) => route);
    expect(registered).toEqual(Object.keys(SCREENS));
    const params = everyParameter();
    for (const route of registered) {
        await act(() => platform.navigator.push(shown().componentId, {route, params}));
        await pass(20);
        expect({route: shown().componentName, crashes: crashes.mock.calls}).toEqual({route, crashes: []});
        await act(() => platform.navigator.close(shown().componentId));
    }

    await act(() => session.signOut());
    await waitFor(() => expect(shown().componentName).toBe('Auth/Welcome'));
});
