import {Platform} from 'react-native';

const usual = Platform.OS;

/** Lasts until the test ends. */
export function runOn(os: string) {
    Object.assign(Platform, {OS: os});
}

afterEach(() => runOn(usual));
