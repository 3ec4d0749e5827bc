import type {Job} from './queue';

/** Files go after the commit that deletes their rows, so no row ever lacks its file. */
export const removeMedia: Job<{keys: string[]}> = {
    name: 'remove_media',
    lane: 'media',
    async run({media}, {keys}) {
        for (const key of keys) {
            await media.remove(key);
        }
    },
};
