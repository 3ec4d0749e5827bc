import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer as createHttpServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Duration, type DurationLike} from 'luxon';
import {pino} from 'pino';
import {startInbox} from '../../dev/server/inbox';
import {createSettableClock} from '../../dev/server/settableClock';
import {createMailer} from '../src/adapters/mailer';
import {createDiskStore} from '../src/adapters/media/disk';
import {createServer} from '../src/createServer';
import type {ServerParts} from '../src/platform/context';
import {defineTopic} from '../src/platform/realtime/events';
import {hub} from '../src/platform/realtime/socket/hub';
import {readSettings} from '../src/platform/settings';
import {createClient} from './client';
import {createTestDatabase, type TestDatabase} from './database';
import {eventually} from './eventually';

export const TEST_ENVIRONMENT = {
    SECRET_KEY: 'a key that only the tests ever use',
    MAIL_FROM: 'Sevenish <hello@sevenish.test>',
};

/** A Friday, hours from midnight in London, New York and Los Angeles. */
const USUAL_START = '2026-06-12T16:00:00Z';

const DUE_JOBS = `
    select from graphile_worker.jobs
    where task_identifier = any(?) and (locked_at is not null or (run_at <= now() and attempts < max_attempts))`;

const marks = defineTopic<string>('marks');

interface Options extends Partial<Omit<ServerParts, 'clock'>> {
    /** Another server's database, to run two on one. */
    database?: TestDatabase;
    environment?: Record<string, string>;
    now?: string;
    /** Where on its own origin sign-in may return to. */
    redirectPaths?: string[];
    /** Serves more on the server's origin. */
    front?(app: RequestListener): RequestListener;
}

/** The real server on loopback, with a database, an SMTP inbox and a media folder of its own. */
export async function startTestServer({
    database: sharedDatabase,
    environment,
    now = USUAL_START,
    redirectPaths,
    front,
    ...parts
}: Options = {}) {
    const database = sharedDatabase ?? (await createTestDatabase({durable: false}));
    const inbox = await startInbox();
    const mediaFolder = await mkdtemp(join(tmpdir(), 'sevenish-media-'));
    const clock = createSettableClock();
    clock.set(now);

    // Only the client ends an idle connection. After a stall, the server could end one that holds a new request.
    const listener = createHttpServer({keepAliveTimeout: 0}).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
    const settings = readSettings({
        ...TEST_ENVIRONMENT,
        DATABASE_URL: database.url,
        PUBLIC_URL: url,
        SMTP_URL: inbox.smtpUrl,
        ...environment,
    });
    const {db} = database;
    const server = await createServer({
        settings,
        db,
        clock,
        log: pino({level: 'error'}, process.stderr),
        mailer: createMailer(settings),
        media: createDiskStore(mediaFolder),
        extraRedirectUris: redirectPaths?.map(path => url + path),
        ...parts,
    });
    listener.on('request', front?.(server.app) ?? server.app).on('upgrade', server.upgrade);

    const jobNames = server.context.features.flatMap(({jobs = []}) => jobs.map(job => job.name));
    // Schedules follow the real clock, and would start a job in the middle of any test. So all count as done.
    await db.raw(
        `insert into graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
         select unnest(?::text[]), now(), '9999-01-01'
         on conflict (identifier) do update set last_execution = excluded.last_execution`,
        [jobNames],
    );

    /** Waits until no job is due or running. */
    async function finishJobs() {
        await eventually(async () => (await db.raw(DUE_JOBS, [jobNames]).options({name: 'due jobs'})).rowCount === 0);
    }

    const marksHeard = new Set<string>();
    marks.subscribe(server.context, mark => marksHeard.add(mark));

    return {
        url,
        context: server.context,
        database,
        db,
        inbox,
        mediaFolder,
        clock,
        nobody: createClient(url),
        finishJobs,

        /** Waits until this server has heard the events of every commit so far, which trail the reply to a request. */
        async catchUp() {
            const mark = randomUUID();
            await marks.publish(db, mark);
            await eventually(() => marksHeard.delete(mark));
        },

        /** Moves the clock on, and runs the jobs that fall due. */
        async advance(duration: DurationLike) {
            const ms = Duration.fromDurationLike(duration).toMillis();
            // A running job can't be rescheduled, and may be about to fail.
            await finishJobs();
            clock.set(new Date(clock.now().getTime() + ms));
            // The heartbeat runs on a real timer, so without this an open app would count as closed.
            await hub(server.context).renewPresence();
            await db.raw(
                `select graphile_worker.reschedule_jobs(array[id], run_at => run_at - ? * interval '1 millisecond')
                 from graphile_worker.jobs`,
                [ms],
            );
            // Spares the wait for the next poll.
            await db.raw('notify "jobs:insert"');
            await finishJobs();
        },

        async stop() {
            listener.close().closeAllConnections();
            await finishJobs().finally(server.close);
            await inbox.close();
            await rm(mediaFolder, {recursive: true});
            if (!sharedDatabase) {
                await database.drop();
            }
        },
    };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
