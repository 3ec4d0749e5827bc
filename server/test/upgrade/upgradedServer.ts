import {cp, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {mapValues} from 'es-toolkit';
import pg from 'pg';
import {FormBrowser} from '../../../dev/signIn/FormBrowser';
import {readRecording, recordingPath} from '../../../test/upgrade/recording';
import {createDiskStore} from '../../src/adapters/media/disk';
import {createClient} from '../client';
import {createTestDatabase, type TestDatabase} from '../database';
import {startTestServer, type TestServer} from '../server';

async function restore(release: string, {url, db}: TestDatabase, queueTime: string) {
    // A connection of its own, because a dump changes its session's settings.
    const client = new pg.Client(url);
    await client.connect();
    await client.query(await readFile(recordingPath(release, 'database.sql'), 'utf8')).finally(() => client.end());

    // The queue keeps the database's real time, so each job is put as far off as it was when recorded.
    await db.raw(
        `select graphile_worker.reschedule_jobs(array[id],
             run_at => now() + extract(epoch from run_at - ?::timestamptz) * interval '1 second')
         from graphile_worker.jobs`,
        [queueTime],
    );
}

/** Today's server, started on what that release stored, at the moment when it was recorded. */
export async function startUpgradedServer(release: string, options: Parameters<typeof startTestServer>[0] = {}) {
    const {serverTime, queueTime, secretKey} = readRecording(release, 'keys.json');
    const database = await createTestDatabase({empty: true, durable: false});
    const mediaFolder = await mkdtemp(join(tmpdir(), 'sevenish-upgrade-'));
    const discard = () => Promise.all([database.drop(), rm(mediaFolder, {recursive: true})]);
    let server: TestServer;
    try {
        await restore(release, database, queueTime);
        await cp(recordingPath(release, 'media'), mediaFolder, {recursive: true});
        server = await startTestServer({
            now: serverTime,
            ...options,
            database,
            media: createDiskStore(mediaFolder),
            environment: {SECRET_KEY: secretKey, ...options.environment},
        });
    } catch (error) {
        await discard();
        throw error;
    }

    const keys = readRecording(release, 'keys.json', server.url);
    return {
        ...server,
        mediaFolder,
        keys,

        /** Each calls the API with the old access token, until `renew` has traded the refresh token for another. */
        people: mapValues(keys.people, recorded => {
            let tokens = recorded;
            async function renew() {
                tokens = await server.nobody.call('refreshSession', {refreshToken: tokens.refreshToken});
            }
            return {...recorded, renew, ...createClient(server.url, () => tokens.accessToken)};
        }),

        /** Opens a page in a browser that holds the old cookies of the moderator, the owner or the guest. */
        async openAs(visitor: string, address: string) {
            const browser = new FormBrowser();
            keys.cookies[visitor].forEach(cookie => browser.cookies.setCookieSync(cookie, server.url));
            await browser.open(new URL(address, server.url));
            return browser;
        },

        stop: () => server.stop().finally(discard),
    };
}
