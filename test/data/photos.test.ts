import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {meanBy} from 'es-toolkit';
import exifr from 'exifr';
import sharp from 'sharp';
import {readPhotoFile} from '../../server/src/features/photos/files';
import {addPerson} from '../../server/test/people';
import {assertBare, storedFiles} from '../../server/test/photos';
import {addPlace} from '../../server/test/places';
import {startTestServer} from '../../server/test/server';
import {bareJpeg} from '../../src/utils/bareJpeg';

const server = await startTestServer();
after(server.stop);
const diner = await addPerson(server);
const {id: restaurantId} = await addPlace(server);

const realPhoto = name => readFile(join(process.env.DATA_FOLDER, 'photos', name));
const pixelsOf = bytes => sharp(bytes).raw().toBuffer();

async function uploaded(name) {
    const {id} = await diner.call('uploadPhoto', {restaurantId, photo: await realPhoto(name)});
    return readPhotoFile(server.context, id, 'full');
}

test('a HEIC photo is refused by the app and by the server, and leaves nothing behind', async () => {
    const photo = await realPhoto('gps.heic');
    const {status, message} = await diner.refusal('uploadPhoto', {restaurantId, photo});
    assert.deepEqual([bareJpeg(photo), status, await storedFiles(server)], [undefined, 415, []]);
    assert.match(message, /HEIC/);
});

test('the app strips a phone’s photo of its position without changing a pixel', async () => {
    const original = await realPhoto('gps.jpg');
    assert.ok((await exifr.gps(original)).latitude);
    const bare = bareJpeg(original);
    await assertBare(bare);
    assert.ok((await pixelsOf(bare)).equals(await pixelsOf(original)));
});

test('one picture under three orientations comes out alike, and no stored file has metadata', async () => {
    const sketchOf = async name => [
        ...(await sharp(await uploaded(name))
            .resize({width: 48})
            .raw()
            .toBuffer()),
    ];
    const upright = await sketchOf('orientation-1.jpg');
    for (const name of ['orientation-3.jpg', 'orientation-6.jpg']) {
        const sketch = await sketchOf(name);
        assert.equal(sketch.length, upright.length);
        assert.ok(meanBy([...sketch.entries()], ([at, value]) => Math.abs(value - upright[at])) < 3, name);
    }
    await uploaded('gps.jpg');
    const files = await storedFiles(server);
    assert.equal(files.length, 12);
    for (const file of files) {
        await assertBare(await readFile(join(server.mediaFolder, file)));
    }
});
