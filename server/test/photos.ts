import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import sharp from 'sharp';
import {reviewPhotos, type PhotoDecision} from '../src/features/photos/reviewService';
import type {Context} from '../src/platform/context';
import {MODERATOR} from './people';

/** A JPEG as a phone saves it, with the place and the camera in its EXIF and XMP. Its stored top left corner is red. */
export function cameraPhoto({width = 640, height = 480, orientation = 1} = {}) {
    const patch = (scale: number, background: string) => ({
        create: {width: width * scale, height: height * scale, channels: 3 as const, background},
    });
    return sharp(patch(1, 'teal'))
        .composite([{input: patch(0.25, 'red'), gravity: 'northwest'}])
        .withMetadata({orientation})
        .withExif({
            IFD0: {Make: 'Telltale Camera'},
            IFD3: {
                GPSLatitudeRef: 'N',
                GPSLatitude: '40/1 42/1 0/1',
                GPSLongitudeRef: 'W',
                GPSLongitude: '73/1 57/1 0/1',
            },
        })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Telltale GPSLatitude</x:xmpmeta>')
        .jpeg()
        .toBuffer();
}

/** Checks that the bytes are a JPEG with no metadata, and gives its size. */
export async function assertBare(bytes: Uint8Array) {
    const {format, width, height, exif, xmp, iptc, orientation} = await sharp(bytes).metadata();
    assert.equal(format, 'jpeg');
    assert.deepEqual([exif, xmp, iptc, orientation].filter(Boolean), []);
    assert.ok(!/Exif\0|Telltale|GPSL|xmpmeta/.test(Buffer.from(bytes).toString('latin1')), 'Metadata is left');
    return {width, height};
}

export function decidePhotos({context}: {context: Context}, ...decisions: PhotoDecision[]) {
    return reviewPhotos(context, MODERATOR, decisions);
}

export async function storedFiles({mediaFolder}: {mediaFolder: string}) {
    return (await readdir(mediaFolder, {recursive: true})).filter(name => name.includes('.'));
}
