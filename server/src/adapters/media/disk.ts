import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {MediaStore} from '.';

export function createDiskStore(folder: string): MediaStore {
    return {
        async put(key, bytes) {
            const path = join(folder, key);
            // Renamed into place, so that a crash never leaves half a file under the key.
            const draft = `${path}.${randomUUID()}.part`;
            await mkdir(dirname(path), {recursive: true});
            await writeFile(draft, bytes, {flush: true});
            await rename(draft, path);
        },
        get: key =>
            readFile(join(folder, key)).catch((error: NodeJS.ErrnoException) =>
                error.code === 'ENOENT' ? undefined : Promise.reject(error),
            ),
        remove: key => rm(join(folder, key), {force: true}),
    };
}
