import {withTimeout} from 'es-toolkit';
import {createGeocoder} from './adapters/geocoder';
import {createIdentityProviders} from './adapters/identityProviders';
import {createMailer} from './adapters/mailer';
import {createMediaStore} from './adapters/media';
import {createPushRelay} from './adapters/push';
import {createServer} from './createServer';
import {connect} from './platform/database/connect';
import {listen} from './platform/http/listen';
import {checkSetup} from './platform/monitoring/checkSetup';
import {createLog, logStrayErrors} from './platform/monitoring/log';
import {readSettings} from './platform/settings';
import {runCommand} from './runCommand';

// Under the 30 seconds after which supervisors usually kill a process.
const DRAIN_LIMIT_MS = 25_000;

await runCommand(async environment => {
    const settings = readSettings(environment);
    const log = createLog(settings.LOG_LEVEL);
    logStrayErrors(log);
    const db = connect(settings.DATABASE_URL, {serving: true});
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
    await checkSetup(server.context);

    const drain = await listen(server);
    log.info({port: settings.PORT}, 'Listening');

    // The listeners stay, because a signal to the whole process group comes a second time from npm.
    await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    log.info('Draining');
    await withTimeout(() => drain().then(server.close), DRAIN_LIMIT_MS).catch(err => {
        log.error({err}, 'Stopped with work unfinished');
        process.exitCode = 1;
    });
    process.exit();
});
