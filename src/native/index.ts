// Expo replaces globals such as URL when it loads. Loading it first keeps them the same for the whole run.
import 'expo';
import {uses24HourClock} from 'react-native-localize';
import type {Platform} from '../definitions/Platform';
import {xhrTransport} from '../services/api/xhrTransport';
import {openWebSocket} from '../services/socket/webSocket';
import {deferred, deferredView} from './deferred';
import {foreground} from './foreground';
import {createLinks} from './links';
import {createNavigator} from './navigator';
import {online} from './online';
import {secrets} from './secrets';
import {canShowMap, readSettings} from './settings';

const load = {
    signIn: (): typeof import('./signIn') => require('./signIn'),
    locator: (): typeof import('./locator') => require('./locator'),
    pick: (): typeof import('./photos/pick') => require('./photos/pick'),
    compress: (): typeof import('./photos/compress') => require('./photos/compress'),
    files: (): typeof import('./photos/files') => require('./photos/files'),
    pickFiles: (): typeof import('./pickFiles') => require('./pickFiles'),
    calendar: (): typeof import('./calendar') => require('./calendar'),
    share: (): typeof import('./share') => require('./share'),
    map: (): typeof import('./views/NativeMap') => require('./views/NativeMap'),
    video: (): typeof import('./views/NativeVideo') => require('./views/NativeVideo'),
    iosDatePicker: (): typeof import('./views/DateSheet') => require('./views/DateSheet'),
    androidDatePicker: (): typeof import('./views/DateDialog') => require('./views/DateDialog'),
};

export function createNativePlatform(): Platform {
    const settings = readSettings();
    const navigator = createNavigator();
    return {
        settings,
        navigator,
        transport: xhrTransport,
        openSocket: openWebSocket,
        online,
        foreground,
        uses24HourClock,
        secrets,
        links: createLinks(navigator),
        signIn: provider => load.signIn().signIn(settings.serverUrl, provider),
        locator: deferred(() => load.locator().locator),
        photos: {
            pick: (source, maxSide) => load.pick().pick(source, maxSide),
            compress: (uri, maxSide) => load.compress().compress(uri, maxSide),
            files: deferred(() => load.files().files),
        },
        pickFiles: maxBytes => load.pickFiles().pickFiles(maxBytes),
        calendar: deferred(() => load.calendar().calendar),
        share: deferred(() => load.share().share),
        views: {
            Map: canShowMap() ? deferredView(() => load.map().default) : undefined,
            Video: deferredView(() => load.video().default),
            DatePicker: deferredView(() => load[`${settings.os}DatePicker`]().default),
        },
    };
}
