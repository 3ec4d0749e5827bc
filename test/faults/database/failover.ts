import assert from 'node:assert/strict';
import {noop, sumBy} from 'es-toolkit';
import type {Bench} from '../../../bench/harness/bench';
import {isRunning} from '../../../bench/harness/processes';
import {formatNumber} from '../../../bench/harness/table';
import {enqueue} from '../../../server/src/platform/jobs/queue';
import {sendMail} from '../../../server/src/platform/mail/sendMail';
import {newAddress} from '../../../server/test/people';
import {prepareSiteOn, startPostgres, startStandby} from '../harness/postgres';
import {proxyTo} from '../harness/proxy';
import {startServer} from '../harness/servers';
import {auditMessages, auditPhotos, auditRatings, auditVotes} from '../storm/audit';
import {gatherCrowd} from '../storm/crowd';

const FULL = {pairs: 10, messagesEach: 40};
const QUICK = {pairs: 3, messagesEach: 10};

export async function failover(bench: Bench) {
    const {pairs, messagesEach} = bench.quick ? QUICK : FULL;
    const primary = await startPostgres(bench);
    const replication = await proxyTo(bench, primary.superuserUrl);
    const standby = await startStandby(bench, replication.url);
    await primary.sql(`alter system set synchronous_standby_names = 'ANY 1 (*)'`, 'select pg_reload_conf()');

    const address = await proxyTo(bench, primary.url);
    const site = await prepareSiteOn(bench, address.url);
    const start = () => startServer(bench, site, {environment: {DATABASE_READ_URL: standby.url}});
    const servers = await Promise.all([start(), start()]);
    const cluster = {
        ...site,
        context: servers[0].context,
        get url() {
            return bench.random.pick(servers).url;
        },
        assertNoneCrashed: () =>
            assert.ok(
                servers.every(({child}) => isRunning(child)),
                'A server crashed',
            ),
    };
    const crowd = await gatherCrowd(bench, cluster, pairs);

    async function losePrimary() {
        // From here on the primary holds commits that the standby never gets. None of them may be acknowledged.
        replication.stall();
        crowd.phones.forEach(crowd.write);
        await crowd.until(() => primary.sql(`select 1 from pg_stat_activity where wait_event = 'SyncRep'`));
        await primary.kill();
        replication.refuse();
        assert.equal(await standby.sql('select pg_promote(wait_seconds => 300)'), 't');
        address.moveTo(standby.port);
    }
    const rounds = [noop, losePrimary, noop];
    for (const fault of rounds) {
        await crowd.liveThrough(fault, messagesEach);
        await auditRatings(cluster, crowd);
        await auditVotes(cluster, crowd);
    }
    await auditMessages(cluster, crowd);
    await auditPhotos(cluster, crowd);

    const to = newAddress();
    await enqueue(cluster.context, site.db, sendMail, {to, subject: 'After the failover', text: 'Jobs still run.'});
    await crowd.until(() => site.inbox.latestTo(to));

    const writes = rounds.length * crowd.phones.length;
    return [
        `${formatNumber(crowd.written())} messages, ${writes} ratings, ${writes} votes and ${crowd.acknowledged.photoIds.length} photos`,
        `The primary was killed and its standby promoted: ${sumBy(crowd.phones, phone => phone.retries.connections)} reconnections, no restart, nothing lost or doubled`,
    ];
}
