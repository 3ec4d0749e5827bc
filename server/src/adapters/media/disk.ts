import {randomUUID} from 'node:crypto';
import {mkdir, open, readdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {MediaStore} from '.';
import {asOutage} from './asOutage';

// Other users of the machine must not read pending or rejected photos.
const PRIVATE = 0o750;

function unlessMissing<T>(reading: Promise<T>): Promise<T | undefined> {
    return reading.catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? undefined : Promise.reject(error),
    );
}

/** A rename survives a power cut only once its folder is on the disk. */
async function flushFolder(path: string): Promise<void> {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
}

export function createDiskStore(folder: string): MediaStore {
    // A file is written here and renamed into place, so that a crash never leaves half of it under its key.
    const drafts = join(folder, 'drafts');

    async function write(key: string, bytes: Buffer): Promise<void> {
        const [path, draft] = [join(folder, key), join(drafts, `${encodeURIComponent(key)}.${randomUUID()}`)];
        await Promise.all([drafts, dirname(path)].map(parent => mkdir(parent, {recursive: true, mode: PRIVATE})));
        await writeFile(draft, bytes, {flush: true});
        await rename(draft, path);
        await flushFolder(dirname(path));
    }

    return {
        put: (key, bytes) => write(key, bytes).catch(asOutage),
        get: key => unlessMissing(readFile(join(folder, key))),
        async remove(key) {
            await rm(join(folder, key), {force: true});
            for (const draft of (await unlessMissing(readdir(drafts))) ?? []) {
                if (draft.startsWith(`${encodeURIComponent(key)}.`)) {
                    await rm(join(drafts, draft), {force: true});
                }
            }
        },
    };
}
