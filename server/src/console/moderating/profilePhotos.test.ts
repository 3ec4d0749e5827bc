import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addPair} from '../../../test/chat';
import {signInModerator, submit} from '../../../test/console';
import {cameraPhoto, decidePhotos} from '../../../test/photos';
import {startTestServer} from '../../../test/server';

const server = await startTestServer();
after(server.stop);
const [dana, eli] = [await signInModerator(server), await signInModerator(server)];

async function fixture() {
    const {ana, ben} = await addPair(server);
    const upload = async () => ben.call('uploadProfilePhoto', {photo: await cameraPhoto()});
    const portrait = await upload();
    await decidePhotos(server, portrait);

    /** Whether a friend is given its address, and whether that address answers. */
    async function isSeen({id, url}) {
        const friends = JSON.stringify(await ana.call('listFriends'));
        return [friends.includes(id), (await fetch(url)).ok];
    }
    return {ana, ben, upload, portrait, isSeen, page: `/console/accounts/${ben.id}`};
}

test('a reported profile photo is taken down from its card, once, and its account stays', async () => {
    const {ana, ben, portrait, isSeen} = await fixture();
    await ana.call('sendReport', {targetType: 'user', targetId: ben.id, reason: 'offensive'});
    await Promise.all([dana.open('/console/reports'), eli.open('/console/reports')]);
    await submit(dana, 'Hide photo', {photo: (await fixture()).portrait.id});
    assert.equal(dana.status, 409);
    await submit(dana, 'Hide photo');
    await submit(eli, 'Hide photo');
    assert.match(dana.text, /Hid a profile photo.*No reports are waiting/s);
    assert.deepEqual([eli.status, await isSeen(portrait)], [409, [false, false]]);
    assert.equal((await ben.call('getProfilePhoto')).photo.rejectionReason, 'A moderator took it down.');

    await dana.open('/console/reports/decided');
    await submit(dana, 'Restore photo');
    assert.deepEqual(await isSeen(portrait), [true, true]);
});

test('a card doesn’t offer to hide a newer photo, which nobody reported', async () => {
    const {ana, ben, upload} = await fixture();
    await ana.call('sendReport', {targetType: 'user', targetId: ben.id, reason: 'offensive'});
    await decidePhotos(server, await upload());
    await dana.open('/console/reports');
    assert.match(dana.text, /no longer shows the reported photo/);
    assert.doesNotMatch(dana.text, /Hide photo/);
});

test('no photo shows while its account is suspended, not even one that is approved meanwhile', async () => {
    const {upload, portrait, isSeen, page} = await fixture();
    const next = await upload();
    await dana.open(page);
    await submit(dana, 'Suspend account');
    assert.deepEqual(await isSeen(portrait), [false, false]);
    await decidePhotos(server, next);
    assert.deepEqual(await isSeen(next), [false, false]);
    await submit(dana, 'Restore account');
    assert.deepEqual(await isSeen(next), [true, true]);
});

test('a photo that is hidden on a suspended account’s page doesn’t return with the account', async () => {
    const {portrait, isSeen, page} = await fixture();
    await dana.open(page);
    for (const button of ['Suspend account', 'Hide photo', 'Restore account']) {
        await submit(dana, button);
    }
    assert.deepEqual(await isSeen(portrait), [false, false]);
    await submit(dana, 'Restore photo');
    assert.deepEqual(await isSeen(portrait), [true, true]);
});

test('discarding a rejected photo keeps the one in use, and a hidden one brings no older one back', async () => {
    const {ben, upload, portrait, isSeen, page} = await fixture();
    await decidePhotos(server, {...(await upload()), rejection: 'quality'});
    await ben.call('discardUnusedProfilePhotos');
    await ben.call('discardUnusedProfilePhotos');
    assert.deepEqual(
        [(await ben.call('getProfilePhoto')).photo.id, await isSeen(portrait)],
        [portrait.id, [true, true]],
    );

    await decidePhotos(server, await upload());
    await dana.open(page);
    await submit(dana, 'Hide photo');
    await ben.call('discardUnusedProfilePhotos');
    assert.deepEqual([(await ben.call('getProfilePhoto')).photo, await isSeen(portrait)], [null, [false, false]]);
});
