import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer as createHttpServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {pino} from 'pino';
import {createGeocoder} from '../../server/src/adapters/geocoder';
import type {IdentityProviders} from '../../server/src/adapters/identityProviders';
import {createMailer} from '../../server/src/adapters/mailer';
import {createDiskStore} from '../../server/src/adapters/media/disk';
import {createServer} from '../../server/src/createServer';
import type {Context} from '../../server/src/platform/context';
import {connect} from '../../server/src/platform/database/connect';
import {readSettings} from '../../server/src/platform/settings';
import {seedDemo} from '../demo';
import {drawTowns} from '../demo/basemap';
import {TEST_LOGINS} from '../demo/logins';
import {demoMenus} from '../demo/menus';
import {renewPlans} from '../demo/plans';
import {mediaFolderOf} from '../folders';
import {ensureDemoDatabase} from '../server/demoDatabase';
import {startInbox} from '../server/inbox';
import {databaseUrl} from '../server/localDatabase';
import {createLocalPushRelay} from '../server/localPushRelay';
import {startPretendProviders} from '../signIn/pretendProviders';
import {DEFAULT_PORT, PREVIEW_PATH, SIGNED_IN_PATH} from './api';
import {startBundler, warmBundles} from './bundler';
import {createFront} from './front';
import {onlyAt} from './onlyAt';
import {panelRoutes} from './panelRoutes';

interface Options extends Pick<Context, 'clock'> {
    reset: boolean;
}

async function listen(port: string): Promise<Server> {
    const listener = createHttpServer((_request, response) => {
        response.writeHead(503, {Refresh: '2'}).end('Sevenish is starting.');
    });
    await once(listener.listen(Number(port), '127.0.0.1'), 'listening').catch(({code}: NodeJS.ErrnoException) => {
        throw new Error(`Can’t listen on port ${port} (${code}). Stop what is using it, or set PORT.`);
    });
    return listener;
}

/** `postgres` is the server's own database, so an address that ends in it names only the server. */
function databaseNameIn(url = ''): string {
    const name = url.match(/^\w+:\/\/[^/?]*\/([^?]+)/)?.[1] ?? 'postgres';
    if (!/^[a-z0-9_-]{1,50}$/.test(name)) {
        throw new Error('Name the database in DATABASE_URL with at most 50 small letters, digits, _ or -.');
    }
    return name === 'postgres' ? 'sevenish_dev' : name;
}

/** Serves the real server and the preview until the process ends, and resolves once both answer. */
export async function startPreview(environment: NodeJS.ProcessEnv, {reset, clock}: Options) {
    const {DATABASE_URL, PORT, SECRET_KEY, GEOCODER_URL, DEV_BASEMAP, DEV_PUBLIC_URL} = environment;
    const name = databaseNameIn(DATABASE_URL);
    const basemap = DEV_BASEMAP ? JSON.parse(await readFile(DEV_BASEMAP, 'utf8')) : drawTowns();
    // The port comes first, so that a second run stops before it can touch the first one's database.
    const listener = await listen(PORT || DEFAULT_PORT);
    const localUrl = `http://localhost:${(listener.address() as AddressInfo).port}`;
    const inbox = await startInbox();
    const push = createLocalPushRelay();
    const settings = readSettings({
        DATABASE_URL: databaseUrl(name),
        PUBLIC_URL: DEV_PUBLIC_URL || localUrl,
        SECRET_KEY: SECRET_KEY || 'a key that only the preview ever uses',
        SMTP_URL: inbox.smtpUrl,
        MAIL_FROM: 'Sevenish <hello@sevenish.test>',
        GEOCODER_URL,
    });
    const serverOn = (database: string, identityProviders?: IdentityProviders) =>
        createServer({
            settings: {...settings, DATABASE_URL: databaseUrl(database)},
            db: connect(databaseUrl(database)),
            log: pino({level: 'warn'}),
            clock,
            mailer: createMailer(settings),
            media: createDiskStore(mediaFolderOf(database)),
            push,
            geocoder: createGeocoder(settings),
            identityProviders,
            extraRedirectUris: [settings.PUBLIC_URL + SIGNED_IN_PATH],
        });

    const isDemo = await ensureDemoDatabase(name, {reset}, async draft => {
        console.log(`Seeding the demo town in ${name}.`);
        const {context, close} = await serverOn(draft);
        await seedDemo(context).catch(({stack}: Error) => Promise.reject(new Error(stack)));
        await close();
        await context.db.destroy();
    });
    if (!isDemo) {
        console.log(`${name} holds other data, so it gets no demo town and no test logins.`);
    }

    const providers = isDemo ? await startPretendProviders('localhost') : undefined;
    const {app, upgrade, context, close} = await serverOn(name, providers?.identityProviders);
    if (isDemo) {
        await renewPlans(context);
    }
    const logins = isDemo ? Object.values(TEST_LOGINS) : [];
    const routes = [
        await startBundler(),
        onlyAt(settings.PUBLIC_URL),
        panelRoutes(context, inbox, logins),
        demoMenus(context),
    ];
    const front = createFront({app, routes, push, basemap});
    listener.removeAllListeners('request').on('request', front).on('upgrade', upgrade);

    console.log('Bundling the app. The first time takes a minute or two.');
    await warmBundles(localUrl + PREVIEW_PATH);
    return {url: settings.PUBLIC_URL, closeServer: () => close().then(() => context.db.destroy())};
}
