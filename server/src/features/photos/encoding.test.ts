import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {noise} from '../../../test/arbitraries';
import {eventually} from '../../../test/eventually';
import {assertBare, cameraPhoto} from '../../../test/photos';
import {encodePhoto, MAX_THUMB_BYTES} from './encoding';

const plain = (width, height, channels = 3, background = 'teal') =>
    sharp({create: {width, height, channels, background}});
const pixelAt = async (file, left, top) => [
    ...(await sharp(file).extract({left, top, width: 1, height: 1}).raw().toBuffer()),
];

test('a sideways 12-megapixel photo with GPS comes out upright, within 2048 px and bare', async () => {
    const original = await cameraPhoto({width: 4000, height: 3000, orientation: 6});
    await assert.rejects(assertBare(original));

    const {files, width, height} = await encodePhoto('ana', original);

    assert.deepEqual({width, height}, {width: 1536, height: 2048});
    assert.deepEqual(await assertBare(files.full), {width, height});
    assert.deepEqual(await assertBare(files.medium), {width: 810, height: 1080});
    assert.deepEqual(await assertBare(files.thumbnail), {width: 320, height: 320});
    const [red, green] = await pixelAt(files.full, 1500, 30);
    assert.ok(red > 200 && green < 50, 'The red corner has turned to the top right');
});

test('even pure noise gives a thumbnail under 20 kB', async () => {
    const photo = await sharp(noise(320 * 320 * 3), {raw: {width: 320, height: 320, channels: 3}})
        .png()
        .toBuffer();
    assert.ok((await encodePhoto('ana', photo)).files.thumbnail.length < MAX_THUMB_BYTES);
});

test('odd shapes and colour spaces are taken, and transparency turns white', async () => {
    const odd = [
        plain(1, 1).png(),
        plain(9000, 2).png(),
        plain(2, 9000).jpeg(),
        plain(50, 50).toColourspace('cmyk').jpeg(),
        plain(50, 50).toColourspace('b-w').jpeg(),
        plain(50, 50).toColourspace('rgb16').png(),
        plain(50, 50).webp(),
    ];
    for (const image of odd) {
        await assertBare((await encodePhoto('ana', await image.toBuffer())).files.thumbnail);
    }
    const clear = await encodePhoto('ana', await plain(20, 20, 4, '#0000').png().toBuffer());
    assert.deepEqual(await pixelAt(clear.files.full, 5, 5), [255, 255, 255]);
});

/** Stops these files as they are decoded, each on its encoder, until they are let go. */
function stall({mock}, ...files) {
    let letGo;
    const released = new Promise(resolve => (letGo = resolve));
    const stalled = {count: 0, letGo};
    const {toBuffer} = sharp.prototype;
    mock.method(sharp.prototype, 'toBuffer', async function (options) {
        if (files.includes(this.options.input.buffer)) {
            stalled.count++;
            await released;
        }
        return toBuffer.call(this, options);
    });
    return stalled;
}

for (const [what, uploaders, side] of [
    ['one person’s photos', ['ana', 'ana', 'ana'], 8],
    ['several people’s large photos', ['ana', 'cleo'], 4100],
]) {
    test(`${what} leave an encoder for someone else`, async t => {
        const slow = await plain(side, side).jpeg().toBuffer();
        const stalled = stall(t, slow);
        const theirs = Promise.all(uploaders.map(uploader => encodePhoto(uploader, slow)));
        await eventually(() => stalled.count);

        assert.equal((await encodePhoto('ben', await plain(9, 9).jpeg().toBuffer())).width, 9);
        assert.equal(stalled.count, 1);
        stalled.letGo();
        await theirs;
    });
}

test('a crowd of uploads is turned away once the line is full', async t => {
    const photo = await plain(8, 8).jpeg().toBuffer();
    const stalled = stall(t, photo);
    const uploads = Array.from({length: 35}, (_, person) => encodePhoto(String(person), photo));
    await assert.rejects(Promise.all(uploads), {code: 'RATE_LIMITED', retryAfterSeconds: 5});
    stalled.letGo();
    assert.equal((await Promise.allSettled(uploads)).filter(({value}) => value).length, 34);
});
