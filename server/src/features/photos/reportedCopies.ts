import {difference} from 'es-toolkit';
import type {Context} from '../../platform/context';
import type {ReportedCopy} from '../../platform/reportTarget';
import type {Job} from '../../platform/jobs/queue';
import {removeMedia} from '../../platform/jobs/removeMedia';
import {readPhotoFile} from './files';

export const copyKey = (photoId: string): string => `reported/${photoId}.jpg`;

/** The uploader can delete a photo, so its reports share a copy of their own. */
export async function keepPhoto(context: Context, {photoId}: ReportedCopy): Promise<string | null> {
    const bytes = photoId && (await readPhotoFile(context, photoId, 'medium'));
    if (!bytes) {
        return null;
    }
    await context.media.put(copyKey(photoId), bytes);
    return copyKey(photoId);
}

/** A copy is made before its report, which may then fail or be a repeat. No purge would find such a copy. */
export const removeUnusedCopies: Job<{photoIds: string[]}> = {
    name: 'remove_unused_copies',
    lane: 'media',
    async run(context, {photoIds}) {
        const keys = photoIds.map(copyKey);
        const used = await context
            .db('reports')
            .whereRaw('copy_photo_key = any(?)', [keys])
            .pluck<string[]>('copy_photo_key');
        await removeMedia.run(context, {keys: difference(keys, used)});
    },
};
