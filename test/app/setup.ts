import AsyncStorage from '@react-native-async-storage/async-storage';
import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';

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

configure({asyncUtilTimeout: 10_000});
// react-query tells its hooks from a timer, where React can't see that the test is waiting for it.
notifyManager.setNotifyFunction(notify => act(notify));

beforeEach(() => AsyncStorage.clear());
