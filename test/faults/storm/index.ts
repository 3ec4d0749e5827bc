import assert from 'node:assert/strict';
import {countBy, delay, range, sumBy} from 'es-toolkit';
import type {Bench} from '../../../bench/harness/bench';
import {formatNumber} from '../../../bench/harness/table';
import {assertDiscreet} from '../../../server/test/logs';
import {auditMessages, auditPhotos, auditRatings, auditVotes} from './audit';
import {startCluster, type Cluster} from './cluster';
import {gatherCrowd, type Crowd} from './crowd';
import {stallServices} from './stalls';

const FULL = {messages: 10_000, pairs: 20, kills: 20, cuts: 8, drains: 2};
const QUICK = {messages: 300, pairs: 3, kills: 1, cuts: 1, drains: 1};
const OUTAGE_MS = 3_000;
// A server that starts while a service is slow gives the reason, which is about no person.
const SETUP_COMPLAINT = /^.*"A service does not work".*\n/gm;

const FAULTS = {
    SIGKILL: (cluster: Cluster) => cluster.replaceServer('SIGKILL'),
    SIGTERM: async (cluster: Cluster) => assert.equal(await cluster.replaceServer('SIGTERM'), 0),
    'database connections cut': ({lines}: Cluster) => lines.database.cut(),
    'database connections gone silent': (cluster: Cluster) => cluster.failOver(),
    async 'database away'({lines}: Cluster) {
        lines.database.refuse();
        await delay(OUTAGE_MS);
        lines.database.mend();
    },
    'services stalled': stallServices,
};

/** Kills both servers while one of them is in the middle of a job, and gives the address that the job must still mail. */
async function orphanJob(cluster: Cluster, {until}: Crowd) {
    const {lines} = cluster;
    lines.smtp.stall();
    const to = await cluster.queueMail();
    await until(lines.smtp.keepsSomeoneWaiting);
    lines.smtp.mend();
    await cluster.killAll();
    return to;
}

async function storm(bench: Bench) {
    const {messages, pairs, kills, cuts, drains} = bench.quick ? QUICK : FULL;
    const cluster = await startCluster(bench);
    const crowd = await gatherCrowd(bench, cluster, pairs);
    const {phones} = crowd;
    const rounds = [
        'services stalled',
        ...range(kills).flatMap(turn => [
            'SIGKILL',
            turn < cuts && 'database connections cut',
            turn < drains && 'SIGTERM',
        ]),
        'database away',
        'database connections gone silent',
    ].filter(Boolean);

    const orphanedMail = await orphanJob(cluster, crowd);
    for (const fault of rounds) {
        await crowd
            .liveThrough(() => FAULTS[fault](cluster, crowd), Math.ceil(messages / rounds.length / phones.length))
            .catch(cause => {
                const errors = cluster.logs.join('').match(/^\{"level":[56]0.*/gm) ?? [];
                throw new Error([`After “${fault}”. The last errors logged:`, ...errors.slice(-5)].join('\n'), {cause});
            });
        // Every round, because a later rating or vote would cover for a lost one.
        await auditRatings(cluster, crowd);
        await auditVotes(cluster, crowd);
    }
    // The servers that lost their database must run jobs again, as well as answer.
    const lastMail = await cluster.queueMail();
    await crowd.until(() => [orphanedMail, lastMail].every(cluster.inbox.latestTo));
    await auditMessages(cluster, crowd);
    await auditPhotos(cluster, crowd);
    const logLines = sumBy(cluster.logs, log => assertDiscreet(log.replace(SETUP_COMPLAINT, '')));
    assert.ok(logLines > 0, 'Nothing was logged');

    const writes = formatNumber(rounds.length * phones.length);
    const retries = (kind: string) => formatNumber(sumBy(phones, phone => phone.retries[kind]));
    return [
        ...Object.entries(countBy(rounds, String)).map(([fault, times]) => `${times} × ${fault}`),
        `${formatNumber(crowd.written())} messages, ${writes} ratings, ${writes} votes, ${crowd.acknowledged.photoIds.length} photos`,
        `${retries('connections')} reconnections and ${retries('requests')} repeated requests by ${phones.length} phones`,
        `Nothing lost, doubled or out of order, and nothing personal in ${formatNumber(logLines)} log lines`,
    ];
}

export const trials = {storm};
