import {randomUUID} from 'node:crypto';
import {remove, sortBy} from 'es-toolkit';
import express from 'express';

export const OBJECT_ACTIONS = ['PutObject', 'GetObject', 'DeleteObject'];
// Amazon may give fewer than were asked for.
const PAGE_SIZE = 3;

const xml = fields =>
    Object.entries(fields)
        .map(([tag, content]) => `<${tag}>${content}</${tag}>`)
        .join('');

/** One bucket, with the rules for regions, policies and versions that Amazon's API reference gives. */
export function pretendS3({region = 'us-east-1', versioned = false, allowed = OBJECT_ACTIONS} = {}) {
    // The newest first. One with no bytes is a delete marker.
    const versions = [];
    const bucket = {versions, allowed, signedFor: [], app: express()};
    const refuse = (response, status, Code) => response.status(status).send(xml({Error: xml({Code, Message: Code})}));
    const needs = action => (_request, response, next) =>
        bucket.allowed.includes(action) ? next() : refuse(response, 403, 'AccessDenied');

    function write(key, bytes) {
        const id = versioned ? randomUUID() : 'null';
        remove(versions, version => version.key === key && version.id === id);
        if (bytes || versioned) {
            versions.unshift({key, id, bytes});
        }
        return versioned ? {'x-amz-version-id': id, ...(!bytes && {'x-amz-delete-marker': 'true'})} : {};
    }

    bucket.app
        .use(express.raw({type: () => true}), ({headers}, response, next) => {
            bucket.signedFor.push(headers.authorization.split('/')[2]);
            return bucket.signedFor.at(-1) === region
                ? next()
                : refuse(response.set('x-amz-bucket-region', region), 301, 'PermanentRedirect');
        })
        .get('/:bucket', needs('ListBucketVersions'), ({query}, response) => {
            const found = sortBy(versions, ['key']).filter(({key}) => key.startsWith(query.prefix));
            const entries = found
                .slice(0, PAGE_SIZE)
                .map(({key, id, bytes}) => xml({[bytes ? 'Version' : 'DeleteMarker']: xml({Key: key, VersionId: id})}));
            response.send(xml({ListVersionsResult: xml({IsTruncated: found.length > PAGE_SIZE}) + entries.join('')}));
        })
        .put('/:bucket/*key', needs('PutObject'), ({params, body}, response) => {
            response.set(write(params.key.join('/'), body)).end();
        })
        .get('/:bucket/*key', needs('GetObject'), ({params}, response, next) => {
            const bytes = versions.find(({key}) => key === params.key.join('/'))?.bytes;
            return bytes ? response.send(bytes) : next();
        })
        .get('/:bucket/*key', needs('ListBucket'), (_request, response) => refuse(response, 404, 'NoSuchKey'))
        .delete('/:bucket/*key', needs('DeleteObject'), ({params, query}, response, next) =>
            query.versionId ? next() : response.set(write(params.key.join('/'))).sendStatus(204),
        )
        .delete('/:bucket/*key', needs('DeleteObjectVersion'), ({params, query}, response) => {
            remove(versions, ({key, id}) => key === params.key.join('/') && id === query.versionId);
            response.sendStatus(204);
        });
    return bucket;
}
