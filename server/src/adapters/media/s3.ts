import {posix} from 'node:path';
import {NoSuchKey, S3} from '@aws-sdk/client-s3';
import type {MediaStore} from '.';
import {serviceError} from '../serviceError';
import {asOutage} from './asOutage';

const TIMEOUT_MS = 10_000;
const PROBE_KEY = 'read-check';
const VERSIONS_STAY =
    'The bucket keeps old versions, so deleted photos stay in it. Allow s3:ListBucketVersions and s3:DeleteObjectVersion.';

function ifDenied<T>(recover: () => Promise<T>) {
    return (error: Error) => (error.name === 'AccessDenied' ? recover() : Promise.reject(error));
}

/** `s3://[KEY:SECRET@]bucket[/prefix][?endpoint=URL&region=NAME]`. The key and region default to AWS_* variables. */
export function createS3Store({hostname, pathname, username, password, searchParams}: URL): MediaStore {
    const endpoint = searchParams.get('endpoint') ?? undefined;
    const client = new S3({
        endpoint,
        forcePathStyle: Boolean(endpoint),
        // The client ignores AWS_REGION once it is given a region, so read the variable here.
        region: searchParams.get('region') || process.env.AWS_REGION || 'us-east-1',
        followRegionRedirects: true,
        credentials: username
            ? {accessKeyId: decodeURIComponent(username), secretAccessKey: decodeURIComponent(password)}
            : undefined,
        // Many compatible stores refuse the newer checksum headers.
        requestChecksumCalculation: 'WHEN_REQUIRED',
    });
    const locate = (key: string) => ({Bucket: hostname, Key: posix.join(pathname.slice(1), key)});
    const deadline = () => ({abortSignal: AbortSignal.timeout(TIMEOUT_MS)});

    async function put(key: string, bytes: Buffer): Promise<void> {
        await client.putObject({...locate(key), Body: bytes}, deadline()).catch(asOutage);
    }

    async function read(key: string): Promise<Buffer | undefined> {
        try {
            const {Body} = await client.getObject(locate(key), deadline());
            return Body && Buffer.from(await Body.transformToByteArray());
        } catch (error) {
            if (error instanceof NoSuchKey) {
                return undefined;
            }
            throw error;
        }
    }

    /** Without list permission, S3 reports a missing file as denied. Reading a file that exists shows which it is. */
    async function requireReadAccess(): Promise<undefined> {
        await read(PROBE_KEY).catch(ifDenied(() => put(PROBE_KEY, Buffer.from(PROBE_KEY)).then(() => read(PROBE_KEY))));
    }

    async function eraseVersions(key: string): Promise<void> {
        const {Bucket, Key} = locate(key);
        const page = await client.listObjectVersions({Bucket, Prefix: Key}, deadline());
        const versions = [...(page.Versions ?? []), ...(page.DeleteMarkers ?? [])].filter(found => found.Key === Key);
        for (const {VersionId} of versions) {
            await client.deleteObject({Bucket, Key, VersionId}, deadline());
        }
        if (page.IsTruncated && versions.length > 0) {
            await eraseVersions(key);
        }
    }

    return {
        put,
        get: key => read(key).catch(ifDenied(requireReadAccess)),
        async remove(key) {
            // A versioned bucket keeps the file and only adds a delete marker.
            const {DeleteMarker} = await client.deleteObject(locate(key), deadline());
            if (DeleteMarker) {
                await eraseVersions(key).catch(
                    ifDenied(() => Promise.reject(serviceError('BUCKET_KEEPS_VERSIONS', VERSIONS_STAY))),
                );
            }
        },
    };
}
