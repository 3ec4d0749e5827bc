import {PHOTO_LIMITS, Refusal, type PhotoSize} from '@sevenish/contract';
import pLimit, {type LimitFunction} from 'p-limit';
import sharp, {type Sharp} from 'sharp';
import {rgbaToThumbHash} from 'thumbhash';
import {RateLimited} from '../../platform/rateLimit';
import {createTurns} from '../../platform/turns';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MEDIUM_SIDE = 1080;
const THUMB_SIDE = 320;
const THUMB_QUALITIES = [72, 55, 40, 25, 10, 1];
const PLACEHOLDER_SIDE = 32;
const LARGE_PIXELS = 16_000_000;
const MAX_WAITING = 32;
const RETRY_SECONDS = 5;
export const MAX_THUMB_BYTES = 20_000;

// Two photos at a time, on a thread each, leave half of Node's thread pool to other requests.
sharp.concurrency(1);
sharp.cache(false);
const onEncoder = pLimit(2);
// Neither one person nor large photos, which take seconds and hundreds of megabytes, ever have both encoders.
const inPersonsTurn = createTurns({atOnce: 1, waiting: 12});
const asLargePhoto = pLimit(1);

export interface EncodedPhoto {
    width: number;
    height: number;
    placeholder: string;
    files: Record<PhotoSize, Buffer>;
}

function refuseFile(message: string): never {
    throw new Refusal('UNSUPPORTED_FILE', message, {photo: message});
}

function within(image: Sharp, side: number): Sharp {
    return image.resize(side, side, {fit: 'inside', withoutEnlargement: true});
}

/** Reads the header alone, so a file that would be costly to decode is refused before it is. */
async function countPixels(bytes: Buffer): Promise<number> {
    const readHeader = async () => sharp(bytes, {limitInputPixels: false}).metadata();
    const header = await readHeader().catch(() => undefined);
    if (!header || !ACCEPTED_FORMATS.includes(header.format)) {
        refuseFile('This file isn’t a JPEG, PNG or WebP photo. If it is HEIC, save it as a JPEG first.');
    }
    const pixels = header.width * header.height;
    if (pixels > PHOTO_LIMITS.megapixels * 1_000_000) {
        throw new Refusal('TOO_LARGE', `A photo can be at most ${PHOTO_LIMITS.megapixels} megapixels.`);
    }
    return pixels;
}

async function encodeThumb(image: Sharp): Promise<Buffer> {
    const square = image.resize(THUMB_SIDE, THUMB_SIDE);
    for (const quality of THUMB_QUALITIES) {
        const thumb = await square.jpeg({quality}).toBuffer();
        if (thumb.length < MAX_THUMB_BYTES) {
            return thumb;
        }
    }
    throw new Error('No thumbnail was small enough');
}

async function encode(bytes: Buffer): Promise<EncodedPhoto> {
    // sharp writes no metadata. The other sizes come from this one, because holding raw pixels sets off full garbage
    // collections, which delay every request.
    const {data: full, info} = await within(sharp(bytes, {autoOrient: true, failOn: 'error'}), PHOTO_LIMITS.side)
        .flatten({background: 'white'})
        .toColourspace('srgb')
        .jpeg({quality: 82})
        .toBuffer({resolveWithObject: true})
        .catch(() => refuseFile('This photo is damaged or incomplete. Try another.'));
    const {width, height} = info;
    const side = Math.min(width, height);
    const middle = {
        left: Math.floor((width - side) / 2),
        top: Math.floor((height - side) / 2),
        width: side,
        height: side,
    };
    const tiny = await within(sharp(full), PLACEHOLDER_SIDE).ensureAlpha().raw().toBuffer({resolveWithObject: true});
    return {
        width,
        height,
        placeholder: Buffer.from(rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data)).toString('base64'),
        files: {
            full,
            medium: await within(sharp(full), MEDIUM_SIDE).jpeg({quality: 78}).toBuffer(),
            thumbnail: await encodeThumb(sharp(full).extract(middle)),
        },
    };
}

async function unlessCrowded(line: LimitFunction, work: () => Promise<EncodedPhoto>): Promise<EncodedPhoto> {
    if (line.pendingCount >= MAX_WAITING) {
        throw new RateLimited('A lot of photos are arriving right now. Please try again in a moment.', RETRY_SECONDS);
    }
    return line(work);
}

/** Turns an uploaded file into upright JPEGs without metadata, or refuses it. */
export function encodePhoto(uploaderId: string, bytes: Buffer): Promise<EncodedPhoto> {
    const run = () => unlessCrowded(onEncoder, () => encode(bytes));
    return inPersonsTurn(uploaderId, async () =>
        (await countPixels(bytes)) > LARGE_PIXELS ? unlessCrowded(asLargePhoto, run) : run(),
    );
}
