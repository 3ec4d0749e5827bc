import assert from 'node:assert/strict';
import {pull} from 'es-toolkit';
import type {Bench} from '../../../bench/harness/bench';
import {isRunning} from '../../../bench/harness/processes';
import {prepareSite} from '../../../bench/harness/server';
import {enqueue} from '../../../server/src/platform/jobs/queue';
import {sendMail} from '../../../server/src/platform/mail/sendMail';
import {newAddress} from '../../../server/test/people';
import {TOWN_CENTER} from '../../../server/test/places';
import {pretendGorush} from '../../../server/test/standIns/gorush';
import {pretendPhoton} from '../../../server/test/standIns/photon';
import {proxyTo, proxyToDatabase} from '../harness/proxy';
import {bucketUrl, startSeaweed} from '../harness/seaweed';
import {startServer, type ServerProcess} from '../harness/servers';
import {startStandIn} from '../harness/standIn';

export const GEOCODED_STREET = 'Telltale Lane';
const SERVER_NAME = 'storm server';

/** Two servers on one site, which reach every service through a proxy. */
export async function startCluster(bench: Bench) {
    const site = await prepareSite(bench);
    const gorush = pretendGorush();
    const relay = await startStandIn(bench, gorush.app);
    const photon = await startStandIn(bench, pretendPhoton([{street: GEOCODED_STREET, ...TOWN_CENTER}]));
    const s3 = await startSeaweed(bench);
    if (s3) {
        site.environment.MEDIA_URL = bucketUrl(s3);
    }

    const lines = {
        database: await proxyToDatabase(bench, site.database.url),
        smtp: await proxyTo(bench, site.inbox.smtpUrl),
        push: await proxyTo(bench, relay),
        geocoder: await proxyTo(bench, photon),
        media: s3 ? await proxyTo(bench, s3) : undefined,
    };
    const environment = {
        DATABASE_URL: lines.database.url,
        PGAPPNAME: SERVER_NAME,
        SMTP_URL: lines.smtp.url,
        PUSH_RELAY_URL: lines.push.url,
        GEOCODER_URL: lines.geocoder.url,
        LOG_LEVEL: 'info',
        ...(lines.media && {MEDIA_URL: bucketUrl(lines.media.url)}),
    };

    const servers: ServerProcess[] = [];
    const logs: string[] = [];

    async function addServer() {
        const log = logs.push('') - 1;
        servers.push(await startServer(bench, site, {environment, onOutput: text => (logs[log] += text)}));
    }

    async function replace(server: ServerProcess, signal: NodeJS.Signals) {
        server.child.kill(signal);
        await addServer();
        pull(servers, [server]);
        return server.exited;
    }

    await Promise.all([addServer(), addServer()]);
    return {
        ...site,
        context: servers[0].context,
        lines,
        pushedTokens: gorush.delivered,
        /** All that each process, past or present, has printed. */
        logs,

        /** Any running server's, as a load balancer would choose. */
        get url() {
            const running = servers.filter(({child}) => isRunning(child));
            return (bench.random.pick(running) ?? servers[0]).url;
        },

        /** Queues a mail as a job, and gives its address. */
        async queueMail() {
            const to = newAddress();
            await enqueue(servers[0].context, site.db, sendMail, {
                to,
                subject: 'Telltale subject',
                text: 'Telltale text',
            });
            return to;
        },

        /** The servers' connections go silent. Those in a transaction keep their locks. */
        async failOver() {
            lines.database.silence();
            // No server hears of this. With their replacements, the idle ones could pass PostgreSQL's usual 100.
            await site.db.raw(
                `select pg_terminate_backend(pid) from pg_stat_activity
                 where datname = current_database() and application_name = ? and state = 'idle'`,
                [SERVER_NAME],
            );
        },

        /** Ends the older server and starts another. Gives the exit code. */
        replaceServer: (signal: NodeJS.Signals) => replace(servers[0], signal),
        killAll: () => Promise.all(servers.map(server => replace(server, 'SIGKILL'))),

        assertNoneCrashed() {
            assert.ok(
                servers.every(({child}) => child.killed || isRunning(child)),
                'A server crashed',
            );
        },
    };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
