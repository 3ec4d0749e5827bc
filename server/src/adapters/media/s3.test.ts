import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {createMediaStore} from '.';
import {OBJECT_ACTIONS, pretendS3} from '../../../test/standIns/s3';
import {serve} from '../../../test/standIns/serve';
import {isOutage} from '../../platform/http/outage';

const PHOTO = Buffer.from('a photo');
const VERSION_ACTIONS = ['ListBucketVersions', 'DeleteObjectVersion'];

beforeEach(() => delete process.env.AWS_REGION);

async function openBucket(t, options, query = '') {
    const bucket = pretendS3(options);
    const endpoint = await serve(cleanup => t.after(cleanup), bucket.app);
    return {bucket, store: await createMediaStore(`s3://key:secret@sevenish/media?endpoint=${endpoint}${query}`)};
}

test('the region is the address’s, or else AWS_REGION, and Amazon may correct it', async t => {
    for (const [variable, query, signedFor] of [
        ['', '', ['us-east-1']],
        ['eu-west-2', '', ['eu-west-2']],
        ['eu-west-2', '&region=auto', ['auto']],
        ['eu-west-2', '', ['eu-west-2', 'us-east-1']],
    ]) {
        process.env.AWS_REGION = variable;
        const {bucket, store} = await openBucket(t, {region: signedFor.at(-1)}, query);
        await store.put('a.jpg', PHOTO);
        assert.deepEqual(bucket.signedFor, signedFor);
    }
});

test('permission to put, get and delete is enough, though a missing key is then a 403', async t => {
    const {store} = await openBucket(t);
    assert.equal(await store.get('a.jpg'), undefined);
    await store.put('a.jpg', PHOTO);
    assert.deepEqual(await store.get('a.jpg'), PHOTO);
    await store.remove('a.jpg');
    assert.equal(await store.get('a.jpg'), undefined);
});

test('a photo that may not be read does not pass for a missing one', async t => {
    const {store} = await openBucket(t, {allowed: ['PutObject', 'DeleteObject']});
    await store.put('a.jpg', PHOTO);
    await assert.rejects(store.get('a.jpg'), {name: 'AccessDenied'});
});

test('a bucket that takes no writes is an outage, so the phone keeps its photo', async t => {
    const {store} = await openBucket(t, {allowed: ['GetObject']});
    await assert.rejects(store.put('a.jpg', PHOTO), isOutage);
});

test('a versioned bucket keeps nothing of a removed file, and all of its neighbour', async t => {
    const {bucket, store} = await openBucket(t, {versioned: true, allowed: [...OBJECT_ACTIONS, ...VERSION_ACTIONS]});
    for (const key of [...Array(7).fill('a.jpg'), 'a.jpg.webp']) {
        await store.put(key, PHOTO);
    }
    await store.remove('a.jpg');
    await store.remove('never-stored.jpg');
    assert.deepEqual(
        bucket.versions.map(({key}) => key),
        ['media/a.jpg.webp'],
    );
});

test('a removal that may not erase versions names what it lacks, and works when tried again with it', async t => {
    for (const granted of VERSION_ACTIONS) {
        const {bucket, store} = await openBucket(t, {versioned: true, allowed: [...OBJECT_ACTIONS, granted]});
        await store.put('a.jpg', PHOTO);
        await assert.rejects(store.remove('a.jpg'), /Allow s3:ListBucketVersions and s3:DeleteObjectVersion/);

        bucket.allowed.push(...VERSION_ACTIONS);
        await store.remove('a.jpg');
        assert.deepEqual(bucket.versions, []);
    }
});
