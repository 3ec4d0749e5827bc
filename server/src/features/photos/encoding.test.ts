import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {noise} from '../../../test/arbitraries';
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

    const {files, width, height} = await encodePhoto(original);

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
    assert.ok((await encodePhoto(photo)).files.thumbnail.length < MAX_THUMB_BYTES);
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
        await assertBare((await encodePhoto(await image.toBuffer())).files.thumbnail);
    }
    const clear = await encodePhoto(await plain(20, 20, 4, '#0000').png().toBuffer());
    assert.deepEqual(await pixelAt(clear.files.full, 5, 5), [255, 255, 255]);
});

test('a crowd of uploads is turned away once the line is full', async () => {
    const photo = await plain(8, 8).jpeg().toBuffer();
    const results = await Promise.allSettled(Array.from({length: 50}, () => encodePhoto(photo)));
    const refusals = results.flatMap(result => result.reason?.code ?? []);
    assert.deepEqual([...new Set(refusals)], ['RATE_LIMITED']);
    assert.ok(refusals.length < 20);
    assert.equal(results.at(-1).reason.retryAfterSeconds, 5);
});
