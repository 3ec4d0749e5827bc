import {Linking} from 'react-native';
import {runOn} from '../../test/app/runOn';
import {createLinks} from './links';

const PLACE = {name: 'Fish & Chips (Quay)', lat: 51.4779, lng: -1e-7};
const onLaunch = jest.fn();
const links = createLinks({onLaunch});
const opened = () => Linking.openURL.mock.calls.flat();

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

test('directions open Apple Maps on iOS', async () => {
    await links.openDirections(PLACE);
    expect(opened()).toEqual(['https://maps.apple.com/?daddr=51.477900,-0.000000']);
});

test('directions on Android fall back to any maps app, and fail when there is none', async () => {
    runOn('android');
    const noApp = new Error('No Activity found to handle Intent');
    Linking.openURL.mockRejectedValueOnce(noApp);
    await links.openDirections({...PLACE, lng: -0.01});
    expect(opened()).toEqual([
        'google.navigation:q=51.477900,-0.010000',
        'geo:51.477900,-0.010000?q=51.477900,-0.010000(Fish%20%26%20Chips%20Quay)',
    ]);
    Linking.openURL.mockRejectedValue(noApp);
    await expect(links.openDirections(PLACE)).rejects.toBe(noApp);
});

test('looking a place up searches the maps app for its name, round its position', async () => {
    await links.lookUp({...PLACE, lng: -0.01});
    runOn('android');
    await links.lookUp({...PLACE, lng: -0.01});
    expect(opened()).toEqual([
        'https://maps.apple.com/?q=Fish%20%26%20Chips%20Quay&sll=51.477900,-0.010000',
        'geo:51.477900,-0.010000?q=Fish%20%26%20Chips%20Quay',
    ]);
});

test('hears the launching link, later ones, and that of a new activity, until told to stop', async () => {
    const heard = [];
    Linking.getInitialURL.mockResolvedValueOnce('sevenish://invite/A').mockResolvedValue('sevenish://plan/C');
    const stop = links.watch(url => heard.push(url));
    await new Promise(setImmediate);
    const [[, receive], [relaunch]] = [Linking.addEventListener.mock.lastCall, onLaunch.mock.lastCall];
    receive({url: 'sevenish://place/B'});
    await relaunch();
    stop();
    await relaunch();
    expect(heard).toEqual(['sevenish://invite/A', 'sevenish://place/B', 'sevenish://plan/C']);
});
