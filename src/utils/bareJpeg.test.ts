import fc from 'fast-check';
import {bareJpeg} from './bareJpeg';

const segment = (type, body) => [0xff, type, Math.floor((body.length + 2) / 256), (body.length + 2) % 256, ...body];
const ascii = text => Array.from(text, letter => letter.charCodeAt(0));
const jpeg = (...parts) => Uint8Array.from([0xff, 0xd8, ...parts.flat(), 0xff, 0xd9]);

const PICTURE = [
    segment(0xe2, ascii('ICC_PROFILE\0P3')),
    segment(0xee, ascii('Adobe')),
    segment(0xdb, [1, 2, 3]),
    segment(0xc2, [8, 0, 1, 0, 1]),
    [...segment(0xda, [1]), 7, 0xff, 0x00, 0xff, 0xd3, 9],
    segment(0xc4, [4, 5]),
    [...segment(0xda, [1]), 0xff, 0x00],
];

const anyBytes = fc.array(fc.constantFrom(0, 1, 0xff, 0xd8, 0xd9, 0xda, 0xe1), {maxLength: 400, size: 'max'});
const metadata = fc
    .tuple(fc.oneof(fc.integer({min: 0xe0, max: 0xef}), fc.constant(0xfe)), anyBytes)
    .map(made => segment(...made));

test('metadata goes wherever it stands, between scans and after the end too, and the picture stays whole', () => {
    const gaps = fc.array(fc.array(metadata, {maxLength: 2}), {minLength: PICTURE.length, maxLength: PICTURE.length});
    fc.assert(
        fc.property(gaps, anyBytes, (hidden, trailer) => {
            const laden = jpeg(...PICTURE.map((part, at) => [...hidden[at].flat(), ...part]));
            expect(bareJpeg(Uint8Array.from([...laden, ...trailer]))).toEqual(jpeg(...PICTURE));
        }),
        {seed: 5},
    );
});

test('padding before a marker is skipped', () => {
    expect(bareJpeg(jpeg([0xff, 0xff], segment(0xe1, ascii('Exif')), ...PICTURE))).toEqual(jpeg(...PICTURE));
});

test('another format, or a JPEG cut off at any point, is refused', () => {
    const whole = jpeg(segment(0xe1, ascii('Exif')), ...PICTURE);
    for (let length = 0; length < whole.length; length++) {
        expect(bareJpeg(whole.subarray(0, length))).toBeUndefined();
    }
    expect(bareJpeg(Uint8Array.from(ascii('\0\0\0\x18ftypheic')))).toBeUndefined();
});
