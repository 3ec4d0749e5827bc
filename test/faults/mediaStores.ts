import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {readdir, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {range, uniq} from 'es-toolkit';
import type {Bench} from '../../bench/harness/bench';
import {despiteOutages} from '../../bench/harness/patience';
import {scratchFolder} from '../../bench/harness/processes';
import {createMediaStore, type MediaStore} from '../../server/src/adapters/media';
import {isOutage} from '../../server/src/platform/http/outage';
import {BUCKET, bucketUrl, connectToStore, startSeaweed} from './harness/seaweed';
import {startStandIn} from './harness/standIn';

async function checkStore(store: MediaStore) {
    assert.equal(await store.get('never/stored.jpg'), undefined);
    await assert.doesNotReject(store.remove('never/stored.jpg'));

    const files = [1, 15_000_000, ...range(20_000, 20_020)].map(size => ({
        key: `photos/${size % 7}/${size}.jpg`,
        bytes: randomBytes(size),
    }));
    // Two reports of one photo write one key at the same moment.
    await Promise.all([...files, ...files].map(({key, bytes}) => store.put(key, bytes)));
    for (const {key, bytes} of files) {
        assert.ok((await store.get(key))?.equals(bytes), `${key} came back changed`);
        await store.remove(key);
        assert.equal(await store.get(key), undefined);
    }
}

/** The S3 store gives up on a call after some seconds, which 44 writes at once can take on a slow machine. */
const patient = (store: MediaStore): MediaStore => ({
    put: (key, bytes) => despiteOutages(() => store.put(key, bytes), isOutage),
    get: key => despiteOutages(() => store.get(key), isOutage),
    remove: key => despiteOutages(() => store.remove(key), isOutage),
});

async function diskStore(bench: Bench) {
    const folder = await scratchFolder(bench);
    const store = await createMediaStore(pathToFileURL(folder).href);
    await checkStore(store);
    assert.match((await stat(join(folder, 'photos'))).mode.toString(8), /0$/, 'Other users can read the photos');

    await writeFile(join(folder, 'drafts/crashed.jpg.1'), 'the first half');
    assert.equal(await store.get('crashed.jpg'), undefined);
    await store.remove('crashed.jpg');
    assert.deepEqual(await readdir(join(folder, 'drafts')), []);
}

async function checkVersionedBucket(bench: Bench, endpoint: string, store: MediaStore) {
    const admin = connectToStore(endpoint);
    bench.defer(() => admin.destroy());
    async function versions() {
        const {Versions = [], DeleteMarkers = []} = await admin.listObjectVersions({Bucket: BUCKET, Prefix: 'media/'});
        return [...Versions, ...DeleteMarkers].map(({Key}) => Key).filter(key => key.endsWith('.jpg'));
    }

    await store.put('photos/deleted.jpg', randomBytes(99));
    await admin.putBucketVersioning({Bucket: BUCKET, VersioningConfiguration: {Status: 'Enabled'}});
    for (const name of ['deleted', 'deleted', 'kept']) {
        await store.put(`photos/${name}.jpg`, randomBytes(99));
    }
    assert.ok((await versions()).length >= 4, 'The bucket keeps no versions');
    await store.remove('photos/deleted.jpg');
    assert.deepEqual(uniq(await versions()), ['media/photos/kept.jpg']);
}

async function s3Store(bench: Bench) {
    const failing = await startStandIn(bench, (_request, response) => response.sendStatus(503));
    await assert.rejects((await createMediaStore(bucketUrl(failing))).get('a.jpg'), isOutage);
    const halting = await startStandIn(bench, (_request, response) =>
        response.set('Content-Length', '99').write('half'),
    );
    await assert.rejects((await createMediaStore(bucketUrl(halting))).get('a.jpg'), isOutage);

    const endpoint = await startSeaweed(bench);
    if (endpoint) {
        const store = patient(await createMediaStore(bucketUrl(endpoint)));
        await checkStore(store);
        await checkVersionedBucket(bench, endpoint, store);
        // A wrong key must not pass for a missing photo.
        const lockedOut = patient(await createMediaStore(bucketUrl(endpoint, 'wrong')));
        await assert.rejects(lockedOut.get('a.jpg'), {name: 'SignatureDoesNotMatch'});
    }
}

export const trials = {disk: diskStore, s3: s3Store};
