import {waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, NativeModules} from 'react-native';

test('follows the connection without asking any host', async () => {
    NativeModules.RNCNetInfo = {
        getCurrentState: async () => ({type: 'wifi', isConnected: true}),
        configure() {},
        addListener() {},
        removeListeners() {},
    };
    const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request was expected.'));
    const listener = jest.fn();
    const stop = require('./online').online.watch(listener);
    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));

    const report = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    report({type: 'none', isConnected: false});
    expect(listener).toHaveBeenLastCalledWith(false);
    report({type: 'unknown', isConnected: null});
    expect(listener).toHaveBeenLastCalledWith(true);
    stop();
    report({type: 'none', isConnected: false});
    expect(listener).toHaveBeenLastCalledWith(true);
    expect(fetched).not.toHaveBeenCalled();
});
