import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanupAsync, configure} from '@testing-library/react-native/pure';
import {createDice} from '../../dev/demo/dice';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-modules-core', () => ({uuid: {v4: require('node:crypto').randomUUID}}));
jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn(async () => true)}));
jest.mock('expo-image', () => {
    const {createElement} = require('react');
    const Image = props => createElement('Image', props);
    return {Image: Object.assign(Image, {clearDiskCache: jest.fn(), clearMemoryCache: jest.fn(), prefetch: jest.fn()})};
});
// react-native-navigation's mock calls the deprecated name of remx's `observer`.
jest.mock('remx', () => {
    const remx = jest.requireActual('remx');
    return {...remx, connect: () => remx.observer};
});

configure({asyncUtilTimeout: 10_000});

beforeEach(() => {
    // This also puts the clock back to its start.
    jest.clearAllTimers();
    const dice = createDice(7);
    jest.spyOn(Math, 'random').mockImplementation(() => dice.between(0, 999_999) / 1_000_000);
    return AsyncStorage.clear();
});
// The library's own clean-up first waits a turn outside `act`, in which timers would update the screen.
afterEach(cleanupAsync);
