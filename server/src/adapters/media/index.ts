import {fileURLToPath} from 'node:url';
import {createDiskStore} from './disk';

/** Keys are relative paths that the server makes up, never a client's text. */
export interface MediaStore {
    /** Resolves once the whole file is durable. */
    put(key: string, bytes: Buffer): Promise<void>;
    get(key: string): Promise<Buffer | undefined>;
    /** Succeeds even if the file doesn't exist. */
    remove(key: string): Promise<void>;
}

export async function createMediaStore(mediaUrl: string): Promise<MediaStore> {
    if (mediaUrl.startsWith('s3:')) {
        // The S3 client is large, so a server on disk never loads it.
        const {createS3Store} = await import('./s3');
        return createS3Store(new URL(mediaUrl));
    }
    return createDiskStore(fileURLToPath(mediaUrl));
}
