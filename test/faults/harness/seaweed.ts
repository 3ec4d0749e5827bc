import assert from 'node:assert/strict';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {S3} from '@aws-sdk/client-s3';
import {retry} from 'es-toolkit';
import which from 'which';
import type {Bench} from '../../../bench/harness/bench';
import {HANG_LIMIT_MS} from '../../../bench/harness/patience';
import {LOOPBACK, scratchFolder, startProcess} from '../../../bench/harness/processes';
import {quietPort} from '../../../server/test/ports';

export const BUCKET = 'sevenish';
// With characters that an address has to escape.
const KEYS = {accessKeyId: 'test-key', secretAccessKey: 'a/secret+for the tests'};
const OTHER_PORTS = [
    'master.port',
    'master.port.grpc',
    'volume.port',
    'volume.port.grpc',
    'filer.port',
    'filer.port.grpc',
    's3.port.grpc',
];

/** The MEDIA_URL of the test bucket behind an endpoint. */
export function bucketUrl(endpoint: string, secret = KEYS.secretAccessKey): string {
    return `s3://${KEYS.accessKeyId}:${encodeURIComponent(secret)}@${BUCKET}/media?endpoint=${endpoint}`;
}

export const connectToStore = (endpoint: string) =>
    new S3({endpoint, forcePathStyle: true, region: 'us-east-1', credentials: KEYS});

/** Starts a real S3-compatible store on loopback and gives its endpoint. Only outside CI may it be missing. */
export async function startSeaweed(bench: Bench): Promise<string | undefined> {
    const command = await which('weed', {nothrow: true});
    if (!command) {
        assert.ok(!process.env.CI, 'SeaweedFS (weed) must be on PATH in CI.');
        console.log('    S3 is skipped, because SeaweedFS (weed) is not on PATH.');
        return undefined;
    }

    const folder = await scratchFolder(bench);
    const credentials = [{accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey}];
    await writeFile(
        join(folder, 's3.json'),
        JSON.stringify({identities: [{name: 'test', credentials, actions: ['Admin']}]}),
    );
    const ports = await Promise.all(OTHER_PORTS.map(async flag => `-${flag}=${await quietPort()}`));
    const {url} = await startProcess(bench, port => ({
        command,
        args: [
            ...['server', `-ip=${LOOPBACK}`, `-ip.bind=${LOOPBACK}`, '-master.telemetry=false', '-master.peers=none'],
            ...['-dir=.', '-master.volumeSizeLimitMB=64', '-volume.max=32', '-filer.localSocket=filer.sock'],
            ...['-s3', '-s3.config=s3.json', `-s3.port=${port}`, '-s3.port.iceberg=0', '-s3.localSocket=s3.sock'],
            ...ports,
        ],
        environment: {},
        folder,
        healthPath: '/healthz',
    }));

    const client = connectToStore(url);
    const untilReady = {signal: AbortSignal.timeout(HANG_LIMIT_MS), delay: 500};
    await retry(() => client.createBucket({Bucket: BUCKET}), untilReady);
    // It takes the first write at once, and holds up the next until it has run for about 15 seconds.
    for (const Key of ['first', 'second']) {
        await retry(() => client.putObject({Bucket: BUCKET, Key, Body: Buffer.alloc(100_000)}), untilReady);
    }
    client.destroy();
    return url;
}
