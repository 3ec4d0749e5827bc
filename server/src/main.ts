import {once} from 'node:events';
import {createServer as createHttpServer} from 'node:http';
import {createGeocoder} from './adapters/geocoder';
import {createIdentityProviders} from './adapters/identityProviders';
import {createMailer} from './adapters/mailer';
import {createMediaStore} from './adapters/media';
import {createPushRelay} from './adapters/push';
import {createServer} from './createServer';
import {connect} from './database/connect';
import {runCommand} from './runCommand';
import {createLog} from './runtime/log';
import {readSettings} from './settings';

await runCommand(async environment => {
    const settings = readSettings(environment);
    const log = createLog(settings.LOG_LEVEL);
    const db = connect(settings.DATABASE_URL);
    const server = await createServer({
        settings,
        db,
        log,
        clock: {now: () => new Date()},
        mailer: createMailer(settings),
        media: await createMediaStore(settings.MEDIA_URL),
        push: createPushRelay(settings),
        geocoder: createGeocoder(settings),
        identityProviders: createIdentityProviders(settings),
    });

    const listener = createHttpServer(server.app).on('upgrade', server.upgrade).listen(settings.PORT, settings.HOST);
    await once(listener, 'listening');
    log.info({port: settings.PORT}, 'Listening');

    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    listener.close();
    await server.close();
    await db.destroy();
});
