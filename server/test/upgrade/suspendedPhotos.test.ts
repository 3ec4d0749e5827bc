import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {down, up} from '../../migrations/120_suspended_photos';
import {decideSuspension} from '../../src/features/accounts';
import {addPerson, MODERATOR} from '../people';
import {cameraPhoto, decidePhotos} from '../photos';
import {startTestServer} from '../server';

const server = await startTestServer();
after(server.stop);

async function addPortrayed() {
    const person = await addPerson(server);
    const photo = await person.call('uploadProfilePhoto', {photo: await cameraPhoto()});
    await decidePhotos(server, photo);
    return {id: person.id, isShown: async () => (await fetch(photo.url)).ok};
}

test('the photo of an account that was suspended before the upgrade is away until the account is restored', async () => {
    const [ana, sam] = [await addPortrayed(), await addPortrayed()];
    await decideSuspension(server.context, MODERATOR, sam.id, true);
    await down(server.db);
    assert.equal(await sam.isShown(), true);

    await up(server.db);
    assert.deepEqual([await ana.isShown(), await sam.isShown()], [true, false]);
    await decideSuspension(server.context, MODERATOR, sam.id, false);
    assert.equal(await sam.isShown(), true);
});
