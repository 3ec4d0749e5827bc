import {posix} from 'node:path';
import {NoSuchKey, S3} from '@aws-sdk/client-s3';
import type {MediaStore} from '.';

const TIMEOUT_MS = 10_000;

/** `s3://[KEY:SECRET@]bucket[/prefix][?endpoint=URL&region=NAME]`; without a key, the AWS_* variables serve. */
export function createS3Store({hostname, pathname, username, password, searchParams}: URL): MediaStore {
    const endpoint = searchParams.get('endpoint') ?? undefined;
    const client = new S3({
        endpoint,
        forcePathStyle: Boolean(endpoint),
        region: searchParams.get('region') ?? 'us-east-1',
        credentials: username
            ? {accessKeyId: decodeURIComponent(username), secretAccessKey: decodeURIComponent(password)}
            : undefined,
        // Many compatible stores refuse the newer checksum headers.
        requestChecksumCalculation: 'WHEN_REQUIRED',
    });
    const locate = (key: string) => ({Bucket: hostname, Key: posix.join(pathname.slice(1), key)});
    const deadline = () => ({abortSignal: AbortSignal.timeout(TIMEOUT_MS)});

    return {
        async put(key, bytes) {
            await client.putObject({...locate(key), Body: bytes}, deadline());
        },
        async get(key) {
            try {
                const {Body} = await client.getObject(locate(key), deadline());
                return Body && Buffer.from(await Body.transformToByteArray());
            } catch (error) {
                if (error instanceof NoSuchKey) {
                    return undefined;
                }
                throw error;
            }
        },
        async remove(key) {
            await client.deleteObject(locate(key), deadline());
        },
    };
}
