import {Image} from 'expo-image';
import type {Platform} from '../definitions/Platform';
import {createApi} from './api/createApi';
import {createSend} from './api/send';
import {createOfflineCopies} from './cache/createOfflineCopies';
import {createQueries} from './cache/createQueries';
import {forgetFormerHome} from './cache/forgetFormerHome';
import {reloadOnChanges} from './cache/liveQueries';
import {persistCache} from './cache/persistCache';
import {createConnection} from './connection/createConnection';
import {createLinkRouter} from './links/createLinkRouter';
import {closingPopupsFirst, createPopups} from './navigation/popups';
import {createNotices} from './notices';
import {createPreferences} from './preferences';
import {createSession} from './session/createSession';
import {createSocketService} from './socket/createSocketService';

async function forgetPictures() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** The shared services, on which each feature's services are built. */
export function createCore(device: Platform) {
    const popups = createPopups();
    const platform: Platform = {...device, navigator: closingPopupsFirst(device.navigator, popups)};
    const connection = createConnection(platform, createSend(platform));
    const session = createSession(platform, connection);
    const api = createApi(platform.settings.serverUrl, connection.send, session);
    const socket = createSocketService(platform, connection, api);
    const queries = createQueries(connection, platform.foreground);
    const offlineCopies = createOfflineCopies(queries);
    const notices = createNotices();
    reloadOnChanges(queries, socket);
    forgetFormerHome(queries, session);
    session.join(persistCache(queries, platform.settings));
    session.join(offlineCopies);
    session.join(notices);
    session.join(socket);
    session.join({wipe: forgetPictures});
    session.join({wipe: () => platform.share.deleteCopies()});
    return {
        platform,
        connection,
        session,
        queries,
        offlineCopies,
        notices,
        popups,
        api,
        socket,
        preferences: createPreferences(),
        links: createLinkRouter(platform),
    };
}

export type Core = ReturnType<typeof createCore>;
