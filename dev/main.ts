import {once} from 'node:events';
import {readFile, rm} from 'node:fs/promises';
import {createServer as createHttpServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {parseArgs} from 'node:util';
import {pino} from 'pino';
import {createGeocoder} from '../server/src/adapters/geocoder';
import {createMailer} from '../server/src/adapters/mailer';
import {createDiskStore} from '../server/src/adapters/media/disk';
import {createServer} from '../server/src/createServer';
import {connect} from '../server/src/database/connect';
import {runCommand} from '../server/src/runCommand';
import {readSettings} from '../server/src/settings';
import {seedDemo} from './demo';
import {drawTowns} from './demo/basemap';
import {TEST_LOGINS} from './demo/logins';
import {mediaFolderOf} from './folders';
import {DEFAULT_PORT, PREVIEW_PATH, SIGNED_IN_PATH} from './preview/api';
import {startBundler, warmBundles} from './preview/bundler';
import {createFront} from './preview/front';
import {onlyAt} from './preview/onlyAt';
import {panelRoutes} from './preview/panelRoutes';
import {markSeeded, prepareDatabase} from './server/demoDatabase';
import {startInbox} from './server/inbox';
import {databaseUrl} from './server/localDatabase';
import {createLocalPushRelay} from './server/localPushRelay';
import {startPretendProviders} from './signIn/pretendProviders';

async function listen(port: string): Promise<Server> {
    const listener = createHttpServer((_request, response) => {
        response.writeHead(503, {Refresh: '2'}).end('Sevenish is starting.');
    });
    await once(listener.listen(Number(port), '127.0.0.1'), 'listening').catch(({code}: NodeJS.ErrnoException) => {
        throw new Error(`Can’t listen on port ${port} (${code}). Stop what is using it, or set PORT.`);
    });
    return listener;
}

await runCommand(async ({DATABASE_URL, PORT, SECRET_KEY, GEOCODER_URL, DEV_BASEMAP, DEV_PUBLIC_URL}) => {
    const {values: flags} = parseArgs({options: {reset: {type: 'boolean', default: false}}});
    const basemap = DEV_BASEMAP ? JSON.parse(await readFile(DEV_BASEMAP, 'utf8')) : drawTowns();
    // The port comes first, so that a second run stops before it can touch the first one's database.
    const listener = await listen(PORT || DEFAULT_PORT);
    const name = DATABASE_URL?.match(/^\w+:\/\/[^/?]*\/([^?]+)/)?.[1] ?? 'sevenish_dev';
    const state = await prepareDatabase(name, flags);
    if (state === 'empty') {
        await rm(mediaFolderOf(name), {recursive: true, force: true});
    }

    const bundling = startBundler();
    const inbox = await startInbox();
    const push = createLocalPushRelay();
    const settings = readSettings({
        DATABASE_URL: databaseUrl(name),
        PUBLIC_URL: DEV_PUBLIC_URL || `http://localhost:${(listener.address() as AddressInfo).port}`,
        SECRET_KEY: SECRET_KEY || 'a key that only the preview ever uses',
        SMTP_URL: inbox.smtpUrl,
        MAIL_FROM: 'Sevenish <hello@sevenish.test>',
        GEOCODER_URL,
    });
    const {app, upgrade, context} = await createServer({
        settings,
        db: connect(settings.DATABASE_URL),
        log: pino({level: 'warn'}),
        clock: {now: () => new Date()},
        mailer: createMailer(settings),
        media: createDiskStore(mediaFolderOf(name)),
        push,
        geocoder: createGeocoder(settings),
        identityProviders: (await startPretendProviders('localhost')).identityProviders,
        extraRedirectUris: [settings.PUBLIC_URL + SIGNED_IN_PATH],
    });

    if (state === 'empty') {
        console.log(`Seeding the demo town in ${name}.`);
        await seedDemo(context).catch((error: Error) => {
            throw new Error(error.stack);
        });
        await markSeeded(name);
    } else if (state === 'foreign') {
        console.log(`${name} holds other data, so it gets no demo town and no test logins.`);
    }

    const logins = state === 'foreign' ? [] : Object.values(TEST_LOGINS);
    const routes = [onlyAt(settings.PUBLIC_URL), await bundling, panelRoutes(context, inbox, logins)];
    listener
        .removeAllListeners('request')
        .on('request', createFront({app, routes, push, basemap}))
        .on('upgrade', upgrade);

    const previewUrl = `${settings.PUBLIC_URL}${PREVIEW_PATH}/`;
    console.log('Bundling the app. The first time takes a minute or two.');
    await warmBundles(previewUrl);
    console.log(`Sevenish is running at ${previewUrl}`);
});
