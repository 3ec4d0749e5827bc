import manifest from '../../package.json';
import type {Platform} from '../../src/definitions/Platform';
import {device, signalOf} from './device';
import {pickFiles} from './files';
import {navigator} from './navigator/navigator';
import {openSocket, transport} from './network';
import {photos} from './photos';
import {push} from './push';
import {signIn} from './signIn';
import {calendar, links, locator, secrets, share} from './system';
import DatePicker from './views/DatePicker';
import LeafletMap from './views/LeafletMap';
import Video from './views/Video';

const [version = '', build = ''] = manifest.version.split('+');

export const browserPlatform: Platform = {
    settings: {serverUrl: location.origin, version, build, os: 'ios'},
    navigator,
    transport,
    openSocket,
    online: signalOf('online'),
    foreground: signalOf('foreground'),
    uses24HourClock: () => device.getState().uses24HourClock,
    signIn,
    secrets,
    locator,
    photos,
    pickFiles,
    calendar,
    share,
    links,
    views: {Map: LeafletMap, Video, DatePicker},
    push: device.getState().hasPushGateway ? push : undefined,
};
