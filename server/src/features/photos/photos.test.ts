import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {PHOTO_LIMITS, PHOTO_REJECTIONS} from '@sevenish/contract';
import sharp from 'sharp';
import {untilWaiting} from '../../../test/database';
import {addPerson, MODERATOR} from '../../../test/people';
import {assertBare, cameraPhoto, decidePhotos, storedFiles} from '../../../test/photos';
import {addPlace, changePlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {removeOwner} from '../claims/ownerRemovalService';
import {cardsByIds} from '../places/cards/cardQueries';
import {lockPlaces} from '../places/lockQueries';
import {readPhotoFile} from './files';
import {addHeaderPhoto, listHeaderPhotos, removeHeaderPhoto} from './headerPhotoService';
import {personalData} from './personalData';
import {photoReports} from './reportTarget';
import {listPendingPhotos, undoPhotoReview} from './reviewService';

const server = await startTestServer();
after(() => server.stop());
const {context} = server;
const photo = await cameraPhoto();

async function fixture(place = {}) {
    const [ana, ben] = [await addPerson(server, 'Ana'), await addPerson(server, 'Ben')];
    const {id} = await addPlace(server, place);
    const upload = (fields = {}) => ana.call('uploadPhoto', {restaurantId: id, photo, ...fields});
    const seenBy = async person => (await person.call('listPlacePhotos', {id})).items.map(item => item.id);
    const onCard = async () => (await cardsByIds(context, [id])).get(id).photos.map(item => item.id);
    return {ana, ben, id, upload, seenBy, onCard};
}

async function download(url, person) {
    return fetch(new URL(url, server.url), {
        headers: person ? {authorization: `Bearer ${await person.accessToken()}`} : {},
    });
}

async function filesLeft() {
    await server.finishJobs();
    return (await storedFiles(server)).length;
}

test('a pending or rejected photo, and each of its files, is its uploader’s alone', async () => {
    const {ana, ben, upload, seenBy, onCard} = await fixture();
    const sent = await upload();
    assert.deepEqual([sent.state, sent.width, sent.height], ['pending', 640, 480]);
    assert.deepEqual([await seenBy(ana), await seenBy(ben), await onCard()], [[sent.id], [], []]);

    async function assertPrivate() {
        for (const url of [sent.url, sent.mediumUrl, sent.thumbnailUrl]) {
            const own = await download(url, ana);
            assert.equal(own.headers.get('cache-control'), 'no-store');
            await assertBare(Buffer.from(await own.arrayBuffer()));
            assert.deepEqual([(await download(url, ben)).status, (await download(url)).status], [404, 404]);
        }
    }
    await assertPrivate();
    await assertBare(await readPhotoFile(context, sent.id, 'medium'));

    await decidePhotos(server, {id: sent.id, rejection: 'privacy'});
    await assertPrivate();
    const [mine] = (await ana.call('listMyPhotos')).items;
    assert.deepEqual([mine.state, mine.rejectionReason], ['rejected', PHOTO_REJECTIONS.privacy]);
    assert.equal((await download('/photos/nonsense/full.jpg')).status, 404);
});

test('approval shows a photo everywhere, and undo takes it back', async () => {
    const {ben, upload, seenBy, onCard} = await fixture();
    const sent = await upload();
    const isWaiting = async () =>
        (await listPendingPhotos(context, MODERATOR, {})).items.some(item => item.id === sent.id);
    const standing = async () => [
        await seenBy(ben),
        await onCard(),
        (await download(sent.url)).status,
        await isWaiting(),
    ];

    const {reviewId} = await decidePhotos(server, sent);
    assert.deepEqual(await standing(), [[sent.id], [sent.id], 200, false]);

    const undo = async () => (await undoPhotoReview(context, MODERATOR, reviewId)).photoIds;
    assert.deepEqual(await undo(), [sent.id]);
    assert.deepEqual(await standing(), [[], [], 404, true]);

    await decidePhotos(server, {id: sent.id, rejection: 'quality'});
    assert.deepEqual(await undo(), [], 'A later decision stands');
});

test('of two moderators on the same photos, each photo gets one decision', async () => {
    const {upload} = await fixture();
    const ids = [(await upload()).id, (await upload()).id, (await upload()).id];
    const [approving, rejecting] = await Promise.all([
        decidePhotos(server, ...ids.map(id => ({id}))),
        decidePhotos(server, ...ids.toReversed().map(id => ({id, rejection: 'quality'}))),
    ]);
    assert.deepEqual([...approving.decidedIds, ...rejecting.decidedIds].sort(), ids.toSorted());
    const approved = await server.db('photos').whereIn('id', ids).where({state: 'approved'}).pluck('id');
    assert.deepEqual(approved.sort(), approving.decidedIds.sort());
});

test('an upload that is sent again, even at the same moment, lands once', async () => {
    const {ana, upload, seenBy} = await fixture();
    const before = await filesLeft();
    const clientId = randomUUID();
    const replies = [...(await Promise.all([upload({clientId}), upload({clientId})])), await upload({clientId})];
    assert.deepEqual([...new Set(replies.map(reply => reply.id))], await seenBy(ana));
    assert.equal(await filesLeft(), before + 3);
});

test('a bad file gets a clear refusal and leaves nothing behind', async () => {
    const {ana, id, seenBy} = await fixture();
    const before = await filesLeft();
    const huge = sharp({create: {width: 8000, height: 6300, channels: 3, background: 'white'}});
    const cases = [
        [Buffer.from('Dear chef'), 415, /isn’t a JPEG/],
        [Buffer.alloc(0), 415, /isn’t a JPEG/],
        [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, /isn’t a JPEG/],
        [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 415, /HEIC/],
        [photo.subarray(0, -600), 415, /incomplete/],
        [Buffer.concat([photo, Buffer.alloc(15_000_000)]), 413, /15 MB/],
        [await huge.jpeg({quality: 1, optimiseCoding: false}).toBuffer(), 413, /50 megapixels/],
        [undefined, 400, /Choose a photo/],
    ];
    for (const [bytes, status, message] of cases) {
        const refusal = await ana.refusal('uploadPhoto', {restaurantId: id, photo: bytes});
        assert.match(refusal.message, message);
        assert.equal(refusal.status, status);
    }
    assert.equal((await ana.refusal('uploadPhoto', {restaurantId: randomUUID(), photo})).status, 404);
    assert.deepEqual([await seenBy(ana), await filesLeft()], [[], before]);
});

test('files whose row was never written are cleared away', async t => {
    const {ana, id} = await fixture();
    const before = await filesLeft();
    t.mock.method(context.log, 'error', () => {});
    t.mock.method(context.media, 'put').mock.mockImplementationOnce(() => Promise.reject(new Error('Disk full')), 2);
    assert.equal((await ana.refusal('uploadPhoto', {restaurantId: id, photo})).status, 500);
    await server.advance({hours: 2});
    assert.equal(await filesLeft(), before);
});

test('only its uploader deletes a photo, and its files go too', async () => {
    const {ana, ben, upload, onCard} = await fixture();
    const before = await filesLeft();
    const sent = await upload();
    await decidePhotos(server, sent);
    assert.equal((await ben.refusal('removePhoto', {id: sent.id})).status, 404);
    await ana.call('removePhoto', {id: sent.id});
    assert.deepEqual([await onCard(), await filesLeft()], [[], before]);
});

test('pages hold each photo once, and none from someone whom the viewer blocked', async () => {
    const {ana, ben, id, upload, seenBy} = await fixture();
    await decidePhotos(server, await upload(), await upload(), await upload());
    const first = await ben.call('listPlacePhotos', {id, limit: 2});
    const second = await ben.call('listPlacePhotos', {id, limit: 2, cursor: first.nextCursor});
    assert.deepEqual(
        [...first.items, ...second.items].map(item => item.id),
        await seenBy(ana),
    );

    await ben.call('blockPerson', {userId: ana.id});
    assert.deepEqual(await seenBy(ben), []);
});

test('a profile photo shows to others once approved, and the old one until then', async () => {
    const {ana} = await fixture();
    const inUse = async () => (await server.db('users').where({id: ana.id}).first()).photoId;
    const first = await ana.call('uploadProfilePhoto', {photo});
    assert.equal(await inUse(), null);
    await decidePhotos(server, first);

    await server.advance({minutes: 1});
    const abandoned = await ana.call('uploadProfilePhoto', {photo});
    const second = await ana.call('uploadProfilePhoto', {photo});
    assert.deepEqual([await inUse(), (await ana.call('getProfilePhoto')).photo.id], [first.id, second.id]);
    assert.deepEqual((await decidePhotos(server, abandoned, second)).decidedIds, [second.id]);
    assert.equal(await inUse(), second.id);
    assert.deepEqual([(await download(first.url)).status, (await download(second.url)).status], [404, 200]);

    const setHidden = hidden => server.db.transaction(trx => photoReports.setHidden(context, trx, second.id, hidden));
    await setHidden(true);
    assert.equal(await inUse(), null, 'The replaced photo stays away');
    await setHidden(false);
    assert.equal(await inUse(), second.id);

    await ana.call('removeProfilePhoto');
    assert.deepEqual([await inUse(), (await ana.call('getProfilePhoto')).photo], [null, null]);
});

test('header photos are the owner’s to add, lead at once, and hide with the tier', async () => {
    const {ana, ben, id, upload, seenBy, onCard} = await fixture();
    await changePlace(server, id, {ownerUserId: ben.id, tier: 'free'});
    await assert.rejects(addHeaderPhoto(context, ana, id, photo), {code: 'FORBIDDEN'});
    const header = await addHeaderPhoto(context, ben, id, photo);
    const shared = await upload();
    await decidePhotos(server, shared);
    assert.equal(header.uploader, null);
    assert.deepEqual(
        [await seenBy(ana), await onCard()],
        [
            [header.id, shared.id],
            [header.id, shared.id],
        ],
    );

    await Promise.allSettled(Array.from({length: 12}, () => addHeaderPhoto(context, ben, id, photo)));
    await assert.rejects(removeHeaderPhoto(context, ana, id, header.id), {code: 'FORBIDDEN'});
    await removeHeaderPhoto(context, ben, id, header.id);
    await assert.rejects(removeHeaderPhoto(context, ben, id, shared.id), {code: 'NOT_FOUND'});
    assert.equal((await listHeaderPhotos(context, ben, id)).length, PHOTO_LIMITS.headerPhotos - 1);

    await changePlace(server, id, {tier: 'none'});
    assert.deepEqual(await seenBy(ana), [shared.id]);
});

/** Starts a change while a rival holds the place, and lets the rival go on to the place's photos. */
async function whilePlaceIsHeld(id, change, rival) {
    let changing;
    await server.db.transaction(async trx => {
        await lockPlaces(trx, [id]);
        changing = change().then(() => 'done', String);
        await untilWaiting(server.db, 1);
        await rival(trx);
    });
    assert.equal(await changing, 'done');
}

test('deleting or hiding a header photo doesn’t deadlock with removing its owner', async () => {
    for (const change of [
        (header, owner, id) => assert.rejects(removeHeaderPhoto(context, owner, id, header.id), {code: 'NOT_FOUND'}),
        header => server.db.transaction(trx => photoReports.setHidden(context, trx, header.id, true)),
    ]) {
        const {ana, ben, id, seenBy} = await fixture();
        await changePlace(server, id, {ownerUserId: ben.id, tier: 'free'});
        const header = await addHeaderPhoto(context, ben, id, photo);
        await whilePlaceIsHeld(
            id,
            () => change(header, ben, id),
            trx => removeOwner({...context, db: trx}, MODERATOR, id, ben.id),
        );
        await changePlace(server, id, {tier: 'free'});
        assert.deepEqual(await seenBy(ana), []);
    }
});

test('a review, or undoing one, doesn’t deadlock with deleting the uploader’s account', async () => {
    for (const change of [
        pending => decidePhotos(server, pending),
        (_, reviewId) => undoPhotoReview(context, MODERATOR, reviewId),
    ]) {
        const {ana, id, upload, seenBy} = await fixture();
        const [pending, {reviewId}] = [await upload(), await decidePhotos(server, await upload())];
        await whilePlaceIsHeld(
            id,
            () => change(pending, reviewId),
            trx => personalData.hide(context, trx, ana.id),
        );
        assert.deepEqual(await seenBy(ana), []);
    }
});
