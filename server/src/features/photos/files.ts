import {PHOTO_SIZES, type PhotoSize} from '@sevenish/contract';
import type {Context} from '../../platform/context';

export function mediaKey(photoKey: string, size: PhotoSize): string {
    return `${photoKey}-${size}.jpg`;
}

export function mediaKeys(photoKey: string): string[] {
    return PHOTO_SIZES.map(size => mediaKey(photoKey, size));
}

/** The JPEG of a photo in any state. */
export async function readPhotoFile(
    {db, media}: Context,
    wanted: string,
    size: PhotoSize,
): Promise<Buffer | undefined> {
    const photo = await db('photos').where({id: wanted}).first('key');
    return photo && media.get(mediaKey(photo.key, size));
}
